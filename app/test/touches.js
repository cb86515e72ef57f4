import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Waits for the button of that name, and presses it. */
export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Holds "Need help" to the end. The gesture's timing is native, so no time passes. */
export const holdHelp = () => act(async () => fireGestureHandler(getByGestureTestId('help-hold')));

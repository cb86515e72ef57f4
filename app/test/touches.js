import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Waits for the button of that name, and presses it. */
export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Holds "Need help" to the end. The gesture's timing is native, so no time passes. */
export const holdHelp = () => act(async () => fireGestureHandler(getByGestureTestId('help-hold')));

async function fire(finding, name, ...args) {
  const element = await finding;
  await act(async () => fireEvent(element, name, ...args));
}

export const type = (label, text) => fire(screen.findByLabelText(label), 'changeText', text);
export const tapMap = position => fire(screen.findByLabelText('Course map'), 'tap', position);
export const drag = (name, position) => fire(screen.findByLabelText(name), 'drop', position);

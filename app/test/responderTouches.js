import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Presses the last button of that name, which is a sheet's if one is open, once it can be pressed. */
export async function pressOnTop(name) {
  const button = () => screen.getAllByRole('button', { name }).at(-1);
  await waitFor(() => expect(button()).toBeEnabled());
  await act(async () => fireEvent.press(button()));
}

export const typeNote = note =>
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);

export async function resolveAs(outcome, note = '') {
  await pressOnTop('Resolve');
  fireEvent.press(screen.getByRole('radio', { name: outcome }));
  typeNote(note);
  await pressOnTop('Resolve');
}

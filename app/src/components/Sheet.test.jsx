import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { press } from '../../test/touches.js';
import { RuntimeContext } from '../data/runtimeHooks.js';
import { Sheet } from './Sheet.jsx';

const inApp = sheets => <RuntimeContext value={{ devices: {} }}>{sheets}</RuntimeContext>;

const stacked = title =>
  inApp(
    <Sheet title="Min Lee">
      <Sheet hasChanges title={title} />
    </Sheet>,
  );

describe('on iOS, sheets opened from sheets', () => {
  async function openThree() {
    render(stacked('Edit'));
    await press('Close');
  }

  test('share one modal, since closing two at once would freeze the app', async () => {
    await openThree();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('leave only the topmost to a screen reader', async () => {
    await openThree();
    expect(screen.getByRole('heading')).toHaveTextContent(/Discard/);
  });

  test('uncover the one below as they close', async () => {
    await openThree();
    await press('Close');
    expect(screen.getByRole('heading')).toHaveTextContent('Edit');
  });

  test('follow their props', () => {
    render(stacked('Edit'));
    screen.rerender(stacked('Edit Min Lee'));
    expect(screen.getByText('Edit Min Lee')).toBeOnTheScreen();
  });
});

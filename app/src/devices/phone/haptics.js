import { Vibration } from 'react-native';

const TICK_MS = 40;
const CONFIRM_MS = 400;

/** The vibration motor, because a light tap is not felt through gloves. iOS ignores the length. */
export const haptics = {
  tick: () => Vibration.vibrate(TICK_MS),
  confirm: () => Vibration.vibrate(CONFIRM_MS),
};

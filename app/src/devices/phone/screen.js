import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

export const screen = {
  keepAwake: isOn => (isOn ? activateKeepAwake() : deactivateKeepAwake()),
};

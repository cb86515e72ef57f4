import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import Share from 'react-native-share';

export const sharing = {
  copy: async text => Clipboard.setString(text),
  canShare: true,
  async share(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  call: phoneNumber => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
};

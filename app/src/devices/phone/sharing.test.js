import { bootPhone, nativeModule } from './test/phone.js';

function launchSharing() {
  const { reactNative } = bootPhone('ios', {
    RNCClipboard: nativeModule({}),
    RNShare: nativeModule({ open: () => ({ success: false }) }),
  });
  return { sharing: require('./sharing.js').sharing, Linking: reactNative.Linking };
}

test('a number is dialled however the roster spaces it', async () => {
  const { sharing, Linking } = launchSharing();

  await sharing.call('+1 (555) 010-0199');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15550100199');
});

test('closing the share sheet is no error', async () => {
  await expect(launchSharing().sharing.share('Your event code')).resolves.toBeUndefined();
});

import { bootPhone, nativeError, nativeModule, nothing } from './test/phone.js';

function launchSpeech(os) {
  const queue = [];
  const native = nativeModule({
    getInitStatus: nothing,
    setIgnoreSilentSwitch: nothing,
    setDefaultLanguage: nothing,
    setDucking: nothing,
    speak: text => queue.push(text),
    stop: () => queue.splice(0),
  });
  bootPhone(os, { TextToSpeech: native });
  return { speech: require('./speech.js').speech, native, queue };
}

test('a muted iPhone speaks, over music', async () => {
  const { speech, native } = launchSpeech('ios');

  expect(await speech.say('Tracking on')).toBe(true);
  expect(native.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  expect(native.setDucking).toHaveBeenCalledWith(true);
});

test('urgent words interrupt those before them, and later ones wait', async () => {
  const { speech, queue } = launchSpeech('android');

  await Promise.all([
    speech.say('Battery low'),
    speech.say('Are you OK?', { isUrgent: true }),
    speech.say('Connection is back'),
  ]);

  expect(queue).toEqual(['Are you OK?', 'Connection is back']);
});

test('words are spoken even when Android refuses to lower the music', async () => {
  const { speech, native, queue } = launchSpeech('android');
  native.speak.mockRejectedValueOnce(nativeError('request_focus_failed'));

  await speech.say('Are you OK?');

  expect(queue).toEqual(['Are you OK?']);
});

test('a phone with no English voice speaks in its own', async () => {
  const { speech, native } = launchSpeech('android');
  native.setDefaultLanguage.mockRejectedValue(nativeError('lang_missing_data'));

  expect(await speech.say('Tracking on')).toBe(true);
});

test('a phone with no engine says so and never rejects', async () => {
  const { speech, native } = launchSpeech('android');
  native.getInitStatus.mockRejectedValue(nativeError('no_engine'));

  expect(await speech.isReady()).toBe(false);
  expect(await speech.say('Tracking on')).toBe(false);
});

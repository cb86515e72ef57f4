import { bootPhone, nativeError, nativeModule, nothing, settle } from './test/phone.js';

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
  let tasks = 0;
  const background = nativeModule({ beginBackgroundTask: () => ++tasks, finish: () => --tasks });
  const { emit } = bootPhone(os, { TextToSpeech: native, RNBackgroundGeolocation: background });
  const isKeptRunning = () => tasks > 0;
  return { speech: require('./speech.js').speech, native, queue, emit, isKeptRunning };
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

describe('an iPhone, which suspends an app once its GPS is off,', () => {
  test('is kept running while any words remain', async () => {
    const { speech, emit, isKeptRunning } = launchSpeech('ios');
    await Promise.all([speech.say('Your alert is closed'), speech.say('You have finished')]);
    await settle();

    await emit('tts-finish', { utteranceId: 1 });

    expect(isKeptRunning()).toBe(true);
  });

  test.each(['tts-finish', 'tts-cancel'])('is let go at %s', async ending => {
    const { speech, emit, isKeptRunning } = launchSpeech('ios');
    await speech.say('You have finished');
    await settle();

    await emit(ending, { utteranceId: 1 });

    expect(isKeptRunning()).toBe(false);
  });
});

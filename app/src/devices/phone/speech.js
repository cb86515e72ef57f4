import Tts from '@iternio/react-native-tts';
import { t } from '../../i18n/index.js';
import { runAwake } from './backgroundTime.js';
import { isAndroid } from './platform.js';
import { createTurns } from './turns.js';

const inTurn = createTurns();

const succeeds = promise =>
  promise.then(
    () => true,
    () => false,
  );

async function speakOverMusic(text) {
  await Tts.setDucking(true);
  try {
    return await Tts.speak(text, {});
  } catch (error) {
    if (error.code !== 'request_focus_failed') throw error;
    // Android may refuse to lower other sound for an app out of sight. The words still matter.
    await Tts.setDucking(false);
    return Tts.speak(text, {});
  }
}

async function speak(text, isUrgent) {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  // A phone with no voice for the app's language reads the words in its own.
  await succeeds(Tts.setDefaultLanguage(t('device.speechLanguage')));
  if (isUrgent) await Tts.stop(false);
  return speakOverMusic(text);
}

const endOf = id =>
  new Promise(resolve => {
    const listeners = ['tts-finish', 'tts-cancel'].map(ending =>
      Tts.addEventListener(ending, ({ utteranceId }) => {
        if (utteranceId !== id) return;
        listeners.forEach(listener => listener.remove());
        resolve();
      }),
    );
  });

function say(text, { isUrgent } = {}) {
  const utterance = inTurn(() => speak(text, isUrgent));
  // "Finished" is said as GPS stops. Android's engine speaks on by itself, but iOS's needs the app.
  if (!isAndroid()) runAwake(() => utterance.then(endOf));
  return succeeds(utterance);
}

export const speech = {
  isReady: () => succeeds(Tts.getInitStatus()),
  say,
  installEngine: () => Tts.requestInstallEngine(),
};

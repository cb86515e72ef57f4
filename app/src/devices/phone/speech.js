import Tts from '@iternio/react-native-tts';
import { t } from '../../i18n/index.js';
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
    await Tts.speak(text, {});
  } catch (error) {
    if (error.code !== 'request_focus_failed') throw error;
    // Android may refuse to lower other sound for an app out of sight. The words still matter.
    await Tts.setDucking(false);
    await Tts.speak(text, {});
  }
}

async function speak(text, isUrgent) {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  // A phone with no voice for the app's language reads the words in its own.
  await succeeds(Tts.setDefaultLanguage(t('device.speechLanguage')));
  if (isUrgent) await Tts.stop(false);
  await speakOverMusic(text);
}

export const speech = {
  isReady: () => succeeds(Tts.getInitStatus()),
  say: (text, { isUrgent } = {}) => succeeds(inTurn(() => speak(text, isUrgent))),
  installEngine: () => Tts.requestInstallEngine(),
};

import { t } from '../../i18n/index.js';
import { listen } from './listen.js';

const LOOP_S = 2;
const BEEP_S = 0.18;
const BEEPS = [
  { atS: 0, hertz: 880 },
  { atS: 0.24, hertz: 1175 },
  { atS: 0.48, hertz: 880 },
];

function drawChime(audio) {
  const chime = audio.createBuffer(1, LOOP_S * audio.sampleRate, audio.sampleRate);
  for (const { atS, hertz } of BEEPS) {
    const beep = Float32Array.from({ length: BEEP_S * audio.sampleRate }, (_, index) => {
      const seconds = index / audio.sampleRate;
      const loudness = 0.5 * Math.sin((Math.PI * seconds) / BEEP_S);
      return loudness * Math.sin(2 * Math.PI * hertz * seconds);
    });
    chime.copyToChannel(beep, 0, atS * audio.sampleRate);
  }
  return chime;
}

/** The chime loops in the audio engine, because a hidden tab's timers run once a minute. */
export function createAlarm() {
  const audio = new AudioContext();
  const chime = drawChime(audio);
  let player = null;

  // A browser lets sound start only from something that the person does, and anything will do.
  listen(document, ['pointerup', 'keyup'], () => audio.resume());

  return {
    async sound({ title }) {
      document.title = title;
      if (player) return;
      player = new AudioBufferSourceNode(audio, { buffer: chime, loop: true });
      player.connect(audio.destination);
      player.start();
    },
    async silence() {
      document.title = t('common.appName');
      player?.stop();
      player = null;
    },
    isBlocked: () => audio.state !== 'running',
    unblock: () => audio.resume(),
    onBlockedChange: listener => listen(audio, ['statechange'], listener),
  };
}

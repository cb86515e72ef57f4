import i18next from 'i18next';
import alert from './en/alert.json';
import common from './en/common.json';
import consent from './en/consent.json';
import device from './en/device.json';
import events from './en/events.json';
import guardian from './en/guardian.json';
import inbox from './en/inbox.json';
import map from './en/map.json';
import monitor from './en/monitor.json';
import report from './en/report.json';
import ride from './en/ride.json';
import rollCall from './en/rollCall.json';
import roster from './en/roster.json';
import setup from './en/setup.json';
import signIn from './en/signIn.json';
import voice from './en/voice.json';

const en = {
  alert,
  common,
  consent,
  device,
  events,
  guardian,
  inbox,
  map,
  monitor,
  report,
  ride,
  rollCall,
  roster,
  setup,
  signIn,
  voice,
};

i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  // Tracking speaks before any timer can fire, so the words must be ready at import.
  initAsync: false,
  // React Native draws text as text. Escaping would show "O&#39;Voss".
  interpolation: { escapeValue: false },
});

export const { t } = i18next;

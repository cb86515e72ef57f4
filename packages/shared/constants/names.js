// Every closed set of values that the server and the app both know.

export const SPORTS = [
  'road_cycling',
  'mountain_biking',
  'marathon',
  'swimming',
  'mountain_running',
  'offroad_motorcycling',
  'triathlon',
  'ultra_rally',
];
export const EVENT_STATUSES = ['draft', 'armed', 'live', 'ended'];
export const CHECKPOINT_KINDS = ['start', 'aid', 'finish'];
export const RESPONDER_ROLES = ['staff', 'medic'];

export const PARTICIPANT_STATES = [
  'registered',
  'waiting',
  'tracking',
  'stopped',
  'alerting',
  'finished',
  'withdrawn',
  'ended',
];
/** In these states the event is over for the participant: no sign-in and no fixes. */
export const DONE_STATES = ['finished', 'withdrawn', 'ended'];
/** What the readiness check can find wrong with a phone. */
export const PHONE_PROBLEMS = ['location', 'notifications', 'battery_restricted', 'voice'];

/** From least to most serious. */
export const ALERT_KINDS = ['signal_lost', 'stopped', 'danger_zone', 'help'];
export const UNCLOSED_STATUSES = ['open', 'dispatched', 'on_scene'];
export const ALERT_STATUSES = [...UNCLOSED_STATUSES, 'resolved', 'false_alarm'];
export const OUTCOMES = ['ok', 'treated', 'evacuated', 'withdrawn'];

export const GUARDIAN_DECISIONS = ['given', 'refused', 'withdrawn'];
export const GUARDIAN_BASES = ['parental_consent', 'led_by_guardian'];

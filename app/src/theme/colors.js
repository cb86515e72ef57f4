export const colors = {
  night: '#0B0C0F',
  panel: '#191B21',
  raised: '#262A33',
  mist: '#A7AEBC',
  white: '#FFFFFF',
  row: '#F3F4F6',
  rule: '#DFE2E8',
  ink: '#14161A',
  slate: '#5B6472',
  action: '#2A52E0',
  help: '#D92D20',
  map: '#10141B',
  scrim: 'rgba(5, 6, 8, 0.6)',
  clear: 'transparent',
};

/** For dots, bars and icons. Red and amber mean that someone may need help. */
export const stateColors = {
  tracking: '#2FD39A',
  stopped: '#FFB020',
  alerting: '#FF5A4E',
  signalLost: '#B79CFF',
  finished: '#7FA2FF',
  notStarted: '#6B7280',
};

/** A six-digit colour at a strength from 0 to 1. */
export const faded = (color, strength) =>
  color +
  Math.round(strength * 255)
    .toString(16)
    .padStart(2, '0');

/** The colours of each kind of ground. Every text colour keeps 4.5:1 on `ground` and `panel`. */
export const tones = {
  dark: {
    ground: colors.night,
    panel: colors.panel,
    raised: colors.raised,
    rule: colors.raised,
    text: colors.white,
    muted: colors.mist,
    inverse: colors.ink,
    accent: stateColors.finished,
    good: stateColors.tracking,
    warning: stateColors.stopped,
    danger: '#FF8A80',
    signal: stateColors.signalLost,
  },
  light: {
    ground: colors.white,
    panel: colors.row,
    raised: '#E7E9EE',
    rule: colors.rule,
    text: colors.ink,
    muted: colors.slate,
    inverse: colors.white,
    accent: colors.action,
    good: '#067647',
    warning: '#93500B',
    danger: '#B42318',
    signal: '#6941C6',
  },
  amber: {
    ground: stateColors.stopped,
    panel: '#E9A01C',
    raised: '#E9A01C',
    rule: '#D9941A',
    text: colors.ink,
    muted: colors.ink,
    inverse: colors.white,
    accent: colors.ink,
    good: colors.ink,
    warning: colors.ink,
    danger: colors.ink,
    signal: colors.ink,
  },
};

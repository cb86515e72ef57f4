import { colors, faded } from './colors.js';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 };

export const corners = { input: 14, row: 16, sheet: 24, map: 28, round: 999 };

export const sizes = {
  touch: 48,
  riderButton: 96,
  icon: 20,
  formWidth: 520,
  pageWidth: 1120,
  sectionWidth: 1840,
  /** From this window width up, the administrator's screens use the HQ layout. */
  wideWindow: 1000,
};

export const lifts = {
  action: { boxShadow: `0 6px 18px ${faded(colors.action, 0.35)}` },
  sheet: { boxShadow: `0 16px 48px ${faded(colors.night, 0.35)}` },
};

// Thresholds that are product decisions. docs/safety-rules.md explains them.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TRACKING_LEAD_MIN = 30;
export const DEFAULT_STOP_THRESHOLD_SEC = 300;
export const DEFAULT_AGE_OF_MAJORITY = 18;
export const DEFAULT_KEEP_POSITIONS_DAYS = 30;

export const FIX_EVERY_MS = 10 * SECOND_MS;
export const FIX_EVERY_M = 20;
export const LOW_BATTERY_LEVEL = 0.15;
export const LOW_BATTERY_FIX_EVERY_MS = 30 * SECOND_MS;
export const WORST_ACCURACY_M = 50;

export const PROMPT_MS = 60 * SECOND_MS;
export const SIGNAL_LOSS_MS = 10 * MINUTE_MS;
export const AID_RADIUS_M = 100;
export const OFF_COURSE_M = 200;
export const DEFAULT_CHECKPOINT_RADIUS_M = 30;

export const HELP_HOLD_MS = 2 * SECOND_MS;
export const HELP_AFTER_END_MS = 6 * HOUR_MS;

export const RESPONDER_FIX_MAX_AGE_MS = 5 * MINUTE_MS;
export const ACCEPT_WITHIN_MS = 60 * SECOND_MS;
export const TRAIL_MS = 30 * MINUTE_MS;

// Sizes and rates that the server and the app must agree on.

export const MIN_PARTICIPANTS = 200;
export const MAX_PARTICIPANTS = 2000;

export const MAX_JSON_BYTES = 1_000_000;
export const MAX_GPX_BYTES = 25 * 1024 * 1024;
export const MAX_CSV_BYTES = 5 * 1024 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 1024;

export const MAX_BUFFERED_FIXES = 2000;

export const HEARTBEAT_EVERY_MS = 5000;
export const FEED_POLL_EVERY_MS = 15_000;

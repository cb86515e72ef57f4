const SERVER_ADDRESS = /^https?:\/\/[^\s/]+\S*$/;

/** Reads the values that the native build took from app/.env. */
export function readSettings({ SERVER_URL = '', SENTRY_DSN }) {
  const serverUrl = SERVER_URL.trim().replace(/\/+$/, '');
  if (!SERVER_ADDRESS.test(serverUrl)) {
    throw new Error(
      'Set SERVER_URL in app/.env to an address such as https://hq.example.org, then build again.',
    );
  }
  return { serverUrl, sentryDsn: SENTRY_DSN };
}

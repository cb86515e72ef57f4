import pino from 'pino';

const SAME_ERROR_EVERY_MS = 60_000;

/**
 * An error's message can quote the name, position or code that caused it, so only its kind and
 * its place in the code are logged.
 */
const describeError = error => ({
  type: error?.name,
  code: error?.code,
  constraint: error?.constraint,
  at: error?.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
});

/** An outage fails hundreds of requests a second. One line a minute tells of it, with a count. */
function skipRepeatedErrors() {
  const seen = new Map();
  return function logMethod([entry, ...rest], write) {
    if (!entry.err) return write.call(this, entry, ...rest);

    const key = JSON.stringify([{ ...entry, err: entry.err.code }, rest]);
    const last = seen.get(key);
    if (last && performance.now() - last.at < SAME_ERROR_EVERY_MS) {
      last.skipped += 1;
      return;
    }
    seen.set(key, { at: performance.now(), skipped: 0 });
    return write.call(this, { ...entry, skipped: last?.skipped }, ...rest);
  };
}

export const createLogger = (level, destination) =>
  pino(
    { level, serializers: { err: describeError }, hooks: { logMethod: skipRepeatedErrors() } },
    destination,
  );

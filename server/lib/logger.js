import pino from 'pino';

/**
 * An error's message can quote the name, position or code that caused it, so only its kind and
 * its place in the code are logged.
 */
const describeError = error => ({
  type: error.name,
  code: error.code,
  constraint: error.constraint,
  at: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
});

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);

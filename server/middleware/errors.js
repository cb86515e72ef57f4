import { ApiError } from '@lanterne/shared/api';

// SQLSTATE classes and codes for a database that is unreachable, overloaded, shutting down or
// asking for another try. pg reports a lost connection by message alone.
const DATABASE_TROUBLE = /^(08|28|40|53|55|57|58|3D|25P03|25006)/;
const CONNECTION_TROUBLE = /connection|timeout/i;

const isDatabaseAway = error =>
  'syscall' in error ||
  DATABASE_TROUBLE.test(error.code) ||
  (!error.code && CONNECTION_TROUBLE.test(error.message));

function toRefusal(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    const megabytes = Math.ceil(error.limit / 1024 / 1024);
    return new ApiError(413, 'TOO_LARGE', `This is too large. The limit is ${megabytes} MB.`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'UNREADABLE', 'The request could not be read.');
  }
  if (isDatabaseAway(error)) {
    return new ApiError(
      503,
      'UNAVAILABLE',
      'The server cannot reach its database. Try again shortly.',
    );
  }
  return new ApiError(500, 'SERVER_FAULT', 'Something went wrong on the server. Try again.');
}

export const answerErrors = log => (error, req, res, _next) => {
  const { status, code, message, details } = toRefusal(error);
  if (status >= 500) log.error({ err: error, route: req.route?.path }, 'A request failed');
  res.status(status).json({ code, message, ...details });
};

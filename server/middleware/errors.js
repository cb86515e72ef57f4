import { ApiError } from '@lanterne/shared/api';
import { isDatabaseAway } from '../db/trouble.js';
import { notFound, tooLarge } from '../lib/refusals.js';

const FOREIGN_KEY_VIOLATION = '23503';

function toRefusal(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') return tooLarge(error.limit);
  // What the request refers to was removed while it was being stored.
  if (error.code === FOREIGN_KEY_VIOLATION) return notFound();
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

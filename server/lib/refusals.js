import { ApiError } from '@lanterne/shared/api';

/** Also for what exists but is not the caller's, so that the two cannot be told apart. */
export const notFound = () =>
  new ApiError(404, 'NOT_FOUND', 'This does not exist, or has been removed.');

export const conflict = (code, message, details) => new ApiError(409, code, message, details);

/** `fields` maps each field's name to what is wrong with it. */
export function invalid(fields, message = Object.values(fields)[0]) {
  return new ApiError(400, 'INVALID', message, { fields });
}

export function tooLarge(limitBytes) {
  const megabytes = Math.ceil(limitBytes / 1024 / 1024);
  return new ApiError(413, 'TOO_LARGE', `This is too large. The limit is ${megabytes} MB.`);
}

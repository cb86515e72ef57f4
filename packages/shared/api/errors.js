/**
 * A refusal, on the server and in the app. `code` is stable; `message` is fit to show a person.
 * `details` travel beside them in the reply, such as `fields` for a form.
 */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

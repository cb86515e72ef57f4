const LONGEST_EXCERPT = 40;

/** A file that cannot be imported. The message names the cause and the way out. */
export class FileRefusal extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'FileRefusal';
    this.code = code;
  }
}

/** A roster row that is left out. The message is the reason reported for it. */
export class SkippedRow extends Error {}

/** A value from a file, short enough for a message. */
export const excerpt = text =>
  text.length > LONGEST_EXCERPT ? `${text.slice(0, LONGEST_EXCERPT).toWellFormed()}…` : text;

/** A file that cannot be imported. The message names the cause and the way out. */
export class FileRefusal extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'FileRefusal';
    this.code = code;
  }
}

/**
 * An expected failure. `getErrorMessage` maps `code` to the user's words;
 * `message` is for programmers.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

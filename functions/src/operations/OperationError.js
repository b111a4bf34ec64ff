/**
 * An expected rejection. The app maps `code` to the user's words; `message` is
 * for programmers, and `details` holds the values that the user's text needs.
 */
export class OperationError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'OperationError';
    this.code = code;
    this.details = details;
  }
}

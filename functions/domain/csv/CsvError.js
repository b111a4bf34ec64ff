/** Rejects a whole file. The app maps `code` and `details` to the user's words. */
export class CsvError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CsvError';
    this.code = code;
    this.details = details;
  }
}

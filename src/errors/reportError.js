import {AppError} from './AppError';

/** Logs an unexpected error. An AppError is an expected outcome. */
export function reportError(error) {
  if (!(error instanceof AppError)) {
    console.error(error);
  }
}

export const ARCHIVE_ERROR_MESSAGES = {
  'year-closed': ({year}) => `${year} is already closed.`,
  'year-not-ended': ({year}) => `You can close ${year} once it has ended.`,
};

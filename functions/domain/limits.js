export const KB = 1024;
export const MB = 1024 * KB;

export const MAX_LINE_ITEM_COUNT = 500;
export const MAX_CHECKLIST_ITEM_COUNT = 500;
export const MAX_PHOTO_COUNT = 200;
export const MAX_REMINDER_COUNT = 10;

export const MAX_NAME_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 50;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_PREFIX_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_NOTES_LENGTH = 10000;
export const MAX_MESSAGE_LENGTH = 4000;

export const MAX_AMOUNT = 99999999999;
export const MAX_QUANTITY = 999999999;
export const MAX_TAX_RATE_PCT = 30;
export const MAX_TERMS_DAYS = 90;
export const MAX_REMINDER_OFFSET_DAYS = 90;

/** Applies to quantities and to `taxRatePct`. */
export const MAX_DECIMAL_COUNT = 3;

export const MAX_DOCUMENT_BYTES = 200 * KB;
export const MAX_SIGNATURE_BYTES = 200 * KB;
export const MAX_IMAGE_BYTES = 8 * MB;
export const MAX_CSV_BYTES = 5 * MB;
export const MAX_CSV_ROW_COUNT = 20000;

export const MAX_DAILY_EMAIL_COUNT = 500;

import {pickFields} from '../collections.js';

const PRINTED_BUSINESS_FIELDS = [
  'name',
  'logoUrl',
  'address',
  'phone',
  'email',
  'taxNumber',
  'taxLabel',
  'paymentInstructions',
  'termsText',
  'currency',
  'template',
  'locale',
  'timeZone',
  'country',
];
const PRINTED_CLIENT_FIELDS = ['name', 'email', 'phone', 'address'];

const BUSINESS_DEFAULTS = {
  taxLabel: 'Tax',
  locale: 'en-US',
  timeZone: 'UTC',
  country: 'US',
};

/** Stored at first send, so that later edits never change an issued document. */
export function createDocumentSnapshot({business, client}) {
  return {
    business: pickFields(business, PRINTED_BUSINESS_FIELDS),
    client: pickFields(client, PRINTED_CLIENT_FIELDS),
  };
}

/** Returns `business` with the details that `document` was issued with. */
export function getPrintedBusiness(document, business) {
  return {...BUSINESS_DEFAULTS, ...business, ...document.snapshot?.business};
}

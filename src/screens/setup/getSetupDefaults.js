import {businessSchema, DEFAULT_REMINDER_DAYS} from '~domain/schemas/business';

const FALLBACK_REGION = {
  locale: 'en-US',
  country: 'US',
  currency: 'USD',
  timeZone: 'UTC',
};

const TAX_LABELS = {
  USD: 'Sales tax',
  CAD: 'GST/HST',
  GBP: 'VAT',
  EUR: 'VAT',
  ZAR: 'VAT',
  AUD: 'GST',
  NZD: 'GST',
  INR: 'GST',
  SGD: 'GST',
};

/** Setup has no field for most regional settings, so each must be valid. */
function resolveRegion(regionalSettings) {
  return Object.fromEntries(
    Object.entries(FALLBACK_REGION).map(([name, fallback]) => [
      name,
      businessSchema.shape[name].catch(fallback).parse(regionalSettings[name]),
    ]),
  );
}

/** Returns a value for every field of `businessSetupSchema`. */
export function getSetupDefaults({email, regionalSettings}) {
  const region = resolveRegion(regionalSettings);
  return {
    ...region,
    ownerName: '',
    name: '',
    logoUrl: null,
    address: '',
    phone: '',
    email,
    taxNumber: '',
    taxLabel: TAX_LABELS[region.currency] ?? 'Tax',
    taxRatePct: 0,
    termsDays: 14,
    paymentInstructions: '',
    termsText: '',
    template: 'A',
    invoicePrefix: 'INV-',
    reminderDays: DEFAULT_REMINDER_DAYS,
  };
}

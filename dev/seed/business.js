import {DEFAULT_REMINDER_DAYS} from '../../functions/domain/schemas/business.js';
import {createFakePurchase} from '../fakes/purchaseVerifier.js';
import {TEST_LOGINS} from '../testLogins.js';
import {storeLogo} from './logo.js';
import {runOwnerOperation} from './operations.js';

export const BUSINESS = {
  name: 'Larkfield Plumbing & Electric',
  address: '48 Foundry Lane, Millbrook, TX',
  phone: '(512) 555-0142',
  email: 'office@example.com',
  taxNumber: 'M-41872',
  taxLabel: 'Sales tax',
  taxRatePct: 8.25,
  currency: 'USD',
  termsDays: 14,
  paymentInstructions:
    'Make checks payable to Larkfield Plumbing & Electric, or call the office for bank transfer details.',
  termsText: 'Labor is guaranteed for 12 months.',
  template: 'B',
  invoicePrefix: 'INV-',
  reminderDays: DEFAULT_REMINDER_DAYS,
  timeZone: 'America/Chicago',
  locale: 'en-US',
  country: 'US',
};

async function createSubscribedBusiness(context) {
  for (const {uid, email} of Object.values(TEST_LOGINS)) {
    await context.auth.createUser({uid, email, emailVerified: true});
  }
  const {businessId} = await runOwnerOperation(context, 'createBusiness', {
    ...BUSINESS,
    ownerName: TEST_LOGINS.owner.name,
    logoUrl: await storeLogo(context, TEST_LOGINS.owner),
  });
  await runOwnerOperation(
    context,
    'verifyPurchase',
    createFakePurchase({id: businessId}),
  );
}

export const BUSINESS_STEPS = [{daysAgo: 220, run: createSubscribedBusiness}];

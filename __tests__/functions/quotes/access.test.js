import {createInvoiceFixture} from '~support/invoices';
import {
  convertTestQuote,
  createApprovedQuote,
  createTestProgressInvoice,
  markTestQuoteApproved,
  sendTestQuote,
  signTestQuote,
} from '~support/quotes';
import {createTestBusiness, createTestMember} from '~support/server';

const callers = {};
let context;
let quote;

beforeAll(async () => {
  const fixture = await createInvoiceFixture();
  ({context} = fixture);
  quote = await createApprovedQuote(fixture);
  callers.crew = await createTestMember(context, fixture.business);
  callers.otherOwner = (await createTestBusiness(context)).owner;
  callers.unsubscribedOwner = (
    await createTestBusiness(context, {subscriptionActive: false})
  ).owner;
});

describe.each([
  ['sendQuote', sendTestQuote],
  ['convertQuoteToInvoice', convertTestQuote],
  ['createProgressInvoice', createTestProgressInvoice],
  ['a manual approval SyncOp', markTestQuoteApproved],
  ['an in-person approval SyncOp', signTestQuote],
])('%s', (_, sendRequest) => {
  test.each([
    ['crew', 'owner-only'],
    ['otherOwner', 'not-found'],
    ['unsubscribedOwner', 'subscription-inactive'],
  ])('rejects %s with %s', async (callerName, expectedCode) => {
    const error = await sendRequest(
      {context, owner: callers[callerName]},
      quote,
    ).then(
      result => result.error,
      thrownError => thrownError,
    );

    expect(error.code).toBe(expectedCode);
  });
});

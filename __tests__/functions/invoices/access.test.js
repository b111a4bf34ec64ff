import {
  createInvoiceFixture,
  createSentInvoice,
  recordTestPayment,
  reloadInvoice,
  reverseTestPayment,
  sendTestInvoice,
  voidTestInvoice,
} from '~support/invoices';
import {
  applySyncOpAs,
  createTestMember,
  updateTestRecord,
} from '~support/server';

async function createCrewMember({context, business}) {
  return createTestMember(context, business);
}

async function createOtherBusinessOwner({context}) {
  return (await createInvoiceFixture({}, context)).owner;
}

async function getOwnerAfterLapse({context, business, owner}) {
  await updateTestRecord(context, 'businesses', business.id, {
    subscriptionActive: false,
  });
  return owner;
}

function editDueDate({context, owner}, invoice) {
  return applySyncOpAs(context, owner, {
    table: 'invoices',
    recordId: invoice.id,
    payload: {dueDate: '2027-05-01'},
  });
}

describe.each([
  ['crew', createCrewMember, 'owner-only'],
  ['another business', createOtherBusinessOwner, 'not-found'],
  ['inactive subscription', getOwnerAfterLapse, 'subscription-inactive'],
])('%s', (_, getCaller, expectedCode) => {
  let fixture;
  let invoice;

  beforeAll(async () => {
    fixture = await createInvoiceFixture();
    invoice = await createSentInvoice(fixture);
    await recordTestPayment(fixture, invoice, {id: 'p1', amount: 5000});
    invoice = await reloadInvoice(fixture, invoice);
    fixture.owner = await getCaller(fixture);
  });

  test.each([
    ['sendInvoice', sendTestInvoice],
    ['voidInvoice', voidTestInvoice],
    ['reversePayment', () => reverseTestPayment(fixture, {id: 'p1'})],
    ['a payment SyncOp', recordTestPayment],
    [
      'a replayed payment SyncOp',
      () => recordTestPayment(fixture, invoice, {id: 'p1'}),
    ],
    ['an invoice SyncOp', editDueDate],
  ])(`%s is rejected with ${expectedCode}`, async (name, sendRequest) => {
    const result = await sendRequest(fixture, invoice).catch(error => ({
      error,
    }));

    expect(result.error.code).toBe(expectedCode);
    expect(await reloadInvoice(fixture, invoice)).toEqual(invoice);
  });
});

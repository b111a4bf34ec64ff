import {server} from '~support/app';
import {launchQuoteScreen} from '~support/documentScreens';
import {
  createInvoiceFixture,
  createTestLineItem,
  recordTestPayment,
  sendTestInvoice,
  voidTestInvoice,
} from '~support/invoices';
import {createApprovedQuote, createTestProgressInvoice} from '~support/quotes';
import {runOperationAs} from '~support/server';

let fixture;
let quote;

beforeEach(async () => {
  fixture = await createInvoiceFixture({}, server);
  quote = await createApprovedQuote(fixture);
});

async function sendDeposit() {
  const deposit = await createTestProgressInvoice(fixture, quote);
  await sendTestInvoice(fixture, deposit, {delivery: 'link'});
  return deposit;
}

test('opens a deposit draft after an excessive amount is corrected', async () => {
  const app = await launchQuoteScreen(fixture);
  await app.press('Invoice a deposit');
  await app.press('Fixed amount');
  await app.enterText('Amount, including any tax', '500');
  await app.press('Create invoice');
  await app.findByText('Only $220.00 of this quote is left to invoice');

  await app.enterText('Amount, including any tax', '55');
  await app.press('Create invoice');

  expect(await app.findByText('Deposit for quote Q-1001')).toBeOnTheScreen();
  expect(app.getByLabelText('Total, $55.00')).toBeOnTheScreen();
});

test('shows the invoiced, paid and remaining amounts', async () => {
  await recordTestPayment(fixture, await sendDeposit(), {amount: 2000});

  const app = await launchQuoteScreen(fixture);

  expect(await app.findByLabelText('Invoiced, $55.00')).toBeOnTheScreen();
  expect(app.getByLabelText('Paid, $20.00')).toBeOnTheScreen();
  expect(app.getByLabelText('Remaining, $165.00')).toBeOnTheScreen();
});

test('states the excess of a quote’s only invoice, on the quote and in the editor', async () => {
  const {invoiceId} = await runOperationAs(
    server,
    fixture.owner,
    'convertQuoteToInvoice',
    {quoteId: quote.id},
  );
  await server.db.doc(`invoices/${invoiceId}`).update({
    lineItems: [createTestLineItem({unitPrice: 25000, taxable: true})],
    total: 27500,
  });
  const app = await launchQuoteScreen(fixture);
  await app.findByText('That’s $55.00 more than the client approved.');

  await app.press('Open invoice');

  expect(
    await app.findByText('$55.00 more than quote Q-1001'),
  ).toBeOnTheScreen();
});

test('updates the final draft’s deductions after the deposit is voided', async () => {
  const deposit = await sendDeposit();
  const app = await launchQuoteScreen(fixture);
  await app.press('Create final invoice');
  await app.findByLabelText('Total, $165.00');
  await voidTestInvoice(fixture, deposit);

  await app.press('Update');

  expect(await app.findByLabelText('Total, $220.00')).toBeOnTheScreen();
});

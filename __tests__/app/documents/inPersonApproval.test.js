import {server} from '~support/app';
import {drawSignature} from '~support/appActions';
import {
  launchQuoteScreen,
  pressMenuAction,
  waitForRecords,
} from '~support/documentScreens';
import {createInvoiceFixture, createTestLineItem} from '~support/invoices';
import {
  applyTestQuoteOp,
  buildQuoteContent,
  createDraftQuote,
} from '~support/quotes';

const EXPECTED_QUOTE = {
  status: 'approved',
  number: 'Q-1001',
  approvedName: 'Maria Lopez',
  total: 22000,
  snapshot: {business: {termsText: 'One-year warranty'}},
  pendingRevision: {total: 90000},
  emails: [{kind: 'signed_copy'}],
};

let fixture;
let draft;
let app;

beforeEach(async () => {
  fixture = await createInvoiceFixture(
    {termsText: 'One-year warranty'},
    server,
  );
  draft = await createDraftQuote(fixture);
  app = await launchQuoteScreen(fixture);
  await pressMenuAction(app, 'Approve in person');
  await app.findByText('One-year warranty');
});

async function signQuote() {
  await app.enterText('Your full name', 'Maria Lopez');
  await drawSignature(app);
  await app.press('Approve $220.00');
  await app.press('Done');
}

function editDraftOnOtherPhone() {
  const lineItems = [createTestLineItem({unitPrice: 90000})];
  return applyTestQuoteOp(
    fixture,
    draft,
    buildQuoteContent(fixture, draft, {lineItems}),
  );
}

test('binds an offline signature to the signed content despite a later edit', async () => {
  app.device.network.setMode('offline');
  await signQuote();
  expect(await app.findByText('Signed by Maria Lopez')).toBeOnTheScreen();
  await editDraftOnOtherPhone();

  app.device.network.setMode('online');

  await waitForRecords(fixture, 'quotes', [EXPECTED_QUOTE]);
});

test('keeps the displayed content when an edit arrives before the signature', async () => {
  await editDraftOnOtherPhone();
  await app.findByLabelText('Total, $900.00', {includeHiddenElements: true});

  await signQuote();

  await waitForRecords(fixture, 'quotes', [EXPECTED_QUOTE]);
});

import {
  createBrowserPage,
  findAccessibilityViolations,
  getVisibleText,
} from '~support/browser';
import {
  createTestLineItem,
  recordTestPayment,
  voidTestInvoice,
} from '~support/invoices';
import {
  createOpenCheckout,
  createPayableInvoice,
  runOwnerOperation,
  runSessionAction,
} from '~support/onlinePayments';

jest.mock('firebase-functions/logger');

async function openPage(url) {
  const {page} = await createBrowserPage();
  await page.goto(url);
  return page;
}

/** Activates a control, and returns the text of the page that it loads. */
async function followControl(page, role, name) {
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole(role, {name}).click(),
  ]);
  return getVisibleText(page);
}

test('the Pay form and its notice pass the accessibility rules', async () => {
  const {url} = await createPayableInvoice();

  const page = await openPage(`${url}?notice=unavailable`);

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('offers Retry while the processor is down', async () => {
  const {url, stripe} = await createPayableInvoice();
  const page = await openPage(url);
  stripe.actions.setApiMode({mode: 'down'});
  expect(await followControl(page, 'button', 'Pay $201.00')).toContain(
    'We couldn’t open the checkout',
  );

  stripe.actions.setApiMode({mode: 'up'});

  expect(await followControl(page, 'button', 'Retry')).toContain(
    'Charge $201.00',
  );
});

test('shows the new total when the balance changed after the page loaded', async () => {
  const fixture = await createPayableInvoice();
  const page = await openPage(fixture.url);
  await recordTestPayment(fixture, fixture.invoice, {amount: 5000});

  expect(await followControl(page, 'button', 'Pay $201.00')).toMatch(
    /was just updated.*Pay \$150\.75/,
  );
});

test.each([
  ['succeeded', /Paid in full.*Payment received/],
  ['requires_payment_method', /didn’t go through.*Pay \$201\.00/],
])(
  'hides Pay until a processing payment ends as %s',
  async (status, expectedText) => {
    const fixture = await createOpenCheckout({webhookMode: 'drop'});
    await runSessionAction(fixture, 'payCheckout', {status: 'processing'});
    const page = await openPage(`${fixture.url}/return`);
    expect(await getVisibleText(page)).toContain('Your payment is processing');
    expect(await page.getByRole('button').count()).toBe(0);

    await runSessionAction(fixture, 'completePayment', {status});

    expect(await followControl(page, 'link', 'Check again')).toMatch(
      expectedText,
    );
  },
);

test('hides Pay when the processor is down on return', async () => {
  const {url, stripe} = await createOpenCheckout();
  stripe.actions.setApiMode({mode: 'down'});

  const page = await openPage(`${url}/return`);

  expect(await getVisibleText(page)).toContain(
    'We can’t confirm your payment yet',
  );
  expect(await page.getByRole('button').count()).toBe(0);
});

test('acknowledges a payment for an invoice that was voided', async () => {
  const fixture = await createOpenCheckout({webhookMode: 'drop'});
  fixture.stripe.actions.setApiMode({mode: 'down'});
  await voidTestInvoice(fixture, fixture.invoice);
  fixture.stripe.actions.setApiMode({mode: 'up'});
  await runSessionAction(fixture, 'payCheckout');

  const page = await openPage(`${fixture.url}/return`);

  expect(await getVisibleText(page)).toContain(
    'Your card payment was already on its way',
  );
});

describe('shows only the payment instructions', () => {
  const expectedText =
    /how to pay Checks payable to Reyes Plumbing\. Download PDF/i;

  test('without a processor', async () => {
    const fixture = await createPayableInvoice();
    await runOwnerOperation(fixture, 'disconnectProcessor');

    expect(await getVisibleText(await openPage(fixture.url))).toMatch(
      expectedText,
    );
  });

  test('below the minimum charge', async () => {
    const {url} = await createPayableInvoice({
      lineItems: [createTestLineItem({unitPrice: 49})],
    });

    expect(await getVisibleText(await openPage(url))).toMatch(expectedText);
  });
});

import {createBrowserPage, getVisibleText} from '../browser';
import {createInvoiceFixture, createSentInvoice} from '../invoices';
import {connectTestAccount, getInvoiceUrl} from '../onlinePayments';
import {launchAppAs} from './launchApp';
import {server} from './server';

/** A business with an active account and a sent `invoice` of $200.00 at `url`. */
export async function createConnectedFixture() {
  const fixture = await createInvoiceFixture({}, server);
  const accountId = await connectTestAccount(fixture);
  const invoice = await createSentInvoice(fixture);
  return {...fixture, accountId, invoice, url: getInvoiceUrl(fixture, invoice)};
}

export async function launchAppAtOnlinePayments({owner}) {
  const app = await launchAppAs(owner);
  await app.press('More');
  await app.press('Settings');
  await app.press(/Online payments/);
  return app;
}

export async function launchAppAtInvoice({owner, invoice}) {
  const app = await launchAppAs(owner);
  await app.press('More');
  await app.press('Invoices');
  await app.press(new RegExp(invoice.number));
  await app.findByText('Activity');
  return app;
}

/** Pays in Chromium, and returns the text of each page and the browser's errors. */
export async function payInBrowser({url}) {
  const {page, errors} = await createBrowserPage();
  await page.goto(url);
  const invoiceText = await getVisibleText(page);
  await page.getByRole('button', {name: 'Pay'}).click();
  await page.waitForURL(/checkout\/cs_/);
  const checkoutText = await getVisibleText(page);
  await page.getByRole('button', {name: 'Charge'}).click();
  await page.getByText('Paid in full').waitFor();
  return {
    invoiceText,
    checkoutText,
    receiptText: await getVisibleText(page),
    errors,
  };
}

// `fixture` is the result of `createInvoiceFixture`.
import {waitFor} from '@testing-library/react-native';
import {launchAppAs, server} from './app';
import {listTestRecords} from './server';

export async function openInvoiceList(app) {
  await app.press('More');
  await app.press('Invoices');
}

/** Launches the app and opens the fixture's only invoice. */
export async function launchInvoiceScreen({owner, client}) {
  const app = await launchAppAs(owner);
  await openInvoiceList(app);
  await app.press(client.name);
  return app;
}

/** Launches the app and opens the fixture's only quote. */
export async function launchQuoteScreen({owner, client}) {
  const app = await launchAppAs(owner);
  await app.press('Quotes');
  await app.press(client.name);
  return app;
}

export async function pressMenuAction(app, label) {
  await app.press('More actions');
  await app.press(label);
}

export function waitForTextRemoval(app, text) {
  return waitFor(() => expect(app.queryAllByText(text).length).toBe(0));
}

/** Waits until the business's records in `table` match `expectedRecords`. */
export function waitForRecords({business}, table, expectedRecords) {
  return waitFor(async () =>
    expect(await listTestRecords(server, table, business.id)).toMatchObject(
      expectedRecords,
    ),
  );
}

import {renderDocumentEmail} from '~server/emails/renderDocumentEmail';
import {createBrowserPage, getVisibleText} from '~support/browser';

const BUSINESS = {
  name: 'Smith & Sons <Ltd>',
  address: '410 Mill Road',
  phone: '(512) 555-0100',
  email: 'office@example.com',
  currency: 'USD',
};

function renderTestEmail({kind = 'invoice', document, business} = {}) {
  return renderDocumentEmail({
    kind,
    document: {
      number: 'N-1001',
      publicToken: 'token',
      total: 20000,
      amountPaid: 5000,
      dueDate: '2027-03-29',
      validUntil: '2027-04-14',
      snapshot: {business: BUSINESS, client: {name: 'Maria Lopez'}},
      ...document,
    },
    business: {...BUSINESS, ...business},
    senderName: 'Dana Reyes',
    serverUrl: 'https://crewslip.test/api',
  });
}

test('states the balance, the due date and the link in the text part', () => {
  expect(renderTestEmail().text.split('\n\n')).toEqual([
    'Hi Maria Lopez,',
    'Thanks for choosing us. Your invoice is ready to view online.',
    'Amount due · N-1001\n$150.00\nDue March 29, 2027',
    'View invoice:\nhttps://crewslip.test/api/i/token',
    'Questions? Reply here or call (512) 555-0100.\nDana Reyes',
    'Smith & Sons <Ltd>\n410 Mill Road',
  ]);
});

test('displays markup in the business name literally', async () => {
  const {subject, html} = renderTestEmail();
  const {page} = await createBrowserPage();

  await page.setContent(html);

  expect(subject).toBe('Invoice N-1001 from Smith & Sons <Ltd>');
  expect(await getVisibleText(page)).toMatch(/^\s*Smith & Sons <Ltd> Hi Maria/);
});

test.each([
  ['View and approve quote', 'q', {kind: 'quote'}],
  ['View and pay invoice', 'i', {business: {processorStatus: 'active'}}],
  ['View receipt', 'i', {document: {amountPaid: 20000}}],
])('links %j to /%s/:publicToken', async (name, path, input) => {
  const {page} = await createBrowserPage();

  await page.setContent(renderTestEmail(input).html);

  expect(await page.getByRole('link', {name}).getAttribute('href')).toBe(
    `https://crewslip.test/api/${path}/token`,
  );
});

test('offers no online payment for a balance below the minimum charge', () => {
  const {text} = renderTestEmail({
    business: {processorStatus: 'active'},
    document: {amountPaid: 19951},
  });

  expect(text).toContain('View invoice:');
});

test('sets replyTo to the current email, not that of the snapshot', () => {
  expect(renderTestEmail({business: {email: 'new@example.com'}}).replyTo).toBe(
    'new@example.com',
  );
});

test('invites no reply when the business has no email', () => {
  expect(renderTestEmail({business: {email: ''}}).text).toContain(
    'Questions? Call (512) 555-0100.',
  );
});

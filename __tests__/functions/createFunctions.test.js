// These tests call the functions that run in the Functions emulator.
import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {PROJECT_ID} from '~dev/addresses';
import {enqueueMail} from '~server/mail/enqueueMail';
import {
  createAuthHeaders,
  createTestBusiness,
  createTestContext,
  createTestEmail,
  createTestRecord,
  TEST_ADDRESSES,
  waitForInboxMessage,
} from '~support/server';
import '~support/retryEmulatorFaults';

const {serverUrl} = TEST_ADDRESSES;
const context = createTestContext({projectId: PROJECT_ID});

async function callOperation(name, input) {
  const response = await fetch(new URL('runOperation', serverUrl), {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({data: {name, input}}),
  });
  return response.json();
}

test('runOperation accepts the sign-in code that it sent over SMTP', async () => {
  const email = createTestEmail();
  await callOperation('requestSignInCode', {email});
  const [code] = (await waitForInboxMessage(email)).text.match(/\d{6}/);

  const response = await callOperation('verifySignInCode', {email, code});

  expect(response).toEqual({result: {customToken: expect.any(String)}});
});

test('handleHttpRequest serves an uploaded logo', async () => {
  const {owner} = await createTestBusiness(context);
  const headers = createAuthHeaders(context, owner);
  const url = `${serverUrl}/media/${randomUUID()}`;
  const image = sharp({
    create: {width: 8, height: 4, channels: 3, background: 'teal'},
  });
  await fetch(`${url}?purpose=logo`, {
    method: 'PUT',
    headers: {...headers, 'Content-Type': 'image/png'},
    body: await image.png().toBuffer(),
  });

  const response = await fetch(url, {headers});

  expect(
    await sharp(Buffer.from(await response.arrayBuffer())).metadata(),
  ).toMatchObject({format: 'jpeg', width: 8, height: 4});
});

test('deliverMailJob sends a new job, with user text encoded in its headers', async () => {
  const {business} = await createTestBusiness(context);
  const record = await createTestRecord(context, 'invites', {
    businessId: business.id,
  });
  const to = createTestEmail();
  const message = {
    to,
    fromName: 'Smith & "Sons" <Ltd>',
    replyTo: '',
    subject: 'Invite\r\nCc: other@example.com',
    text: 'Text',
    html: '<p>Text</p>',
  };

  await context.db.runTransaction(transaction =>
    enqueueMail(context, transaction, {
      id: record.id,
      kind: 'invite',
      business,
      table: 'invites',
      record,
      message,
    }),
  );

  expect(await waitForInboxMessage(to)).toMatchObject({
    from: [{name: 'Smith & "Sons" <Ltd>', address: 'crewslip@example.com'}],
    subject: 'Invite Cc: other@example.com',
  });
});

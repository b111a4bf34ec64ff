import {readdirSync, readFileSync} from 'node:fs';
import {
  createFakePurchase,
  createFakePurchaseVerifiers,
} from '~dev/fakes/purchaseVerifier';
import {getPublicUrl} from '~domain/documents/kinds';
import {
  BUSINESS_COLLECTIONS,
  runBusinessDeletion,
  runDueBusinessDeletions,
} from '~server/accounts/runBusinessDeletion';
import {FINAL_PASS_DELAY_MS} from '~server/accounts/startBusinessDeletion';
import {CHUNK_BYTES, writeFile} from '~server/files/fileStorage';
import {createInvoiceFixture, createSentInvoice} from '~support/invoices';
import {
  createTestBusiness,
  createTestClient,
  createTestRecord,
  getTestRecord,
  listTestRecords,
  runOperationAs,
  startHttpServer,
} from '~support/server';

const COLLECTION_NAME_PATTERN =
  /(?:\.collection\('|\.doc\([`'](?=\w+\/)|table: '|match \/)(\w+)/g;
const UNSCOPED_NAMES = [
  'businessDeletions',
  'chunks',
  'databases',
  'scheduledCursors',
  'signInCodes',
];

let fixture, context, business;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  ({context, business} = fixture);
});

function requestDeletion() {
  return runOperationAs(context, fixture.owner, 'deleteAccount', {
    businessName: business.name,
  });
}

function runFinalPass() {
  context.clock.advanceTime(FINAL_PASS_DELAY_MS);
  return runDueBusinessDeletions(context);
}

async function listCollectionIds() {
  return (await context.db.listCollections()).map(({id}) => id).sort();
}

test('BUSINESS_COLLECTIONS has every collection of the server and the rules', () => {
  const serverPaths = readdirSync('functions/src', {recursive: true})
    .filter(path => path.endsWith('.js'))
    .map(path => `functions/src/${path}`);
  const names = [...serverPaths, 'firestore.rules']
    .flatMap(path => [
      ...readFileSync(path, 'utf8').matchAll(COLLECTION_NAME_PATTERN),
    ])
    .map(([, name]) => name);

  expect(
    new Set(names.filter(name => !BUSINESS_COLLECTIONS.includes(name))),
  ).toEqual(new Set(UNSCOPED_NAMES));
});

test("deletes the business's documents, and no other, in every collection", async () => {
  await Promise.all(
    BUSINESS_COLLECTIONS.flatMap(collection =>
      [business.id, 'other'].map(businessId =>
        createTestRecord(context, collection, {businessId}),
      ),
    ),
  );
  await requestDeletion();

  await runBusinessDeletion(context, business);

  for (const collection of BUSINESS_COLLECTIONS) {
    const {docs} = await context.db.collection(collection).get();
    expect([collection, docs.map(doc => doc.get('businessId'))]).toEqual([
      collection,
      ['other'],
    ]);
  }
});

test('deletes more than one page of documents', async () => {
  const batch = context.db.batch();
  for (let index = 0; index < 101; index += 1) {
    batch.create(context.db.collection('messages').doc(), {
      businessId: business.id,
    });
  }
  await batch.commit();
  await requestDeletion();

  await runBusinessDeletion(context, business);

  expect(await listTestRecords(context, 'messages', business.id)).toEqual([]);
});

test('deletes the chunks of a file', async () => {
  await writeFile(
    context.db,
    {id: 'zip', businessId: business.id},
    Buffer.alloc(CHUNK_BYTES + 1),
  );
  await requestDeletion();

  await runBusinessDeletion(context, business);

  expect((await context.db.collectionGroup('chunks').get()).size).toBe(0);
});

test('deletes a late write and the job in the final pass', async () => {
  await requestDeletion();
  await runBusinessDeletion(context, business);
  await createTestClient(context, business);

  await runFinalPass();

  expect(await listCollectionIds()).toEqual([]);
});

test('returns 404 for a client link before the job runs', async () => {
  const serverUrl = await startHttpServer(context);
  const {publicToken} = await createSentInvoice(fixture);

  await requestDeletion();

  const response = await fetch(
    getPublicUrl({serverUrl, kind: 'invoice', publicToken}),
  );
  expect(response.status).toBe(404);
});

test('frees the purchase for another business before the job runs', async () => {
  context.purchaseVerifiers = createFakePurchaseVerifiers(context);
  const purchase = createFakePurchase({id: '1'});
  await runOperationAs(context, fixture.owner, 'verifyPurchase', purchase);
  const other = await createTestBusiness(context, {subscriptionActive: false});
  await requestDeletion();

  await runOperationAs(context, other.owner, 'verifyPurchase', purchase);

  expect(
    await getTestRecord(context, 'businesses', other.business.id),
  ).toMatchObject({subscriptionActive: true});
});

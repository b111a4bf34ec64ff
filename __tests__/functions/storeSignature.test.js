import sharp from 'sharp';
import {KB} from '~domain/limits';
import {signatureSchema} from '~domain/schemas/signature';
import {getFile} from '~server/files/fileStorage';
import {getFileId} from '~server/files/mediaUrls';
import {storeSignature} from '~server/files/storeSignature';
import {parseInput} from '~server/operations/parseInput';
import {createTestContext, listTestRecords} from '~support/server';
import {createTestSignature, encodeSignature} from '~support/signatures';

const context = createTestContext();
const {db} = context;

async function storeTestSignature(dataUrl) {
  const signature = parseInput(signatureSchema, dataUrl);
  const url = await db.runTransaction(transaction =>
    storeSignature(db, transaction, {
      signature,
      businessId: 'b1',
      scope: 'owner',
    }),
  );
  return getFile(db, getFileId(url));
}

async function createWhiteImage(size, format = 'png') {
  const image = sharp({
    create: {width: size, height: size, channels: 3, background: 'white'},
  });
  return encodeSignature(await image.toFormat(format).toBuffer());
}

test('stores an opaque PNG that is cropped to the strokes', async () => {
  const signature = await createTestSignature(
    '<rect x="50" y="50" width="120" height="4"/>',
  );

  const file = await storeTestSignature(signature);

  expect(file).toMatchObject({
    businessId: 'b1',
    scope: 'owner',
    contentType: 'image/png',
  });
  expect(await sharp(file.data).metadata()).toMatchObject({
    format: 'png',
    width: 120,
    height: 4,
    hasAlpha: false,
  });
});

test('stores nothing if the transaction fails', async () => {
  const signature = await createTestSignature();

  await expect(
    db.runTransaction(async transaction => {
      await storeSignature(db, transaction, {
        signature,
        businessId: 'b2',
        scope: 'owner',
      });
      throw new Error('rollback');
    }),
  ).rejects.toThrow('rollback');

  expect(await listTestRecords(context, 'files', 'b2')).toEqual([]);
});

test.each([
  ['null', () => null],
  ['an empty string', () => ''],
  ['a transparent image', () => createTestSignature('')],
  ['a white image', () => createWhiteImage(100)],
  [
    'a black image',
    () => createTestSignature('<rect width="600" height="240"/>'),
  ],
  [
    'a single dot',
    () => createTestSignature('<circle cx="50" cy="50" r="5"/>'),
  ],
])('rejects %s as empty', async (_, createSignature) => {
  await expect(storeTestSignature(await createSignature())).rejects.toThrow(
    'Draw your signature in the box',
  );
});

test.each([
  ['a data URL of another type', () => 'data:image/svg+xml;base64,AAAA'],
  ['zero bytes', () => encodeSignature(Buffer.alloc(0))],
  ['JPEG bytes', () => createWhiteImage(100, 'jpeg')],
  ['a truncated PNG', async () => (await createTestSignature()).slice(0, 500)],
  ['a 1-pixel PNG', () => createWhiteImage(1)],
  ['a 9-megapixel PNG', () => createWhiteImage(3000)],
])('rejects %s as unreadable', async (_, createSignature) => {
  await expect(storeTestSignature(await createSignature())).rejects.toThrow(
    'That signature can’t be read',
  );
});

test('rejects 201 KB with a message that names the limit', async () => {
  await expect(
    storeTestSignature(encodeSignature(Buffer.alloc(201 * KB))),
  ).rejects.toThrow('at most 200 KB');
});

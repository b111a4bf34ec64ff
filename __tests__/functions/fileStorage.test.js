import {randomBytes} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {splitIntoChunks} from '~domain/collections';
import {
  CHUNK_BYTES,
  deleteFile,
  getFile,
  readFile,
  readFileRange,
  writeFile,
  writeSmallFile,
} from '~server/files/fileStorage';
import {createTestContext} from '~support/server';

const METADATA = {id: 'file-1', businessId: 'business-1', scope: 'owner'};
const CONTENT = randomBytes(2 * CHUNK_BYTES + 100);

let db;

beforeEach(() => {
  ({db} = createTestContext());
});

async function readStoredContent() {
  return readFile(db, await getFile(db, METADATA.id));
}

async function countStoredDocuments() {
  const files = await db.collection('files').select().get();
  const chunks = await db.collectionGroup('chunks').select().get();
  return files.size + chunks.size;
}

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CONTENT.length])(
  'round-trips a Buffer of %i bytes',
  async byteLength => {
    const content = CONTENT.subarray(0, byteLength);

    await writeFile(db, METADATA, content);

    expect(content.equals(await readStoredContent())).toBe(true);
  },
);

test('round-trips a stream whose parts cross chunk boundaries', async () => {
  await writeFile(db, METADATA, Readable.from(splitIntoChunks(CONTENT, 70001)));

  expect(CONTENT.equals(await readStoredContent())).toBe(true);
});

test('stores a file smaller than CHUNK_BYTES in one document', async () => {
  await writeFile(db, METADATA, Buffer.from('small'));

  expect(await countStoredDocuments()).toBe(1);
});

test.each([
  [0, 0],
  [CHUNK_BYTES - 1, CHUNK_BYTES],
  [CHUNK_BYTES, 2 * CHUNK_BYTES + 9],
  [2 * CHUNK_BYTES + 90, 9 * CHUNK_BYTES],
])('reads the range from %i to %i', async (start, end) => {
  const file = await writeFile(db, METADATA, CONTENT);

  const bytes = await buffer(readFileRange(db, file, {start, end}));

  expect(bytes.equals(CONTENT.subarray(start, end + 1))).toBe(true);
});

test('keeps exactly one of two concurrent writes to an id', async () => {
  const contents = [CONTENT, randomBytes(CONTENT.length)];

  await Promise.all(contents.map(content => writeFile(db, METADATA, content)));

  const storedContent = await readStoredContent();
  expect(contents.some(content => content.equals(storedContent))).toBe(true);
  expect(await countStoredDocuments()).toBe(3);
});

test('stores nothing when the stream fails', async () => {
  async function* generateParts() {
    yield CONTENT;
    throw new Error('stream failed');
  }

  await expect(writeFile(db, METADATA, generateParts())).rejects.toThrow(
    'stream failed',
  );

  expect(await countStoredDocuments()).toBe(0);
});

test('deleteFile removes the metadata and every chunk', async () => {
  await writeFile(db, METADATA, CONTENT);

  await deleteFile(db, METADATA.id);

  expect(await countStoredDocuments()).toBe(0);
});

test('writeSmallFile commits with the transaction', async () => {
  await db.runTransaction(async transaction =>
    writeSmallFile(db, transaction, METADATA, Buffer.from('signature')),
  );

  expect(String(await readStoredContent())).toBe('signature');
});

test('writeSmallFile rejects more than one chunk', () => {
  expect(() => writeSmallFile(db, db.batch(), METADATA, CONTENT)).toThrow(
    RangeError,
  );
});

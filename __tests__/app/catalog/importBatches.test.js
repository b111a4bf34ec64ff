import {AppError} from '~errors/AppError';
import {
  IMPORT_BATCH_SIZE,
  previewImport,
  runImport,
} from '~redux/csv/importCsv';
import {server} from '~support/app';
import {launchSessionAs} from '~support/app/launchSession';
import {createTestBusiness, listTestRecords} from '~support/server';

const ROW_COUNT = IMPORT_BATCH_SIZE + 10;
const FILE_TEXT = [
  'Name',
  ...Array.from({length: ROW_COUNT}, (_, index) => `Client ${index}`),
].join('\n');

let business;
let session;

beforeEach(async () => {
  const fixture = await createTestBusiness(server);
  business = fixture.business;
  session = await launchSessionAs(fixture.owner);
});

function previewFile() {
  return session.dispatch(previewImport('clients', FILE_TEXT));
}

function importRows(
  preview,
  {signal = new AbortController().signal, onProgress = jest.fn()} = {},
) {
  return session.dispatch(runImport(preview, {signal, onProgress}));
}

async function countStoredClients() {
  return (await listTestRecords(server, 'clients', business.id)).length;
}

test('adds nothing from a second preview that predates the first import', async () => {
  const previews = [await previewFile(), await previewFile()];

  await importRows(previews[0]);
  await importRows(previews[1]);

  expect(await countStoredClients()).toBe(ROW_COUNT);
});

test('writes each row once when the file is imported again after a lost response', async () => {
  const {backend} = session.adapters;
  const {writeRecords} = backend;
  jest.spyOn(backend, 'writeRecords').mockImplementationOnce(async writes => {
    await writeRecords(writes);
    throw new AppError('needs-connection', 'response was dropped');
  });
  await expect(importRows(await previewFile())).rejects.toThrow(
    'response was dropped',
  );

  await importRows(await previewFile());

  expect(await countStoredClients()).toBe(ROW_COUNT);
});

test('stops after the current batch when the signal aborts', async () => {
  const controller = new AbortController();

  await importRows(await previewFile(), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(await countStoredClients()).toBe(IMPORT_BATCH_SIZE);
});

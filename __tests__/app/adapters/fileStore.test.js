import * as nativeFs from '@dr.pogodin/react-native-fs';
import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {fileStore} from '~adapters/fileStore';
import {createNamedCopy} from '~adapters/fileSystem';
import {MB} from '~domain/limits';

// As on iOS, moveFile and copyFile reject if the destination exists.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const {constants, mkdtempSync, existsSync, promises} = require('node:fs');
  const prefix = `${require('node:os').tmpdir()}/crewslip-`;
  return {
    TemporaryDirectoryPath: `${mkdtempSync(prefix)}/`,
    DocumentDirectoryPath: mkdtempSync(prefix),
    appendFile: promises.appendFile,
    copyFile: (from, to) =>
      promises.copyFile(from, to, constants.COPYFILE_EXCL),
    downloadFile: jest.fn(),
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path, {recursive: true}),
    moveFile: (from, to) =>
      promises.link(from, to).then(() => promises.rm(from)),
    readdir: promises.readdir,
    readFile: promises.readFile,
    unlink: path => promises.rm(path, {recursive: true}),
    writeFile: promises.writeFile,
  };
});

afterAll(async () => {
  await rm(nativeFs.TemporaryDirectoryPath, {recursive: true});
  await rm(nativeFs.DocumentDirectoryPath, {recursive: true});
});

/** Writes a response body to `toFile`, then ends with `getResult(options)`. */
function downloadWith(path, getResult) {
  nativeFs.downloadFile.mockImplementation(options => ({
    promise: writeFile(options.toFile, 'body').then(() => getResult(options)),
  }));
  return fileStore.downloadFile({url: 'https://crewslip.test/media/a', path});
}

function readText(uri) {
  return readFile(fileURLToPath(uri), 'utf8');
}

test('stores a complete download', async () => {
  await downloadWith('media/complete', () => ({statusCode: 200}));

  expect(await readText(await fileStore.getFileUri('media/complete'))).toBe(
    'body',
  );
});

test.each([8 * MB, 8 * MB + 5])(
  'assembles %i bytes from range responses',
  async byteLength => {
    const content = Buffer.alloc(byteLength, 'abcdefg');
    const path = `media/${byteLength}`;

    await downloadWith(path, async ({headers, toFile}) => {
      const [start, end] = headers.Range.match(/\d+/g).map(Number);
      const range = content.subarray(start, end + 1);
      await writeFile(toFile, range);
      return {
        statusCode: range.length > 0 ? 206 : 416,
        bytesWritten: range.length,
      };
    });

    const storedText = await readText(await fileStore.getFileUri(path));
    expect(content.equals(Buffer.from(storedText))).toBe(true);
  },
);

test('stores nothing after an error status', async () => {
  await downloadWith('media/refused', () => ({statusCode: 404}));

  expect(await fileStore.getFileUri('media/refused')).toBeNull();
});

test('rejects an interrupted download and deletes the partial file', async () => {
  const temporaryNames = await readdir(nativeFs.TemporaryDirectoryPath);

  const download = downloadWith(
    'media/partial',
    ({resumable}) => new Promise(() => resumable()),
  );

  await expect(download).rejects.toMatchObject({code: 'needs-connection'});
  expect(await fileStore.getFileUri('media/partial')).toBeNull();
  expect(await readdir(nativeFs.TemporaryDirectoryPath)).toEqual(
    temporaryNames,
  );
});

test('overwrites an existing file', async () => {
  await fileStore.writeFile({path: 'notes/a', data: 'old'});

  const uri = await fileStore.writeFile({path: 'notes/a', data: 'new'});

  expect(await readText(uri)).toBe('new');
});

test('names a copy after the sanitized fileName', async () => {
  const uri = await fileStore.writeFile({path: 'media/id', data: 'pdf'});

  const copyUri = await createNamedCopy({uri, fileName: 'INV/7 #2.pdf'});

  expect(copyUri.split('/').at(-1)).toBe('INV-7%20%232.pdf');
  expect(await readText(copyUri)).toBe('pdf');
});

describe('clearTemporaryFiles', () => {
  test('deletes named copies and picked images', async () => {
    const uri = await fileStore.writeFile({path: 'media/id', data: 'pdf'});
    await createNamedCopy({uri, fileName: 'INV-1001.pdf'});
    await writeFile(`${nativeFs.TemporaryDirectoryPath}picked.jpg`, 'jpeg');

    await fileStore.clearTemporaryFiles();

    expect(await readdir(nativeFs.TemporaryDirectoryPath)).toEqual([]);
  });

  test('keeps a stored file', async () => {
    const uri = await fileStore.writeFile({path: 'uploads/id', data: 'jpeg'});

    await fileStore.clearTemporaryFiles();

    expect(await readText(uri)).toBe('jpeg');
  });
});

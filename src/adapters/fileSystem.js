import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import sanitizeFileName from 'sanitize-filename';
import {v4 as createUuid} from 'uuid';

// The image picker writes here too. On iOS the path has a trailing slash.
const TEMPORARY_DIRECTORY = TemporaryDirectoryPath.replace(/\/$/, '');

// react-native-fs takes plain paths; the other libraries take encoded URIs.
export function convertPathToUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}

export async function deleteIfExists(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function clearTemporaryFiles() {
  const names = await readdir(TEMPORARY_DIRECTORY);
  await Promise.all(
    names.map(name => deleteIfExists(`${TEMPORARY_DIRECTORY}/${name}`)),
  );
}

/** Calls `runTask` with an unused path, and deletes whatever it leaves there. */
export async function runWithTemporaryPath(runTask) {
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  try {
    return await runTask(temporaryPath);
  } finally {
    await deleteIfExists(temporaryPath);
  }
}

export async function replaceFile(sourcePath, path) {
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  // On iOS, moveFile rejects if the destination exists.
  await deleteIfExists(path);
  await moveFile(sourcePath, path);
}

/** Returns the URI of `path`, which never holds a partly written file. */
export function createFile(path, writeContent) {
  return runWithTemporaryPath(async temporaryPath => {
    await writeContent(temporaryPath);
    await replaceFile(temporaryPath, path);
    return convertPathToUri(path);
  });
}

export function createCopy(uri, path) {
  return createFile(path, temporaryPath =>
    copyFile(convertUriToPath(uri), temporaryPath),
  );
}

/**
 * Returns the URI of a copy named `fileName`. Other apps and the WebView take
 * a file's name and type from its path, and a stored file is named by its id.
 */
export function createNamedCopy({uri, fileName}) {
  const safeName = sanitizeFileName(fileName, {replacement: '-'});
  return createCopy(uri, `${TEMPORARY_DIRECTORY}/named/${safeName}`);
}

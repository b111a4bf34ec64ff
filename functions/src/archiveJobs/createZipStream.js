import {once} from 'node:events';

async function appendEntries(zip, entries) {
  // Ends the waits below when the consumer destroys the stream.
  const controller = new AbortController();
  const {signal} = controller;
  zip.once('close', () => controller.abort());

  for await (const {path, content} of entries) {
    const isBuffer = Buffer.isBuffer(content);
    if (!isBuffer) {
      // archiver pipes a source stream, which does not forward its errors.
      content.once('error', error => zip.destroy(error));
    }
    // A streamed entry's size follows its data, which some readers accept only
    // with the deflate method. At level 0 that method copies the bytes.
    await Promise.all([
      once(zip, 'entry', {signal}),
      zip.append(content, {name: path, store: isBuffer}),
    ]);
    // archiver applies no backpressure to Buffers.
    if (zip.writableNeedDrain) {
      await once(zip, 'drain', {signal});
    }
  }
  await zip.finalize();
}

/**
 * Resolves to an uncompressed ZIP stream that pulls `entries` only as fast as it
 * is read. An entry is `{path, content}`, with a Buffer or a stream as `content`.
 */
export async function createZipStream(entries) {
  const {ZipArchive} = await import('archiver');
  const zip = new ZipArchive({zlib: {level: 0}});
  appendEntries(zip, entries).catch(error => zip.destroy(error));
  return zip;
}

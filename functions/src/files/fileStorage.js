// A file is immutable. Its full chunks are documents in `files/{id}/chunks`, and
// its last, partial chunk is the `data` field of `files/{id}`, so a file smaller
// than CHUNK_BYTES costs one read and one write.
import {randomUUID} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {GrpcStatus} from 'firebase-admin/firestore';
import {KB} from '../../domain/limits.js';

export const CHUNK_BYTES = 900 * KB;

export function getFileRef(db, fileId) {
  return db.collection('files').doc(fileId);
}

/** `writeId` separates the chunks of concurrent writes to the same file id. */
function getChunkRef(db, {id, writeId}, index) {
  return getFileRef(db, id).collection('chunks').doc(`${writeId}-${index}`);
}

/**
 * Stores `content`, a Buffer or a readable stream. `metadata` is `{id,
 * businessId, contentType, fileName, scope}`; see `canReadFile` for the scopes.
 * Returns the stored file, which is the earlier one if `id` exists already.
 */
export async function writeFile(db, {id, ...metadata}, content) {
  const writeId = randomUUID();
  const chunkRefs = [];
  let pendingParts = [];
  let byteLength = 0;

  try {
    for await (const part of Buffer.isBuffer(content) ? [content] : content) {
      pendingParts.push(part);
      byteLength += part.length;
      while (byteLength >= (chunkRefs.length + 1) * CHUNK_BYTES) {
        const bytes = Buffer.concat(pendingParts);
        const chunkRef = getChunkRef(db, {id, writeId}, chunkRefs.length);
        chunkRefs.push(chunkRef);
        await chunkRef.set({data: bytes.subarray(0, CHUNK_BYTES)});
        pendingParts = [bytes.subarray(CHUNK_BYTES)];
      }
    }
    // The metadata is written last, so a reader never finds a partial file.
    const data = Buffer.concat(pendingParts);
    const fields = {...metadata, writeId, byteLength, data};
    await getFileRef(db, id).create(fields);
    return {...fields, id};
  } catch (error) {
    // After a lost response, the stored file can be the one written here.
    const storedFile = await getFile(db, id);
    if (storedFile?.writeId !== writeId) {
      await Promise.all(chunkRefs.map(chunkRef => chunkRef.delete()));
    }
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return storedFile;
    }
    throw error;
  }
}

/** Like `writeFile`, in a transaction or batch, for a file of one chunk. */
export function writeSmallFile(db, writer, {id, ...metadata}, data) {
  if (data.length >= CHUNK_BYTES) {
    throw new RangeError(
      `data.length must be less than ${CHUNK_BYTES}, received ${data.length}`,
    );
  }
  writer.create(getFileRef(db, id), {
    ...metadata,
    byteLength: data.length,
    data,
  });
}

/** Returns the files that the read functions take, with null for a missing one. */
export async function getFiles(db, fileIds) {
  const snapshots = await db.getAll(...fileIds.map(id => getFileRef(db, id)));
  return snapshots.map(snapshot =>
    snapshot.exists ? {...snapshot.data(), id: snapshot.id} : null,
  );
}

export async function getFile(db, fileId) {
  const [file] = await getFiles(db, [fileId]);
  return file;
}

/** Yields the bytes from `start` to `end`, both inclusive, a chunk at a time. */
export async function* readFileRange(
  db,
  file,
  {start = 0, end = file.byteLength - 1} = {},
) {
  const fullChunkCount = Math.floor(file.byteLength / CHUNK_BYTES);
  const firstIndex = Math.floor(start / CHUNK_BYTES);
  const lastIndex = Math.min(Math.floor(end / CHUNK_BYTES), fullChunkCount);

  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const {data} =
      index < fullChunkCount
        ? (await getChunkRef(db, file, index).get()).data()
        : file;
    const offset = index * CHUNK_BYTES;
    yield data.subarray(Math.max(start - offset, 0), end - offset + 1);
  }
}

export function readFile(db, file) {
  return buffer(readFileRange(db, file));
}

/**
 * Marks a file, even a missing one, for the hourly deletion. Call it in the
 * transaction that removes the last reference, in case `deleteFile` then fails.
 */
export function expireFile(db, transaction, fileId, expiresAt) {
  transaction.set(getFileRef(db, fileId), {expiresAt}, {merge: true});
}

/** Deletes the metadata last, because a retry finds the chunks only through it. */
export async function deleteFile(db, fileId) {
  const fileRef = getFileRef(db, fileId);
  await db.recursiveDelete(fileRef.collection('chunks'));
  await fileRef.delete();
}

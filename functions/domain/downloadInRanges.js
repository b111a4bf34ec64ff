// The export page loads this file in a browser, so it must have no imports.

/** Cloud Functions limit a streamed response to 10 MB. */
const RANGE_BYTES = 8 * 1024 * 1024;

/**
 * Calls `appendRange({start, rangeHeader})` until the file is complete. That
 * function requests the range, stores the bytes of a successful response, and
 * resolves to `{status, byteLength, body}`. The result is `{status, body}`, with
 * status 200 only if the stored bytes are the whole file.
 */
export async function downloadInRanges(appendRange) {
  for (let start = 0; ; start += RANGE_BYTES) {
    const {status, byteLength, body} = await appendRange({
      start,
      rangeHeader: `bytes=${start}-${start + RANGE_BYTES - 1}`,
    });
    if (status === 200 && start > 0) {
      throw new Error(`the server ignored the Range from byte ${start}`);
    }
    if (status !== 206 || byteLength < RANGE_BYTES) {
      // 200 is the whole file at once; 416 follows a range that ended the file.
      const isComplete = [206, start === 0 ? 200 : 416].includes(status);
      return isComplete ? {status: 200, body: ''} : {status, body};
    }
  }
}

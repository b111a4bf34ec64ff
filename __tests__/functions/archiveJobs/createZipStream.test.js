import {setImmediate} from 'node:timers/promises';
import {KB, MB} from '~domain/limits';
import {createZipStream} from '~server/archiveJobs/createZipStream';

const CONTENT = Buffer.alloc(100 * KB);
const ENTRY_COUNT = 5000;

/** Returns the stream, and a function that counts the bytes that it has pulled. */
async function createCountingZip() {
  let pulledCount = 0;
  function* generateEntries() {
    for (; pulledCount < ENTRY_COUNT; pulledCount += 1) {
      yield {path: `${pulledCount}.pdf`, content: CONTENT};
    }
  }
  async function countPulledBytes() {
    // archiver takes one entry per turn of the event loop.
    for (let turn = 0; turn < ENTRY_COUNT; turn += 1) {
      await setImmediate();
    }
    return pulledCount * CONTENT.length;
  }
  return {zip: await createZipStream(generateEntries()), countPulledBytes};
}

test('bounds the read-ahead while the consumer is paused', async () => {
  const {countPulledBytes} = await createCountingZip();

  expect(await countPulledBytes()).toBeLessThan(4 * MB);
});

test('stops pulling entries when the consumer destroys the stream', async () => {
  const {zip, countPulledBytes} = await createCountingZip();

  zip.destroy();

  expect(await countPulledBytes()).toBeLessThan(MB);
});

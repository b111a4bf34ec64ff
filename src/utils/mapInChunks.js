import {splitIntoChunks} from '~domain/collections';

const CHUNK_SIZE = 250;

/** Lets the JavaScript thread render and handle touches. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve));
}

/** Like `items.map`, but yields to the event loop after each chunk. */
export async function mapInChunks(items, mapItem) {
  const results = [];
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    results.push(...chunk.map(item => mapItem(item)));
    await yieldToEventLoop();
  }
  return results;
}

/** Caches a function of primitive arguments. The cache is never evicted. */
export function memoizeByArguments(createValue) {
  const cache = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!cache.has(key)) {
      cache.set(key, createValue(...args));
    }
    return cache.get(key);
  };
}

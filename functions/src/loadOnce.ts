/** Returns a function that calls `load` on first use and caches the result. A failed load is tried again. */
export function loadOnce<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let cachedPromise: Promise<Value> | undefined;
  return () => {
    cachedPromise ??= load().catch((error: unknown) => {
      cachedPromise = undefined;
      throw error;
    });
    return cachedPromise;
  };
}

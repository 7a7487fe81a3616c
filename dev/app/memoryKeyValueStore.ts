import type { KeyValueStore } from '@fernlark/mobile/app/dependencies';

/** Android writes a larger value, and then fails every read of it. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** The limit that the app's config gives Android's database. */
const MAX_DATABASE_BYTES = 1024 * 1024 * 1024;

/** AsyncStorage in memory, with Android's limits. Sizes count UTF-8 bytes, as SQLite does. */
export function createMemoryKeyValueStore() {
  const entries = new Map<string, string>();
  const sizes = new Map<string, number>();
  const database = { usedBytes: 0, maxBytes: MAX_DATABASE_BYTES };
  const encoder = new TextEncoder();

  const store: KeyValueStore = {
    getAllKeys: () => Promise.resolve([...entries.keys()]),

    multiGet(keys) {
      const oversizedKey = keys.find((key) => (sizes.get(key) ?? 0) > MAX_VALUE_BYTES);
      if (oversizedKey)
        return Promise.reject(new Error(`Row ${oversizedKey} is too big for the cursor window.`));
      return Promise.resolve(keys.map((key) => [key, entries.get(key) ?? null] as const));
    },

    setItem(key, value) {
      const size = encoder.encode(key + value).length;
      const usedBytes = database.usedBytes - (sizes.get(key) ?? 0) + size;
      if (usedBytes > database.maxBytes) return Promise.reject(new Error('database or disk is full'));
      database.usedBytes = usedBytes;
      sizes.set(key, size);
      entries.set(key, value);
      return Promise.resolve();
    },

    multiRemove(keys) {
      for (const key of keys) {
        database.usedBytes -= sizes.get(key) ?? 0;
        sizes.delete(key);
        entries.delete(key);
      }
      return Promise.resolve();
    },
  };
  return { ...store, entries, database };
}

import { createMemoryMediaStore } from '@fernlark/dev/app/memoryMediaStore';
import type { KeyValueStore, MediaStore } from '@fernlark/mobile/app/dependencies';
import * as idb from 'idb-keyval';

type Bytes = Uint8Array<ArrayBuffer>;

const recordDatabase = idb.createStore('fernlark-records', 'entries');
const mediaDatabase = idb.createStore('fernlark-media', 'entries');

/** On IndexedDB, because the 5 MB of localStorage, which AsyncStorage uses on the web, holds few finds. */
export const browserKeyValueStore: KeyValueStore = {
  getAllKeys: () => idb.keys<string>(recordDatabase),
  async multiGet(keys) {
    const values = await idb.getMany<string | undefined>([...keys], recordDatabase);
    return keys.map((key, index) => [key, values[index] ?? null] as const);
  },
  setItem: (key, value) => idb.set(key, value, recordDatabase),
  multiRemove: (keys) => idb.delMany([...keys], recordDatabase),
};

/** The in-memory store, mirrored to IndexedDB so that the files survive a reload. */
export async function loadBrowserMediaStore(): Promise<MediaStore> {
  const memoryStore = createMemoryMediaStore();
  const objectUrls = new Map<string, string>();
  for (const [path, bytes] of await idb.entries<string, Bytes>(mediaDatabase))
    memoryStore.files.set(path, bytes);

  return {
    ...memoryStore,

    async put(path, source) {
      const bytes =
        'temporaryUri' in source
          ? new Uint8Array(await (await fetch(source.temporaryUri)).arrayBuffer())
          : source;
      await idb.set(path, bytes, mediaDatabase);
      await memoryStore.put(path, bytes);
      objectUrls.delete(path);
    },

    async remove(path) {
      await idb.del(path, mediaDatabase);
      await memoryStore.remove(path);
      objectUrls.delete(path);
    },

    uri(path) {
      const url = objectUrls.get(path) ?? URL.createObjectURL(new Blob([memoryStore.files.get(path) ?? '']));
      objectUrls.set(path, url);
      return url;
    },
  };
}

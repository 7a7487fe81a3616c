// These tests run on the in-memory file system that expo-file-system supplies for Jest.
import { Directory, File, Paths } from 'expo-file-system';
import { createFileMediaStore } from './fileMediaStore';

const BYTES = new Uint8Array([1, 2, 3]);

let store;

beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  store = createFileMediaStore();
});

function writeCacheFile(directoryName: string): File {
  const file = new File(Paths.cache, directoryName, 'capture');
  file.create({ intermediates: true });
  file.write(BYTES);
  return file;
}

test('reads the bytes that it wrote', async () => {
  await store.put('find.webp', BYTES);
  expect(await store.get('find.webp')).toEqual(BYTES);
});

test('a second write replaces the file and leaves no partial one', async () => {
  await store.put('find.webp', new Uint8Array([9]));
  await store.put('find.webp', BYTES);
  expect([await store.list(), await store.get('find.webp')]).toEqual([['find.webp'], BYTES]);
});

test('moves a temporary file out of the cache', async () => {
  const { uri } = writeCacheFile('Audio');
  await store.put('find.m4a', { temporaryUri: uri });
  expect([new File(uri).exists, await store.get('find.m4a')]).toEqual([false, BYTES]);
});

test('resolves a relative path after the document directory has moved', async () => {
  await store.put('find.m4a', BYTES);
  const movedDirectory = new Directory(Paths.cache, 'updated-container');
  movedDirectory.create();
  await new Directory(Paths.document, 'media').move(movedDirectory);
  const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
  const uri = createFileMediaStore().uri('find.m4a');
  documentGetter.mockRestore();
  expect(await new File(uri).bytes()).toEqual(BYTES);
});

test('lists nothing before the first write', async () => {
  expect(await store.list()).toEqual([]);
});

test('reads a missing file as null', async () => {
  expect(await store.get('missing.m4a')).toBeNull();
});

test('removes a file', async () => {
  await store.put('find.m4a', BYTES);
  await store.remove('find.m4a');
  expect(await store.list()).toEqual([]);
});

test('ignores the removal of a missing file', async () => {
  await store.put('find.m4a', BYTES);
  await store.remove('find.m4a');
  await expect(store.remove('find.m4a')).resolves.toBeUndefined();
});

test('removes one temporary file', () => {
  const file = writeCacheFile('ImagePicker');
  store.removeTemporaryFile(file.uri);
  expect(file.exists).toBe(false);
});

test.each(['Audio', 'ExpoAudio', 'Camera', 'ImagePicker', 'ImageManipulator'])(
  'clears the cache directory %s',
  (directoryName) => {
    const file = writeCacheFile(directoryName);
    store.clearTemporaryFiles();
    expect(file.exists).toBe(false);
  },
);

test('keeps the rest of the cache', () => {
  const file = writeCacheFile('map-tiles');
  store.clearTemporaryFiles();
  expect(file.exists).toBe(true);
});

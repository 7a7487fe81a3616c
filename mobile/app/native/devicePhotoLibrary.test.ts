import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { devicePhotoLibrary } from './devicePhotoLibrary';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const unreleasedObjects = new Set<object>();
let isDiskFull: boolean;

function createSharedObject<Fields extends object>(fields: Fields) {
  const sharedObject = { ...fields, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** Like the native `resize`, it enlarges, and derives a side only when that side is omitted. */
function createContext({ width, height }) {
  let size = { width, height };
  const saveAsync = async ({ format }) => {
    if (isDiskFull) throw new Error('ENOSPC');
    return { uri: `${size.width}x${size.height}.${format}` };
  };
  return createSharedObject({
    resize(target) {
      size = {
        width: target.width ?? (target.height * width) / height,
        height: target.height ?? (target.width * height) / width,
      };
    },
    renderAsync: async () => createSharedObject({ ...size, saveAsync }),
  });
}

function preparePhoto(width: number, height: number) {
  ImageManipulator.manipulate.mockImplementation((source) =>
    createContext(typeof source === 'string' ? { width, height } : source),
  );
  return devicePhotoLibrary.preparePhoto('file:///cache/ImagePicker/photo.heic');
}

beforeEach(() => {
  unreleasedObjects.clear();
  isDiskFull = false;
});

test.each([
  ['landscape', 4000, 3000, '1600x1200.jpeg', '320x240.jpeg'],
  ['portrait', 3000, 4000, '1200x1600.jpeg', '240x320.jpeg'],
])('reduces a %s photo by its longest side', async (_name, width, height, uri, thumbnailUri) => {
  expect(await preparePhoto(width, height)).toEqual({ uri, thumbnailUri, aspectRatio: width / height });
});

test('encodes a small photo as JPEG without enlarging it', async () => {
  expect(await preparePhoto(200, 100)).toMatchObject({ uri: '200x100.jpeg', thumbnailUri: '200x100.jpeg' });
});

test('releases every context and image', async () => {
  await preparePhoto(4000, 3000);
  expect(unreleasedObjects.size).toBe(0);
});

test('releases every context and image when saving fails', async () => {
  isDiskFull = true;
  await expect(preparePhoto(4000, 3000)).rejects.toThrow('ENOSPC');
  expect(unreleasedObjects.size).toBe(0);
});

test('a pick carries the EXIF position', async () => {
  const exif = { GPSLatitude: 33.9, GPSLatitudeRef: 'S', GPSLongitude: 151.2, GPSLongitudeRef: 'E' };
  launchImageLibraryAsync.mockImplementation(async (options) => ({
    assets: [{ uri: 'photo.heic', exif: options.exif ? exif : null }],
  }));
  expect((await devicePhotoLibrary.pickPhoto()).origin.position).toEqual({
    latitude: -33.9,
    longitude: 151.2,
  });
});

test('a cancelled pick resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotoLibrary.pickPhoto()).toBeNull();
});

test('recovers a pick that outlived the activity', async () => {
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'photo.jpg', exif: null }] });
  expect(await devicePhotoLibrary.getInterruptedPick()).toMatchObject({ uri: 'photo.jpg' });
});

test.each([null, { code: 'ERR_PICKER', message: 'Failed' }])(
  'the pending result %j is no pick',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);
    expect(await devicePhotoLibrary.getInterruptedPick()).toBeNull();
  },
);

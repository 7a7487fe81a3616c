import { readGalleryOrigin } from './exif';

test('applies the hemisphere tags to the unsigned values of iOS', () => {
  const exif = { GPSLatitude: 1.5, GPSLatitudeRef: 'S', GPSLongitude: 35.1, GPSLongitudeRef: 'W' };
  expect(readGalleryOrigin(exif).position).toEqual({ latitude: -1.5, longitude: -35.1 });
});

test('does not negate the signed values of Android again', () => {
  const exif = { GPSLatitude: -1.5, GPSLatitudeRef: 'S', GPSLongitude: 35.1, GPSLongitudeRef: 'E' };
  expect(readGalleryOrigin(exif).position).toEqual({ latitude: -1.5, longitude: 35.1 });
});

test.each([
  ['0, 0', { GPSLatitude: 0, GPSLongitude: 0 }],
  ['an out-of-range latitude', { GPSLatitude: 123, GPSLongitude: 4 }],
  ['missing tags', {}],
])('reads %s as no position', (_name, exif) => {
  expect(readGalleryOrigin(exif).position).toBeNull();
});

test('reads the capture date as local time', () => {
  expect(readGalleryOrigin({ DateTimeOriginal: '2026:02:14 09:30:00' }).takenAt).toBe(
    new Date(2026, 1, 14, 9, 30).toISOString(),
  );
});

test('reads the zero date of an unset camera clock as no date', () => {
  expect(readGalleryOrigin({ DateTimeOriginal: '0000:00:00 00:00:00' }).takenAt).toBeNull();
});

import { fromNativeRegion, toNativeRegion } from './nativeRegion';

const SIZE = { width: 390, height: 700 };

test.each([
  ['Android', { longitude: -175, longitudeDelta: -340 }],
  ['iOS', { longitude: 185, longitudeDelta: 20 }],
])('reads a region across the antimeridian as %s reports it', (_platform, longitudes) => {
  expect(fromNativeRegion({ latitude: 0, latitudeDelta: 30, ...longitudes })).toMatchObject({
    longitude: -175,
    longitudeDelta: 20,
  });
});

test('a view from the equator to 66.51° north is centred at 40.98°, not at the mean of its edges', () => {
  const region = { latitude: 66.513 / 2, latitudeDelta: 66.513, longitude: 0, longitudeDelta: 50 };
  expect(fromNativeRegion(region).latitude).toBeCloseTo(40.98, 2);
});

test('a wide region keeps its centre through both conversions', () => {
  const region = { latitude: 55, longitude: 10, longitudeDelta: 120 };
  expect(fromNativeRegion(toNativeRegion(region, SIZE)).latitude).toBeCloseTo(55, 6);
});

test('the northern edge of a polar region stays below the pole', () => {
  const { latitude, latitudeDelta } = toNativeRegion(
    { latitude: 78, longitude: 15, longitudeDelta: 200 },
    SIZE,
  );
  expect(latitude + latitudeDelta / 2).toBeLessThan(90);
});

test('the whole world keeps distinct east and west edges', () => {
  expect(
    toNativeRegion({ latitude: 0, longitude: 0, longitudeDelta: 360 }, SIZE).longitudeDelta,
  ).toBeLessThan(360);
});

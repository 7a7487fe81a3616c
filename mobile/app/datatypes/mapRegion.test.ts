import fc from 'fast-check';
import { createProjection, getFittedRegion } from './mapRegion';

const SIZE = { width: 390, height: 700 };

test('fits positions on both sides of the antimeridian the short way round', () => {
  const region = getFittedRegion(
    [
      { latitude: -17, longitude: 179 },
      { latitude: -17, longitude: -179 },
    ],
    SIZE,
  );
  expect([Math.abs(region.longitude), region.longitudeDelta]).toEqual([180, 3]);
});

test('the fitted region shows every position', () => {
  const position = fc.record({
    latitude: fc.double({ min: -80, max: 80, noNaN: true }),
    longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(position, { minLength: 1 }), (positions) => {
      const points = positions.map(createProjection(getFittedRegion(positions, SIZE), SIZE).toPoint);
      expect(points.filter(({ x, y }) => x < 0 || x > SIZE.width || y < 0 || y > SIZE.height)).toEqual([]);
    }),
    { seed: 1 },
  );
});

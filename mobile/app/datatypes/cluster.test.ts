import { buildFind } from '@fernlark/dev/testing/factories';
import fc from 'fast-check';
import { clusterFinds } from './cluster';
import { createLocation, getPosition } from './find';
import { createProjection } from './mapRegion';

const SIZE = { width: 390, height: 700 };
const REGION = { latitude: 51.5, longitude: 0, longitudeDelta: 0.1 };

function buildFindsAtPoints(points, region = REGION) {
  return points.map((point) =>
    buildFind(createLocation(createProjection(region, SIZE).toPosition(point), 'gps')),
  );
}

function getPointDistance(first, second, region) {
  const [start, end] = [first, second].map(createProjection(region, SIZE).toPoint);
  return Math.hypot(start.x - end.x, start.y - end.y);
}

function assertForRandomViews(assertion) {
  const region = fc.record({
    latitude: fc.integer({ min: -70, max: 70 }),
    longitude: fc.constantFrom(-180, -73, 0, 151, 179.999),
    longitudeDelta: fc.constantFrom(0.002, 0.1, 5, 40),
  });
  const points = fc.array(fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) }), { size: 'medium' });
  fc.assert(
    fc.property(region, points, (region, points) => {
      const finds = buildFindsAtPoints(points, region);
      assertion({ region, finds, clusters: clusterFinds(finds, region, SIZE) });
    }),
    { seed: 2 },
  );
}

test.each([
  [59, 1],
  [61, 2],
])('two finds %i points apart make %i pins', (distance, pinCount) => {
  const finds = buildFindsAtPoints([
    { x: 100, y: 100 },
    { x: 100 + distance, y: 100 },
  ]);
  expect(clusterFinds(finds, REGION, SIZE)).toHaveLength(pinCount);
});

test('merges finds across the antimeridian', () => {
  const finds = [179.999, -179.999].map((lng) => buildFind({ lat: -17, lng }));
  expect(clusterFinds(finds, { latitude: -17, longitude: 180, longitudeDelta: 0.1 }, SIZE)).toHaveLength(1);
});

test('omits finds without a location or far outside the view', () => {
  expect(clusterFinds([buildFind(), buildFind({ lat: 10, lng: 10 })], REGION, SIZE)).toEqual([]);
});

test('every find in view is in exactly one cluster', () => {
  assertForRandomViews(({ finds, clusters }) => {
    const clusteredIds = clusters.flatMap((cluster) => cluster.finds.map(({ id }) => id));
    expect(clusteredIds.sort()).toEqual(finds.map(({ id }) => id).sort());
  });
});

test('every find is within the cluster distance of its pin', () => {
  assertForRandomViews(({ region, clusters }) => {
    const distances = clusters.flatMap(({ position, finds }) =>
      finds.map((find) => getPointDistance(position, getPosition(find), region)),
    );
    expect(Math.max(...distances)).toBeLessThan(61);
  });
});

test('no two pins are within the cluster distance', () => {
  assertForRandomViews(({ region, clusters }) => {
    const distances = clusters.flatMap((first, index) =>
      clusters.slice(index + 1).map((second) => getPointDistance(first.position, second.position, region)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(59);
  });
});

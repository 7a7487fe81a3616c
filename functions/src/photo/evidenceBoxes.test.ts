import { featureMarkSchema, MIN_FEATURE_MARK_AREA } from '@fernlark/contract';
import { createActivationMap, createClassScore } from '@fernlark/dev/server/testing/photoFixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findEvidenceBoxes,
  getOverlap,
  MAX_BOX_OVERLAP,
  type AnimalLayout,
  type EvidenceBox,
} from './evidenceBoxes';
import { computeEvidenceMap } from './evidenceMap';
import { clampMarkBox, containsPoint, getArea, resizeBoxWithinImage, type Box } from './geometry';
import type { ActivationMap } from './photoClassifier';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const boxSchema = featureMarkSchema.pick({ x: true, y: true, w: true, h: true });

/** Uniform, whereas most values of `fc.double` lie next to 0. */
function createFractionArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

function createBoxArbitrary(minSide: number): fc.Arbitrary<Box> {
  const position = createFractionArbitrary(-0.5, 1.2);
  const side = createFractionArbitrary(minSide, 2);
  return fc.record({ x: position, y: position, w: side, h: side });
}

function findBoxes(activationMap: ActivationMap, layout: Partial<AnimalLayout> = {}): EvidenceBox[] {
  const evidenceMap = computeEvidenceMap([createClassScore('Vulpes vulpes', 0.9, { activationMap })]);
  return findEvidenceBoxes(evidenceMap, { animalBox: null, headBox: null, ...layout });
}

function expectValidMarkBox(box: Box): void {
  expect(box).toMatchObject(boxSchema.parse(box));
  expect(Math.max(box.x + box.w, box.y + box.h)).toBeLessThanOrEqual(1 + Number.EPSILON);
  expect(getArea(box)).toBeGreaterThanOrEqual(MIN_FEATURE_MARK_AREA);
}

test('clamps any box into the image or drops it', () => {
  fc.assert(
    fc.property(createBoxArbitrary(0), (box) => {
      const clampedBox = clampMarkBox(box);
      fc.pre(clampedBox !== null);
      expectValidMarkBox(clampedBox);
    }),
    PROPERTY_OPTIONS,
  );
});

test('drops a box whose part inside the image is under 0.5 % of it', () => {
  expect(clampMarkBox({ x: 0.95, y: 0.95, w: 0.5, h: 0.5 })).toBeNull();
});

test('gives one to three valid boxes that overlap little for any map with a peak', () => {
  const values = fc.array(fc.noBias(fc.integer({ min: -100, max: 100 })), { minLength: 81, maxLength: 81 });
  const optionalBox = fc.option(createBoxArbitrary(0.01));
  const layouts = fc.record({ animalBox: optionalBox, headBox: optionalBox });
  fc.assert(
    fc.property(createBoxArbitrary(0.01), values, layouts, (box, cellValues, layout) => {
      const view = resizeBoxWithinImage(box, box.w, box.h);
      const boxes = findBoxes({ view, values: Float32Array.from(cellValues), cellAnchor: 0.5 }, layout);
      expect([1, 2, 3]).toContain(boxes.length);
      boxes.forEach((markBox, index) => {
        expectValidMarkBox(markBox);
        for (const other of boxes.slice(index + 1))
          expect(getOverlap(markBox, other)).toBeLessThanOrEqual(MAX_BOX_OVERLAP);
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('puts a box on each separate peak', () => {
  const boxes = findBoxes(
    createActivationMap([
      [1, 1],
      [7, 6],
    ]),
  );
  expect(boxes).toHaveLength(2);
  expect(boxes.some((box) => containsPoint(box, { x: 1.5 / 9, y: 1.5 / 9 }))).toBe(true);
  expect(boxes.some((box) => containsPoint(box, { x: 7.5 / 9, y: 6.5 / 9 }))).toBe(true);
});

test('splits a region that spans the head and the body', () => {
  const activationMap = createActivationMap([
    [2, 4],
    [3, 4],
    [4, 4],
    [5, 4],
  ]);
  const [head, body] = findBoxes(activationMap, { headBox: { x: 2 / 9, y: 4 / 9, w: 1 / 9, h: 1 / 9 } });
  expect(head).toMatchObject({ isHead: true, w: expect.closeTo(1 / 9) });
  expect(body).toMatchObject({ isHead: false, x: expect.closeTo(3 / 9, 1) });
});

test('cuts a region to the box of the animal', () => {
  const activationMap = createActivationMap([
    [2, 4],
    [3, 4],
    [4, 4],
  ]);
  const boxes = findBoxes(activationMap, { animalBox: { x: 0, y: 0, w: 4 / 9, h: 1 } });
  expect(boxes.map(({ x, w }) => x + w)).toEqual([expect.closeTo(4 / 9, 1)]);
});

test('maps a peak in a cropped view to its position in the image', () => {
  const boxes = findBoxes(createActivationMap([[4, 4]], { x: 0.6, y: 0.1, w: 0.2, h: 0.2 }));
  expect(boxes.map(({ x, y, w, h }) => [x + w / 2, y + h / 2])).toEqual([
    [expect.closeTo(0.7), expect.closeTo(0.2)],
  ]);
});

test('gives no box for a map without evidence', () => {
  expect(findBoxes(createActivationMap([]))).toEqual([]);
});

import fc from 'fast-check';
import { doRectanglesOverlap, layoutMarks } from './markLayout';

const WHOLE_IMAGE_MARK = { id: 'mark', candidateId: 'candidate', label: 'Head', x: 0, y: 0, w: 1, h: 1 };

function assertForRandomMarks(assertion) {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const mark = fc
    .record({
      x: fraction,
      y: fraction,
      w: fraction,
      h: fraction,
      label: fc.string({ minLength: 1, maxLength: 60 }),
    })
    .map(({ x, y, w, h, label }) => ({ ...WHOLE_IMAGE_MARK, label, x, y, w: w * (1 - x), h: h * (1 - y) }));
  const frame = fc.record({
    width: fc.integer({ min: 320, max: 430 }),
    height: fc.integer({ min: 180, max: 800 }),
  });
  fc.assert(
    fc.property(
      fc.array(mark, { maxLength: 3 }),
      fc.double({ min: 0.2, max: 5, noNaN: true }),
      frame,
      (marks, aspectRatio, frame) =>
        assertion(
          layoutMarks(marks, aspectRatio, frame).map(({ label }) => label),
          frame,
        ),
    ),
    { seed: 3, numRuns: 500 },
  );
}

test.each([
  ['portrait', 0.5, { x: 125, y: 0, width: 150, height: 300 }],
  ['panorama', 4, { x: 0, y: 100, width: 400, height: 100 }],
])('a box follows a letterboxed %s image', (_name, aspectRatio, expectedBox) => {
  expect(layoutMarks([WHOLE_IMAGE_MARK], aspectRatio, { width: 400, height: 300 })[0].box).toEqual(
    expectedBox,
  );
});

test('labels never overlap', () => {
  assertForRandomMarks((labels) => {
    expect(
      labels.filter((label) => labels.some((other) => other !== label && doRectanglesOverlap(label, other))),
    ).toEqual([]);
  });
});

test('labels never leave the frame', () => {
  assertForRandomMarks((labels, frame) => {
    expect(
      labels.filter(
        ({ x, y, width, height }) => x < 0 || y < 0 || x + width > frame.width || y + height > frame.height,
      ),
    ).toEqual([]);
  });
});

test('a label moves below its box rather than cover the box above', () => {
  const head = { ...WHOLE_IMAGE_MARK, x: 0.2, y: 0.2, w: 0.2, h: 0.2 };
  const body = { ...head, label: 'Blue markings', y: 0.4 };
  const [, { box, label }] = layoutMarks([head, body], 1, { width: 400, height: 400 });
  expect(label.y).toBeGreaterThan(box.y + box.height);
});

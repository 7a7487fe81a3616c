import type { FeatureMark } from '@fernlark/contract';
import type { Point, Size } from './mapRegion';

export type Rectangle = Point & Size;

export interface MarkLayout {
  mark: FeatureMark;
  box: Rectangle;
  label: Rectangle;
}

const LABEL_HEIGHT = 26;
const LABEL_GAP = 3;
const LABEL_PADDING = 20;
const LABEL_CHARACTER_WIDTH = 7.2;

/** The rectangle that an image of `aspectRatio` fills when it is centred and fitted into `frame`. */
function getImageRectangle(aspectRatio: number, frame: Size): Rectangle {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  const height = width / aspectRatio;
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}

export function doRectanglesOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Prefers the line above the box, then below, then inside, and otherwise the nearest free line. */
function layoutLabel(text: string, box: Rectangle, frame: Size, occupied: Rectangle[]): Rectangle {
  const width = Math.min(frame.width - 2 * LABEL_GAP, text.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING);
  const x = Math.max(LABEL_GAP, Math.min(box.x, frame.width - width - LABEL_GAP));
  const lineHeight = LABEL_HEIGHT + LABEL_GAP;
  const fallbackLines = Array.from(
    { length: Math.floor(frame.height / lineHeight) },
    (_, index) => index * lineHeight,
  );
  fallbackLines.sort((first, second) => Math.abs(first - box.y) - Math.abs(second - box.y));
  const freeLabel = [box.y - lineHeight, box.y + box.height + LABEL_GAP, box.y + LABEL_GAP, ...fallbackLines]
    .filter((y) => y >= 0 && y + LABEL_HEIGHT <= frame.height)
    .map((y) => ({ x, y, width, height: LABEL_HEIGHT }))
    .find((label) => !occupied.some((other) => doRectanglesOverlap(label, other)));
  return freeLabel ?? { x, y: 0, width, height: LABEL_HEIGHT };
}

/** Positions each mark's box on the image, and its label inside `frame` and clear of the other labels. */
export function layoutMarks(marks: FeatureMark[], aspectRatio: number, frame: Size): MarkLayout[] {
  const image = getImageRectangle(aspectRatio, frame);
  const layouts: MarkLayout[] = [];
  for (const mark of marks) {
    const box = {
      x: image.x + mark.x * image.width,
      y: image.y + mark.y * image.height,
      width: mark.w * image.width,
      height: mark.h * image.height,
    };
    const occupied = layouts.map(({ label }) => label);
    layouts.push({ mark, box, label: layoutLabel(mark.label, box, frame, occupied) });
  }
  return layouts;
}

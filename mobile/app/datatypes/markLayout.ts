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

function isClearOf(rectangle: Rectangle, others: Rectangle[]): boolean {
  return !others.some((other) => doRectanglesOverlap(rectangle, other));
}

/** Takes the line above the box, below it, inside it or else the nearest, off other boxes where possible. */
function layoutLabel(
  text: string,
  box: Rectangle,
  frame: Size,
  obstacles: { labels: Rectangle[]; boxes: Rectangle[] },
): Rectangle {
  const width = Math.min(frame.width - 2 * LABEL_GAP, text.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING);
  const x = Math.max(LABEL_GAP, Math.min(box.x, frame.width - width - LABEL_GAP));
  const lineHeight = LABEL_HEIGHT + LABEL_GAP;
  const fallbackLines = Array.from(
    { length: Math.floor(frame.height / lineHeight) },
    (_, index) => index * lineHeight,
  );
  fallbackLines.sort((first, second) => Math.abs(first - box.y) - Math.abs(second - box.y));
  const freeLabels = [box.y - lineHeight, box.y + box.height + LABEL_GAP, box.y + LABEL_GAP, ...fallbackLines]
    .filter((y) => y >= 0 && y + LABEL_HEIGHT <= frame.height)
    .map((y) => ({ x, y, width, height: LABEL_HEIGHT }))
    .filter((label) => isClearOf(label, obstacles.labels));
  return (
    freeLabels.find((label) => isClearOf(label, obstacles.boxes)) ??
    freeLabels[0] ?? { x, y: 0, width, height: LABEL_HEIGHT }
  );
}

/** Positions each mark's box on the image, and its label inside `frame` and clear of the other labels. */
export function layoutMarks(marks: FeatureMark[], aspectRatio: number, frame: Size): MarkLayout[] {
  const image = getImageRectangle(aspectRatio, frame);
  const boxedMarks = marks.map((mark) => ({
    mark,
    box: {
      x: image.x + mark.x * image.width,
      y: image.y + mark.y * image.height,
      width: mark.w * image.width,
      height: mark.h * image.height,
    },
  }));
  const layouts: MarkLayout[] = [];
  for (const { mark, box } of boxedMarks) {
    const obstacles = {
      labels: layouts.map(({ label }) => label),
      boxes: boxedMarks.map((other) => other.box).filter((other) => other !== box),
    };
    layouts.push({ mark, box, label: layoutLabel(mark.label, box, frame, obstacles) });
  }
  return layouts;
}

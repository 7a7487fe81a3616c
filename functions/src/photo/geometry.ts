import { MIN_FEATURE_MARK_AREA } from '@fernlark/contract';

/** All coordinates are fractions of the upright image's width and height. */
export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner. */
export interface Box extends Point {
  w: number;
  h: number;
}

export const WHOLE_IMAGE: Box = { x: 0, y: 0, w: 1, h: 1 };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getArea({ w, h }: Box): number {
  return w * h;
}

export function containsPoint({ x, y, w, h }: Box, point: Point): boolean {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

/** Boxes that do not overlap give a box without area. */
export function intersectBoxes(first: Box, second: Box): Box {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(0, Math.min(first.x + first.w, second.x + second.w) - x),
    h: Math.max(0, Math.min(first.y + first.h, second.y + second.h) - y),
  };
}

export function getEnclosingBox(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.w));
  const bottom = Math.max(...boxes.map((box) => box.y + box.h));
  return { x, y, w: right - x, h: bottom - y };
}

/** Returns a box of `w` by `h` around the centre of `box`, moved and cut so that it lies inside the image. */
export function resizeBoxWithinImage(box: Box, w: number, h: number): Box {
  const size = { w: Math.min(1, w), h: Math.min(1, h) };
  return {
    x: clamp(box.x + (box.w - size.w) / 2, 0, 1 - size.w),
    y: clamp(box.y + (box.h - size.h) / 2, 0, 1 - size.h),
    ...size,
  };
}

/** Returns the part of `box` inside the image, or null if that is smaller than `MIN_FEATURE_MARK_AREA`. */
export function clampMarkBox(box: Box): Box | null {
  const clampedBox = intersectBoxes(box, WHOLE_IMAGE);
  return getArea(clampedBox) >= MIN_FEATURE_MARK_AREA ? clampedBox : null;
}

export type Point = readonly [x: number, y: number];

/** A position and a direction, in radians clockwise from the x axis. */
export interface Pose {
  point: Point;
  angle: number;
}

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

/** Returns `stepCount + 1` evenly spaced poses from `start`; `getAngle` maps progress (0-1) to a direction. */
export function traceCurve(
  start: Point,
  length: number,
  stepCount: number,
  getAngle: (progress: number) => number,
): Pose[] {
  let point = start;
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    if (index > 0) point = movePoint(point, getAngle((index - 0.5) / stepCount), length / stepCount);
    return { point, angle: getAngle(index / stepCount) };
  });
}

/** Outlines `curve` with a variable width; `getRadius` maps progress (0-1) to half of that width. */
export function createTaperedPath(curve: Pose[], getRadius: (progress: number) => number): string {
  const getEdge = (side: number) =>
    curve.map(({ point, angle }, index) =>
      formatPoint(movePoint(point, angle + (side * Math.PI) / 2, getRadius(index / (curve.length - 1)))),
    );
  return `M${[...getEdge(-1), ...getEdge(1).reverse()].join('L')}Z`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${formatPoint([x - radius, y])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** A pointed oval, for feathers, streaks and leaves. A negative `width` reverses the winding. */
export function createLensPath(base: Point, tip: Point, width: number): string {
  const angle = Math.atan2(tip[1] - base[1], tip[0] - base[0]);
  const middle: Point = [(base[0] + tip[0]) / 2, (base[1] + tip[1]) / 2];
  const getControl = (side: number) => formatPoint(movePoint(middle, angle + (side * Math.PI) / 2, width));
  return `M${formatPoint(base)}Q${getControl(-1)} ${formatPoint(tip)}Q${getControl(1)} ${formatPoint(base)}Z`;
}

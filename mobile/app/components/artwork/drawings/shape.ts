/** The attributes of one SVG path. Strokes have round caps and joins. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

/** Mirrors, scales and rotates a shape about its origin, then moves that origin to (`x`, `y`). */
interface Transform {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  isMirrored?: boolean;
}

export function fillPath(color: string, ...subpaths: string[]): Shape {
  return { d: subpaths.join(''), fill: color };
}

export function strokePath(color: string, strokeWidth: number, ...subpaths: string[]): Shape {
  return { d: subpaths.join(''), fill: 'none', stroke: color, strokeWidth };
}

function formatTransform({ x, y, scale = 1, rotation = 0, isMirrored = false }: Transform): string {
  return `translate(${x} ${y}) rotate(${rotation}) scale(${isMirrored ? -scale : scale} ${scale})`;
}

export function transformShapes(shapes: Shape[], transform: Transform): Shape[] {
  const outer = formatTransform(transform);
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${outer} ${shape.transform}` : outer,
  }));
}

export function fillPathAt(path: string, color: string, transform: Transform): Shape {
  return { ...fillPath(color, path), transform: formatTransform(transform) };
}

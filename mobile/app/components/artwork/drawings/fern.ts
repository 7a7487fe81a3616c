import {
  createCirclePath,
  createLensPath,
  createTaperedPath,
  formatPoint,
  movePoint,
  traceCurve,
  type Pose,
} from './geometry';

const UP = -Math.PI / 2;
const FROND_LENGTH = 100;
const STALK_FRACTION = 0.16;
const LOBE_LENGTH = 2.5;

/** A leaflet with lobed edges, which curves towards the frond's tip. `side` is -1 (left) or 1 (right). */
function createPinnaPath({ point, angle }: Pose, side: number, length: number): string {
  const lobeCount = Math.max(2, Math.round(length / LOBE_LENGTH));
  const midrib = traceCurve(point, length, lobeCount, (progress) => angle - side * 0.5 * progress ** 1.5);
  const getLobes = (edge: number) =>
    midrib.map((pose, index) => {
      const radius = (0.9 + length * 0.085) * (1 - (index / lobeCount) ** 2.4);
      const normal = pose.angle + (edge * Math.PI) / 2;
      // Lobes lean forwards, except for the last, which tapers to a point.
      const lean = (length / lobeCount) * (index < lobeCount - 1 ? 0.95 : 0.4);
      return {
        notch: formatPoint(movePoint(pose.point, normal, radius * (index === 0 ? 0.3 : 0.62))),
        control: formatPoint(
          movePoint(
            movePoint(pose.point, pose.angle, lean),
            normal,
            radius * (index < lobeCount - 1 ? 1.4 : 0.8),
          ),
        ),
      };
    });
  const outward = getLobes(-1).map(({ notch, control }, index) =>
    index < lobeCount ? `${notch}Q${control} ` : notch,
  );
  const inward = getLobes(1)
    .slice(0, -1)
    .map(({ notch, control }) => `Q${control} ${notch}`);
  return `M${outward.join('')}${inward.reverse().join('')}Z`;
}

function createLeafletPath({ point, angle }: Pose, _side: number, length: number): string {
  return createLensPath(point, movePoint(point, angle, length), 1.1 + length * 0.15);
}

/** `bend` is the angle in radians between the base and the tip. Pinnae alternate between the sides. */
function createFrondPath(bend: number, pinnaCount: number, createPinna: typeof createPinnaPath): string {
  const stepCount = 200;
  const rachis = traceCurve([0, 0], FROND_LENGTH, stepCount, (progress) => UP + bend * progress ** 1.5);
  const pinnae = Array.from({ length: pinnaCount + 1 }, (_, index) => {
    const progress = index / pinnaCount;
    // The spacing narrows towards the tip, as the pinnae do.
    const position = STALK_FRACTION + (1 - STALK_FRACTION) * progress * (1.45 - 0.45 * progress);
    const pose = rachis[Math.round(position * stepCount)];
    if (!pose) return '';
    const side = index === pinnaCount ? 0 : (index % 2) * 2 - 1;
    const length = 2.6 + 21 * (1 - progress) ** 1.1 * Math.min(1, 0.72 + progress * 2.2);
    return createPinna({ ...pose, angle: pose.angle + side * (1.35 - 0.5 * progress) }, side, length);
  });
  const outlinePoses = rachis.filter((_, index) => index % 8 === 0);
  return createTaperedPath(outlinePoses, (progress) => 0.95 - 0.7 * progress) + pinnae.join('');
}

function createFiddleheadPath(): string {
  const coilStart = 0.48;
  const getAngle = (progress: number) => {
    const coil = Math.max(0, (progress - coilStart) / (1 - coilStart));
    return UP + 0.2 - 0.9 * progress + 7.6 * coil ** 1.3 + 3.6 * coil ** 5;
  };
  const stem = traceCurve([0, 0], 150, 200, getAngle);
  const leaflets = stem
    .filter((_, index) => index >= 48 && index <= 96 && index % 8 === 0)
    .map(({ point, angle }, index) => {
      const side = (index % 2) * 2 - 1;
      return createLensPath(point, movePoint(point, angle + side * 0.7, 14 - index * 0.8), 3.4);
    });
  const bud = stem.slice(-1).map(({ point }) => createCirclePath(...point, 2.4));
  return [
    createTaperedPath(stem, (progress) => 1 + 0.9 * Math.sin(progress * 2.6)),
    ...leaflets,
    ...bud,
  ].join('');
}

// Each plant has its base at the origin, grows upwards for about 100 units and bends to the right.
export const UPRIGHT_FROND = createFrondPath(0.75, 30, createPinnaPath);
export const ARCHING_FROND = createFrondPath(1.5, 30, createPinnaPath);
/** Without lobes, for small sizes and backgrounds. */
export const SIMPLE_FROND = createFrondPath(1, 32, createLeafletPath);
export const FIDDLEHEAD = createFiddleheadPath();

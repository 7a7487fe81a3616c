import { Drawing } from './Drawing';
import { SPOT_VIEW_BOX, SPOTS } from './drawings/spots';

export type IllustrationName = keyof typeof SPOTS;

export function SpotIllustration({ name, size }: { name: IllustrationName; size: number }) {
  return <Drawing shapes={SPOTS[name]} viewBox={SPOT_VIEW_BOX} width={size} height={size} />;
}

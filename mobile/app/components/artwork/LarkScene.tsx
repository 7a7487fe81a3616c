import { Drawing } from './Drawing';
import { PALETTE } from './drawings/palette';
import { SCENE, SCENE_VIEW_BOX } from './drawings/scene';

/** A full-width scene on the spectrogram's background. */
export function LarkScene({ height }: { height: number }) {
  return (
    <Drawing
      shapes={SCENE}
      viewBox={SCENE_VIEW_BOX}
      width="100%"
      height={height}
      backgroundColor={PALETTE.background}
    />
  );
}

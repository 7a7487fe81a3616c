import type { TaxonGroup } from '@fernlark/contract';
import { MEDIA_COLORS } from '@fernlark/mobile/app/theme';
import Svg, { Rect } from 'react-native-svg';

/** A square tile. A null `taxonGroup` gives the tile of an unidentified find. */
export function TaxonGlyph({ size }: { taxonGroup: TaxonGroup | null; size: number }) {
  return (
    <Svg width={size} height={size}>
      <Rect width={size} height={size} fill={MEDIA_COLORS.spectrogram} />
    </Svg>
  );
}

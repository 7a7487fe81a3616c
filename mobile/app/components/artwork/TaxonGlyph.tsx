import type { TaxonGroup } from '@fernlark/contract';
import { Drawing } from './Drawing';
import { GLYPH_VIEW_BOX, TAXON_GLYPHS, UNIDENTIFIED_GLYPH } from './drawings/glyphs';

/** A square tile. A null `taxonGroup` gives the tile of an unidentified find. */
export function TaxonGlyph({ taxonGroup, size }: { taxonGroup: TaxonGroup | null; size: number }) {
  const { background, shapes } = taxonGroup ? TAXON_GLYPHS[taxonGroup] : UNIDENTIFIED_GLYPH;
  return (
    <Drawing
      shapes={shapes}
      viewBox={GLYPH_VIEW_BOX}
      width={size}
      height={size}
      backgroundColor={background}
    />
  );
}

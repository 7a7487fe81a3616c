import { TaxonGlyph } from './TaxonGlyph';

export type IllustrationName =
  'listening' | 'microphone' | 'camera' | 'map' | 'search' | 'offline' | 'problem' | 'celebration' | 'chat';

export function SpotIllustration({ size }: { name: IllustrationName; size: number }) {
  return <TaxonGlyph taxonGroup={null} size={size} />;
}

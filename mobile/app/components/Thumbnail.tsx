import type { TaxonGroup } from '@fernlark/contract';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { useMediaUri } from '@fernlark/mobile/app/hooks/useServices';
import { RADIUS } from '@fernlark/mobile/app/theme';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { TaxonGlyph } from './artwork/TaxonGlyph';

interface ThumbnailProps {
  uri: string | null;
  /** Null for a find without a species. */
  taxonGroup: TaxonGroup | null;
  size?: number;
  isRound?: boolean;
  onLoad?: () => void;
}

/** The glyph lies beneath the photo, so a missing or unreadable file never leaves a blank. */
export function Thumbnail({ uri, taxonGroup, size = 52, isRound, onLoad }: ThumbnailProps) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : RADIUS.thumbnail,
        overflow: 'hidden',
      }}
    >
      <TaxonGlyph taxonGroup={taxonGroup} size={size} />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          onDisplay={onLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Shows the species photo, else the user's own photo, else the taxon glyph. */
export function FindThumbnail({
  find,
  ...props
}: { find: Find } & Omit<ThumbnailProps, 'uri' | 'taxonGroup'>) {
  const uri = useMediaUri(find.species?.photoPath ?? find.thumbnailPath);
  return <Thumbnail {...props} uri={uri} taxonGroup={find.species?.taxonGroup ?? null} />;
}

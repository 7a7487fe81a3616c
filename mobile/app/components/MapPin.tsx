import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { LAYOUT, MEDIA_COLORS } from '@fernlark/mobile/app/theme';
import { StyleSheet, Text, View } from 'react-native';
import { METHOD_COLORS, METHOD_ICONS } from './Icon';
import { IconDisc } from './IconDisc';
import { FindThumbnail } from './Thumbnail';

const PIN_SIZE = 64;
const MAX_SHOWN_COUNT = 999;

interface MapPinProps {
  find: Find;
  /** Above 1, the count replaces the method badge. */
  findCount?: number;
  onImageLoad?: () => void;
}

/** Has a fixed size that holds its badges, because Android clips a marker's bitmap to its root view. */
export function MapPin({ find, findCount = 1, onImageLoad }: MapPinProps) {
  return (
    <View style={[LAYOUT.centred, styles.root]}>
      <View style={styles.ring}>
        <FindThumbnail find={find} size={46} isRound onLoad={onImageLoad} />
      </View>
      {findCount > 1 ? (
        <View style={[LAYOUT.centred, styles.badge, styles.countBadge]}>
          <Text allowFontScaling={false} style={styles.count}>
            {findCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : findCount}
          </Text>
        </View>
      ) : (
        <View testID={`method-badge-${find.method}`} style={[styles.badge, styles.methodBadge]}>
          <IconDisc icon={METHOD_ICONS[find.method]} color={METHOD_COLORS[find.method]} size={21} />
        </View>
      )}
    </View>
  );
}

/** Identifies what a pin draws, so that the map redraws it when that changes. */
export function getPinKey(find: Find, findCount = 1): string {
  return [find.id, find.species?.scientificName, findCount].join(':');
}

const styles = StyleSheet.create({
  root: { width: PIN_SIZE, height: PIN_SIZE },
  ring: {
    padding: 3,
    borderRadius: PIN_SIZE,
    backgroundColor: MEDIA_COLORS.white,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
  badge: {
    position: 'absolute',
    right: 0,
    borderRadius: PIN_SIZE,
    borderWidth: 2,
    borderColor: MEDIA_COLORS.white,
  },
  methodBadge: { bottom: 0 },
  countBadge: {
    top: 0,
    minWidth: 25,
    height: 25,
    paddingHorizontal: 5,
    backgroundColor: MEDIA_COLORS.spectrogramText,
  },
  count: { color: MEDIA_COLORS.white, fontSize: 12, fontWeight: '700' },
});

import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon, METHOD_ICONS } from '@fernlark/mobile/app/components/Icon';
import { getPinKey, MapPin } from '@fernlark/mobile/app/components/MapPin';
import { Row } from '@fernlark/mobile/app/components/Row';
import { getPosition, type Find } from '@fernlark/mobile/app/datatypes/find';
import { getStreetRegion } from '@fernlark/mobile/app/datatypes/mapRegion';
import type { Position } from '@fernlark/mobile/app/datatypes/position';
import { formatDayAndTime } from '@fernlark/mobile/app/formatting';
import { useLayoutSize } from '@fernlark/mobile/app/hooks/useLayoutSize';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

function SmallMap({ find, position }: { find: Find; position: Position }) {
  const { t } = useTranslation();
  const { MapSurface } = useServices().dependencies;
  const [size, handleLayout] = useLayoutSize();
  const { latitude, longitude } = position;
  const region = useMemo(() => getStreetRegion({ latitude, longitude }), [latitude, longitude]);
  const marker = {
    key: getPinKey(find),
    position,
    accessibilityLabel: t('detail.pin'),
    renderContent: (onImageLoad?: () => void) => <MapPin find={find} onImageLoad={onImageLoad} />,
  };
  return (
    <View onLayout={handleLayout} style={styles.map}>
      {size && <MapSurface size={size} targetRegion={region} markers={[marker]} isInteractive={false} />}
    </View>
  );
}

/** When and where the find was made. */
export function LocationSection({ find }: { find: Find }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = getPosition(find);
  const actionLabel = t(position ? 'detail.movePin' : 'detail.setPin');
  return (
    <View>
      <Row leading={<Icon name={METHOD_ICONS[find.method]} />}>
        <AppText>{formatDayAndTime(find.createdAt)}</AppText>
      </Row>
      {position && <SmallMap find={find} position={position} />}
      <Row
        aria-label={actionLabel}
        onPress={() => navigation.navigate('PinPicker', { findIds: [find.id] })}
        leading={<Icon name={position ? 'map-marker-outline' : 'map-marker-off-outline'} />}
        trailing={
          <AppText variant="label" color="action">
            {actionLabel}
          </AppText>
        }
      >
        <AppText>
          {position
            ? `${position.latitude.toFixed(4)}, ${position.longitude.toFixed(4)}`
            : t('detail.noLocation')}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 150, pointerEvents: 'none' } });

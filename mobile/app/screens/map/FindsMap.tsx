import { AppText } from '@fernlark/mobile/app/components/AppText';
import { SpotIllustration } from '@fernlark/mobile/app/components/artwork/SpotIllustration';
import { LocateButton } from '@fernlark/mobile/app/components/LocateButton';
import { getPinKey, MapPin } from '@fernlark/mobile/app/components/MapPin';
import { clusterFinds, type Cluster } from '@fernlark/mobile/app/datatypes/cluster';
import { getPosition, type Find } from '@fernlark/mobile/app/datatypes/find';
import {
  getFittedRegion,
  getStreetRegion,
  type MapRegion,
  type Size,
} from '@fernlark/mobile/app/datatypes/mapRegion';
import type { MapMarker } from '@fernlark/mobile/app/dependencies';
import { getFindTitle } from '@fernlark/mobile/app/formatting';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClusterSheet } from './ClusterSheet';
import { FindCard } from './FindCard';
import { MapCard } from './MapCard';

function fitFinds(finds: readonly Find[], size: Size): MapRegion {
  return getFittedRegion(
    finds.flatMap((find) => getPosition(find) ?? []),
    size,
  );
}

function getMovedFinds(finds: Find[], previousFinds: Find[]): Find[] {
  const previousFindsById = new Map(previousFinds.map((find) => [find.id, find]));
  return finds.filter(({ id, lat, lng }) => {
    const previous = previousFindsById.get(id);
    return previous && (previous.lat !== lat || previous.lng !== lng);
  });
}

export function FindsMap({ locatedFinds, size }: { locatedFinds: Find[]; size: Size }) {
  const { t } = useTranslation();
  const { MapSurface } = useServices().dependencies;
  const [targetRegion, setTargetRegion] = useState(() => fitFinds(locatedFinds, size));
  const [region, setRegion] = useState(targetRegion);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const clusters = useMemo(() => clusterFinds(locatedFinds, region, size), [locatedFinds, region, size]);
  const selectedFinds = useMemo(
    () => locatedFinds.filter(({ id }) => selectedIds.has(id)),
    [locatedFinds, selectedIds],
  );
  const clearSelection = () => setSelectedIds(new Set());

  // A new pin, or one that has moved out of view, fits the map again.
  const [previousFinds, setPreviousFinds] = useState(locatedFinds);
  if (previousFinds !== locatedFinds) {
    setPreviousFinds(locatedFinds);
    const movedFinds = getMovedFinds(locatedFinds, previousFinds);
    const hasLeftView = movedFinds.length > 0 && clusterFinds(movedFinds, region, size).length === 0;
    if (locatedFinds.length > previousFinds.length || hasLeftView)
      setTargetRegion(fitFinds(locatedFinds, size));
  }

  function createMarker({ position, finds }: Cluster): MapMarker {
    const [find] = finds;
    return {
      key: getPinKey(find, finds.length),
      position,
      accessibilityLabel:
        finds.length > 1
          ? t('map.cluster', { count: finds.length })
          : t('map.pin', { name: getFindTitle(find), method: t(`method.${find.method}`) }),
      renderContent: (onImageLoad) => (
        <MapPin find={find} findCount={finds.length} onImageLoad={onImageLoad} />
      ),
      onPress: () => setSelectedIds(new Set(finds.map(({ id }) => id))),
    };
  }

  function zoomToSelection(): void {
    setTargetRegion(fitFinds(selectedFinds, size));
    clearSelection();
  }

  return (
    <>
      <MapSurface
        size={size}
        targetRegion={targetRegion}
        markers={clusters.map(createMarker)}
        isInteractive
        onRegionChange={setRegion}
        onPress={clearSelection}
      />
      <View style={styles.overlay}>
        <LocateButton onLocate={(position) => setTargetRegion(getStreetRegion(position))} />
        {selectedFinds.length === 1 && selectedFinds[0] && <FindCard find={selectedFinds[0]} />}
        {locatedFinds.length === 0 && (
          <MapCard>
            <SpotIllustration name="map" size={84} />
            <View style={[LAYOUT.fill, styles.texts]}>
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
                {t('map.emptyTitle')}
              </AppText>
              <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
                {t('map.emptyMessage')}
              </AppText>
            </View>
          </MapCard>
        )}
      </View>
      {selectedFinds.length > 1 && (
        <ClusterSheet finds={selectedFinds} onZoomIn={zoomToSelection} onDismiss={clearSelection} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  texts: { gap: 2 },
});

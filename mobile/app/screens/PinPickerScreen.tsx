import { ActionBar } from '@fernlark/mobile/app/components/ActionBar';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Button } from '@fernlark/mobile/app/components/Button';
import { Icon } from '@fernlark/mobile/app/components/Icon';
import { LocateButton } from '@fernlark/mobile/app/components/LocateButton';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { createLocation, getPosition, type Find } from '@fernlark/mobile/app/datatypes/find';
import { getStreetRegion, WORLD_REGION, type MapRegion } from '@fernlark/mobile/app/datatypes/mapRegion';
import type { Position } from '@fernlark/mobile/app/datatypes/position';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useLayoutSize } from '@fernlark/mobile/app/hooks/useLayoutSize';
import { useFind, useFinds, useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT, SPACING } from '@fernlark/mobile/app/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const PIN_SIZE = 52;
/** The glyph's tip lies this far below its centre, as a fraction of its size. */
const PIN_TIP_OFFSET = 0.42;

/** Starts at the find's own position, else at that of the latest located find. */
function getInitialRegion(find: Find, finds: readonly Find[]): MapRegion {
  const locatedFind = [find, ...finds].find(getPosition);
  const position = locatedFind && getPosition(locatedFind);
  return position ? getStreetRegion(position) : WORLD_REGION;
}

export function PinPickerScreen({ navigation, route }: ScreenProps<'PinPicker'>) {
  const { t } = useTranslation();
  const { findIds } = route.params;
  const { repository, dependencies } = useServices();
  const { runAction } = useFeedback();
  const find = useFind(findIds[0] ?? '');
  const finds = useFinds();
  const [size, handleLayout] = useLayoutSize();
  const [targetRegion, setTargetRegion] = useState(() => getInitialRegion(find, finds));
  const [centre, setCentre] = useState<Position>(targetRegion);

  function saveAndClose(position: Position | null): void {
    runAction(async () => {
      for (const findId of findIds) await repository.updateFind(findId, createLocation(position, 'manual'));
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <Screen>
      <AppText variant="caption" color="secondaryText" isCentred style={styles.hint}>
        {t('pinPicker.hint')}
      </AppText>
      <View onLayout={handleLayout} style={LAYOUT.fill}>
        {size && (
          <dependencies.MapSurface
            size={size}
            targetRegion={targetRegion}
            markers={[]}
            isInteractive
            onRegionChange={setCentre}
          />
        )}
        <View style={[StyleSheet.absoluteFill, LAYOUT.centred, styles.pin]}>
          <Icon name="map-marker" size={PIN_SIZE} color="danger" />
        </View>
        <View style={styles.locate}>
          <LocateButton onLocate={(position) => setTargetRegion(getStreetRegion(position))} />
        </View>
      </View>
      <ActionBar>
        {getPosition(find) && (
          <Button variant="dangerText" label={t('pinPicker.remove')} onPress={() => saveAndClose(null)} />
        )}
        <Button label={t('pinPicker.confirm')} onPress={() => saveAndClose(centre)} style={LAYOUT.grow} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.sm },
  pin: { pointerEvents: 'none', transform: [{ translateY: -PIN_SIZE * PIN_TIP_OFFSET }] },
  locate: { position: 'absolute', right: 0, bottom: 0 },
});

import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Button } from '@fernlark/mobile/app/components/Button';
import { Icon } from '@fernlark/mobile/app/components/Icon';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT, RADIUS, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Shown on the first run, because the range prior can only help a first find that has a position. */
export function LocationInvitation() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { settings, dependencies } = useServices();
  const { runAction } = useFeedback();
  const finishFirstRun = () => settings.updateSettings({ firstRunDone: true });
  return (
    <View style={[styles.card, { backgroundColor: colors.selection }]}>
      <View style={LAYOUT.row}>
        <Icon name="map-marker-radius-outline" color="action" size={28} />
        <AppText style={LAYOUT.fill}>{t('identify.locationInvitation')}</AppText>
      </View>
      <View style={[LAYOUT.wrappingRow, styles.buttons]}>
        <Button variant="text" label={t('identify.notNow')} onPress={() => runAction(finishFirstRun)} />
        <Button
          variant="outlined"
          label={t('identify.useLocation')}
          onPress={() =>
            runAction(() => dependencies.locationProvider.requestPermission().then(finishFirstRun))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACING.lg, padding: SPACING.md, gap: SPACING.sm, borderRadius: RADIUS.sheet },
  buttons: { justifyContent: 'flex-end' },
});

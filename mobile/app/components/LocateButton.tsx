import type { Position } from '@fernlark/mobile/app/datatypes/position';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { FLOATING_SHADOW, LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function LocateButton({ onLocate }: { onLocate: (position: Position) => void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { location } = useServices();
  const { showMessage } = useFeedback();
  const { mutate, isPending } = useMutation({
    mutationFn: location.requestPosition,
    onSuccess: (position) => (position ? onLocate(position) : showMessage(t('map.locateFailed'))),
  });
  return (
    <Touchable
      aria-label={t('map.locate')}
      onPress={() => mutate()}
      style={[LAYOUT.centred, styles.button, { backgroundColor: colors.surface }]}
    >
      {isPending ? (
        <ActivityIndicator color={colors.action} />
      ) : (
        <Icon name="crosshairs-gps" color="action" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    width: 48,
    height: 48,
    margin: SPACING.md,
    borderRadius: 24,
    boxShadow: FLOATING_SHADOW,
  },
});

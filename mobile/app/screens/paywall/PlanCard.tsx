import { AppText } from '@fernlark/mobile/app/components/AppText';
import type { SubscriptionPlan } from '@fernlark/mobile/app/dependencies';
import { LAYOUT, RADIUS, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function PlanCard({ plan: { title, displayPrice, period } }: { plan: SubscriptionPlan }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      style={[
        LAYOUT.wrappingRow,
        styles.card,
        { borderColor: colors.action, backgroundColor: colors.selection },
      ]}
    >
      <View style={styles.title}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {t('paywall.renews')}
        </AppText>
      </View>
      <AppText variant="large" style={styles.price}>
        {displayPrice}
        <AppText variant="caption" color="secondaryText">
          {` / ${t(`paywall.period.${period.unit}`, { count: period.count })}`}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  price: { flexShrink: 1 },
});

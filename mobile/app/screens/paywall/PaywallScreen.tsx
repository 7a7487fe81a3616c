import { AppText } from '@fernlark/mobile/app/components/AppText';
import { LarkScene } from '@fernlark/mobile/app/components/artwork/LarkScene';
import { Icon } from '@fernlark/mobile/app/components/Icon';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { Touchable } from '@fernlark/mobile/app/components/Touchable';
import { useEntitlement } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT, MEDIA_COLORS, SPACING } from '@fernlark/mobile/app/theme';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PurchaseControls } from './PurchaseControls';

const BENEFITS = [
  { key: 'sound', icon: 'waveform' },
  { key: 'photo', icon: 'camera-outline' },
  { key: 'map', icon: 'map-marker-outline' },
  { key: 'chat', icon: 'chat-outline' },
] as const;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { cached } = useEntitlement();
  // An active cache that reaches the paywall has been unconfirmed for too long.
  const lapse = cached?.active ? 'unconfirmed' : 'lapsed';
  const links = [
    { label: t('info.terms.title'), onPress: () => navigation.navigate('Info', { topic: 'terms' }) },
    { label: t('info.privacy.title'), onPress: () => navigation.navigate('Info', { topic: 'privacy' }) },
    { label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
  ];

  return (
    <Screen background="surface">
      {isFocused && <StatusBar style="dark" />}
      <View style={{ height: top, backgroundColor: MEDIA_COLORS.spectrogram }} />
      <ScrollView contentContainerStyle={LAYOUT.grow}>
        <LarkScene height={180} />
        <View style={[styles.content, LAYOUT.grow]}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
            {t(cached?.wasEverActive ? `paywall.${lapse}.title` : 'paywall.title')}
          </AppText>
          {cached?.wasEverActive && <AppText color="secondaryText">{t(`paywall.${lapse}.message`)}</AppText>}
          <View style={[styles.benefits, LAYOUT.grow]}>
            {BENEFITS.map(({ key, icon }) => (
              <View key={key} style={LAYOUT.row}>
                <Icon name={icon} size={28} color="accent" />
                <View style={LAYOUT.fill}>
                  <AppText variant="label">{t(`paywall.benefits.${key}.title`)}</AppText>
                  <AppText variant="caption" color="secondaryText">
                    {t(`paywall.benefits.${key}.detail`)}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
          <PurchaseControls />
          <AppText variant="caption" color="secondaryText" isCentred>
            {t('paywall.renewalNote')}
          </AppText>
        </View>
        <View style={styles.links}>
          {links.map(({ label, onPress }) => (
            <Touchable key={label} role="link" aria-label={label} onPress={onPress} style={LAYOUT.centred}>
              <AppText variant="caption" color="secondaryText" style={styles.link}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: SPACING.lg, gap: SPACING.sm },
  benefits: { justifyContent: 'space-evenly', gap: SPACING.md, paddingVertical: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
  link: { textDecorationLine: 'underline' },
});

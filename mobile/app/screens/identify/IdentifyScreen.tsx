import { ActionCard } from '@fernlark/mobile/app/components/ActionCard';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { LarkScene } from '@fernlark/mobile/app/components/artwork/LarkScene';
import { Button } from '@fernlark/mobile/app/components/Button';
import { FindRow } from '@fernlark/mobile/app/components/FindRow';
import { IconButton } from '@fernlark/mobile/app/components/IconButton';
import { OfflineBanner } from '@fernlark/mobile/app/components/OfflineBanner';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { SectionHeader } from '@fernlark/mobile/app/components/SectionHeader';
import { TabTitle } from '@fernlark/mobile/app/components/TabTitle';
import { usePhotoImport } from '@fernlark/mobile/app/hooks/usePhotoImport';
import { useFinds, useServices, useSettings } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT, SPACING } from '@fernlark/mobile/app/theme';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LocationInvitation } from './LocationInvitation';

const RECENT_FIND_COUNT = 3;

export function IdentifyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoLibrary } = useServices().dependencies;
  const { firstRunDone } = useSettings();
  const finds = useFinds();
  const { importPhoto } = usePhotoImport();

  const importInterruptedPick = useEffectEvent(() => importPhoto(photoLibrary.getInterruptedPick));
  useEffect(() => importInterruptedPick(), []);

  return (
    <Screen edges={['top']}>
      <TabTitle title={t('common.appName')}>
        <IconButton
          icon="cog-outline"
          color="secondaryText"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabTitle>
      <OfflineBanner />
      <ScrollView>
        <View style={[LAYOUT.padded, styles.cards]}>
          <ActionCard
            title={t('identify.record')}
            subtitle={t('identify.recordHint')}
            icon="microphone"
            color="record"
            artwork={<LarkScene height={164} />}
            onPress={() => navigation.navigate('Recorder')}
          />
          <ActionCard
            title={t('identify.photo')}
            subtitle={t('identify.photoHint')}
            icon="camera"
            color="action"
            onPress={() => navigation.navigate('PhotoSource')}
          />
        </View>
        {finds.length === 0 ? (
          <AppText color="secondaryText" isCentred style={styles.invitation}>
            {t('identify.invitation')}
          </AppText>
        ) : (
          <SectionHeader title={t('identify.recent')} />
        )}
        {finds.slice(0, RECENT_FIND_COUNT).map((find) => (
          <FindRow key={find.id} find={find} />
        ))}
        {finds.length > RECENT_FIND_COUNT && (
          <Button
            variant="text"
            label={t('identify.seeAll')}
            onPress={() => navigation.navigate('Home', { screen: 'Finds' })}
          />
        )}
        {!firstRunDone && finds.length === 0 && <LocationInvitation />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingTop: SPACING.sm },
  invitation: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});

import { ActionCard } from '@fernlark/mobile/app/components/ActionCard';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { SpotIllustration } from '@fernlark/mobile/app/components/artwork/SpotIllustration';
import { LoadingState } from '@fernlark/mobile/app/components/LoadingState';
import { OfflineBanner } from '@fernlark/mobile/app/components/OfflineBanner';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { usePhotoImport } from '@fernlark/mobile/app/hooks/usePhotoImport';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

export function PhotoSourceScreen({ navigation }: ScreenProps<'PhotoSource'>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { api, dependencies } = useServices();
  const { importPhoto, isImporting } = usePhotoImport();
  useEffect(() => api.warmUp('identifyPhoto'), [api]);

  if (isImporting) return <LoadingState label={t('photoSource.preparing')} />;
  return (
    <Screen>
      <OfflineBanner />
      <ScrollView contentContainerStyle={[LAYOUT.padded, LAYOUT.grow]}>
        <View style={[LAYOUT.centred, LAYOUT.padded, LAYOUT.grow]}>
          <SpotIllustration name="camera" size={Math.min(180, height / 6)} />
          <AppText role="heading" variant="large" isCentred>
            {t('photoSource.heading')}
          </AppText>
          <AppText color="secondaryText" isCentred>
            {t('photoSource.advice')}
          </AppText>
        </View>
        <ActionCard
          title={t('photoSource.camera')}
          subtitle={t('photoSource.cameraHint')}
          icon="camera"
          color="action"
          onPress={() => navigation.navigate('Camera')}
        />
        <ActionCard
          title={t('photoSource.gallery')}
          subtitle={t('photoSource.galleryHint')}
          icon="image-multiple"
          color="accent"
          onPress={() => importPhoto(dependencies.photoLibrary.pickPhoto)}
        />
      </ScrollView>
    </Screen>
  );
}

import type { ImageCredit } from '@fernlark/contract';
import { Touchable } from '@fernlark/mobile/app/components/Touchable';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { MEDIA_COLORS, SPACING } from '@fernlark/mobile/app/theme';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Text, View } from 'react-native';
import { BlurredBackdrop } from './BlurredBackdrop';

interface SpeciesHeroProps {
  uri: string;
  commonName: string;
  credit: ImageCredit | null;
}

/** The species photo, uncropped on a blurred copy of itself, with its credit. */
export function SpeciesHero({ uri, commonName, credit }: SpeciesHeroProps) {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === uri) return null;
  const creditText = [credit?.author ?? t('photo.commons'), credit?.licence].filter(Boolean).join(' · ');
  return (
    <View style={styles.hero}>
      <BlurredBackdrop uri={uri} />
      <Image
        source={uri}
        contentFit="contain"
        cachePolicy="memory"
        accessibilityLabel={commonName}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
      {credit && (
        <Touchable
          role="link"
          aria-label={t('photo.credit', { credit: creditText })}
          onPress={() => runAction(() => Linking.openURL(credit.pageUrl), t('common.linkFailed'))}
          style={styles.creditTarget}
        >
          <Text numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.credit}>
            {t('photo.credit', { credit: creditText })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 1.6, justifyContent: 'flex-end', overflow: 'hidden' },
  creditTarget: { alignSelf: 'flex-end', justifyContent: 'flex-end', maxWidth: '90%', padding: SPACING.sm },
  credit: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 6,
    overflow: 'hidden',
    fontSize: 11,
    color: MEDIA_COLORS.white,
    backgroundColor: MEDIA_COLORS.scrim,
  },
});

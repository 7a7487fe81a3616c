import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Row } from '@fernlark/mobile/app/components/Row';
import { SpeciesNames } from '@fernlark/mobile/app/components/SpeciesNames';
import { FindThumbnail } from '@fernlark/mobile/app/components/Thumbnail';
import { Touchable } from '@fernlark/mobile/app/components/Touchable';
import type { Candidate } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useMediaUri } from '@fernlark/mobile/app/hooks/useServices';
import { MEDIA_COLORS, SPACING } from '@fernlark/mobile/app/theme';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Text, View } from 'react-native';
import { BlurredBackdrop } from './BlurredBackdrop';

/** The species photo, uncropped on a blurred copy of itself, with its credit. Without one, a row stands in. */
export function SpeciesHero({ find, candidate }: { find: Find; candidate: Candidate }) {
  const { imageUrl, imageCredit: credit } = candidate.speciesInfo;
  const uri = useMediaUri(imageUrl);
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) {
    // A photo find already shows the user's own photo of the animal.
    if (find.method === 'photo') return null;
    return (
      <Row leading={<FindThumbnail find={find} size={88} />}>
        <SpeciesNames species={candidate} />
        <AppText variant="caption" color="secondaryText">
          {t('species.noPhoto')}
        </AppText>
      </Row>
    );
  }
  const creditText = [credit?.author ?? t('photo.commons'), credit?.licence].filter(Boolean).join(' · ');
  return (
    <View style={styles.hero}>
      <BlurredBackdrop uri={uri} />
      <Image
        source={uri}
        contentFit="contain"
        cachePolicy="memory"
        accessibilityLabel={candidate.commonName}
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

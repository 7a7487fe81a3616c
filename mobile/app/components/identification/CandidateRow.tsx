import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon } from '@fernlark/mobile/app/components/Icon';
import { Row } from '@fernlark/mobile/app/components/Row';
import { SpeciesNames } from '@fernlark/mobile/app/components/SpeciesNames';
import { Tag } from '@fernlark/mobile/app/components/Tag';
import { Thumbnail } from '@fernlark/mobile/app/components/Thumbnail';
import { getPercentage, isLowConfidence, type Candidate } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { formatConfidence } from '@fernlark/mobile/app/formatting';
import { useMediaUri } from '@fernlark/mobile/app/hooks/useServices';
import { getRankColor, LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const RANK_BAND_WIDTH = 6;

interface CandidateRowProps {
  find: Find;
  candidate: Candidate;
  /** Whether a press chooses the candidate. Without it, the row only marks the chosen one. */
  isSelectable: boolean;
  onPress?: () => void;
}

export function CandidateRow({ find, candidate, isSelectable, onPress }: CandidateRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { commonName, scientificName, taxonGroup, confidence, rank, speciesInfo } = candidate;
  const isChosen = candidate.id === find.chosenCandidateId;
  const photoUri = useMediaUri(speciesInfo.imageUrl ?? (isChosen ? find.thumbnailPath : null));
  const rankColor = getRankColor(rank);
  const tags = [
    ...(isLowConfidence(confidence) ? [t('candidate.lowConfidence')] : []),
    ...(candidate.isUnusualHere ? [t('candidate.unusualHere')] : []),
  ];

  return (
    <Row
      role={isSelectable ? 'radio' : 'button'}
      aria-checked={isSelectable ? isChosen : undefined}
      aria-label={[
        commonName,
        scientificName,
        t(`taxonGroup.${taxonGroup}`),
        formatConfidence(confidence),
        ...tags,
      ].join(', ')}
      onPress={onPress}
      style={[styles.row, { borderLeftColor: rankColor }, isChosen && { backgroundColor: colors.selection }]}
      leading={<Thumbnail uri={photoUri} taxonGroup={taxonGroup} />}
      trailing={
        <View style={[LAYOUT.row, styles.trailing]}>
          <View style={styles.confidence}>
            <AppText variant={confidence === null ? 'caption' : 'label'}>
              {formatConfidence(confidence)}
            </AppText>
            {confidence !== null && (
              <View style={[styles.track, { backgroundColor: colors.divider }]}>
                <View
                  style={[
                    LAYOUT.fill,
                    { width: `${getPercentage(confidence)}%`, backgroundColor: rankColor },
                  ]}
                />
              </View>
            )}
          </View>
          {isChosen && <Icon name="check-circle" color="action" />}
          {!isChosen && isSelectable && <Icon name="circle-outline" />}
        </View>
      }
    >
      <SpeciesNames species={candidate} />
      {tags.length > 0 && (
        <View style={[LAYOUT.wrappingRow, styles.tags]}>
          {tags.map((tag) => (
            <Tag key={tag} text={tag} />
          ))}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    borderLeftWidth: RANK_BAND_WIDTH,
    paddingLeft: SPACING.lg - RANK_BAND_WIDTH,
    paddingRight: SPACING.md,
  },
  trailing: { gap: SPACING.sm },
  confidence: { alignItems: 'flex-end', gap: SPACING.xs },
  track: { width: 44, height: 4, borderRadius: 2, overflow: 'hidden' },
  tags: { gap: SPACING.xs },
});

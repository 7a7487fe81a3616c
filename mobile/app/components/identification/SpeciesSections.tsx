import { formatMeasurements, type FactTopic } from '@fernlark/contract';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon, type IconName } from '@fernlark/mobile/app/components/Icon';
import { SectionHeader } from '@fernlark/mobile/app/components/SectionHeader';
import type { Candidate } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { useSettings } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpeciesHero } from './SpeciesHero';

const FACT_ICONS: Record<FactTopic, IconName> = {
  size: 'ruler',
  appearance: 'palette-outline',
  highlight: 'star-four-points-outline',
  diet: 'food-apple-outline',
  behaviour: 'paw-outline',
  migration: 'compass-outline',
  breeding: 'egg-outline',
  lifespan: 'timer-sand',
  range: 'earth',
  conservation: 'shield-check-outline',
};

interface Line {
  icon: IconName;
  text: string | null;
}

function Section({ title, lines }: { title: string; lines: Line[] }) {
  const { colors } = useAppTheme();
  const { units } = useSettings();
  const shownLines = lines.flatMap(({ icon, text }) => (text ? { icon, text } : []));
  if (shownLines.length === 0) return null;
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <SectionHeader title={title} />
      <View style={LAYOUT.padded}>
        {shownLines.map(({ icon, text }) => (
          <View key={text} style={styles.line}>
            <Icon name={icon} size={22} />
            <AppText style={LAYOUT.fill}>{formatMeasurements(text, units)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** The photo, facts, habitat and tips of a candidate. */
export function SpeciesSections({ find, candidate }: { find: Find; candidate: Candidate }) {
  const { t } = useTranslation();
  const info = candidate.speciesInfo;
  const facts = info.keyFacts.map((text, index) => ({
    text,
    icon: FACT_ICONS[info.keyFactTopics[index] ?? 'highlight'],
  }));
  return (
    <View>
      <SpeciesHero find={find} candidate={candidate} />
      <Section title={t('species.keyFacts')} lines={facts} />
      <Section title={t('species.habitat')} lines={[{ icon: 'forest-outline', text: info.habitat }]} />
      <Section title={t('species.voice')} lines={[{ icon: 'music-note', text: info.voice }]} />
      <Section
        title={t('species.lookAlikes')}
        lines={[{ icon: 'compare-horizontal', text: info.lookAlikes }]}
      />
      <Section
        title={t('species.tips')}
        lines={info.observationTips.map((text) => ({ icon: 'binoculars', text }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: SPACING.md } });

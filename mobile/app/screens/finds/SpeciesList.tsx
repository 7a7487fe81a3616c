import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon } from '@fernlark/mobile/app/components/Icon';
import { IconDisc } from '@fernlark/mobile/app/components/IconDisc';
import { Row } from '@fernlark/mobile/app/components/Row';
import { SectionHeader } from '@fernlark/mobile/app/components/SectionHeader';
import { SpeciesNames } from '@fernlark/mobile/app/components/SpeciesNames';
import { FindThumbnail } from '@fernlark/mobile/app/components/Thumbnail';
import type { SpeciesEntry } from '@fernlark/mobile/app/datatypes/speciesEntry';
import { formatDate } from '@fernlark/mobile/app/formatting';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

function SpeciesRow({ firstFind, findCount }: SpeciesEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { commonName, scientificName } = firstFind.species;
  const summary = t('finds.speciesSummary', { count: findCount, date: formatDate(firstFind.createdAt) });
  return (
    <Row
      aria-label={`${commonName}, ${summary}`}
      onPress={() => navigation.navigate('SpeciesFinds', { scientificName })}
      leading={<FindThumbnail find={firstFind} size={64} />}
      trailing={<Icon name="chevron-right" />}
    >
      <SpeciesNames species={firstFind.species} />
      <AppText variant="caption">{summary}</AppText>
    </Row>
  );
}

export function SpeciesList({ entries }: { entries: SpeciesEntry[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FlashList
      data={entries}
      keyExtractor={({ firstFind }) => firstFind.species.scientificName}
      renderItem={({ item }) => <SpeciesRow {...item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <Row
            aria-label={t('practice.open')}
            onPress={() => navigation.navigate('Practice')}
            leading={<IconDisc icon="ear-hearing" color="accent" size={44} />}
            trailing={<Icon name="chevron-right" />}
          >
            <AppText variant="label">{t('practice.open')}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t('practice.openHint')}
            </AppText>
          </Row>
          <SectionHeader title={t('finds.speciesCount', { count: entries.length })} />
        </>
      }
    />
  );
}

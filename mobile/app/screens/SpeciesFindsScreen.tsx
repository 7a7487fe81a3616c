import { AppText } from '@fernlark/mobile/app/components/AppText';
import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import { FindList } from '@fernlark/mobile/app/components/FindList';
import { Row } from '@fernlark/mobile/app/components/Row';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { SpeciesNames } from '@fernlark/mobile/app/components/SpeciesNames';
import { FindThumbnail } from '@fernlark/mobile/app/components/Thumbnail';
import { getFindsOfSpecies } from '@fernlark/mobile/app/datatypes/speciesEntry';
import { formatDate } from '@fernlark/mobile/app/formatting';
import { useFinds } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function SpeciesFindsScreen({ navigation, route }: ScreenProps<'SpeciesFinds'>) {
  const { t } = useTranslation();
  const { scientificName } = route.params;
  const allFinds = useFinds();
  const finds = useMemo(() => getFindsOfSpecies(allFinds, scientificName), [allFinds, scientificName]);
  const firstFind = finds.at(-1);

  if (!firstFind?.species) {
    const back = { label: t('finds.backToSpecies'), onPress: () => navigation.goBack() };
    return (
      <EmptyState
        illustration="search"
        title={t('finds.noneLeftTitle')}
        message={t('finds.noneLeftMessage')}
        actions={[back]}
      />
    );
  }
  return (
    <Screen>
      <Row leading={<FindThumbnail find={firstFind} size={88} />}>
        <SpeciesNames species={firstFind.species} />
        <AppText variant="caption">
          {t('finds.speciesSummary', { count: finds.length, date: formatDate(firstFind.createdAt) })}
        </AppText>
      </Row>
      <FindList finds={finds} />
    </Screen>
  );
}

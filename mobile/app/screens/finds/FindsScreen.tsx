import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import { FindList } from '@fernlark/mobile/app/components/FindList';
import { IconButton } from '@fernlark/mobile/app/components/IconButton';
import { Notice } from '@fernlark/mobile/app/components/Notice';
import { OfflineBanner } from '@fernlark/mobile/app/components/OfflineBanner';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { SearchField } from '@fernlark/mobile/app/components/SearchField';
import { SegmentedControl } from '@fernlark/mobile/app/components/SegmentedControl';
import { TabTitle } from '@fernlark/mobile/app/components/TabTitle';
import { EMPTY_FILTER, filterFinds } from '@fernlark/mobile/app/datatypes/findFilter';
import { listSpecies } from '@fernlark/mobile/app/datatypes/speciesEntry';
import { useFinds, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { SPACING } from '@fernlark/mobile/app/theme';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ExportButton } from './ExportButton';
import { FilterChips } from './FilterChips';
import { SpeciesList } from './SpeciesList';

export function FindsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finds = useFinds();
  const unreadableCount = useStore(useServices().storage.store, ({ unreadableIds }) => unreadableIds.length);
  const [view, setView] = useState<'finds' | 'species'>('finds');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const deferredFilter = useDeferredValue(filter);
  const matchingFinds = useMemo(() => filterFinds(finds, deferredFilter), [finds, deferredFilter]);
  const matchingSpecies = useMemo(() => {
    // The filter selects the species, while each count and first date covers all of its finds.
    const matchingNames = new Set(matchingFinds.map(({ species }) => species?.scientificName));
    return view === 'species'
      ? listSpecies(finds).filter(({ firstFind }) => matchingNames.has(firstFind.species.scientificName))
      : [];
  }, [finds, matchingFinds, view]);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setFilter({ ...filter, query: '' });
  }

  function renderList() {
    if (view === 'species' && matchingSpecies.length > 0) return <SpeciesList entries={matchingSpecies} />;
    if (matchingFinds.length === 0) {
      const clear = {
        label: t('finds.clearFilters'),
        variant: 'outlined' as const,
        onPress: () => setFilter(EMPTY_FILTER),
      };
      return (
        <EmptyState
          illustration="search"
          title={t('finds.noMatchTitle')}
          message={t('finds.noMatchMessage')}
          actions={[clear]}
        />
      );
    }
    if (view === 'finds') return <FindList finds={matchingFinds} />;
    return (
      <EmptyState
        illustration="listening"
        title={t('finds.noSpeciesTitle')}
        message={t('finds.noSpeciesMessage')}
      />
    );
  }

  const hasFinds = finds.length > 0;
  return (
    <Screen edges={['top']}>
      <TabTitle title={t('finds.title')}>
        {hasFinds && (
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            color="secondaryText"
            label={t(isSearching ? 'finds.closeSearch' : 'finds.openSearch')}
            onPress={toggleSearch}
          />
        )}
        {hasFinds && <ExportButton />}
      </TabTitle>
      <OfflineBanner />
      {unreadableCount > 0 && (
        <Notice icon="alert-circle-outline" text={t('finds.unreadable', { count: unreadableCount })} />
      )}
      {hasFinds ? (
        <>
          {isSearching && (
            <SearchField
              label={t('finds.search')}
              value={filter.query}
              onChange={(query) => setFilter({ ...filter, query })}
              autoFocus
            />
          )}
          <View style={styles.viewSwitch}>
            <SegmentedControl
              value={view}
              onChange={setView}
              options={[
                { value: 'finds', label: t('finds.allFinds') },
                { value: 'species', label: t('finds.species') },
              ]}
            />
          </View>
          <FilterChips filter={filter} onChange={setFilter} />
          {renderList()}
        </>
      ) : (
        <EmptyState
          illustration="listening"
          title={t('finds.emptyTitle')}
          message={t('finds.emptyMessage')}
          actions={[
            {
              label: t('finds.recordFirst'),
              icon: 'microphone',
              onPress: () => navigation.navigate('Recorder'),
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewSwitch: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs } });

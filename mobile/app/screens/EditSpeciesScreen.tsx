import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import { CandidateRow } from '@fernlark/mobile/app/components/identification/CandidateRow';
import { LoadingState } from '@fernlark/mobile/app/components/LoadingState';
import { Row } from '@fernlark/mobile/app/components/Row';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { SearchField } from '@fernlark/mobile/app/components/SearchField';
import { SectionHeader } from '@fernlark/mobile/app/components/SectionHeader';
import { SpeciesNames } from '@fernlark/mobile/app/components/SpeciesNames';
import { Thumbnail } from '@fernlark/mobile/app/components/Thumbnail';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useIdentification } from '@fernlark/mobile/app/hooks/useIdentification';
import { useFind, useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { queryKeys } from '@fernlark/mobile/app/services/queryKeys';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import type { Species } from '@fernlark/contract';
import { useHeaderHeight } from '@react-navigation/elements';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 250;
const MIN_QUERY_LENGTH = 2;

function SearchResults({ query, onChoose }: { query: string; onChoose: (species: Species) => void }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: queryKeys.speciesSearch(query),
    queryFn: ({ signal }) => api.searchSpecies(query, signal),
    placeholderData: keepPreviousData,
  });

  if (!result || (!result.ok && isFetching)) return <LoadingState label={t('editSpecies.searching')} />;
  if (!result.ok) {
    const retry = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <EmptyState
        illustration="offline"
        title={t('editSpecies.failedTitle')}
        message={t('editSpecies.failedMessage')}
        actions={[retry]}
      />
    );
  }
  if (result.value.species.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('editSpecies.noMatchTitle')}
        message={t('editSpecies.noMatchMessage')}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {result.value.species.map((species) => (
        <Row
          key={species.scientificName}
          aria-label={`${species.commonName}, ${species.scientificName}`}
          onPress={() => onChoose(species)}
          leading={<Thumbnail uri={species.speciesInfo.imageUrl} taxonGroup={species.taxonGroup} />}
        >
          <SpeciesNames species={species} />
        </Row>
      ))}
    </ScrollView>
  );
}

export function EditSpeciesScreen({ navigation, route }: ScreenProps<'EditSpecies'>) {
  const { t } = useTranslation();
  const headerHeight = useHeaderHeight();
  const { repository } = useServices();
  const { runAction } = useFeedback();
  const find = useFind(route.params.findId);
  const { candidates } = useIdentification(find);
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DELAY_MS);

  function saveAndClose(save: () => Promise<void>): void {
    runAction(async () => {
      await save();
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  function renderChoices() {
    if (query.length >= MIN_QUERY_LENGTH) {
      return (
        <SearchResults
          query={query}
          onChoose={(species) => saveAndClose(() => repository.chooseSpeciesByName(find.id, species))}
        />
      );
    }
    if (candidates.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title={t('editSpecies.promptTitle')}
          message={t('editSpecies.promptMessage')}
        />
      );
    }
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <SectionHeader title={t('editSpecies.suggestions')} />
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.id}
            find={find}
            candidate={candidate}
            isSelectable
            onPress={() => saveAndClose(() => repository.chooseCandidate(candidate))}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={LAYOUT.fill}>
        <SearchField
          label={t('editSpecies.search')}
          value={text}
          onChange={setText}
          autoFocus={!find.species}
        />
        {renderChoices()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

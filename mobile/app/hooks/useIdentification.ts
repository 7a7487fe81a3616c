import { getListedCandidates } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { queryKeys } from '@fernlark/mobile/app/services/queryKeys';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export type IdentificationView = ReturnType<typeof useIdentification>;

/** Loads the find's candidates, and the feature marks of the chosen one. */
export function useIdentification(find: Find) {
  const { repository } = useServices();
  const { data, isError, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: queryKeys.identification(find),
    queryFn: () => repository.readIdentification(find),
    placeholderData: keepPreviousData,
  });
  // A manually chosen species replaces the model's candidate of the same name.
  const manualSpeciesName = find.species?.confidence === null ? find.species.commonName : null;
  const candidates = getListedCandidates(data?.candidates ?? [], find.chosenCandidateId).filter(
    ({ id, commonName }) => id === find.chosenCandidateId || commonName !== manualSpeciesName,
  );
  return {
    isError,
    isLoading: isPending || isPlaceholderData,
    reload: () => void refetch(),
    candidates,
    chosenCandidate: candidates.find(({ id }) => id === find.chosenCandidateId),
    marks: data?.featureMarks.filter(({ candidateId }) => candidateId === find.chosenCandidateId) ?? [],
  };
}

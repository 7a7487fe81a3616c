import { Button } from '@fernlark/mobile/app/components/Button';
import { Notice } from '@fernlark/mobile/app/components/Notice';
import type { Candidate } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import type { IdentificationView } from '@fernlark/mobile/app/hooks/useIdentification';
import { useServices, useSettings } from '@fernlark/mobile/app/hooks/useServices';
import { formatMeasurements } from '@fernlark/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CandidateRow } from './CandidateRow';

interface CandidateListProps {
  find: Find;
  identification: IdentificationView;
  isSelectable: boolean;
}

/** The candidates, and a caution when any of them is dangerous. A press plays the candidate's span. */
export function CandidateList({ find, identification, isSelectable }: CandidateListProps) {
  const { t } = useTranslation();
  const { playback, repository } = useServices();
  const { runAction } = useFeedback();
  const { units } = useSettings();
  const { candidates, chosenCandidate } = identification;
  const dangerousCandidate = [chosenCandidate, ...candidates].find(
    (candidate) => candidate?.speciesInfo.caution,
  );

  function handlePress(candidate: Candidate): void {
    if (find.method === 'sound') playback.playSpan(find, candidate);
    if (isSelectable) runAction(() => repository.chooseCandidate(candidate));
  }

  if (identification.isError) {
    return (
      <View>
        <Notice icon="alert-circle-outline" text={t('result.loadFailed')} />
        <Button variant="text" label={t('common.retry')} onPress={identification.reload} />
      </View>
    );
  }
  return (
    <View>
      {dangerousCandidate && (
        <Notice
          icon="alert"
          text={t('result.caution', {
            name: dangerousCandidate.commonName,
            caution: formatMeasurements(dangerousCandidate.speciesInfo.caution ?? '', units),
          })}
        />
      )}
      {candidates.map((candidate) => (
        <CandidateRow
          key={candidate.id}
          find={find}
          candidate={candidate}
          isSelectable={isSelectable}
          onPress={isSelectable || find.method === 'sound' ? () => handlePress(candidate) : undefined}
        />
      ))}
    </View>
  );
}

import { ActionBar } from '@fernlark/mobile/app/components/ActionBar';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Button } from '@fernlark/mobile/app/components/Button';
import { Icon } from '@fernlark/mobile/app/components/Icon';
import { PlaybackBar } from '@fernlark/mobile/app/components/identification/PlaybackBar';
import { Row } from '@fernlark/mobile/app/components/Row';
import { SectionHeader } from '@fernlark/mobile/app/components/SectionHeader';
import { SpeciesNames } from '@fernlark/mobile/app/components/SpeciesNames';
import { FindThumbnail } from '@fernlark/mobile/app/components/Thumbnail';
import { schedulePractice, type PracticeQuestion } from '@fernlark/mobile/app/datatypes/practice';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useIdentification } from '@fernlark/mobile/app/hooks/useIdentification';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { playLightHaptic } from '@fernlark/mobile/app/native/haptics';
import { LAYOUT, useAppTheme } from '@fernlark/mobile/app/theme';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

interface QuestionViewProps {
  question: PracticeQuestion;
  progressText: string;
  onNext: (wasCorrect: boolean) => void;
}

export function QuestionView({ question: { find, options }, progressText, onNext }: QuestionViewProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { playback, repository } = useServices();
  const { runAction } = useFeedback();
  const { chosenCandidate } = useIdentification(find);
  const [answerId, setAnswerId] = useState<string | null>(null);
  const isAnswered = answerId !== null;
  const isCorrect = answerId === find.id;

  useEffect(() => {
    if (chosenCandidate) playback.playSpan(find, chosenCandidate);
  }, [playback, find, chosenCandidate]);

  function submitAnswer(optionId: string): void {
    if (isAnswered) return;
    setAnswerId(optionId);
    playLightHaptic();
    runAction(() =>
      repository.updateFind(find.id, (stored) => ({
        practice: schedulePractice(stored, optionId === find.id, new Date()),
      })),
    );
  }

  function renderVerdictIcon(optionId: string) {
    if (isAnswered && optionId === find.id) return <Icon name="check-circle" color="record" />;
    return optionId === answerId ? <Icon name="close-circle" color="dangerText" /> : null;
  }

  return (
    <>
      <ScrollView>
        <PlaybackBar
          find={find}
          candidates={chosenCandidate ? [chosenCandidate] : []}
          span={chosenCandidate}
        />
        <SectionHeader title={progressText} />
        {options.map((option) => (
          <Row
            key={option.id}
            role="radio"
            aria-label={option.species.commonName}
            aria-checked={option.id === answerId}
            onPress={() => submitAnswer(option.id)}
            style={isAnswered && option.id === find.id && { backgroundColor: colors.selection }}
            leading={<FindThumbnail find={option} size={60} />}
            trailing={renderVerdictIcon(option.id)}
          >
            <SpeciesNames species={option.species} />
          </Row>
        ))}
      </ScrollView>
      {isAnswered && (
        <ActionBar>
          <AppText
            role="alert"
            variant="label"
            color={isCorrect ? 'record' : 'text'}
            isCentred
            style={styles.verdict}
          >
            {isCorrect ? t('practice.correct') : t('practice.missed', { name: find.species.commonName })}
          </AppText>
          <Button label={t('practice.next')} onPress={() => onNext(isCorrect)} style={LAYOUT.fill} />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ verdict: { width: '100%' } });

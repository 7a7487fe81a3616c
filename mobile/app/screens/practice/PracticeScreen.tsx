import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { createPracticeRound, MIN_PRACTICE_SPECIES_COUNT } from '@fernlark/mobile/app/datatypes/practice';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionView } from './QuestionView';

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const { storage } = useServices();
  const createRound = () => ({
    questions: createPracticeRound(storage.getFinds(), new Date()),
    results: [] as boolean[],
  });
  const [{ questions, results }, setRound] = useState(createRound);
  const question = questions[results.length];

  function renderContent() {
    if (questions.length === 0) {
      return (
        <EmptyState
          illustration="listening"
          title={t('practice.tooFewTitle')}
          message={t('practice.tooFewMessage', { speciesCount: MIN_PRACTICE_SPECIES_COUNT })}
          actions={[
            {
              label: t('identify.record'),
              icon: 'microphone',
              onPress: () => navigation.replace('Recorder'),
            },
          ]}
        />
      );
    }
    if (question) {
      return (
        <QuestionView
          key={question.find.id}
          question={question}
          progressText={t('practice.progress', { number: results.length + 1, total: questions.length })}
          onNext={(wasCorrect) => setRound({ questions, results: [...results, wasCorrect] })}
        />
      );
    }
    const correctCount = results.filter(Boolean).length;
    return (
      <EmptyState
        illustration="celebration"
        title={t('practice.score', { correctCount, total: results.length })}
        message={t(correctCount === results.length ? 'practice.allCorrect' : 'practice.someMissed')}
        actions={[
          { label: t('practice.again'), onPress: () => setRound(createRound()) },
          { label: t('practice.done'), variant: 'text', onPress: () => navigation.goBack() },
        ]}
      />
    );
  }

  return <Screen>{renderContent()}</Screen>;
}

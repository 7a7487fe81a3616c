import type { ButtonProps } from '@fernlark/mobile/app/components/Button';
import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import type { FailureReason, Find } from '@fernlark/mobile/app/datatypes/find';
import { getFailureAdvice } from '@fernlark/mobile/app/formatting';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { useUnsavedFind } from '@fernlark/mobile/app/hooks/useUnsavedFind';
import { useTranslation } from 'react-i18next';

interface AnalysisFailureProps {
  find: Find;
  reason: FailureReason;
  unsavedFind: ReturnType<typeof useUnsavedFind>;
}

export function AnalysisFailure({ find, reason, unsavedFind }: AnalysisFailureProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  // The same media would give the same answer, so these failures offer a new capture in place of Retry.
  const needsNewCapture = reason === 'noAnimal' || reason === 'invalidMedia';
  const mainAction: ButtonProps = needsNewCapture
    ? {
        label: t(`analyzing.captureAgain.${find.method}`),
        onPress: () => unsavedFind.discard(find.method === 'sound' ? 'Recorder' : 'PhotoSource'),
      }
    : { label: t('common.retry'), onPress: () => runAction(() => services.retryFind(find.id)) };

  return (
    <EmptyState
      illustration={reason === 'noAnimal' ? 'search' : reason === 'offline' ? 'offline' : 'problem'}
      title={t(`failure.${reason}.title`)}
      message={getFailureAdvice(find, reason)}
      actions={[
        { ...mainAction, isDisabled: unsavedFind.isBusy },
        {
          label: t('analyzing.saveForLater'),
          variant: 'outlined',
          isBusy: unsavedFind.isSaving,
          onPress: unsavedFind.save,
        },
        {
          label: t('common.discard'),
          variant: 'dangerText',
          isDisabled: unsavedFind.isBusy,
          onPress: () => unsavedFind.discard(),
        },
      ]}
    />
  );
}

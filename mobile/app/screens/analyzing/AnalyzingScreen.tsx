import { ActionBar } from '@fernlark/mobile/app/components/ActionBar';
import { LarkScene } from '@fernlark/mobile/app/components/artwork/LarkScene';
import { Button } from '@fernlark/mobile/app/components/Button';
import { MarkedPhoto } from '@fernlark/mobile/app/components/identification/MarkedPhoto';
import { LoadingState } from '@fernlark/mobile/app/components/LoadingState';
import { OfflineBanner } from '@fernlark/mobile/app/components/OfflineBanner';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { useIdentification } from '@fernlark/mobile/app/hooks/useIdentification';
import { useFind, useIsOnline, useQueueStatus, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { useUnsavedFind } from '@fernlark/mobile/app/hooks/useUnsavedFind';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AnalysisFailure } from './AnalysisFailure';
import { useMarkReveal } from './useMarkReveal';

export function AnalyzingScreen({ navigation, route }: ScreenProps<'Analyzing'>) {
  const { t } = useTranslation();
  const { findId, isCancelled } = route.params;
  const { queue } = useServices();
  const find = useFind(findId);
  const [wasCapturedOnline] = useState(useIsOnline());
  const unsavedFind = useUnsavedFind(find);
  const identification = useIdentification(find);
  const { revealedMarks, isComplete } = useMarkReveal(identification.marks);
  const queueStatus = useQueueStatus(findId);

  const startAnalysis = useEffectEvent(() => {
    if (isCancelled) unsavedFind.askBeforeLeaving();
    else if (wasCapturedOnline) queue.sendNow(findId);
    else unsavedFind.save();
  });
  useEffect(() => startAnalysis(), []);

  const { leaveScreen, isBusy } = unsavedFind;
  const isResultReady = find.status === 'identified' && !identification.isLoading && isComplete && !isBusy;
  useEffect(() => {
    if (isResultReady) leaveScreen(() => navigation.replace('Result', { findId }));
  }, [isResultReady, leaveScreen, navigation, findId]);

  const isWaitingOffline = !wasCapturedOnline && !isBusy && !queueStatus.isSending;
  const pendingReason = queueStatus.failureReason ?? (isWaitingOffline ? 'offline' : null);
  const failureReason = find.status === 'pending' ? pendingReason : find.failureReason;
  const title = t(failureReason ? 'analyzing.failedTitle' : 'analyzing.title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (failureReason) {
    return (
      <Screen>
        <AnalysisFailure find={find} reason={failureReason} unsavedFind={unsavedFind} />
      </Screen>
    );
  }

  const activityLabel =
    find.status === 'identified' && find.method === 'photo'
      ? t('analyzing.marking')
      : t(`analyzing.progress.${find.method}`);
  return (
    <Screen>
      <OfflineBanner />
      <ScrollView contentContainerStyle={LAYOUT.grow}>
        {find.method === 'photo' ? (
          <MarkedPhoto find={find} marks={revealedMarks} />
        ) : (
          <LarkScene height={240} />
        )}
        <LoadingState label={unsavedFind.isSaving ? t('analyzing.saving') : activityLabel} />
      </ScrollView>
      <ActionBar>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          isDisabled={isBusy}
          onPress={unsavedFind.askBeforeLeaving}
          style={LAYOUT.fill}
        />
      </ActionBar>
    </Screen>
  );
}

import { MAX_RECORDING_SECONDS, MIN_RECORDING_SECONDS } from '@fernlark/contract';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import { OfflineBanner } from '@fernlark/mobile/app/components/OfflineBanner';
import { PermissionRefused } from '@fernlark/mobile/app/components/PermissionRefused';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { formatClock } from '@fernlark/mobile/app/formatting';
import { useDiscardGuard } from '@fernlark/mobile/app/hooks/useDiscardGuard';
import { useLeaveGuard } from '@fernlark/mobile/app/hooks/useLeaveGuard';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LevelMeter } from './LevelMeter';
import { StopButton } from './StopButton';
import { useRecording, type Clip } from './useRecording';

/** Mounted only during a recording, so that the screen can lock on a failure state. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function RecorderScreen({ navigation }: ScreenProps<'Recorder'>) {
  const { t } = useTranslation();
  const { api, capture, dependencies } = useServices();
  const { state, durationSec, levelsDb, stopRecording, restartRecording } = useRecording();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => api.warmUp('identifySound'), [api]);

  const storeClip = useMutation({
    mutationFn: (clip: Clip) => capture.addRecording(clip.uri, clip.durationSec, clip.position),
    // A clip that the user was about to abandon is kept too; Analyzing then asks whether to save it.
    onSuccess: (findId) =>
      leaveScreen(() => navigation.replace('Analyzing', { findId, isCancelled: isClosing })),
    onError: (error) => dependencies.crashReporter.reportError(error, 'storeRecording'),
  });
  useDiscardGuard(storeClip.isError, t('recorder.discardClip'));
  const isCapturing =
    state.phase === 'recording' ||
    state.phase === 'stopping' ||
    (state.phase === 'finished' && !storeClip.isError);
  const leaveScreen = useLeaveGuard(isCapturing, () => {
    setIsClosing(true);
    stopRecording();
  });

  const handleStateChange = useEffectEvent(() => {
    if (state.phase === 'finished') storeClip.mutate(state.clip);
    else if (isClosing && !isCapturing) leaveScreen(() => navigation.goBack());
  });
  useEffect(() => handleStateChange(), [state]);

  function renderContent() {
    if (state.phase === 'refused') return <PermissionRefused permission="microphone" />;
    if (state.phase === 'finished' && storeClip.isError) {
      const retry = { label: t('common.retry'), onPress: () => storeClip.mutate(state.clip) };
      return (
        <EmptyState
          illustration="problem"
          title={t('failure.storage.title')}
          message={t('recorder.storageMessage')}
          actions={[retry]}
        />
      );
    }
    if (state.phase === 'tooShort' || state.phase === 'failed') {
      return (
        <EmptyState
          illustration={state.phase === 'failed' ? 'microphone' : 'listening'}
          title={t(`recorder.${state.phase}.title`)}
          message={t(`recorder.${state.phase}.message`, { seconds: MIN_RECORDING_SECONDS })}
          actions={[{ label: t('recorder.again'), icon: 'microphone', onPress: restartRecording }]}
        />
      );
    }
    return (
      <>
        <KeepAwake />
        <OfflineBanner />
        <ScrollView contentContainerStyle={LAYOUT.grow}>
          <LevelMeter levelsDb={levelsDb} />
          <View style={[LAYOUT.centred, LAYOUT.padded, styles.status]}>
            <AppText role="timer" maxFontSizeMultiplier={1.2} style={styles.timer}>
              {formatClock(durationSec)}
            </AppText>
            <AppText color="secondaryText" isCentred>
              {t(durationSec < MIN_RECORDING_SECONDS ? 'recorder.hint' : 'recorder.readyHint')}
            </AppText>
          </View>
        </ScrollView>
        <StopButton
          progress={durationSec / MAX_RECORDING_SECONDS}
          isDisabled={state.phase !== 'recording'}
          onPress={stopRecording}
        />
      </>
    );
  }

  return <Screen>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  status: { flexGrow: 2, gap: 0 },
  timer: { fontSize: 64, lineHeight: 76, fontWeight: '300', fontVariant: ['tabular-nums'] },
});

import { AppText } from '@fernlark/mobile/app/components/AppText';
import { PlayButton } from '@fernlark/mobile/app/components/PlayButton';
import type { Candidate } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { formatClock } from '@fernlark/mobile/app/formatting';
import { usePlaybackSecond } from '@fernlark/mobile/app/hooks/usePlayback';
import type { TimeSpan } from '@fernlark/mobile/app/services/playbackService';
import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spectrogram } from './Spectrogram';

interface PlaybackBarProps {
  find: Find;
  candidates: Candidate[];
  /** What the play button plays; by default the whole recording. */
  span?: TimeSpan;
}

export function PlaybackBar({ find, candidates, span }: PlaybackBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const second = usePlaybackSecond(find.id);
  return (
    <View>
      {find.spectrogramPath && <Spectrogram find={find} candidates={candidates} />}
      <View
        style={[
          LAYOUT.wrappingRow,
          styles.controls,
          { backgroundColor: colors.background, borderColor: colors.divider },
        ]}
      >
        <PlayButton find={find} span={span} />
        <AppText variant="caption" color="secondaryText" style={styles.clock}>
          {formatClock(second)} / {formatClock(Math.round(find.durationSec ?? 0))}
        </AppText>
        {find.spectrogramPath && (
          <AppText variant="caption" color="secondaryText" style={styles.hint}>
            {t(candidates.length > 1 ? 'playback.candidateHint' : 'playback.spectrogramHint')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: 2,
    rowGap: 0,
    borderBottomWidth: 1,
  },
  clock: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  hint: { flexShrink: 1 },
});

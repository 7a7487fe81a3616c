import type { Candidate } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { useLayoutSize } from '@fernlark/mobile/app/hooks/useLayoutSize';
import { useMediaUri, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { getRankColor, MEDIA_COLORS, useAppTheme } from '@fernlark/mobile/app/theme';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const SECONDS_PER_LINE = 5.5;
const MAX_LINE_COUNT = 4;
/** The height of one line, by line count. More lines are lower, so that the first candidate stays in view. */
const LINE_HEIGHTS = [132, 92, 70, 54];
const UNDERLINE_HEIGHT = 3;
const PLAYHEAD_SMOOTHING_MS = 100;
const HIDDEN_POSITION = -1;

interface SpectrogramProps {
  find: Find;
  /** Their spans are underlined, and the sound outside the chosen one's span is dimmed. */
  candidates: Candidate[];
}

/** The playback position in seconds. It bypasses React, which would otherwise render 20 times a second. */
function usePlayheadPosition(findId: string): SharedValue<number> {
  const { store } = useServices().playback;
  const positionSec = useSharedValue(HIDDEN_POSITION);
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const position =
          state.findId === findId && state.positionSec > 0 ? state.positionSec : HIDDEN_POSITION;
        const isAdvancing = previous.positionSec > 0 && Math.abs(position - previous.positionSec) < 0.5;
        positionSec.set(
          isAdvancing
            ? withTiming(position, { duration: PLAYHEAD_SMOOTHING_MS, easing: Easing.linear })
            : position,
        );
      }),
    [store, findId, positionSec],
  );
  return positionSec;
}

function Playhead({
  positionSec,
  pointsPerSecond,
}: {
  positionSec: SharedValue<number>;
  pointsPerSecond: number;
}) {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: positionSec.get() * pointsPerSecond }],
  }));
  return <Animated.View style={[styles.playhead, style]} />;
}

/** The recording as one strip that wraps like lines of text. A tap plays from that point. */
export function Spectrogram({ find, candidates }: SpectrogramProps) {
  const { colors } = useAppTheme();
  const { playback } = useServices();
  const uri = useMediaUri(find.spectrogramPath);
  const [size, handleLayout] = useLayoutSize();
  const positionSec = usePlayheadPosition(find.id);

  const durationSec = find.durationSec ?? SECONDS_PER_LINE;
  const lineCount = Math.min(MAX_LINE_COUNT, Math.ceil(durationSec / SECONDS_PER_LINE));
  const lineWidth = size?.width ?? 0;
  const pointsPerSecond = (lineWidth * lineCount) / durationSec;
  const spans = candidates.flatMap(({ id, rank, startSec, endSec }) =>
    startSec === null || endSec === null
      ? []
      : { id, rank, left: startSec * pointsPerSecond, right: endSec * pointsPerSecond },
  );
  const chosenSpan = spans.find(({ id }) => id === find.chosenCandidateId);

  function createTapGesture(lineIndex: number) {
    return Gesture.Tap()
      .withTestId(`spectrogram-line-${lineIndex}`)
      .runOnJS(true)
      .onStart(({ x }) =>
        playback.playSpan(find, { startSec: (lineIndex * lineWidth + x) / pointsPerSecond, endSec: null }),
      );
  }

  return (
    // The play button and the candidate rows give screen readers the same playback.
    <View
      aria-hidden
      testID="spectrogram"
      onLayout={handleLayout}
      style={{ backgroundColor: colors.surface }}
    >
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <GestureDetector key={lineIndex} gesture={createTapGesture(lineIndex)}>
          <View collapsable={false} style={styles.line}>
            <View style={{ width: lineWidth * lineCount, marginLeft: -lineIndex * lineWidth }}>
              <View
                style={{ height: LINE_HEIGHTS[lineCount - 1], backgroundColor: MEDIA_COLORS.spectrogram }}
              >
                {uri && (
                  <Image
                    source={{ uri }}
                    contentFit="fill"
                    cachePolicy="memory"
                    style={StyleSheet.absoluteFill}
                  />
                )}
                {chosenSpan && <View style={[styles.dimmer, { left: 0, width: chosenSpan.left }]} />}
                {chosenSpan && <View style={[styles.dimmer, { left: chosenSpan.right, right: 0 }]} />}
                <Playhead positionSec={positionSec} pointsPerSecond={pointsPerSecond} />
              </View>
              {spans.map(({ id, rank, left, right }) => (
                <View
                  key={id}
                  style={{
                    marginLeft: left,
                    width: right - left,
                    height: UNDERLINE_HEIGHT,
                    backgroundColor: getRankColor(rank),
                    opacity: id === chosenSpan?.id ? 1 : 0.5,
                  }}
                />
              ))}
            </View>
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { overflow: 'hidden', paddingBottom: 2 },
  dimmer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: MEDIA_COLORS.spectrogram,
    opacity: 0.6,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 2,
    backgroundColor: MEDIA_COLORS.playhead,
  },
});

import { ActionBar } from '@fernlark/mobile/app/components/ActionBar';
import { Button } from '@fernlark/mobile/app/components/Button';
import { MarkedPhoto } from '@fernlark/mobile/app/components/identification/MarkedPhoto';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { useIdentification } from '@fernlark/mobile/app/hooks/useIdentification';
import { useFind } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT, MEDIA_COLORS } from '@fernlark/mobile/app/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const find = useFind(route.params.findId);
  const { marks } = useIdentification(find);
  const [areMarksShown, setAreMarksShown] = useState(true);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const zoomGesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan()
      .onChange(({ changeX, changeY }) =>
        offset.set({ x: offset.get().x + changeX, y: offset.get().y + changeY }),
      )
      .onFinalize(() => {
        if (scale.get() === 1) offset.set(withTiming({ x: 0, y: 0 }));
      }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
  }));

  return (
    <Screen>
      <GestureDetector gesture={zoomGesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[LAYOUT.fill, zoomStyle]}>
            <MarkedPhoto find={find} marks={areMarksShown ? marks : []} isFullScreen />
          </Animated.View>
        </View>
      </GestureDetector>
      {marks.length > 0 && (
        <ActionBar>
          <Button
            variant="text"
            icon={areMarksShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(areMarksShown ? 'photoViewer.hideMarks' : 'photoViewer.showMarks')}
            onPress={() => setAreMarksShown(!areMarksShown)}
            style={LAYOUT.fill}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: MEDIA_COLORS.black },
});

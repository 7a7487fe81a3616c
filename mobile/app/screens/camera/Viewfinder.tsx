import { AppText } from '@fernlark/mobile/app/components/AppText';
import { IconButton } from '@fernlark/mobile/app/components/IconButton';
import { Touchable } from '@fernlark/mobile/app/components/Touchable';
import { useCapturePosition } from '@fernlark/mobile/app/hooks/useCapturePosition';
import { usePhotoImport } from '@fernlark/mobile/app/hooks/usePhotoImport';
import { playLightHaptic } from '@fernlark/mobile/app/native/haptics';
import { LAYOUT, MEDIA_COLORS, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CentringFrame } from './CentringFrame';

/** The change of the camera's zoom, which runs from 0 to 1, per button press and per doubling of a pinch. */
const ZOOM_STEP = 0.1;

export function Viewfinder({ onMountError }: { onMountError: () => void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const cameraRef = useRef<CameraView>(null);
  const isFocused = useIsFocused();
  const position = useCapturePosition();
  const { importPhoto, isImporting } = usePhotoImport();
  const [isReady, setIsReady] = useState(false);
  const [zoom, setZoom] = useState(0);

  function changeZoom(stepCount: number): void {
    setZoom((current) => Math.min(1, Math.max(0, current + stepCount * ZOOM_STEP)));
  }

  function takePhoto(): void {
    playLightHaptic();
    importPhoto(async () => {
      const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
      return picture ? { uri: picture.uri, position } : null;
    });
  }

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange)));

  return (
    <>
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} style={[LAYOUT.fill, { backgroundColor: MEDIA_COLORS.black }]}>
          {/* An Android preview that stays mounted behind another screen comes back black. */}
          {isFocused && (
            <CameraView
              ref={cameraRef}
              zoom={zoom}
              onCameraReady={() => setIsReady(true)}
              onMountError={onMountError}
              style={LAYOUT.fill}
            />
          )}
          <CentringFrame />
        </View>
      </GestureDetector>
      <View style={LAYOUT.padded}>
        <AppText variant="caption" color="secondaryText" isCentred>
          {t('camera.hint')}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon="magnify-minus-outline"
            size={30}
            label={t('camera.zoomOut')}
            onPress={() => changeZoom(-1)}
          />
          <Touchable
            aria-label={t('camera.shutter')}
            disabled={!isReady || isImporting}
            onPress={takePhoto}
            style={[styles.shutterRing, { borderColor: colors.action }]}
          >
            <View style={[LAYOUT.centred, styles.shutter, { backgroundColor: colors.action }]}>
              {isImporting && <ActivityIndicator color={colors.onFill} />}
            </View>
          </Touchable>
          <IconButton
            icon="magnify-plus-outline"
            size={30}
            label={t('camera.zoomIn')}
            onPress={() => changeZoom(1)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutterRing: { padding: SPACING.xs, borderRadius: 48, borderWidth: 3 },
  shutter: { width: 64, height: 64, borderRadius: 32 },
});

import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills the space around an uncropped photo with a blurred copy of it. The parent clips the overflow. */
export function BlurredBackdrop({ uri }: { uri: string | null }) {
  // The default policy would keep a copy of a deleted photo in the disk cache.
  return (
    <Image
      aria-hidden
      source={uri}
      blurRadius={24}
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

// The enlargement moves the blur's faded edges out of view.
const styles = StyleSheet.create({ backdrop: { transform: [{ scale: 1.4 }] } });

import { LAYOUT, LIGHT_THEME } from '@fernlark/mobile/app/theme';
import type { ComponentType } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** Adds a permanent banner when `npm run dev -- --fake-models` has replaced the classifiers. */
export function withFakeModelsBanner(App: ComponentType): ComponentType {
  if (!process.env.EXPO_PUBLIC_FAKE_MODELS) return App;
  return function AppWithBanner() {
    return (
      <View style={LAYOUT.fill}>
        <App />
        <Text style={styles.banner}>Fake models: results are not real</Text>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  banner: {
    padding: 12,
    textAlign: 'center',
    color: LIGHT_THEME.colors.onFill,
    backgroundColor: LIGHT_THEME.colors.dangerText,
  },
});

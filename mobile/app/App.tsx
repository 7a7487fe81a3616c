// The icon font registers through expo-font, which has to load before any icon module.
import 'expo-font';
import { QueryClientProvider } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FeedbackProvider } from './components/FeedbackProvider';
import type { AppDependencies } from './dependencies';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n';
import { LaunchGate } from './navigation/LaunchGate';
import { RootNavigator } from './navigation/RootNavigator';
import { createServices } from './services/createServices';
import { DARK_THEME, LAYOUT, LIGHT_THEME } from './theme';

/** The composition root: builds the services from `dependencies` and returns the root component. */
export function createApp(dependencies: AppDependencies) {
  const defaultUnits = getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric';
  const services = createServices(dependencies, defaultUnits);

  return function App() {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
    return (
      <GestureHandlerRootView style={[LAYOUT.fill, { backgroundColor: theme.colors.background }]}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <ServicesContext value={services}>
                <QueryClientProvider client={services.queryClient}>
                  <PaperProvider theme={theme}>
                    <StatusBar style="auto" />
                    <ErrorBoundary>
                      <FeedbackProvider>
                        <LaunchGate>
                          <RootNavigator />
                        </LaunchGate>
                      </FeedbackProvider>
                    </ErrorBoundary>
                  </PaperProvider>
                </QueryClientProvider>
              </ServicesContext>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

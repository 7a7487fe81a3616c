import { BackButton } from '@fernlark/mobile/app/components/BackButton';
import { useEntitlement } from '@fernlark/mobile/app/hooks/useServices';
import type { StackParamList } from '@fernlark/mobile/app/routes';
import { AnalyzingScreen } from '@fernlark/mobile/app/screens/analyzing/AnalyzingScreen';
import { CameraScreen } from '@fernlark/mobile/app/screens/camera/CameraScreen';
import { ChatScreen } from '@fernlark/mobile/app/screens/chat/ChatScreen';
import { EditSpeciesScreen } from '@fernlark/mobile/app/screens/EditSpeciesScreen';
import { FindDetailScreen } from '@fernlark/mobile/app/screens/findDetail/FindDetailScreen';
import { InfoScreen } from '@fernlark/mobile/app/screens/InfoScreen';
import { PaywallScreen } from '@fernlark/mobile/app/screens/paywall/PaywallScreen';
import { PhotoSourceScreen } from '@fernlark/mobile/app/screens/PhotoSourceScreen';
import { PhotoViewerScreen } from '@fernlark/mobile/app/screens/PhotoViewerScreen';
import { PinPickerScreen } from '@fernlark/mobile/app/screens/PinPickerScreen';
import { PracticeScreen } from '@fernlark/mobile/app/screens/practice/PracticeScreen';
import { RecorderScreen } from '@fernlark/mobile/app/screens/recorder/RecorderScreen';
import { ResultScreen } from '@fernlark/mobile/app/screens/ResultScreen';
import { SettingsScreen } from '@fernlark/mobile/app/screens/settings/SettingsScreen';
import { SpeciesFindsScreen } from '@fernlark/mobile/app/screens/SpeciesFindsScreen';
import { getNavigationTheme, TEXT_STYLES, useAppTheme } from '@fernlark/mobile/app/theme';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<StackParamList>();

/** The subscription gate: without access, the paid screens do not exist. */
export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { access } = useEntitlement();

  return (
    <NavigationContainer theme={getNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      {/* A screen's sheet renders in this host, where it covers the tab bar and can still navigate. */}
      <Portal.Host>
        <Stack.Navigator
          screenOptions={({ navigation }) => ({
            // From iOS 26, a drag anywhere goes back by default, which competes with panning a map or a photo.
            fullScreenGestureEnabled: false,
            headerTitleAlign: 'center',
            headerTitleStyle: { ...TEXT_STYLES.heading, fontFamily: 'System' },
            headerLeft: () => <BackButton onPress={() => navigation.goBack()} />,
          })}
        >
          {access === 'granted' ? (
            <>
              <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
              <Stack.Screen
                name="Recorder"
                component={RecorderScreen}
                options={{ title: t('recorder.title') }}
              />
              <Stack.Screen
                name="PhotoSource"
                component={PhotoSourceScreen}
                options={{ title: t('photoSource.title') }}
              />
              <Stack.Screen name="Camera" component={CameraScreen} options={{ title: t('camera.title') }} />
              <Stack.Screen
                name="Analyzing"
                component={AnalyzingScreen}
                options={{ title: t('analyzing.title'), animation: 'fade' }}
              />
              <Stack.Screen
                name="Result"
                component={ResultScreen}
                options={{ title: t('result.title'), animation: 'fade' }}
              />
              <Stack.Screen
                name="FindDetail"
                component={FindDetailScreen}
                options={{ title: t('detail.title') }}
              />
              <Stack.Screen
                name="PhotoViewer"
                component={PhotoViewerScreen}
                options={{ title: t('photoViewer.title'), animation: 'fade' }}
              />
              <Stack.Screen
                name="EditSpecies"
                component={EditSpeciesScreen}
                options={{ title: t('editSpecies.title') }}
              />
              <Stack.Screen
                name="PinPicker"
                component={PinPickerScreen}
                options={{ title: t('pinPicker.title') }}
              />
              <Stack.Screen name="Chat" component={ChatScreen} options={{ headerShown: false }} />
              <Stack.Screen
                name="SpeciesFinds"
                component={SpeciesFindsScreen}
                options={{ title: t('finds.title') }}
              />
              <Stack.Screen
                name="Practice"
                component={PracticeScreen}
                options={{ title: t('practice.title') }}
              />
            </>
          ) : (
            <Stack.Screen name="Paywall" component={PaywallScreen} options={{ headerShown: false }} />
          )}
          {/* The key closes these screens when access changes, so that the stack always starts at Home or Paywall. */}
          <Stack.Group navigationKey={access}>
            <Stack.Screen
              name="Settings"
              component={SettingsScreen}
              options={{ title: t('settings.title') }}
            />
            <Stack.Screen
              name="Info"
              component={InfoScreen}
              options={({ route }) => ({ title: t(`info.${route.params.topic}.title`) })}
            />
          </Stack.Group>
        </Stack.Navigator>
      </Portal.Host>
    </NavigationContainer>
  );
}

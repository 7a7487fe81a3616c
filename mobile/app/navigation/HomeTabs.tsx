import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon, type IconName } from '@fernlark/mobile/app/components/Icon';
import type { TabParamList } from '@fernlark/mobile/app/routes';
import { FindsScreen } from '@fernlark/mobile/app/screens/finds/FindsScreen';
import { IdentifyScreen } from '@fernlark/mobile/app/screens/identify/IdentifyScreen';
import { MapScreen } from '@fernlark/mobile/app/screens/map/MapScreen';
import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const Tabs = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;
const MAX_LABEL_SCALE = 1.2;

function getTabOptions(title: string, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} color={focused ? 'action' : 'secondaryText'} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="captionLabel"
        color={focused ? 'action' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </AppText>
    ),
  };
}

export function HomeTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="Identify"
        component={IdentifyScreen}
        options={getTabOptions(t('tabs.identify'), 'waveform', 'waveform')}
      />
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={getTabOptions(t('tabs.map'), 'map-outline', 'map')}
      />
      <Tabs.Screen
        name="Finds"
        component={FindsScreen}
        options={getTabOptions(t('tabs.finds'), 'bookmark-outline', 'bookmark')}
      />
    </Tabs.Navigator>
  );
}

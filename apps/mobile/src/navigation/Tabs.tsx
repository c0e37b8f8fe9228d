import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '@/features/home';
import { InsightsScreen } from '@/features/insights';
import { ProgressScreen } from '@/features/progress';
import { SettingsScreen } from '@/features/settings';
import { TransactionsScreen } from '@/features/transactions';
import { useText } from '@/i18n';
import { Icon } from '@/shared/components';
import type { TabName } from '@/shared/routes';
import { TYPE, usePalette, type IconName } from '@/theme';
import { Header } from './Header';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();
const BAR_HEIGHT = 58;
const NARROW_BELOW = 350;

interface TabEntry {
  name: TabName;
  icon: IconName;
  getComponent: () => ComponentType;
}

export const TABS: TabEntry[] = [
  { name: 'Home', icon: 'home', getComponent: () => HomeScreen },
  {
    name: 'Transactions',
    icon: 'list',
    getComponent: () => TransactionsScreen,
  },
  { name: 'Insights', icon: 'bulb', getComponent: () => InsightsScreen },
  { name: 'Settings', icon: 'settings', getComponent: () => SettingsScreen },
  { name: 'Progress', icon: 'trophy', getComponent: () => ProgressScreen },
];

export function Tabs(): ReactNode {
  const { tabs } = useText().common;
  const { tones, hint } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        header: ({ options, route }) => (
          <Header
            title={options.title}
            isWide={route.name === 'Home'}
            right={options.headerRight?.({ canGoBack: false })}
          />
        ),
        // The bar has a fixed height, so its labels keep their size.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: tones.green.ink,
        tabBarInactiveTintColor: hint,
        // Wider than the item's padding allows, so that long names fit a small phone.
        tabBarLabelStyle: [
          TYPE.tag,
          {
            fontSize: isNarrow ? 10 : 11,
            marginHorizontal: -5,
            maxWidth: '120%',
          },
        ],
        tabBarStyle: { height: BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, icon, getComponent }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: tabs[name],
            tabBarAccessibilityLabel: tabs[name],
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color }) => (
              <Icon name={icon} size={22} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

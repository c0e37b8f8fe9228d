import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { PremiumOffer } from '@/features/paywall';
import { WelcomeScreen } from '@/features/welcome';
import { useText } from '@/i18n';
import { Screen, Skeleton } from '@/shared/components';
import type { RouteName, Routes, ScreenEntry } from '@/shared/routes';
import { useIsLoaded, useIsPremium } from '@/store';
import { Header } from './Header';
import { SCREENS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
const ENTRIES = Object.entries(SCREENS) as [
  RouteName,
  ScreenEntry<RouteName>,
][];

function stackHeader({
  options,
  navigation,
  route,
  back,
}: NativeStackHeaderProps): ReactNode {
  const canGoBack = !!back && options.headerBackVisible !== false;
  return (
    <Header
      title={options.title}
      onBack={canGoBack ? navigation.goBack : undefined}
      isModal={options.animation === 'slide_from_bottom'}
      isWide={SCREENS[route.name as RouteName]?.wide}
      right={options.headerRight?.({ canGoBack })}
    />
  );
}

function PremiumGate({ children }: { children: ReactNode }): ReactNode {
  const isLoaded = useIsLoaded();
  if (useIsPremium()) return children;
  return isLoaded ? (
    <PremiumOffer />
  ) : (
    <Screen>
      <Skeleton />
    </Screen>
  );
}

export function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const text = useText();
  return (
    <Stack.Navigator
      screenOptions={{
        header: stackHeader,
        // From iOS 26 a swipe anywhere goes back, which would cancel a scrub along a chart.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen
        name={isSignedIn ? 'Tabs' : 'Welcome'}
        component={isSignedIn ? Tabs : WelcomeScreen}
        options={{ headerShown: false }}
      />
      {ENTRIES.filter(([, entry]) => !entry.signedOut === isSignedIn).map(
        ([name, { getComponent, title, modal, premium }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            layout={
              premium
                ? ({ children }) => <PremiumGate>{children}</PremiumGate>
                : undefined
            }
            options={({ route }) => ({
              title: title(text, route.params),
              // Not a native modal, which would cover toasts and sheets on iOS.
              animation: modal ? 'slide_from_bottom' : 'default',
            })}
          />
        ),
      )}
    </Stack.Navigator>
  );
}

import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { UnlockCelebration } from '@/features/achievements';
import { useNotices } from '@/features/notices';
import { useArrivingFiles } from '@/features/updates';
import { RecoveryCodeScreen } from '@/features/welcome';
import { useText } from '@/i18n';
import { apiEvents } from '@/services/api';
import { navigationRef } from '@/shared/routes';
import { getState, listOf, useStore } from '@/store';
import { usePalette, type Palette } from '@/theme';
import { browserHistory } from './browserHistory';
import { RootStack } from './RootStack';

function navigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {
      primary: palette.tones.green.ink,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.border,
      notification: palette.tones.red.mark,
    },
  };
}

function startOnboarding(): void {
  if (navigationRef.isReady() && listOf(getState(), 'links').length === 0) {
    navigationRef.navigate('LinkAccounts', { onboarding: true });
  }
}

/** What runs beside every screen while a member is signed in. */
function MemberServices(): ReactNode {
  useNotices();
  useArrivingFiles();
  useEffect(
    () =>
      apiEvents.premiumRequired.listen(() => {
        if (navigationRef.isReady()) navigationRef.navigate('Paywall');
      }),
    [],
  );
  return <UnlockCelebration />;
}

export function Navigation(): ReactNode {
  const { appName } = useText().common;
  const palette = usePalette();
  const session = useStore((state) => state.session);
  const hasRecoveryCode = useStore((state) => state.recoveryCode !== null);
  if (hasRecoveryCode) return <RecoveryCodeScreen />;
  return (
    <NavigationContainer
      // One member's screens and history never carry over to the next.
      key={session?.memberId}
      ref={navigationRef}
      theme={navigationTheme(palette)}
      linking={browserHistory}
      documentTitle={{
        formatter: (options) =>
          options?.title ? `${options.title} · ${appName}` : appName,
      }}
      onReady={() => {
        // After the browser has recorded Home, so that its back button leads there.
        if (session?.isNew) setTimeout(startOnboarding);
      }}
    >
      <RootStack isSignedIn={session !== null} />
      {session && <MemberServices />}
    </NavigationContainer>
  );
}

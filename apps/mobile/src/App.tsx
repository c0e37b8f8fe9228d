import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { currentText, useText } from '@/i18n';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { Navigation } from '@/navigation/Navigation';
import { keepInstalled } from '@/services/installation';
import {
  BehindLock,
  BelowTheFold,
  EmptyState,
  PAPER_SETTINGS,
  showToast,
  ToastHost,
} from '@/shared/components';
import { useAppLock } from '@/shared/lock';
import { useRunningStore, useStore } from '@/store';
import {
  FONT_FILES,
  ICON_FONTS,
  PAPER_DARK,
  PAPER_LIGHT,
  watchReducedMotion,
} from '@/theme';

void SplashScreen.preventAutoHideAsync();

function offerUpdate(update: () => void): void {
  const { ready, action } = currentText().common.newVersion;
  showToast(ready, { label: action, onPress: update });
}

/** Mounted with the toasts, so that its offer can be shown. */
function NewVersionWatch(): ReactNode {
  useEffect(() => keepInstalled(offerUpdate), []);
  return null;
}

function useIsDark(): boolean {
  const system = useColorScheme();
  const appearance = useStore((state) => state.preferences.appearance);
  return (appearance === 'system' ? system : appearance) === 'dark';
}

/** A font that fails to load holds nothing up. A browser draws the icons by itself once theirs arrive. */
function useHasFonts(): boolean {
  const hasText = useFonts(FONT_FILES).some(Boolean);
  const hasIcons = useFonts(ICON_FONTS).some(Boolean);
  return hasText && (hasIcons || Platform.OS === 'web');
}

export function App(): ReactNode {
  const { exposed, otherTab } = useText().common;
  const theme = useIsDark() ? PAPER_DARK : PAPER_LIGHT;
  const page = theme.colors.background;
  const hasFonts = useHasFonts();
  const isStarted = useStore((state) => state.isStarted);
  const { isElsewhere, resume } = useRunningStore();
  // A page cannot choose another server, as a phone does on Welcome.
  const isExposed = useStore(
    (state) => Platform.OS === 'web' && state.isStarted && !state.serverAddress,
  );
  const obstacle: ComponentProps<typeof EmptyState> | false = isExposed
    ? { icon: 'lock-open-outline', ...exposed }
    : isElsewhere && {
        icon: 'browsers-outline',
        title: otherTab.title,
        body: otherTab.body,
        action: { label: otherTab.action, onPress: resume },
      };
  const isReady = hasFonts && (isStarted || !!obstacle);

  useAppLock();
  useEffect(() => watchReducedMotion(), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <View style={[styles.app, { backgroundColor: page }]}>
          <BehindLock>
            {obstacle ? (
              <EmptyState {...obstacle} />
            ) : (
              <CrashBoundary>
                <Navigation />
              </CrashBoundary>
            )}
            <BelowTheFold>
              <ToastHost />
              <NewVersionWatch />
            </BelowTheFold>
          </BehindLock>
        </View>
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});

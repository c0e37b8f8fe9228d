import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { Navigation } from '@/navigation/Navigation';
import { addressProblem, API_ADDRESS } from '@/services/api';
import { EmptyState, PAPER_SETTINGS, ToastHost } from '@/shared/components';
import { useRunningStore, useStore } from '@/store';
import { FONT_FILES, PAPER_DARK, PAPER_LIGHT } from '@/theme';

void SplashScreen.preventAutoHideAsync();

const ADDRESS_PROBLEM = addressProblem(API_ADDRESS, !__DEV__);

function useIsDark(): boolean {
  const system = useColorScheme();
  const appearance = useStore((state) => state.preferences.appearance);
  return (appearance === 'system' ? system : appearance) === 'dark';
}

export function App(): ReactNode {
  const { address, otherTab } = useText().common;
  const theme = useIsDark() ? PAPER_DARK : PAPER_LIGHT;
  const page = theme.colors.background;
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isStarted = useStore((state) => state.isStarted);
  const { isElsewhere, resume } = useRunningStore(!ADDRESS_PROBLEM);
  const obstacle: ComponentProps<typeof EmptyState> | false = ADDRESS_PROBLEM
    ? {
        icon: 'lock-open-outline',
        title: address.title,
        body: address[ADDRESS_PROBLEM],
      }
    : isElsewhere && {
        icon: 'browsers-outline',
        title: otherTab.title,
        body: otherTab.body,
        action: { label: otherTab.action, onPress: resume },
      };
  const isReady = (hasFonts || !!fontError) && (isStarted || !!obstacle);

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
          {obstacle ? (
            <EmptyState {...obstacle} />
          ) : (
            <CrashBoundary>
              <Navigation />
            </CrashBoundary>
          )}
          <ToastHost />
        </View>
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, justifyContent: 'center' },
});

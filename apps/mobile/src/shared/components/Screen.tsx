import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sync } from '@/store';
import { SPACE, usePalette, WIDTH } from '@/theme';
import { Divider, Stack } from './Layout';
import { SyncStatus } from './SyncStatus';

/** Props for a list or a `RefreshControl`: pulling down syncs. */
export function usePullToSync(): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void sync().then(() => setRefreshing(false));
    },
  };
}

interface ScreenFrameProps {
  children: ReactNode;
  /** False when the child is a list that scrolls by itself. It then gets no bottom padding. */
  scroll?: boolean;
  /** Up to 1200 wide in place of 600. */
  wide?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  refreshable?: boolean;
  gap?: number;
}

/** Every screen's frame: safe area, gutters, width, scrolling, pull to refresh and the offline notice. */
export function Screen({
  children,
  scroll = true,
  wide,
  footer,
  refreshable = true,
  gap = SPACE.md,
}: ScreenFrameProps): ReactNode {
  const { page, tones } = usePalette();
  const { left, right, bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const pull = usePullToSync();
  const column = [
    styles.column,
    { maxWidth: wide ? WIDTH.wide : WIDTH.narrow },
  ];
  const homeBar = isInTab ? 0 : bottom;
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: page, paddingLeft: left, paddingRight: right },
      ]}
    >
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={
            refreshable ? (
              <RefreshControl {...pull} tintColor={tones.green.mark} />
            ) : undefined
          }
          contentContainerStyle={[
            column,
            { gap, paddingBottom: SPACE.lg + (footer ? 0 : homeBar) },
          ]}
        >
          <SyncStatus />
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            styles.fill,
            column,
            { gap, paddingBottom: footer ? 0 : homeBar },
          ]}
        >
          <SyncStatus />
          {children}
        </View>
      )}
      {footer && (
        <>
          <Divider />
          <Stack
            style={[styles.column, styles.footer, { marginBottom: homeBar }]}
          >
            {footer}
          </Stack>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
  },
  footer: { maxWidth: WIDTH.narrow, paddingTop: 12, paddingBottom: 12 },
});

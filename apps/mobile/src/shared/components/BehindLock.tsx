import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { expireSession, useStore } from '@/store';
import { usePalette } from '@/theme';
import { unlock } from '../lock';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function Cover(): ReactNode {
  const { lock: text } = useText().common;
  const { page } = usePalette();
  const isLocked = useStore((state) => state.lock === 'locked');
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: page }]}
      contentContainerStyle={styles.centre}
    >
      {isLocked && (
        <>
          <EmptyState
            icon="lock-closed-outline"
            tone="green"
            title={text.title}
            action={{ label: text.unlock, onPress: unlock }}
          />
          <Button
            kind="text"
            label={text.usePassword}
            onPress={expireSession}
          />
        </>
      )}
    </ScrollView>
  );
}

/**
 * Covers its children while the app is locked. They stay mounted, so that nothing typed is lost.
 * A sheet is a window above the app's, and has its own.
 */
export function BehindLock({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useStore(
    ({ session, lock }) =>
      !!session && (lock === 'covered' || lock === 'locked'),
  );
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered || undefined}
        style={styles.content}
      >
        {children}
      </View>
      {isCovered && <Cover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  centre: { flexGrow: 1, justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  CopyButton,
  EmptyState,
  Screen,
} from '@/shared/components';
import { dismissRecoveryCode, useStore } from '@/store';

export function RecoveryCodeScreen(): ReactNode {
  const { recovery } = useText().welcome;
  const code = useStore((state) => state.recoveryCode) ?? '';
  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      <Screen
        refreshable={false}
        footer={<Button label={recovery.saved} onPress={dismissRecoveryCode} />}
      >
        <EmptyState
          icon="key-outline"
          tone="green"
          title={recovery.title}
          body={recovery.body}
        />
        <Card tone="green">
          <AppText variant="caption" centered>
            {recovery.caption}
          </AppText>
          <AppText
            testID="recovery-code"
            variant="title"
            centered
            selectable
            style={styles.code}
          >
            {code}
          </AppText>
          <CopyButton code={code} />
        </Card>
        <AppText variant="small" centered>
          {recovery.advice}
        </AppText>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  code: { letterSpacing: 0.5, fontVariant: ['tabular-nums'] },
});

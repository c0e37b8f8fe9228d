import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  CopyButton,
  EmptyState,
  Screen,
} from '@/shared/components';

export function RecoveryCode({
  code,
  onSaved,
}: {
  code: string;
  onSaved: () => void;
}): ReactNode {
  const { recovery } = useText().welcome;
  return (
    <Screen
      refreshable={false}
      footer={<Button label={recovery.saved} onPress={onSaved} />}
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
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 0.5, fontVariant: ['tabular-nums'] },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import { AppText, Card, CopyButton } from '@/shared/components';
import { useView } from '@/store';
import { SPACE } from '@/theme';

export function OwnCode(): ReactNode {
  const { personality } = useText();
  const code = useView('user')?.friendCode;
  if (!code) return null;
  return (
    <Card tone="green" style={styles.card}>
      <AppText variant="caption" centered>
        {personality.friends.yourCode}
      </AppText>
      <AppText variant="headline" centered selectable style={styles.code}>
        {code}
      </AppText>
      <CopyButton code={code} />
      <AppText variant="small" color="secondary" centered>
        {personality.friends.shared}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  code: { letterSpacing: 3 },
});

import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import { AppText, Button, Card } from '@/shared/components';
import { useView } from '@/store';
import { SPACE } from '@/theme';

export function OwnCode(): ReactNode {
  const { personality, welcome } = useText();
  const code = useView('user')?.friendCode;
  const [isCopied, setIsCopied] = useState(false);
  if (!code) return null;
  return (
    <Card tone="green" style={styles.card}>
      <AppText variant="caption" centered>
        {personality.friends.yourCode}
      </AppText>
      <AppText variant="headline" centered selectable style={styles.code}>
        {code}
      </AppText>
      <Button
        kind="text"
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? welcome.recovery.copied : welcome.recovery.copy}
        onPress={() => void setStringAsync(code).then(setIsCopied)}
      />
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

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { dismissRecoveryCode, useStore } from '@/store';
import { RecoveryCode } from '../components/RecoveryCode';

export function RecoveryCodeScreen(): ReactNode {
  const code = useStore((state) => state.recoveryCode) ?? '';
  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      <RecoveryCode code={code} onSaved={dismissRecoveryCode} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, type Look } from '@/theme';
import { AppText, Card, Icon, Row } from '../components';

export const MONEY_IN: Look = { icon: 'arrow-down', tone: 'green' };
export const MONEY_OUT: Look = { icon: 'arrow-up', tone: 'neutral' };

interface Tile extends Look {
  label: string;
  amount: string;
  onPress: () => void;
}

/** Tinted totals side by side, and one under the other when an amount is long. */
export function FigureTiles({ tiles }: { tiles: readonly Tile[] }): ReactNode {
  return (
    <Row wrap align="stretch">
      {tiles.map(({ label, amount, icon, tone, onPress }) => (
        <Card
          key={label}
          tone={tone}
          label={`${label}: ${amount}`}
          onPress={onPress}
          style={styles.tile}
        >
          <Row gap={4}>
            <Icon name={icon} tone={tone} size={14} />
            <AppText variant="caption">{label}</AppText>
          </Row>
          <AppText variant="figure" color={tone === 'neutral' ? 'text' : tone}>
            {amount}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '45%', gap: 4, borderRadius: RADIUS.panel },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row, Stack } from '../components';

interface FigureRowProps {
  figures: readonly { caption: string; value: string }[];
  small?: boolean;
}

/** Captioned figures two to a line, or one under the other when they are long. */
export function FigureRow({ figures, small }: FigureRowProps): ReactNode {
  return (
    <Row wrap gap={12}>
      {figures.map(({ caption, value }) => (
        <Stack
          key={caption + value}
          gap={2}
          accessible
          aria-label={`${caption}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="caption">{caption}</AppText>
          <AppText variant={small ? 'amount' : 'figure'}>{value}</AppText>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '45%', flexShrink: 1 },
});

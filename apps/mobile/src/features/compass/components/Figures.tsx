import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Stack } from '@/shared/components';
import { usePalette, type IconName } from '@/theme';

export interface Figure {
  label: string;
  value: string;
  icon?: IconName;
}

interface FiguresProps {
  figures: readonly Figure[];
  centered?: boolean;
}

/** Captioned amounts side by side, which wrap when they are long. */
export function Figures({ figures, centered }: FiguresProps): ReactNode {
  const { secondary } = usePalette();
  return (
    <Row wrap align="flex-start">
      {figures.map(({ label, value, icon }) => (
        <Stack
          key={label}
          gap={2}
          align={centered ? 'center' : 'flex-start'}
          style={styles.figure}
        >
          <Row gap={2}>
            {icon && <Icon name={icon} size={13} color={secondary} />}
            <AppText variant="tag" color="hint">
              {label}
            </AppText>
          </Row>
          <AppText variant="amount">{value}</AppText>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: 76 } });

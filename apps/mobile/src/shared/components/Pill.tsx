import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, usePalette, type IconName, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status. For something to tap, use `Chip`. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const { ink, wash } = usePalette().tones[tone];
  return (
    <Row gap={0} style={styles.holder}>
      <Row gap={SPACE.xs} style={[styles.pill, { backgroundColor: wash }]}>
        {icon && <Icon name={icon} size={13} color={ink} />}
        <AppText variant="tag" color={tone} style={styles.holder}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  holder: { flexShrink: 1 },
  pill: {
    flexShrink: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
  },
});

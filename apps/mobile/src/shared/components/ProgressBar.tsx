import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, translucent, usePalette, type Tone } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** What is being measured, for a screen reader. */
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  value,
  label,
  tone = 'green',
  height = 6,
}: ProgressBarProps): ReactNode {
  const { tones } = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const shape = { height, borderRadius: RADIUS.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        shape,
        { backgroundColor: translucent(tones.neutral.mark, 0.18) },
      ]}
    >
      <View
        style={[
          shape,
          { width: `${percent}%`, backgroundColor: tones[tone].mark },
        ]}
      />
    </View>
  );
}

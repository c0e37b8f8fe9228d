import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette, type Tone } from '@/theme';

const SIZE = 168;
const THICKNESS = 20;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;

interface RingProps {
  /** Clockwise from the top. Whatever they leave is grey. */
  slices: readonly { share: number; tone: Tone }[];
  /** For the middle. */
  children: ReactNode;
}

/** Decorative: the rows beneath it say the same in words. */
export function Ring({ slices, children }: RingProps): ReactNode {
  const { border, tones } = usePalette();
  const startOf = (index: number): number =>
    slices.slice(0, index).reduce((sum, { share }) => sum + share, 0);
  const arcs = [
    ...slices.map(({ share, tone }) => ({ share, color: tones[tone].mark })),
    { share: 1 - startOf(slices.length), color: border },
  ];
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.picture}>
        {arcs.map(({ share, color }, index) => (
          <Circle
            key={index}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={THICKNESS}
            strokeDasharray={[Math.max(0, share * AROUND - GAP), AROUND]}
            transform={`rotate(${startOf(index) * 360 - 90} ${SIZE / 2} ${SIZE / 2})`}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: THICKNESS + 8,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  picture: { position: 'absolute', top: 0, left: 0 },
});

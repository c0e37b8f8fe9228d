import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useText } from '@/i18n';
import { RADIUS, SPACE, usePalette, useReducedMotion } from '@/theme';

const PULSE_MS = 900;

/** Grey blocks of the given heights, standing where cards will be. */
export function Skeleton({
  heights = [160, 96, 96],
}: {
  heights?: readonly number[];
}): ReactNode {
  const { common } = useText();
  const { muted } = usePalette();
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isStill) return undefined;
    const fades = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    // Most answers come before it would be seen to start.
    const timer = setTimeout(pulse.start, PULSE_MS);
    return () => {
      clearTimeout(timer);
      pulse.stop();
    };
  }, [opacity, isStill]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={common.loading}
      style={{ gap: SPACE.md, opacity }}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: RADIUS.card, backgroundColor: muted }}
        />
      ))}
    </Animated.View>
  );
}

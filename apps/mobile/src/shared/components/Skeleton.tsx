import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useText } from '@/i18n';
import { RADIUS, SPACE, usePalette } from '@/theme';

const PULSE_MS = 900;

/** Grey blocks of the given heights, standing where cards will be. */
export function Skeleton({
  heights = [160, 96, 96],
}: {
  heights?: readonly number[];
}): ReactNode {
  const { common } = useText();
  const { muted } = usePalette();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={common.loading}
      style={[{ gap: SPACE.md }, pulse]}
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

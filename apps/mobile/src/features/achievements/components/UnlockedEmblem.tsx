import type { AchievementRecord } from '@finance-habit/contract';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { FADE_MS, usePalette } from '@/theme';
import { ARTWORK } from '../emblems/artwork';
import { Emblem } from '../emblems/Emblem';
import { around, circle, rays } from '../emblems/geometry';
import { fullName } from '../useBadges';

const TURN_MS = 90;
const SPRING = { damping: 11, stiffness: 140, mass: 1 };
const SPARK_ROOM = 1.3;
const STREAKS = rays(
  Array.from({ length: 12 }, (_, index) => index * 30),
  68,
  76,
);
const DOTS = around(12, [72], 15)
  .map(([x, y]) => circle(x, y, 1.6))
  .join('');

interface UnlockedEmblemProps {
  badge: AchievementRecord;
  size: number;
  /** Its place in a row whose emblems arrive one after another. */
  turn?: number;
  withSparks?: boolean;
}

/** Springs into place once the sheet has risen. With reduced motion it is simply there. */
export function UnlockedEmblem({
  badge,
  size,
  turn = 0,
  withSparks,
}: UnlockedEmblemProps): ReactNode {
  const { mark } = usePalette().tones[ARTWORK[badge.family].tone];
  const arrival = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    arrival.set(withDelay(FADE_MS + turn * TURN_MS, withSpring(1, SPRING)));
  }, [arrival, turn]);
  const arriving = useAnimatedStyle(() => ({
    opacity: Math.min(1, arrival.get() * 2),
    transform: [
      { scale: 0.4 + 0.6 * arrival.get() },
      { rotate: `${(arrival.get() - 1) * 24}deg` },
    ],
  }));
  const side = withSparks ? size * SPARK_ROOM : size;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={fullName(badge)}
      style={[styles.stage, { width: side, height: side }, arriving]}
    >
      {withSparks && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={side} height={side} viewBox="-80 -80 160 160">
            <Path
              d={STREAKS}
              stroke={mark}
              strokeWidth={2.4}
              strokeLinecap="round"
            />
            <Path d={DOTS} fill={mark} fillOpacity={0.5} />
          </Svg>
        </View>
      )}
      <Emblem badge={badge} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
});

import type { AchievementRecord } from '@finance-habit/contract';
import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FADE_MS, usePalette } from '@/theme';
import { ARTWORK } from '../emblems/artwork';
import { Emblem } from '../emblems/Emblem';
import { around, circle, rays } from '../emblems/geometry';
import { fullName } from '../useBadges';
import type { ArrivalProps } from './Arrival';

// Reanimated is a fifth of the web build, so it comes only now. Offline, the emblem may have to do without.
const Arrival = lazy(() =>
  import('./Arrival').then(
    (loaded) => ({ default: loaded.Arrival }),
    () => ({ default: ({ children }: ArrivalProps) => children }),
  ),
);

const TURN_MS = 90;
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
  const side = withSparks ? size * SPARK_ROOM : size;
  return (
    <View
      accessible
      role="img"
      aria-label={fullName(badge)}
      style={{ width: side, height: side }}
    >
      <Suspense>
        <Arrival delay={FADE_MS + turn * TURN_MS}>
          <View style={[styles.stage, { width: side, height: side }]}>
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
          </View>
        </Arrival>
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
});

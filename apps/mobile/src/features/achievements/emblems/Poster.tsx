import type { AchievementRecord } from '@finance-habit/contract';
import type { ReactNode, Ref } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { DARK, FONT } from '@/theme';
import { fullName } from '../useBadges';
import { ARTWORK } from './artwork';
import { Medal } from './Emblem';
import { around, circle } from './geometry';

const SIDE = 280;
const DOTS = around(24, [84])
  .map(([x, y]) => circle(x, y, 1))
  .join('');
/** A drawing cannot wrap its text, so lines are broken at the last space that fits. */
const LINES = /\S.{0,37}(?=\s|$)/g;

// A picture saved by a browser cannot load the app's font.
const FACES = Platform.select<Record<'title' | 'body', object>>({
  web: {
    title: { fontFamily: 'system-ui, sans-serif', fontWeight: '600' },
    body: { fontFamily: 'system-ui, sans-serif' },
  },
  default: {
    title: { fontFamily: FONT.semibold },
    body: { fontFamily: FONT.regular },
  },
});

interface PosterProps {
  badge: AchievementRecord;
  signature: string;
  ref: Ref<Svg>;
}

/** The picture that is shared: the medal, its name and its claim. */
export function Poster({ badge, signature, ref }: PosterProps): ReactNode {
  const { mark, ink } = DARK.tones[ARTWORK[badge.family].tone];
  const name = fullName(badge);
  return (
    <Svg
      ref={ref}
      width={SIDE}
      height={SIDE}
      viewBox={`0 0 ${SIDE} ${SIDE}`}
      role="img"
      aria-label={`${name}. ${badge.claim}`}
    >
      <Rect width={SIDE} height={SIDE} fill={DARK.card} />
      <G transform={`translate(${SIDE / 2} 98)`}>
        {[96, 136, 184].map((radius) => (
          <Circle key={radius} r={radius} fill={mark} fillOpacity={0.04} />
        ))}
        <Path d={DOTS} fill={mark} fillOpacity={0.5} />
        <G transform="scale(1.2)">
          <Medal badge={badge} palette={DARK} />
        </G>
        <G textAnchor="middle">
          <Text {...FACES.title} y={110} fontSize={16} fill={DARK.emblem}>
            {name}
          </Text>
          {badge.claim.match(LINES)?.map((line, index) => (
            <Text
              {...FACES.body}
              key={line}
              y={129 + 15 * index}
              fontSize={11}
              fill={DARK.text}
            >
              {line}
            </Text>
          ))}
          <Text {...FACES.title} y={168} fontSize={10} fill={ink}>
            {signature}
          </Text>
        </G>
      </G>
    </Svg>
  );
}

import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { DARK, LIGHT } from '@/theme';
import { around, leaf, polar, rays, rounded } from './geometry';

const LAUREL = [144, 130, 116, 102, 88]
  .flatMap((angle) => [angle, -angle])
  .map((angle) => {
    const ahead = angle - Math.sign(angle) * 15;
    const stem = polar(50, angle);
    return (
      leaf(stem, polar(59, ahead + Math.sign(angle) * 3), 5) +
      leaf(stem, polar(48.5, ahead), 4.5)
    );
  })
  .join('');
const RAYS = rays([-60, -48, -36, -24, 24, 36, 48, 60], 51, 57);
const CROWN = rounded(
  [
    [-11, -42],
    [-15, -57],
    [-6, -51],
    [0, -61],
    [6, -51],
    [15, -57],
    [11, -42],
  ],
  1,
);
const STAR = rounded(around(5, [6, 2.8]), 0.4);
const STAR_GAP = 12;

/** What a tier adds behind the frame: laurels from the second, and rays from the third. */
export function Honours({
  level,
  color,
}: {
  level: number;
  color: string;
}): ReactNode {
  return (
    <>
      {level >= 2 && <Path d={LAUREL} fill={color} />}
      {level >= 3 && (
        <Path d={RAYS} stroke={color} strokeWidth={3} strokeLinecap="round" />
      )}
    </>
  );
}

export function Crown(): ReactNode {
  return (
    <Path
      d={CROWN}
      fill={DARK.tones.amber.ink}
      stroke={LIGHT.tones.amber.mark}
      strokeWidth={1.6}
      strokeLinejoin="round"
    />
  );
}

interface RankProps {
  level: number;
  fill: string;
  ink: string;
  edge: string;
}

/** One star for each tier, on a ribbon over the frame's foot. */
export function Rank({ level, fill, ink, edge }: RankProps): ReactNode {
  const width = level * STAR_GAP + 9;
  return (
    <G transform="translate(0 46)">
      <Rect
        x={-width / 2}
        y={-9}
        width={width}
        height={18}
        rx={9}
        fill={fill}
        stroke={edge}
        strokeWidth={2}
      />
      {Array.from({ length: level }, (_, index) => (
        <Path
          key={index}
          d={STAR}
          fill={ink}
          transform={`translate(${(index - (level - 1) / 2) * STAR_GAP} 0.4)`}
        />
      ))}
    </G>
  );
}

import type { BadgeRecord } from '@finance-habit/contract';
import { useId, type ReactNode } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { DARK, LIGHT, usePalette, type Palette } from '@/theme';
import { ARTWORK, type Artwork } from './artwork';
import { Crown, Honours, Rank } from './TierMarks';

type Subject = Pick<BadgeRecord, 'family' | 'level' | 'levels'>;

const RING_RADIUS = 57;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const CROWNED_LEVEL = 4;

interface EmblemProps {
  badge: Subject & { share?: number };
  size: number;
}

/** A badge with a `share` is locked, and wears a ring that shows it. Whatever holds the emblem carries its label. */
export function Emblem({ badge, size }: EmblemProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="-62 -62 124 124" aria-hidden>
      {badge.share === undefined ? (
        <Medal badge={badge} palette={palette} />
      ) : (
        <Outline badge={badge} share={badge.share} palette={palette} />
      )}
    </Svg>
  );
}

interface DrawingProps {
  badge: Subject;
  palette: Palette;
}

/** The medal keeps its colours in light and dark, as a real one would. */
export function Medal({ badge, palette }: DrawingProps): ReactNode {
  const art = ARTWORK[badge.family];
  const deep = LIGHT.tones[art.tone];
  const bright = DARK.tones[art.tone];
  const { mark, accent } = palette.tones[art.tone];
  const id = `medal${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}rim`} x1="0" y1="0" x2="0.6" y2="1">
          <Stop offset="0" stopColor={bright.ink} />
          <Stop offset="1" stopColor={bright.mark} />
        </LinearGradient>
        <LinearGradient id={`${id}face`} x1="0" y1="0" x2="0.6" y2="1">
          <Stop offset="0" stopColor={bright.mark} />
          <Stop offset="0.45" stopColor={deep.mark} />
          <Stop offset="1" stopColor={deep.ink} />
        </LinearGradient>
      </Defs>
      <Circle
        r={61}
        fill={accent}
        fillOpacity={0.08}
        stroke={accent}
        strokeOpacity={0.17}
      />
      <Honours level={badge.level} color={mark} />
      <Path d={art.frame} fill={deep.ink} transform="translate(0 2.5)" />
      <Path d={art.frame} fill={`url(#${id}rim)`} />
      <Path
        d={art.frame}
        fill={`url(#${id}face)`}
        stroke={deep.ink}
        strokeOpacity={0.6}
        strokeWidth={1.2}
        transform="scale(0.88)"
      />
      <G transform="translate(0 1.6)" opacity={0.45}>
        <Picture art={art} ink={bright.wash} ground={bright.wash} />
      </G>
      <Picture art={art} ink={palette.emblem} ground={deep.ink} />
      {badge.level >= CROWNED_LEVEL && <Crown />}
      {badge.levels > 1 && (
        <Rank
          level={badge.level}
          fill={bright.wash}
          ink={deep.wash}
          edge={bright.mark}
        />
      )}
    </>
  );
}

function Outline({
  badge,
  share,
  palette,
}: DrawingProps & { share: number }): ReactNode {
  const art = ARTWORK[badge.family];
  const { muted, card, border, tones } = palette;
  const ink = tones[share > 0 ? art.tone : 'neutral'].mark;
  return (
    <>
      <Circle r={RING_RADIUS} fill="none" stroke={muted} strokeWidth={5} />
      {share > 0 && (
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={ink}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
          transform="rotate(-90)"
        />
      )}
      <Path
        d={art.frame}
        fill={ink}
        fillOpacity={0.08}
        stroke={ink}
        strokeOpacity={0.55}
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
      <Picture art={art} ink={ink} ground={card} />
      {badge.levels > 1 && (
        <Rank level={badge.level} fill={card} ink={ink} edge={border} />
      )}
    </>
  );
}

interface PictureProps {
  art: Artwork;
  ink: string;
  ground: string;
}

function Picture({ art, ink, ground }: PictureProps): ReactNode {
  return (
    <G strokeLinecap="round" strokeLinejoin="round" fill="none">
      {art.soft && <Path d={art.soft} fill={ink} fillOpacity={0.6} />}
      {art.line && <Path d={art.line} stroke={ink} strokeWidth={4.5} />}
      {art.solid && <Path d={art.solid} fill={ink} />}
      {art.engraved && (
        <Path d={art.engraved} stroke={ground} strokeWidth={2.8} />
      )}
    </G>
  );
}

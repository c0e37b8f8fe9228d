import type { ReactNode } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { usePalette, type Tone } from '@/theme';
import { AppText, Row } from '../components';
import { BAND_OPACITY, STROKES } from './marks';

export interface LegendItem {
  label: string;
  tone: Tone;
  mark: keyof typeof STROKES | 'band' | 'bar' | 'dot' | 'ring';
}

export function ChartLegend({
  items,
}: {
  items: readonly LegendItem[];
}): ReactNode {
  return (
    <Row wrap aria-hidden style={{ columnGap: 14, rowGap: 4 }}>
      {items.map((item) => (
        <Row key={item.label} gap={6}>
          <Swatch {...item} />
          <AppText variant="tag" color="hint">
            {item.label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

function Swatch({ tone, mark }: LegendItem): ReactNode {
  const color = usePalette().tones[tone].mark;
  if (mark === 'dot' || mark === 'ring') {
    const fill = mark === 'dot' ? color : 'none';
    return (
      <Svg width={10} height={10}>
        <Circle
          cx={5}
          cy={5}
          r={3.25}
          fill={fill}
          stroke={color}
          strokeWidth={1.5}
        />
      </Svg>
    );
  }
  if (mark === 'band' || mark === 'bar') {
    const opacity = mark === 'band' ? 1.5 * BAND_OPACITY : 1;
    return (
      <Svg width={10} height={10}>
        <Rect width={10} height={10} rx={3} fill={color} opacity={opacity} />
      </Svg>
    );
  }
  return (
    <Svg width={18} height={10}>
      <Line
        x1={1.5}
        x2={16.5}
        y1={5}
        y2={5}
        stroke={color}
        strokeLinecap="round"
        {...STROKES[mark]}
      />
    </Svg>
  );
}

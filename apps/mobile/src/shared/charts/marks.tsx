import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette, type Tone } from '@/theme';
import { usePlot } from './plot';
import { runsOf, type Values } from './scale';

export const STROKES = {
  solid: { strokeWidth: 2.5 },
  thin: { strokeWidth: 1.25 },
  dashed: { strokeWidth: 2, strokeDasharray: [5, 5] },
  dotted: { strokeWidth: 2, strokeDasharray: [0.1, 4.5] },
};
export const BAND_OPACITY = 0.16;

const BAR_SHARE = 0.7;
const WIDEST_BAR = 28;
const LEAST_BAR = 1.5;

interface LineProps {
  values: Values;
  tone: Tone;
  stroke?: keyof typeof STROKES;
  /** Puts a dot on the selected position. */
  tracked?: boolean;
}

export function ChartLine({
  values,
  tone,
  stroke = 'solid',
  tracked,
}: LineProps): ReactNode {
  const plot = usePlot();
  const { mark } = usePalette().tones[tone];
  // Repeating the first point lets a run of one show as a dot.
  const path = runsOf(values, plot).map((run) => `M${run[0]}L${run.join('L')}`);
  const value = values[plot.selected] ?? null;
  return (
    <>
      <Path
        d={path.join('')}
        fill="none"
        stroke={mark}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...STROKES[stroke]}
      />
      {tracked && value !== null && (
        <ChartDot
          index={plot.selected}
          value={value}
          tone={tone}
          radius={5.5}
        />
      )}
    </>
  );
}

interface BandProps {
  /** Null where `high` is. */
  low: Values;
  high: Values;
  tone: Tone;
}

export function ChartBand({ low, high, tone }: BandProps): ReactNode {
  const plot = usePlot();
  const { mark } = usePalette().tones[tone];
  const lower = runsOf(low, plot);
  const path = runsOf(high, plot).map(
    (run, index) =>
      `M${[...run, ...(lower[index] ?? []).reverse()].join('L')}Z`,
  );
  return <Path d={path.join('')} fill={mark} fillOpacity={BAND_OPACITY} />;
}

interface BarsProps {
  values: Values;
  tone: Tone | ((index: number) => Tone);
  /** For bars side by side: this one's place from 0, and how many there are. */
  slot?: [place: number, of: number];
}

export function ChartBars({
  values,
  tone,
  slot: [place, of] = [0, 1],
}: BarsProps): ReactNode {
  const { x, y, step, base } = usePlot();
  const { tones } = usePalette();
  const width = Math.min(WIDEST_BAR, (step * BAR_SHARE) / of);
  return values.map((value, index) =>
    value ? (
      <Rect
        key={index}
        x={x(index) + (place - of / 2) * width + 0.5}
        y={Math.min(y(value), value > 0 ? base - LEAST_BAR : base)}
        width={Math.max(1, width - 1)}
        height={Math.max(LEAST_BAR, Math.abs(y(value) - base))}
        rx={Math.min(3, width / 3)}
        fill={tones[typeof tone === 'string' ? tone : tone(index)].mark}
      />
    ) : null,
  );
}

interface DotProps {
  index: number;
  value: number;
  tone: Tone;
  hollow?: boolean;
  radius?: number;
}

export function ChartDot({
  index,
  value,
  tone,
  hollow,
  radius = 4,
}: DotProps): ReactNode {
  const { x, y } = usePlot();
  const { card, tones } = usePalette();
  const { mark } = tones[tone];
  return (
    <Circle
      cx={x(index)}
      cy={y(value)}
      r={hollow ? radius - 0.75 : radius}
      fill={hollow ? card : mark}
      stroke={hollow ? mark : card}
      strokeWidth={1.5}
    />
  );
}

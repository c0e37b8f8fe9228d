import { clamp } from '@finance-habit/core/money';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { usePalette } from '@/theme';
import { AppText, Stack } from '../components';
import { Axes, widthOf } from './Axes';
import { PlotContext, type ScrubbedPlot } from './plot';
import { extentOf, type Values } from './scale';
import { useScrub } from './useScrub';

const TOP = 10;
const BOTTOM = 22;
const RIGHT = 6;

interface ChartProps {
  /** What the chart shows, for a screen reader. */
  label: string;
  /** One for each position. Those that don't fit are left out. */
  xLabels: readonly string[];
  yLabel: (value: number) => string;
  /** Everything that is drawn, which sets the vertical scale. */
  series: readonly Values[];
  /** The values at one position, in words. Spoken, and shown unless there is a `readout`. */
  describe: (index: number) => string;
  readout?: (index: number) => ReactNode;
  /** Selected until the member scrubs. The last position by default. */
  initial?: number;
  /** Gives each position a column of its own. */
  bars?: boolean;
  /** False lets the scale start above zero. */
  fromZero?: boolean;
  height?: number;
  /** Marks, such as `ChartLine`. Later ones are drawn on top. */
  children: ReactNode;
}

/** Axes and scrubbing around any marks. */
export function Chart({
  label,
  xLabels,
  yLabel,
  series,
  describe,
  readout,
  initial = Infinity,
  bars = false,
  fromZero = true,
  height = 200,
  children,
}: ChartProps): ReactNode {
  const { inputBorder, muted } = usePalette();
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState<number>();
  const last = xLabels.length - 1;
  const selected = clamp(chosen ?? initial, 0, last);

  const values = series.flat().filter((value) => value !== null);
  if (fromZero || values.length === 0) values.push(0);
  const { lowest, highest, ticks } = extentOf(
    Math.min(...values),
    Math.max(...values),
  );
  const left = widthOf(ticks.map(yLabel));
  const step = (width - left - RIGHT) / (bars ? last + 1 : Math.max(1, last));
  const start = left + (bars ? step / 2 : 0);
  const tall = height - TOP - BOTTOM;
  const y = (value: number): number =>
    TOP + (tall * (highest - value)) / (highest - lowest);
  const plot: ScrubbedPlot = {
    x: (index) => start + index * step,
    y,
    step,
    base: y(clamp(0, lowest, highest)),
    selected,
  };
  const choose = (index: number): void => setChosen(clamp(index, 0, last));
  const scrub = useScrub({
    onTouch: (x) => choose(Math.round((x - start) / step)),
    onMove: (positions) => choose(selected + positions),
  });
  if (last < 0) return null;

  const at = plot.x(selected);
  return (
    <Stack>
      {readout?.(selected) ?? (
        <AppText variant="small" color="secondary" aria-hidden>
          {describe(selected)}
        </AppText>
      )}
      <View
        {...scrub}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={selected}
        aria-valuetext={describe(selected)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        <View aria-hidden style={styles.picture}>
          {width > 0 && (
            <Svg width={width} height={height}>
              <PlotContext value={plot}>
                {bars ? (
                  <Rect
                    x={at - step / 2}
                    y={TOP}
                    width={step}
                    height={tall}
                    rx={6}
                    fill={muted}
                  />
                ) : (
                  <Line
                    x1={at}
                    x2={at}
                    y1={TOP}
                    y2={TOP + tall}
                    stroke={inputBorder}
                  />
                )}
                <Axes {...{ left, width, height, ticks, xLabels, yLabel }} />
                {children}
              </PlotContext>
            </Svg>
          )}
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});

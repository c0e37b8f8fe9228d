import type { ReactNode } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { FONT, usePalette } from '@/theme';
import { usePlot } from './plot';
import { labelledIndexes } from './scale';

const LABEL_SIZE = 11;
const LABEL_GAP = 6;

/** Room for the longest of `labels`. SVG text cannot be measured before it is drawn. */
export function widthOf(labels: readonly string[]): number {
  const longest = Math.max(...labels.map(({ length }) => length));
  return longest * LABEL_SIZE * 0.62 + LABEL_GAP;
}

interface AxesProps {
  left: number;
  width: number;
  height: number;
  ticks: readonly number[];
  yLabel: (value: number) => string;
  xLabels: readonly string[];
}

export function Axes(props: AxesProps): ReactNode {
  const { left, width, height, ticks, yLabel, xLabels } = props;
  const { x, y } = usePlot();
  const { border, hint } = usePalette();
  const type = { fill: hint, fontSize: LABEL_SIZE, fontFamily: FONT.regular };
  const room = widthOf(xLabels);
  const fitting = Math.floor((width - left) / (room + LABEL_GAP));
  return (
    <>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={left}
            x2={width}
            y1={y(tick)}
            y2={y(tick)}
            stroke={border}
            strokeOpacity={tick === 0 ? 1 : 0.45}
          />
          <Text {...type} x={left - LABEL_GAP} y={y(tick) + 4} textAnchor="end">
            {yLabel(tick)}
          </Text>
        </G>
      ))}
      {labelledIndexes(xLabels.length, fitting).map((index) => {
        const half = room / 2 - LABEL_GAP;
        const isAtStart = x(index) - half < 0;
        const isAtEnd = x(index) + half > width;
        return (
          <Text
            {...type}
            key={index}
            x={isAtEnd ? width : isAtStart ? 0 : x(index)}
            y={height - 4}
            textAnchor={isAtEnd ? 'end' : isAtStart ? 'start' : 'middle'}
          >
            {xLabels[index]}
          </Text>
        );
      })}
    </>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Swing } from '@/shared/components';
import { DIAL_END } from '../dialScale';

interface NeedleProps {
  angle: number;
  /** The dial's diameter. */
  size: number;
  /** The needle pointing straight up, around the dial's centre. */
  path: string;
  color: string;
}

export function Needle({ angle, size, path, color }: NeedleProps): ReactNode {
  return (
    <Swing from={-DIAL_END} to={angle} style={styles.layer}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      >
        <Path
          d={path}
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Swing>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });

import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { DIAL_END } from '../dialScale';

const SWING = { duration: 900, dampingRatio: 0.75 };

interface NeedleProps {
  angle: number;
  /** The dial's diameter. */
  size: number;
  /** The needle pointing straight up, around the dial's centre. */
  path: string;
  color: string;
}

/** Swings to `angle`, or jumps there under reduced motion. */
export function Needle({ angle, size, path, color }: NeedleProps): ReactNode {
  const turn = useSharedValue(-DIAL_END);
  useEffect(() => turn.set(withSpring(angle, SWING)), [turn, angle]);
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turn.get()}deg` }],
  }));
  return (
    <Animated.View style={[styles.layer, turned]}>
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });

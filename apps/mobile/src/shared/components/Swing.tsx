import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/theme';

const SPRING = { stiffness: 80, damping: 13.5, mass: 1, useNativeDriver: true };
const DEGREES = { inputRange: [0, 360], outputRange: ['0deg', '360deg'] };

export interface SwingProps extends ViewProps {
  from: number;
  to: number;
}

/** Turns its children between two angles, or jumps under reduced motion. */
export function Swing({ from, to, style, ...rest }: SwingProps): ReactNode {
  const isStill = useReducedMotion();
  const [turn] = useState(() => new Animated.Value(from));
  useEffect(() => {
    if (isStill) turn.setValue(to);
    else Animated.spring(turn, { toValue: to, ...SPRING }).start();
  }, [turn, to, isStill]);
  const transform = [{ rotate: turn.interpolate(DEGREES) }];
  return <Animated.View style={[style, { transform }]} {...rest} />;
}

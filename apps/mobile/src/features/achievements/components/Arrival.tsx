import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const SPRING = { damping: 11, stiffness: 140, mass: 1 };

export interface ArrivalProps {
  delay: number;
  children: ReactNode;
}

/** Springs its children into place. With reduced motion they are simply there. */
export function Arrival({ delay, children }: ArrivalProps): ReactNode {
  const arrival = useSharedValue(0);
  useEffect(() => {
    arrival.set(withDelay(delay, withSpring(1, SPRING)));
  }, [arrival, delay]);
  const arriving = useAnimatedStyle(() => ({
    opacity: Math.min(1, arrival.get() * 2),
    transform: [
      { scale: 0.4 + 0.6 * arrival.get() },
      { rotate: `${(arrival.get() - 1) * 24}deg` },
    ],
  }));
  return <Animated.View style={arriving}>{children}</Animated.View>;
}

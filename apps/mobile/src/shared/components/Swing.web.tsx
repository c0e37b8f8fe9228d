import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '@/theme';
import type { SwingProps } from './Swing';

const SPRING = { duration: 900, easing: 'cubic-bezier(0.3, 1.2, 0.5, 1)' };

/** By the browser's own animation: `Animated` would draw each frame through React. */
export function Swing({ from, to, style, ...rest }: SwingProps): ReactNode {
  const isStill = useReducedMotion();
  const view = useRef<View & HTMLElement>(null);
  const last = useRef(from);
  useLayoutEffect(() => {
    const transform = [`rotate(${last.current}deg)`, `rotate(${to}deg)`];
    last.current = to;
    if (!isStill) view.current?.animate({ transform }, SPRING);
  }, [to, isStill]);
  const transform = [{ rotate: `${to}deg` }];
  return <View ref={view} style={[style, { transform }]} {...rest} />;
}

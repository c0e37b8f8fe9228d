import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** After this much sideways travel the chart keeps the touch, and the page stops scrolling. */
const SIDEWAYS = 8;
const KEY_MOVES: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

interface Scrubbed {
  onTouch: (x: number) => void;
  onMove: (positions: number) => void;
}

/** Props that let a finger, a mouse, arrow keys or a screen reader's swipe move along a chart. */
export function useScrub({ onTouch, onMove }: Scrubbed): ViewProps {
  const touch = useRef({ left: 0, start: 0 });
  const keyboard = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      const move = KEY_MOVES[event.key];
      if (move === undefined) return;
      event.preventDefault();
      onMove(move);
    },
  };
  return {
    ...keyboard,
    accessible: true,
    focusable: true,
    role: 'slider',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onMove(nativeEvent.actionName === 'increment' ? 1 : -1),
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }: GestureResponderEvent) {
      const { pageX, locationX } = nativeEvent;
      // Android's locationX jumps once the finger leaves the view.
      touch.current = { left: pageX - locationX, start: pageX };
      onTouch(locationX);
    },
    onResponderMove: ({ nativeEvent }) =>
      onTouch(nativeEvent.pageX - touch.current.left),
    onResponderTerminationRequest: ({ nativeEvent }) =>
      Math.abs(nativeEvent.pageX - touch.current.start) < SIDEWAYS,
  };
}

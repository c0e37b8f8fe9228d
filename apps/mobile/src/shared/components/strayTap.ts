import type { GestureResponderEvent } from 'react-native';
import { navigationRef } from '../routes';

const DOUBLE_TAP_MS = 320;
const SAME_SPOT = 16;

interface Tap {
  target: string;
  screen: string | undefined;
  x: number;
  y: number;
  at: number;
}

let last: Tap | undefined;

/**
 * True for the second half of a double tap, when the first has put another control under the finger:
 * the next question's answer, or the next card's cross. A control that stays, such as a stepper, takes both.
 */
export function isStrayTap(
  target: string,
  event?: GestureResponderEvent,
): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses without a place.
  if (!x || !y) return false;
  const screen = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()?.key
    : undefined;
  const at = Date.now();
  const isStray =
    last !== undefined &&
    last.target !== target &&
    last.screen === screen &&
    at - last.at < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (!isStray) last = { target, screen, x, y, at };
  return isStray;
}

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True when the member has asked the system for less motion. */
export const useReducedMotion = create<boolean>(() => false);

const note = (isReduced: boolean): void =>
  useReducedMotion.setState(isReduced, true);

/** Returns a function that stops following the system's setting. */
export function watchReducedMotion(): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(note);
  const watching = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    note,
  );
  return () => watching.remove();
}

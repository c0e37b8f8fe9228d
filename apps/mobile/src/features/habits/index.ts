import type { ScreenTable } from '@/shared/routes';

export const habitsScreens: ScreenTable = {};

export function StreakStrip(): null {
  return null;
}

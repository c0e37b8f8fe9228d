import type { ScreenTable } from '@/shared/routes';

export const scoreScreens: ScreenTable = {};

export function HabitScoreTile(): null {
  return null;
}

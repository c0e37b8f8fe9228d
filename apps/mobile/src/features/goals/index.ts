import type { ScreenTable } from '@/shared/routes';

export const goalsScreens: ScreenTable = {};

export function AttentionGoalCard(): null {
  return null;
}

import type { ScreenTable } from '@/shared/routes';

export const achievementsScreens: ScreenTable = {};

export function NextBadgeCard(): null {
  return null;
}

export function UnlockCelebration(): null {
  return null;
}

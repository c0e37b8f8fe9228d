import type { ScreenTable } from '@/shared/routes';

export const compassScreens: ScreenTable = {};

export function CompassCard(): null {
  return null;
}

import type { ScreenTable } from '@/shared/routes';

export const linksScreens: ScreenTable = {};

export function LinkBanners(): null {
  return null;
}

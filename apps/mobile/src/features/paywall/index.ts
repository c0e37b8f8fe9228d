import type { ScreenTable } from '@/shared/routes';

export const paywallScreens: ScreenTable = {};

export function PremiumOffer(): null {
  return null;
}

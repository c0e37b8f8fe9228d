import type { ScreenTable } from '@/shared/routes';

export const accountScreens: ScreenTable = {};

export function AccountSettings(): null {
  return null;
}

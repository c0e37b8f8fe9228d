import type { ScreenTable } from '@/shared/routes';

export const transactionsScreens: ScreenTable = {};

export function TransactionsScreen(): null {
  return null;
}

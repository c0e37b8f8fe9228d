import type { Direction } from '@finance-habit/core/checkUp';
import {
  categoriesThatAre,
  SPENDING_CATEGORIES,
  type Category,
} from '@finance-habit/core/ledger';

const MOVES = categoriesThatAre('move');

/** What the member can call money in or out. */
export const CATEGORIES_FOR: Record<Direction, readonly Category[]> = {
  in: [...categoriesThatAre('inflow'), 'people', ...MOVES],
  out: [...SPENDING_CATEGORIES, ...MOVES],
};

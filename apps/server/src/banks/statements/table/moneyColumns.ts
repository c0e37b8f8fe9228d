import type { Column } from './profile';

/** Where a file keeps its amounts. */
export type MoneyColumns =
  /** One signed column, or one for each currency. */
  | { kind: 'signed'; columns: Column[] }
  /** `isPresumed` when no heading says which is which. */
  | {
      kind: 'sides';
      out: Column | null;
      in: Column | null;
      isPresumed: boolean;
    };

export interface MoneyPlan {
  amounts: MoneyColumns;
  balance: Column | null;
  /** Only where the balance or a heading shows that it is charged on top of the amount. */
  fee: Column | null;
}

export function columnsOf(amounts: MoneyColumns): Column[] {
  if (amounts.kind === 'signed') return amounts.columns;
  return [amounts.out, amounts.in].filter((column) => column !== null);
}

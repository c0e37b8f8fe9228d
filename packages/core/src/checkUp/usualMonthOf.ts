import type { Day } from '../calendar';
import { usualMonth } from '../compass/usualMonth';
import type { Ledger } from '../intake/ledger';
import { buildHistory } from '../ledger';
import type { Money } from '../money';

/** The figure that the check-up shows changing. Null while the compass is still learning. */
export function usualMonthOf(
  { accounts, rows }: Ledger,
  currency: string,
  asOf: Day,
): Money | null {
  const history = buildHistory(accounts, rows, currency).on(asOf);
  return usualMonth(history, asOf)?.average ?? null;
}

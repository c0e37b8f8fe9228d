import { monthOf, monthToDate } from '@finance-habit/core/calendar';
import { flowsOf, groupBy, within } from '@finance-habit/core/ledger';
import { monthSummary } from '../../db/collections/profile';
import type { Derivation } from '../derivation';

export function deriveMonth({ draft, history }: Derivation): void {
  const { asOf, currency } = history;
  if (!asOf) return draft.set(monthSummary, null);
  const rows = within(draft.ledger.rows, monthToDate(asOf));
  const byCurrency = groupBy(rows, (row) => row.currency);
  draft.set(monthSummary, {
    month: monthOf(asOf),
    asOf,
    currency,
    ...flowsOf(byCurrency.get(currency) ?? []),
    otherCurrencies: [...byCurrency]
      .filter(([code]) => code !== currency)
      .map(([code, own]) => ({ currency: code, ...flowsOf(own) })),
  });
}

import { monthOf } from '@finance-habit/core/calendar';
import { monthFlows } from '@finance-habit/core/ledger';
import { monthSummary } from '../../db/collections/profile';
import type { Derivation } from '../derivation';

export function deriveMonth({ draft, history }: Derivation): void {
  const { asOf, currency } = history;
  if (!asOf) return draft.set(monthSummary, null);
  draft.set(monthSummary, {
    month: monthOf(asOf),
    asOf,
    currency,
    ...monthFlows(draft.ledger.rows, asOf, currency),
  });
}

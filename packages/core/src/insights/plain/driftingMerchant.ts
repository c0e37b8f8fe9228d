import { merchantDrift } from '../../analysis';
import type { Day } from '../../calendar';
import type { History } from '../../ledger';
import type { Money } from '../../money';
import type { Finding } from './finding';

export interface DriftFacts {
  rule: 'driftingMerchant';
  merchantName: string;
  recent: Money;
  priorAverage: Money;
  charges: number;
}

export function driftingMerchant(
  history: History,
  day: Day,
): Finding<DriftFacts>[] {
  return merchantDrift(history, day)
    .filter((drift) => drift.sustained)
    .map(({ merchantKey, merchantName, recent, priorAverage, rows }) => ({
      subject: merchantKey,
      facts: {
        rule: 'driftingMerchant',
        merchantName,
        recent,
        priorAverage,
        charges: rows.length,
      },
      rows,
    }));
}

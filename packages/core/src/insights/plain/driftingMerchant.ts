import {
  DRIFT_DAYS,
  DRIFT_PRIOR_DAYS,
  merchantDrift,
  type MerchantDrift,
} from '../../analysis';
import {
  addDays,
  daysCovered,
  trailingDays,
  type Day,
  type DayRange,
} from '../../calendar';
import { categoryOf, within, type History } from '../../ledger';
import { total, type Money } from '../../money';
import type { Finding } from './finding';

const LEAST_SHARE_OF_RISE = 0.5;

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
    .filter(({ rows }) => rows.some((row) => categoryOf(row) !== 'cash'))
    .filter((drift) => drift.sustained && !isChangeOfShop(drift, history, day))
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

/** More at one supermarket and less at another costs nothing: the category must show half of the rise. */
function isChangeOfShop(
  { rows, rise }: MerchantDrift,
  history: History,
  day: Day,
): boolean {
  const category = rows[0] ? categoryOf(rows[0]) : 'other';
  if (category === 'other') return false;
  const spentIn = (range: DayRange): number =>
    total(
      within(history.spending, range).filter(
        (row) => categoryOf(row) === category,
      ),
    );
  const prior = trailingDays(addDays(day, -DRIFT_DAYS), DRIFT_PRIOR_DAYS);
  const months = daysCovered(history.covered, prior) / DRIFT_DAYS;
  const categoryRise =
    spentIn(trailingDays(day, DRIFT_DAYS)) - spentIn(prior) / months;
  return categoryRise < rise * LEAST_SHARE_OF_RISE;
}

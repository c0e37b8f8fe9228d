import type { Decimal, Money } from '@finance-habit/core/money';
import { plannedSeries } from '@finance-habit/core/recurring';
import { compass } from '../../db/collections/compass';
import { compassReason } from '../../features/compass';
import type { Inspected } from './section';

/** The `compass` key. With `--days` it is also called at the end of each day, for `days`. */
export function inspectCompass({
  member,
  today,
  wording,
  decimal,
}: Inspected): object | null {
  const current = member.view(compass);
  if (!current) return null;
  const known = (amount: Money | null): Decimal | null =>
    amount === null ? null : decimal(amount);
  return {
    date: today,
    asOf: current.date,
    state: current.state,
    ratio: current.ratio,
    spent: decimal(current.spent),
    average: known(current.average),
    forecast: known(current.forecast),
    low: known(current.low),
    high: known(current.high),
    left: known(current.left),
    calm: current.calm,
    reason: compassReason(current, wording),
  };
}

export function inspectRecurring({ member, decimal }: Inspected): object[] {
  return plannedSeries(member.history, []).map(
    ({ merchantName, amount, nextDates }) => ({
      merchant: merchantName,
      amount: decimal(amount),
      nextDates,
    }),
  );
}

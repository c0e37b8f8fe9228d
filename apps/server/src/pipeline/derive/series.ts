import { addDays, type Day } from '@finance-habit/core/calendar';
import {
  dueDates,
  plannedSeries,
  SLACK_DAYS,
  statusOf,
  type Series,
} from '@finance-habit/core/recurring';
import {
  billChoicesOf,
  series,
  type StoredSeries,
} from '../../db/collections/series';
import type { Derivation } from '../derivation';

const UPCOMING_DAYS = 30;
const SHOWN_CHARGES = 12;

export function deriveSeries({ draft, history, today }: Derivation): void {
  const choices = billChoicesOf(draft);
  draft.replaceAll(
    series,
    plannedSeries(history, choices.additions).flatMap(
      (one) => recordOf(one, statusOf(one, choices), today) ?? [],
    ),
  );
}

function recordOf(
  found: Series,
  status: StoredSeries['status'],
  today: Day,
): StoredSeries | null {
  const { id, merchantName, category, cadence, charges } = found;
  const horizon = addDays(today, UPCOMING_DAYS);
  const dates = dueDates(found, {
    from: addDays(today, -SLACK_DAYS),
    to: addDays(horizon, cadence.days),
  });
  if (!dates[0]) return null;
  return {
    id,
    merchantName,
    category,
    avgAmount: found.amount,
    monthlyAmount: found.monthlyAmount,
    cadence: cadence.name,
    cadenceDays: cadence.days,
    nextDate: dates[0],
    upcoming: dates.filter((date) => date <= horizon),
    status,
    added: found.isAdded,
    varies: found.varies,
    missedOn: found.missed[0] ?? null,
    transactionIds: charges.slice(-SHOWN_CHARGES).map((charge) => charge.id),
    premium: true,
  };
}

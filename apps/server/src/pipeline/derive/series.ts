import { addDays, type Day } from '@finance-habit/core/calendar';
import {
  decisionFor,
  dueDates,
  findSeries,
  SLACK_DAYS,
  type Series,
} from '@finance-habit/core/recurring';
import {
  series,
  seriesDecisions,
  type StoredDecision,
  type StoredSeries,
} from '../../db/collections/series';
import type { Derivation } from '../derivation';

const UPCOMING_DAYS = 30;
const SHOWN_CHARGES = 12;

export function deriveSeries({ draft, history, today }: Derivation): void {
  const decisions = draft.all(seriesDecisions);
  draft.replaceAll(
    series,
    findSeries(history).flatMap((one) => recordOf(one, decisions, today) ?? []),
  );
}

function recordOf(
  found: Series,
  decisions: readonly StoredDecision[],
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
    status: decisionFor(decisions, charges)?.status ?? 'detected',
    transactionIds: charges.slice(-SHOWN_CHARGES).map((charge) => charge.id),
    premium: true,
  };
}

import { addDays, type Day } from '@finance-habit/core/calendar';
import {
  addedSeries,
  decisionFor,
  dueDates,
  findSeries,
  SLACK_DAYS,
  type Series,
} from '@finance-habit/core/recurring';
import {
  series,
  seriesAdditions,
  seriesDecisions,
  type StoredSeries,
} from '../../db/collections/series';
import type { Derivation } from '../derivation';

const UPCOMING_DAYS = 30;
const SHOWN_CHARGES = 12;

export function deriveSeries({ draft, history, today }: Derivation): void {
  const decisions = draft.all(seriesDecisions);
  const detected = findSeries(history).map((one) => {
    const status = decisionFor(decisions, one.charges)?.status ?? 'detected';
    return recordOf(one, { status, added: false }, today);
  });
  const added = draft.all(seriesAdditions).map((addition) => {
    const one = addedSeries(addition, history);
    const status = addition.isIgnored ? 'ignored' : 'confirmed';
    return one && recordOf(one, { status, added: true }, today);
  });
  draft.replaceAll(
    series,
    [...detected, ...added].filter((record) => record !== null),
  );
}

function recordOf(
  found: Series,
  origin: Pick<StoredSeries, 'status' | 'added'>,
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
    ...origin,
    transactionIds: charges.slice(-SHOWN_CHARGES).map((charge) => charge.id),
    premium: true,
  };
}

import { addDays } from '../calendar';
import { within, type History, type Transaction } from '../ledger';
import { EVEN_CADENCES, scheduleOf, type Cadence } from './cadence';
import { latestOf } from './charges';
import { MAX_PRICE_CHANGE } from './runs';
import { findSeries, seriesOf, type Series } from './series';

export const ADDED_CADENCES = [
  'weekly',
  'fortnightly',
  'monthly',
  'quarterly',
  'yearly',
] as const;

export type AddedCadence = (typeof ADDED_CADENCES)[number];

/** A bill that detection missed is a loose one, so it may fall this share of its cadence from its day. */
const DATE_SLACK_SHARE = 0.25;
const MOST_DATE_SLACK_DAYS = 14;
const DUE_DATES_TRIED = 2;

/** A member's word that one charge will come again. */
export interface AddedSeries {
  /** The id of that charge. */
  id: string;
  cadence: AddedCadence;
}

/** The charge and those that followed it on schedule. Null when it is no posted spending, or detection has found its series. */
export function addedSeries(
  added: AddedSeries,
  history: History,
): Series | null {
  const first = history.spending.find(({ id }) => id === added.id);
  if (!first || first.pending || !history.asOf) return null;
  const cadence = EVEN_CADENCES[added.cadence];
  const charges = [first];
  for (let next; (next = chargeAfter(charges, cadence, history));) {
    charges.push(next);
  }
  const isDetected = findSeries(history).some(
    (one) =>
      one.merchantKey === first.merchantKey &&
      one.nextDates.length > 0 &&
      one.charges.some((charge) => charges.includes(charge)),
  );
  return isDetected
    ? null
    : seriesOf({ charges, cadence }, history, history.asOf);
}

/** Of the merchant's charges around a due date, the nearest in price. */
function chargeAfter(
  charges: readonly Transaction[],
  cadence: Cadence,
  { spending }: History,
): Transaction | undefined {
  const last = latestOf(charges);
  const schedule = scheduleOf(charges, cadence);
  const slack = Math.min(
    MOST_DATE_SLACK_DAYS,
    Math.round(cadence.days * DATE_SLACK_SHARE),
  );
  const change = ({ amount }: Transaction): number =>
    Math.abs(amount - last.amount) / Math.max(amount, last.amount);
  for (let nth = 1; nth <= DUE_DATES_TRIED; nth++) {
    const due = schedule(nth);
    const [nearest] = within(spending, {
      from: addDays(due, -slack),
      to: addDays(due, slack),
    })
      .filter((row) => !row.pending && row.merchantKey === last.merchantKey)
      .sort((a, b) => change(a) - change(b));
    if (nearest && change(nearest) <= MAX_PRICE_CHANGE) return nearest;
  }
  return undefined;
}

import { daysBetween, type Day } from '../calendar';
import type { Transaction } from '../ledger';
import { SLACK_DAYS } from './cadence';
import {
  hasBillCategory,
  isNearAmount,
  isSamePrice,
  timesApart,
} from './charges';
import { slackOf } from './rhythm';
import type { Terms } from './terms';

/** A larger jump is more likely another purchase than a new price. */
const NEW_PRICE_TIMES = 2;
/** A power bill in January against one in July. */
const SEASON_TIMES = 5;

export interface Claimant {
  terms: Terms;
  isAdded: boolean;
  /** The day of the merchant's latest charge that belonged to no bill. */
  lastStrayOn: Day;
}

/** Whether `row` pays the bill. The more else the merchant charges, the closer it must fit. */
export function pays(
  row: Transaction,
  { terms, isAdded, lastStrayOn }: Claimant,
): boolean {
  const dates = terms.isGuess ? terms.due.slice(0, 1) : terms.due;
  const daysOff = Math.min(
    ...dates.map((date) => Math.abs(daysBetween(date, row.date))),
  );
  if (daysOff > slackOf(terms.cadence.days)) return false;
  if (isSamePrice(row.amount, terms.last.amount)) return true;

  const isBiller = isAdded || hasBillCategory(terms.last);
  const isQuiet = lastStrayOn < terms.date;
  if (!isBiller && !isQuiet) return false;
  if (isNearAmount(row.amount, terms.amount)) return true;
  if (terms.isFixed && daysOff > (isQuiet ? SLACK_DAYS : 1)) return false;
  if (terms.isGuess && !isQuiet) return false;
  const most = isBiller && isQuiet ? SEASON_TIMES : NEW_PRICE_TIMES;
  return timesApart(row.amount, terms.amount) <= most;
}

import { daysBetween, type Day } from '../calendar';
import { categoryOf, type Transaction } from '../ledger';
import { EVEN_CADENCES, MONTHLY, type Cadence } from './cadence';
import {
  hasBillCategory,
  haveOnePrice,
  isNearAmount,
  isPayAsYouGo,
  isSamePrice,
  latestOf,
  timesApart,
} from './charges';
import {
  isAboutAMonth,
  isPunctual,
  MIN_PAYMENTS,
  rhythmOf,
  slackOf,
} from './rhythm';

/** Among more charges of about one price, three that are evenly spaced are chance. */
const MOST_ALIKE = 2 * MIN_PAYMENTS;
const SEARCHED_CHARGES = 120;
/** A history's first rent has had no chance to repeat, so for this long its category speaks for it. */
const FIRST_DAYS = 38;
const MOST_YEARLY_RISE = 1.5;
const { yearly: YEARLY, fortnightly: FORTNIGHTLY } = EVEN_CADENCES;

export interface Opening {
  charges: Transaction[];
  cadence: Cadence;
}

/**
 * The bill that the last of `strays` shows there to be, if any. They are one merchant's posted
 * charges that belong to no bill, and `start` is the first day of the member's history.
 */
export function openingOf(
  strays: readonly Transaction[],
  start: Day,
): Opening | null {
  const last = latestOf(strays);
  // However regular, a withdrawal is the member's own choice each time.
  if (categoryOf(last) === 'cash') return null;
  const alike = alikeOf(strays);
  const same = alike.filter(({ amount }) => amount === last.amount);
  const isBiller = hasBillCategory(last);
  const isFirst =
    alike.length === 1 && daysBetween(start, last.date) <= FIRST_DAYS;
  return (
    wholeRun(strays.slice(-MIN_PAYMENTS)) ??
    priceRun(same) ??
    (isPayAsYouGo(last) ? null : (priceRun(alike) ?? pair(strays))) ??
    (isBiller ? pair(same) : null) ??
    (isBiller && isFirst ? { charges: [last], cadence: MONTHLY } : null)
  );
}

function alikeOf(strays: readonly Transaction[]): Transaction[] {
  const { amount } = latestOf(strays);
  const alike: Transaction[] = [];
  const oldest = Math.max(0, strays.length - SEARCHED_CHARGES);
  for (let index = strays.length - 1; index >= oldest; index--) {
    const row = strays[index] as Transaction;
    if (!isNearAmount(row.amount, amount)) continue;
    if (alike.unshift(row) === MOST_ALIKE) break;
  }
  return alike;
}

// A shop can fall a month apart twice, but seldom at the same price.
function wholeRun(charges: Transaction[]): Opening | null {
  const [a, b, c] = charges;
  if (!a || !b || !c) return null;
  const isBiller = hasBillCategory(c);
  const repeatsPrice =
    isSamePrice(a.amount, b.amount) || isSamePrice(b.amount, c.amount);
  const isSeries = isPunctual(charges) && haveOnePrice(charges);
  const cadence = (isBiller || repeatsPrice || isSeries) && rhythmOf(charges);
  if (!cadence) return null;
  const isTwoBills =
    isBiller &&
    cadence.days >= FORTNIGHTLY.days &&
    cadence.months === 0 &&
    a.amount === c.amount &&
    a.amount !== b.amount;
  const isBill =
    isSeries ||
    (isBiller && cadence.months > 0) ||
    (repeatsPrice && cadence.name === 'monthly');
  return isBill && !isTwoBills ? { charges, cadence } : null;
}

/** One price among a merchant's others. An odd interval there is chance. */
function priceRun(alike: readonly Transaction[]): Opening | null {
  if (!isPunctual(alike)) return null;
  const charges = alike.slice(-MIN_PAYMENTS);
  const cadence = rhythmOf(charges);
  return cadence && cadence.name !== 'other' && haveOnePrice(charges)
    ? { charges, cadence }
    : null;
}

function pair(strays: readonly Transaction[]): Opening | null {
  const charges = strays.slice(-2);
  const [a, b] = charges;
  if (!a || !b) return null;
  const gap = daysBetween(a.date, b.date);
  const isYear = Math.abs(gap - YEARLY.days) <= slackOf(YEARLY.days);
  if (!isYear && !isAboutAMonth(gap)) return null;
  const isBill = hasBillCategory(b)
    ? haveOnePrice(charges) ||
      (isYear && timesApart(a.amount, b.amount) <= MOST_YEARLY_RISE)
    : isSamePrice(a.amount, b.amount);
  return isBill ? { charges, cadence: isYear ? YEARLY : MONTHLY } : null;
}

import {
  addDays,
  laterDay,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import {
  categoryOf,
  countThrough,
  byDate,
  LAST_DAY,
  nameOf,
  within,
  type Category,
  type Transaction,
} from '../ledger';
import { medianAmount, roundMoney, type Money } from '../money';
import { billCadence } from './billRhythm';
import { scheduleOf } from './cadence';
import {
  chargesByMerchant,
  isNearAmount,
  latestOf,
  samePrices,
} from './charges';
import { decisionFor, type SeriesDecision } from './decision';
import { MIN_CHARGES } from './runs';

const GRACE_DAYS = 7;
const RECENT_DAYS = 125;
const QUIET_CHARGES = 20;

/** A bill as one month sees it. `charges` and `paidOn` may run past the day being judged. */
export interface Bill {
  merchantKey: string;
  merchantName: string;
  category: Category;
  amount: Money;
  /** The month's first day, or the day of the charge that showed it to be a bill. */
  knownFrom: Day;
  /** Empty for a bill that has ended, whose old charges still say nothing about habits. */
  dueOn: Day[];
  paidOn: Day[];
  charges: readonly Transaction[];
}

export interface DueBill {
  bill: Bill;
  /** Up to seven days past, for a late one. */
  date: Day;
}

/** Most merchants are a few stray purchases. One that is no bill stays none until it charges again, so those months are skipped. */
interface Merchant {
  all: readonly Transaction[];
  idleFrom: Day;
  idleUntil: Day;
}

/** What is still to be paid after `day`, soonest first. */
export function stillDue(bills: readonly Bill[], day: Day): DueBill[] {
  const lapsedBefore = addDays(day, -GRACE_DAYS);
  const due: DueBill[] = [];
  for (const bill of bills) {
    bill.dueOn.forEach((date, index) => {
      const paid = bill.paidOn[index];
      if (date >= lapsedBefore && !(paid && paid <= day)) {
        due.push({ bill, date });
      }
    });
  }
  return due.sort(byDate);
}

/** Indexes `spending` once, to give the bills of any month from the charges that came before. */
export function billFinder(
  spending: readonly Transaction[],
  start: Day,
  decisions: readonly SeriesDecision[],
): (month: DayRange) => Bill[] {
  const merchants = chargesByMerchant(spending).map((all): Merchant => ({
    all,
    idleFrom: '',
    idleUntil: (all[0] as Transaction).date,
  }));
  const confirmedAt = new Set(
    decisions
      .filter(({ status }) => status === 'confirmed')
      .map(({ merchantKey }) => merchantKey),
  );

  /** Two policies with one insurer are two bills. A busy shop's repeated prices are none, unless confirmed. */
  function pricesAt(
    all: readonly Transaction[],
    recent: DayRange,
    count: number,
  ): Transaction[][] {
    const isBusy = count > QUIET_CHARGES;
    if (isBusy && !confirmedAt.has(latestOf(all).merchantKey)) return [];
    return samePrices(within(all, recent))
      .filter(({ length }) => length >= MIN_CHARGES)
      .map((same) => all.filter(({ amount }) => amount === same[0]?.amount));
  }

  function billOf(
    charges: readonly Transaction[],
    all: readonly Transaction[],
    month: DayRange,
    judgedOn: Day,
  ): Bill | null {
    const latest = latestPosted(charges, judgedOn);
    if (latest.length < (charges === all ? 1 : MIN_CHARGES)) return null;
    const status = decisionFor(decisions, charges)?.status;
    const isConfirmed = status === 'confirmed';
    const cadence = billCadence(latest, { start, isConfirmed });
    if (!cadence || status === 'ignored') return null;

    const last = latestOf(latest);
    const amount = roundMoney(medianAmount(latest));
    const lapsedBefore = addDays(month.from, -GRACE_DAYS);
    const schedule = scheduleOf(latest, cadence);
    const isAlive = schedule(1) >= lapsedBefore;
    if (!isAlive && (charges !== all || latest.length < MIN_CHARGES)) {
      return null;
    }
    const dueOn: Day[] = [];
    for (let nth = 1; isAlive && schedule(nth) <= month.to; nth++) {
      dueOn.push(schedule(nth));
    }
    return {
      merchantKey: last.merchantKey,
      merchantName: nameOf(last),
      category: categoryOf(last),
      amount,
      knownFrom: laterDay(judgedOn, month.from),
      dueOn,
      paidOn: within(all, { from: addDays(judgedOn, 1), to: month.to })
        .filter((row) => charges === all || isNearAmount(row.amount, amount))
        .map((row) => row.date),
      charges,
    };
  }

  function billsAt(
    merchant: Merchant,
    month: DayRange,
    recent: DayRange,
  ): Bill[] {
    const { all } = merchant;
    const eve = recent.to;
    const whole = billOf(all, all, month, eve);
    if (whole) return [whole];
    const before = countThrough(all, eve);
    const count = before - countThrough(all, recent.from);
    const next = all[before]?.date ?? LAST_DAY;
    if (count > MIN_CHARGES || confirmedAt.has(latestOf(all).merchantKey)) {
      const priced = pricesAt(all, recent, count).flatMap(
        (charges) => billOf(charges, all, month, eve) ?? [],
      );
      if (priced.length > 0) return priced;
    } else {
      merchant.idleFrom = month.from;
      merchant.idleUntil = next;
    }
    const begun = next <= month.to && billOf(all, all, month, next);
    return begun ? [begun] : [];
  }

  return (month) => {
    const recent = trailingDays(addDays(month.from, -1), RECENT_DAYS);
    return merchants
      .filter((one) => month.to >= one.idleUntil || month.from < one.idleFrom)
      .flatMap((one) => billsAt(one, month, recent));
  };
}

function latestPosted(
  charges: readonly Transaction[],
  day: Day,
): Transaction[] {
  const latest: Transaction[] = [];
  let index = countThrough(charges, day);
  while (index > 0 && latest.length < MIN_CHARGES) {
    const charge = charges[--index] as Transaction;
    if (!charge.pending) latest.unshift(charge);
  }
  return latest;
}

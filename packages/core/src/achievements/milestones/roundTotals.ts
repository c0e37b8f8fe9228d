import { addDays, lengthOf, type Month } from '../../calendar';
import { putAwayBy } from '../../goals';
import { isSpending, type Transaction } from '../../ledger';
import { mean, median, money, roundMoney, wholeUnits } from '../../money';
import type { Facts } from '../facts';
import { areComparable, usualFor, type MonthSummary } from '../months';
import { earningOver } from '../outcome';
import { joiningMonths, putAwaySince } from '../sinceJoining';
import type { Milestone } from './milestone';
import { evenedOut, ofMonth } from './ofMonth';

const STEP_SHARE_OF_USUAL = 1 / 3;
const STEP_SHARE_OF_TOTAL = 1 / 5;
const TYPICAL_MONTHS = 12;

/** 1, 2 or 5 times a power of ten, at most `amount`. */
function roundBelow(amount: number): number {
  const power = 10 ** Math.floor(Math.log10(amount));
  return power * ([5, 2].find((times) => times * power <= amount) ?? 1);
}

/** A total that finds its month full is told in the next. */
type HasRoom = (month: Month) => boolean;

interface Total {
  month: MonthSummary;
  /** From joining to the end of `month`. */
  total: number;
  /** The month itself added to it. */
  isGain: boolean;
}

/** Each month whose total passes a new round figure. Never two running, so that it stays news. */
function roundsPassed(
  { history }: Facts,
  totals: readonly Total[],
  hasRoom: HasRoom,
): (Total & { round: number })[] {
  let highest = 0;
  let latest = -Infinity;
  return totals.flatMap((one, index) => {
    const usual = usualFor(one.month);
    if (
      !one.isGain ||
      one.month.flaw ||
      usual === 0 ||
      !hasRoom(one.month.month)
    )
      return [];
    const step = roundBelow(
      Math.max(
        usual * STEP_SHARE_OF_USUAL,
        one.total * STEP_SHARE_OF_TOTAL,
        wholeUnits(1, history.currency),
      ),
    );
    const round = Math.floor(one.total / step) * step;
    if (round <= highest || index === latest + 1) return [];
    [highest, latest] = [round, index];
    return { ...one, round };
  });
}

export function putAwayTotals(facts: Facts, hasRoom: HasRoom): Milestone[] {
  const { joinedOn } = facts;
  const since = facts.months.filter(({ range }) => range.to > joinedOn);
  let sum = 0;
  const totals = since.map((month) => {
    const saved = putAwaySince(joinedOn, month);
    return { month, total: (sum += saved), isGain: saved > 0 };
  });
  return roundsPassed(facts, totals, hasRoom).map(({ month, total, round }) => {
    const amount = money(total);
    const isMove = (row: Transaction, one: MonthSummary): boolean =>
      row.date > joinedOn && putAwayBy(one, row) !== 0;
    const news = { amount: money(round), against: amount, day: joinedOn };
    return ofMonth(month, { kind: 'putAway', ...news }, () => ({
      ...earningOver(
        since.slice(0, since.indexOf(month) + 1),
        [{ label: 'putAway', amount, day: joinedOn }],
        isMove,
      ),
      period: { from: addDays(joinedOn, 1), to: month.range.to },
    }));
  });
}

export function spentLessTotals(facts: Facts, hasRoom: HasRoom): Milestone[] {
  const { before, after } = joiningMonths(facts);
  const last = before.at(-1);
  if (!last) return [];
  const spendOf = (month: MonthSummary): number => month.spend;
  const year = facts.months
    .filter((one) => one.month <= last.month && !one.flaw)
    .filter((one) => areComparable(one, last))
    .slice(-TYPICAL_MONTHS);
  // A dear month just before joining must not pass for the old pace.
  const pace = roundMoney(
    Math.min(mean(before.map(spendOf)), median(year.map(spendOf))),
  );
  const paceDays = mean(before.map(({ range }) => lengthOf(range)));
  const counted = after.filter(
    (month) => month.isDecided && areComparable(month, last),
  );
  let sum = 0;
  const totals = counted.map((month) => ({
    month,
    total: (sum += pace - month.spend),
    isGain: evenedOut(month.spend, month, paceDays) < pace,
  }));
  return roundsPassed(facts, totals, hasRoom).map(({ month, total, round }) => {
    const months = counted.slice(0, counted.indexOf(month) + 1);
    const count = months.length;
    const spent = money(count * pace - total);
    const news = { amount: money(round), against: pace, count };
    return ofMonth(month, { kind: 'spentLess', ...news }, () =>
      earningOver(
        months,
        [
          {
            label: 'oldPace',
            amount: money(count * pace),
            against: pace,
            count,
          },
          { label: 'spending', amount: spent },
          { label: 'spentLess', amount: money(total) },
        ],
        isSpending,
      ),
    );
  });
}

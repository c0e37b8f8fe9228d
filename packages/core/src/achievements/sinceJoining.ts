import type { Day, DayRange } from '../calendar';
import { AVERAGED_MONTHS } from '../compass';
import { putAwayBy } from '../goals';
import { SPENDING_CATEGORIES, type Category } from '../ledger';
import { mean, money, roundMoney, type Money } from '../money';
import type { Facts } from './facts';
import { areComparable, spentOn, type MonthSummary } from './months';
import { spanOf } from './outcome';

const CHANGES_TOLD = 3;
const TOLD_SHARE_OF_USUAL = 0.02;

/** The mean month of up to three full ones. */
export interface Stretch extends DayRange {
  amount: Money;
}

export interface SinceJoining {
  joinedOn: Day;
  /** Null without a full month. */
  before: Stretch | null;
  /** Null until a full month follows those of `before`. */
  lately: Stretch | null;
  /** False when the two were spent from different accounts. */
  isLikeForLike: boolean;
  /** Negative when more was taken back out. */
  putAway: Money;
  /** The categories whose usual month changed most, either way, largest first. */
  changes: { category: Category; before: Money; lately: Money }[];
}

/** The usual month's months on joining, or the first three for a member who brought none, and the full months after. */
export function joiningMonths({ allMonths, asOf, joinedOn }: Facts): {
  before: MonthSummary[];
  after: MonthSummary[];
} {
  const full = allMonths.filter(({ flaw, range }) => !flaw && range.to <= asOf);
  const brought = full.filter(({ range }) => range.to < joinedOn).length;
  const end = brought || AVERAGED_MONTHS;
  return {
    before: full.slice(0, end).slice(-AVERAGED_MONTHS),
    after: full.slice(end),
  };
}

/** What `month` added to savings and investments after the day of joining. */
export function putAwaySince(joinedOn: Day, month: MonthSummary): number {
  if (month.range.from > joinedOn) return month.saved;
  return month.rows
    .filter((row) => row.date > joinedOn && !row.pending)
    .reduce((sum, row) => sum + putAwayBy(month, row), 0);
}

function stretchOf(months: readonly MonthSummary[]): Stretch | null {
  if (months.length === 0) return null;
  const amount = roundMoney(mean(months.map(({ spend }) => spend)));
  return { ...spanOf(months), amount };
}

export function sinceJoining(facts: Facts): SinceJoining {
  const { joinedOn } = facts;
  const { before, after } = joiningMonths(facts);
  const lately = after.slice(-AVERAGED_MONTHS);
  const usualOn = (months: MonthSummary[], category: Category): Money =>
    roundMoney(mean(months.map((month) => spentOn(month, category))));
  const sizeOf = (one: SinceJoining['changes'][number]): number =>
    Math.abs(one.lately - one.before);
  const least = TOLD_SHARE_OF_USUAL * (stretchOf(before)?.amount ?? 0);
  return {
    joinedOn,
    before: stretchOf(before),
    lately: stretchOf(lately),
    isLikeForLike: before.every((a) =>
      lately.every((b) => areComparable(a, b)),
    ),
    putAway: money(
      facts.allMonths
        .filter(({ range }) => range.to > joinedOn)
        .reduce((sum, month) => sum + putAwaySince(joinedOn, month), 0),
    ),
    changes: SPENDING_CATEGORIES.map((category) => ({
      category,
      before: usualOn(before, category),
      lately: usualOn(lately, category),
    }))
      .filter((change) => lately.length > 0 && sizeOf(change) > least)
      .sort((a, b) => sizeOf(b) - sizeOf(a))
      .slice(0, CHANGES_TOLD),
  };
}

import { DAYS_PER_MONTH, lengthOf } from '../../calendar';
import {
  categoriesThatAre,
  categoryIs,
  categoryOf,
  isFlexible,
  isIncome,
  isSpending,
  type Category,
} from '../../ledger';
import { median, money, roundMoney } from '../../money';
import type { Facts } from '../facts';
import { endState } from '../monthEnd';
import { areComparable, spentOn, usualFor, type MonthSummary } from '../months';
import { earningOver } from '../outcome';
import { isWindfall, keptFigure, keptIn } from './kept';
import { MATERIAL_SHARE_OF_USUAL, type Milestone } from './milestone';
import { evenedOut, ofMonth } from './ofMonth';

/** A best holds for this many months at least, and is looked for over a year at most. */
const LEAST_MONTHS = 6;
const MOST_MONTHS = 12;
const LEAST_CUT = 0.1;

/** Paid as you go: a bill that slips into the next month is no saving, and nor is a month without a trip. */
const CATEGORIES = categoriesThatAre('flexible').filter(
  (category) => categoryIs(category, 'everyday') && category !== 'travel',
);

/** The months just before `month` that it beats, newest first. Empty when they are too few. */
function beatenBy(
  { months }: Facts,
  month: MonthSummary,
  beats: (earlier: MonthSummary) => boolean,
): MonthSummary[] {
  const at = months.indexOf(month);
  const year = months.slice(Math.max(0, at + 1 - MOST_MONTHS), at).reverse();
  const end = year.findIndex(
    (one) => one.flaw !== null || !areComparable(one, month) || !beats(one),
  );
  const beaten = end < 0 ? year : year.slice(0, end);
  return beaten.length + 1 >= LEAST_MONTHS ? beaten : [];
}

/** Without a category, all flexible spending. */
function lightestIn(
  facts: Facts,
  month: MonthSummary,
  category?: Category,
): Milestone[] {
  const spentIn = (one: MonthSummary): number =>
    category ? spentOn(one, category) : one.flexible;
  const beaten = beatenBy(
    facts,
    month,
    (one) =>
      evenedOut(spentIn(month), month, lengthOf(one.range)) < spentIn(one),
  );
  if (beaten.length === 0) return [];
  const fallIn = (figure: (one: MonthSummary) => number): number =>
    median(beaten.map(figure)) -
    evenedOut(figure(month), month, DAYS_PER_MONTH);
  const typical = median(beaten.map(spentIn));
  const saving = fallIn(spentIn);
  const isMaterial =
    saving >= LEAST_CUT * typical &&
    saving >= MATERIAL_SHARE_OF_USUAL * usualFor(month);
  const onlyMoved =
    fallIn((one) => one.movable) < saving / 2 ||
    fallIn((one) => one.spend) <= 0;
  if (!isMaterial || onlyMoved) return [];
  const news = {
    kind: 'lightest' as const,
    category,
    count: beaten.length + 1,
    amount: money(spentIn(month)),
    against: roundMoney(typical),
  };
  return [
    ofMonth(month, news, () =>
      earningOver(
        [month],
        [month, ...beaten].map((one) => ({
          label: 'monthTotal',
          month: one.month,
          amount: money(spentIn(one)),
        })),
        (row) =>
          isSpending(row) &&
          (category ? categoryOf(row) === category : isFlexible(row)),
      ),
    ),
  ];
}

/** The month's one best low: the longest standing, and then the largest. */
export function lightest(facts: Facts, month: MonthSummary): Milestone[] {
  const savingOf = ({ news }: Milestone): number =>
    (news.against ?? 0) - (news.amount ?? 0);
  return [undefined, ...CATEGORIES]
    .flatMap((category) => lightestIn(facts, month, category))
    .sort(
      (a, b) =>
        (b.news.count ?? 0) - (a.news.count ?? 0) || savingOf(b) - savingOf(a),
    )
    .slice(0, 1);
}

export function mostKept(facts: Facts, month: MonthSummary): Milestone[] {
  const beaten = beatenBy(facts, month, (one) => keptIn(month) > keptIn(one));
  if (
    beaten.length === 0 ||
    keptIn(month) < MATERIAL_SHARE_OF_USUAL * usualFor(month) ||
    isWindfall(month, beaten) ||
    endState(month) === 'off_course'
  ) {
    return [];
  }
  const news = {
    kind: 'mostKept' as const,
    count: beaten.length + 1,
    amount: money(keptIn(month)),
    against: money(month.income),
  };
  return [
    ofMonth(month, news, () =>
      earningOver(
        [month],
        [month, ...beaten].map(keptFigure),
        (row) => isIncome(row) || isSpending(row),
      ),
    ),
  ];
}

import { addDays, monthRange, type Day } from '../../calendar';
import { AVERAGED_MONTHS } from '../../compass';
import { booksOf, metTarget, monthsSpentOn, roundFigure } from '../../goals';
import {
  categoryIs,
  fullMonthsBefore,
  type Category,
  type History,
} from '../../ledger';
import {
  apportion,
  largestOf,
  money,
  total,
  wholeUnits,
  ZERO,
  type Money,
} from '../../money';
import { isEssential, type Scene } from '../scene';
import { categorySubject } from '../subject';
import { CUTS, mostOff, type Place } from './cuts';
import {
  MOST_STEPS,
  sumOf,
  type Brief,
  type Plan,
  type PlanStep,
} from './plan';
import { capStep, inWholeUnits, type Option } from './step';

/** A merchant with less of the category than this gets no step of its own. */
const LEAST_SHARE = 0.12;

export function reducePlan(scene: Scene, brief: Brief): Omit<Plan, 'standing'> {
  const { history, day } = scene;
  const { currency } = history;
  const { standing, taken, spending, isFree } = brief;
  const { targetAmount: need, baseline } = standing.goal;
  const category = standing.goal.category as Category;
  const levelOn = (on: Day): Money =>
    inWholeUnits(usualOn(history, category, on), currency);
  const now = levelOn(addDays(day, 1));
  const plain = { category, need, works: {} };
  if (now <= need)
    return { ...plain, verdict: 'enough', usual: now, gap: ZERO, steps: taken };

  const usual = taken.length > 0 ? levelOn(brief.basisDay) : now;
  const gap = money(Math.max(0, usual - need));
  const steps: PlanStep[] = [...taken];
  for (const bill of spending.bills) {
    const isOwn = bill.step.subject?.category === category && isFree(bill.step);
    if (isOwn && steps.length < MOST_STEPS && sumOf(steps) < gap)
      steps.push(bill);
  }
  const missing = gap - sumOf(steps);
  const figures = { ...plain, usual, gap };
  if (missing <= 0) return { ...figures, verdict: 'closes', steps };

  const subject = categorySubject(category);
  const deepest = mostOff(subject, CUTS.deep);
  const months = monthsSpentOn(history, category, addDays(day, 1)).map(
    ({ amount }) => amount,
  );
  const merchants = spending.merchants
    .filter(
      (one) =>
        one.subject.category === category && one.recent >= usual * LEAST_SHARE,
    )
    .filter((one) =>
      isFree({ kind: 'cap', subject: one.subject, usual, monthly: ZERO }),
    )
    .slice(0, MOST_STEPS - steps.length);
  if (missing <= merchants.reduce((sum, one) => sum + one.recent, 0) * deepest)
    return {
      ...figures,
      verdict: 'closes',
      steps: [...steps, ...shared(missing, merchants, currency)],
    };

  // A month that the member has managed is within reach, however far down it is.
  const most = Math.max(usual * deepest, usual - Math.min(...months));
  const rows = booksOf(history).spendingOn(category, spending.range);
  const whole = capStep(
    subject,
    { usual, monthly: Math.min(gap, most) },
    rows,
    currency,
  );
  const canCap =
    categoryIs(category, 'everyday') &&
    !isEssential(scene, subject) &&
    isFree(whole);
  const best = canCap ? [{ step: whole, rows }] : steps;
  if (canCap && gap <= most)
    return { ...figures, verdict: 'closes', steps: best };
  const reachable = roundFigure(usual - sumOf(best), currency, Math.ceil);
  const targetAmount = [
    metTarget(months, baseline ?? usual, currency),
    reachable,
  ].find(
    (level) => level !== null && level > need && level < (baseline ?? usual),
  );
  return {
    ...figures,
    verdict: 'short',
    steps: best,
    works: { targetAmount: targetAmount ?? undefined },
  };
}

/** The mean of the last three full months, as a goal's baseline is, unless one purchase is most of them. */
function usualOn(history: History, category: Category, day: Day): number {
  const rows = fullMonthsBefore(history.covered, day, AVERAGED_MONTHS).map(
    (month) => booksOf(history).spendingOn(category, monthRange(month)),
  );
  const [spent, largest] = [total(rows.flat()), largestOf(rows.flat())];
  const isOnePurchase = rows.length === AVERAGED_MONTHS && 2 * largest > spent;
  return (isOnePurchase ? spent - largest : spent) / Math.max(1, rows.length);
}

/** Each merchant gives the same share, in whole units that add up. */
function shared(
  missing: number,
  places: readonly Place[],
  currency: string,
): Option[] {
  const unit = wholeUnits(1, currency);
  const units = money(Math.ceil(missing / unit));
  const all = places.reduce((sum, one) => sum + one.recent, 0);
  const parts = apportion(
    places.map((one) => (units * one.recent) / all),
    units,
  );
  return places
    .map(({ subject, rows, recent }, index) => ({
      step: capStep(
        subject,
        { usual: recent, monthly: (parts[index] ?? 0) * unit },
        rows,
        currency,
      ),
      rows,
    }))
    .filter(({ step }) => step.monthly > 0);
}

import { DAYS_PER_MONTH, daysBetween, type Day } from '../calendar';
import { money, roundMoney, type Money } from '../money';
import { arrivalAt } from './rate';

const MIN_MONTHS = 2;

/** Within a usual month and a plan's first cuts, within the best recent month, or beyond both. */
export type Verdict = 'realistic' | 'stretch' | 'beyond';

export interface SavingRealism {
  verdict: Verdict;
  /** All a month. */
  needed: Money;
  usual: Money;
  best: Money;
  /** When usual months would get there, or months half as good as the best if usual ones leave nothing. */
  feasibleDate: Day | null;
}

/** `leftOver` is each recent month's income less spending. `committed` is what other goals need of it. */
export function savingRealism(
  plan: { remaining: Money; targetDate: Day; committed: Money },
  saving: { leftOver: readonly Money[]; usual: Money; cuts: Money },
  today: Day,
): SavingRealism | null {
  const { leftOver, cuts } = saving;
  if (leftOver.length < MIN_MONTHS) return null;
  const days = daysBetween(today, plan.targetDate);
  const needed = roundMoney(
    plan.remaining / Math.max(1, days / DAYS_PER_MONTH),
  );
  const usual = money(saving.usual - plan.committed);
  const best = money(Math.max(...leftOver, saving.usual) - plan.committed);
  const monthly = usual > 0 ? usual : best / 2;
  const stretch = needed <= best ? 'stretch' : 'beyond';
  return {
    verdict: needed <= usual + cuts ? 'realistic' : stretch,
    needed,
    usual,
    best,
    feasibleDate: arrivalAt(monthly / DAYS_PER_MONTH, plan.remaining, today),
  };
}

export interface ReducingRealism {
  verdict: Verdict;
  /** The lowest recent month. */
  best: Money;
  /** Recent months at or under the target, out of `months`. */
  monthsMet: number;
  months: number;
}

/** A cut this small needs no precedent. */
export const GENTLE_CUT = 0.1;

/** `baseline` less the gentle cut, rounded down to two digits: any higher, and the goal could earn no badge. */
export function gentleTarget(baseline: Money): Money {
  const exact = Math.max(1, baseline * (1 - GENTLE_CUT));
  const step = 10 ** Math.max(0, Math.floor(Math.log10(exact)) - 1);
  return money(Math.floor(exact / step) * step);
}

export function reducingRealism(
  plan: { target: Money; baseline: Money },
  spent: readonly Money[],
): ReducingRealism | null {
  if (spent.length < MIN_MONTHS) return null;
  const monthsMet = spent.filter((amount) => amount <= plan.target).length;
  const isGentle = plan.target >= gentleTarget(plan.baseline);
  const stretch = monthsMet > 0 || isGentle ? 'stretch' : 'beyond';
  return {
    verdict: monthsMet > 1 ? 'realistic' : stretch,
    best: money(Math.min(...spent)),
    monthsMet,
    months: spent.length,
  };
}

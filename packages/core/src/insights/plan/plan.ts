import type { Day } from '../../calendar';
import type { GoalTarget, Standing } from '../../goals';
import type { Category } from '../../ledger';
import { money, type Money } from '../../money';
import type { CardAction } from '../card';
import type { Commitment } from './commitment';
import type { Spending } from './cuts';
import type { Option, Step } from './step';

export const MOST_STEPS = 3;

/** No change is needed, the steps close the gap, or they fall short of it. */
export const PLAN_VERDICTS = ['enough', 'closes', 'short'] as const;

/** All for a month. The steps answer to `gap`. */
export interface PlanFigures {
  verdict: (typeof PLAN_VERDICTS)[number];
  /** Set for a reduce goal. */
  category: Category | null;
  /** Save: what the goal needs. Reduce: its target. */
  need: Money;
  /** Save: what usually goes to it already. Reduce: what is usually spent. */
  usual: Money;
  gap: Money;
  /** Spending less counts for nothing until the money is moved to savings. */
  isSavedByMoving?: boolean;
  /** When the steps fall short: a date or an amount that they would meet. */
  works: Partial<GoalTarget>;
}

export interface PlanStep extends Option {
  /** Set once the member has taken it. */
  commitment?: Commitment;
}

export interface Plan extends PlanFigures {
  standing: Standing;
  steps: PlanStep[];
}

/** What a plan is drawn up from. */
export interface Brief {
  standing: Standing;
  spending: Spending;
  /** Usual months are those before this day: the first step taken must not count as usual too. */
  basisDay: Day;
  taken: PlanStep[];
  /** False for a step that was swapped out, or whose saving another step counts already. */
  isFree: (step: Step) => boolean;
}

export function sumOf(steps: readonly Option[]): Money {
  return money(steps.reduce((sum, { step }) => sum + step.monthly, 0));
}

export function stepsToTake({ steps }: Plan): PlanStep[] {
  return steps.filter(({ commitment }) => !commitment);
}

/** What a card offers on a plan's behalf: terms that work, or else the steps not taken yet. */
export function offerOf(plan: Plan | undefined): CardAction | null {
  if (!plan) return null;
  const { targetDate, targetAmount } = plan.works;
  if (targetDate) return { type: 'retarget', targetDate };
  if (targetAmount) return { type: 'retarget', targetAmount };
  const steps = stepsToTake(plan).map(({ step }) => step);
  return steps.length > 0 ? { type: 'steps', steps } : null;
}

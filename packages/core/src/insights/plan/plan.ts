import { addDays, earlierDay, type Day } from '../../calendar';
import { isOpen, type GoalTarget, type Standing } from '../../goals';
import type { Category } from '../../ledger';
import { money, type Money } from '../../money';
import { stepsOf, type CardAction } from '../card';
import { isRefused } from '../learning';
import { hasOwnGoal, perScene, type Scene } from '../scene';
import { overlap } from '../subject';
import type { Commitment } from './commitment';
import { spendingBefore, type Spending } from './cuts';
import { reducePlan } from './reducePlan';
import { savePlan } from './savePlan';
import { isStanding, stepId, type Option, type Step } from './step';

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

/** Each open goal's plan, by id. A goal has none until there is a full month to go by. */
export const plansOf = perScene((scene): Map<string, Plan> => {
  const plans = new Map<string, Plan>();
  const running = scene.commitments.filter(
    ({ isRunning, step }) => isRunning && isStanding(step) && step.monthly > 0,
  );
  // A reduce goal owns its category, whatever a save goal took there before.
  const counted = running.filter(({ goalId, step }) => {
    const goal = scene.standings.find((one) => one.goal.id === goalId)?.goal;
    return (
      goal &&
      (goal.category ||
        !step.subject ||
        !hasOwnGoal(scene, step.subject.category))
    );
  });
  const claimed = counted.map(({ step }) => step);
  for (const standing of scene.standings.filter(isOpen)) {
    const { goal } = standing;
    const own = counted.filter(({ goalId }) => goalId === goal.id);
    const basisDay = own
      .map((one) => one.acceptedOn)
      .reduce(earlierDay, addDays(scene.day, 1));
    const spending = spendingBefore(scene, addDays(scene.day, 1));
    if (!spending) break;
    const swapped = swappedOut(scene, goal.id);
    const plan = (goal.category ? reducePlan : savePlan)(scene, {
      standing,
      spending,
      basisDay,
      taken: own.map((commitment) => ({
        step: commitment.step,
        rows: [],
        commitment,
      })),
      isFree: (step) =>
        !swapped.has(stepId(step)) &&
        !claimed.some(({ subject }) => overlap(subject, step.subject)),
    });
    claimed.push(...plan.steps.map(({ step }) => step));
    plans.set(goal.id, { ...plan, standing });
  }
  return plans;
});

function swappedOut({ cards }: Scene, goalId: string): Set<string> {
  return new Set(
    cards
      .filter(
        (card) =>
          card.facts.rule === 'step' &&
          card.goal?.id === goalId &&
          isRefused(card),
      )
      .flatMap(stepsOf)
      .map(stepId),
  );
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

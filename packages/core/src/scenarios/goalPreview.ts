import {
  addDays,
  DAYS_PER_MONTH,
  daysBetween,
  laterDay,
  type Day,
} from '../calendar';
import { arrivalAt, type Goal, type Standing } from '../goals';
import { clamp, roundMoney, type Money } from '../money';
import type { Target } from './baseline';
import type { Shift } from './preview';

/** As much of an open goal's standing as a preview needs. */
export type GoalState = Pick<
  Goal,
  'id' | 'name' | 'category' | 'targetAmount' | 'targetDate' | 'baseline'
> &
  Pick<Standing, 'amount' | 'share' | 'dailyRate' | 'measuredOn'>;

export interface GoalPreview {
  goal: GoalState;
  /** Save: what it would hold on its deadline. Reduce: 30 days' spending. */
  amount: Shift;
  /** From 0 to 1. */
  progress: Shift<number>;
  /** Save goals only. Null when it would not arrive. */
  arrival: Shift<Day | null> | null;
}

function both<Value>(
  after: number,
  of: (added: number) => Value,
): Shift<Value> {
  return { before: of(0), after: of(after) };
}

/** The goals that spending `added` more a month on `target` would move. `targets` hold its category. */
export function goalPreviews(
  goals: readonly GoalState[],
  targets: readonly Target[],
  { category }: Target,
  added: Money,
  today: Day,
): GoalPreview[] {
  const whole = targets.find(
    ({ scope, key }) => scope === 'category' && key === category,
  );
  return goals.flatMap((goal) => {
    if (goal.category === null) return savePreview(goal, added, today);
    return goal.category === category && whole
      ? reducePreview(goal, added / whole.monthly)
      : [];
  });
}

// Each goal gets only its share, so that one saving is never counted twice.
function savePreview(goal: GoalState, added: Money, today: Day): GoalPreview {
  const { amount, targetAmount, measuredOn } = goal;
  const days = Math.max(0, daysBetween(measuredOn, goal.targetDate));
  const rateWith = (spent: number): number =>
    goal.dailyRate - (goal.share * spent) / DAYS_PER_MONTH;
  const heldWith = (spent: number): Money =>
    roundMoney(clamp(amount + rateWith(spent) * days, 0, targetAmount));
  return {
    goal,
    amount: both(added, heldWith),
    progress: both(added, (spent) => heldWith(spent) / targetAmount),
    arrival: both(added, (spent) => {
      const day = arrivalAt(rateWith(spent), targetAmount - amount, measuredOn);
      return day && laterDay(day, addDays(today, 1));
    }),
  };
}

function reducePreview(goal: GoalState, growth: number): GoalPreview {
  const start = goal.baseline ?? goal.amount;
  const cut = Math.max(1, start - goal.targetAmount);
  const levelWith = (share: number): Money =>
    roundMoney(goal.amount * Math.max(0, 1 + share));
  return {
    goal,
    amount: both(growth, levelWith),
    progress: both(growth, (share) =>
      clamp((start - levelWith(share)) / cut, 0, 1),
    ),
    arrival: null,
  };
}

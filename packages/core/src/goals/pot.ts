import type { Day } from '../calendar';
import { apportion, money, type Money } from '../money';
import { daysLeft, isRunning, type Goal } from './goal';

/** Money shared between the save goals that are measured in the same way. */
export interface Pot {
  heldBy: (goal: Goal) => Money;
  /** Shares out a gain or a loss made on `day`. Returns the part that the goals took. */
  add: (amount: number, day: Day) => number;
}

export function createPot(goals: readonly Goal[]): Pot {
  const held = new Map(goals.map((goal) => [goal, 0]));
  const heldBy = (goal: Goal): Money => money(held.get(goal) ?? 0);
  const remaining = (goal: Goal): number => goal.targetAmount - heldBy(goal);
  const released = new Set<Goal>();
  // Saved beyond every target, or for a goal that has ended. Losses take it first.
  let spare = 0;

  function split(
    amount: number,
    among: readonly Goal[],
    weightOf: (goal: Goal) => number,
  ): [Goal, number][] {
    const whole = among.reduce((sum, goal) => sum + weightOf(goal), 0);
    const exact = among.map((goal) => (amount * weightOf(goal)) / whole);
    const parts = apportion(exact, money(amount));
    return among.map((goal, index) => [goal, parts[index] ?? 0]);
  }

  function gain(amount: number, running: readonly Goal[], day: Day): void {
    const open = running.filter((goal) => remaining(goal) > 0);
    if (open.length === 0) {
      spare += amount;
      return;
    }
    const dailyNeed = (goal: Goal): number =>
      remaining(goal) / daysLeft(goal, day);
    let over = 0;
    for (const [goal, part] of split(amount, open, dailyNeed)) {
      const taken = Math.min(part, remaining(goal));
      held.set(goal, heldBy(goal) + taken);
      over += part - taken;
    }
    if (over > 0) gain(over, open, day);
  }

  function lose(amount: number, running: readonly Goal[]): void {
    const fromSpare = Math.min(spare, amount);
    spare -= fromSpare;
    const holders = running.filter((goal) => heldBy(goal) > 0);
    const holdings = holders.reduce((sum, goal) => sum + heldBy(goal), 0);
    const fromHoldings = Math.min(holdings, amount - fromSpare);
    const overdrawn = amount - fromSpare - fromHoldings;
    for (const [goal, part] of [
      ...split(fromHoldings, holders, heldBy),
      ...split(overdrawn, running, (goal) => goal.targetAmount),
    ]) {
      held.set(goal, heldBy(goal) - part);
    }
  }

  function add(amount: number, day: Day): number {
    const running = goals.filter((goal) => isRunning(goal, day));
    if (amount === 0 || running.length === 0) return 0;
    for (const goal of goals) {
      if (goal.startDate > day || running.includes(goal)) continue;
      if (!released.has(goal)) spare += Math.max(0, heldBy(goal));
      released.add(goal);
    }
    const spareBefore = spare;
    if (amount > 0) gain(amount, running, day);
    else lose(-amount, running);
    return amount - (spare - spareBefore);
  }

  return { heldBy, add };
}

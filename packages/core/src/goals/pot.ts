import { addDays, type Day } from '../calendar';
import { apportion, money } from '../money';
import { daysLeft, isRunning, termsOn, type Goal } from './goal';

/** Money moved to savings or investments, and what stayed unspent beyond that. Only `leftOver` goals share the second. */
export type Stream = 'putAway' | 'leftOver';

type Holding = Record<Stream, number>;

interface Saver extends Holding {
  goal: Goal;
  /** What it held when it met its target. A reached goal stays reached when its money is spent. */
  reached: Holding | null;
}

/** The money that a member's save goals share. */
export interface Pot {
  /** Shares out a gain or a loss made on `day`, by the terms in force that morning. */
  add: (stream: Stream, amount: number, day: Day) => void;
  /** What the goal holds at the end of `day`, under `terms`. */
  settle: (terms: Goal, day: Day) => { amount: number; putAway: number };
}

/** Overspending wears down what was left over, but never what was put away. */
const amountOf = ({ putAway, leftOver }: Holding): number =>
  putAway + Math.max(0, leftOver);

const sumOf = (savers: Saver[], weightOf: (saver: Saver) => number): number =>
  savers.reduce((sum, saver) => sum + weightOf(saver), 0);

function split(
  amount: number,
  among: Saver[],
  weightOf: (saver: Saver) => number,
): [Saver, number][] {
  if (amount === 0 || among.length === 0) return [];
  const whole = sumOf(among, weightOf);
  const exact = among.map((saver) => (amount * weightOf(saver)) / whole);
  const parts = apportion(exact, money(amount));
  return among.map((saver, index) => [saver, parts[index] ?? 0]);
}

function roomIn(saver: Saver, stream: Stream, { targetAmount }: Goal): number {
  const deficit = stream === 'leftOver' ? Math.max(0, -saver.leftOver) : 0;
  return targetAmount - amountOf(saver) + deficit;
}

export function createPot(goals: readonly Goal[]): Pot {
  const savers = new Map<string, Saver>(
    goals.map((goal) => [
      goal.id,
      { goal, putAway: 0, leftOver: 0, reached: null },
    ]),
  );
  // Saved while no goal had room. Losses take it first, and a goal that resumes may have it.
  const spare: Holding = { putAway: 0, leftOver: 0 };
  const morning = ({ goal }: Saver, day: Day): Goal =>
    termsOn(goal, addDays(day, -1));
  const isSaving = (saver: Saver, day: Day): boolean =>
    !saver.reached && isRunning(morning(saver, day), day);
  const takes = (goal: Goal, stream: Stream): boolean =>
    stream === 'putAway' || goal.method === 'leftOver';

  function gain(
    stream: Stream,
    amount: number,
    among: Saver[],
    day: Day,
  ): void {
    const room = (one: Saver): number => roomIn(one, stream, morning(one, day));
    const open = among.filter((saver) => room(saver) > 0);
    if (open.length === 0) spare[stream] += amount;
    const need = (one: Saver): number =>
      room(one) / daysLeft(morning(one, day), day);
    let over = 0;
    for (const [saver, part] of split(amount, open, need)) {
      const taken = Math.min(part, room(saver));
      saver[stream] += taken;
      over += part - taken;
    }
    if (over > 0) gain(stream, over, open, day);
  }

  /** From the spare, then from goals that have ended, then from the rest, in proportion to what they hold. */
  function lose(
    stream: Stream,
    amount: number,
    among: Saver[],
    day: Day,
  ): void {
    let left = amount - Math.min(spare[stream], amount);
    spare[stream] -= amount - left;
    const held = (saver: Saver): number => saver[stream];
    const ended = [...savers.values()].filter((one) => !among.includes(one));
    for (const group of [ended, among]) {
      const holders = group.filter((saver) => held(saver) > 0);
      const taken = Math.min(left, sumOf(holders, held));
      for (const [saver, part] of split(taken, holders, held))
        saver[stream] -= part;
      left -= taken;
    }
    const size = (one: Saver): number => morning(one, day).targetAmount;
    for (const [saver, part] of split(left, among, size)) saver[stream] -= part;
  }

  return {
    add(stream, amount, day) {
      if (amount === 0 || goals.every((goal) => day < goal.startDate)) return;
      const among = [...savers.values()].filter(
        (saver) => takes(saver.goal, stream) && isSaving(saver, day),
      );
      (amount > 0 ? gain : lose)(stream, Math.abs(amount), among, day);
    },

    settle(terms, day) {
      const saver = savers.get(terms.id) as Saver;
      const { targetAmount, startDate } = terms;
      // What was saved before a goal began is no progress of its own.
      if (day === startDate) spare.putAway = spare.leftOver = 0;
      const resumes = !isSaving(saver, day);
      if (saver.reached && amountOf(saver.reached) < targetAmount)
        saver.reached = null;
      if (!saver.reached && isRunning(terms, day)) {
        for (const stream of ['putAway', 'leftOver'] as const) {
          if (
            !resumes ||
            !takes(terms, stream) ||
            amountOf(saver) >= targetAmount
          )
            continue;
          const taken = Math.min(spare[stream], roomIn(saver, stream, terms));
          saver[stream] += taken;
          spare[stream] -= taken;
        }
        if (amountOf(saver) >= targetAmount)
          saver.reached = { putAway: saver.putAway, leftOver: saver.leftOver };
      }
      const shown = saver.reached ?? saver;
      return { amount: amountOf(shown), putAway: shown.putAway };
    },
  };
}

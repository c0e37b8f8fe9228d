import { covers, earlierDay, type Day } from '../../calendar';
import type { History } from '../../ledger';
import { money, sumMoney, type Money } from '../../money';
import { insightId, stepsOf, type Card } from '../card';
import { judgeOf, stretchOf, wentWell, type FollowUp } from './followUp';
import { isStanding, stepId, type Step } from './step';

/** A step that the member took. The accepted card is the fact that is stored. */
export interface TakenStep {
  id: string;
  cardId: string;
  /** Its place among the card's steps. */
  index: number;
  goalId: string | null;
  step: Step;
  acceptedOn: Day;
  endedOn: Day | null;
  /** It has not ended, and nor has its goal. */
  isRunning: boolean;
}

export interface Commitment extends TakenStep {
  /** Oldest first. */
  followUps: FollowUp[];
  /** What those stretches came to: spent less than usual, or put away beyond it. May be negative. */
  gained: Money;
  /** The day of its second good follow-up running, after spending that only moved elsewhere. */
  heldOn: Day | null;
}

/** Its habit and its reminder have this id too. */
export function takenId(cardId: string, index: number): string {
  return index === 0 ? cardId : insightId(cardId, index);
}

/** In the order taken. A step ends when another size of it is taken. */
export function takenSteps(cards: readonly Card[]): TakenStep[] {
  const taken = cards
    .flatMap((card) => {
      const { id, acceptance, goal } = card;
      if (!acceptance) return [];
      return stepsOf(card).map((step, index) => ({
        id: takenId(id, index),
        cardId: id,
        index,
        goalId: goal?.id ?? null,
        step,
        acceptedOn: acceptance.on,
        endedOn: acceptance.takings[index]?.endedOn ?? null,
        isRunning: acceptance.state !== 'over',
      }));
    })
    .sort((a, b) => a.acceptedOn.localeCompare(b.acceptedOn));
  const keys = taken.map(({ step, goalId }) =>
    step.subject ? stepId(step) : `${stepId(step)} ${goalId}`,
  );
  return taken.map((one, index) => {
    const next = taken[keys.indexOf(keys[index] ?? '', index + 1)];
    const endedOn = one.endedOn ?? next?.acceptedOn ?? null;
    return { ...one, endedOn, isRunning: one.isRunning && endedOn === null };
  });
}

/** The monthly cut in everyday spending that the running steps ask for. */
export function cutAskedBy(cards: readonly Card[]): Money {
  return sumMoney(
    takenSteps(cards)
      .filter(
        ({ isRunning, step }) =>
          isRunning && step.kind === 'cap' && isStanding(step),
      )
      .map(({ step }) => step.monthly),
  );
}

export function gainOf({ result, amount, expected }: FollowUp): Money {
  return result === 'moved' || result === 'notMoved'
    ? amount
    : money(expected - amount);
}

/** `lastDay` is the last day of the step's goal, if that has come. `settled` are earlier results whose rows have not changed. */
export function commitmentOf(
  taken: TakenStep,
  history: History,
  lastDay: Day | null,
  settled: readonly FollowUp[] = [],
): Commitment {
  const { step, acceptedOn, endedOn } = taken;
  const end = [endedOn, lastDay, step.until].reduce<Day>(
    (first, day) => earlierDay(first, day ?? first),
    history.asOf ?? acceptedOn,
  );
  const followUps: FollowUp[] = [];
  const most =
    step.usual + step.monthly === 0 ? 0 : isStanding(step) ? Infinity : 1;
  let judge: ReturnType<typeof judgeOf> | undefined;
  for (let index = 0; index < most; index++) {
    const range = stretchOf(step, acceptedOn, index);
    if (range.to > end) break;
    if (!covers(history.covered, range)) continue;
    const known = settled.find(({ from }) => from === range.from);
    followUps.push(
      known ?? (judge ??= judgeOf(step, acceptedOn, history))(range),
    );
  }
  const isGood = (one?: FollowUp): boolean =>
    !!one && wentWell(one) && gainOf(one) > one.elsewhere;
  const held = followUps.find(
    (one, index) => isGood(one) && isGood(followUps[index - 1]),
  );
  return {
    ...taken,
    followUps,
    gained: sumMoney(followUps.map(gainOf)),
    heldOn: held?.date ?? null,
  };
}

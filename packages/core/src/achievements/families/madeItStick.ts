import { addDays, monthOf, trailingDays, type DayRange } from '../../calendar';
import {
  BLOCK_DAYS,
  gainOf,
  spendingOn,
  type Commitment,
  type FollowUp,
} from '../../insights';
import { total } from '../../money';
import type { Earning, Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { SETTLING_DAYS } from '../months';
import { windowsOf } from '../outcome';

/** A change that comes later than this was not the step's doing. */
const MOST_FOLLOW_UPS = 6;

export type FollowUpPair = [FollowUp, FollowUp];

export function daysOf([first, second]: FollowUpPair): DayRange {
  return { from: first.from, to: addDays(second.date, -1) };
}

/** Each two follow-ups running that `isGood`, once they have settled. */
export function goodPairs(
  facts: Facts,
  { followUps, step, acceptedOn }: Commitment,
  isGood: (followUp: FollowUp) => boolean,
): FollowUpPair[] {
  const spentIn = (range: DayRange): number =>
    total(spendingOn(step, facts.history, range));
  // Spending that had already stopped was not stopped by the step.
  const before = spentIn(trailingDays(acceptedOn, 2 * BLOCK_DAYS));
  return (
    windowsOf(followUps.slice(0, MOST_FOLLOW_UPS), 2) as FollowUpPair[]
  ).filter(
    (pair) =>
      pair.every(isGood) &&
      !facts.flawIn(daysOf(pair)) &&
      (step.kind === 'transfer' || spentIn(daysOf(pair)) < before),
  );
}

export function spentLessOver(
  { history }: Facts,
  { step }: Commitment,
  pair: FollowUpPair,
): Earning {
  return {
    period: daysOf(pair),
    figures: pair.map(({ date, amount, expected }) => ({
      label: step.kind === 'cap' ? 'clearChange' : 'monthInCategory',
      day: addDays(date, -1),
      month: monthOf(addDays(date, -1)),
      amount,
      against: expected,
    })),
    rows: spendingOn(step, history, daysOf(pair)),
  };
}

function isClear(followUp: FollowUp): boolean {
  return (
    followUp.result === 'clearChange' && gainOf(followUp) >= followUp.elsewhere
  );
}

function stepJudge(facts: Facts, commitment: Commitment): Judge {
  const { acceptedOn, followUps, isRunning, step } = commitment;
  return {
    earning() {
      const [pair] = goodPairs(facts, commitment, isClear);
      return pair && spentLessOver(facts, commitment, pair);
    },
    standing(tier) {
      if (!isRunning || followUps.length >= MOST_FOLLOW_UPS) {
        return notStarted('takeAdvice').standing(tier);
      }
      const [before, last] = [followUps.at(-2), followUps.at(-1)];
      const clear =
        last && isClear(last) ? (before && isClear(before) ? 2 : 1) : 0;
      const judgedTo = last ? addDays(last.date, -1) : acceptedOn;
      const day = addDays(judgedTo, (2 - clear) * BLOCK_DAYS);
      const { merchant, category } = step.subject ?? {};
      return {
        have: 0,
        share: clear / 2,
        next: { kind: 'holdLonger', day, name: merchant?.name, category },
        decidedOn: addDays(day, SETTLING_DAYS),
      };
    },
  };
}

export function madeItStick(facts: Facts): Judge {
  const judges = facts.commitments
    .filter(({ step }) => step.kind === 'cap' && !step.until)
    .map((commitment) => stepJudge(facts, commitment));
  return bestOf(judges, notStarted('takeAdvice'));
}

import { addDays, trailingDays, type DayRange } from '../../calendar';
import {
  BLOCK_DAYS,
  isAbout,
  type Commitment,
  type FollowUp,
  type Subject,
} from '../../insights';
import { isSpending, within } from '../../ledger';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { SETTLING_DAYS } from '../months';
import { holdOf, type Outcome } from '../outcome';

const FOLLOW_UPS = 2;

function blockOf({ date }: FollowUp): DayRange {
  return trailingDays(addDays(date, -1), BLOCK_DAYS);
}

function adviceJudge(
  facts: Facts,
  { acceptedOn, followUps: all }: Commitment,
  subject: Subject,
): Judge {
  // The first two clear changes running, or else the latest one that a second could follow.
  const isClear = (index: number): boolean =>
    all[index]?.result === 'clearChange';
  const start = all.findIndex(
    (_, index) => isClear(index) && isClear(index + 1),
  );
  const followUps =
    start < 0 ? all.slice(-1) : all.slice(start, start + FOLLOW_UPS);
  function outcomeOf(followUp: FollowUp): Outcome {
    const { result, amount, expected, elsewhere } = followUp;
    if (result !== 'clearChange') return 'missed';
    if (amount + elsewhere > expected) return 'spendingMoved';
    return facts.flawIn(blockOf(followUp)) ?? 'met';
  }

  const [first, second] = followUps;
  return {
    earning() {
      if (!first || !second) return undefined;
      if (followUps.some((one) => outcomeOf(one) !== 'met')) return undefined;
      const period = { from: blockOf(first).from, to: blockOf(second).to };
      return {
        period,
        figures: followUps.map((followUp) => ({
          label: 'clearChange',
          day: blockOf(followUp).to,
          amount: followUp.amount,
          against: followUp.expected,
        })),
        rows: within(facts.history.transactions, period).filter(
          (row) => isSpending(row) && isAbout(subject, row),
        ),
      };
    },
    standing(tier) {
      const failed = followUps
        .map(outcomeOf)
        .find((outcome) => outcome !== 'met' && outcome !== 'uncovered');
      if (failed) {
        return notStarted('takeAdvice', holdOf(failed)?.kind).standing(tier);
      }
      const last = second ?? first;
      const missing = FOLLOW_UPS - followUps.length;
      const day = addDays(
        last ? blockOf(last).to : acceptedOn,
        missing * BLOCK_DAYS,
      );
      return {
        have: 0,
        share: followUps.length / FOLLOW_UPS,
        next: { kind: 'holdLonger', day },
        decidedOn: addDays(day, SETTLING_DAYS),
      };
    },
  };
}

export function madeItStick(facts: Facts): Judge {
  const judges = facts.commitments.flatMap((commitment) =>
    commitment.step.kind === 'cap' && commitment.step.subject
      ? adviceJudge(facts, commitment, commitment.step.subject)
      : [],
  );
  return bestOf(judges, notStarted('takeAdvice'));
}

import { addDays, trailingDays, type DayRange } from '../../calendar';
import {
  BLOCK_DAYS,
  isAbout,
  MIN_BASELINE_BLOCKS,
  type Commitment,
  type FollowUp,
  type Watch,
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
  { acceptedOn, followUps }: Commitment,
  { subject }: Extract<Watch, { type: 'spending' }>,
): Judge {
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
  // Against a single block, a clear change is too often chance to certify.
  const judges = facts.commitments.flatMap((commitment) =>
    commitment.watch.type === 'spending' &&
    commitment.watch.blocks.length >= MIN_BASELINE_BLOCKS
      ? adviceJudge(facts, commitment, commitment.watch)
      : [],
  );
  return bestOf(judges, notStarted('takeAdvice'));
}

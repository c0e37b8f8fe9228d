import { addDays, trailingDays, type DayRange } from '../../calendar';
import {
  BLOCK_DAYS,
  isAbout,
  isClearChange,
  MIN_BASELINE_BLOCKS,
  type Commitment,
  type FollowUp,
  type Watch,
} from '../../insights';
import { isSpending, within, type Transaction } from '../../ledger';
import { total } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { SETTLING_DAYS } from '../months';
import { holdOf, type Outcome } from '../outcome';

const FOLLOW_UPS = 2;
const MIN_PURCHASES = 5;

function blockOf({ date }: FollowUp): DayRange {
  return trailingDays(addDays(date, -1), BLOCK_DAYS);
}

function adviceJudge(
  facts: Facts,
  { acceptedOn, followUps }: Commitment,
  { subject, blocks, from }: Extract<Watch, { type: 'spending' }>,
): Judge {
  const ownIn = (
    rows: readonly Transaction[],
    range: DayRange,
  ): Transaction[] =>
    within(rows, range).filter(
      (row) => isSpending(row) && isAbout(subject, row),
    );

  const bankedBlocks = blocks.map((_, index) => {
    const last = addDays(from, (index + 1) * BLOCK_DAYS - 1);
    const block = trailingDays(last, BLOCK_DAYS);
    return total(ownIn(facts.banked.rowsIn(block), block));
  });

  function outcomeOf(followUp: FollowUp): Outcome {
    const { result, amount, expected, elsewhere } = followUp;
    if (result !== 'clearChange') return 'missed';
    const block = blockOf(followUp);
    const flaw = facts.flawIn(block);
    if (flaw) return flaw;
    const banked = facts.banked.rowsIn(block);
    if (banked.filter(isSpending).length < MIN_PURCHASES) return 'quiet';
    if (!isClearChange(total(ownIn(banked, block)), bankedBlocks))
      return 'edits';
    return amount + elsewhere <= expected ? 'met' : 'spendingMoved';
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
        rows: ownIn(facts.history.transactions, period),
      };
    },
    standing(tier) {
      const failed = followUps
        .filter(
          (one) =>
            blockOf(one).to <= facts.settledThrough ||
            one.result !== 'clearChange',
        )
        .map(outcomeOf)
        .find((outcome) => outcome !== 'met');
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

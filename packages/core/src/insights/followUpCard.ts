import type { Day } from '../calendar';
import { isOpen, roundFigure, type Standing } from '../goals';
import { within } from '../ledger';
import {
  amountCap,
  countCap,
  transferTomorrow,
  type AdviceAction,
} from './action';
import { BLOCK_WEEKS } from './blocks';
import { followUpTopic, type Commitment } from './commitment';
import type { FollowUp } from './followUp';
import type { Candidate, GoalCard } from './goalCard';
import type { Setting } from './scene';

/** The report on one follow-up of the advice on `accepted`. */
export function followUpCandidate(
  commitment: Commitment,
  followUp: FollowUp,
  accepted: GoalCard,
  standing: Standing,
  setting: Setting,
): Candidate {
  const { watch, acceptedOn, followUps } = commitment;
  const subject = watch.type === 'spending' ? watch.subject : null;
  const { transactions } = setting.history;
  const since = within(transactions, { from: acceptedOn, to: followUp.date });
  const own = since.filter((row) => followUp.evidence.includes(row.id));
  // When nothing was spent or moved, the rows that led to the advice show what it is compared with.
  const before = new Set(own.length > 0 ? [] : accepted.evidence);
  // One gentler step is worth offering. Easing it again and again is nagging.
  const mayRetry = isOpen(standing) && accepted.facts.rule !== 'followUp';
  return {
    goal: standing.goal,
    topic: followUpTopic(commitment),
    finding: {
      facts: { rule: 'followUp', subject, followUp },
      subject,
      occasion: String(followUps.indexOf(followUp)),
      weight: 0,
      observations: own.length,
      evidence:
        own.length > 0 ? own : transactions.filter((row) => before.has(row.id)),
      action: mayRetry
        ? gentlerStep(
            accepted.action,
            followUp,
            setting.today,
            setting.history.currency,
          )
        : null,
    },
  };
}

/** Halfway between what was tried and what happened. Null when the advice worked. */
function gentlerStep(
  tried: AdviceAction | null,
  { result, amount, expected, evidence }: FollowUp,
  today: Day,
  currency: string,
): AdviceAction | null {
  if (result === 'notMoved') {
    const half = roundFigure((expected - amount) / 2, currency);
    return half > 0 ? transferTomorrow(today, half) : null;
  }
  if (result !== 'noChange' || tried?.type !== 'habit') return null;
  const isCount = tried.limitType === 'count';
  const actual = (isCount ? evidence.length : amount) / BLOCK_WEEKS;
  const halfway = (tried.limit + actual) / 2;
  const step = isCount
    ? countCap(tried.subject, Math.ceil(halfway))
    : amountCap(tried.subject, halfway, currency);
  if (step.limit > tried.limit && step.limit < actual) return step;
  return amountCap(
    tried.subject,
    (amount + expected) / 2 / BLOCK_WEEKS,
    currency,
  );
}

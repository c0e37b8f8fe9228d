import { addDays, laterDay, type Day, type DayRange } from '../calendar';
import { booksOf } from '../goals';
import { within, type History, type Transaction } from '../ledger';
import { mean, median, money, roundMoney, total, type Money } from '../money';
import { BLOCK_DAYS, blocksOn, usualSpend } from './blocks';
import { netSaved, savingsMoves } from './contributions';
import type { GoalCard } from './goalCard';
import {
  holdsSubject,
  isEveryday,
  merchantSubject,
  type Subject,
} from './subject';

export const FOLLOW_UP_RESULTS = [
  'clearChange',
  'backToUsual',
  'noChange',
  'moved',
  'notMoved',
] as const;

const CLEAR_CHANGE_PERCENT = 90;
const USUAL_PERCENT = 110;
/** A second follow-up shows whether a clear change held. */
const MAX_FOLLOW_UPS = 2;
const MOVED_SHARE = 0.9;

export interface FollowUp {
  /** The day after the 28 that it reports on. */
  date: Day;
  result: (typeof FOLLOW_UP_RESULTS)[number];
  /** Spent in those days, or moved to savings. */
  amount: Money;
  /** The baseline, or the amount that was to be moved. */
  expected: Money;
  /** How far other flexible spending rose meanwhile. */
  elsewhere: Money;
  evidence: string[];
}

/** What was true when advice was accepted, frozen so that the follow-up is fair. */
export type Watch =
  | {
      type: 'spending';
      /** Null watches all flexible spending. */
      subject: Subject | null;
      /** The four-week blocks before the one that led to the advice: a spike falls back by itself. */
      blocks: Money[];
      usualElsewhere: Money;
    }
  | { type: 'transfer'; amount: Money; usual: Money };

export interface Commitment {
  /** The id of the accepted card. */
  id: string;
  goalId: string;
  acceptedOn: Day;
  watch: Watch;
  /** Oldest first. */
  followUps: FollowUp[];
}

export function followUpTopic({ id }: { id: string }): string {
  return `followUp ${id}`;
}

/** Null for advice with nothing to measure, such as a new date. */
export function commitTo(
  card: GoalCard,
  history: History,
  today: Day,
  earlier: readonly Commitment[] = [],
): Commitment | null {
  // A gentler step keeps the first step's baseline, or the raised spending would become "usual".
  const tried = earlier.find((one) => followUpTopic(one) === card.topic)?.watch;
  const watch = tried?.type === 'spending' ? tried : watchFor(card, history);
  if (!watch || !card.goal) return null;
  return {
    id: card.id,
    goalId: card.goal.id,
    acceptedOn: today,
    watch,
    followUps: [],
  };
}

function watchFor(
  { action, subject, facts }: GoalCard,
  history: History,
): Watch | null {
  const blocks = history.asOf ? blocksOn(history, history.asOf) : null;
  if (action?.type === 'reminder' && action.purpose === 'transfer') {
    // A standing transfer that would have happened anyway is not the advice at work.
    const books = booksOf(history);
    const usual =
      facts.rule === 'missedContribution' || !blocks
        ? 0
        : median(
            blocks.baseline.map((block) =>
              netSaved(books, savingsMoves(books, block)),
            ),
          );
    return {
      type: 'transfer',
      amount: action.amount,
      usual: roundMoney(Math.max(0, usual)),
    };
  }
  const isCut = action?.type === 'habit' || facts.rule === 'paydaySurge';
  if (!isCut || !blocks) return null;
  const watched = action?.type === 'habit' ? action.subject : subject;
  const { own, others } = splitSpending(history, watched, blocks.before);
  return {
    type: 'spending',
    subject: watched,
    blocks: blocks.baseline.map((block) => total(within(own, block))),
    usualElsewhere: roundMoney(usualSpend(others, blocks)),
  };
}

function splitSpending(
  history: History,
  subject: Subject | null,
  range: DayRange,
): { own: Transaction[]; others: Transaction[] } {
  const rows = within(history.spending, range);
  const isOwn = (row: Transaction): boolean =>
    subject ? holdsSubject(subject, merchantSubject(row)) : isEveryday(row);
  return {
    own: rows.filter(isOwn),
    others: rows.filter((row) => isEveryday(row) && !isOwn(row)),
  };
}

/** Worked out afresh from the ledger, so that a corrected transaction corrects the result. */
export function followUpsOf(
  { acceptedOn, watch }: Commitment,
  history: History,
): FollowUp[] {
  const followUps: FollowUp[] = [];
  let from = addDays(acceptedOn, watch.type === 'transfer' ? 0 : 1);
  while (followUps.length < MAX_FOLLOW_UPS) {
    const range = coveredBlockFrom(history, from);
    if (!range) break;
    from = addDays(range.to, 1);
    const report =
      watch.type === 'transfer'
        ? transferReport(watch, history, range)
        : spendingReport(watch, history, range);
    followUps.push({ date: from, ...report });
    if (report.result !== 'clearChange') break;
  }
  return followUps;
}

function coveredBlockFrom({ covered }: History, day: Day): DayRange | null {
  for (const range of covered) {
    const from = laterDay(range.from, day);
    const to = addDays(from, BLOCK_DAYS - 1);
    if (to <= range.to) return { from, to };
  }
  return null;
}

function spendingReport(
  { subject, blocks, usualElsewhere }: Extract<Watch, { type: 'spending' }>,
  history: History,
  range: DayRange,
): Omit<FollowUp, 'date'> {
  const { own, others } = splitSpending(history, subject, range);
  const amount = total(own);
  const expected = roundMoney(mean(blocks));
  const lowest = Math.min(...blocks);
  const isClear = lowest > 0 && 100 * amount <= CLEAR_CHANGE_PERCENT * lowest;
  const usual =
    100 * amount <= USUAL_PERCENT * expected ? 'backToUsual' : 'noChange';
  return {
    result: isClear ? 'clearChange' : usual,
    amount,
    expected,
    elsewhere: money(Math.max(0, total(others) - usualElsewhere)),
    evidence: own.map(({ id }) => id),
  };
}

function transferReport(
  watch: Extract<Watch, { type: 'transfer' }>,
  history: History,
  range: DayRange,
): Omit<FollowUp, 'date'> {
  const books = booksOf(history);
  const moves = savingsMoves(books, range);
  const amount = money(Math.max(0, netSaved(books, moves) - watch.usual));
  return {
    result: amount >= watch.amount * MOVED_SHARE ? 'moved' : 'notMoved',
    amount,
    expected: watch.amount,
    elsewhere: money(0),
    evidence: moves.map(({ id }) => id),
  };
}

/** What a clear change saved, before and after the rise in other flexible spending. */
export function savingOf({ amount, expected, elsewhere }: FollowUp): {
  gross: Money;
  net: Money;
} {
  return {
    gross: money(expected - amount),
    net: money(expected - amount - elsewhere),
  };
}

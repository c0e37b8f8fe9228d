import { addDays, laterDay, type Day, type DayRange } from '../calendar';
import { booksOf } from '../goals';
import type { History } from '../ledger';
import { mean, money, roundMoney, total, type Money } from '../money';
import { BLOCK_DAYS } from './blocks';
import { splitSpending, type Commitment, type Watch } from './commitment';
import { netSaved, savingsMoves } from './contributions';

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
  const usual =
    100 * amount <= USUAL_PERCENT * expected ? 'backToUsual' : 'noChange';
  return {
    result: isClearChange(amount, blocks) ? 'clearChange' : usual,
    amount,
    expected,
    elsewhere: money(Math.max(0, total(others) - usualElsewhere)),
    evidence: own.map(({ id }) => id),
  };
}

export function isClearChange(
  amount: Money,
  blocks: readonly Money[],
): boolean {
  const lowest = Math.min(...blocks);
  return lowest > 0 && 100 * amount <= CLEAR_CHANGE_PERCENT * lowest;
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

import {
  addDays,
  addMonths,
  covers,
  DAYS_PER_MONTH,
  lengthOf,
  monthOf,
  monthRange,
  trailingDays,
  type Day,
  type DayRange,
} from '../../calendar';
import { putAwayIn, savingsMoves } from '../../goals';
import { within, type History, type Transaction } from '../../ledger';
import { mean, money, roundMoney, total, ZERO, type Money } from '../../money';
import { isAbout, isEveryday } from '../subject';
import { isStanding, type Step } from './step';

export const FOLLOW_UP_RESULTS = [
  'clearChange',
  'lower',
  'backToUsual',
  'noChange',
  'moved',
  'notMoved',
] as const;

export const BLOCK_DAYS = 28;
const BASELINE_BLOCKS = 3;
const LOWER = 0.9;
const HIGHER = 1.1;
const MOVED_SHARE = 0.9;

/** How a step went over one stretch of days. */
export interface FollowUp {
  /** The first of those days, and the day after the last. */
  from: Day;
  date: Day;
  result: (typeof FOLLOW_UP_RESULTS)[number];
  /** Spent in those days, or put away beyond the usual. */
  amount: Money;
  /** What they usually cost, or what was to be put away. */
  expected: Money;
  /** How far other everyday spending rose meanwhile. */
  elsewhere: Money;
  evidence: string[];
}

export function wentWell({ result }: Pick<FollowUp, 'result'>): boolean {
  return result === 'clearChange' || result === 'lower' || result === 'moved';
}

/** The `index`th stretch that a step is judged on. Bills, fees and payday transfers go by the calendar month, the rest by four weeks. */
export function stretchOf(
  step: Step,
  acceptedOn: Day,
  index: number,
): DayRange {
  if (step.kind !== 'cap' && isStanding(step))
    return monthRange(addMonths(monthOf(acceptedOn), index + 1));
  const first = step.kind === 'cap' ? BLOCK_DAYS : BLOCK_DAYS - 1;
  return trailingDays(
    addDays(acceptedOn, first + index * BLOCK_DAYS),
    BLOCK_DAYS,
  );
}

export function spendingOn(
  { subject }: Step,
  history: History,
  range: DayRange,
): Transaction[] {
  return subject
    ? within(history.spending, range).filter((row) => isAbout(subject, row))
    : [];
}

/** Judges stretches from the ledger as it is now, so that a corrected transaction corrects the result. */
export function judgeOf(
  step: Step,
  acceptedOn: Day,
  history: History,
): (range: DayRange) => FollowUp {
  const { subject, kind } = step;
  // They end before the four weeks that led to the step, because a spike falls back by itself.
  const blocks = Array.from({ length: BASELINE_BLOCKS }, (_, index) =>
    trailingDays(addDays(acceptedOn, -BLOCK_DAYS * (index + 1)), BLOCK_DAYS),
  ).filter((block) => covers(history.covered, block));
  const othersIn = (range: DayRange): number =>
    total(
      within(history.spending, range).filter(
        (row) => isEveryday(row) && !(subject && isAbout(subject, row)),
      ),
    );
  const before = blocks.map((block) => total(spendingOn(step, history, block)));
  const usualElsewhere =
    kind === 'cap' && blocks.length > 0 ? mean(blocks.map(othersIn)) : null;

  return (range) => {
    const days = { from: range.from, date: addDays(range.to, 1) };
    const isMonth = kind !== 'cap' && isStanding(step);
    const usual = roundMoney(
      step.usual * (isMonth ? 1 : lengthOf(range) / DAYS_PER_MONTH),
    );
    if (kind === 'transfer') {
      const amount = money(Math.max(0, putAwayIn(history, range) - usual));
      const result =
        amount >= step.monthly * MOVED_SHARE ? 'moved' : 'notMoved';
      const evidence = savingsMoves(history, range).map(({ id }) => id);
      return {
        ...days,
        result,
        amount,
        expected: step.monthly,
        elsewhere: ZERO,
        evidence,
      };
    }
    const rows = spendingOn(step, history, range);
    const amount = total(rows);
    // Against a single block, a clear change is too often chance.
    const isClear =
      kind !== 'cap' ||
      (before.length > 1 && amount <= LOWER * Math.min(...before));
    const isLower =
      amount <= Math.max(LOWER * usual, isMonth ? usual - step.monthly : 0) &&
      amount < usual;
    const lower = isClear ? 'clearChange' : 'lower';
    const higher = amount <= HIGHER * usual ? 'backToUsual' : 'noChange';
    return {
      ...days,
      result: isLower ? lower : higher,
      amount,
      expected: usual,
      elsewhere: roundMoney(
        usualElsewhere === null
          ? 0
          : Math.max(0, othersIn(range) - usualElsewhere),
      ),
      evidence: rows.map(({ id }) => id),
    };
  };
}

import {
  addDays,
  covers,
  earlierDay,
  joinRanges,
  monthOf,
  type Day,
  type DayRange,
} from '../calendar';
import type { Snapshot } from '../compass';
import type { Goal } from '../goals';
import type { Habit } from '../habits';
import type { Commitment } from '../insights';
import { countThrough, type History } from '../ledger';
import type { Hold } from './badge';
import {
  SETTLING_DAYS,
  summariseMonths,
  type MonthSources,
  type MonthSummary,
} from './months';
import { countsFrom, type Terms } from './terms';

/** Empty days at the end of the statements count for this long, and the rest once a transaction follows them. */
const TRAILING_SILENCE_DAYS = 7;

export interface Inputs {
  history: History;
  terms: Terms;
  today: Day;
  /** The day of the first link. */
  joinedOn: Day;
  goals: readonly Goal[];
  habits: readonly Habit[];
  commitments: readonly Commitment[];
  /** Oldest first. */
  snapshots: readonly Snapshot[];
}

/** What every badge and milestone reads. */
export interface Facts extends Inputs, MonthSources {
  /** The decided months, oldest first, with none skipped. */
  months: readonly MonthSummary[];
  /** With those that are not decided yet. */
  allMonths: readonly MonthSummary[];
  /** The month that is decided next. */
  open: MonthSummary;
  monthHolding: (day: Day) => MonthSummary | undefined;
  /** The latest day whose late rows have had time to arrive. */
  settledThrough: Day;
  /** Why `range` and its settling days can certify nothing. */
  flawIn: (range: DayRange, settlingDays?: number) => Hold | null;
}

export function factsOf(inputs: Inputs): Facts {
  const { history, terms } = inputs;
  const asOf = judgedThrough(inputs);
  const all = summariseMonths({ history, terms, asOf });
  const months = all.filter((summary) => summary.isDecided);
  const byMonth = new Map(all.map((summary) => [summary.month, summary]));
  const covered = joinRanges(all.flatMap((summary) => summary.covered));
  return {
    ...inputs,
    asOf,
    months,
    allMonths: all,
    open: all[months.length] as MonthSummary,
    monthHolding: (day) => byMonth.get(monthOf(day)),
    settledThrough: addDays(asOf, -SETTLING_DAYS),
    flawIn: ({ from, to }, settlingDays = SETTLING_DAYS) => {
      if (from < countsFrom(terms)) return 'newCurrency';
      const settled = { from, to: addDays(to, settlingDays) };
      return covers(covered, settled) ? null : 'uncovered';
    },
  };
}

function judgedThrough({ history, today }: Inputs): Day {
  const { transactions } = history;
  const asOf = earlierDay(history.asOf ?? today, today);
  const last = transactions[countThrough(transactions, asOf) - 1];
  if (!last) return asOf;
  return earlierDay(asOf, addDays(last.date, TRAILING_SILENCE_DAYS));
}

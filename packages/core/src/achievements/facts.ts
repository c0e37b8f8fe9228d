import {
  addDays,
  covers,
  earlierDay,
  joinRanges,
  monthOf,
  touches,
  type Day,
  type DayRange,
} from '../calendar';
import type { Snapshot } from '../compass';
import type { Goal } from '../goals';
import type { Habit } from '../habits';
import type { Commitment } from '../insights';
import type { Ledger } from '../intake';
import { buildHistory, type Account, type History } from '../ledger';
import type { Hold } from './badge';
import { asBanked } from './banked';
import { dailyBalances, type DailyBalances } from './dailyBalances';
import {
  SETTLING_DAYS,
  summariseMonths,
  type MonthSources,
  type MonthSummary,
} from './months';
import { daysHiddenBy, type SeenAccount } from './removals';

export interface BadgeInputs {
  history: History;
  /** The ledger that `history` was built from. */
  ledger: Ledger;
  today: Day;
  goals: readonly Goal[];
  habits: readonly Habit[];
  commitments: readonly Commitment[];
  /** Oldest first. */
  snapshots: readonly Snapshot[];
  seenAccounts: readonly SeenAccount[];
}

/** What every family reads. */
export interface Facts extends BadgeInputs, MonthSources {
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
  bankedHistory: (range: DayRange) => History;
  balances: DailyBalances;
}

export function factsOf(inputs: BadgeInputs): Facts {
  const { history, today } = inputs;
  const sources: MonthSources = {
    history,
    banked: asBanked(history.transactions, inputs.ledger),
    savingsIds: new Set(
      history.accounts
        .filter((account) => account.type === 'savings')
        .map((account) => account.id),
    ),
    hidden: daysHiddenBy(inputs.seenAccounts),
    asOf: earlierDay(history.asOf ?? today, today),
  };
  const all = summariseMonths(sources);
  const months = all.filter((summary) => summary.isDecided);
  const byMonth = new Map(all.map((summary) => [summary.month, summary]));
  const covered = joinRanges(all.flatMap((summary) => summary.covered));
  return {
    ...inputs,
    ...sources,
    months,
    allMonths: all,
    open: all[months.length] as MonthSummary,
    monthHolding: (day) => byMonth.get(monthOf(day)),
    settledThrough: addDays(sources.asOf, -SETTLING_DAYS),
    flawIn: (range, settlingDays = SETTLING_DAYS) => {
      if (touches(sources.hidden, range)) return 'accountRemoved';
      const to = addDays(range.to, settlingDays);
      return covers(covered, { from: range.from, to }) ? null : 'uncovered';
    },
    balances: dailyBalances(history, cashAndCards(inputs), all, sources.asOf),
    bankedHistory: (range) =>
      buildHistory(
        history.accounts,
        sources.banked.rowsIn(range),
        history.currency,
      ),
  };
}

// Calling a card "other" does not hide what is owed on it.
function cashAndCards({ history, seenAccounts }: BadgeInputs): Account[] {
  return history.accounts.flatMap((account) => {
    if (account.type !== 'other') return account;
    const seen = seenAccounts.find(({ id }) => id === account.id);
    return seen?.wasCard ? { ...account, type: 'credit' as const } : [];
  });
}

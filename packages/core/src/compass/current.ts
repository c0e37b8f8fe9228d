import { dayOfMonth, monthOf, type Day } from '../calendar';
import { isFresh } from '../ledger';
import type { Money } from '../money';
import { allowanceOf, type Allowance } from './allowance';
import { carriedTo } from './carried';
import type { CashOutlook } from './cash';
import { finishOf, type CompassState } from './pace';
import { isRated, type CompassReader } from './reading';
import { roughly } from './rounding';
import { snapshotOf, type Snapshot } from './snapshot';
import { ratingOf, verdictOf, type Verdict } from './verdict';

/** Later than this, too little of the month is left to act on a notice. */
const LAST_NOTICE_DAY = 25;

/** What Home weighs besides the spending. An earlier day has only `today`. */
export interface Situation {
  today: Day;
  cash?: CashOutlook | null;
  /** The first payday that the data does not show yet. */
  payDue?: Day | null;
  /** What the goals' accepted plans take off a month. */
  planCut?: number;
  /** The save goal that spare money is offered to. */
  goalName?: string | null;
  /** An unanswered payee could change the state. */
  isInQuestion?: boolean;
}

/** The dial as Home shows it. */
export interface CurrentCompass extends Snapshot {
  verdict: Verdict;
  rating: CompassState | null;
  /** The headline is not the dial's state, so the dial steps back. */
  muted: boolean;
  /** For today, which may be in a later month than `date`. Null without a fresh state. */
  allowance: Allowance | null;
  /** Spending that has probably happened since `date`, within today's month. */
  estimate: { since: Day; amount: Money } | null;
  today: Day;
  cash: CashOutlook | null;
  payDue: Day | null;
  goalName: string | null;
  /** Accounts too new to be on the dial. */
  leftOut: string[];
  expected: Money | null;
  roughForecast: Money | null;
  /** The ratio that the month would end on, by the forecast. */
  outlookRatio: number | null;
  /** The average rests on fewer than three full months. */
  early: boolean;
  /** The data is over ten days old. */
  stale: boolean;
  /** The dial and the outlook agree that this month is going over, in time to act. */
  noticeDue: boolean;
}

export function currentCompass(
  read: CompassReader,
  day: Day,
  situation: Situation,
): CurrentCompass {
  const { today, cash = null, planCut = 0, isInQuestion } = situation;
  const reading = read(day);
  const stale = !isFresh(day, today);
  const rated = isRated(reading) ? reading : null;
  const state = rated && rated.pace.state;
  const verdict = verdictOf(read, reading, situation);
  const rating = ratingOf(verdict, state);
  const carried = carriedTo(today, reading);
  const isThisMonth = monthOf(day) === monthOf(today);
  const unseen = carried
    ? carried.spent - (isThisMonth ? reading.spent : 0)
    : 0;
  return {
    ...snapshotOf(reading),
    verdict,
    rating,
    muted:
      rated !== null && (stale || rating !== state || verdict.kind === 'cash'),
    allowance: carried && allowanceOf(carried, planCut, cash),
    estimate:
      carried && day < today ? { since: day, amount: roughly(unseen) } : null,
    today,
    cash: stale ? null : cash,
    payDue: stale ? null : (situation.payDue ?? null),
    goalName: situation.goalName ?? null,
    leftOut: reading.known.omittedAccounts.map(({ name }) => name),
    expected: rated && rated.pace.expected,
    roughForecast: rated && roughly(rated.outlook.forecast, rated.spent),
    outlookRatio:
      rated &&
      (rated.outlook.forecast * rated.usual.over) /
        (rated.usual.spent * rated.usual.times),
    early: rated?.usual.early ?? false,
    stale,
    noticeDue:
      rated !== null &&
      !stale &&
      !isInQuestion &&
      isThisMonth &&
      dayOfMonth(today) <= LAST_NOTICE_DAY &&
      state !== 'on_track' &&
      finishOf(rated.outlook.forecast, rated.usual) === 'off_course',
  };
}

import {
  dayOfMonth,
  monthOf,
  monthRange,
  type Day,
  type Month,
} from '../calendar';
import {
  fullMonthsThrough,
  omittedSpendingIds,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { money, type Money } from '../money';
import type { BillChoices } from '../recurring';
import { breakdownOf, shorten, type Contribution } from './breakdown';
import {
  countedAccounts,
  rowGroups,
  type CountedAccount,
  type RowGroup,
} from './counted';
import { carriedTo } from './carried';
import { currentCompass, type CurrentCompass, type Situation } from './current';
import {
  billMarksOf,
  chartDaysOf,
  type BillMark,
  type ChartDay,
} from './monthChart';
import {
  accuracyOf,
  MONTH_ENDS,
  monthEndOf,
  type Accuracy,
  type MonthEnd,
} from './monthEnds';
import { backOnTrackOn } from './projection';
import { compassReader, isRated, type RatedReading } from './reading';
import { usualParts, type OneOff } from './usualParts';
import { wayBackOf, type WayBack } from './wayBack';

/** Why the dial reads as it does, and what would change it. */
export interface Explanation {
  /** Empty when the covered daily mean stands in. */
  averagedMonths: { month: Month; spent: Money }[];
  oneOffs: OneOff[];
  /** Spent less expected, which `breakdown` adds up to. */
  gap: Money;
  breakdown: Contribution[];
  billsDue: Money;
  everydayLeft: Money;
  /** What followed this date in the averaged months, bills aside. */
  everydayIds: string[];
  bills: BillMark[];
  wayBack: WayBack | null;
  /** When a calm warning should clear by itself. */
  clearsOn: Day | null;
}

export interface CompassReport {
  compass: CurrentCompass;
  chart: ChartDay[];
  /** Null without a state. */
  explanation: Explanation | null;
  /** Newest first. */
  monthEnds: MonthEnd[];
  accuracy: Accuracy | null;
  accounts: CountedAccount[];
  groups: RowGroup[];
  /** Spending on omitted accounts, which a list of the compass's rows must leave out. */
  omittedIds: string[];
}

export interface ReportRequest {
  history: History;
  /** In every currency. */
  ledgerRows: readonly Transaction[];
  choices: BillChoices;
  day: Day;
  situation: Situation;
  /** What the member has said never to suggest cutting. */
  essentials?: readonly Category[];
}

export function compassReport(request: ReportRequest): CompassReport {
  const {
    history,
    ledgerRows,
    choices,
    day,
    situation,
    essentials = [],
  } = request;
  const months = fullMonthsThrough(history.on(day).covered, day, MONTH_ENDS);
  const from = months[0] ? monthRange(months[0]).from : day;
  const read = compassReader(history, { from, to: day }, choices);
  const reading = read(day);
  const monthEnds = months.map((month) => monthEndOf(read, month));
  const compass = currentCompass(read, day, situation);
  return {
    compass,
    chart: chartDaysOf(reading),
    explanation: isRated(reading)
      ? explain(reading, compass, essentials)
      : null,
    monthEnds: monthEnds.reverse(),
    accuracy: accuracyOf(monthEnds),
    accounts: countedAccounts(history),
    groups: rowGroups(reading.known, ledgerRows, day),
    omittedIds: omittedSpendingIds(reading.known),
  };
}

function explain(
  reading: RatedReading,
  { today, allowance, calm }: CurrentCompass,
  essentials: readonly Category[],
): Explanation {
  const { day, known, spent, usual, pace, outlook } = reading;
  const parts = usualParts(reading);
  const breakdown = breakdownOf(reading, parts);
  // Advice counts from today, and is no use once the month has passed.
  const ahead =
    monthOf(today) === monthOf(day) ? carriedTo(today, reading) : null;
  const warns = pace.state !== 'on_track' && !calm;
  return {
    averagedMonths: usual.months.map((month) => ({
      month,
      spent: known.spentIn(monthRange(month)),
    })),
    oneOffs: parts.oneOffs,
    gap: money(spent - pace.expected),
    breakdown: shorten(breakdown),
    billsDue: outlook.billsDue,
    everydayLeft: outlook.everydayLeft,
    bills: billMarksOf(reading, parts),
    everydayIds: parts.everydayRows
      .filter(({ date }) => dayOfMonth(date) > dayOfMonth(day))
      .map(({ id }) => id),
    wayBack:
      ahead && allowance && warns
        ? wayBackOf(ahead, allowance, parts, breakdown, essentials)
        : null,
    clearsOn: ahead && calm ? backOnTrackOn(ahead) : null,
  };
}

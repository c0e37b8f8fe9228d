import { monthToDate, type Day } from '../calendar';
import { nameOf, within } from '../ledger';
import type { Money } from '../money';
import { breakdownOf } from './breakdown';
import { causesOf, type Cause } from './cause';
import {
  finishOf,
  isWithinPercent,
  ON_TRACK_PERCENT,
  type CompassState,
} from './pace';
import type { RatedReading } from './reading';
import { roughly, roundedDown } from './rounding';
import { usualParts, type OneOff } from './usualParts';

/** Within this share of the usual month, a cause is not worth naming. */
const NOTABLE_SHARE = 0.01;
/** A finish this far under the usual month is a lighter one, with money to offer to a goal. */
const PLENTY_SHARE = 0.1;
/** When one-offs are this much of the average, comparing with it says little. */
const INFLATED_SHARE = 0.25;

/** Why the dial warns: the bill whose date explains most of the gap, and what else is above usual. */
export interface Why {
  bill: { name: string; paidOn: Day } | null;
  causes: Cause[];
}

/** What the month under way comes to. */
export type MonthVerdict =
  | { kind: 'onTrack'; forecast: Money; spare: Money | null }
  | { kind: 'inflatedAverage'; oneOff: OneOff }
  | { kind: 'billDue'; name: string; amount: Money }
  | { kind: 'spendsMoreLater'; forecast: Money }
  /** The likely finish leads, and the dial's state follows quietly. */
  | {
      kind: 'finish';
      finish: CompassState;
      over: Money;
      isLighter: boolean;
      why: Why;
    }
  | { kind: 'warning'; why: Why }
  | { kind: 'roughUsual' };

export function monthVerdictOf(reading: RatedReading): MonthVerdict {
  return reading.pace.state === 'on_track' ? onTrack(reading) : warned(reading);
}

function onTrack(reading: RatedReading): MonthVerdict {
  const { spent, usual, outlook } = reading;
  const forecast = roughly(outlook.forecast, spent);
  if (finishOf(outlook.forecast, usual) !== 'on_track') {
    const [bill] = [...outlook.due].sort((a, b) => b.amount - a.amount);
    const isTheBill =
      bill &&
      bill.amount > usual.average * PLENTY_SHARE &&
      isWithinPercent(outlook.forecast - bill.amount, usual, ON_TRACK_PERCENT);
    return isTheBill
      ? { kind: 'billDue', name: nameOf(bill.last), amount: bill.amount }
      : { kind: 'spendsMoreLater', forecast };
  }
  // "Under your usual" would be flattery while a one-off sits in the average.
  const { oneOffs, perMonth } = usualParts(reading);
  const plainAverage = usual.average - perMonth(oneOffs);
  const isFlattered =
    plainAverage < usual.average * (1 - INFLATED_SHARE) ||
    100 * outlook.forecast > ON_TRACK_PERCENT * plainAverage;
  if (oneOffs[0] && isFlattered) {
    return { kind: 'inflatedAverage', oneOff: oneOffs[0] };
  }
  // Only what would be left even at the top of the likely range is safe to offer.
  const spare = plainAverage - outlook.high;
  const isPlenty = spare >= (usual.average * PLENTY_SHARE) / 2;
  return {
    kind: 'onTrack',
    forecast,
    spare: isPlenty ? roundedDown(spare, reading.known.currency) : null,
  };
}

function warned(reading: RatedReading): MonthVerdict {
  const { day, known, spent, usual, pace, outlook } = reading;
  const parts = usualParts(reading);
  const breakdown = breakdownOf(reading, parts);
  const gap = spent - pace.expected;
  const finish = finishOf(outlook.forecast, usual);
  const [first, second] = causesOf(breakdown, 1).filter(
    ({ amount }) => amount > usual.average * NOTABLE_SHARE,
  );
  // A daily mean over five or six weeks thins out a monthly bill, which then only seems to have risen.
  if (finish !== 'on_track' && !usual.months[0] && first?.category === null) {
    return { kind: 'roughUsual' };
  }
  const timing = breakdown.find(({ kind }) => kind === 'timing')?.amount ?? 0;
  const [largest] = within(known.spending, monthToDate(day))
    .filter(parts.billOf)
    .sort((a, b) => b.amount - a.amount);
  const bill =
    largest && timing > (first?.amount ?? 0)
      ? { name: nameOf(largest), paidOn: largest.date }
      : null;
  const explainsHalf = 2 * (first?.amount ?? 0) >= gap;
  const named = bill
    ? [finish !== 'on_track' && first]
    : [first, !explainsHalf && second];
  const why = { bill, causes: named.flatMap((cause) => cause || []) };
  if (finish !== 'on_track' && (!bill || finish === pace.state)) {
    return { kind: 'warning', why };
  }
  return {
    kind: 'finish',
    finish,
    over: roundedDown(outlook.forecast - usual.average, known.currency),
    isLighter:
      outlook.forecast <
      (usual.average - parts.perMonth(parts.oneOffs)) * (1 - PLENTY_SHARE),
    why,
  };
}

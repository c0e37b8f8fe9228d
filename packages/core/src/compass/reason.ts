import { countDays } from '../calendar';
import { nameOf } from '../ledger';
import { money, roundMoney, type Money } from '../money';
import { breakdownOf } from './breakdown';
import { mainCause, type Cause } from './cause';
import { isWithinPercent, ON_TRACK_PERCENT } from './pace';
import { isRated, type RatedReading, type Reading } from './reading';
import { isCalm } from './snapshot';
import { LEARNING_DAYS } from './usualMonth';
import { usualParts, type OneOff } from './usualParts';

/** Within this share of the usual month, a gap is not worth naming. */
const NOTABLE_SHARE = 0.01;
const NEAR_USUAL_SHARE = 0.95;

/** The facts behind the one line on the dial. */
export type Reason =
  | { kind: 'learning'; daysLeft: number }
  | { kind: 'missingDays' | 'noUsual' | 'onPace' }
  | { kind: 'belowPace'; amount: Money }
  | { kind: 'inflatedAverage'; oneOff: OneOff; isDecisive: boolean }
  | { kind: 'billDue'; name: string; amount: Money }
  | { kind: 'spendsMoreLater'; forecast: Money }
  | { kind: 'billEarly'; name: string; finish: Money; isUsual: boolean }
  | { kind: 'spendsLessLater' }
  | { kind: 'above'; cause: Cause | null; forecast: Money }
  | { kind: 'roughUsual'; forecast: Money };

export function reasonOf(reading: Reading): Reason {
  if (!reading.usual) {
    const daysLeft = LEARNING_DAYS - countDays(reading.known.covered);
    return { kind: 'learning', daysLeft };
  }
  if (!reading.outlook) return { kind: 'missingDays' };
  if (!isRated(reading)) return { kind: 'noUsual' };
  if (reading.pace.state === 'on_track') return whyOnTrack(reading);
  return isCalm(reading) ? whyCalm(reading) : whyAbove(reading);
}

/** An estimate to about three figures, so that it does not pass for a fact. Never below `floor`. */
export function roughly(estimate: Money, floor: number = 0): Money {
  if (estimate <= floor) return estimate;
  const step = 10 ** Math.max(0, Math.floor(Math.log10(estimate / 5)) - 1);
  const rounded = Math.round(estimate / step) * step;
  return money(rounded < floor ? rounded + step : rounded);
}

function whyOnTrack(reading: RatedReading): Reason {
  const { spent, usual, pace, outlook } = reading;
  if (!isWithinPercent(outlook.forecast, usual, ON_TRACK_PERCENT)) {
    const [bill] = [...outlook.due].sort((a, b) => b.amount - a.amount);
    return bill &&
      isWithinPercent(outlook.forecast - bill.amount, usual, ON_TRACK_PERCENT)
      ? { kind: 'billDue', name: nameOf(bill.last), amount: bill.amount }
      : { kind: 'spendsMoreLater', forecast: roughly(outlook.forecast, spent) };
  }
  const { oneOffs, perMonth } = usualParts(reading);
  if (oneOffs[0]) {
    // "Far below usual" would be flattery while a one-off sits in the average.
    const withoutThem = usual.average - perMonth(oneOffs);
    const isDecisive = 100 * outlook.forecast > ON_TRACK_PERCENT * withoutThem;
    return { kind: 'inflatedAverage', oneOff: oneOffs[0], isDecisive };
  }
  const amount = roundMoney(pace.expected - spent);
  // In a month's first days a small gap is a large share, and the dial shows it.
  const isBelow = spent < pace.expected * NEAR_USUAL_SHARE;
  return isBelow || amount > usual.average * NOTABLE_SHARE
    ? { kind: 'belowPace', amount }
    : { kind: 'onPace' };
}

function whyCalm(reading: RatedReading): Reason {
  const { spent, usual, pace, outlook } = reading;
  const timing = breakdownOf(reading, usualParts(reading)).find(
    ({ kind }) => kind === 'timing',
  );
  if (
    !timing?.name ||
    100 * (spent - timing.amount) > ON_TRACK_PERCENT * pace.expected
  ) {
    return { kind: 'spendsLessLater' };
  }
  const isUsual = outlook.forecast >= usual.average * NEAR_USUAL_SHARE;
  const finish = roughly(isUsual ? usual.average : outlook.forecast);
  return { kind: 'billEarly', name: timing.name, finish, isUsual };
}

function whyAbove(reading: RatedReading): Reason {
  const cause = mainCause(breakdownOf(reading, usualParts(reading)), 1);
  const forecast = roughly(reading.outlook.forecast, reading.spent);
  // A daily mean over five or six weeks thins out a monthly bill, which then only seems to have risen.
  if (reading.usual.months.length === 0 && cause?.category === null) {
    return { kind: 'roughUsual', forecast };
  }
  const isNotable =
    cause !== null && cause.amount > reading.usual.average * NOTABLE_SHARE;
  return {
    kind: 'above',
    cause: isNotable ? cause : null,
    forecast,
  };
}

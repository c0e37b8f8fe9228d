import { dayOfMonth, monthOf, type Day } from '../calendar';
import { isFresh } from '../ledger';
import { money, type Money } from '../money';
import {
  DRIFTING_PERCENT,
  isWithinPercent,
  limitOf,
  ON_TRACK_PERCENT,
} from './pace';
import { isRated, type Reading } from './reading';
import { reasonOf, roughly, type Reason } from './reason';
import { snapshotOf, type Snapshot } from './snapshot';

/** Later than this, too little of the month is left to act on a notice. */
const LAST_NOTICE_DAY = 25;

/** The dial as Home shows it. */
export interface CurrentCompass extends Snapshot {
  reason: Reason;
  expected: Money | null;
  /** What can still be spent this month, bills aside, and stay on track. */
  left: Money | null;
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

export function currentCompass(reading: Reading, today: Day): CurrentCompass {
  const stale = !isFresh(reading.day, today);
  const rated = isRated(reading) ? reading : null;
  return {
    ...snapshotOf(reading),
    reason: reasonOf(reading),
    expected: rated && rated.pace.expected,
    left:
      rated &&
      money(
        limitOf(rated.usual, ON_TRACK_PERCENT) -
          rated.spent -
          rated.outlook.billsDue,
      ),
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
      monthOf(rated.day) === monthOf(today) &&
      dayOfMonth(today) <= LAST_NOTICE_DAY &&
      rated.pace.state !== 'on_track' &&
      !isWithinPercent(rated.outlook.forecast, rated.usual, DRIFTING_PERCENT),
  };
}

import { coversDay, eachDay, type Day, type DayRange } from '../calendar';
import type { Money } from '../money';
import { isWithinPercent, ON_TRACK_PERCENT, type CompassState } from './pace';
import { isRated, type CompassReader, type Reading } from './reading';

/** The compass at the end of one covered day, from only what was known that day. */
export interface Snapshot {
  date: Day;
  /** Null, like `ratio`, while learning and when nothing is usually spent. */
  state: CompassState | null;
  ratio: number | null;
  spent: Money;
  /** Null, like the forecast and its range, while learning. */
  average: Money | null;
  forecast: Money | null;
  low: Money | null;
  high: Money | null;
  /** The dial warns, but the month is heading for its usual total. */
  calm: boolean;
}

export function isCalm(reading: Reading): boolean {
  return (
    isRated(reading) &&
    reading.pace.state !== 'on_track' &&
    isWithinPercent(reading.outlook.forecast, reading.usual, ON_TRACK_PERCENT)
  );
}

export function snapshotOf(reading: Reading): Snapshot {
  const { day, spent, usual, pace, outlook } = reading;
  return {
    date: day,
    state: pace?.state ?? null,
    ratio: pace?.ratio ?? null,
    spent,
    average: usual?.average ?? null,
    forecast: outlook?.forecast ?? null,
    low: outlook?.low ?? null,
    high: outlook?.high ?? null,
    calm: isCalm(reading),
  };
}

/** One for each covered day of `range`. */
export function snapshotsOver(
  read: CompassReader,
  range: DayRange,
): Snapshot[] {
  return eachDay(range).flatMap((day) => {
    const reading = read(day);
    return coversDay(reading.known.covered, day) ? snapshotOf(reading) : [];
  });
}

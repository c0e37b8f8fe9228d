import type { Day } from '../calendar';
import type { Money } from '../money';
import type { CompassState } from './pace';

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

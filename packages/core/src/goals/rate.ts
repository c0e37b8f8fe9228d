import { addDays, DAYS_PER_MONTH, type Day } from '../calendar';
import type { History } from '../ledger';
import { mean } from '../money';
import { monthsSaved } from './basis';
import type { SaveMethod } from './goal';

/** An arrival further off than this says nothing useful. */
const HORIZON_DAYS = 3650;

/** A usual month: the mean without the best and the worst, so that one lump moves nothing. */
export function steady(months: readonly number[]): number {
  if (months.length === 0) return 0;
  const sorted = [...months].sort((a, b) => a - b);
  return mean(sorted.length > 2 ? sorted.slice(1, -1) : sorted);
}

/** What a usual month before `day` puts away, and what it leaves unspent beyond that. */
export function usualSaving(
  history: History,
  day: Day,
): { putAway: number; unspent: number } {
  const months = monthsSaved(history, day);
  const putAway = Math.max(0, steady(months.map((one) => one.putAway)));
  const leftOver = steady(months.map((one) => one.leftOver));
  return { putAway, unspent: Math.max(0, leftOver - putAway) };
}

/** Minor units a day. Zero while it is unknown. */
export function savingRate(
  history: History,
  method: SaveMethod,
  day: Day,
): number {
  const { putAway, unspent } = usualSaving(history, addDays(day, 1));
  return (putAway + (method === 'leftOver' ? unspent : 0)) / DAYS_PER_MONTH;
}

/** Null when nothing is being saved, or too little to arrive within ten years. */
export function arrivalAt(
  dailyRate: number,
  remaining: number,
  from: Day,
): Day | null {
  if (dailyRate <= 0) return null;
  const days = Math.ceil(remaining / dailyRate);
  return days > HORIZON_DAYS ? null : addDays(from, days);
}

import { addDays, type Day } from '../calendar';
import {
  byPriority,
  type NoticeType,
  type QuietHours,
  type TimeOfDay,
} from './prefs';

export const DAILY_NOTICES = 3;
const MORNING: TimeOfDay = '09:00';

/** A reading of the member's wall clock. */
export interface LocalTime {
  day: Day;
  time: TimeOfDay;
}

function later(a: LocalTime, b: LocalTime): LocalTime {
  return a.day + a.time > b.day + b.time ? a : b;
}

function afterQuietHours(at: LocalTime, quiet: QuietHours): LocalTime {
  const { quietStart, quietEnd } = quiet;
  const started = at.time >= quietStart;
  const unfinished = at.time < quietEnd;
  const isQuiet =
    quietStart > quietEnd ? started || unfinished : started && unfinished;
  if (!isQuiet) return at;
  return { day: unfinished ? at.day : addDays(at.day, 1), time: quietEnd };
}

/**
 * When a notice wanted `at` may be shown: `at` itself, or the end of quiet hours.
 * Null when that day is full. `taken` holds the delivery day of every other notice, queued ones too.
 */
export function deliverySlot(
  at: LocalTime,
  quiet: QuietHours,
  taken: readonly Day[],
): LocalTime | null {
  const slot = afterQuietHours(at, quiet);
  const others = taken.filter((day) => day === slot.day).length;
  return others < DAILY_NOTICES ? slot : null;
}

export interface WantedNotice {
  type: NoticeType;
  /** For what is known ahead, such as a bill. Otherwise it is wanted now. */
  notBefore?: LocalTime;
  /** When its day is full, it takes the next morning. */
  canWait?: boolean;
}

/** Gives out the free slots by priority. A notice that finds none gets null, and is left to the feed. */
export function planDelivery<Notice extends WantedNotice>(
  wanted: readonly Notice[],
  now: LocalTime,
  quiet: QuietHours,
  delivered: readonly Day[],
): { notice: Notice; slot: LocalTime | null }[] {
  const taken = [...delivered];
  return [...wanted].sort(byPriority).map((notice) => {
    const at = later(notice.notBefore ?? now, now);
    const morning = {
      day: addDays(afterQuietHours(at, quiet).day, 1),
      time: MORNING,
    };
    const slot =
      deliverySlot(at, quiet, taken) ??
      (notice.canWait ? deliverySlot(morning, quiet, taken) : null);
    if (slot) taken.push(slot.day);
    return { notice, slot };
  });
}

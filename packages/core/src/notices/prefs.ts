/** Highest priority first. */
export const NOTICE_TYPES = [
  'unusual',
  'relogin',
  'bill',
  'compass',
  'goal',
  'update',
  'weekly',
  'badge',
] as const;

export type NoticeType = (typeof NOTICE_TYPES)[number];

/** "HH:MM" on a 24-hour clock. Times compare as strings. */
export type TimeOfDay = string;

/** Equal times mean no quiet hours. */
export interface QuietHours {
  quietStart: TimeOfDay;
  quietEnd: TimeOfDay;
}

export type NoticePrefs = Record<NoticeType, boolean> &
  QuietHours & {
    /** Where quiet hours start again when they are switched back on. */
    pausedQuietStart: TimeOfDay;
  };

export const DEFAULT_NOTICE_PREFS: NoticePrefs = {
  unusual: true,
  relogin: true,
  bill: true,
  compass: true,
  goal: true,
  update: true,
  weekly: true,
  badge: true,
  quietStart: '22:00',
  quietEnd: '08:00',
  pausedQuietStart: '22:00',
};

export function timeOfDay(hours: number, minutes: number): TimeOfDay {
  return [hours, minutes].map((n) => String(n).padStart(2, '0')).join(':');
}

export function clockOf(time: TimeOfDay): { hours: number; minutes: number } {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

export function byPriority(
  a: { type: NoticeType },
  b: { type: NoticeType },
): number {
  return NOTICE_TYPES.indexOf(a.type) - NOTICE_TYPES.indexOf(b.type);
}

import { NOTICE_TYPES, type NoticeType } from '@finance-habit/core/notices';
import { z } from 'zod';
import { done, id, instant } from '../fields';
import type { Subject } from '../subject';

const timeOfDay = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Write a time as HH:MM');

const switches = Object.fromEntries(
  NOTICE_TYPES.map((type) => [type, z.boolean()]),
) as Record<NoticeType, z.ZodBoolean>;

/** Equal times mean no quiet hours. */
const noticePrefs = z.object({
  ...switches,
  quietStart: timeOfDay,
  quietEnd: timeOfDay,
  /** Where quiet hours start again when they are switched back on. */
  pausedQuietStart: timeOfDay,
});

/** A notice that is still true. One that leaves the list must not be shown. */
const notice = z.object({
  id,
  type: z.enum(NOTICE_TYPES),
  /** Neither text holds an amount, because both show on a lock screen. */
  title: z.string(),
  body: z.string(),
  deliverAt: instant,
  /** What a tap opens. `targetId` names the card, goal or badge. */
  target: z.enum([
    'card',
    'feed',
    'links',
    'planning',
    'compass',
    'goal',
    'badge',
    'update',
  ]),
  targetId: z.string().nullable(),
  premium: z.boolean(),
});

export type NoticeRecord = z.infer<typeof notice>;

export const noticesApi = {
  routes: {
    'PATCH /notification-prefs': {
      summary: 'Switch a type of notice on or off, or set quiet hours',
      access: 'member',
      body: noticePrefs.partial(),
      output: noticePrefs,
    },
    'PUT /devices': {
      summary: 'Record a device that shows notices',
      access: 'member',
      body: z.object({
        token: z.string().min(1).max(512),
        platform: z.enum(['ios', 'android', 'web']),
      }),
      output: done,
    },
  },
  lists: { notices: notice },
  views: { noticePrefs },
} satisfies Subject;

import type {
  Card,
  Commitment,
  Lesson,
  Reminder,
} from '@finance-habit/core/insights';
import { collection } from '../collection';

/** What the member was told, with their answers. The other three are derived from it. */
export const insights = collection<Card>('insights', { earned: true });
export const commitments = collection<Commitment>('commitments');
export const reminders = collection<Reminder>('reminders');
export const lessons = collection<Lesson>('lessons');

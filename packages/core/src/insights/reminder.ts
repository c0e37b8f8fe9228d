import type { Day } from '../calendar';
import type { Money } from '../money';

export const REMINDER_PURPOSES = ['transfer', 'payday', 'review'] as const;

/** Move money to savings, pause after payday, or look at a bill. */
export type ReminderPurpose = (typeof REMINDER_PURPOSES)[number];

/** Made by accepting advice, and removed by undoing it. */
export interface Reminder {
  /** The id of the card that it came from. */
  id: string;
  goalId: string;
  goalName: string;
  purpose: ReminderPurpose;
  due: Day;
  amount: Money;
  /** The bill to review. */
  merchantName: string | null;
}

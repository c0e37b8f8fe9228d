import { addDays, laterDay, type Day } from '../calendar';
import type { GoalTerms } from '../goals';
import type { HabitLimitType, HabitRule } from '../habits';
import type { Category } from '../ledger';
import { money, wholeUnits, ZERO, type Money } from '../money';
import type { ReminderPurpose } from './reminder';
import type { Subject } from './subject';

export interface HabitAction {
  type: 'habit';
  subject: Subject;
  limitType: HabitLimitType;
  /** A week's purchases, or minor units. */
  limit: number;
}

export interface ReminderAction {
  type: 'reminder';
  purpose: ReminderPurpose;
  due: Day;
  amount: Money;
  merchantName: string | null;
}

/** The one tap on a card. Each can be undone. */
export type AdviceAction =
  | HabitAction
  | ReminderAction
  | { type: 'retarget'; targetDate: Day; targetAmount?: undefined }
  | { type: 'retarget'; targetAmount: Money; targetDate?: undefined }
  | { type: 'closeGoal' }
  | {
      type: 'createGoal';
      terms: Omit<GoalTerms, 'name'> & { category: Category };
    };

export function countCap(subject: Subject, weekly: number): HabitAction {
  return { type: 'habit', subject, limitType: 'count', limit: weekly };
}

/** Rounded to whole units: nobody keeps to 41.37 a week. */
export function amountCap(
  subject: Subject,
  weekly: number,
  currency: string,
): HabitAction {
  const unit = wholeUnits(1, currency);
  const limit = money(Math.max(1, Math.round(weekly / unit)) * unit);
  return { type: 'habit', subject, limitType: 'amount', limit };
}

export function remind(
  purpose: ReminderPurpose,
  due: Day,
  amount: Money,
  merchantName: string | null = null,
): ReminderAction {
  return { type: 'reminder', purpose, due, amount, merchantName };
}

export function transferTomorrow(today: Day, amount: Money): ReminderAction {
  return remind('transfer', addDays(today, 1), amount);
}

export function habitRuleOf(action: HabitAction): HabitRule {
  const { subject, limitType, limit } = action;
  return {
    scope: subject.merchant ? 'merchant' : 'category',
    scopeValue: subject.merchant?.key ?? subject.category,
    limitType,
    limit,
    period: 'week',
  };
}

/** For a card that has nothing better to offer, such as when its habit exists already. */
export function checkIn(today: Day): ReminderAction {
  return remind('review', addDays(today, 7), ZERO);
}

export function isCheckIn(action: AdviceAction | null): boolean {
  return (
    action?.type === 'reminder' &&
    action.purpose === 'review' &&
    action.merchantName === null
  );
}

/** A reminder accepted late falls due the next day. */
export function dueDay({ due }: ReminderAction, acceptedOn: Day): Day {
  return laterDay(due, addDays(acceptedOn, 1));
}

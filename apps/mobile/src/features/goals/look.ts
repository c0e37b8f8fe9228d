import type { GoalRecord, GoalReport } from '@finance-habit/contract';
import type { GoalStatus } from '@finance-habit/core/goals';
import { CATEGORY_LOOK, type Look } from '@/theme';

export const STATUS_LOOK: Record<GoalStatus, Look> = {
  measuring: { icon: 'time-outline', tone: 'blue' },
  onPace: { icon: 'checkmark', tone: 'green' },
  behind: { icon: 'hourglass-outline', tone: 'amber' },
  achieved: { icon: 'flag', tone: 'green' },
  overdue: { icon: 'calendar-outline', tone: 'amber' },
  closed: { icon: 'archive-outline', tone: 'neutral' },
  stale: { icon: 'cloud-offline-outline', tone: 'neutral' },
  resting: { icon: 'pause', tone: 'neutral' },
};

export const VERDICT_LOOK: Record<
  NonNullable<GoalReport['plan']>['verdict'],
  Look
> = {
  enough: { icon: 'checkmark', tone: 'green' },
  closes: { icon: 'map-outline', tone: 'blue' },
  short: { icon: 'alert-circle-outline', tone: 'amber' },
};

export const SAVING_LOOK: Look = {
  icon: 'mc:piggy-bank-outline',
  tone: 'green',
};

export function goalLook({ category }: GoalRecord): Look {
  return category ? CATEGORY_LOOK[category] : SAVING_LOOK;
}

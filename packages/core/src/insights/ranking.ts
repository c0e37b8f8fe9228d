import { daysLeft, type Standing } from '../goals';
import type { Day } from '../calendar';
import type { Finding, GoalRule } from './rule';

export const MIN_RANK = 0.15;
const SURE_OBSERVATIONS = 6;
const UNSURE_CONFIDENCE = 0.6;
const URGENT_DAYS = 30;
const URGENCY = 1.5;
/** Just enough for news to be shown on a quiet day. */
const NEWS_SHARE = 0.3;

/** Share of the goal's monthly need × confidence × urgency × preference. */
export function rankOf(
  { weight, observations }: Pick<Finding, 'weight' | 'observations'>,
  { isNews }: Pick<GoalRule, 'isNews'>,
  { goal, status, monthlyNeed }: Standing,
  preference: number,
  today: Day,
): number {
  const share = Math.min(
    1,
    Math.max(isNews ? NEWS_SHARE : 0, weight / monthlyNeed),
  );
  const confidence = observations < SURE_OBSERVATIONS ? UNSURE_CONFIDENCE : 1;
  const isUrgent = status === 'behind' || daysLeft(goal, today) <= URGENT_DAYS;
  return share * confidence * (isUrgent ? URGENCY : 1) * preference;
}

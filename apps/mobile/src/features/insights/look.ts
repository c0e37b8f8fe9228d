import type { InsightRecord } from '@finance-habit/contract';
import type { GoalRuleName, InsightKind } from '@finance-habit/core/insights';
import type { Look, Tone } from '@/theme';

const KIND_LOOK: Record<InsightKind, Look> = {
  change: { icon: 'swap-vertical', tone: 'blue' },
  unusual: { icon: 'alert-circle-outline', tone: 'amber' },
  goal: { icon: 'bulb-outline', tone: 'green' },
  win: { icon: 'trophy-outline', tone: 'green' },
  watch: { icon: 'eye-outline', tone: 'amber' },
  move: { icon: 'arrow-redo-outline', tone: 'blue' },
  drift: { icon: 'trending-up', tone: 'amber' },
};

const RULE_LOOK: Record<GoalRuleName, Look> = {
  realityCheck: { icon: 'mc:scale-balance', tone: 'blue' },
  slipping: { icon: 'hourglass-outline', tone: 'amber' },
  ahead: { icon: 'rocket-outline', tone: 'green' },
  bestLever: { icon: 'options-outline', tone: 'green' },
  moreVisits: { icon: 'repeat', tone: 'orange' },
  biggerTickets: { icon: 'receipt-outline', tone: 'orange' },
  costlyDay: { icon: 'calendar-outline', tone: 'violet' },
  paydaySurge: { icon: 'flash-outline', tone: 'violet' },
  roomToSave: { icon: 'mc:piggy-bank-outline', tone: 'green' },
  missedContribution: { icon: 'alarm-outline', tone: 'amber' },
  priceRise: { icon: 'pricetag-outline', tone: 'amber' },
  freedMoney: { icon: 'lock-open-outline', tone: 'teal' },
  windfall: { icon: 'gift-outline', tone: 'teal' },
  reduceRunway: { icon: 'speedometer-outline', tone: 'amber' },
  substitution: { icon: 'swap-horizontal', tone: 'blue' },
  reached: { icon: 'flag-outline', tone: 'green' },
  suggestion: { icon: 'bulb-outline', tone: 'green' },
  followUp: { icon: 'checkmark-done', tone: 'blue' },
};

export const RESULT_TONE: Record<NonNullable<InsightRecord['result']>, Tone> = {
  clearChange: 'green',
  backToUsual: 'blue',
  noChange: 'neutral',
  moved: 'green',
  notMoved: 'neutral',
};

export function lookOf({ kind, rule, result, expired }: InsightRecord): Look {
  const look =
    (kind === 'goal' && RULE_LOOK[rule as GoalRuleName]) || KIND_LOOK[kind];
  if (expired) return { ...look, tone: 'neutral' };
  return result ? { ...look, tone: RESULT_TONE[result] } : look;
}

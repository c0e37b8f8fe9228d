import type { InsightRecord } from '@finance-habit/contract';
import type { InsightKind, RuleName } from '@finance-habit/core/insights';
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

const RULE_LOOK: Partial<Record<RuleName, Look>> = {
  plan: { icon: 'map-outline', tone: 'green' },
  slipping: { icon: 'hourglass-outline', tone: 'amber' },
  ahead: { icon: 'rocket-outline', tone: 'green' },
  monthResult: { icon: 'calendar-outline', tone: 'violet' },
  reduceRunway: { icon: 'speedometer-outline', tone: 'amber' },
  reached: { icon: 'flag-outline', tone: 'green' },
  followUp: { icon: 'checkmark-done', tone: 'blue' },
  missedContribution: { icon: 'alarm-outline', tone: 'amber' },
  windfall: { icon: 'gift-outline', tone: 'teal' },
  payChange: { icon: 'briefcase-outline', tone: 'teal' },
  billChange: { icon: 'pricetag-outline', tone: 'orange' },
  billsYear: { icon: 'receipt-outline', tone: 'orange' },
  trip: { icon: 'airplane-outline', tone: 'violet' },
};

export const RESULT_TONE: Record<NonNullable<InsightRecord['result']>, Tone> = {
  clearChange: 'green',
  lower: 'green',
  backToUsual: 'blue',
  noChange: 'neutral',
  moved: 'green',
  notMoved: 'neutral',
};

export function lookOf({ kind, rule, result, expired }: InsightRecord): Look {
  const look = RULE_LOOK[rule as RuleName] ?? KIND_LOOK[kind];
  if (expired) return { ...look, tone: 'neutral' };
  return result ? { ...look, tone: RESULT_TONE[result] } : look;
}

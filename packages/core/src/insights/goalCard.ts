import type { Day } from '../calendar';
import type { Goal, GoalTarget, GoalType } from '../goals';
import type { Habit } from '../habits';
import type { Category } from '../ledger';
import type { AdviceAction } from './action';
import { insightId, type InsightCard } from './card';
import type { GoalFacts } from './facts';
import type { Finding } from './rule';
import type { Setting } from './scene';
import type { Subject } from './subject';

export const DISMISS_REASONS = [
  'essential',
  'oneOff',
  'wrong',
  'later',
] as const;

export type DismissReason = (typeof DISMISS_REASONS)[number];

export interface Dismissal {
  on: Day;
  reason: DismissReason | null;
}

/** What undoing needs. */
export interface Acceptance {
  on: Day;
  /** The habit or goal that accepting made or changed. */
  recordId?: string;
  habitBefore?: Habit;
  targetBefore?: GoalTarget;
  /** Taken from the goal's levers, so the card was never offered. */
  wasSought?: boolean;
}

export interface GoalCard extends InsightCard<GoalFacts> {
  kind: 'goal';
  /** Null on the suggestion of a first goal. */
  goal: { id: string; name: string; type: GoalType } | null;
  currency: string;
  /** Equal for every card of one rule and subject: what cooldowns and preferences belong to. */
  topic: string;
  occasion: string | null;
  subject: Subject | null;
  /** The last day of data behind its figures. */
  asOf: Day;
  /** The goal's revision that they were worked out for. */
  revision: number;
  /** The card goes when one of these is unlinked. */
  accountIds: string[];
  action: AdviceAction | null;
  expired: boolean;
  dismissal: Dismissal | null;
  acceptance: Acceptance | null;
  /** False once the member has reset what its answer taught. */
  teaches: boolean;
}

/** A finding for one goal, with what is needed to tell it from earlier cards. */
export interface Candidate {
  finding: Omit<Finding, 'action'> & { action: AdviceAction | null };
  goal: Goal | null;
  topic: string;
}

export function isGoalCard(card: { kind: string }): card is GoalCard {
  return card.kind === 'goal';
}

export function figuresOf(
  { finding, goal }: Candidate,
  { day }: Pick<Setting, 'day'>,
): Pick<
  GoalCard,
  'facts' | 'evidence' | 'accountIds' | 'action' | 'asOf' | 'revision'
> {
  return {
    facts: finding.facts,
    evidence: finding.evidence.map(({ id }) => id),
    accountIds: [...new Set(finding.evidence.map((row) => row.accountId))],
    action: finding.action,
    asOf: day,
    revision: goal?.revision ?? 0,
  };
}

export function goalCardOf(
  candidate: Candidate,
  setting: Setting,
  now: string,
): GoalCard {
  const { finding, goal, topic } = candidate;
  return {
    id: insightId(topic, finding.occasion ?? '', setting.today),
    date: setting.today,
    createdAt: now,
    period: 'daily',
    kind: 'goal',
    state: 'new',
    goal: goal && { id: goal.id, name: goal.name, type: goal.type },
    currency: setting.history.currency,
    topic,
    occasion: finding.occasion ?? null,
    subject: finding.subject,
    ...figuresOf(candidate, setting),
    expired: false,
    dismissal: null,
    acceptance: null,
    teaches: true,
  };
}

/** The category whose spending a card would cut, which no other card may count too. */
export function savingArea({
  subject,
  action,
}: Pick<GoalCard, 'subject' | 'action'>): Category | null {
  return (
    (action?.type === 'habit' ? action.subject : subject)?.category ?? null
  );
}

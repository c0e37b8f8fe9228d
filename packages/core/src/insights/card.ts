import type { Day } from '../calendar';
import type { Goal, GoalTarget, GoalTerms } from '../goals';
import type { Habit } from '../habits';
import type { Category } from '../ledger';
import type { Money } from '../money';
import type { Effect } from './effect';
import type { Facts, Payment } from './facts';
import type { Step } from './plan/step';
import type { Subject } from './subject';

export const INSIGHT_KINDS = [
  'change',
  'unusual',
  'goal',
  'win',
  'watch',
  'move',
  'drift',
] as const;
export const INSIGHT_PERIODS = ['daily', 'weekly'] as const;
export const INSIGHT_STATES = ['new', 'read', 'dismissed'] as const;

export type InsightKind = (typeof INSIGHT_KINDS)[number];
export type InsightPeriod = (typeof INSIGHT_PERIODS)[number];
export type InsightState = (typeof INSIGHT_STATES)[number];

/** What the what-if screen opens with. */
export interface WhatIfPrefill {
  scope: 'category' | 'merchant';
  /** A category, or a merchant's key. */
  target: Category | string;
  changePct: number;
}

export const DISMISS_REASONS = [
  'essential',
  'oneOff',
  'wrong',
  'later',
] as const;

export type DismissReason = (typeof DISMISS_REASONS)[number];

/** For this long a card's offer stands, its figures follow corrections, and what it did can be undone. */
export const CARD_LIFE_DAYS = 14;

/** The one tap on a card. */
export type CardAction =
  | { type: 'steps'; steps: Step[] }
  | ({ type: 'retarget' } & Partial<GoalTarget>)
  | { type: 'closeGoal' }
  | {
      type: 'createGoal';
      terms: Omit<GoalTerms, 'name'> & { category: Category };
    };

/** What taking one of a card's steps set going. */
export interface Taking {
  habitId: string | null;
  habitBefore?: Habit;
  endedOn: Day | null;
}

export interface Acceptance {
  on: Day;
  /** `over` while what it did no longer stands, as when its goal is closed. */
  state: 'undoable' | 'settled' | 'over';
  /** One for each of the action's steps. */
  takings: Taking[];
  targetBefore?: GoalTarget;
}

export type NamedGoal = Pick<Goal, 'id' | 'name' | 'type'>;

/** A card holds facts. The server words them, in the member's language, when it sends the card. */
export interface Card {
  /** From `topic` and `occasion`, so that recomputing neither repeats a card nor revives a dismissed one. */
  id: string;
  date: Day;
  createdAt: string;
  period: InsightPeriod;
  kind: InsightKind;
  state: InsightState;
  /** What it speaks of, whichever rule spoke. */
  topic: string;
  /** Which time that was, such as a month or a new price. */
  occasion: string;
  /** For a state that may last: its size, so that it is told again only when that has changed. */
  level: Money | null;
  subject: Subject | null;
  goal: NamedGoal | null;
  facts: Facts;
  /** What it is worth to each open save goal. */
  effects: Effect[];
  /** The one or two payments that are most of its evidence, when so few are. */
  largest: Payment[];
  /** The level that an earlier card gave. */
  before: { date: Day; level: Money } | null;
  currency: string;
  /** The last day of data behind its figures. */
  asOf: Day;
  /** The transactions behind "Why?". */
  evidence: string[];
  /** The card goes when one of these is unlinked. */
  accountIds: string[];
  whatIf: WhatIfPrefill | null;
  action: CardAction | null;
  /** Its offer no longer stands. What it reported stays true. */
  expired: boolean;
  dismissal: { on: Day; reason: DismissReason | null } | null;
  acceptance: Acceptance | null;
  /** No rule can work it out again, so corrections leave it as it is. */
  isFinal?: true;
  /** False once the member has reset what its answer taught. */
  teaches: boolean;
}

export function stepsOf({ action }: Pick<Card, 'action'>): Step[] {
  return action?.type === 'steps' ? action.steps : [];
}

/** An answer given on a goal's own screen is kept as a card, which the feed never showed. */
export function wasShown({ facts }: Card): boolean {
  return facts.rule !== 'step';
}

const FNV_PRIME = 16_777_619;
const HASH_SEEDS = [2_166_136_261, 3_735_928_559];

/** A stable id from a rule, its subject and its period. Hashed, because ids are stored unsealed and appear in paths. */
export function insightId(...key: readonly (string | number)[]): string {
  const text = key.join('\n');
  return HASH_SEEDS.map((seed) => {
    let hash = seed;
    for (let index = 0; index < text.length; index++) {
      hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    }
    return (hash >>> 0).toString(36).padStart(7, '0');
  }).join('');
}

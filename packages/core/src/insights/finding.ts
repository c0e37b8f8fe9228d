import type { Transaction } from '../ledger';
import { nameOf } from '../ledger';
import { total, type Money } from '../money';
import {
  insightId,
  type Card,
  type CardAction,
  type InsightKind,
  type NamedGoal,
  type WhatIfPrefill,
} from './card';
import type { Effect } from './effect';
import type { Facts, Payment } from './facts';
import type { Scene } from './scene';
import type { Subject } from './subject';

/** What a rule noticed. Its fields are those of `Card`. The editor decides whether it is said. */
export interface Finding {
  facts: Facts;
  topic: string;
  occasion: string;
  /** From 0 to 1. At 1 it is said however busy the week has been. */
  worth: number;
  rows: readonly Transaction[];
  level?: Money;
  subject?: Subject | null;
  /** Without one, the first goal of `effects`. */
  goal?: NamedGoal;
  effects?: Effect[];
  action?: CardAction | null;
  whatIf?: WhatIfPrefill;
}

export interface Rule {
  kind: InsightKind;
  find: (scene: Scene) => Finding[];
  /** The least time between two cards on one topic. */
  restDays?: number;
  /** It waits this long after any card on its category, so that figures never compete. */
  quietDays?: number;
}

/** The kinds that speak of a sum as a habit. When two payments are most of it, the card names them. */
const SUMS: readonly InsightKind[] = ['goal', 'drift', 'watch', 'move'];
const MOST_OF_IT = 0.6;
const FEWEST_PAYMENTS = 6;

/** True, but only worth saying in a quiet spell. */
export const QUIET_WORTH = 0.1;

export function isWeekly({ kind }: Pick<Rule, 'kind'>): boolean {
  return kind === 'win' || kind === 'watch' || kind === 'move';
}

export function largestFirst(rows: readonly Transaction[]): Transaction[] {
  return rows
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
}

/** What is left of a pattern once a carpet and the blinds are taken out. */
export function withoutTwoLargest(rows: readonly Transaction[]): Money {
  return total(largestFirst(rows).slice(2));
}

export function paymentOf(row: Transaction): Payment {
  return { name: nameOf(row), amount: row.amount };
}

function namesLargest(facts: Facts): boolean {
  if (facts.rule !== 'monthResult') return facts.rule === 'step';
  return facts.spent > facts.target && facts.main?.purchases === 1;
}

function mostOf(rows: readonly Transaction[]): Payment[] {
  const paid = largestFirst(rows);
  const two = paid.slice(0, 2);
  const isMost =
    paid.length >= FEWEST_PAYMENTS && total(two) > total(paid) * MOST_OF_IT;
  return isMost
    ? two.filter(({ amount }) => amount * 5 >= total(two)).map(paymentOf)
    : [];
}

/** The parts of a card that follow its evidence. */
export function contentOf(
  { facts, rows, level, effects = [], action, whatIf, goal }: Finding,
  rule: Pick<Rule, 'kind'>,
): Pick<
  Card,
  | 'facts'
  | 'level'
  | 'goal'
  | 'effects'
  | 'largest'
  | 'evidence'
  | 'accountIds'
  | 'action'
  | 'whatIf'
> {
  const [effect] = effects;
  return {
    facts,
    level: level ?? null,
    goal: goal
      ? { id: goal.id, name: goal.name, type: goal.type }
      : effect
        ? { id: effect.goalId, name: effect.goalName, type: 'save' }
        : null,
    effects,
    largest:
      SUMS.includes(rule.kind) && !namesLargest(facts) ? mostOf(rows) : [],
    evidence: [...new Set(rows.map(({ id }) => id))],
    accountIds: [...new Set(rows.map(({ accountId }) => accountId))],
    action: action ?? null,
    whatIf: whatIf ?? null,
  };
}

export function cardOf(
  finding: Finding,
  rule: Omit<Rule, 'find'>,
  { today, day, history }: Scene,
  now: string,
): Card {
  const { topic, occasion, subject = null } = finding;
  return {
    id: insightId(topic, occasion),
    date: today,
    createdAt: now,
    period: isWeekly(rule) ? 'weekly' : 'daily',
    kind: rule.kind,
    state: 'new',
    topic,
    occasion,
    subject,
    ...contentOf(finding, rule),
    before: null,
    currency: history.currency,
    asOf: day,
    expired: false,
    dismissal: null,
    acceptance: null,
    teaches: true,
  };
}

import type { Day } from '../calendar';
import type { Category } from '../ledger';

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

/** A card holds facts. The server words them, in the member's language, when it sends the card. */
export interface InsightCard<Facts extends { rule: string }> {
  /** From `insightId`, so that recomputing neither repeats a card nor revives a dismissed one. */
  id: string;
  date: Day;
  createdAt: string;
  period: InsightPeriod;
  kind: InsightKind;
  facts: Facts;
  /** The transactions behind "Why?". */
  evidence: string[];
  state: InsightState;
  whatIf?: WhatIfPrefill;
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

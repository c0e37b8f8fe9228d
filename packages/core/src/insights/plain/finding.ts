import type { Day } from '../../calendar';
import type { History, Transaction } from '../../ledger';
import type { WhatIfPrefill } from '../card';

/** What a rule noticed. It becomes a card if there is room for one. */
export interface Finding<Facts> {
  /** A category or a merchant: what the card is about. */
  subject: string;
  facts: Facts;
  rows: readonly Transaction[];
  whatIf?: WhatIfPrefill;
}

/** Finds what holds as of `day`, the most important first. */
export type PlainRule<Facts> = (history: History, day: Day) => Finding<Facts>[];

export const RECENT_DAYS = 7;

import type { Day, Month } from '@finance-habit/core/calendar';
import type { Flows } from '@finance-habit/core/ledger';
import type { Language } from '@finance-habit/core/member';
import type { Subscription } from '@finance-habit/core/tiers';
import { single } from '../collection';

export interface Profile extends Subscription {
  id: string;
  email: string;
  displayName: string;
  createdAt: string;
  friendCode: string;
  timezone: string;
  language: Language;
  /** The main currency. That of the first link, until the member chooses one. */
  currency: string;
  hasChosenCurrency: boolean;
  /** The latest day that the member has reached. Every earlier day is closed. */
  today: Day;
  /** When time alone next changes something, in milliseconds since 1970. */
  dueAt: number;
  /** The `RULES_VERSION` that the derived records were made under. */
  rulesVersion: number;
}

export interface StoredMonthSummary extends Flows {
  month: Month;
  asOf: Day;
  currency: string;
  otherCurrencies: (Flows & { currency: string })[];
}

export const profile = single<Profile>('profile');
export const monthSummary = single<StoredMonthSummary>('monthSummary');

/** The newest idempotency keys, so that an edit sent twice takes effect once. */
export const appliedEdits = single<string[]>('appliedEdits');

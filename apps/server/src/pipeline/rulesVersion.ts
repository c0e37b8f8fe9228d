import type { Member } from '../db/member';

/**
 * Raise it in a release that changes a word list or a rule. Each member's ledger, and all that
 * follows from it, is then derived again from the stored facts when they are next read.
 */
export const RULES_VERSION = 2;

export function isOutdated({ profile }: Member): boolean {
  return profile.rulesVersion < RULES_VERSION;
}

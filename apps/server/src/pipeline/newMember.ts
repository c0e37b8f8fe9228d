import type { Language } from '@finance-habit/core/member';
import { DEFAULT_NOTICE_PREFS } from '@finance-habit/core/notices';
import { FRIEND_CODE_LENGTH } from '@finance-habit/core/personality';
import { randomInt } from 'node:crypto';
import { noticePrefs } from '../db/collections/notices';
import { profile } from '../db/collections/profile';
import { Draft } from '../db/draft';
import { newId } from '../db/ids';
import { Member } from '../db/member';
import { emptySnapshot } from '../db/snapshot';
import { localTime, nextDueAt } from './localTime';
import { RULES_VERSION } from './rulesVersion';

export interface Newcomer {
  email: string;
  displayName: string;
  timezone: string;
  language: Language;
}

// Without 0, O, 1, I and L, which people confuse when they copy a code.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CURRENCY_BEFORE_ANY_DATA = 'USD';

export function readableCode(length: number): string {
  return Array.from(
    { length },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

export function newMemberDraft(newcomer: Newcomer, now: Date): Draft {
  const draft = new Draft(new Member(emptySnapshot(newId())));
  const today = localTime(now, newcomer.timezone).day;
  draft.set(profile, {
    ...newcomer,
    id: draft.id,
    createdAt: now.toISOString(),
    tier: 'free',
    trialEndsAt: null,
    friendCode: readableCode(FRIEND_CODE_LENGTH),
    currency: CURRENCY_BEFORE_ANY_DATA,
    hasChosenCurrency: false,
    rulesVersion: RULES_VERSION,
    today,
    dueAt: nextDueAt(today, newcomer.timezone, now),
  });
  draft.set(noticePrefs, DEFAULT_NOTICE_PREFS);
  return draft;
}

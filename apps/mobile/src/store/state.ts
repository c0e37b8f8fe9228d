import type { Month } from '@finance-habit/core/calendar';
import type { Language } from '@finance-habit/core/member';
import { create } from 'zustand';
import type { ApiError, ApiRequest } from '@/services/api';
import type { Effect } from './effects';
import { NO_RECORDS, type Records } from './records';

/** One sign-in. Slow work compares it by identity, to notice that the member has left. */
export interface Session {
  memberId: string;
  /** The account was made just now. */
  isNew: boolean;
}

export interface QueuedEdit {
  id: string;
  request: ApiRequest;
  effects: readonly Effect[];
  /** The server has it. Its effects stay until a sync brings the result. */
  isSent: boolean;
}

export interface Refusal {
  id: string;
  error: ApiError;
}

export interface CachedReport {
  data: unknown;
  cursor: string | null;
  premium: boolean;
}

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** The last member's language, for the screens before sign-in. */
  language: Language | null;
  hasSignedIn: boolean;
}

export interface MemberState {
  session: Session | null;
  /** Shown once, before anything else. */
  recoveryCode: string | null;
  /** As the server last sent them. */
  confirmed: Records;
  /** With the outbox's effects laid over. Screens read these. */
  records: Records;
  cursor: string | null;
  /** The server's time at the last complete sync. */
  updatedAt: string | null;
  /** The server's clock less the device's, in milliseconds. */
  clockOffset: number;
  isPremium: boolean;
  /** Older transactions are still being read from the cache or the server. */
  isLoadingRows: boolean;
  /** Transactions of this month and earlier are not on the device. */
  missingThrough: Month | null;
  isSyncing: boolean;
  syncError: Error | null;
  outbox: readonly QueuedEdit[];
  /** Queued edits exist only in memory, because the device is full. */
  isOutboxAtRisk: boolean;
  refusals: readonly Refusal[];
  reports: Readonly<Record<string, CachedReport>>;
}

export interface State extends MemberState {
  isStarted: boolean;
  /** Null until there is one that is safe to use. */
  serverAddress: string | null;
  /** `covered` while the app is away, and may still return without asking. */
  lock: 'off' | 'open' | 'covered' | 'locked';
  isOffline: boolean;
  /** The server ended the last sign-in. */
  hasExpired: boolean;
  preferences: Preferences;
}

export const NO_MEMBER: MemberState = {
  session: null,
  recoveryCode: null,
  confirmed: NO_RECORDS,
  records: NO_RECORDS,
  cursor: null,
  updatedAt: null,
  clockOffset: 0,
  isPremium: false,
  isLoadingRows: false,
  missingThrough: null,
  isSyncing: false,
  syncError: null,
  outbox: [],
  isOutboxAtRisk: false,
  refusals: [],
  reports: {},
};

export const useStore = create<State>(() => ({
  ...NO_MEMBER,
  isStarted: false,
  serverAddress: null,
  lock: 'off',
  isOffline: false,
  hasExpired: false,
  preferences: { appearance: 'system', language: null, hasSignedIn: false },
}));

export const { getState, setState } = useStore;

export function isCurrent(session: Session): boolean {
  return getState().session === session;
}

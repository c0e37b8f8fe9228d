import type { WaitingStatementRecord } from '@finance-habit/contract';
import type { Day, Month } from '@finance-habit/core/calendar';
import type { Money } from '@finance-habit/core/money';
import { collection, single } from '../collection';

/** A statement that needs the member's answer. Its bytes are in a table, so that they never fill the cache. */
export interface WaitingStatement extends WaitingStatementRecord {
  size: number;
}

export const waitingStatements =
  collection<WaitingStatement>('waitingStatements');

/** What the member last saw, and what has come since. The recap itself is worked out when it is asked for, so that it follows their answers. */
export interface StoredRecap {
  /** Its newest upload's. */
  id: string;
  isSeen: boolean;
  uploadIds: string[];
  rowIds: string[];
  before: {
    asOf: Day;
    lastFullMonth: Month | null;
    goals: { id: string; amount: Money }[];
    habits: { id: string; streak: number }[];
  };
}

export const recap = single<StoredRecap>('recap');

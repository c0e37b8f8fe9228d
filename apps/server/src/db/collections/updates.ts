import { collection } from '../collection';

/** A statement that arrived and needs the member's answer. Its bytes are in a table, so that they never fill the cache. */
export interface WaitingStatement {
  /** A keyed hash of the bytes, so that the same file waits once. */
  id: string;
  fileName: string;
  size: number;
  receivedAt: string;
  expiresAt: string;
  /** Seals the bytes, in base64. They are unreadable once this record is gone. */
  key: string;
}

export const waitingStatements =
  collection<WaitingStatement>('waitingStatements');

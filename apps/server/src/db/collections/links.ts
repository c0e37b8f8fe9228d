import type { LinkRecord, UploadRecord } from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import type { Covering } from '@finance-habit/core/intake';
import type { AccountType } from '@finance-habit/core/ledger';
import type { SandboxLogin, SandboxTrouble } from '../../banks/sandbox';
import type { Answers } from '../../banks/statements';
import { collection, single } from '../collection';
import type { EarnedRecords } from '../draft';

export interface Feed {
  login: SandboxLogin;
  trouble: SandboxTrouble | null;
  /** The last day fetched. */
  through: Day | null;
}

export interface StoredLink extends LinkRecord {
  /** Only on a link that delivers new rows by itself. */
  feed?: Feed;
}

export type StoredUpload = UploadRecord & Covering;

export interface RememberedReading {
  answers: Answers;
  accountType?: AccountType;
}

/** How to recognise and read an account's next file. `id` is the account's. */
export interface AccountOrigin {
  id: string;
  /** The numbers or names that its files have given it. */
  keys: string[];
  /** By the signature of the files' layout. */
  readings: Record<string, RememberedReading>;
}

export const links = collection<StoredLink>('links');
export const uploads = collection<StoredUpload>('uploads');
export const accountOrigins = collection<AccountOrigin>('accountOrigins');

export const finishedSessions = single<{ id: string; expiresAt: number }[]>(
  'finishedLinkSessions',
);

/** What real data had earned before the sample bank was linked, to be put back when it is removed. */
export const earnedBeforeSample = single<EarnedRecords>('earnedBeforeSample');

import type { LinkRecord, UploadRecord } from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import type { SandboxLogin, SandboxTrouble } from '../../banks/sandbox';
import { collection, single } from '../collection';
import type { Member } from '../member';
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

export interface StoredUpload extends UploadRecord {
  /** Of the file's bytes. Uploads of format 1 have none. */
  digest?: string;
}

export const links = collection<StoredLink>('links');
export const uploads = collection<StoredUpload>('uploads');

export const finishedSessions = single<{ id: string; expiresAt: number }[]>(
  'finishedLinkSessions',
);

/** What real data had earned before the sample bank was linked, to be put back when it is removed. */
export const earnedBeforeSample = single<EarnedRecords>('earnedBeforeSample');

export function hasSample(member: Member): boolean {
  return member.all(links).some(({ source }) => source === 'sandbox');
}

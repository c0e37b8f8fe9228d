import { createHash } from 'node:crypto';
import {
  waitingStatements,
  type WaitingStatement,
} from '../../db/collections/updates';
import type { Member } from '../../db/member';
import type { Vault } from '../../db/vault';
import { keptFile } from '../../db/waitingFiles';
import { refusal, type Refusal } from '../../http/refusal';

/** The statements that waited when a session began. Short, because it travels in the page's address. */
export interface WaitingMark {
  count: number;
  digest: string;
}

const DIGEST_LENGTH = 8;

export function markOfWaiting(member: Member): WaitingMark {
  const waiting = inOrderOfArrival(member);
  if (waiting.length === 0) throw noLongerWaiting();
  return { count: waiting.length, digest: digestOf(waiting) };
}

/** Refuses when one has gone since, as the page's choices name files by their place. */
export async function markedFiles(
  vault: Vault,
  member: Member,
  { count, digest }: WaitingMark,
): Promise<{ id: string; name: string; bytes: Buffer }[]> {
  const waiting = inOrderOfArrival(member).slice(0, count);
  if (digestOf(waiting) !== digest) throw noLongerWaiting();
  return Promise.all(
    waiting.map(async ({ id, fileName }) => {
      const bytes = await keptFile(vault, member.id, id);
      if (!bytes) throw noLongerWaiting();
      return { id, name: fileName, bytes };
    }),
  );
}

function inOrderOfArrival(member: Member): WaitingStatement[] {
  return member
    .all(waitingStatements)
    .sort(
      (a, b) =>
        a.receivedAt.localeCompare(b.receivedAt) ||
        a.fileName.localeCompare(b.fileName),
    );
}

function digestOf(waiting: readonly WaitingStatement[]): string {
  const ids = waiting.map(({ id }) => id).join();
  return createHash('sha256').update(ids).digest('hex').slice(0, DIGEST_LENGTH);
}

function noLongerWaiting(): Refusal {
  return refusal(410, 'not_waiting', ({ updates }) => updates.noLongerWaiting);
}

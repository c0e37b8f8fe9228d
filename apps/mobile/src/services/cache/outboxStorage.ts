import { eraseStored, inTurn, readStored, writeStored } from './storage';
import { eraseAll, evictCachedRows } from './syncCache';

// One for each member, so that edits waiting for someone to sign in again outlive another's visit.
const PREFIX = 'outbox:';
const keyOf = (memberId: string): string => PREFIX + memberId;

export function readOutbox<Outbox>(memberId: string): Promise<Outbox | null> {
  return readStored<Outbox>(keyOf(memberId));
}

/** A tap waits for this, so it queues behind the cache only to make room. False when it doesn't fit even then. */
export async function writeOutbox(
  memberId: string,
  outbox: object,
): Promise<boolean> {
  const json = JSON.stringify(outbox);
  const write = (): Promise<boolean> => writeStored(keyOf(memberId), json);
  if (await write()) return true;
  return inTurn(async () => {
    for (const makeRoom of [evictCachedRows, eraseAll]) {
      await makeRoom();
      if (await write()) return true;
    }
    return false;
  });
}

export function eraseOutbox(memberId: string): Promise<void> {
  return eraseStored((key) => key === keyOf(memberId));
}

export function eraseEveryOutbox(): Promise<void> {
  return eraseStored((key) => key.startsWith(PREFIX));
}

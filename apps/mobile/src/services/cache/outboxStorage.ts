import { eraseStored, inTurn, readStored, writeStored } from './storage';
import { eraseAll, evictCachedRows } from './syncCache';

// One for each member, so that edits waiting for someone to sign in again outlive another's visit.
const keyOf = (memberId: string): string => `outbox:${memberId}`;

export function readOutbox<Outbox>(memberId: string): Promise<Outbox | null> {
  return inTurn(() => readStored<Outbox>(keyOf(memberId)));
}

/** False when it doesn't fit, even in place of the whole cache. */
export function writeOutbox(
  memberId: string,
  outbox: object,
): Promise<boolean> {
  const json = JSON.stringify(outbox);
  return inTurn(async () => {
    for (const makeRoom of [evictCachedRows, eraseAll]) {
      if (await writeStored(keyOf(memberId), json)) return true;
      await makeRoom();
    }
    return writeStored(keyOf(memberId), json);
  });
}

export function eraseOutbox(memberId: string): Promise<void> {
  return inTurn(() => eraseStored((key) => key === keyOf(memberId)));
}

import { eraseStored, inTurn, readStored, writeStored } from './storage';
import { eraseCache, evictCachedRows } from './syncCache';

const PREFIX = 'member:';

/** A value kept on this device for one member, and erased when they sign out. */
export interface MemberValue<Value> {
  key: string;
  read: (memberId: string) => Promise<Value | null>;
  /** False when it doesn't fit, even in place of the cached transactions. */
  write: (memberId: string, value: Value) => Promise<boolean>;
}

export function memberValue<Value>(name: string): MemberValue<Value> {
  const key = PREFIX + name;
  return {
    key,
    read: (memberId) =>
      inTurn(async () => {
        const kept = await readStored<{ memberId: string; value: Value }>(key);
        return kept?.memberId === memberId ? kept.value : null;
      }),
    write: (memberId, value) =>
      inTurn(async () => {
        const json = JSON.stringify({ memberId, value });
        if (await writeStored(key, json)) return true;
        await evictCachedRows();
        return writeStored(key, json);
      }),
  };
}

export async function eraseMemberStorage(spared?: string): Promise<void> {
  await eraseCache();
  await inTurn(() =>
    eraseStored((key) => key.startsWith(PREFIX) && key !== spared),
  );
}

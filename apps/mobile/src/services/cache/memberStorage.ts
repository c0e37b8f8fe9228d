import { eraseStored, inTurn, readStored, writeStored } from './storage';
import { eraseCache } from './syncCache';

const PREFIX = 'member:';

/** A value kept on this device for one member, and erased when they sign out. */
export interface MemberValue<Value> {
  read: (memberId: string) => Promise<Value | null>;
  /** False when the device has no room for it. */
  write: (memberId: string, value: Value) => Promise<boolean>;
}

export function memberValue<Value>(name: string): MemberValue<Value> {
  const key = PREFIX + name;
  return {
    read: (memberId) =>
      inTurn(async () => {
        const kept = await readStored<{ memberId: string; value: Value }>(key);
        return kept?.memberId === memberId ? kept.value : null;
      }),
    write: (memberId, value) =>
      inTurn(() => writeStored(key, JSON.stringify({ memberId, value }))),
  };
}

export async function eraseMemberStorage(): Promise<void> {
  await eraseCache();
  await inTurn(() => eraseStored((key) => key.startsWith(PREFIX)));
}

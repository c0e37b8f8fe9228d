import AsyncStorage from '@react-native-async-storage/async-storage';

/** Null when the value is missing or unreadable: storage never stops the app from starting. */
export async function readStored<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}

/** False when the device has no room for it. */
export function writeStored(key: string, json: string): Promise<boolean> {
  return AsyncStorage.setItem(key, json).then(
    () => true,
    () => false,
  );
}

/** A full disk can refuse this too. What stays is bound to its member, and no reason to stop a sync or an edit. */
export async function eraseStored(
  isDoomed: (key: string) => boolean,
): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys().catch(() => [])).filter(
    isDoomed,
  );
  if (keys.length > 0)
    await AsyncStorage.multiRemove(keys).catch(() => undefined);
}

type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function oneAtATime(): Queue {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (job) => {
    const turn = lastTurn.then(job);
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
}

/** Runs the cache's jobs one at a time, so that a slow save cannot land after the erasing that followed it. */
export const inTurn: Queue = oneAtATime();

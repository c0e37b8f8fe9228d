import type { AppStateStatus } from 'react-native';
import { vault } from '@/services/vault';
import { getState, setState } from '../state';

// Beside the sign-in, so that reinstalling on iOS cannot keep one and drop the other.
const KEY = 'lock';
/** Long enough to fetch a statement from the bank's app. */
const GRACE_MS = 60_000;

let leftAt = 0;

export async function restoreLock(): Promise<void> {
  const saved = await vault.read(KEY).catch(() => null);
  setState({ lock: saved ? 'locked' : 'off' });
}

export async function switchLock(isOn: boolean): Promise<void> {
  await (isOn ? vault.write(KEY, 'on') : vault.erase(KEY));
  setState({ lock: isOn ? 'open' : 'off' });
}

/** The owner has proved who they are, to the phone or by their password. */
export function openLock(): void {
  if (getState().lock !== 'off') setState({ lock: 'open' });
}

/** Covers the app as it leaves, so that nothing shows while it decides on its return whether to lock. */
export function lockWhenAway(appState: AppStateStatus): void {
  const { lock } = getState();
  if (lock === 'open' && appState === 'background') {
    leftAt = Date.now();
    setState({ lock: 'covered' });
  } else if (lock === 'covered' && appState === 'active') {
    const away = Date.now() - leftAt;
    setState({ lock: away >= 0 && away < GRACE_MS ? 'open' : 'locked' });
  }
}

import { readStored, writeStored } from '@/services/cache';
import { getState, setState, type Preferences } from '../state';

const KEY = 'preferences';

export async function restorePreferences(): Promise<void> {
  const saved = await readStored<Preferences>(KEY);
  setState(({ preferences }) => ({
    preferences: { ...preferences, ...saved },
  }));
}

export function changePreferences(changes: Partial<Preferences>): void {
  const preferences = { ...getState().preferences, ...changes };
  setState({ preferences });
  void writeStored(KEY, JSON.stringify(preferences));
}

import {
  builtInAddress,
  isExposed,
  parseAddress,
  setApiAddress,
} from '@/services/api';
import { eraseEveryOutbox } from '@/services/cache';
import { vault } from '@/services/vault';
import { setState } from '../state';

// Beside the sign-in, which outlives a reinstall on iOS and must never go to another server.
const KEY = 'server';

function point(serverAddress: string): void {
  setApiAddress(serverAddress);
  setState({ serverAddress });
}

export async function restoreServer(): Promise<void> {
  const chosen = await vault.read(KEY).catch(() => null);
  const address = chosen ?? parseAddress(builtInAddress());
  if (address && !isExposed(address)) point(address);
}

/** Call it once signed out. Edits that waited for a member of the last server are dropped. */
export async function moveToServer(address: string): Promise<void> {
  await eraseEveryOutbox();
  await vault.write(KEY, address);
  point(address);
}

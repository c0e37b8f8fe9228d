import { setTimeout as pause } from 'node:timers/promises';
import { eraseDeleted } from '../db/engine';
import { forgetExpired, runDueMembers } from '../pipeline/dayClose';
import type { Services } from '../pipeline/services';

const TICK_MS = 15_000;

/** Closes members' days until `signal` aborts, then resolves once the work in hand is done. */
export async function runScheduler(
  services: Services,
  closeDay: (memberId: string) => Promise<void>,
  onError: (error: unknown) => void,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runDueMembers(services, onError, signal, closeDay);
      await forgetExpired(services.vault.db, services.clock().getTime());
      // A deletion leaves this to us when a backup is reading.
      await eraseDeleted(services.vault.db);
    } catch (error) {
      onError(error);
    }
    await pause(TICK_MS, undefined, { signal }).catch(() => undefined);
  }
}

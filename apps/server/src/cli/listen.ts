import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { OperatorError } from '../db/operatorError';
import type { Vault } from '../db/vault';
import { features } from '../features';
import { loggable } from '../http/errors';
import { buildServer } from '../http/server';
import { createServices, type Settings } from '../pipeline/services';
import { forwardToWorkers } from '../workers/forward';
import type { Workers } from '../workers/pool';
import { runScheduler } from './scheduler';

/** Within the ten seconds that container runtimes allow. */
const FINISHING_MS = 8000;
const DISCONNECTING_MS = 1500;

/** Serves until the process is told to stop. */
export async function listen(
  vault: Vault,
  workers: Workers,
  settings: Settings,
  { host, port }: { host: string; port: number },
): Promise<never> {
  const services = createServices(vault, () => new Date(), {
    ...settings,
    log: process.stderr,
  });
  const app = await buildServer(services, features, (bare) =>
    forwardToWorkers(bare, workers),
  );
  await workers.ready();

  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');
  process.once('SIGINT', () => stopping.abort());
  process.once('SIGTERM', () => stopping.abort());
  const address = await app.listen({ host, port }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${error.message}). Set PORT or HOST.`,
    );
  });
  console.log(`Finance Habit is at ${address}`);
  const scheduler = runScheduler(
    services,
    (memberId) =>
      workers.run('closeDay', memberId, { memberId, isHeavy: true, size: 0 }),
    (error) => app.log.error(loggable(error)),
    stopping.signal,
  );

  await stopped;
  // Closing waits for the requests in hand. Any that is cut off is saved whole or not at all.
  await Promise.race([
    Promise.all([scheduler, app.close()]),
    pause(FINISHING_MS),
  ]);
  await Promise.race([
    workers.stop().finally(() => vault.db.destroy()),
    pause(DISCONNECTING_MS),
  ]);
  process.exit(0);
}

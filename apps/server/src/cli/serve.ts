import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../db/operatorError';
import { openVault } from '../db/vault';
import { features } from '../features';
import { loggable } from '../http/errors';
import { buildServer } from '../http/server';
import { createServices, type Settings } from '../pipeline/services';
import { forwardToWorkers } from '../workers/forward';
import { Workers } from '../workers/pool';
import { storageFromEnvironment } from './environment';
import { runScheduler } from './scheduler';
import { settingsFromEnvironment } from './settings';

export interface ServeOptions {
  host: string;
  port: number;
  localBilling?: boolean;
}

/** Within the ten seconds that container runtimes allow. */
const FINISHING_MS = 8000;
const DISCONNECTING_MS = 1000;

export async function serve(options: ServeOptions): Promise<never> {
  const { host, port, localBilling = false } = options;
  const { pool, ...given } = settingsFromEnvironment();
  // The bundle puts this module in dist/chunks.
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const settings: Settings = {
    ...given,
    localBilling,
    webRoot: existsSync(webRoot) ? webRoot : undefined,
  };
  const { location, keySource } = storageFromEnvironment();
  const vault = await openVault(location, keySource);
  const workers = new Workers(pool, {
    location,
    serverKey: vault.serverKey.toString('base64'),
    secret: vault.secret.toString('base64'),
    epoch: vault.epoch,
    settings,
  });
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
  await workers.stop();
  await Promise.race([vault.db.destroy(), pause(DISCONNECTING_MS)]);
  process.exit(0);
}

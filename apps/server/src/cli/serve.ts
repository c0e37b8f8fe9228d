import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { decode } from '../banks/statements';
import { OperatorError } from '../db/operatorError';
import { openVault } from '../db/vault';
import { features } from '../features';
import { loggable } from '../http/errors';
import { buildServer } from '../http/server';
import { createServices } from '../pipeline/services';
import { storageFromEnvironment } from './environment';
import { runScheduler } from './scheduler';
import { settingsFromEnvironment } from './settings';

export interface ServeOptions {
  host: string;
  port: number;
  localBilling?: boolean;
}

export async function serve(options: ServeOptions): Promise<void> {
  const settings = settingsFromEnvironment();
  const { location, keySource } = storageFromEnvironment();
  const vault = await openVault(location, keySource);
  // The bundle puts this module in dist/chunks.
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const services = createServices(vault, () => new Date(), {
    localBilling: options.localBilling ?? false,
    ...settings,
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    log: process.stderr,
  });
  const app = await buildServer(services, features);
  // The encoding detector unpacks its model on first use, which would hold up every request in flight.
  decode(Buffer.from('Date'));
  const stopping = new AbortController();
  process.once('SIGINT', () => stopping.abort());
  process.once('SIGTERM', () => stopping.abort());
  const { host, port } = options;
  const address = await app.listen({ host, port }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${error.message}). Set PORT or HOST.`,
    );
  });
  console.log(`Finance Habit is at ${address}`);

  await Promise.all([
    runScheduler(
      services,
      (error) => app.log.error(loggable(error)),
      stopping.signal,
    ),
    // Closing waits for the requests in flight, and refuses new ones.
    (stopping.signal.aborted
      ? Promise.resolve()
      : once(stopping.signal, 'abort')
    ).then(() => app.close()),
  ]);
  await vault.db.destroy();
}

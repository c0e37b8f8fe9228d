import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { openVault } from '../db/vault';
import type { Settings } from '../pipeline/services';
import { Workers } from '../workers/pool';
import { storageFromEnvironment } from './environment';
import { settingsFromEnvironment } from './settings';

export interface ServeOptions {
  host: string;
  port: number;
  localBilling?: boolean;
}

export async function serve(options: ServeOptions): Promise<never> {
  const { localBilling = false } = options;
  const { mostWorkers, heapMegabytes, ...given } = settingsFromEnvironment();
  // The bundle puts this module in dist/chunks.
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const settings: Settings = {
    ...given,
    localBilling,
    webRoot: existsSync(webRoot) ? webRoot : undefined,
  };
  const { location, keySource } = storageFromEnvironment();
  const vault = await openVault(location, keySource);
  const workers = new Workers(mostWorkers, {
    heapMegabytes,
    location,
    serverKey: vault.serverKey.toString('base64'),
    secret: vault.secret.toString('base64'),
    epoch: vault.epoch,
    settings,
  });
  // Loaded only now, while the workers load too.
  const { listen } = await import('./listen');
  return listen(vault, workers, settings, options);
}

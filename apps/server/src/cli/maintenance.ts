import { resolve } from 'node:path';
import { backUp } from '../db/backup';
import { connect } from '../db/engine';
import { restore } from '../db/restore';
import { rotateKey } from '../db/rotateKey';
import { loadServerKey } from '../db/serverKey';
import { openVault } from '../db/vault';
import { storageFromEnvironment } from './environment';

export async function backUpTo(file: string): Promise<void> {
  const db = await connect(storageFromEnvironment().location);
  const members = await backUp(db, file).finally(() => db.destroy());
  console.log(
    `Members backed up to ${file}: ${members}. Restoring needs the server key, which is not in it.`,
  );
}

export async function restoreFrom(file: string): Promise<void> {
  const { location, keySource } = storageFromEnvironment();
  const key = await loadServerKey(keySource, { create: false });
  const db = await connect(location);
  const members = await restore(db, file, key).finally(() => db.destroy());
  console.log(`Members restored: ${members}.`);
}

export async function rotateKeyTo(file: string): Promise<void> {
  const { location, keySource } = storageFromEnvironment();
  await loadServerKey(keySource, { create: false });
  const vault = await openVault(location, keySource);
  const newKey = await loadServerKey({ file: resolve(file) }, { create: true });
  await rotateKey(vault, newKey).finally(() => vault.db.destroy());
  console.log(
    `The data now opens only with ${file}. Set KEY_FILE to it, and keep the old key for older backups.`,
  );
}

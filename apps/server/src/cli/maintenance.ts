import { resolve } from 'node:path';
import { backUp } from '../db/backup';
import {
  connect,
  refuseUnlessAlone,
  type DatabaseLocation,
} from '../db/engine';
import { lockKey, unlockKey, type LockedKey } from '../db/keyInBackup';
import { restore, type RestoreKeys } from '../db/restore';
import { rotateKey } from '../db/rotateKey';
import type { Database } from '../db/schema';
import { newKey } from '../db/sealing';
import { hasServerKey, loadServerKey, type KeySource } from '../db/serverKey';
import { provenKey, refuseEmptiedFile, requireSite } from '../db/vault';
import { storageFromEnvironment } from './environment';
import { givenPassphrase, newPassphrase } from './passphrase';

async function using(
  location: DatabaseLocation,
  work: (db: Database) => Promise<string>,
): Promise<void> {
  const db = await connect(location);
  console.log(await work(db).finally(() => db.destroy()));
}

export function backUpTo(file: string): Promise<void> {
  const { location, keySource } = storageFromEnvironment();
  refuseEmptiedFile(location, keySource);
  return using(location, async (db) => {
    const site = await requireSite(db);
    const passphrase = await newPassphrase();
    const key = passphrase
      ? lockKey(await provenKey(keySource, site), passphrase)
      : undefined;
    const members = await backUp(db, file, key);
    const keyPlace = 'file' in keySource ? keySource.file : 'SERVER_KEY';
    const advice = key
      ? 'Its passphrase is all that restoring needs.'
      : `Restoring needs the server key, which is not in it: keep a copy of ${keyPlace} on another disk, or set BACKUP_PASSPHRASE to include it.`;
    return `Members backed up to ${file}: ${members}. ${advice}`;
  });
}

export function restoreFrom(file: string): Promise<void> {
  const { location, keySource } = storageFromEnvironment();
  return using(location, async (db) => {
    const members = await restore(db, file, (locked) =>
      keysForRestore(keySource, locked),
    );
    return `Members restored: ${members}. Everyone signs in again, with the password that they had then.`;
  });
}

/** A key that is already here stays. Where there is none, the backup's own is put back. */
async function keysForRestore(
  source: KeySource,
  locked?: LockedKey,
): Promise<RestoreKeys> {
  const orNone = hasServerKey(source) ? ' (empty uses the key here)' : '';
  const passphrase =
    locked && (await givenPassphrase(`The backup's passphrase${orNone}:`));
  const carried = passphrase ? unlockKey(locked, passphrase) : undefined;
  const here = await loadServerKey(source, { orCreate: carried });
  return { ofBackup: carried ?? here, here };
}

export function rotateKeyTo(file: string): Promise<void> {
  const { location, keySource } = storageFromEnvironment();
  refuseEmptiedFile(location, keySource);
  return using(location, async (db) => {
    const oldKey = await provenKey(keySource, await requireSite(db));
    await refuseUnlessAlone(db);
    const key = await loadServerKey(
      { file: resolve(file) },
      { orCreate: newKey() },
    );
    const unopened = await db
      .transaction()
      .execute((whole) => rotateKey(whole, oldKey, key));
    const left = unopened
      ? ` Members sealed by an earlier key: ${unopened}. Rotate to that key once to bring them back.`
      : '';
    return `The data now opens only with ${file}. Set KEY_FILE to it, and keep the old key for older backups.${left}`;
  });
}

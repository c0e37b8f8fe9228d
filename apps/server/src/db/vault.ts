import { statSync } from 'node:fs';
import { connect, type DatabaseLocation } from './engine';
import { newId } from './ids';
import { appliedMigrations, migrate } from './migrations';
import { OperatorError } from './operatorError';
import type { Database, Tables } from './schema';
import { fingerprint, newKey, seal, unseal } from './sealing';
import { hasServerKey, loadServerKey, type KeySource } from './serverKey';

/** An open database with the keys that read it. */
export interface Vault {
  db: Database;
  serverKey: Buffer;
  /** Signs tokens and keys look-ups. It stays the same when the server key is rotated. */
  secret: Buffer;
  /** Changes when a backup is restored, which tells every device to sync from nothing. */
  epoch: string;
}

export const SECRET_PLACE = 'site';

/** How long a server waits for its database to answer. */
export const PATIENCE_MS = 5000;

export async function openVault(
  location: DatabaseLocation,
  keySource: KeySource,
): Promise<Vault> {
  refuseEmptiedFile(location, keySource);
  const db = await connect(location, PATIENCE_MS);
  try {
    const known = await readSite(db);
    // The key is proved before any migration, so that a wrong one changes nothing.
    const serverKey = known
      ? await provenKey(keySource, known)
      : await loadServerKey(keySource, { orCreate: newKey() });
    await migrate(db);
    const site = known ?? (await createSite(db, serverKey));
    const secret = unsealSecret(serverKey, site.sealed_secret);
    return { db, serverKey, secret, epoch: site.epoch };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Call it before connecting: SQLite takes an empty file for a new database, and deletes its journal. */
export function refuseEmptiedFile(
  location: DatabaseLocation,
  keySource: KeySource,
): void {
  if (!('file' in location) || !hasServerKey(keySource)) return;
  if (statSync(location.file, { throwIfNoEntry: false })?.size !== 0) return;
  throw new OperatorError(
    `${location.file} is empty (0 bytes), though a server key exists, so its data was lost or badly copied. Restore a backup, or delete the file to start with no members. Nothing was changed.`,
  );
}

export async function requireSite(db: Database): Promise<Tables['site']> {
  const site = await readSite(db);
  if (site) return site;
  throw new OperatorError(
    'There is no data here. Check DATA_DIR or DATABASE_URL.',
  );
}

export async function provenKey(
  keySource: KeySource,
  site: Tables['site'],
): Promise<Buffer> {
  const serverKey = await loadServerKey(keySource);
  unsealSecret(serverKey, site.sealed_secret);
  return serverKey;
}

/**
 * Call it in the transaction that wraps a new key. A server that was cut off from its
 * database during a rotation or a restore holds keys that no later start would have.
 */
export async function confirmKeys(db: Database, vault: Vault): Promise<void> {
  // An update, for its lock.
  const site = await db
    .updateTable('site')
    .set({ id: 1 })
    .returningAll()
    .executeTakeFirstOrThrow();
  const secret = unsealSecret(vault.serverKey, site.sealed_secret);
  if (secret.equals(vault.secret)) return;
  throw new OperatorError('A backup was restored. Restart this server.');
}

export function unsealSecret(serverKey: Buffer, sealed: Buffer): Buffer {
  try {
    return unseal(serverKey, sealed, SECRET_PLACE);
  } catch {
    throw new OperatorError(
      'The server key is not the one that sealed this data. Check KEY_FILE or SERVER_KEY. Nothing was changed.',
    );
  }
}

/** A key of its own for each kind of token, so that none can pass for another. */
export function signingKey(
  { secret }: Vault,
  purpose: 'access' | 'linking',
): Buffer {
  return Buffer.from(fingerprint(secret, purpose), 'base64url');
}

async function readSite(db: Database): Promise<Tables['site'] | undefined> {
  if ((await appliedMigrations(db)).length === 0) return undefined;
  return db.selectFrom('site').selectAll().executeTakeFirst();
}

async function createSite(
  db: Database,
  serverKey: Buffer,
): Promise<Tables['site']> {
  const sealed = seal(serverKey, newKey(), SECRET_PLACE);
  await db
    .insertInto('site')
    .values({ id: 1, sealed_secret: sealed, epoch: newId() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db.selectFrom('site').selectAll().executeTakeFirstOrThrow();
}

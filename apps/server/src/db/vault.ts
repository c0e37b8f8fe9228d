import { connect, type DatabaseLocation } from './engine';
import { newId } from './ids';
import { appliedMigrations, migrate } from './migrations';
import { OperatorError } from './operatorError';
import type { Database, Tables } from './schema';
import { fingerprint, newKey, seal, unseal } from './sealing';
import { loadServerKey, type KeySource } from './serverKey';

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

export async function openVault(
  location: DatabaseLocation,
  keySource: KeySource,
): Promise<Vault> {
  const db = await connect(location);
  try {
    const isNew = (await appliedMigrations(db)).length === 0;
    const known = isNew ? undefined : await readSite(db);
    const serverKey = await loadServerKey(keySource, { create: !known });
    // The key is proved before any migration, so that a wrong one changes nothing.
    if (known) unsealSecret(serverKey, known.sealed_secret);
    await migrate(db);
    const site = known ?? (await createSite(db, serverKey));
    const secret = unsealSecret(serverKey, site.sealed_secret);
    return { db, serverKey, secret, epoch: site.epoch };
  } catch (error) {
    await db.destroy();
    throw error;
  }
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

function readSite(db: Database): Promise<Tables['site'] | undefined> {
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

import { randomBytes } from 'node:crypto';
import { newId } from './ids';
import type { Database, Tables } from './schema';
import { fingerprint } from './sealing';
import type { Vault } from './vault';

export type StoredUploadKey = Tables['upload_keys'];

/** Tells a key from an access token, and lets a secret scanner find one. */
const PREFIX = 'fhk_';
const RANDOM_BYTES = 32;
const ENDING_LENGTH = 4;

export function isUploadKey(token: string): boolean {
  return token.startsWith(PREFIX);
}

/** A key is 256 random bits, so a keyed hash protects it. */
function hashOf({ secret }: Vault, key: string): string {
  return fingerprint(secret, 'upload key', key);
}

export async function makeUploadKey(
  vault: Vault,
  memberId: string,
  now: number,
): Promise<{ id: string; key: string }> {
  const id = newId();
  const key = PREFIX + randomBytes(RANDOM_BYTES).toString('hex');
  await vault.db
    .insertInto('upload_keys')
    .values({
      id,
      user_id: memberId,
      key_hash: hashOf(vault, key),
      ending: key.slice(-ENDING_LENGTH),
      created_at: now,
      last_used_at: null,
    })
    .execute();
  return { id, key };
}

/** Oldest first. */
export function uploadKeysOf(
  db: Database,
  memberId: string,
): Promise<StoredUploadKey[]> {
  return db
    .selectFrom('upload_keys')
    .selectAll()
    .where('user_id', '=', memberId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
}

/** Notes the use, and gives the key's member. */
export async function presentUploadKey(
  vault: Vault,
  key: string,
  now: number,
): Promise<string | undefined> {
  const stored = await vault.db
    .updateTable('upload_keys')
    .set({ last_used_at: now })
    .where('key_hash', '=', hashOf(vault, key))
    .returning('user_id')
    .executeTakeFirst();
  return stored?.user_id;
}

/** Without `id`, all of the member's. Returns how many ended. */
export async function revokeUploadKeys(
  db: Database,
  memberId: string,
  id?: string,
): Promise<number> {
  const own = db.deleteFrom('upload_keys').where('user_id', '=', memberId);
  const chosen = id === undefined ? own : own.where('id', '=', id);
  return Number((await chosen.executeTakeFirstOrThrow()).numDeletedRows);
}

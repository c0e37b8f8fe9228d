import { createHash } from 'node:crypto';
import { fingerprint, seal, unseal } from './sealing';
import type { Vault } from './vault';

function keyOf({ secret }: Vault, memberId: string): Buffer {
  return Buffer.from(fingerprint(secret, 'waiting', memberId), 'base64url');
}

/** The same for the same bytes, so that a file waits once. */
export function fileIdOf(
  vault: Vault,
  memberId: string,
  bytes: Buffer,
): string {
  const digest = createHash('sha256').update(bytes).digest('hex');
  return fingerprint(keyOf(vault, memberId), digest);
}

export async function keepFile(
  vault: Vault,
  memberId: string,
  file: { id: string; bytes: Buffer; expiresAt: number },
): Promise<void> {
  const { id, bytes, expiresAt: expires_at } = file;
  const sealed = seal(keyOf(vault, memberId), bytes, id);
  await vault.db
    .insertInto('waiting_files')
    .values({ user_id: memberId, id, sealed, expires_at })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'id']).doUpdateSet({ expires_at }),
    )
    .execute();
}

export async function keptFile(
  vault: Vault,
  memberId: string,
  id: string,
): Promise<Buffer | undefined> {
  const row = await vault.db
    .selectFrom('waiting_files')
    .select('sealed')
    .where('user_id', '=', memberId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && unseal(keyOf(vault, memberId), row.sealed, id);
}

export async function eraseFiles(
  { db }: Vault,
  memberId: string,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await db
    .deleteFrom('waiting_files')
    .where('user_id', '=', memberId)
    .where('id', 'in', ids)
    .execute();
}

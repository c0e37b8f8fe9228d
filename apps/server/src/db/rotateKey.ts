import { pagesOf } from './pages';
import type { Database } from './schema';
import { seal, unseal } from './sealing';
import { SECRET_PLACE, unsealSecret } from './vault';

/**
 * Wraps every member's key with a new server key. Their records stay as they are. Call it in a transaction.
 * Returns how many members neither key opens: they are left for the key that does.
 */
export async function rotateKey(
  db: Database,
  oldKey: Buffer,
  newKey: Buffer,
): Promise<number> {
  const site = await db
    .selectFrom('site')
    .select('sealed_secret')
    .executeTakeFirstOrThrow();
  const secret = unsealSecret(oldKey, site.sealed_secret);
  await db
    .updateTable('site')
    .set({ sealed_secret: seal(newKey, secret, SECRET_PLACE) })
    .execute();
  let unopened = 0;
  for await (const users of pagesOf(db, 'users', ['id'])) {
    for (const { id, wrapped_key } of users) {
      const key =
        unwrapped(oldKey, wrapped_key, id) ??
        unwrapped(newKey, wrapped_key, id);
      if (!key) {
        unopened++;
        continue;
      }
      await db
        .updateTable('users')
        .set({ wrapped_key: seal(newKey, key, id) })
        .where('id', '=', id)
        .execute();
    }
  }
  return unopened;
}

function unwrapped(key: Buffer, wrapped: Buffer, id: string): Buffer | null {
  try {
    return unseal(key, wrapped, id);
  } catch {
    return null;
  }
}

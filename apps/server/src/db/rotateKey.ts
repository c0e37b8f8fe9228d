import { pagesOf } from './pages';
import { seal, unseal } from './sealing';
import { SECRET_PLACE, type Vault } from './vault';

/** Wraps every member's key with a new server key, in one transaction. Their records stay as they are. */
export async function rotateKey(vault: Vault, newKey: Buffer): Promise<void> {
  await vault.db.transaction().execute(async (db) => {
    await db
      .updateTable('site')
      .set({ sealed_secret: seal(newKey, vault.secret, SECRET_PLACE) })
      .execute();
    for await (const users of pagesOf(db, 'users', ['id'])) {
      for (const { id, wrapped_key } of users) {
        const key = unseal(vault.serverKey, wrapped_key, id);
        await db
          .updateTable('users')
          .set({ wrapped_key: seal(newKey, key, id) })
          .where('id', '=', id)
          .execute();
      }
    }
  });
}

import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import {
  BACKED_UP_TABLES,
  PRODUCT,
  readLine,
  type BackupLine,
} from './backupFile';
import { refuseUnlessAlone } from './engine';
import { newId } from './ids';
import type { LockedKey } from './keyInBackup';
import { appliedMigrations, migrate, refuseNewerFormat } from './migrations';
import { OperatorError } from './operatorError';
import { rotateKey } from './rotateKey';
import type { Database } from './schema';
import { unsealSecret } from './vault';

export interface RestoreKeys {
  ofBackup: Buffer;
  /** The key that servers will open this database with. */
  here: Buffer;
}

/** Fills an empty database of either engine, wholly or not at all. Returns the number of members. */
export async function restore(
  db: Database,
  file: string,
  findKeys: (carried?: LockedKey) => Promise<RestoreKeys>,
): Promise<number> {
  const lines = linesOf(file);
  const header = (await lines.next()).value;
  if (!header || !('backupOf' in header) || header.backupOf !== PRODUCT) {
    throw new OperatorError(`${file} is not a ${PRODUCT} backup.`);
  }
  refuseNewerFormat(header.migrations, 'backup');
  if ((await appliedMigrations(db)).length > 0) await refuseOccupied(db);
  await refuseUnlessAlone(db);
  const { ofBackup, here } = await findKeys(header.key);
  // The rows go in as their own release wrote them, and are migrated afterwards.
  await migrate(db, header.migrations.at(-1));
  const members = await db.transaction().execute(async (empty) => {
    await empty.deleteFrom('site').execute();
    // Again, now that the site's lock keeps sign-ups out.
    await refuseOccupied(empty);
    let count = 0;
    for await (const line of lines) {
      if (!('table' in line)) {
        if (!here.equals(ofBackup)) await rotateKey(empty, ofBackup, here);
        return count;
      }
      const { table, row } = line;
      if (!(table in BACKED_UP_TABLES)) continue;
      if (table === 'users') count++;
      if (table === 'site') {
        unsealSecret(ofBackup, row.sealed_secret as Buffer);
        row.epoch = newId();
      }
      await empty.insertInto(table).values(row).execute();
    }
    throw new OperatorError(`${file} is cut short. Nothing was restored.`);
  });
  await migrate(db);
  return members;
}

async function refuseOccupied(db: Database): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new OperatorError(
      'This database already has members. Restore into an empty one. Nothing was changed.',
    );
  }
}

async function* linesOf(file: string): AsyncGenerator<BackupLine, undefined> {
  // A failure of either stream reaches the loop below through `input`.
  const input = pipeline(
    createReadStream(file),
    createGunzip(),
    () => undefined,
  );
  try {
    for await (const text of createInterface({ input })) yield readLine(text);
  } catch (error) {
    const cause = (error as Error).message;
    throw new OperatorError(
      `Cannot read ${file} (${cause}). Nothing was restored.`,
    );
  }
}

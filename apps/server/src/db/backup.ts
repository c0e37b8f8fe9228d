import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import {
  BACKED_UP_TABLES,
  PRODUCT,
  writeLine,
  type BackedUpTable,
} from './backupFile';
import type { LockedKey } from './keyInBackup';
import { appliedMigrations } from './migrations';
import { OperatorError } from './operatorError';
import { pagesOf } from './pages';
import type { Database } from './schema';

/** Copies one consistent moment of a database that may be in use. Returns the number of members. */
export async function backUp(
  db: Database,
  file: string,
  key?: LockedKey,
): Promise<number> {
  if (existsSync(file)) {
    throw new OperatorError(`${file} already exists. Choose another name.`);
  }
  const migrations = await appliedMigrations(db);
  let members = 0;
  async function* lines(moment: Database): AsyncGenerator<string> {
    yield writeLine({ backupOf: PRODUCT, migrations, key });
    for (const table of Object.keys(BACKED_UP_TABLES) as BackedUpTable[]) {
      for await (const rows of pagesOf(
        moment,
        table,
        BACKED_UP_TABLES[table],
      )) {
        if (table === 'users') members += rows.length;
        yield rows.map((row) => writeLine({ table, row })).join('');
      }
    }
    yield writeLine({ end: true });
  }

  // Named only once whole, so that a cut-off file is never taken for a backup.
  const unfinished = `${file}.partial`;
  try {
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((moment) =>
        pipeline(
          lines(moment),
          createGzip({ level: 1 }),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        ),
      );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
  return members;
}

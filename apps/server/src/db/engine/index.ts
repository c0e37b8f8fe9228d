import { Kysely, SqliteAdapter } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Database } from '../schema';
import * as postgres from './postgres';
import * as sqlite from './sqlite';

/** Only this folder knows which engine runs. */
export type DatabaseLocation = { file: string } | { url: string };

export type StorageFault = 'full' | 'unreachable';

/** With `patienceMs`, a query to a database that has gone silent fails after that long. */
export async function connect(
  location: DatabaseLocation,
  patienceMs?: number,
): Promise<Database> {
  const dialect =
    'url' in location
      ? await postgres.dialectFor(location.url, patienceMs)
      : await sqlite.dialectFor(location.file);
  return new Kysely({ dialect });
}

export function storageFaultOf(error: unknown): StorageFault | null {
  if (!(error instanceof Error)) return null;
  const code = 'code' in error ? String(error.code) : '';
  if (/^(SQLITE_FULL|53100|ENOSPC)$/.test(code)) return 'full';
  const isUnreachable =
    /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|25006|53|57P)/.test(
      code,
    ) ||
    /connection (terminated|error)|timeout exceeded|read timeout/i.test(
      error.message,
    );
  return isUnreachable ? 'unreachable' : null;
}

function isSqlite(db: Database): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** For a command that changes keys, which a running server would go on using. */
export async function refuseUnlessAlone(db: Database): Promise<void> {
  if (await (isSqlite(db) ? sqlite : postgres).isAlone(db)) return;
  throw new OperatorError(
    'A server is using this database. Stop every server, then run this again. Nothing was changed.',
  );
}

/** Throws a storage fault unless a member's write could be saved now. */
export async function checkWritable(db: Database): Promise<void> {
  await db.updateTable('site').set({ id: 1 }).execute();
  if (isSqlite(db)) await sqlite.checkRoom(db);
}

/** Clears deleted rows from the disk, where that is ours to do: PostgreSQL's own vacuum decides when. */
export async function eraseDeleted(db: Database): Promise<void> {
  if (isSqlite(db)) await sqlite.emptyJournal(db);
}

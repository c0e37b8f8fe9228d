import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type TransactionSettings,
} from 'kysely';
import { statfs } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../schema';

const WAL_ATTEMPTS = 20;
const LOCK_WAIT_MS = 5000;
const BRIEF_LOCK_WAIT_MS = 100;
/** Enough for a usual import. */
const LEAST_ROOM_BYTES = 4 * 1024 * 1024;

export async function dialectFor(file: string): Promise<Dialect> {
  const database = await open(file);
  class Driver extends SqliteDriver {
    // A writer takes its lock at once: upgrading later fails without waiting.
    override async beginTransaction(
      connection: DatabaseConnection,
      settings?: TransactionSettings,
    ): Promise<void> {
      const onlyReads = settings?.accessMode === 'read only';
      const begin = onlyReads ? 'begin' : 'begin immediate';
      await connection.executeQuery(CompiledQuery.raw(begin));
    }

    // A full disk rolls back by itself, and a second rollback would hide the cause.
    override async rollbackTransaction(
      connection: DatabaseConnection,
    ): Promise<void> {
      if (database.inTransaction) await super.rollbackTransaction(connection);
    }
  }
  class Adapter extends SqliteAdapter {
    override get supportsTransactionalDdl(): boolean {
      return true;
    }
  }
  const stock = new SqliteDialect({ database });
  return {
    createDriver: () => new Driver({ database }),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => stock.createQueryCompiler(),
    createIntrospector: (db) => stock.createIntrospector(db),
  };
}

async function open(file: string): Promise<Sqlite.Database> {
  const database = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  // Switching to WAL does not wait for a lock, so two processes that start together must retry.
  for (let attempt = 1; ; attempt++) {
    try {
      database.pragma('journal_mode = WAL');
      break;
    } catch (error) {
      if (attempt === WAL_ATTEMPTS || !isLocked(error)) throw error;
      await pause(100);
    }
  }
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return database;
}

function isLocked(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && /BUSY/.test(error.code);
}

/** Every open connection holds a shared lock, so the exclusive one proves it, and keeps others out from here on. */
export async function isAlone(db: Database): Promise<boolean> {
  try {
    await waitingBriefly(
      db,
      'select count(*) from sqlite_schema',
      'pragma locking_mode = exclusive',
      'begin immediate',
      'commit',
    );
    return true;
  } catch (error) {
    if (isLocked(error)) return false;
    throw error;
  }
}

/** Does nothing while a long reader, such as a backup, still needs the journal. */
export function emptyJournal(db: Database): Promise<void> {
  return waitingBriefly(db, 'pragma wal_checkpoint(truncate)');
}

function waitingBriefly(db: Database, ...statements: string[]): Promise<void> {
  return db.connection().execute(async (connection) => {
    const run = (text: string): Promise<unknown> =>
      sql.raw(text).execute(connection);
    await run(`pragma busy_timeout = ${BRIEF_LOCK_WAIT_MS}`);
    try {
      for (const statement of statements) await run(statement);
    } finally {
      await run(`pragma busy_timeout = ${LOCK_WAIT_MS}`);
    }
  });
}

/** A small write can succeed on a full disk, in pages that are already there, so the room is measured. */
export async function checkRoom(db: Database): Promise<void> {
  const { rows } = await sql<{ file: string; room: number }>`
    select file, (max_page_count - page_count) * page_size as room
    from pragma_database_list, pragma_max_page_count, pragma_page_count, pragma_page_size
    where name = 'main' and file <> ''`.execute(db);
  for (const { file, room } of rows) {
    const { bavail, bsize } = await statfs(file);
    if (Math.min(room, bavail * bsize) >= LEAST_ROOM_BYTES) continue;
    throw new Sqlite.SqliteError('database or disk is full', 'SQLITE_FULL');
  }
}

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type TransactionSettings,
} from 'kysely';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from './schema';

/** The only file that knows which engine runs. */
export type DatabaseLocation = { file: string } | { url: string };

export type StorageFault = 'full' | 'unreachable';

const CONNECT_TIMEOUT_MS = 5000;
const WAL_ATTEMPTS = 20;

export async function connect(location: DatabaseLocation): Promise<Database> {
  const dialect =
    'url' in location
      ? await postgresDialect(location.url)
      : sqliteDialect(await openSqlite(location.file));
  return new Kysely({ dialect });
}

export function storageFaultOf(error: unknown): StorageFault | null {
  if (!(error instanceof Error)) return null;
  const code = 'code' in error ? String(error.code) : '';
  if (/^(SQLITE_FULL|53100)$/.test(code)) return 'full';
  const isUnreachable =
    /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|53|57P)/.test(
      code,
    ) || /connection (terminated|error)|timeout exceeded/i.test(error.message);
  return isUnreachable ? 'unreachable' : null;
}

async function postgresDialect(url: string): Promise<Dialect> {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection fails its query and is replaced. Unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

async function openSqlite(file: string): Promise<Sqlite.Database> {
  const database = new Sqlite(file);
  // Switching to WAL does not wait for a lock, so two processes that start together must retry.
  for (let attempt = 1; ; attempt++) {
    try {
      database.pragma('journal_mode = WAL');
      break;
    } catch (error) {
      if (attempt === WAL_ATTEMPTS || !storageFaultOf(error)) throw error;
      await pause(100);
    }
  }
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return database;
}

function sqliteDialect(database: Sqlite.Database): Dialect {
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

import { PostgresDialect, sql, type Dialect } from 'kysely';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../schema';

const CONNECT_TIMEOUT_MS = 5000;
const APPLICATION = 'finance-habit';
const LEAVING_MS = 500;

export async function dialectFor(
  url: string,
  patienceMs?: number,
): Promise<Dialect> {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const options = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: patienceMs,
    // Only in this mode does a timeout close its connection, which would otherwise stay in the pool, dead.
    pipeline: true,
    // An idle server keeps one named connection, by which `isAlone` finds it.
    application_name: APPLICATION,
    min: 1,
  };
  const pool = new pg.Pool(options);
  // A lost connection fails its query and is replaced. Unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

export async function isAlone(db: Database): Promise<boolean> {
  if (!(await hasCompany(db))) return true;
  // The connections of a server that has just stopped take a moment to go.
  await pause(LEAVING_MS);
  return !(await hasCompany(db));
}

async function hasCompany(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION}
      and pid <> pg_backend_pid()`.execute(db);
  return rows.length > 0;
}

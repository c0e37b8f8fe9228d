import { Migrator, type Migration } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Database } from '../schema';
import * as firstTables from './firstTables';
import * as statementTables from './statementTables';

/** Run in order of name. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': firstTables,
  '002-statement-tables': statementTables,
};

/** The migrations that have run, read without changing anything. Refuses a later release's database. */
export async function appliedMigrations(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const rows = await db
    .withTables<{ kysely_migration: { name: string } }>()
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name')
    .execute();
  const names = rows.map(({ name }) => name);
  refuseNewerFormat(names, 'database');
  return names;
}

export function refuseNewerFormat(
  names: readonly string[],
  what: 'database' | 'backup',
): void {
  const unknown = names.find((name) => !(name in MIGRATIONS));
  if (!unknown) return;
  throw new OperatorError(
    `This ${what} was written by a newer release (format ${unknown}). Upgrade finance-habit to open it. Nothing was changed.`,
  );
}

export async function migrate(db: Database, upTo?: string): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await (upTo
    ? migrator.migrateTo(upTo)
    : migrator.migrateToLatest());
  if (error) throw error;
}

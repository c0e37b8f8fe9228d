import { sql } from 'kysely';
import type { Database, Tables } from './schema';

const PAGE_ROWS = 500;

/** Walks a whole table in key order, without holding more than a page in memory. */
export async function* pagesOf<Name extends keyof Tables>(
  db: Database,
  table: Name,
  key: readonly string[],
): AsyncGenerator<Tables[Name][]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  let after = sql`1 = 1`;
  for (;;) {
    const { rows } = await sql<Record<string, unknown>>`
      select * from ${sql.table(table)} where ${after}
      order by ${columns} limit ${PAGE_ROWS}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows as Tables[Name][];
    after = sql`(${columns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

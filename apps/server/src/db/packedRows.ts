import type { BankRow } from '@finance-habit/core/intake';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

type Columns = Record<string, unknown[]>;

/**
 * A delivery's rows are read only when a ledger is derived again, so they stay compressed in memory
 * too. They go column by column, which spares every row its field names.
 */
export function packRows(rows: readonly BankRow[]): string {
  const columns: Columns = {};
  rows.forEach((row, place) => {
    for (const field in row) {
      const value = row[field as keyof BankRow];
      if (value === undefined) continue;
      (columns[field] ??= new Array(rows.length).fill(null))[place] = value;
    }
  });
  return deflateRawSync(JSON.stringify(columns), { level: 1 }).toString(
    'base64',
  );
}

export function unpackRows(packed: string): BankRow[] {
  const json = inflateRawSync(Buffer.from(packed, 'base64')).toString();
  const rows: Record<string, unknown>[] = [];
  for (const [field, values] of Object.entries(JSON.parse(json) as Columns)) {
    values.forEach((value, place) => {
      if (value !== null) (rows[place] ??= {})[field] = value;
    });
  }
  return rows as unknown as BankRow[];
}

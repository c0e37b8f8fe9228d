import type { LockedKey } from './keyInBackup';

/**
 * A backup is gzipped JSON lines: a header, every row table by table, and an end mark.
 * Rows stay sealed, and the server key is in it only under a passphrase.
 */
export type BackupLine =
  | { backupOf: typeof PRODUCT; migrations: string[]; key?: LockedKey }
  | { table: BackedUpTable; row: Record<string, unknown> }
  | { end: true };

export const PRODUCT = 'finance-habit';

/** With their keys, parents before children. Throttles last minutes, and a restored sign-in or upload key might be one that was revoked. */
export const BACKED_UP_TABLES = {
  site: ['id'],
  users: ['id'],
  friendships: ['id'],
  records: ['user_id', 'slot'],
  waiting_files: ['user_id', 'id'],
} as const;

export type BackedUpTable = keyof typeof BACKED_UP_TABLES;

export function writeLine(line: BackupLine): string {
  // The holder is consulted, because a Buffer has already turned itself into JSON by then.
  function bytesAsText(
    this: Record<string, unknown>,
    key: string,
    value: unknown,
  ): unknown {
    const original = this[key];
    return Buffer.isBuffer(original)
      ? { base64: original.toString('base64') }
      : value;
  }
  return `${JSON.stringify(line, bytesAsText)}\n`;
}

export function readLine(text: string): BackupLine {
  return JSON.parse(text, (_key, value: { base64?: string } | null) =>
    value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64'),
  ) as BackupLine;
}

import type { Month } from '@finance-habit/core/calendar';

export interface Cursor {
  /** Which copy of the database, and whose records. */
  scope: string;
  /** The language, region and tier that records were presented for. */
  viewpoint: string;
  /** The device holds everything up to this version. */
  since: number;
  /** Between pages: the version that the first page saw, and the oldest month sent so far. */
  paging: { upTo: number; before: Month } | null;
}

export function writeCursor(cursor: Cursor): string {
  const { scope, viewpoint, since, paging } = cursor;
  const position = paging ? [paging.upTo, paging.before] : [];
  return [scope, viewpoint, since, ...position].join('~');
}

export function readCursor(text: string | undefined): Cursor | null {
  const match = /^([\w-]+)~([\w-]+)~(\d+)(?:~(\d+)~([\d-]+))?$/.exec(
    text ?? '',
  );
  if (!match) return null;
  const [, scope = '', viewpoint = '', since, upTo, before] = match;
  const paging = before ? { upTo: Number(upTo), before } : null;
  return { scope, viewpoint, since: Number(since), paging };
}

import type { BookType, CellObject } from '@e965/xlsx';
import { createRequire } from 'node:module';

const DAYS_BEFORE_1970 = 25_569;
const DAY_MS = 86_400_000;

function cellOf(text: string): CellObject | null {
  const [, value = '', format] = /^#(.*?)(?: as (.*))?$/.exec(text) ?? [];
  if (!value) return text ? { t: 's', v: text } : null;
  if (!/^\d{4}-/.test(value)) return { t: 'n', v: Number(value), z: format };
  return {
    t: 'n',
    v: Date.parse(value) / DAY_MS + DAYS_BEFORE_1970,
    z: format ?? 'm/d/yy',
  };
}

/** Cells are parted by "|" and sheets start with "--- Name". "#12.5" is a number, "#2026-03-02" a date, and either may end in " as FORMAT". */
export function aWorkbook(text: string, bookType: BookType = 'xlsx'): Buffer {
  // Loaded late, since most users of the test support write no workbook.
  const { utils, write } = createRequire(import.meta.url)(
    '@e965/xlsx',
  ) as typeof import('@e965/xlsx');
  const workbook = utils.book_new();
  for (const sheet of text
    .trim()
    .split(/^\s*--- /m)
    .filter(Boolean)) {
    const lines = sheet.split('\n');
    const name = text.includes('--- ') ? lines.shift() : 'Sheet1';
    const rows = lines.map((line) => line.trim().split('|').map(cellOf));
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, {
    type: 'buffer',
    bookType,
    compression: true,
  }) as Buffer;
}

import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { MAX_LINES } from '../limits';
import { refuse } from '../stop';
import { MAX_COLUMNS, type Line } from '../table/line';
import { checkUnpackedSize, placesOf } from '../unpacked';

export interface Sheet {
  name: string;
  lines: Line[];
}

/** SheetJS would take anything shorter for text. */
const SMALLEST_WORKBOOK = 64;
const ZIP = {
  entry: 'PK\x01\x02',
  entrySize: 46,
  startAt: 42,
  headerSize: 30,
  lengthsAt: 26,
};

function* zippedParts(bytes: Buffer): Generator<Buffer> {
  for (const entry of placesOf(bytes, ZIP.entry)) {
    const start =
      entry + ZIP.entrySize <= bytes.length
        ? bytes.readUInt32LE(entry + ZIP.startAt)
        : Infinity;
    if (start + ZIP.headerSize > bytes.length) continue;
    const lengths =
      bytes.readUInt16LE(start + ZIP.lengthsAt) +
      bytes.readUInt16LE(start + ZIP.lengthsAt + 2);
    yield bytes.subarray(start + ZIP.headerSize + lengths);
  }
}

function open(bytes: Buffer): WorkBook {
  if (bytes.length < SMALLEST_WORKBOOK) refuse({ cause: 'damaged' });
  checkUnpackedSize(zippedParts(bytes));
  try {
    // A formula counts as the value that was saved with it.
    return read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellFormula: false,
      cellHTML: false,
      sheetRows: MAX_LINES + 1,
    });
  } catch (error) {
    // A letter or a slide show comes in the same containers.
    const isOther = /cannot find workbook|could not find workbook/i.test(
      String(error),
    );
    refuse({
      cause: /password/i.test(String(error))
        ? 'lockedWorkbook'
        : isOther
          ? 'notStatement'
          : 'damaged',
    });
  }
}

/** A number spelled so that it can be read in only one way, whatever its format shows. */
function spelled(value: number, format: string, date1904: boolean): string {
  if (SSF.is_date(format) && value >= 0)
    return SSF.format(value < 1 ? 'hh:mm' : 'yyyy-mm-dd', value, { date1904 });
  const figures = Number.isInteger(value)
    ? String(value)
    : value.toFixed(4).replace(/00$/, '');
  // Ledgers write the side in the format, as in 0.00 "Dr".
  const side = /^[^;]*"\s*([DC]r)\s*"[^;]*$/i.exec(format)?.[1];
  return side ? `${figures} ${side}` : figures;
}

function textOf(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.t === 'e') return '#ERROR';
  if (typeof cell?.v === 'number')
    return spelled(cell.v, String(cell.z ?? ''), date1904);
  if (cell?.v instanceof Date) return cell.v.toJSON()?.slice(0, 10) ?? '';
  return String(cell?.v ?? '').trim();
}

/** The sheets that a member sees on opening the workbook. */
export function sheetsIn(bytes: Buffer): Sheet[] {
  const { SheetNames, Sheets, Workbook } = open(bytes);
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  return SheetNames.filter((_, at) => !Workbook?.Sheets?.[at]?.Hidden).map(
    (name) => {
      const rows: (CellObject[] | undefined)[] = Sheets[name]?.['!data'] ?? [];
      if (rows[MAX_LINES]?.length) refuse({ cause: 'tooManyRows' });
      const lines = rows.flatMap((row = [], at) => {
        const cells = Array.from(row.slice(0, MAX_COLUMNS), (cell) =>
          textOf(cell, date1904),
        );
        return cells.some(Boolean) ? { row: at + 1, cells } : [];
      });
      // A sheet stores no empty cells at the end of a row.
      const width = lines.reduce(
        (most, { cells }) => Math.max(most, cells.length),
        0,
      );
      for (const { cells } of lines)
        while (cells.length < width) cells.push('');
      return { name, lines };
    },
  );
}

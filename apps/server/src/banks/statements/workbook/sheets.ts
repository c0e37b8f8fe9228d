import { SSF, type CellObject } from '@e965/xlsx';
import { MAX_LINES } from '../limits';
import { refuse } from '../stop';
import { MAX_COLUMNS, type Line } from '../table/line';
import { openWorkbook } from './openWorkbook';
import { turnDatesBack } from './turnedDates';

export interface Sheet {
  name: string;
  lines: Line[];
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
  const { SheetNames, Sheets, Workbook } = openWorkbook(bytes);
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
      for (let at = 0; at < width; at++) turnDatesBack(lines, at);
      return { name, lines };
    },
  );
}

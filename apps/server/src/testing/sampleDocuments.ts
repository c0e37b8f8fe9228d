import Papa from 'papaparse';
import { aPdf } from '../banks/statements/testing/pdf';
import { aWorkbook } from '../banks/statements/testing/workbook';

export const ROWS_ON_A_PAGE = 50;

function cellsIn(csv: string): string[][] {
  return Papa.parse<string[]>(csv).data.slice(1);
}

/** `sampleStatement`'s rows, printed as a bank would. */
export function samplePdf(csv: string, password?: string): Promise<Buffer> {
  const rows = cellsIn(csv);
  const [, , amount, balance] = rows[0] ?? [];
  const summary = `Opening balance|||${(Number(balance) - Number(amount)).toFixed(2)}\nClosing balance|||${rows.at(-1)?.[3]}\n`;
  const pages = Array.from(
    { length: Math.ceil(rows.length / ROWS_ON_A_PAGE) },
    (_, page) =>
      [
        page === 0 ? summary : '',
        'Date|Description|Amount (USD)|Balance',
        ...rows
          .slice(page * ROWS_ON_A_PAGE, (page + 1) * ROWS_ON_A_PAGE)
          .map((cells) => cells.join('|')),
        `\nPage ${page + 1}`,
      ].join('\n'),
  );
  return aPdf(`@ 40 100 >470 >550\n${pages.join('\n---\n')}`, { password });
}

/** `sampleStatement`'s rows, with real dates and numbers. */
export function sampleWorkbook(csv: string): Buffer {
  const rows = cellsIn(csv).map(
    ([date, description, amount, balance]) =>
      `#${date}|${description}|#${amount}|#${balance}`,
  );
  return aWorkbook(['Date|Description|Amount|Balance', ...rows].join('\n'));
}

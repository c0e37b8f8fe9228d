import type { Layout, ReadOptions, Statement } from '../reading';
import { caution } from '../stop';
import type { Line } from '../table/line';
import { isNonZero } from '../table/profile';
import { readTable } from '../table/readTable';
import { findTable } from '../table/table';
import { mendOverflow } from './mend';
import { splitLines } from './split';

const WITH_CENTS = /[.,]\d\d(\D|$)/;

/** The last row, when it ends in an amount without the decimals that every other has. */
function rowCutOff(lines: readonly Line[], { columns }: Layout): number | null {
  const last = lines.at(-1);
  const moneyAt = [columns?.amount, columns?.moneyOut, columns?.moneyIn].filter(
    (at) => typeof at === 'number',
  );
  const end = last?.cells.at(-1) ?? '';
  if (
    !last ||
    !moneyAt.includes(last.cells.length - 1) ||
    !/\d/.test(end) ||
    WITH_CENTS.test(end)
  )
    return null;
  const others = lines
    .slice(0, -1)
    .flatMap(({ cells }) => moneyAt.map((at) => cells[at] ?? ''))
    .filter(isNonZero);
  return others.length > 0 && others.every((cell) => WITH_CENTS.test(cell))
    ? last.row
    : null;
}

export function readCsv(
  text: string,
  options: ReadOptions,
  layout: Layout,
): Statement {
  const { lines, delimiter } = splitLines(text);
  const table = findTable(lines);
  table.lines = mendOverflow(table.lines, table.header, delimiter);
  const statement = readTable(table, options, layout);
  const cut = /[\r\n]$/.test(text) ? null : rowCutOff(table.lines, layout);
  if (cut) caution(statement.cautions, 'cutAmount', cut);
  return statement;
}

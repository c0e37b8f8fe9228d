import type { Layout, ReadOptions, Statement } from '../reading';
import { readTable } from '../table/readTable';
import { findTable } from '../table/table';
import { mendOverflow } from './mend';
import { splitLines } from './split';

export function readCsv(
  text: string,
  options: ReadOptions,
  layout: Layout,
): Statement {
  const { lines, delimiter } = splitLines(text);
  const table = findTable(lines);
  table.lines = mendOverflow(table.lines, table.header, delimiter);
  return readTable(table, options, layout);
}

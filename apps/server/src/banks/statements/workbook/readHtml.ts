import { Parser } from 'htmlparser2';
import { LIMITS, MAX_LINES } from '../limits';
import type { Layout, ReadOptions, Statement } from '../reading';
import { refuse } from '../stop';
import { looksLikeTransaction, MAX_COLUMNS, type Line } from '../table/line';
import { readTable } from '../table/readTable';
import { findTable, isHeader } from '../table/table';
import { readDate } from '../values/date';

const UNSEEN = new Set(['script', 'style', 'title', 'xml']);
const BREAKS = /^(br|p|div|li|h\d|caption|table)$/;

/** The rows of all the page's tables, one after another. Text between them is a row of one cell. */
function linesIn(html: string): Line[] {
  const lines: Line[] = [];
  const open: string[] = [];
  let cells: string[] = [];
  let text = '';
  let span = { across: 1, down: 1 };
  /** For each column, the rows that a cell from above still fills. Only a date holds for each of them. */
  let filled: { rows: number; date: string }[] = [];
  let rowDepth = 0;
  const countOf = (written = ''): number =>
    Math.min(MAX_COLUMNS, Math.max(1, parseInt(written, 10) || 1));
  const endCell = (): void => {
    while ((filled[cells.length]?.rows ?? 0) > 0)
      cells.push(filled[cells.length]?.date ?? '');
    for (let at = 0; at < span.across && cells.length < MAX_COLUMNS; at++) {
      const cell = at === 0 ? text.replace(/\s+/g, ' ').trim() : '';
      filled[cells.length] = {
        rows: span.down,
        date: span.down > 1 && readDate(cell) ? cell : '',
      };
      cells.push(cell);
    }
    [text, span] = ['', { across: 1, down: 1 }];
  };
  const endLine = (): void => {
    if (text.trim()) endCell();
    if (cells.length > 0) filled.forEach((cell) => cell.rows--);
    if (cells.some(Boolean)) lines.push({ row: lines.length + 1, cells });
    if (lines.length > MAX_LINES) refuse({ cause: 'tooManyRows' });
    [cells, text] = [[], ''];
  };
  const onBreak = (name: string): void => {
    if (!BREAKS.test(name)) return;
    if (rowDepth > 0) text += ' ';
    else endLine();
  };
  new Parser({
    onopentag(name, { colspan, rowspan }) {
      if (open.push(name) > LIMITS.tooDeep) refuse({ cause: 'tooDeep' });
      if (name === 'table') filled = [];
      if (name === 'tr') {
        endLine();
        rowDepth++;
      }
      if (name === 'td' || name === 'th')
        span = { across: countOf(colspan), down: countOf(rowspan) };
      onBreak(name);
    },
    ontext(piece) {
      if (!UNSEEN.has(open.at(-1) ?? '')) text += piece;
    },
    onclosetag(name) {
      open.pop();
      if (name === 'td' || name === 'th') endCell();
      if (name === 'tr') {
        endLine();
        rowDepth--;
      }
      onBreak(name);
    },
  }).end(html);
  endLine();
  return lines;
}

/** Many banks' "Excel" download is a web page with a table. */
export function readHtml(
  text: string,
  options: ReadOptions,
  layout: Layout,
): Statement {
  const lines = linesIn(text);
  if (
    !lines.some(({ cells }) => isHeader(cells) || looksLikeTransaction(cells))
  )
    refuse({ cause: 'webPage' });
  return readTable(findTable(lines), options, layout);
}

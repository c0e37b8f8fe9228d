import type { Direction } from '../words/directions';
import { figureKindOf } from '../words/figures';
import { directionOfTitle } from '../words/headings';
import { listsFuturePayments } from '../words/rows';
import { fold, hasWords } from '../values/text';
import { bestOf } from '../values/tally';
import { groupBy } from '@finance-habit/core/ledger';
import { gridsIn, type Grid } from './grids';
import { textOn, type PrintedLine } from './printed';
import { labelOf } from './cells';
import { rowsIn, type PrintedRow } from './rows';

/** Rows that stand together under one title. */
export interface Section {
  rows: PrintedRow[];
  /** The lines between it and the rows before. */
  lead: PrintedLine[];
  side: Direction | null;
  /** False for what seems to be a summary or a list of future payments. */
  isLikely: boolean;
}

export interface Outline {
  sections: Section[];
  /** The lines that are part of no likely row. */
  asides: PrintedLine[];
}

const TITLES_TO_TRY = 3;
const MOST_TITLE_WORDS = 8;
const TITLE_START = 3;

function titlesIn(lead: readonly PrintedLine[]): string[] {
  return lead
    .slice(-TITLES_TO_TRY)
    .reverse()
    .map(({ tokens }) => tokens.find(({ kind }) => kind !== 'date'))
    .flatMap((first) =>
      first?.kind === 'text' && first.text.split(' ').length <= MOST_TITLE_WORDS
        ? first.text
        : [],
    );
}

function isUnbooked(title: PrintedLine | undefined): boolean {
  const start = fold(title?.tokens[0]?.text ?? '')
    .split(' ', TITLE_START)
    .join(' ');
  return (
    listsFuturePayments(start) || /^(pending|vorgemerkt|daily)/.test(start)
  );
}

/** An amount with neither date nor text is a subtotal. */
function isBare({ parts, hasOwnDate }: PrintedRow): boolean {
  return (
    !hasOwnDate &&
    parts.every(({ texts, others }) => texts.length + others.size === 0)
  );
}

/** A cheque has only its number. */
function isDescribed({ parts, grid }: PrintedRow): boolean {
  return (
    parts.some((part) => hasWords(labelOf(part)) || part.others.size > 0) ||
    grid.headings.some(({ role }) => role === 'reference')
  );
}

/** In the printed order. A day may run on under a new page's header. */
function datedRows(grids: readonly Grid[]): PrintedRow[] {
  const rows = grids
    .flatMap(rowsIn)
    .filter((row) => !isBare(row))
    .sort((a, b) => a.cells.line.at - b.cells.line.at);
  rows.forEach((row, at) => {
    const above = rows[at - 1];
    if (!row.hasOwnDate && above && above.grid.key === row.grid.key)
      row.date = above.date;
  });
  return rows.filter(({ date }) => date);
}

export function mainKeyOf(rows: readonly PrintedRow[]): string {
  const weightOf = (row: PrintedRow): number =>
    (row.hasOwnDate ? 1 : 0.1) * (isDescribed(row) ? 1 : 0.1);
  return (
    bestOf(
      groupBy(rows, ({ grid }) => grid.key),
      ([, own]) => own.reduce((sum, row) => sum + weightOf(row), 0),
    )?.[0] ?? ''
  );
}

export function outlineOf(
  lines: readonly PrintedLine[],
  heedsHeaders: boolean = true,
): Outline {
  const { grids, headerLines } = gridsIn(lines, heedsHeaders);
  const rows = datedRows(grids);
  const used = new Set(
    rows.flatMap(({ parts }) => parts.map(({ line }) => line.at)),
  );
  const isAside = ({ at }: PrintedLine): boolean =>
    !used.has(at) && !headerLines.has(at);
  const mainKey = mainKeyOf(rows);
  const sections: Section[] = [];
  for (const row of rows) {
    const last = sections.at(-1);
    const above = last?.rows.at(-1);
    const lead = lines
      .slice((above?.cells.line.at ?? -1) + 1, row.cells.line.at)
      .filter(isAside);
    const breaks = lead.filter(
      (line) =>
        !line.isFurniture &&
        (line.tokens[0]?.kind !== 'date' ||
          figureKindOf(textOn(line)) === 'total') &&
        figureKindOf(textOn(line)) !== 'carried',
    );
    const isAlike = above?.grid.key === row.grid.key;
    const isOnSamePage = above?.cells.line.page === row.cells.line.page;
    if (
      last &&
      isAlike &&
      breaks.length === 0 &&
      !(isOnSamePage && lead.some((line) => figureKindOf(textOn(line))))
    ) {
      last.rows.push(row);
      continue;
    }
    // A total closes the section before, unless it stands right above the rows.
    const isAbove = breaks.at(-1)?.at === (row.parts[0]?.line.at ?? 0) - 1;
    const titles = titlesIn(breaks).filter(
      (title, at) => figureKindOf(title) !== 'total' || (at === 0 && isAbove),
    );
    const titled = titles.map(directionOfTitle).find(Boolean);
    const runsOn = isAlike && above.cells.line.page < row.cells.line.page;
    const isOther =
      isUnbooked(breaks.at(-1)) || (row.grid.key === '' && mainKey !== '');
    sections.push({
      rows: [row],
      lead,
      side: titled ?? (runsOn ? (last?.side ?? null) : null),
      isLikely: !isOther,
    });
  }
  for (const section of sections)
    section.isLikely &&=
      section.rows[0]?.grid.key === mainKey || section.rows.some(isDescribed);
  for (const { rows: own, isLikely } of sections)
    if (!isLikely) for (const { cells } of own) used.delete(cells.line.at);
  return { sections, asides: lines.filter(isAside) };
}

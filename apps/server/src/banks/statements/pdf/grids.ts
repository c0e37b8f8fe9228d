import { isMoneyRole } from '../table/table';
import { countOf } from '../values/tally';
import { fold, remembering } from '../values/text';
import { roleOf, type Role } from '../words/headings';
import { stepBetween, type PrintedLine } from './printed';
import { distanceBetween, type Span } from './words';

export interface Heading extends Span {
  text: string;
  role: Role | null;
}

/** The lines under one header, on whichever pages it stands. Lines above any header have one without headings. */
export interface Grid {
  /** Equal for headers with the same words. */
  key: string;
  headings: Heading[];
  lines: PrintedLine[];
}

const MOST_HEADER_LINES = 5;
const MOST_HEADING_WORDS = 6;
// In ems.
const HEADER_STEP = 1.65;
const STAGGER = 0.95;
const COLUMN_MARGIN = 1.5;

const roleOfHeading = remembering(roleOf);

function mayHead({ tokens }: PrintedLine): boolean {
  return (
    tokens.length > 0 &&
    tokens.every(
      ({ kind, text }) =>
        kind === 'text' &&
        !/\d\d/.test(text) &&
        text.split(' ').length <= MOST_HEADING_WORDS,
    )
  );
}

/** Null when a cell would lie across two headings, as a title above them does. */
function stacked(
  headings: readonly Heading[],
  { tokens }: PrintedLine,
): Heading[] | null {
  const all = [...headings];
  for (const token of tokens) {
    const [above, other] = headings.filter(
      (heading) => distanceBetween(heading, token) === 0,
    );
    if (other) return null;
    const isShared =
      above && countOf(tokens, (one) => distanceBetween(above, one) === 0) > 1;
    const text =
      above && !isShared ? `${above.text} ${token.text}` : token.text;
    const span =
      above && !isShared
        ? {
            left: Math.min(above.left, token.left),
            right: Math.max(above.right, token.right),
          }
        : token;
    if (above && all.includes(above)) all.splice(all.indexOf(above), 1);
    all.push({
      left: span.left,
      right: span.right,
      text,
      role: roleOfHeading(text),
    });
  }
  return all.sort((a, b) => a.left - b.left);
}

function namesTable(headings: readonly Heading[]): boolean {
  const roles = headings.map(({ role }) => role);
  const kinds = [
    roles.includes('date'),
    roles.includes('description') || roles.includes('payee'),
    roles.some((role) => isMoneyRole(role) || role === 'balance'),
  ];
  return (
    countOf(kinds, Boolean) >= 2 && (roles.length > 2 || roles.includes('date'))
  );
}

/** After columns for both sides, a last one headed "Amount" is what is left. */
function withBalance(headings: Heading[]): Heading[] {
  const [one, other, last] = headings.slice(-3);
  const followsSides =
    [one?.role, other?.role].sort().join() === 'moneyIn,moneyOut';
  return followsSides && last?.role === 'amount'
    ? headings.with(-1, { ...last, text: 'Balance', role: 'balance' })
    : headings;
}

/** A line of one cell is a title or a description, unless it is set half a line off or is one word of a heading. */
function isLoneTitle(
  line: PrintedLine,
  neighbour: PrintedLine | undefined,
  isFirst: boolean,
): boolean {
  const [cell, other] = line.tokens;
  if (!cell || other || !neighbour) return !other;
  if (Math.abs(neighbour.y - line.y) < STAGGER * line.size) return false;
  const isAtLeft = cell.left <= (neighbour.tokens[0]?.right ?? 0);
  return (
    cell.text.includes(' ') ||
    roleOfHeading(cell.text) === null ||
    (isFirst && isAtLeft)
  );
}

/** A header may take several lines, for long headings or for two languages. */
function headerAt(
  lines: readonly PrintedLine[],
  start: number,
): { headings: Heading[]; end: number } | null {
  let found = null;
  let headings: Heading[] | null = [];
  for (let at = start; at < start + MOST_HEADER_LINES; at++) {
    const [above, line, below] = [lines[at - 1], lines[at], lines[at + 1]];
    if (!line || !mayHead(line)) break;
    if (at > start && above && stepBetween(above, line) > HEADER_STEP) break;
    if (isLoneTitle(line, at === start ? below : above, at === start)) break;
    headings = stacked(headings, line);
    if (!headings) break;
    if (namesTable(headings))
      found = { headings: withBalance(headings), end: at + 1 };
  }
  return found;
}

/** A header that repeats across the page heads tables that stand side by side. */
function sideBySide(headings: Heading[]): Heading[][] {
  const names = headings.map(({ text }) => fold(text));
  const width = names.findIndex(
    (_, shift) =>
      shift > 1 &&
      names.length % shift === 0 &&
      names.every((name, at) => name === names[at % shift]),
  );
  if (width < 0) return [headings];
  return Array.from({ length: names.length / width }, (_, at) =>
    headings.slice(at * width, (at + 1) * width),
  );
}

/** Also gives the places of the headers' own lines. */
export function gridsIn(
  lines: readonly PrintedLine[],
  heedsHeaders: boolean,
): { grids: Grid[]; headerLines: Set<number> } {
  const headless: Grid = { key: '', headings: [], lines: [] };
  const grids = new Map([['', headless]]);
  const headerLines = new Set<number>();
  let current = [headless];
  // A header with no date under it on its page was only a footer's words, or a form's.
  let unconfirmed: { page: number; before: Grid[] } | null = null;
  const gridOf = (headings: Heading[]): Grid => {
    const key = headings.map(({ text }) => fold(text)).join('|');
    const placed = `${key} ${headings.map(({ left }) => Math.round(left)).join()}`;
    if (!grids.has(placed)) grids.set(placed, { key, headings, lines: [] });
    return grids.get(placed) as Grid;
  };
  for (const line of lines) {
    if (unconfirmed && line.page > unconfirmed.page) {
      if (unconfirmed.before[0] !== headless) current = unconfirmed.before;
      unconfirmed = null;
    }
    if (line.tokens.some(({ kind }) => kind === 'date')) unconfirmed = null;
    const header =
      !heedsHeaders || headerLines.has(line.at)
        ? null
        : headerAt(lines, line.at);
    if (header) {
      for (let at = line.at; at < header.end; at++) headerLines.add(at);
      unconfirmed ??= { page: line.page, before: current };
      current = sideBySide(header.headings).map(gridOf);
    }
    if (headerLines.has(line.at)) continue;
    const starts = current.map(({ headings }, at) =>
      at === 0
        ? -Infinity
        : (headings[0]?.left ?? 0) - COLUMN_MARGIN * line.size,
    );
    current.forEach((grid, at) => {
      const tokens = line.tokens.filter(
        ({ left }) =>
          left >= (starts[at] ?? 0) && left < (starts[at + 1] ?? Infinity),
      );
      if (tokens.length > 0 || current.length === 1)
        grid.lines.push({ ...line, tokens });
    });
  }
  return { grids: [...grids.values()], headerLines };
}

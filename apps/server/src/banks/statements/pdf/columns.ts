import { isMoneyRole } from '../table/table';
import { headingDateRank } from '../table/columnTraits';
import { bestOf, commonest, countOf, shareOf } from '../values/tally';
import { fold } from '../values/text';
import type { Role } from '../words/headings';
import type { Grid, Heading } from './grids';
import { isNumeric, type PrintedLine } from './printed';
import { pairedWith, stacksOf, type Stack } from './stacks';
import type { Token } from './tokens';
import { distanceBetween, type Span } from './words';

export interface PrintedColumn extends Span {
  heading: string;
  role: Role | null;
  holds: (token: Token) => boolean;
}

export interface Columns {
  /** The day of the purchase first. */
  dates: PrintedColumn[];
  money: PrintedColumn[];
  /** Whether a line has text where the dated rows have theirs. */
  isAligned: (line: PrintedLine) => boolean;
}

const ALIGNED = 0.6;

const POINTS_OFF = 4;

function linesUp(one: Span, other: Span): boolean {
  const [left, right] = [one.left - other.left, one.right - other.right];
  return [left, right, (left + right) / 2].some(
    (offset) => Math.abs(offset) < POINTS_OFF,
  );
}

function columnOf(stack: Stack, heading: Heading | undefined): PrintedColumn {
  const own = new Set(stack.tokens);
  return {
    left: stack.left,
    right: stack.right,
    heading: heading?.text ?? '',
    role: heading?.role ?? null,
    holds: (token) => own.has(token) || linesUp(token, stack),
  };
}

function dateColumns({ headings, lines }: Grid): PrintedColumn[] {
  const datesOn = ({ tokens }: PrintedLine): Token[] =>
    tokens.filter(({ kind }) => kind === 'date');
  const beside = lines
    .filter(({ tokens }) => tokens.some(isNumeric))
    .flatMap(datesOn);
  const leading = lines
    .filter(
      ({ tokens }) => tokens[0]?.kind === 'date' && !tokens.some(isNumeric),
    )
    .flatMap(datesOn);
  const stacks = stacksOf([...beside, ...leading]);
  const most = Math.max(...stacks.map(({ tokens }) => tokens.length));
  return stacks
    .map((stack) => ({
      stack,
      heading: bestOf(headings, (heading) => -distanceBetween(heading, stack)),
    }))
    .filter(
      ({ stack, heading }) =>
        2 * stack.tokens.length > Math.max(most, headings.length > 0 ? 0 : 2) ||
        (heading?.role === 'date' && distanceBetween(heading, stack) === 0),
    )
    .map(({ stack, heading }) => columnOf(stack, heading))
    .sort((a, b) => rankOf(b) - rankOf(a));
}

function rankOf({ heading, role }: PrintedColumn): number {
  const isInText =
    role === 'description' || role === 'payee' || role === 'memo';
  return isInText ? -1 : headingDateRank(fold(heading));
}

function alignmentWith(
  dated: readonly PrintedLine[],
  hasDateHeading: boolean,
  size: number,
): Columns['isAligned'] {
  const textsOn = ({ tokens }: PrintedLine): Token[] =>
    tokens.filter(({ kind }) => kind === 'text');
  // A date that is never beside an amount may be set under the description.
  const isBelow =
    !hasDateHeading &&
    dated.every(({ tokens }) => !tokens.some(({ kind }) => kind === 'money'));
  const texts = dated.flatMap((line) =>
    isBelow ? line.tokens : textsOn(line),
  );
  // Where dates stand alone as titles, they show nothing of the rows below them.
  if (2 * countOf(dated, (line) => textsOn(line).length > 0) <= dated.length)
    return () => true;
  const stepOf = (x: number): number => Math.round(x / (ALIGNED * size));
  const [starts, middles] = [
    new Set(texts.map(({ left }) => stepOf(left))),
    new Set(texts.map(({ left, right }) => stepOf((left + right) / 2))),
  ];
  const isNear = (steps: Set<number>, x: number): boolean =>
    [-1, 0, 1].some((shift) => steps.has(stepOf(x) + shift));
  return (line) =>
    textsOn(line).some(
      ({ left, right }) =>
        isNear(starts, left) ||
        (middles.size < starts.size && isNear(middles, (left + right) / 2)),
    );
}

function moneyColumns(
  { headings }: Grid,
  rows: readonly PrintedLine[],
  size: number,
): PrintedColumn[] {
  const isMoney = ({ tokens }: Stack): boolean =>
    shareOf(tokens, ({ kind }) => kind === 'money') >= 0.5;
  // An amount within a description, such as a foreign one, has other rows' text above and below it.
  const isInText = ({ x, tokens: own }: Stack): boolean =>
    countOf(rows, ({ tokens }) =>
      tokens.some(
        ({ kind, left, right, text }) =>
          kind === 'text' && text.length > 3 && left < x && x < right,
      ),
    ) > own.length;
  const stacks = stacksOf(
    rows.flatMap(({ tokens }) => tokens.filter(isNumeric)),
  );
  const isNamed = ({ role }: Heading): boolean =>
    isMoneyRole(role) || role === 'balance' || role === 'fee';
  if (!headings.some(isNamed)) {
    const plain = stacks.filter((stack) => !isInText(stack));
    return (plain.some(isMoney) ? plain.filter(isMoney) : plain.slice(-2)).map(
      (stack) => columnOf(stack, undefined),
    );
  }
  const fits = (
    stack: Stack,
    heading: Heading,
  ): 'named' | 'possible' | null => {
    const isUnder = distanceBetween(stack, heading) === 0;
    if (!isUnder && isInText(stack)) return null;
    if (
      isNamed(heading) &&
      (isUnder || isMoney(stack) || !stacks.some(isMoney))
    )
      return 'named';
    return isUnder || heading.role === null ? 'possible' : null;
  };
  return [...pairedWith(stacks, headings, fits, size)]
    .filter(
      ([stack, heading]) =>
        isNamed(heading) ||
        (isMoney(stack) &&
          !isInText(stack) &&
          heading.role !== 'rate' &&
          (heading.role === null ||
            !headings.some(({ role }) => isMoneyRole(role)))),
    )
    .map(([stack, heading]) =>
      columnOf(stack, isNamed(heading) ? heading : { ...heading, role: null }),
    );
}

/** Where a grid's dates and amounts stand, going by its rows more than by its headings. */
export function columnsIn(grid: Grid): Columns {
  const size = commonest(grid.lines.map((line) => line.size)) ?? 1;
  const dates = dateColumns(grid);
  const isDated = ({ tokens }: PrintedLine): boolean =>
    tokens.some(
      (token) =>
        token.kind === 'date' && dates.some(({ holds }) => holds(token)),
    );
  const dated = grid.lines.filter(isDated);
  const isAligned = alignmentWith(
    dated,
    grid.headings.some(({ role }) => role === 'date'),
    size,
  );
  const first = grid.headings.length > 0 ? 0 : (dated[0]?.at ?? Infinity) - 1;
  const rows = grid.lines.filter(
    (line) =>
      isDated(line) ||
      (dated.length > 0 && line.at >= first && isAligned(line)),
  );
  return { dates, money: moneyColumns(grid, rows, size), isAligned };
}

import type { Day } from '@finance-habit/core/calendar';
import { money, type Money } from '@finance-habit/core/money';
import { askOutflow, decideOutflow } from '../outflow';
import type { Layout, Outflow, ReadOptions, ShownRow } from '../reading';
import { commonest, countOf } from '../values/tally';
import { remembering } from '../values/text';
import {
  directionOfFlag,
  directionOfWording,
  type Direction,
} from '../words/directions';
import type { Valued } from './amounts';
import { balanceSign, ROWS_TO_FOLLOW } from './balances';
import type { Plan } from './columns';
import { cellOf, shownRow } from './entries';

export interface Dated extends Valued {
  date: Day;
}

interface Context {
  plan: Plan;
  isCard: boolean;
  /** The balance before the first row. */
  opening: Money | null;
  options: ReadOptions;
  layout: Layout;
}

const opposite = (direction: Direction): Direction =>
  direction === 'out' ? 'in' : 'out';

function isMostlyNegative(rows: readonly Dated[]): boolean {
  return (
    countOf(rows, ({ value }) => value < 0) >
    countOf(rows, ({ value }) => value > 0)
  );
}

function marksOf(
  rows: readonly Dated[],
  { plan, isCard }: Context,
): (Direction | null)[] {
  const flagIn = remembering(directionOfFlag);
  // Among amounts with no minus, a plus sets off money in. On a card, a plus on every row says nothing.
  const plusIsIn =
    rows.every(({ value }) => value >= 0) &&
    !(isCard && rows.every(({ hasPlus }) => hasPlus));
  const isTitled = ['in', 'out'].every((side) =>
    rows.some(({ entry }) => entry.side === side),
  );
  return rows.map(
    ({ mark, hasPlus, entry }) =>
      mark ??
      flagIn(cellOf(entry, plan.flag)) ??
      (isTitled ? entry.side : null) ??
      (hasPlus && plusIsIn ? 'in' : null),
  );
}

/** Which way the balance moved on each row, where it moved by the row's amount. */
function movesOf(
  rows: readonly Dated[],
  opening: Money | null,
): (Direction | null)[] {
  return rows.map(({ value, balance }, at) => {
    const before = at === 0 ? opening : (rows[at - 1]?.balance ?? null);
    if (
      balance === null ||
      before === null ||
      Math.abs(balance - before) !== Math.abs(value)
    )
      return null;
    return balance < before ? 'out' : 'in';
  });
}

/** For amounts without signs: each row's direction, or null for the whole file when nothing in it tells rows apart. */
function directionsOf(
  rows: readonly Dated[],
  marks: readonly (Direction | null)[],
  context: Context,
): (Direction | null)[] | null {
  const { plan, isCard } = context;
  const typeIn = remembering((type) => directionOfWording(type, isCard));
  const marked = new Set(marks.filter((mark) => mark !== null));
  const [onlyMark] = marked.size === 1 ? marked : [];
  const moves = movesOf(rows, context.opening);
  // A card's balance may be what is owed, which rises with the purchases that most rows are.
  const isOwed = isCard && commonest(moves.filter(Boolean)) === 'in';
  const kindsOfMove = new Set(moves.filter(Boolean)).size;
  const hasMoves =
    2 * countOf(moves, Boolean) >= rows.length - 1 &&
    kindsOfMove > (isCard ? 1 : 0);
  const directions = rows.map(({ entry, bankType, description }, at) => {
    const move = hasMoves ? moves[at] : null;
    const isUnflagged = onlyMark && !cellOf(entry, plan.flag);
    return (
      marks[at] ??
      (isUnflagged ? opposite(onlyMark) : null) ??
      (move && isOwed ? opposite(move) : move) ??
      typeIn(bankType ?? '') ??
      (hasMoves || marked.size > 0
        ? directionOfWording(description, isCard)
        : null)
    );
  });
  const found = new Set(directions.filter(Boolean));
  return marked.size > 0 ||
    hasMoves ||
    found.size === 2 ||
    !directions.includes(null)
    ? directions
    : null;
}

/** A flag whose two words we don't know still tells the rows apart, as a sign would. */
function signedByUnknownFlag(
  rows: readonly Dated[],
  { plan: { flag } }: Context,
): readonly Dated[] {
  if (flag?.role !== 'flag' || flag.values.length !== 2) return rows;
  const usual = commonest(flag.cells);
  return rows.map((row) =>
    cellOf(row.entry, flag) === usual
      ? row
      : { ...row, value: money(-row.value) },
  );
}

function bySign(rows: readonly Dated[], outflow: Outflow): number[] {
  return rows.map(({ value }) => (outflow === 'negative' ? -value : value));
}

/** Each row's amount with money out positive. `rows` are one account's after another, oldest first. */
export function outflowsOf(rows: readonly Dated[], context: Context): number[] {
  const { plan, isCard, options, layout } = context;
  const show = ({ entry }: Dated): ShownRow => shownRow(entry, plan);
  const decide = (
    signed: readonly Dated[],
    isConventional: boolean,
  ): number[] => {
    const steps = signed
      .slice(0, ROWS_TO_FOLLOW)
      .map(({ entry, value, balance }) => ({
        row: entry.row,
        change: value,
        balance,
      }));
    const isArbitrary =
      plan.amounts.kind === 'sides' && Boolean(plan.amounts.out?.heading);
    const sign = balanceSign(steps);
    const byBalance = sign && (sign === 1 ? 'negative' : 'positive');
    return bySign(
      signed,
      decideOutflow(
        { rows: signed, isCard, byBalance, isConventional, isArbitrary, show },
        options,
        layout,
      ),
    );
  };
  if (plan.amounts.kind === 'sides')
    return plan.amounts.isPresumed
      ? decide(rows, false)
      : bySign(rows, 'negative');

  const marks = marksOf(rows, context);
  const outs = rows.filter((_, at) => marks[at] === 'out');
  const ins = rows.filter((_, at) => marks[at] === 'in');
  const hasNegatives = rows.some(({ value }) => value < 0);
  const hasPositives = rows.some(({ value }) => value > 0);
  const areMarksPositive =
    outs.length > 0 &&
    ins.length > 0 &&
    !isMostlyNegative(outs) &&
    !isMostlyNegative(ins);
  if (hasNegatives && hasPositives && !areMarksPositive) {
    // The sign wins on each row, since a refund often keeps its purchase's flag. The flags say which sign is which.
    if (outs.length === 0 || ins.length === 0) return decide(rows, false);
    return bySign(rows, isMostlyNegative(outs) ? 'negative' : 'positive');
  }
  const directions =
    hasPositives || marks.some(Boolean)
      ? directionsOf(rows, marks, context)
      : null;
  if (!directions) return decide(signedByUnknownFlag(rows, context), false);
  const unclear = rows.filter(
    ({ value }, at) => !directions[at] && value !== 0,
  );
  const usualSign = hasPositives ? 1 : -1;
  if (unclear.length > 0)
    layout.outflow =
      options.outflow ??
      (hasPositives ? askOutflow(unclear, show) : 'negative');
  return rows.map(({ value }, at) => {
    const direction = directions[at];
    if (!direction) return layout.outflow === 'negative' ? -value : value;
    return (direction === 'out' ? value : -value) * usualSign;
  });
}

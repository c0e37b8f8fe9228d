import type { Day } from '@finance-habit/core/calendar';
import { money } from '@finance-habit/core/money';
import { askOutflow, decideOutflow } from '../outflow';
import type { Layout, Outflow, ReadOptions } from '../reading';
import { commonest, countOf } from '../values/tally';
import type { Valued } from './amounts';
import { balanceSign, ROWS_TO_FOLLOW } from './balances';
import { cellOf, shownRow } from './entries';
import {
  directionsOf,
  marksOf,
  type Directions,
  type Evidence,
} from './rowDirections';

export interface Dated extends Valued {
  date: Day;
}

interface Context extends Evidence {
  options: ReadOptions;
  layout: Layout;
}

function isMostlyNegative(rows: readonly Dated[]): boolean {
  return (
    countOf(rows, ({ value }) => value < 0) >
    countOf(rows, ({ value }) => value > 0)
  );
}

function bySign(rows: readonly Dated[], outflow: Outflow): number[] {
  return rows.map(({ value }) => (outflow === 'negative' ? -value : value));
}

/** The signs tell the rows apart, and the whole file must show which of them is money out. */
function byUnstatedSign(
  rows: readonly Dated[],
  { plan, isCard, options, layout }: Context,
): number[] {
  const sign = balanceSign(
    rows.slice(0, ROWS_TO_FOLLOW).map(({ entry, value, balance }) => ({
      row: entry.row,
      change: value,
      balance,
    })),
  );
  const outflow = decideOutflow(
    {
      rows,
      isCard,
      byBalance: sign && (sign === 1 ? 'negative' : 'positive'),
      isConventional: false,
      isArbitrary:
        plan.amounts.kind === 'sides' && Boolean(plan.amounts.out?.heading),
      show: ({ entry }) => shownRow(entry, plan),
    },
    options,
    layout,
  );
  return bySign(rows, outflow);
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

/** Rows without a direction are asked about, unless every amount has a minus. */
function byDirections(
  rows: readonly Dated[],
  directions: Directions,
  { plan, options, layout }: Context,
): number[] {
  const usualSign = rows.some(({ value }) => value > 0) ? 1 : -1;
  const unclear = rows.filter(
    ({ value }, at) => !directions[at] && value !== 0,
  );
  if (unclear.length > 0) {
    layout.outflow =
      options.outflow ??
      (usualSign === 1
        ? askOutflow(unclear, ({ entry }) => shownRow(entry, plan))
        : 'negative');
  }
  return rows.map(({ value }, at) => {
    if (!directions[at]) return layout.outflow === 'negative' ? -value : value;
    return (directions[at] === 'out' ? value : -value) * usualSign;
  });
}

/** Each row's amount with money out positive. `rows` are one account's after another, oldest first. */
export function outflowsOf(rows: readonly Dated[], context: Context): number[] {
  const { amounts } = context.plan;
  if (amounts.kind === 'sides')
    return amounts.isPresumed
      ? byUnstatedSign(rows, context)
      : bySign(rows, 'negative');

  const marks = marksOf(rows, context);
  const [outs = [], ins = []] = ['out', 'in'].map((side) =>
    rows.filter((_, at) => marks[at] === side),
  );
  const isMarked = outs.length > 0 && ins.length > 0;
  const hasPositives = rows.some(({ value }) => value > 0);
  if (hasPositives && rows.some(({ value }) => value < 0)) {
    if (!isMarked) return byUnstatedSign(rows, context);
    // The sign wins on each row, since a refund often keeps its purchase's flag. The flags say which sign is which.
    if (isMostlyNegative(outs)) return bySign(rows, 'negative');
    if (isMostlyNegative(ins)) return bySign(rows, 'positive');
  }
  const directions =
    hasPositives || marks.some(Boolean)
      ? directionsOf(rows, marks, context)
      : null;
  return directions
    ? byDirections(rows, directions, context)
    : byUnstatedSign(signedByUnknownFlag(rows, context), context);
}

import { bestOf, commonest, countOf } from '../values/tally';
import { figureKindOf, wholeFigureKindOf } from '../words/figures';
import { movesMoney } from './amountLines';
import { labelOf, type Cells } from './cells';
import type { Columns } from './columns';
import { stepBetween } from './printed';
import { distanceBetween } from './words';

/** How a grid sets the lines of a row. */
export interface Habits {
  datesComeAfter: boolean;
  amountsComeLast: boolean;
  /** The text starts above the amount as well as running on below it. */
  isCentred: boolean;
  /** From one row to the next, where neither wraps. */
  rowStep: number;
}

// In ems.
const WRAP_STEP = 2.1;
export const CENTRED_STEP = 0.95;

const CLEARLY_WIDER = 1.12;

export function habitsOf(
  all: readonly Cells[],
  places: readonly number[],
): Habits {
  const rows = new Set(places);
  const other = (at: number): Cells | undefined =>
    rows.has(at) ? undefined : all[at];
  const undated = places.filter((at) => !all[at]?.date);
  const [before, after] = [-1, 1].map((side) =>
    countOf(undated, (at) => other(at + side)?.date),
  ) as [number, number];
  const datesComeAfter =
    2 * undated.length > places.length &&
    after > Math.max(before, 0.75 * undated.length);
  const startsRow = (cells: Cells | undefined): boolean =>
    Boolean(cells?.date && cells.texts.length > 0 && cells.money.size === 0);
  const steps = places.flatMap((at) => {
    const [upper, lower] = [all[at], all[at + 1]];
    return upper && lower && rows.has(at + 1)
      ? Math.round(10 * stepBetween(upper.line, lower.line)) / 10
      : [];
  });
  return {
    datesComeAfter,
    amountsComeLast:
      !datesComeAfter && undated.some((at) => startsRow(other(at - 1))),
    isCentred: places.some(
      (at) =>
        all[at]?.date &&
        all[at].texts.length === 0 &&
        other(at - 1)?.texts.length,
    ),
    rowStep: commonest(steps) ?? 0,
  };
}

/** How many of the lines between two amounts are the upper one's, if they are anyone's. */
export function splitOf(
  upper: Cells | undefined,
  between: readonly Cells[],
  lower: Cells | undefined,
  habits: Habits,
): number {
  if (!lower || habits.datesComeAfter || between.length === 0)
    return between.length;
  const dated = lower.date ? -1 : between.findLastIndex(({ date }) => date);
  if (dated >= 0) return dated;
  const chain = [upper, ...between];
  const steps = [...between, lower].map(({ line }, at) =>
    chain[at] ? stepBetween(chain[at].line, line) : Infinity,
  );
  const widestAt = bestOf(steps.keys(), (at) => steps[at] ?? 0) ?? 0;
  const widest = steps[widestAt] ?? 0;
  const startsAbove =
    (steps.at(-1) ?? 0) < CENTRED_STEP || lower.texts.length === 0;
  const endsOnAmount = habits.amountsComeLast && !lower.date;
  const isClear = steps.every(
    (step, at) => at === widestAt || widest > CLEARLY_WIDER * step,
  );
  // A gap wider than that between rows comes before a title.
  const isRowGap = widest < Math.max(WRAP_STEP, CLEARLY_WIDER * habits.rowStep);
  if (isClear && (habits.isCentred || startsAbove || endsOnAmount || isRowGap))
    return widestAt;
  if (endsOnAmount) return upper ? 0 : between.length - 1;
  return between.length - (startsAbove ? 1 : 0);
}

function standsAsText(
  part: Cells,
  columns: Columns,
  isAbove: boolean,
): boolean {
  const { line, date, money, texts } = part;
  const label = labelOf(part);
  if (
    line.isFurniture ||
    movesMoney(part, columns) ||
    (money.size > 0 && (date || figureKindOf(label)))
  )
    return false;
  const headsAmounts = texts.some((text) =>
    columns.money.some((column) => distanceBetween(column, text) === 0),
  );
  if (isAbove && (headsAmounts || (date && wholeFigureKindOf(label))))
    return false;
  if (!texts[0] || date || columns.isAligned(line)) return true;
  const margin = Math.min(...columns.dates.map(({ left }) => left)) + line.size;
  return (
    texts[0].left > margin &&
    texts[0].left < Math.max(...columns.money.map(({ left }) => left)) &&
    !figureKindOf(label)
  );
}

/** The lines that run on from an amount's, out of those that lead away from it. */
export function runningOn(
  start: Cells,
  away: readonly Cells[],
  columns: Columns,
): Cells[] {
  const end = away.findIndex((part, at) => {
    const { line } = away[at - 1] ?? start;
    const isAbove = part.line.at < line.at;
    const step = isAbove
      ? stepBetween(part.line, line)
      : stepBetween(line, part.line);
    return (
      Math.abs(part.line.at - line.at) > 1 ||
      step > WRAP_STEP ||
      !standsAsText(part, columns, isAbove)
    );
  });
  return away.slice(0, end < 0 ? undefined : end);
}

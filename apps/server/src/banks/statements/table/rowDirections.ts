import type { Money } from '@finance-habit/core/money';
import { commonest, countOf } from '../values/tally';
import { remembering } from '../values/text';
import {
  directionOfFlag,
  directionOfWording,
  type Direction,
} from '../words/directions';
import type { Valued } from './amounts';
import type { Plan } from './columns';
import { cellOf } from './entries';

/** One for each row. Null where this kind of evidence is silent. */
export type Directions = (Direction | null)[];

export interface Evidence {
  plan: Plan;
  isCard: boolean;
  /** The balance before the first row. */
  opening: Money | null;
}

const OPPOSITE = { in: 'out', out: 'in' } as const;

/** What the file states of each row: by letters beside the amount, a flag, a section's title, or a plus. */
export function marksOf(
  rows: readonly Valued[],
  { plan, isCard }: Evidence,
): Directions {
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

/** Which way the balance moved by each row's amount. Null when it does so on too few. */
function movesOf(
  rows: readonly Valued[],
  { opening, isCard }: Evidence,
): Directions | null {
  const moves = rows.map(({ value, balance }, at) => {
    const before = at === 0 ? opening : (rows[at - 1]?.balance ?? null);
    if (
      balance === null ||
      before === null ||
      Math.abs(balance - before) !== Math.abs(value)
    )
      return null;
    return balance < before ? 'out' : 'in';
  });
  const seen = moves.filter(Boolean);
  if (
    2 * seen.length < rows.length - 1 ||
    new Set(seen).size < (isCard ? 2 : 1)
  )
    return null;
  // A card's balance may be what is owed, which rises with the purchases that most rows are.
  return isCard && commonest(seen) === 'in'
    ? moves.map((move) => move && OPPOSITE[move])
    : moves;
}

/** For amounts without signs, by the firmest evidence on each row. Null when nothing in the file tells rows apart. */
export function directionsOf(
  rows: readonly Valued[],
  marks: Directions,
  evidence: Evidence,
): Directions | null {
  const { plan, isCard } = evidence;
  const typeIn = remembering((type) => directionOfWording(type, isCard));
  const [mark, otherMark] = new Set(marks.filter((one) => one !== null));
  // Where only one side is marked, as by "CR", the rest are the other.
  const unmarked = mark && !otherMark ? OPPOSITE[mark] : null;
  const moves = movesOf(rows, evidence);
  const isFirm = Boolean(mark ?? moves);
  const directions = rows.map(
    ({ entry, bankType, description }, at) =>
      marks[at] ??
      (cellOf(entry, plan.flag) ? null : unmarked) ??
      moves?.[at] ??
      typeIn(bankType ?? '') ??
      (isFirm ? directionOfWording(description, isCard) : null),
  );
  const hasBoth = directions.includes('in') && directions.includes('out');
  return isFirm || hasBoth || countOf(directions, Boolean) === rows.length
    ? directions
    : null;
}

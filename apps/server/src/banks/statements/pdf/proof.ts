import { followBalance, type Step as UndatedStep } from '../table/balances';
import { bestOf, countOf } from '../values/tally';
import type { FigureKind } from '../words/figures';

export interface Step extends UndatedStep {
  date: string;
}

export interface Stated {
  at: number;
  kind: FigureKind | null;
  value: number;
}

/** The figures that may stand at the two ends of the rows. */
export interface Ends {
  openings: Stated[];
  closings: Stated[];
  /** Whether a label leaves no doubt that the figures are that end's. */
  isOpeningNamed: boolean;
  isClosingNamed: boolean;
  /** Whether it is known which of two figures is the earlier balance. */
  isOrdered: (opening: Stated, closing: Stated) => boolean;
}

export interface Match {
  by: 'closingBalance' | 'runningBalance' | 'totals';
  /** 1 when the balance is money held, -1 when it is money owed, and 0 when nothing shows which. */
  sign: 1 | 0 | -1;
  closing: number | null;
}

const ROUND_SUM = 500;

const sumOf = (steps: readonly Step[]): number =>
  steps.reduce((sum, { change }) => sum + change, 0);

/** `first` and `last` are the places of the first and last row. */
export function endsOf(
  figures: readonly Stated[],
  first: number,
  last: number,
  runsForward: boolean,
): Ends {
  // A balance among the rows is one day's or one page's, and would prove only a part of them.
  const outer = figures.filter(({ at }) => at <= first || at >= last);
  const ofKind = (wanted: FigureKind): Stated[] =>
    outer.filter(({ kind }) => kind === wanted);
  const [openings, closings, loose] = [
    ofKind('opening'),
    ofKind('closing'),
    ofKind('balance'),
  ];
  const summarised = closings.filter(({ at }) => at <= first);
  const carried = ofKind('carried');
  // A card's bill may end on a plain total, of which the others are parts.
  const total =
    openings.length > 0
      ? bestOf(
          ofKind('total').filter(({ at }) => at >= last),
          ({ value }) => Math.abs(value),
        )
      : undefined;
  return {
    openings:
      openings.length > 0
        ? openings
        : [...carried.filter(({ at }) => at <= first), ...loose],
    // A file that lacks its last pages may end on a day's closing balance, but its summary gives it away.
    closings:
      summarised.length > 0
        ? summarised
        : closings.length > 0
          ? closings
          : [
              ...carried.filter(({ at }) => at >= last),
              ...loose,
              ...(total ? [total] : []),
            ],
    isOpeningNamed: openings.length > 0,
    isClosingNamed: closings.length > 0,
    isOrdered: (from, to) =>
      openings.length + closings.length > 0 ||
      (runsForward && from.at <= first && to.at >= last),
  };
}

function pairsOf({ openings, closings }: Ends): [Stated, Stated][] {
  return openings.flatMap((opening) =>
    closings
      .filter((closing) => closing !== opening)
      .map((closing): [Stated, Stated] => [opening, closing]),
  );
}

/** A balance's sign is often only in its label or its column, so it may be either. */
export function matchEnds(change: number, ends: Ends): Match | null {
  if (change === 0 && !(ends.isOpeningNamed && ends.isClosingNamed))
    return null;
  const pairs = pairsOf(ends);
  for (const sign of [1, -1] as const) {
    const pair = pairs.find(
      ([from, to]) =>
        to.value - from.value === sign * change && ends.isOrdered(from, to),
    );
    if (pair)
      return {
        by: 'closingBalance',
        sign: change === 0 ? 0 : sign,
        closing: pair[1].value,
      };
  }
  const crosses = pairs.some(([from, to]) =>
    [from.value + to.value, from.value - to.value]
      .map(Math.abs)
      .includes(Math.abs(change)),
  );
  return crosses ? { by: 'closingBalance', sign: 0, closing: null } : null;
}

/** How far the rows are from the likeliest pair of balances. */
export function gapToEnds(
  change: number,
  ends: Ends,
  isCard: boolean,
): number | null {
  const isNamed = ends.isOpeningNamed && ends.isClosingNamed;
  // A card's debt may be printed with either sign.
  const gaps = pairsOf(ends)
    .filter(([from, to]) => isNamed || from.value !== to.value)
    .flatMap(([from, to]) =>
      (isCard ? [1, -1] : [1]).map((sign) =>
        Math.abs(to.value - from.value - sign * change),
      ),
    );
  return gaps.length > 0 ? Math.min(...gaps) : null;
}

/** The balance after the last step, if each stated one follows from the one before. */
function closingOf(steps: readonly Step[], sign: 1 | -1): number | null {
  // Rows that each have a balance may stand in any order within a day.
  if (steps.every(({ balance }) => balance !== null)) {
    const { gaps, closing } = followBalance(steps, sign);
    return gaps.length > 0 ? null : closing;
  }
  let closing: number | null = null;
  for (const { change, balance } of steps) {
    if (closing !== null) closing += sign * change;
    if (closing !== null && balance !== null && balance !== closing)
      return null;
    closing ??= balance;
  }
  return closing;
}

/** `steps` are in the printed order, which may be newest first. */
export function matchRunning(steps: readonly Step[], ends: Ends): Match | null {
  const states = (figures: readonly Stated[], balance: number): boolean =>
    figures.some(({ value }) => Math.abs(value) === Math.abs(balance));
  const isChain = countOf(steps, ({ balance }) => balance !== null) > 1;
  for (const ordered of [steps, steps.toReversed()]) {
    for (const sign of [1, -1] as const) {
      const closing = closingOf(ordered, sign);
      if (closing === null) continue;
      const opens =
        states(ends.openings, closing - sign * sumOf(steps)) ||
        (isChain &&
          !ends.isOpeningNamed &&
          ordered.find(({ balance }) => balance !== null)?.date ===
            ordered[0]?.date);
      const isStated = states(ends.closings, closing);
      if (
        opens &&
        (isStated || (!ends.isClosingNamed && ordered.at(-1)?.balance !== null))
      )
        return {
          by: isStated ? 'closingBalance' : 'runningBalance',
          sign,
          closing,
        };
    }
  }
  return null;
}

/** How far the rows are from the way that their running balance goes. Null without one. */
export function gapToRunning(steps: readonly Step[]): number | null {
  const gaps = [steps, steps.toReversed()].flatMap((ordered) => {
    const [first, last] = [
      ordered.findIndex(({ balance }) => balance !== null),
      ordered.findLastIndex(({ balance }) => balance !== null),
    ];
    const moved =
      (ordered[last]?.balance ?? 0) - (ordered[first]?.balance ?? 0);
    return first === last
      ? []
      : Math.abs(
          Math.abs(moved) - Math.abs(sumOf(ordered.slice(first + 1, last + 1))),
        );
  });
  return gaps.length > 0 ? Math.min(...gaps) : null;
}

/** For labels in a language that we don't know, the sums themselves must be printed. */
export function matchTotals(
  steps: readonly Step[],
  figures: readonly Stated[],
): Match | null {
  const change = Math.abs(sumOf(steps));
  const sides = [
    steps.filter((step) => step.change < 0),
    steps.filter((step) => step.change > 0),
  ].map((side) => Math.abs(sumOf(side)));
  const sizes = new Set(figures.map(({ value }) => Math.abs(value)));
  const values = new Set(figures.map(({ value }) => value).filter(Boolean));
  const isMatch =
    sides.every((sum) => sum > 0 && sizes.has(sum)) ||
    (change > 0 &&
      figures.some(
        ({ kind, value }) => kind !== null && Math.abs(value) === change,
      )) ||
    // Two round figures are often a round sum apart by chance.
    (change % ROUND_SUM !== 0 &&
      steps.length > 2 &&
      [...values].some((value) => values.has(value + change)));
  return isMatch ? { by: 'totals', sign: 0, closing: null } : null;
}

import type { Layout, Outflow, ReadOptions, ShownRow } from './reading';
import { ask, ROWS_TO_SHOW } from './stop';
import { countOf, spreadOf } from './values/tally';
import { directionOfWording } from './words/directions';

export interface SignedRow {
  /** With the file's own sign. */
  value: number;
  description: string;
  bankType?: string;
  bankCategory?: string;
}

export interface SignEvidence<Row extends SignedRow> {
  rows: readonly Row[];
  isCard: boolean;
  /** What a running balance shows, if it is money held and not money owed. */
  byBalance: Outflow | null;
  /** True where the format itself makes money out negative. */
  isConventional: boolean;
  /** True where the sign stands only for which of two columns, with headings we don't know, a row fills. */
  isArbitrary?: boolean;
  show: (row: Row) => ShownRow;
}

const ROWS_TO_READ_FOR_WORDING = 300;
/** One side outweighs the other when it has more than this many times as much. */
const CLEAR_LEAD = 2;

function leader(
  negative: number,
  positive: number,
  lead: number,
): Outflow | null {
  if (negative > lead * positive) return 'negative';
  return positive > lead * negative ? 'positive' : null;
}

function infer<Row extends SignedRow>(
  evidence: SignEvidence<Row>,
  isSavings: boolean,
): Outflow | null {
  const { isCard, byBalance, isConventional } = evidence;
  const rows = spreadOf(evidence.rows, ROWS_TO_READ_FOR_WORDING).filter(
    ({ value }) => value !== 0,
  );
  const votes = { negative: 0, positive: 0 };
  for (const { value, description, bankType, bankCategory } of rows) {
    const direction =
      directionOfWording(bankType ?? '', isCard) ??
      directionOfWording(description, isCard) ??
      directionOfWording(bankCategory ?? '', isCard);
    if (direction)
      votes[(direction === 'out') === value < 0 ? 'negative' : 'positive']++;
  }
  const negatives = countOf(rows, ({ value }) => value < 0);
  const positives = rows.length - negatives;
  const byWording = leader(votes.negative, votes.positive, CLEAR_LEAD);
  // Most of anyone's rows are purchases.
  const byCount = leader(negatives, positives, 1);
  const isLopsided =
    rows.length > 3 && leader(negatives, positives, CLEAR_LEAD) !== null;
  if (rows.length === 0) return 'negative';

  if (isCard) {
    if (!byWording) return byCount ?? (isConventional ? 'negative' : null);
    return byWording === byCount || !isLopsided ? byWording : null;
  }
  const readsLikeCard = byWording === 'positive' && byCount === 'positive';
  if (byBalance)
    return readsLikeCard && byBalance === 'negative' ? null : byBalance;
  // With one sign throughout, a few worded rows can't show that the others go the same way.
  const isWordedEnough =
    negatives > 0 ||
    2 * Math.max(votes.negative, votes.positive) >= rows.length;
  if (readsLikeCard)
    return isWordedEnough && !isConventional ? 'positive' : null;
  if (byWording === 'positive' && (votes.positive > 1 || !byCount)) return null;
  if (evidence.isArbitrary && !byWording && byCount !== 'negative') return null;
  if (byCount !== 'positive' || isConventional || isSavings) return 'negative';
  if (byWording === 'negative') return isWordedEnough ? 'negative' : null;
  return negatives > 0 && !isLopsided ? 'negative' : null;
}

export function askOutflow<Row extends SignedRow>(
  rows: readonly Row[],
  show: (row: Row) => ShownRow,
): never {
  const moving = rows.filter(({ value }) => value !== 0);
  const isMostlyNegative =
    2 * countOf(moving, ({ value }) => value < 0) > moving.length;
  const typical = moving.filter(({ value }) => value < 0 === isMostlyNegative);
  ask({
    about: 'outflow',
    rows: typical.slice(0, ROWS_TO_SHOW).map(show),
    ifSpent: isMostlyNegative ? 'negative' : 'positive',
  });
}

/** Which sign is money out: decided once for the file, and asked when its rows don't show it. */
export function decideOutflow<Row extends SignedRow>(
  evidence: SignEvidence<Row>,
  options: ReadOptions,
  layout: Layout,
): Outflow {
  layout.outflow =
    options.outflow ??
    infer(evidence, options.accountType === 'savings') ??
    askOutflow(evidence.rows, evidence.show);
  return layout.outflow;
}

import { groupBy } from '../ledger';
import type { LedgerRow } from './ledger';

// Bounds the search when thousands of rows share one key.
const MAX_CANDIDATES = 50;

type Key = string | number;

interface Rule {
  /** Where a known row is filed. */
  keyOf: (known: LedgerRow) => Key;
  /** Where to look for an arriving row, best place first. `keyOf` when left out. */
  lookUp?: (arriving: LedgerRow, attempt: number) => Key;
  attempts?: number;
  known?: (row: LedgerRow) => boolean;
  arriving?: (row: LedgerRow) => boolean;
  accepts?: (known: LedgerRow, arriving: LedgerRow) => boolean;
}

/** Pairs the rows that an account holds with the rows of a delivery, one to one. */
export class Matching {
  /** From each known row to the arriving row that is the same transaction. */
  readonly pairs = new Map<LedgerRow, LedgerRow>();

  /** Both lists shrink to the rows that are still unpaired. */
  constructor(
    public known: readonly LedgerRow[],
    public arriving: readonly LedgerRow[],
  ) {}

  /** Pairs what `rule` allows, and returns how many pairs that made. */
  apply(rule: Rule): number {
    let waiting = rule.arriving
      ? this.arriving.filter(rule.arriving)
      : this.arriving;
    if (waiting.length === 0) return 0;
    const known = rule.known ? this.known.filter(rule.known) : this.known;
    if (known.length === 0) return 0;

    // Reversed, so that the earliest candidate is the cheapest to take out.
    const filed = groupBy([...known].reverse(), rule.keyOf);
    const paired = new Set<LedgerRow>();
    for (let attempt = 0; attempt < (rule.attempts ?? 1); attempt++) {
      waiting = waiting.filter((row) => {
        const key = rule.lookUp?.(row, attempt) ?? rule.keyOf(row);
        const twin = takeLast(
          filed.get(key) ?? [],
          (candidate) => rule.accepts?.(candidate, row) ?? true,
        );
        if (!twin) return true;
        this.pairs.set(twin, row);
        paired.add(row);
        return false;
      });
    }
    this.known = this.known.filter((row) => !this.pairs.has(row));
    this.arriving = this.arriving.filter((row) => !paired.has(row));
    return paired.size;
  }
}

function takeLast(
  rows: LedgerRow[],
  accepts: (row: LedgerRow) => boolean,
): LedgerRow | undefined {
  const stop = Math.max(0, rows.length - MAX_CANDIDATES);
  for (let index = rows.length - 1; index >= stop; index--) {
    if (accepts(rows[index] as LedgerRow)) return rows.splice(index, 1)[0];
  }
  return undefined;
}

/** 0, 1, -1, 2, -2 and so on: the nearest day first. */
export function nearestOffset(attempt: number): number {
  return attempt % 2 === 1 ? (attempt + 1) / 2 : -attempt / 2;
}

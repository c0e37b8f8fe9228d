import { followBalance } from '../table/balances';
import type { ReadRows, SignedEntry } from '../table/readTable';
import { countedRows, type Change, type Choice } from './choices';
import type { Figure } from './figures';
import { endsOf, type Ends, type Stated, type Step } from './proof';
import type { PrintedRow } from './rows';

/** One account's pages, and one reading of their cells. */
export interface Case {
  choices: Choice[];
  figures: Figure[];
  /** Lines shaped like transactions that fit no table. */
  strays: number;
  /** What each printed row was read as. */
  entries: Map<PrintedRow, SignedEntry>;
  read: ReadRows;
}

/** The rows that count after some changes, and the figures that are then left to check them. */
export interface Trial {
  rows: SignedEntry[];
  steps: Step[];
  figures: Stated[];
  ends: Ends;
  change: number;
}

function stepOf({ entry, date, outflow, fee, balance }: SignedEntry): Step {
  return {
    date,
    row: entry.row,
    change: -outflow - Math.abs(fee ?? 0),
    balance,
  };
}

export function trialOf(
  { choices, entries }: Case,
  stated: readonly Stated[],
  changes: readonly Change[],
): Trial {
  const counted = countedRows(choices, changes);
  const rows: SignedEntry[] = [];
  const places = new Set<number>();
  for (const [printed, row] of entries) {
    const sign = counted.get(printed);
    if (!sign) continue;
    rows.push(sign === 1 ? row : { ...row, outflow: -row.outflow });
    places.add(printed.cells.line.at);
  }
  const figures = stated.filter(({ at }) => !places.has(at));
  const steps = rows.map(stepOf);
  const [first = 0] = places;
  return {
    rows,
    steps,
    figures,
    ends: endsOf(
      figures,
      first,
      [...places].at(-1) ?? 0,
      (rows[0]?.date ?? '') < (rows.at(-1)?.date ?? ''),
    ),
    change: steps.reduce((sum, { change }) => sum + change, 0),
  };
}

/** One account or card also adds up when a second is left out, so rows that may be a second's must stay. */
export function leavesOutAccount(
  { entries }: Case,
  { rows, figures, ends }: Trial,
): boolean {
  const keyOf = ({ date, value }: SignedEntry): string => `${date} ${value}`;
  const [kept, keys] = [
    new Set(rows.map(({ entry }) => entry)),
    new Set(rows.map(keyOf)),
  ];
  const grids = new Set(
    [...entries].flatMap(([{ grid }, { entry }]) =>
      kept.has(entry) ? grid.key : [],
    ),
  );
  const left = [...entries].filter(
    ([{ hasOwnDate, cells }, row]) =>
      hasOwnDate &&
      !keys.has(keyOf(row)) &&
      !figures.some(
        ({ at, kind, value }) =>
          at === cells.line.at &&
          (kind ||
            [...ends.openings, ...ends.closings].some(
              (end) => end.value === value,
            )),
      ),
  );
  if (left.length === 0) return false;
  const steps = left.map(([, row]) => stepOf(row));
  const isSingle = (wanted: string): boolean =>
    new Set(
      figures
        .filter(({ kind }) => kind === wanted)
        .map(({ value }) => Math.abs(value)),
    ).size < 2;
  return (
    !isSingle('opening') ||
    (left.some(([{ grid }]) => grids.has(grid.key)) &&
      !(ends.isClosingNamed && isSingle('closing'))) ||
    [steps, steps.toReversed()].some(
      (ordered) => followBalance(ordered, 1).links > 0,
    )
  );
}

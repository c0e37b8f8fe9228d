import { money } from '@finance-habit/core/money';
import type { Proof } from '../reading';
import { readBalance } from '../table/amounts';
import { followBalance } from '../table/balances';
import type { ReadRows, SignedEntry } from '../table/readTable';
import { figureKindOf } from '../words/figures';
import {
  countedRows,
  otherReadings,
  type Change,
  type Choice,
} from './choices';
import type { Figure } from './figures';
import {
  endsOf,
  gapToEnds,
  gapToRunning,
  matchEnds,
  matchRunning,
  matchTotals,
  type Ends,
  type Match,
  type Stated,
  type Step,
} from './proof';
import { labelOf } from './cells';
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

export interface Verdict {
  /** In the printed order. */
  rows: SignedEntry[];
  match: Match | null;
  proof: Proof;
  changes: Change[];
}

interface Trial {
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

function trialOf(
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
function leavesOutAccount(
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

function matchOf({ steps, ends, change }: Trial): Match | null {
  const byEnds = matchEnds(change, ends);
  const byRunning = byEnds?.sign ? null : matchRunning(steps, ends);
  return byEnds && byRunning
    ? { ...byRunning, by: byEnds.by }
    : (byEnds ?? byRunning);
}

function doubtOf(pages: Case, { steps, ends, change, figures }: Trial): Proof {
  const totals = figures.filter(
    ({ kind, value }) => kind === 'total' && value !== 0,
  );
  const isNamed = ends.isOpeningNamed || ends.isClosingNamed;
  const gap =
    (isNamed ? gapToEnds(change, ends, pages.read.findings.isCard) : null) ??
    gapToRunning(steps);
  if (gap)
    return {
      cause: 'doesNotAddUp',
      gap: money(gap),
      currency: pages.read.findings.style.currency,
    };
  const firstRows = pages.choices.flatMap(({ kind, rows }) =>
    kind === 'section' ? (rows[0] ?? []) : [],
  );
  // With nothing to check it against, only one plain table under a header can be trusted.
  const isPlain =
    totals.length + pages.strays === 0 &&
    [...pages.entries.keys()].every(
      (row) => row.hasOwnDate || !figureKindOf(labelOf(row.cells)),
    ) &&
    gapToEnds(change, ends, pages.read.findings.isCard) === null &&
    steps.every(({ balance }) => balance === null || steps.length === 1) &&
    pages.choices.every(({ isLikely, kind }) => isLikely || kind === 'group') &&
    firstRows.every(
      ({ grid, cells }, at) =>
        grid.key !== '' &&
        grid.key === firstRows[0]?.grid.key &&
        cells.line.page !== firstRows[at - 1]?.cells.line.page,
    );
  return isPlain ? 'nothing' : { cause: 'unclearRows' };
}

/** Takes the likeliest reading if the statement bears it out, and else the nearest other one that it does. */
export function judge(pages: Case): Verdict {
  const { currency, decimalMark } = pages.read.findings.style;
  const stated = pages.figures.flatMap(({ at, kind, text }) => {
    const value = readBalance(text, currency, decimalMark);
    return value === null ? [] : { at, kind, value };
  });
  const likeliest = trialOf(pages, stated, []);
  const { ends, steps, figures } = likeliest;
  const verdictOf = (
    { rows }: Trial,
    match: Match,
    changes: Change[],
  ): Verdict => ({ rows, match, proof: match.by, changes });
  const isSound = (trial: Trial, match: Match | null): match is Match =>
    // A summary adds up too, so a reading must hold most of what looks like rows.
    match !== null &&
    2 * trial.rows.length > likeliest.rows.length &&
    trial.rows.length > pages.strays &&
    (match.by === 'closingBalance' || pages.strays === 0) &&
    !leavesOutAccount(pages, trial);
  const match = matchOf(likeliest);
  if (isSound(likeliest, match)) return verdictOf(likeliest, match, []);
  for (const batch of otherReadings(pages.choices)) {
    const found = batch.flatMap((changes) => {
      const trial = trialOf(pages, stated, changes);
      const other = matchOf(trial);
      return other?.by === 'closingBalance' && isSound(trial, other)
        ? verdictOf(trial, other, changes)
        : [];
    });
    const sizes = new Set(
      found.map(({ rows }) => rows.map(({ entry }) => entry.row).join()),
    );
    if (found[0] && sizes.size === 1) return found[0];
    if (found.length > 0) break;
  }
  const byTotals =
    (ends.isOpeningNamed && ends.isClosingNamed) || gapToRunning(steps)
      ? null
      : matchTotals(steps, figures);
  if (isSound(likeliest, byTotals)) return verdictOf(likeliest, byTotals, []);
  return {
    rows: likeliest.rows,
    match: null,
    proof: doubtOf(pages, likeliest),
    changes: [],
  };
}

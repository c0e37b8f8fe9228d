import { money } from '@finance-habit/core/money';
import type { Proof } from '../reading';
import { readBalance } from '../table/amounts';
import type { SignedEntry } from '../table/readTable';
import { figureKindOf } from '../words/figures';
import { labelOf } from './cells';
import { otherReadings, type Change } from './choices';
import {
  gapToEnds,
  gapToRunning,
  matchEnds,
  matchRunning,
  matchTotals,
  type Match,
} from './proof';
import { leavesOutAccount, trialOf, type Case, type Trial } from './trials';

export interface Verdict {
  /** In the printed order. */
  rows: SignedEntry[];
  match: Match | null;
  proof: Proof;
  changes: Change[];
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

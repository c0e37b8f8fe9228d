import { daysBetween } from '../calendar';
import { areSameRows, within, type Transaction } from '../ledger';
import { median } from '../money';
import { cadenceOf, scheduleOf, SLACK_DAYS, type Cadence } from './cadence';
import {
  haveOnePrice,
  isNearAmount,
  latestOf,
  priceBands,
  samePrices,
} from './charges';

export const MIN_CHARGES = 3;
export const MIN_CADENCE_DAYS = 6;
/** A larger jump is more likely another purchase than a new price. */
export const MAX_PRICE_CHANGE = 0.5;
/** A run is lost in the crowd when this many times as many charges have about its price. */
const CROWDED = 2;

/** Charges that came at a steady rhythm, oldest first. */
export interface Run {
  charges: Transaction[];
  cadence: Cadence;
}

// Rows never change in place, so an edit costs only the merchants whose rows it replaced.
const remembered = new WeakMap<
  Transaction,
  { rows: readonly Transaction[]; runs: Run[] }
>();

/** The runs among one merchant's posted rows: all of them, or else those at each price. */
export function runsOf(rows: readonly Transaction[]): Run[] {
  if (rows.length < MIN_CHARGES) return [];
  const first = rows[0] as Transaction;
  const known = remembered.get(first);
  if (known && areSameRows(known.rows, rows)) return known.runs;
  const runs = findRuns(rows.filter((row) => !row.pending));
  remembered.set(first, { rows, runs });
  return runs;
}

function findRuns(charges: readonly Transaction[]): Run[] {
  const whole = latestRun(charges) ?? resumedRun(charges);
  if (whole) return [whole];
  const clusters = priceBands(charges).flatMap((band) =>
    clusterRun(band) ? [band] : samePrices(band),
  );
  const claimed = new Set<readonly Transaction[]>();
  return clusters.flatMap((cluster) => {
    let run = claimed.has(cluster) ? null : clusterRun(cluster);
    if (!run || couldBeChance(run, charges)) return [];
    for (const next of clusters) {
      const longer: Run | null = claimed.has(next) ? null : repriced(run, next);
      if (longer) claimed.add(next);
      run = longer ?? run;
    }
    return [run];
  });
}

// Among a busy merchant's many amounts, three evenly spaced by an odd interval are chance.
function clusterRun(cluster: readonly Transaction[]): Run | null {
  const run = latestRun(cluster);
  return run?.cadence.name === 'other' ? null : run;
}

// A shop visited every few days repeats some price at even gaps now and then.
function couldBeChance({ charges }: Run, all: readonly Transaction[]): boolean {
  const last = latestOf(charges);
  const span = { from: (charges[0] as Transaction).date, to: last.date };
  const alike = within(all, span).filter((row) =>
    isNearAmount(row.amount, last.amount),
  );
  return alike.length > CROWDED * charges.length;
}

/** The run carried on at the price of `next`, when that price took over on schedule. */
function repriced(run: Run, next: readonly Transaction[]): Run | null {
  const last = latestOf(run.charges);
  const first = next[0] as Transaction;
  if (first.date <= last.date) return null;
  if (Math.abs(first.amount / last.amount - 1) > MAX_PRICE_CHANGE) return null;
  const longer = latestRun([...run.charges, ...next]);
  return longer?.charges.includes(last) ? longer : null;
}

// One missed charge does not end a run, though too few have followed it to make a new one.
function resumedRun(charges: readonly Transaction[]): Run | null {
  for (let since = 1; since < MIN_CHARGES; since++) {
    const before = clusterRun(charges.slice(0, -since));
    if (!before) continue;
    const schedule = scheduleOf(before.charges, before.cadence);
    const resumed = charges.slice(-since);
    const keepsToIt = resumed.every(
      ({ date, amount }, index) =>
        Math.abs(daysBetween(schedule(index + 2), date)) <= SLACK_DAYS &&
        isNearAmount(amount, latestOf(before.charges).amount),
    );
    if (keepsToIt)
      return { ...before, charges: [...before.charges, ...resumed] };
  }
  return null;
}

function latestRun(charges: readonly Transaction[]): Run | null {
  const count = charges.length;
  if (count < MIN_CHARGES) return null;
  const gapBefore = (index: number): number =>
    daysBetween(
      (charges[index - 1] as Transaction).date,
      (charges[index] as Transaction).date,
    );
  const latestGap = (gapBefore(count - 1) + gapBefore(count - 2)) / 2;
  if (latestGap < MIN_CADENCE_DAYS) return null;
  const gaps: number[] = [];
  for (let index = count - 1; index > 0; index--) {
    if (Math.abs(gapBefore(index) - latestGap) > SLACK_DAYS) break;
    gaps.push(gapBefore(index));
  }
  const run = charges.slice(count - gaps.length - 1);
  if (!holdsItsPrice(run)) return null;
  return { charges: run, cadence: cadenceOf(charges, median(gaps)) };
}

// Either the latest three agree, or three did until the last one or two moved to a new price.
function holdsItsPrice(run: readonly Transaction[]): boolean {
  return [0, 1, 2].some((sinceChange) => {
    const end = run.length - sinceChange;
    return (
      end >= MIN_CHARGES &&
      haveOnePrice(run.slice(end - MIN_CHARGES, end)) &&
      haveOnePrice(run.slice(end))
    );
  });
}

import {
  addDays,
  daysBetween,
  trailingDays,
  type DayRange,
} from '../../calendar';
import { categoryIs, categoryOf, within, type Transaction } from '../../ledger';
import { money, total } from '../../money';
import { monthlyBills } from '../bills';
import { effectsOf } from '../effect';
import { largestFirst, paymentOf, type Rule } from '../finding';
import { isRecent, perScene, worthOf } from '../scene';

const WINDOW_DAYS = 60;
const FAMILIAR_DAYS = 120;
/** Longer than this without a sign of being away, and the member is home. */
const GAP_DAYS = 4;
const LEAST_NEW_PLACES = 3;
const LEAST_SIGNS = 2;
const LEAST_SHARE = 0.05;

interface Trip {
  range: DayRange;
  rows: Transaction[];
}

/** Runs of travel charges and one-time fees, with the purchases made meanwhile at places that the member does not use. */
export const tripsIn = perScene((scene): Trip[] => {
  const { spending } = scene.history;
  const billed = new Set(
    monthlyBills(scene).map(({ last }) => last.merchantKey),
  );
  const isSign = (row: Transaction): boolean =>
    ['travel', 'fees'].includes(categoryOf(row)) &&
    !billed.has(row.merchantKey);
  const runs: Transaction[][] = [];
  for (const row of within(
    spending,
    trailingDays(scene.day, WINDOW_DAYS),
  ).filter(isSign)) {
    const run = runs.at(-1);
    if (run && daysBetween(run.at(-1)?.date ?? row.date, row.date) <= GAP_DAYS)
      run.push(row);
    else runs.push([row]);
  }
  return runs.flatMap((signs) => {
    const range = { from: signs[0]?.date ?? '', to: signs.at(-1)?.date ?? '' };
    if (signs.length < LEAST_SIGNS || range.from === range.to) return [];
    const familiar = new Set(
      within(
        spending,
        trailingDays(addDays(range.from, -1), FAMILIAR_DAYS),
      ).map((row) => row.merchantKey),
    );
    const rows = within(spending, range).filter((row) => {
      const category = categoryOf(row);
      const isPurchase =
        categoryIs(category, 'everyday') || category === 'other';
      return isSign(row) || (isPurchase && !familiar.has(row.merchantKey));
    });
    const places = rows.filter(
      (row) => categoryOf(row) !== 'fees' && !familiar.has(row.merchantKey),
    );
    // Fees on each purchase are a sign of being abroad, so they stand in for one place.
    const isAbroad =
      signs.filter((row) => categoryOf(row) === 'fees').length >=
      LEAST_NEW_PLACES;
    const count =
      new Set(places.map((row) => row.merchantKey)).size + Number(isAbroad);
    return count >= LEAST_NEW_PLACES ? { range, rows } : [];
  });
});

/** What a trip came to, once it is over. */
export const trip: Rule = {
  kind: 'change',
  restDays: 14,
  find: (scene) =>
    tripsIn(scene).flatMap(({ range, rows }) => {
      const spent = total(rows);
      const [largest] = largestFirst(rows);
      const isOver = isRecent(scene, addDays(range.to, GAP_DAYS + 1));
      if (!largest || !isOver || spent < scene.month * LEAST_SHARE) return [];
      const fees = total(rows.filter((row) => categoryOf(row) === 'fees'));
      return {
        facts: {
          rule: 'trip',
          range,
          spent,
          fees,
          largest: paymentOf(largest),
        },
        topic: 'trip',
        occasion: range.from,
        worth: worthOf(scene, spent / 2),
        rows,
        effects: effectsOf(scene, money(spent), 'once'),
      };
    }),
};

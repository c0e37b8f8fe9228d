import { DRIFT_DAYS, historicalAverage, merchantDrift } from '../../analysis';
import { addDays, covers, monthRange, trailingDays } from '../../calendar';
import {
  categoryOf,
  groupBy,
  within,
  type Category,
  type Transaction,
} from '../../ledger';
import { median, total } from '../../money';
import { latestOf } from '../../recurring';
import { monthlyBills } from '../bills';
import { effectsOf } from '../effect';
import type { Trend } from '../facts';
import { withoutTwoLargest, type Finding, type Rule } from '../finding';
import { capStep } from '../plan/step';
import {
  hasOwnGoal,
  isEssential,
  perScene,
  worthOf,
  type Scene,
} from '../scene';
import {
  categorySubject,
  isEveryday,
  merchantSubject,
  overlap,
} from '../subject';

const RISE = 1.3;
const FALL = 0.8;
/** As shares of a usual month. A smaller rise at a merchant waits for Monday's Watch. */
const LEAST_SHARE = 0.01;
const URGENT_SHARE = 0.03;
const LEAST_MONTHS = 2;
const LEAST_PURCHASES = 4;
/** What must be left of a rise's spending without its two largest purchases. */
const REST_SHARE = 0.4;
const PACING = { restDays: 84, quietDays: 28 };

interface CategoryTrend extends Trend {
  rows: Transaction[];
  /** The purchases of each averaged month. */
  earlier: Transaction[][];
}

/** Each everyday category's last 30 days beside its historical average: the one source of these figures. */
const categoryTrends = perScene((scene): Map<Category, CategoryTrend> => {
  const { history, day } = scene;
  const range = trailingDays(day, DRIFT_DAYS);
  const { months, categories } = historicalAverage(history, day);
  if (months.length < LEAST_MONTHS || !covers(history.covered, range))
    return new Map();
  const billed = new Set(
    monthlyBills(scene).map(({ last }) => last.merchantKey),
  );
  const [recent, ...before] = [range, ...months.map(monthRange)].map((days) =>
    groupBy(within(history.spending, days), categoryOf),
  );
  return new Map(
    categories.flatMap(({ category, average: usual }) => {
      const rows = recent?.get(category) ?? [];
      const earlier = before.map((month) => month.get(category) ?? []);
      const all = [...rows, ...earlier.flat()];
      // A bill that falls in or out of the window is no change.
      const chosen = all.filter(
        (row) => isEveryday(row) && !billed.has(row.merchantKey),
      );
      if (total(chosen) < total(all) * FALL) return [];
      const subject = categorySubject(category);
      return [
        [
          category,
          {
            subject,
            range,
            spent: total(rows),
            usual,
            purchases: rows.length,
            rows,
            earlier,
          },
        ],
      ];
    }),
  );
});

function trendsFree(scene: Scene): CategoryTrend[] {
  return [...categoryTrends(scene).values()].filter(
    ({ subject }) => !hasOwnGoal(scene, subject.category),
  );
}

/** A rise must survive without its two largest purchases. Where a step runs, its follow-up speaks. */
function riseOf(
  scene: Scene,
  rule: 'categoryRise' | 'driftingMerchant' | 'weeklyWatch',
  { subject, range, spent, usual, purchases }: Trend,
  rows: readonly Transaction[],
): Finding[] {
  const rise = spent - usual;
  const least = rule === 'weeklyWatch' ? LEAST_SHARE : URGENT_SHARE;
  if (
    rise < scene.month * least ||
    rows.length < LEAST_PURCHASES ||
    withoutTwoLargest(rows) < Math.max(usual, spent * REST_SHARE)
  )
    return [];
  const dining = categoryTrends(scene).get('dining');
  if (
    subject.category === 'groceries' &&
    dining &&
    2 * (dining.usual - dining.spent) >= rise
  )
    return [];
  const isWatched = scene.commitments.some(
    ({ isRunning, step, followUps }) =>
      isRunning && overlap(step.subject, subject) && followUps.length < 2,
  );
  if (isWatched) return [];
  const step = capStep(
    subject,
    { usual, monthly: 0 },
    rows,
    scene.history.currency,
  );
  const isHeld = scene.commitments.some(
    (one) => one.isRunning && overlap(one.step.subject, subject),
  );
  // More on groceries is often less on eating out, so it is told and never capped.
  const mayCap =
    step.habit &&
    !isHeld &&
    subject.category !== 'groceries' &&
    !isEssential(scene, subject);
  return [
    {
      facts: { rule, subject, range, spent, usual, purchases },
      // One topic for a category and its merchants, since they share their rows.
      topic: `more ${subject.category}`,
      occasion: scene.day,
      worth: 0.05 + worthOf(scene, rise),
      level: categoryTrends(scene).get(subject.category)?.spent,
      subject,
      rows,
      effects: effectsOf(scene, rise),
      action: mayCap ? { type: 'steps', steps: [step] } : null,
    },
  ];
}

export const categoryRise: Rule = {
  kind: 'change',
  ...PACING,
  find: (scene) =>
    trendsFree(scene)
      .filter(({ spent, usual }) => usual > 0 && spent >= usual * RISE)
      .flatMap((trend) => riseOf(scene, 'categoryRise', trend, trend.rows)),
};

const drifts = perScene(({ history, day }) =>
  merchantDrift(history, day).filter(({ sustained }) => sustained),
);

/** More at one supermarket and less at another costs nothing, so the category must show half of the rise. */
function merchantRises(
  scene: Scene,
  rule: 'driftingMerchant' | 'weeklyWatch',
): Finding[] {
  return drifts(scene).flatMap(
    ({ rows, recent: spent, priorAverage: usual, rise }) => {
      const subject = merchantSubject(latestOf(rows));
      const whole = trendsFree(scene).find(
        (one) => one.subject.category === subject.category,
      );
      if (
        !whole ||
        subject.category === 'cash' ||
        2 * (whole.spent - whole.usual) < rise
      )
        return [];
      return riseOf(
        scene,
        rule,
        { subject, range: whole.range, spent, usual, purchases: rows.length },
        rows,
      );
    },
  );
}

export const driftingMerchant: Rule = {
  kind: 'drift',
  ...PACING,
  find: (scene) => merchantRises(scene, 'driftingMerchant'),
};

export const weeklyWatch: Rule = {
  kind: 'watch',
  ...PACING,
  find: (scene) => merchantRises(scene, 'weeklyWatch'),
};

/** A category is well down on an average that no two purchases made, and the money did not just go elsewhere. */
export const weeklyWin: Rule = {
  kind: 'win',
  ...PACING,
  find(scene) {
    const all = [...categoryTrends(scene).values()];
    const overall = all.reduce(
      (sum, { usual, spent }) => sum + usual - spent,
      0,
    );
    return trendsFree(scene).flatMap(({ rows, earlier, ...trend }) => {
      const { subject, spent, usual, range } = trend;
      const drop = usual - spent;
      const level = Math.min(
        median(earlier.map(total)),
        withoutTwoLargest(earlier.flat()) / earlier.length,
      );
      const isHabit =
        earlier.every((month) => month.length > 0) &&
        earlier.flat().length >= 2 * earlier.length;
      if (
        !isHabit ||
        spent > level * FALL ||
        drop < scene.month * LEAST_SHARE ||
        2 * overall < drop
      )
        return [];
      const stopped = earlier
        .flat()
        .filter(({ date }) => date >= addDays(range.from, -DRIFT_DAYS));
      return {
        facts: { rule: 'weeklyWin', ...trend },
        topic: `less ${subject.category}`,
        occasion: scene.day,
        worth: 0.05 + worthOf(scene, drop),
        level: spent,
        subject,
        rows: rows.length > 0 ? rows : stopped,
        effects: effectsOf(scene, drop),
      };
    });
  },
};

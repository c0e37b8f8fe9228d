import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  laterDay,
  monthOf,
  shiftMonths,
  trailingDays,
  type Day,
} from '../../calendar';
import {
  booksOf,
  goalTimelines,
  isRunning,
  savingRows,
  type Goal,
  type GoalDay,
} from '../../goals';
import { runningTotal } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import { lowestOver } from '../dailySeries';
import type { Facts } from '../facts';
import { changesCash } from '../figures';
import { bestOf, notStarted } from '../judges';
import { SETTLING_DAYS, yardstickFor } from '../months';
import { holdOf, type Outcome } from '../outcome';

const HELD_DAYS = 7;
const MIN_AGE_DAYS = 28;
const MIN_SHARE_OF_USUAL = 0.25;
/** When the badge counts this much of the target less than the goal shows, it says why. */
const TELLING_SHARE = 0.1;

/**
 * The days just before and after `start` that are at the same point of a month as `day`, so that pay not yet spent
 * is no gain. The first misses none of the goal's saving, and the second holds no spending from before it was set.
 */
function likeDays(day: Day, start: Day): Day[] {
  const inMonth = (months: number): Day =>
    dayInMonth(addMonths(monthOf(start), months), dayOfMonth(day));
  return (inMonth(0) <= start ? [0, 1] : [-1, 0]).map(inMonth);
}

function goalJudge(facts: Facts, goal: Goal, days: readonly GoalDay[]): Judge {
  const { startDate, highestTarget, name, method } = goal;
  const life = { from: shiftMonths(startDate, -1), to: facts.asOf };
  const outflow = runningTotal(facts.banked.rowsIn(life).filter(changesCash));
  // Money that was only moved into savings is no progress, so it is capped by what the member gained.
  const gained = days.map(({ date, amount }) => {
    const gains = likeDays(date, startDate)
      .filter((like) => like < date)
      .map((like) => -outflow({ from: addDays(like, 1), to: date }));
    return Math.min(amount, Math.max(0, ...gains));
  });
  const held = lowestOver(gained, HELD_DAYS);
  const oldEnoughOn = addDays(startDate, MIN_AGE_DAYS);
  const neededFor = (tier: number): number =>
    Math.ceil((highestTarget * tier) / 100);

  function usualOn(day: Day): number {
    const month = facts.monthHolding(day);
    return month ? yardstickFor(month) : 0;
  }

  function qualification(day: Day): Outcome {
    // A goal that was large enough when it was set stays so.
    const usual = Math.min(usualOn(day), usualOn(startDate) || Infinity);
    if (usual === 0) return 'missed';
    if (highestTarget < MIN_SHARE_OF_USUAL * usual) return 'smallGoal';
    return facts.flawIn({ from: startDate, to: day }) ?? 'met';
  }

  return {
    earning(tier) {
      const index = days.findIndex(
        ({ date }, at) =>
          (held[at] ?? 0) >= neededFor(tier) &&
          date >= oldEnoughOn &&
          qualification(date) === 'met',
      );
      const to = days[index]?.date;
      if (!to || !method) return undefined;
      const period = { from: startDate, to };
      const day = trailingDays(to, HELD_DAYS).from;
      return {
        period,
        figures: [
          { label: 'goalTarget', name, amount: highestTarget },
          { label: 'goalHeld', day, amount: money(held[index] ?? 0) },
        ],
        rows: savingRows(booksOf(facts.history), method, period),
      };
    },
    standing(tier) {
      if (!isRunning(goal, facts.today)) {
        return notStarted('setSaveGoal').standing(tier);
      }
      const needed = neededFor(tier);
      const now = Math.max(0, gained[gained.length - 1] ?? 0);
      const shown = days[days.length - 1]?.amount ?? 0;
      const isOnlyMoved =
        now < needed &&
        (shown >= needed || shown - now > highestTarget * TELLING_SHARE);
      const settled = laterDay(startDate, facts.settledThrough);
      const qualifies = qualification(settled);
      if (qualifies === 'smallGoal') {
        return notStarted('setSaveGoal', qualifies).standing(tier);
      }
      const have = Math.floor((100 * now) / highestTarget);
      const flaw = settled > startDate ? qualifies : undefined;
      const hold = holdOf(isOnlyMoved ? 'cashNotUp' : flaw);
      if (now < needed) {
        const amount = money(needed - now);
        return { have, hold, next: { kind: 'goalMore', name, amount } };
      }
      const lastShort = gained.map((one) => one < needed).lastIndexOf(true);
      const heldOn = addDays(startDate, lastShort + HELD_DAYS);
      const day = laterDay(heldOn, oldEnoughOn);
      const decidedOn = addDays(day, SETTLING_DAYS);
      return { have, hold, next: { kind: 'holdLonger', day }, decidedOn };
    },
  };
}

export function goalGetter(facts: Facts): Judge {
  const { history } = facts;
  const saving = facts.goals.filter(
    (goal) => goal.type === 'save' && goal.currency === history.currency,
  );
  const timelines = goalTimelines(saving, history);
  return bestOf(
    saving.map((goal) => goalJudge(facts, goal, timelines.get(goal.id) ?? [])),
    notStarted('setSaveGoal'),
  );
}

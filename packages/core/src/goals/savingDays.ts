import {
  addDays,
  covers,
  DAYS_PER_MONTH,
  eachDay,
  trailingDays,
  earlierDay,
  lengthOf,
  type Day,
  type DayRange,
} from '../calendar';
import { within } from '../ledger';
import { clamp, money } from '../money';
import { keptIn, knowsSavings, putAwayIn, type Books } from './books';
import { durationOf, termsOn, type Goal, type GoalDay } from './goal';
import { canJudge, lifeOf, neededOn } from './pace';
import { createPot, type Pot } from './pot';

/** A saver's monthly deposit is late after this long. */
const SAVING_RHYTHM_DAYS = 36;
/** Of a month's planned saving. Less is a round-up or interest. */
const DEPOSIT_SHARE = 0.25;

interface Deposit {
  date: Day;
  amount: number;
  /** The latest payday then. */
  payday: Day;
}

/** Someone who saves a few days after pay, or from every second pay, is judged at the payday that they last saved from. */
function paceDayOf(
  goal: Goal,
  deposits: readonly Deposit[],
  day: Day,
): Day | undefined {
  if (goal.method !== 'savings') return undefined;
  const least =
    (goal.targetAmount * DAYS_PER_MONTH * DEPOSIT_SHARE) / durationOf(goal);
  return within(deposits, trailingDays(day, SAVING_RHYTHM_DAYS))
    .filter(({ amount }) => amount >= least)
    .at(-1)?.payday;
}

/** Each save goal's days, by id. Money put away counts on its day, and what is left over at the next payday. */
export function savingDays(
  goals: readonly Goal[],
  books: Books,
  asOf: Day,
): Map<string, GoalDay[]> {
  const days = new Map(goals.map(({ id }) => [id, [] as GoalDay[]]));
  if (goals.length === 0) return days;
  const { history } = books;
  const pot = createPot(goals);
  const cycleBefore = new Map(
    books.cycles().map((cycle) => [addDays(cycle.to, 1), cycle]),
  );
  const first = goals.map((goal) => goal.startDate).reduce(earlierDay);
  const lead = addDays(first, -SAVING_RHYTHM_DAYS);
  const from =
    [...cycleBefore.keys()].filter((day) => day <= lead).at(-1) ?? lead;
  let payday = from;
  // What this cycle's own pay has put away cannot be left over too.
  let fromPay = 0;
  const deposits: Deposit[] = [];
  for (const date of eachDay({ from, to: asOf })) {
    const cycle = cycleBefore.get(date);
    if (cycle) {
      if (covers(history.covered, cycle))
        spreadOver(cycle, keptIn(history, cycle) - fromPay, pot);
      [payday, fromPay] = [date, 0];
    }
    const moved = putAwayIn(history, { from: date, to: date });
    if (moved !== 0) {
      const unspent = keptIn(history, { from: payday, to: date }) - fromPay;
      const fresh = moved < 0 ? moved : clamp(unspent, 0, moved);
      fromPay += fresh;
      // The rest is older money, which may have been counted as left over already.
      pot.add('leftOver', fresh - moved, date);
      pot.add('putAway', moved, date);
      deposits.push({ date, amount: moved, payday });
    }
    for (const goal of goals) {
      if (date < goal.startDate || date > lifeOf(goal, asOf).to) continue;
      // An edit made after the data ends shows at once.
      const terms = date === asOf ? goal : termsOn(goal, date);
      const { amount, putAway } = pot.settle(terms, date);
      const paceDay = paceDayOf(terms, deposits, date) ?? payday;
      const hasHadPayday = paceDay > goal.startDate;
      const needed = neededOn(terms, hasHadPayday ? paceDay : date);
      const isKnown =
        canJudge(terms, history, date) &&
        (goal.method === 'leftOver' || knowsSavings(books, date)) &&
        (hasHadPayday || amount >= needed);
      days.get(goal.id)?.push({
        date,
        amount: money(amount),
        putAway: money(putAway),
        target: terms.targetAmount,
        needed,
        onPace: isKnown ? amount >= needed : null,
      });
    }
  }
  return days;
}

/** Day by day, so that a goal set in the middle of a cycle gets only its own days' share. */
function spreadOver(cycle: DayRange, amount: number, pot: Pot): void {
  const after = (days: number): number =>
    Math.round((amount * days) / lengthOf(cycle));
  eachDay(cycle).forEach((day, index) =>
    pot.add('leftOver', after(index + 1) - after(index), day),
  );
}

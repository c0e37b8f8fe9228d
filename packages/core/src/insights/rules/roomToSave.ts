import { addDays, lengthOf, type DayRange } from '../../calendar';
import { cyclesBefore, rateWindow, roundFigure, savedIn } from '../../goals';
import {
  byDate,
  combinedBalance,
  isIncome,
  through,
  within,
} from '../../ledger';
import { money } from '../../money';
import { remind } from '../action';
import { perMonth } from '../blocks';
import { netSaved, savingsMoves } from '../contributions';
import { transferEffect } from '../effect';
import type { GoalRule } from '../rule';
import { isRecent, type Scene } from '../scene';

const PAY_NEWS_DAYS = 7;
const CYCLES = 3;

/** Pay has arrived, and each of the last three cycles ended with money unspent and unmoved. */
export const roomToSave: GoalRule<'roomToSave'> = {
  name: 'roomToSave',
  goalTypes: ['save'],
  // One card a cycle would be one a week for weekly pay.
  cooldownDays: 25,
  about: 'money',
  find(scene) {
    const { books, day, history, standing } = scene;
    const payday = through(books.paydays(), day).pop();
    if (!payday || !isRecent(scene, payday.date, PAY_NEWS_DAYS)) return [];
    const cycles = cyclesBefore(books, day, CYCLES);
    const [first] = cycles;
    const longRun = rateWindow(books, 'leftOver', day);
    if (!first || !longRun || cycles.length < CYCLES) return [];
    const smallestSurplus = money(
      Math.min(...cycles.map((cycle) => surplusOf(scene, cycle))),
    );
    // Three good weeks may only mean that the rent fell in a fourth.
    const usualSurplus =
      (surplusOf(scene, longRun) * payday.cycleDays) / lengthOf(longRun);
    const amount = roundFigure(
      Math.min(
        smallestSurplus / 2,
        usualSurplus / 2,
        spareCash(scene, longRun),
        standing.remaining,
      ),
      history.currency,
    );
    const weight = perMonth(amount, payday.cycleDays);
    if (weight < scene.material) return [];
    const span = { from: first.from, to: day };
    const pay = within(history.transactions, span).filter(isIncome);
    return [
      {
        facts: {
          rule: 'roomToSave',
          smallestSurplus,
          effect: transferEffect(standing, amount),
        },
        subject: null,
        occasion: payday.date,
        weight,
        observations: CYCLES,
        evidence: [...pay, ...savingsMoves(books, span)].sort(byDate),
        action: remind('transfer', addDays(scene.today, 1), amount),
      },
    ];
  },
};

function surplusOf({ books }: Scene, range: DayRange): number {
  const moved = netSaved(books, savingsMoves(books, range));
  return savedIn(books, 'leftOver', range) - Math.max(0, moved);
}

/** Everyday money less card debt and the dearest recent cycle, bills and standing transfers included. */
function spareCash({ books, history, day }: Scene, recent: DayRange): number {
  const everyday = history.accounts.filter(
    ({ type, closed }) => !closed && (type === 'checking' || type === 'credit'),
  );
  const balance = combinedBalance(history.balanceOn, everyday, day);
  if (balance === null) return Infinity;
  const outgoings = cyclesBefore(books, day)
    .filter((cycle) => cycle.from >= recent.from)
    .map(
      (cycle) =>
        history.spentIn(cycle) + netSaved(books, savingsMoves(books, cycle)),
    );
  return balance - Math.max(...outgoings);
}

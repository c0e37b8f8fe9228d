import {
  addDays,
  countDays,
  joinRanges,
  lengthOf,
  type DayRange,
} from '../../calendar';
import { cyclesBefore, roundFigure, savedIn, savingRows } from '../../goals';
import { byDate, combinedBalance, through } from '../../ledger';
import { money } from '../../money';
import { transferTomorrow } from '../action';
import { BLOCK_DAYS } from '../blocks';
import { netSaved, savingsMoves } from '../contributions';
import { transferEffect } from '../effect';
import type { GoalRule } from '../rule';
import { isRecent, type Scene } from '../scene';

const PAY_NEWS_DAYS = 7;
const MONTHS = 3;

/** Pay has arrived, and each of the last three months of pay ended with money unspent and unmoved. */
export const roomToSave: GoalRule<'roomToSave'> = {
  name: 'roomToSave',
  goalTypes: ['save'],
  cooldownDays: 25,
  about: 'money',
  find(scene) {
    const { books, day, history, standing } = scene;
    const payday = through(books.paydays(), day).pop();
    if (!payday || !isRecent(scene, payday.date, PAY_NEWS_DAYS)) return [];
    // Weekly and fortnightly cycles are joined: alone, the one with the rent never has a surplus.
    const perMonth = Math.max(1, Math.round(BLOCK_DAYS / payday.cycleDays));
    const cycles = cyclesBefore(books, day, MONTHS * perMonth);
    const span = { from: cycles[0]?.from ?? day, to: addDays(payday.date, -1) };
    const isWhole =
      cycles.length === MONTHS * perMonth &&
      countDays(cycles) === lengthOf(span);
    if (!isWhole) return [];
    const surpluses = Array.from({ length: MONTHS }, (_, month) =>
      joinRanges(cycles.slice(month * perMonth, (month + 1) * perMonth)),
    )
      .flat()
      .map((range) => surplusOf(scene, range));
    const smallestSurplus = money(Math.min(...surpluses));
    const amount = roundFigure(
      Math.min(
        smallestSurplus / 2,
        spareCash(scene, cycles),
        standing.remaining,
      ),
      history.currency,
    );
    if (amount < scene.material) return [];
    const rows = new Set([
      ...savingRows(books, 'leftOver', span),
      ...savingsMoves(books, span),
    ]);
    return [
      {
        facts: {
          rule: 'roomToSave',
          smallestSurplus,
          effect: transferEffect(standing, amount),
        },
        subject: null,
        occasion: payday.date,
        weight: amount,
        observations: cycles.length,
        evidence: [...rows].sort(byDate),
        action: transferTomorrow(scene.today, amount),
      },
    ];
  },
};

function surplusOf({ books }: Scene, range: DayRange): number {
  const moved = netSaved(books, savingsMoves(books, range));
  return savedIn(books, 'leftOver', range) - Math.max(0, moved);
}

/** Everyday money less card debt and the dearest of `cycles`, bills and standing transfers included. */
function spareCash(
  { books, history, day }: Scene,
  cycles: readonly DayRange[],
): number {
  const everyday = history.accounts.filter(
    ({ type, closed }) => !closed && (type === 'checking' || type === 'credit'),
  );
  const balance = combinedBalance(history.balanceOn, everyday, day);
  if (balance === null) return Infinity;
  const outgoings = cycles.map(
    (cycle) =>
      history.spentIn(cycle) + netSaved(books, savingsMoves(books, cycle)),
  );
  return balance - Math.max(...outgoings);
}

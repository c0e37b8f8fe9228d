import { addDays, covers, daysBetween, trailingDays } from '../../calendar';
import { LONGEST_CYCLE_DAYS } from '../../goals';
import { groupBy, type Transaction } from '../../ledger';
import { median, roundMoney } from '../../money';
import { cadenceOf, scheduleOf } from '../../recurring';
import { transferTomorrow } from '../action';
import { perMonth } from '../blocks';
import { netSaved, savedBy, savingsMoves } from '../contributions';
import { transferEffect } from '../effect';
import type { Finding, GoalRule } from '../rule';
import type { Scene } from '../scene';

const LOOK_BACK_DAYS = 130;
const DAYS_LATE = 5;
const NEWS_DAYS = 14;
const GAP_SLACK_DAYS = 5;
const MIN_GAP_DAYS = 6;

/** Three regular transfers to savings, and the next one is five days late. */
export const missedContribution: GoalRule<'missedContribution'> = {
  name: 'missedContribution',
  goalTypes: ['save'],
  cooldownDays: 0,
  about: 'money',
  find(scene) {
    const { books, day } = scene;
    const deposits = savingsMoves(
      books,
      trailingDays(day, LOOK_BACK_DAYS),
    ).filter((move) => savedBy(books, move) > 0);
    const routes = groupBy(
      deposits,
      (move) => `${move.accountId} ${move.merchantKey}`,
    );
    return [...routes.values()].flatMap((moves) =>
      missedAfter(scene, moves, deposits),
    );
  },
};

function missedAfter(
  scene: Scene,
  moves: readonly Transaction[],
  deposits: readonly Transaction[],
): Finding<'missedContribution'>[] {
  const { books, day, history, standing } = scene;
  const evidence = moves.slice(-3);
  const [first, second, last] = evidence;
  if (!first || !second || !last) return [];
  const gap = daysBetween(first.date, last.date) / 2;
  const isRegular =
    gap >= MIN_GAP_DAYS &&
    gap <= LONGEST_CYCLE_DAYS &&
    Math.abs(daysBetween(second.date, last.date) - gap) * 2 <= GAP_SLACK_DAYS;
  if (!isRegular) return [];
  const expectedOn = scheduleOf(evidence, cadenceOf(moves, gap))(1);
  const late = daysBetween(expectedOn, day);
  if (late < DAYS_LATE || late >= DAYS_LATE + NEWS_DAYS) return [];
  const account = history.accounts.find(({ id }) => id === last.accountId);
  if (!covers(account?.coverage ?? [], { from: last.date, to: day })) return [];
  const amount = roundMoney(
    median(evidence.map((move) => savedBy(books, move))),
  );
  const since = deposits.filter(
    (move) => move.date > addDays(last.date, Math.floor(gap / 2)),
  );
  if (netSaved(books, since) >= amount / 2) return [];
  return [
    {
      facts: {
        rule: 'missedContribution',
        expectedOn,
        effect: transferEffect(standing, amount),
      },
      subject: null,
      occasion: expectedOn,
      weight: perMonth(amount, gap),
      observations: evidence.length,
      evidence,
      action: transferTomorrow(scene.today, amount),
    },
  ];
}

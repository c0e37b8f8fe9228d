import { addDays, monthRange, trailingDays } from '../../calendar';
import { AVERAGED_MONTHS } from '../../compass';
import { LONGEST_CYCLE_DAYS, PAY_WINDOW_DAYS, roundFigure } from '../../goals';
import {
  flowsOf,
  fullMonthsBefore,
  isIncome,
  nameOf,
  within,
  type Transaction,
} from '../../ledger';
import { median, money, roundMoney } from '../../money';
import { transferTomorrow } from '../action';
import { oneOffEffect } from '../effect';
import type { Finding, GoalRule } from '../rule';
import type { Scene } from '../scene';

const TIMES_USUAL_PAY = 1.5;
const NEWS_DAYS = 10;

/** A deposit far above usual pay, which is still there. */
export const windfall: GoalRule<'windfall'> = {
  name: 'windfall',
  goalTypes: ['save'],
  cooldownDays: 0,
  about: 'money',
  find: (scene) =>
    within(scene.history.transactions, trailingDays(scene.day, NEWS_DAYS))
      .filter((row) => isIncome(row) && !row.pending)
      .flatMap((deposit) => windfallOf(scene, deposit)),
};

function windfallOf(scene: Scene, row: Transaction): Finding<'windfall'>[] {
  const { history, standing, day } = scene;
  const deposit = money(-row.amount);
  const usualPay = usualPayBefore(scene, row);
  if (usualPay <= 0 || deposit < usualPay * TIMES_USUAL_PAY) return [];
  const earlier = within(
    history.transactions,
    trailingDays(addDays(row.date, -1), PAY_WINDOW_DAYS),
  ).filter((one) => isIncome(one) && one.merchantKey === row.merchantKey);
  const usualFromPayer = median(earlier.map((one) => -one.amount));
  if (deposit < usualFromPayer * TIMES_USUAL_PAY) return [];
  const excess = roundMoney(deposit - usualFromPayer);
  const hasLeft = within(history.transactions, {
    from: addDays(row.date, -NEWS_DAYS),
    to: day,
  }).some(
    (one) =>
      one.amount >= Math.max(excess / 2, usualPay) ||
      (one.date >= row.date && one.isTransfer && one.amount >= excess / 2),
  );
  const amount = roundFigure(
    Math.min(excess / 2, standing.remaining),
    history.currency,
  );
  if (hasLeft || amount < scene.material) return [];
  const payer = nameOf(row);
  return [
    {
      facts: {
        rule: 'windfall',
        payer,
        deposit,
        excess,
        effect: oneOffEffect(standing, amount),
      },
      subject: null,
      occasion: `${row.date} ${deposit}`,
      weight: amount,
      observations: 1,
      evidence: [row],
      action: transferTomorrow(scene.today, amount),
    },
  ];
}

/** The regular pay, or a usual month's income when there is none. */
function usualPayBefore(
  { books, history }: Scene,
  { date }: Transaction,
): number {
  const payday = within(
    books.paydays(),
    trailingDays(date, LONGEST_CYCLE_DAYS),
  ).pop();
  if (payday) return payday.usualPay;
  return median(
    fullMonthsBefore(history.covered, date, AVERAGED_MONTHS).map(
      (month) =>
        flowsOf(within(history.transactions, monthRange(month))).income,
    ),
  );
}

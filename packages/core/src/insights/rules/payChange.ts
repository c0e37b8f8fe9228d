import {
  addDays,
  DAYS_PER_MONTH,
  daysBetween,
  trailingDays,
} from '../../calendar';
import { booksOf, roundFigure } from '../../goals';
import {
  groupBy,
  isIncome,
  nameOf,
  through,
  within,
  type Transaction,
} from '../../ledger';
import { roundMoney, ZERO, type Money } from '../../money';
import {
  cadenceOf,
  chargesPerMonth,
  LONGEST_CYCLE_DAYS,
  type Payday,
} from '../../recurring';
import { newLevelOf } from '../bills';
import { effectsOf } from '../effect';
import type { FactsByRule } from '../facts';
import type { Finding, Rule } from '../finding';
import { isRecent, type Scene } from '../scene';
import { saveIt } from './saveIt';

const CHANGE_SHARE = 0.01;
/** A deposit smaller than this share of the old pay is no new job. */
const WAGE_SHARE = 0.4;
const LATE_DAYS = 10;
const LOOK_BACK_DAYS = 240;

/** Pay rose, fell, stopped or came from someone new. */
export const payChange: Rule = {
  kind: 'change',
  find(scene) {
    const paydays = through(booksOf(scene.history).paydays(), scene.day);
    const last = paydays.at(-1);
    if (!last || daysBetween(last.date, scene.day) > LOOK_BACK_DAYS) return [];
    return (
      newPayer(scene, last) ??
      stopped(scene, last) ??
      newLevel(scene, paydays, last) ??
      []
    );
  },
};

function monthlyOf(
  pay: number,
  rows: readonly Transaction[],
  cycleDays: number,
): Money {
  const perMonth =
    rows.length > 2
      ? chargesPerMonth(cadenceOf(rows, cycleDays))
      : DAYS_PER_MONTH / cycleDays;
  return roundMoney(pay * (cycleDays >= 24 ? 1 : perMonth));
}

function findingOf(
  scene: Scene,
  figures: FactsByRule['payChange'],
  rows: Transaction[],
): Finding[] {
  const { change, before, after, since } = figures;
  const rise = after - before;
  const isSame = Math.abs(rise) < before * CHANGE_SHARE;
  const half = roundFigure(rise / 2, scene.history.currency);
  const effects = isSame ? [] : effectsOf(scene, rise > 0 ? half : rise);
  return [
    {
      facts: { rule: 'payChange', ...figures },
      topic: `pay ${change}`,
      occasion: since,
      worth: 1,
      rows,
      effects,
      action: effects.length > 0 ? saveIt(scene, half, 'monthly') : null,
    },
  ];
}

function wagesSince(
  { history, day }: Scene,
  { usualPay }: Payday,
  from: string,
): Transaction[] {
  return within(history.transactions, { from, to: day }).filter(
    (row) => isIncome(row) && -row.amount >= usualPay * WAGE_SHARE,
  );
}

/** Its second deposit gives the new pay, since a first is often for part of a month. */
function newPayer(scene: Scene, last: Payday): Finding[] | null {
  const { deposit, earlier, usualPay, cycleDays } = last;
  const wages = wagesSince(
    scene,
    last,
    trailingDays(last.date, LOOK_BACK_DAYS).from,
  );
  // Banks reword an employer's name now and then.
  const stem = (row: Transaction): string =>
    nameOf(row).split(' ')[0]?.toLowerCase() ?? '';
  for (const [first, second] of groupBy(
    wages,
    (row) => row.merchantKey,
  ).values()) {
    if (!first || !second || stem(first) === stem(deposit)) continue;
    const gap = daysBetween(first.date, second.date);
    const hasLeft =
      daysBetween(last.date, second.date) > cycleDays + 5 &&
      daysBetween(last.date, first.date) > -cycleDays;
    if (
      !hasLeft ||
      gap < 6 ||
      gap > LONGEST_CYCLE_DAYS ||
      !isRecent(scene, second.date)
    )
      continue;
    const before = monthlyOf(usualPay, [...earlier, deposit], cycleDays);
    const after =
      Math.abs(gap - cycleDays) <= cycleDays / 3
        ? roundMoney((before * -second.amount) / usualPay)
        : monthlyOf(-second.amount, [], gap);
    const figures = {
      change: 'newPayer',
      payer: nameOf(second),
      since: first.date,
      before,
      after,
    } as const;
    return findingOf(scene, figures, [deposit, first, second]);
  }
  return null;
}

function stopped(scene: Scene, last: Payday): Finding[] | null {
  const { deposit, earlier, usualPay, cycleDays } = last;
  const since = last.next(1);
  if (!isRecent(scene, addDays(since, LATE_DAYS))) return null;
  if (wagesSince(scene, last, addDays(last.date, 1)).length > 0) return null;
  const rows = [...earlier, deposit];
  const before = monthlyOf(usualPay, rows, cycleDays);
  return findingOf(
    scene,
    { change: 'stopped', payer: nameOf(deposit), since, before, after: ZERO },
    rows,
  );
}

function newLevel(
  scene: Scene,
  paydays: readonly Payday[],
  last: Payday,
): Finding[] | null {
  const { deposit, earlier, cycleDays } = last;
  const own = paydays
    .slice(-8)
    .filter((one) => one.deposit.merchantKey === deposit.merchantKey);
  const level = newLevelOf(
    [...(own[0]?.earlier ?? []), ...own.map((one) => one.deposit)],
    CHANGE_SHARE,
  );
  const [first, second] = level?.since ?? [];
  if (!level || !first || !second || !isRecent(scene, second.date)) return null;
  const monthly = (pay: number): Money =>
    monthlyOf(pay, [...earlier, deposit], cycleDays);
  return findingOf(
    scene,
    {
      change: level.after > level.before ? 'rose' : 'fell',
      payer: nameOf(deposit),
      since: first.date,
      before: monthly(level.before),
      after: monthly(level.after),
      each: level.after,
    },
    [...level.earlier, first, second],
  );
}

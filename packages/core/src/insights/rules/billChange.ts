import { addDays, daysBetween, trailingDays } from '../../calendar';
import {
  categoryIs,
  categoryOf,
  within,
  type Category,
  type Transaction,
} from '../../ledger';
import { medianAmount, roundMoney, ZERO, type Money } from '../../money';
import { monthlyBills, newLevelOf, type MonthlyBill } from '../bills';
import type { CardAction } from '../card';
import { effectsOf } from '../effect';
import type { FactsByRule } from '../facts';
import type { Finding, Rule } from '../finding';
import { PRICE_CHANGE_SHARE } from '../plan/cuts';
import { REVIEW_IN_DAYS } from '../plan/step';
import { isEssential, isRecent, worthOf, type Scene } from '../scene';
import type { Subject } from '../subject';
import { saveIt } from './saveIt';

/** As shares of a usual month: a bill that changes a life, and the least change worth a card. */
const LARGE_SHARE = 0.1;
const LEAST_SHARE = 0.0005;
/** A small change is paid twelve times a year. */
const MONTHS_WEIGHED = 8;
const NEW_AFTER_DAYS = 90;
const HANDOVER_DAYS = 75;

type Change = FactsByRule['billChange'] & { rows: Transaction[] };

/** A monthly bill began, ended or settled at a new price. */
export const billChange: Rule = {
  kind: 'change',
  find: (scene) =>
    monthlyBills(scene).flatMap((bill) => {
      const change =
        began(scene, bill) ?? ended(scene, bill) ?? repriced(scene, bill);
      return change ? findingOf(scene, change) : [];
    }),
};

function findingOf(scene: Scene, { rows, ...figures }: Change): Finding[] {
  const { change, subject, since, before, after } = figures;
  const freed = before - after;
  const isLarge = Math.max(before, after) >= scene.month * LARGE_SHARE;
  if (!isLarge && Math.abs(freed) < scene.month * LEAST_SHARE) return [];
  const isReviewable =
    change === 'rose' &&
    categoryIs(subject.category, 'reviewable') &&
    !isEssential(scene, subject);
  const due = addDays(scene.today, REVIEW_IN_DAYS);
  const review: CardAction = {
    type: 'steps',
    steps: [
      {
        kind: 'review',
        subject,
        usual: after,
        monthly: roundMoney(-freed),
        due,
      },
    ],
  };
  // Power or insurance that stops is more often a lapse or a move than a saving.
  const isNeeded = change === 'ended' && isNeededBill(subject);
  const effects = isNeeded ? [] : effectsOf(scene, freed);
  return [
    {
      facts: { rule: 'billChange', ...figures },
      topic: `bill ${subject.merchant?.key}`,
      occasion: `${change} ${since}`,
      worth: isLarge ? 1 : 0.1 + worthOf(scene, freed * MONTHS_WEIGHED) * 0.9,
      subject,
      rows,
      effects,
      action: isReviewable
        ? review
        : effects.length > 0
          ? saveIt(scene, freed, 'monthly')
          : null,
    },
  ];
}

export function isNeededBill({ category }: Subject): boolean {
  return category === 'utilities' || category === 'insurance';
}

function priceOf({ charges }: MonthlyBill): Money {
  return roundMoney(medianAmount(charges.slice(-3)));
}

/** Without a category, only a large bill's size says what it is. */
function isAlike(
  { month }: Scene,
  category: Category,
  old: MonthlyBill,
): boolean {
  const kinds = [category, old.subject.category];
  return kinds.includes('other')
    ? priceOf(old) >= month * LARGE_SHARE
    : kinds[0] === kinds[1];
}

/** One of a kind that stopped as `next` started: a mortgage and then rent, or two insurers. */
function takesOver(scene: Scene, next: MonthlyBill, old: MonthlyBill): boolean {
  const [first] = next.charges;
  if (!first || next === old || old.missedOn[0] > scene.day) return false;
  const gap = daysBetween(old.last.date, first.date);
  const ratio = priceOf(next) / priceOf(old);
  return (
    isAlike(scene, next.subject.category, old) &&
    gap > -20 &&
    gap < HANDOVER_DAYS &&
    ratio > 0.5 &&
    ratio < 2
  );
}

/** The same price, about when it was next due, under another name. */
function isRenamed({ last }: MonthlyBill, row: Transaction): boolean {
  return (
    row.amount === last.amount &&
    Math.abs(daysBetween(last.date, row.date) - 30) <= 5
  );
}

function began(scene: Scene, bill: MonthlyBill): Change | null {
  const { subject, charges, last } = bill;
  const [first] = charges;
  const { spending, covered } = scene.history;
  if (
    !first ||
    charges.length < 2 ||
    charges.length > 3 ||
    !isRecent(scene, last.date)
  )
    return null;
  if (daysBetween(covered[0]?.from ?? first.date, first.date) < NEW_AFTER_DAYS)
    return null;
  const earlier = within(spending, trailingDays(addDays(first.date, -1), 365));
  if (earlier.some((row) => row.merchantKey === first.merchantKey)) return null;
  if (monthlyBills(scene).some((other) => isRenamed(other, first))) return null;
  const old = monthlyBills(scene).find((other) =>
    takesOver(scene, bill, other),
  );
  return {
    change: 'began',
    subject,
    since: first.date,
    before: old ? priceOf(old) : ZERO,
    after: last.amount,
    replaces: old?.subject.merchant?.name ?? null,
    rows: old ? [old.last, ...charges] : charges,
  };
}

/** Two charges missed, with nothing in its place. Tax is often paid in ten instalments, so its pause is no news. */
function ended(scene: Scene, bill: MonthlyBill): Change | null {
  const { subject, charges, last, missedOn } = bill;
  if (
    charges.length < 3 ||
    subject.category === 'taxes' ||
    !isRecent(scene, missedOn[1])
  )
    return null;
  if (goesOn(scene, bill)) return null;
  const figures = {
    subject,
    since: last.date,
    before: priceOf(bill),
    after: ZERO,
    replaces: null,
  };
  return { change: 'ended', ...figures, rows: charges.slice(-3) };
}

/** Its merchant still charges, or a newcomer of its kind has begun to take about as much. */
function goesOn(scene: Scene, bill: MonthlyBill): boolean {
  const { history, day } = scene;
  const { last } = bill;
  const price = priceOf(bill);
  const known = new Set(
    within(
      history.spending,
      trailingDays(addDays(last.date, -20), NEW_AFTER_DAYS),
    ).map((row) => row.merchantKey),
  );
  const since = within(history.spending, {
    from: addDays(last.date, 1),
    to: day,
  });
  const newcomers = since.filter((row) => {
    return (
      isAlike(scene, categoryOf(row), bill) &&
      !known.has(row.merchantKey) &&
      2 * row.amount > price &&
      row.amount < 2 * price
    );
  });
  return (
    newcomers.length > 0 ||
    since.some(
      (row) => row.merchantKey === last.merchantKey || isRenamed(bill, row),
    )
  );
}

function repriced(
  scene: Scene,
  { subject, charges }: MonthlyBill,
): Change | null {
  const level = newLevelOf(charges, PRICE_CHANGE_SHARE);
  const [first, second] = level?.since ?? [];
  if (!level || !first || !second || !isRecent(scene, second.date)) return null;
  const { before, after, earlier } = level;
  const change = after > before ? 'rose' : 'fell';
  return {
    change,
    subject,
    since: first.date,
    before,
    after,
    replaces: null,
    rows: [...earlier, first, second],
  };
}

import { addDays, monthRange, type Day, type DayRange } from '../../calendar';
import { AVERAGED_MONTHS } from '../../compass';
import { COMPARED_MONTHS, steady } from '../../goals';
import {
  categoryIs,
  categoryOf,
  fullMonthsBefore,
  groupBy,
  within,
  type Transaction,
} from '../../ledger';
import { mean, money, total } from '../../money';
import { latestOf } from '../../recurring';
import { monthlyBills, newLevelOf } from '../bills';
import { isEssential, type Scene } from '../scene';
import {
  categorySubject,
  isEveryday,
  merchantSubject,
  type Subject,
} from '../subject';
import { capStep, inWholeUnits, REVIEW_IN_DAYS, type Option } from './step';

export const PRICE_CHANGE_SHARE = 0.05;
/** A rise that has been paid more often than this is the price now. */
const RISE_CHARGES = 6;
/** The share of a place's spending that a plan asks for: as a rule, and at most. Food at home gives less. */
export const CUTS = { gentle: 0.25, deep: 0.5 } as const;
const GROCERIES_FACTOR = 0.4;
/** A step smaller than this share of a usual month is not worth a line. */
const LEAST_SHARE = { bill: 0.001, cap: 0.005 };
const LEAST_MONTHS_SHARE = 0.65;
const LEAST_PURCHASES = 3;
/** One haircut a month cannot be cut by a quarter. */
const MONTHLY_PURCHASES = 2;

/** Somewhere that the member spends by choice, most months. */
export interface Place {
  subject: Subject;
  rows: Transaction[];
  /** The mean of the last three full months, as a reduce goal's baseline is. */
  recent: number;
  /** No more than that, nor than a usual month of the last six: a lump promises no saving. */
  usual: number;
}

export interface Spending {
  range: DayRange;
  categories: Place[];
  merchants: Place[];
  /** Bills and fees that could go or fall, largest first. */
  bills: Option[];
}

/** Where the full months before `day` leave room to spend less. Null without one. */
export function spendingBefore(scene: Scene, day: Day): Spending | null {
  const { history } = scene;
  const months = fullMonthsBefore(history.covered, day, COMPARED_MONTHS).map(
    monthRange,
  );
  const [first, last] = [months[0], months.at(-1)];
  if (!first || !last) return null;
  const range = { from: first.from, to: last.to };
  const rows = within(history.spending, range);
  const billed = new Set(
    monthlyBills(scene).map(({ last: row }) => row.merchantKey),
  );
  const isChoice = (row: Transaction): boolean =>
    isEveryday(row) && !billed.has(row.merchantKey);

  function placeOf(subject: Subject, own: Transaction[]): Place[] {
    const totals = months.map((month) => total(within(own, month)));
    const recent = mean(totals.slice(-AVERAGED_MONTHS));
    const isHabit =
      own.length >=
        Math.max(
          LEAST_PURCHASES,
          months.length * (subject.category === 'fees' ? 1 : MONTHLY_PURCHASES),
        ) &&
      totals.filter(Boolean).length >= months.length * LEAST_MONTHS_SHARE;
    if (!isHabit || isEssential(scene, subject)) return [];
    return [
      { subject, rows: own, recent, usual: Math.min(recent, steady(totals)) },
    ];
  }

  const categories = [...groupBy(rows, categoryOf)];
  const named = rows.filter(
    (row) =>
      isChoice(row) && row.merchantKey !== '' && categoryOf(row) !== 'cash',
  );
  // A fixed monthly fee may be a membership that the member wants, so only the others count as avoidable.
  const allFees = rows.filter((row) => categoryOf(row) === 'fees');
  const fixed = allFees.filter((row) => billed.has(row.merchantKey));
  const fees = placeOf(
    categorySubject('fees'),
    allFees.filter((row) => !billed.has(row.merchantKey)),
  ).map(({ subject, rows: own, usual }): Option => {
    const monthly = inWholeUnits(usual, history.currency);
    const step = {
      kind: 'fees',
      subject,
      monthly,
      usual: money(monthly + total(within(fixed, last))),
    } as const;
    return { step, rows: own };
  });
  return {
    range,
    categories: categories
      .filter(
        ([, own]) =>
          2 *
            total(
              own.filter(
                (row) =>
                  isChoice(row) && !isEssential(scene, merchantSubject(row)),
              ),
            ) >
          total(own),
      )
      .flatMap(([category, own]) => placeOf(categorySubject(category), own)),
    merchants: [...groupBy(named, (row) => row.merchantKey).values()]
      .flatMap((own) => placeOf(merchantSubject(latestOf(own)), own))
      .sort((a, b) => b.recent - a.recent),
    bills: [...fees, ...billOptions(scene)]
      .filter(
        ({ step }) =>
          step.monthly >=
          scene.month * LEAST_SHARE[step.kind === 'fees' ? 'cap' : 'bill'],
      )
      .sort((a, b) => b.step.monthly - a.step.monthly),
  };
}

function billOptions(scene: Scene): Option[] {
  const due = addDays(scene.today, REVIEW_IN_DAYS);
  return monthlyBills(scene).flatMap(
    ({ subject, charges, last, missedOn }): Option[] => {
      const { category } = subject;
      if (missedOn[0] <= scene.day || isEssential(scene, subject)) return [];
      if (!categoryIs(category, 'reviewable')) return [];
      const offer = { subject, usual: last.amount, due };
      const rows = charges.slice(-RISE_CHARGES);
      if (categoryIs(category, 'flexible'))
        return charges.length < LEAST_PURCHASES || category === 'personal_care'
          ? []
          : [
              {
                step: { ...offer, kind: 'cancel', monthly: last.amount },
                rows,
              },
            ];
      const level = newLevelOf(charges, PRICE_CHANGE_SHARE);
      if (
        !level ||
        level.after < level.before ||
        level.since.length > RISE_CHARGES
      )
        return [];
      const monthly = money(level.after - level.before);
      return [
        {
          step: { ...offer, kind: 'review', monthly },
          rows: [...level.earlier, ...level.since],
        },
      ];
    },
  );
}

export function mostOff({ category }: Subject, cut: number): number {
  return category === 'groceries' ? cut * GROCERIES_FACTOR : cut;
}

/** One way to spend less for each category, at its main merchant where it has one, and each bill. Largest first. */
export function cutsIn(
  scene: Scene,
  spending: Spending,
  cut: number,
): Option[] {
  // Eating out less means more groceries, so the two are never cut together.
  const eatsOut = spending.categories.some(
    ({ subject }) => subject.category === 'dining',
  );
  const caps = spending.categories
    .filter(({ subject }) => !eatsOut || subject.category !== 'groceries')
    .map((whole) => {
      const main = spending.merchants.find(
        ({ subject, usual }) =>
          subject.category === whole.subject.category &&
          2 * usual >= whole.usual,
      );
      return main ?? whole;
    });
  const taxis = spending.merchants.filter(
    ({ subject }) => subject.category === 'transport',
  );
  return [...new Set([...caps, ...taxis])]
    .map(({ subject, rows, usual }) => ({
      step: capStep(
        subject,
        { usual, monthly: usual * mostOff(subject, cut) },
        rows,
        scene.history.currency,
      ),
      rows,
    }))
    .filter(({ step }) => step.monthly >= scene.month * LEAST_SHARE.cap)
    .concat(spending.bills)
    .sort((a, b) => b.step.monthly - a.step.monthly);
}

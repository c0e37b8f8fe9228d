import { monthToDate } from '../calendar';
import {
  categoryOf,
  groupBy,
  nameOf,
  through,
  within,
  type Category,
  type Transaction,
} from '../ledger';
import { apportion, money, sumMoney, total, type Money } from '../money';
import { monthShare } from './pace';
import type { RatedReading } from './reading';
import type { UsualParts } from './usualParts';

/** A single purchase above this share of the usual month gets a row of its own. */
const OWN_ROW_SHARE = 0.1;
const SHOWN_ROWS = 7;
const FLOAT_NOISE = 1e-3;

export const CONTRIBUTION_KINDS = [
  'timing',
  'billChanges',
  'category',
  'purchase',
  'rest',
] as const;

/** One cause of the gap between what was spent and what was expected. Positive is above usual. */
export interface Contribution {
  kind: (typeof CONTRIBUTION_KINDS)[number];
  category: Category | null;
  /** The purchase's merchant, or the bill that weighs most. */
  name: string | null;
  amount: Money;
  /** What was spent on it this month. At zero, the transactions are earlier ones that show what is usual. */
  spent: Money;
  transactionIds: string[];
}

type Exact = Omit<Contribution, 'amount' | 'spent' | 'transactionIds'> & {
  amount: number;
  rows: readonly Transaction[];
};

/** Causes that add up to spent − expected, to the minor unit, from furthest above usual to furthest below. */
export function breakdownOf(
  reading: RatedReading,
  parts: UsualParts,
): Contribution[] {
  const soFar = monthToDate(reading.day);
  const rows = within(reading.known.spending, soFar);
  const exact = [
    ...billCauses(reading, parts, rows.filter(parts.billOf)),
    ...everydayCauses(
      reading,
      parts,
      rows.filter((row) => !parts.billOf(row)),
    ),
  ].sort((a, b) => b.amount - a.amount || (keyOf(a) < keyOf(b) ? -1 : 1));
  const amounts = apportion(
    exact.map(({ amount }) => amount),
    money(reading.spent - reading.pace.expected),
  );
  return exact
    .map(({ rows: evidence, ...cause }, index) => ({
      ...cause,
      amount: amounts[index] as Money,
      spent: total(evidence.filter(({ date }) => date >= soFar.from)),
      transactionIds: evidence.map(({ id }) => id),
    }))
    .filter(({ amount }) => amount !== 0);
}

/** Folds the smallest causes into one last row. The sum is unchanged. */
export function shorten(causes: readonly Contribution[]): Contribution[] {
  if (causes.length <= SHOWN_ROWS + 1) return [...causes];
  const small = [...causes]
    .filter(({ category }) => category !== null)
    .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount))
    .slice(SHOWN_ROWS - causes.length);
  const own = small.filter(({ spent }) => spent > 0);
  const rest: Contribution = {
    kind: 'rest',
    category: null,
    name: null,
    amount: total(small),
    spent: sumMoney(own.map(({ spent }) => spent)),
    transactionIds: [
      ...new Set((own[0] ? own : small).flatMap((c) => c.transactionIds)),
    ],
  };
  return [...causes.filter((cause) => !small.includes(cause)), rest];
}

function keyOf({ kind, category, name }: Exact): string {
  return `${kind} ${category} ${name}`;
}

function billCauses(
  { day, outlook }: RatedReading,
  parts: UsualParts,
  paid: readonly Transaction[],
): Exact[] {
  const share = monthShare(day);
  const paidTo = groupBy(paid, parts.billOf);
  const bills = outlook.bills.map((bill) => {
    const rows = paidTo.get(bill) ?? [];
    const due = outlook.due.filter((one) => one.bill === bill);
    const whole = total(rows) + total(due);
    return {
      name: bill.name,
      rows,
      timing: total(rows) - whole * share,
      billChanges: (whole - (parts.bills.get(bill) ?? 0)) * share,
      // A bill that is only due, or has ended, is shown by its latest charge.
      latest: through(bill.charges, day).slice(-1),
    };
  });
  return (['timing', 'billChanges'] as const).map((kind) => {
    const amount = bills.reduce((sum, bill) => sum + bill[kind], 0);
    const moved = bills
      .filter((bill) => Math.abs(bill[kind]) > FLOAT_NOISE)
      .sort(
        (a, b) =>
          Math.sign(amount) * (b[kind] - a[kind]) || (a.name < b.name ? -1 : 1),
      );
    return {
      kind,
      category: null,
      name: moved[0]?.name ?? null,
      amount,
      rows: moved.flatMap(({ rows, latest }) => (rows[0] ? rows : latest)),
    };
  });
}

function everydayCauses(
  { day, usual }: RatedReading,
  parts: UsualParts,
  rows: readonly Transaction[],
): Exact[] {
  const isLarge = (row: Transaction): boolean =>
    row.amount > usual.average * OWN_ROW_SHARE;
  const spent = groupBy(
    rows.filter((row) => !isLarge(row)),
    categoryOf,
  );
  const usually = groupBy(parts.everydayRows, categoryOf);
  const categories = new Set([...spent.keys(), ...usually.keys()]);
  return [
    ...rows.filter(isLarge).map((row): Exact => ({
      kind: 'purchase',
      category: categoryOf(row),
      name: nameOf(row),
      amount: row.amount,
      rows: [row],
    })),
    ...[...categories].map((category): Exact => ({
      kind: 'category',
      category,
      name: null,
      amount:
        total(spent.get(category) ?? []) -
        (parts.categories.get(category) ?? 0) * monthShare(day),
      // With nothing spent yet, the evidence is what was usually spent.
      rows: spent.get(category) ?? usually.get(category) ?? [],
    })),
  ];
}

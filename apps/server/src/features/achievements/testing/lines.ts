import {
  addMonths,
  dayInMonth,
  type Day,
  type Month,
} from '@finance-habit/core/calendar';

export type AccountName = 'checking' | 'second' | 'savings' | 'card' | 'euros';

/** A bank's row, in dollars. Positive is money out. */
export interface Line {
  date: Day;
  amount: number;
  description: string;
  account: AccountName;
  pending?: boolean;
}

export function line(
  date: Day,
  amount: number,
  description: string,
  account: AccountName = 'checking',
): Line {
  return { date, amount, description, account };
}

export interface Plan {
  pay?: number;
  groceries?: number;
  dining?: number;
  /** Further rows, by day of the month. */
  more?: [
    day: number,
    amount: number,
    description: string,
    account?: AccountName,
  ][];
}

const WEEKS = [5, 12, 19, 26];

/** One month for each plan, from January 2025. Left alone, a month earns 2,000 and spends 2,000. */
export function months(...plans: Plan[]): Line[] {
  return plans.flatMap((plan, index) =>
    monthOf(addMonths('2025-01', index), plan),
  );
}

export function repeat(count: number, plan: Plan = {}): Plan[] {
  return Array.from({ length: count }, () => plan);
}

function monthOf(month: Month, plan: Plan): Line[] {
  const { pay = 2000, groceries = 600, dining = 400, more = [] } = plan;
  const rows: NonNullable<Plan['more']> = [
    [1, -pay, 'NORTHWIND PAYROLL'],
    [1, 1000, 'OAKFIELD RENT'],
    ...more,
  ];
  for (const day of WEEKS) {
    rows.push([day, groceries / 4, 'FERNLEAF SUPERMARKET']);
    rows.push([day + 1, dining / 4, 'JUNIPER RESTAURANT']);
  }
  return rows
    .filter(([, amount]) => amount !== 0)
    .map(([day, ...rest]) => line(dayInMonth(month, day), ...rest));
}

/** Both legs of a move between two linked accounts. */
export function move(
  day: number,
  amount: number,
  to: 'savings' | 'card',
): NonNullable<Plan['more']> {
  const [out, back] =
    to === 'card'
      ? ['CREDIT CARD PAYMENT', 'PAYMENT THANK YOU']
      : ['TRANSFER TO SAVINGS', 'TRANSFER FROM CHECKING'];
  return [
    [day, amount, out],
    [day, -amount, back, to],
  ];
}

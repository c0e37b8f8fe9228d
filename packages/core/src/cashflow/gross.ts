import { money, total, type Money } from '../money';

/** Both are positive. Unlike income and spend they count every row, so they explain a balance. */
export interface Gross {
  moneyIn: Money;
  moneyOut: Money;
}

/** `rows` must share one currency. */
export function grossOf(rows: readonly { amount: Money }[]): Gross {
  return {
    moneyIn: money(-total(rows.filter((row) => row.amount < 0))),
    moneyOut: total(rows.filter((row) => row.amount > 0)),
  };
}

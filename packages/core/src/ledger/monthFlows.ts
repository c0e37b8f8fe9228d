import { monthToDate, type Day } from '../calendar';
import { flowsOf, groupBy, within, type Flows } from './rows';
import type { Transaction } from './transaction';

export interface MonthFlows extends Flows {
  otherCurrencies: (Flows & { currency: string })[];
}

/** The month up to `asOf`. `rows` are sorted by date, and in any currency. */
export function monthFlows(
  rows: readonly Transaction[],
  asOf: Day,
  currency: string,
): MonthFlows {
  const soFar = within(rows, monthToDate(asOf));
  const byCurrency = groupBy(soFar, (row) => row.currency);
  return {
    ...flowsOf(byCurrency.get(currency) ?? []),
    otherCurrencies: [...byCurrency]
      .filter(([code]) => code !== currency)
      .map(([code, own]) => ({ currency: code, ...flowsOf(own) })),
  };
}

import { eachDay, weekdayOf, type Day } from '@finance-habit/core/calendar';

/** One account's export for any days, with a running balance: pay on the 25th, rent on the 1st, and a shop a day. */
export function statementFor(
  from: Day,
  to: Day,
  extras: Record<Day, [description: string, amount: number]> = {},
): string {
  let balance = 5_000;
  const lines = ['Date,Description,Amount,Currency,Balance'];
  for (const day of eachDay({ from: '2026-01-01', to })) {
    const rows: [string, number][] = [['FERNLEAF GROCER', 20 + weekdayOf(day)]];
    if (day.endsWith('-01')) rows.push(['RENT HILLSIDE LETTINGS', 900]);
    if (day.endsWith('-25')) rows.push(['PAYROLL NORTHWIND', -2_400]);
    if (extras[day]) rows.push(extras[day]);
    for (const [description, amount] of rows) {
      balance -= amount;
      if (day < from) continue;
      lines.push(
        `${day},${description},${(-amount).toFixed(2)},USD,${balance.toFixed(2)}`,
      );
    }
  }
  return `${lines.join('\n')}\n`;
}

/** Its dates can be read either way round. */
export const AMBIGUOUS_STATEMENT =
  'Date,Details,Amount\n03/04/2026,CORNER BAKERY,-4.50\n04/05/2026,CORNER BAKERY,-6.20\n';

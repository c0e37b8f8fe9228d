export const cashflow = {
  title: 'Cash flow',
  period: (weeks: number) => `${weeks} weeks`,
  allAccounts: 'All accounts',
  flows: { in: 'Money in', out: 'Money out', any: 'Money in and out' },
  weekly: 'In and out each week',
  weeks: 'Week by week',
  inAndOut: (moneyIn: string, moneyOut: string) =>
    `In ${moneyIn} · Out ${moneyOut}`,
  noData: 'No data',
  partial: 'Some days missing',
  balance: 'Running balance',
  change: 'Running change',
  noBalance: (accounts: string) =>
    `The balance of ${accounts} is not known for these weeks, so this shows the change since the first.`,
  partBalance: (accounts: string) =>
    `The line stops where the statements of ${accounts} do.`,
  net: 'Net change',
  startedAt: (amount: string) => `Started at ${amount}`,
  countsEverything:
    'Unlike income and spend, cash flow counts transfers and excluded transactions, so it adds up to your balance.',
  internal:
    'Moves between your own accounts are left out when they cancel within a week.',
  pending: 'Pending transactions are included.',
  otherCurrencies: (currency: string) =>
    `These figures are in ${currency}. Choose an account to see another currency.`,
};

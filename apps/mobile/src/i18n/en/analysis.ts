const earlierMonths = (count: number): string =>
  count === 1 ? 'the last full month' : `the last ${count} full months`;

export const analysis = {
  title: 'Analysis',
  missingDays: 'Some days of this month are missing, so totals may be low.',
  tooNew: (accounts: string) =>
    `Too new to compare, so left out of drift and averages: ${accounts}.`,
  drivers: 'Top drivers',
  ledBy: (merchant: string) => `led by ${merchant}`,
  noSpending: 'No spending in this month so far.',
  drift: 'Merchant drift',
  driftDays: (days: string) =>
    `${days}, against your monthly average before that.`,
  noDrift:
    'Nothing is creeping up. A merchant shows here when 30 days cost at least a quarter more than its earlier average, which takes two months of history.',
  billingTiming: 'Billing timing',
  recent: '30 days',
  priorNote: (average: string) =>
    `These average ${average} for each 30 days that your data covers.`,
  versus: 'Against your average',
  sameDays: (months: number) =>
    `Compared with the same days of ${earlierMonths(months)}.`,
  noAverage: 'Your average appears after one full month.',
  spent: 'Spent',
  average: 'Average',
  averageNote: (months: number, average: string) =>
    `The same days of ${earlierMonths(months)}. They average ${average} a month.`,
  trend: 'Trend',
  months: (count: number) => `${count} months`,
  allSpending: 'All spending',
  partMonth: 'Part of the month',
  noData: 'No data',
  moneyFlow: 'Money flow',
  views: { merchant: 'By merchant', account: 'By account' },
  noMerchant: 'No merchant named',
  payments: (count: number) =>
    count === 1 ? '1 payment' : `${count} payments`,
};

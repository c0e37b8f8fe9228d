export const home = {
  syncing: 'Syncing your transactions',
  month: {
    through: (day: string) => `Month to ${day}.`,
    beforePay: (day: string) => `Pay is due ${day}.`,
    payUnseen: (day: string) => `Without the pay of ${day}.`,
    low: (amount: string) => `Low before payday: ${amount}.`,
    notes: {
      income:
        'Money in, without refunds, loans or moves between your accounts.',
      spending:
        'Money out, pending too, without transfers or anything set aside.',
      refunds:
        'Money back for purchases. It counts in net, and is not taken off what you spent.',
      counted: 'Income and refunds, less what you spent.',
    },
    income: 'Income',
    spending: 'Spent',
    refunds: 'Refunds',
    counted: 'Net',
    spentIn: (currency: string) => `Spent in ${currency}`,
    omitted: (currency: string) =>
      `These figures are in ${currency}. Other currencies are left out, never converted.`,
  },
  accounts: { title: 'Accounts', manage: 'Manage', link: 'Link an account' },
  recent: 'Recent transactions',
  explore: 'Explore',
  places: {
    CashFlow: 'Cash flow',
    Analysis: 'Analysis',
    Planning: 'Planning',
    WhatIf: 'What-if',
    Games: 'Games',
    Personality: 'Personality',
  },
};

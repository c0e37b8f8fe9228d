export const home = {
  syncing: 'Syncing your transactions',
  month: {
    soFar: (month: string) => `${month} so far`,
    through: (day: string) => `Month to ${day}`,
    cashFlow: 'Cash flow',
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
    Goals: 'Goals',
    Habits: 'Habits',
    Achievements: 'Achievements',
    CashFlow: 'Cash flow',
    Analysis: 'Analysis',
    Planning: 'Planning',
    WhatIf: 'What-if',
    Games: 'Games',
    Personality: 'Personality',
  },
};

export const transactions = {
  search: 'Search transactions',
  count: (count: number, shown: string) =>
    count === 1 ? '1 transaction' : `${shown} transactions`,
  loadingOlder: 'loading older ones',
  missing: (month: string) => `${month} and earlier need a connection`,
  totals: {
    spend: 'Spent',
    income: 'Income',
    refunds: 'Refunds',
    moneyIn: 'Money in',
    moneyOut: 'Money out',
  },
  filters: {
    periods: {
      all: 'All time',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      last90: 'Last 90 days',
    },
    dates: 'Choose dates',
    account: 'Account',
    clear: 'Clear',
  },
  noResults: {
    title: 'No transactions match',
    body: 'Try a merchant, a category or an amount, or a longer period.',
    clear: 'Clear search and filters',
  },
  noEvidence: {
    title: 'No transactions here',
    gone: 'There were none, or they have since been changed or removed.',
    offline: 'Older transactions will show when you are back online.',
  },
  detail: {
    title: 'Transaction',
    always: 'Always for this merchant',
    alwaysHint: (merchant: string) => `Past and future ones at ${merchant}`,
    automatic: 'Use the automatic category',
    likeTheRest: (category: string) => `Use ${category}, like the others`,
    oneOff: 'One-off',
    oneOffHint:
      'Out of your usual month and the compass. Cash flow and goals still count it',
    note: 'Note',
    addNote: 'Add a note',
    noteHint: 'Search finds it, and exports include it.',
    transfer: 'Transfer',
    transferHint: 'Between your own accounts, so not spending or income',
    exclude: 'Exclude',
    excludeHint: 'Leave it out of totals, the compass and habits',
    account: 'Account',
    bankText: 'On your statement',
    allAt: (merchant: string) => `Everything at ${merchant}`,
    otherLeg: 'The other side of this transfer',
    unusual: {
      large: 'More than three times what you usually pay here.',
      newMerchant: 'A large first payment to this merchant.',
    },
    refund: {
      refund: 'This purchase was refunded',
      purchase: 'The purchase that this refunds',
      counted:
        'The purchase counts as spending, and the refund is shown beside it.',
      excluded:
        'The purchase and its refund are set aside, out of your totals.',
      exclude: 'Set both aside',
      include: 'Count them again',
    },
    gone: {
      title: 'This transaction is no longer here',
      body: 'It may have been a hold that the bank released, or its account was removed.',
    },
  },
  aside: { oneOff: 'One-off', returned: 'Returned' },
  merchant: {
    title: 'Merchant',
    covers:
      'These cover past and future transactions, apart from any that you changed one by one.',
    out: 'Money out',
    in: 'Money in',
    automatic: 'Automatic',
    rename: 'Rename merchant',
    name: 'Name',
    nameHint: (found: string) =>
      `Used everywhere, past and future. Leave it empty to go back to “${found}”.`,
    renamedFrom: (found: string) => `Renamed from ${found}`,
  },
};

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
        'The purchase still counts as spending. Excluding it leaves the refund out too.',
      partial:
        'Only part came back. Excluding leaves out the whole purchase and the refund.',
      excluded: 'The purchase and its refund are left out of your totals.',
      exclude: 'Exclude this returned purchase',
      include: 'Count them again',
    },
    gone: {
      title: 'This transaction is no longer here',
      body: 'It may have been a hold that the bank released, or its account was removed.',
    },
  },
  review: {
    title: 'Sort merchants',
    prompt: 'Sort merchants',
    intro: (count: number) =>
      count === 1
        ? 'One merchant has no category yet. One tap sorts its past and future payments.'
        : `${count} merchants have no category yet. The largest come first, and one tap sorts past and future payments.`,
    more: 'Show more',
    sorted: (merchant: string, category: string) =>
      `${merchant} is now ${category}`,
    finished: {
      title: 'Everything is sorted',
      body: 'Any merchant that we cannot place will appear here.',
    },
  },
};

export const checkUp = {
  title: 'Check-up',
  sort: 'Sort merchants',
  intro:
    'A statement doesn’t say what each payment is. One tap each, and your figures will be right.',
  position: (number: number, of: number) => `Question ${number} of ${of}`,
  left: (count: number, shown: string) =>
    count === 1 ? 'The last one' : `${shown} left, largest first`,
  paid: (amount: string, count: number) =>
    count === 1 ? `${amount} paid` : `${amount} in ${count} payments`,
  received: (amount: string, count: number) =>
    count === 1
      ? `${amount} received`
      : `${amount} received in ${count} payments`,
  seeAll: (count: number) =>
    count === 1 ? 'See the transaction' : `See all ${count}`,
  whatIsIt: 'What is this?',
  whatIs: (payee: string) => `What is ${payee}?`,
  guesses: {
    own: 'This looks like money moving between accounts of your own.',
    investing: 'Round sums like these are often saving or investing.',
    payout: 'It could be income, or money back from an investment.',
    oneOff: 'This is far larger than your usual transactions.',
    passing: 'A very large sum, and most of it left again within days.',
    housing: 'The same large amount every month is often rent or a mortgage.',
    bill: 'About the same amount every month looks like a bill.',
    pay: 'It comes in regularly, so it looks like income.',
    sideIncome: 'It comes in most months, so it looks like income or expenses.',
    person: 'This looks like a person’s name.',
    receipt: 'We can’t tell where this money came from.',
    large: 'A large payment to a name that we don’t recognise.',
    purchase: 'We don’t recognise this name.',
  },
  labels: {
    transfer: 'My own account',
    investing: 'Saving or investing',
    oneOff: 'A one-off',
  },
  somethingElse: 'Something else',
  notSure: 'Not sure',
  notNow: 'Not now',
  previous: 'Go back',
  skip: 'Skip all',
  changed: {
    moved: (is: string, was: string) => `Your usual month is ${is}, not ${was}`,
    same: (is: string) => `Your usual month is ${is}`,
    learning: 'Your usual month shows after 30 days of transactions',
    answered:
      'You can change any answer from Transactions, under Sort merchants.',
    unanswered: 'If a payment could change the picture, we’ll ask you on Home.',
  },
  others: {
    title: 'Do you spend from another account or card?',
    body: 'The compass only sees what you add. With every account that you spend from, it sees the whole month.',
    card: 'You pay off a card that isn’t here. Until you add it, those payments stand in for what you bought with it.',
    add: 'Add another account',
    no: 'No, that’s all',
  },
  due: {
    title: 'Check what your largest payments are',
    body: 'Five taps at most. Until then, your figures may count money that you didn’t spend.',
    start: 'Start the check-up',
  },
  stakes: {
    dial: 'Your answer could change where the compass points.',
    usualMonth: 'Your answer could change the figures behind your compass.',
    goal: 'Your answer could change whether a goal is on pace.',
  },
  waiting: 'Answer saved. The compass will follow when you are back online.',
  aside: {
    title: 'Set aside this month',
    received: (amount: string) => `${amount} received`,
    note: 'These are not in the compass or your usual month. Open one to count it again.',
  },
  finished: {
    title: 'Nothing left to sort',
    body: 'Any merchant that we cannot place will appear here.',
  },
  answers: {
    title: 'Your answers',
    payees: 'Merchants and payees',
    single: 'One-offs and single payments',
    none: {
      title: 'No answers yet',
      body: 'What you tell us about a merchant, and every one-off, will be listed here.',
    },
  },
};

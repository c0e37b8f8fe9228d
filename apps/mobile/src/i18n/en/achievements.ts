export const achievements = {
  title: 'Achievements',
  badge: 'Badge',
  earnedOf: (earned: number, total: number) => `${earned} of ${total} earned`,
  promise: 'Each one is earned from your transactions, and is yours for good.',
  nearest: 'Within reach',
  latest: 'Latest',
  grid: 'Badges',
  timeline: 'Timeline',
  moments: 'Moments',
  inapplicable: 'Not in your total',
  inapplicableNote:
    'Your accounts give no way to earn these now. They join the total if that changes.',
  locked: 'Locked',
  along: (share: string) => `${share} there`,
  waiting: 'Waiting',
  whyWaiting: 'Why this is waiting',
  earnedOn: (day: string) => `Earned ${day}`,
  couldArrive: (day: string) => `It could be yours on ${day}`,
  progress: 'Progress',
  rule: 'The rule',
  proof: 'The proof',
  proofNote: (accounts: string) =>
    `As it stood when it was earned, from ${accounts}.`,
  proofUnlinked:
    'Its transactions went when their account was removed. The badge stays yours.',
  transactions: 'Transactions',
  largest: (shown: number, all: number) => `The ${shown} largest of ${all}.`,
  wholePeriod: 'See every transaction in this period',
  gone: 'This badge is not available',
  actions: {
    link: 'Open linked accounts',
    goal: 'Open goals',
    habit: 'Open habits',
    insights: 'Open insights',
  },
  empty: {
    title: 'Your history may have earned some already',
    body: 'Link an account and we will look back through it, dating each badge to the day you earned it.',
  },
  start: {
    title: 'Where you start',
    waiting:
      'Once your check-up is done, we look back through your history for the badges it has earned.',
    finish: 'Finish the check-up',
    earned: (count: number) => `${count} badges already`,
    fromUsual: (amount: string) =>
      `Your usual month is ${amount}. We measure your progress from here.`,
    fromHere: 'We measure your progress from here.',
    see: 'See your progress',
  },
  milestones: {
    title: 'Milestones',
    one: 'Milestone',
    none: 'End a month on track, beat a personal best or put money away, and it shows here.',
    gone: 'Your transactions no longer show this milestone',
  },
  since: {
    title: 'Since you joined',
    usual: 'Usual month',
    before: 'A month then',
    lately: 'A month now',
    tooSoon: 'After your next full month, this shows what has changed.',
    otherAccounts:
      'The two come from different accounts, so they are not like for like.',
    same: 'You spend about the same as you did.',
    less: (amount: string) => `You spend ${amount} less a month.`,
    more: (amount: string) => `You spend ${amount} more a month.`,
    putAway: (amount: string) => `You have put away ${amount}.`,
    takenOut: (amount: string) =>
      `You have taken ${amount} more out of savings than you put in.`,
    reached: (names: string[]) =>
      `You reached ${names.map((name) => `“${name}”`).join(', ')}.`,
    changes: 'What changed most',
    fromTo: (from: string, to: string) => `From ${from} to ${to} a month`,
  },
  tokenGoal: {
    title: 'Too small for a badge',
    save: 'It still counts for your score. Badges start at a tenth of your usual month.',
    reduce: 'It still counts for your score. Badges start at a cut of 5%.',
  },
  unlock: {
    one: 'Badge unlocked',
    several: (count: number) => `${count} badges unlocked`,
    history: (count: number) => `Your history earned ${count} more`,
    seeProof: 'See the proof',
    seeAll: 'See your badges',
    later: 'Not now',
  },
  share: {
    open: 'Share',
    title: 'Share this badge',
    privacy:
      'Only this picture is shared. It shows no amounts, accounts or names.',
    picture: 'Share picture',
    copy: 'Copy as text',
    copied: 'Copied',
    failed: 'The picture couldn’t be shared. You can still copy the text.',
    message: (name: string, claim: string, app: string) =>
      `I earned “${name}” in ${app}. ${claim}`,
  },
};

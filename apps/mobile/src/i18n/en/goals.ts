import type { GoalProblem, GoalStatus } from '@finance-habit/core/goals';

const statuses: Record<GoalStatus, string> = {
  measuring: 'Measuring',
  onPace: 'On pace',
  behind: 'Behind',
  achieved: 'Achieved',
  overdue: 'Overdue',
  closed: 'Closed',
  stale: 'Needs data',
  resting: 'Resting',
};

const problems: Record<GoalProblem, string> = {
  nameMissing: 'Give the goal a name.',
  nameTooLong: 'Choose a shorter name.',
  categoryMissing: 'Choose a category.',
  noBaseline:
    'No full month shows spending here yet, so there is nothing to compare with.',
  amountInvalid: 'Enter an amount above zero, such as 1200 or 49.50.',
  amountNotBelowBaseline:
    'Choose a monthly level below what you usually spend.',
  dateInvalid: 'Choose a date.',
  dateNotFuture: 'Choose a date after today.',
  dateBeforeMonthEnd:
    'Choose the end of this month or later: a whole month decides this goal.',
  dateTooFar: 'Choose a nearer date.',
};

export const goals = {
  title: 'Goals',
  detail: 'Goal',
  add: 'New goal',
  edit: 'Edit goal',
  first: {
    title: 'Set a goal',
    intro:
      'We measure it from your transactions and tell you which change brings it closest. You enter nothing by hand.',
    skip: 'Skip for now',
  },
  empty: {
    title: 'What are you working toward?',
    body: 'Save an amount, or bring a category down. We suggest a target from your own months and track it for you.',
    action: 'Set a goal',
  },
  gone: 'This goal no longer exists',
  finished: 'Finished',
  summary: {
    caption: 'Saved toward your goals',
    needs: (monthly: string) => `Together they need ${monthly} a month.`,
  },
  statuses,
  saved: (amount: string, target: string) => `${amount} of ${target}`,
  spent: (amount: string, target: string) =>
    `${amount} in 30 days, aiming for ${target}`,
  by: (day: string) => `By ${day}`,
  progress: (name: string) => `Progress of ${name}`,
  lines: {
    arrives: (month: string) => `At your usual rate you arrive in ${month}.`,
    needs: (monthly: string) => `It needs ${monthly} a month from here.`,
    behind: (gap: string) =>
      `${gap} short of what it needed by your last payday.`,
    shortfall: (amount: string) =>
      `${amount} more has gone out than come in since you set it.`,
    over: (gap: string) => `${gap} over the plan for now.`,
    under: (gap: string) => `${gap} under the plan for now.`,
    firstPayday: 'Its pace shows after a week of data and your next payday.',
    firstWeek: 'Its pace shows after a week of data.',
    unlinked: 'Link an account and measuring starts.',
    unsent: 'Its plan appears once it has been sent.',
    reached: (day: string) => `You got there on ${day}.`,
    unsettled: (day: string) =>
      `Its date has passed, but your data ends on ${day}. Update it to see how the goal ended.`,
    overdue: 'Its date has passed. Extend it or close it.',
    closed: 'It is no longer measured.',
    stale: 'Your data is out of date, so its pace is not judged.',
    resting: (currency: string) =>
      `It is in ${currency}, and rests while your main currency is another.`,
  },
  figures: {
    saved: 'Saved',
    target: 'Target',
    last30: 'Last 30 days',
    final30: 'Its final 30 days',
    monthlyTarget: 'Monthly target',
    baseline: 'Usual before',
    monthlyNeed: 'Monthly need',
    deadline: 'Target date',
  },
  methods: {
    savings:
      'Counts what you put into savings and investments, less what you take out. Its pace is judged at each payday.',
    leftOver:
      'Savings and investments count on the day. Anything else that you did not spend is added at each payday.',
    reduce: 'The last full month before the target date decides it.',
  },
  chart: {
    title: 'Progress',
    label: (name: string) => `${name} against its plan`,
    plan: 'Plan',
    projected: 'At your usual rate',
  },
  cards: 'Advice',
  plan: {
    title: 'Your plan',
    verdicts: {
      enough: 'No change needed',
      closes: 'Closes the gap',
      short: 'Falls short',
    },
    learning: 'Its steps appear once a full month of transactions is in.',
    days: (days: number) =>
      days >= 14
        ? `${Math.round(days / 7)} weeks closer`
        : `${days} ${days === 1 ? 'day' : 'days'} closer`,
    monthly: (amount: string) => `+${amount} a month`,
    start: 'Start',
    startAll: 'Start the whole plan',
    started: 'Started. We report back in about a month.',
    change: 'Change',
    why: 'Why?',
    swap: 'Swap for another step',
    swapNote: 'It leaves this plan, with its habit or reminder',
    essential: 'This is essential',
    essentialNote: 'Never suggest cutting it',
    swapped: 'The plan has been redrawn',
    works: 'With these steps, this would work:',
    takeDate: (day: string) => `Move the date to ${day}`,
    takeAmount: (amount: string) => `Aim for ${amount} instead`,
    putAway: 'Put away so far',
    spentLess: 'Spent less so far',
    spentMore: 'Spent more so far',
  },
  sources: {
    putAway: 'Put away',
    leftOver: 'Not spent',
    save: 'Where the progress came from',
    reduce: 'Where the last 30 days went',
    reduceEnded: 'Where its final 30 days went',
    shared:
      'A goal counts only from the day you set it, and shares what is saved with any other saving goal.',
  },
  history: {
    title: 'How earlier advice turned out',
    results: {
      clearChange: 'Clear change',
      lower: 'Lower',
      backToUsual: 'About usual',
      noChange: 'No change yet',
      moved: 'Moved',
      notMoved: 'Not moved yet',
    },
  },
  actions: {
    extend: 'Extend',
    close: 'Close goal',
    closed: 'Goal closed',
    reopen: 'Reopen goal',
    update: 'Update your data',
    delete: 'Delete goal',
    deleteTitle: (name: string) => `Delete ${name}?`,
    deleteBody:
      'Its cards and reminders go with it. Your habits, badges and transactions stay.',
  },
  form: {
    type: 'I want to',
    types: { save: 'Save an amount', reduce: 'Spend less' },
    name: 'Name',
    saveName: 'Rainy-day fund',
    reduceName: (category: string) => `Less on ${category.toLowerCase()}`,
    amount: 'Target amount',
    monthly: 'Monthly target',
    usually: (amount: string) => `You usually spend ${amount} a month.`,
    date: 'Target date',
    create: 'Set goal',
    problems,
  },
  realism: {
    verdicts: {
      realistic: 'Looks realistic',
      stretch: 'A stretch',
      beyond: 'More than your recent months allow',
    },
    needs: (needed: string) => `It needs ${needed} a month.`,
    leaves: (usual: string | null, best: string) =>
      `A usual month leaves you ${usual ?? 'nothing'}, and your best left ${best}.`,
    leavesNothing: 'Your recent months left nothing over.',
    planFinds: 'Its plan finds the rest.',
    afterOthers: 'That is after your other goals.',
    met: (met: number, months: number) =>
      `You stayed within it in ${met} of your last ${months} months.`,
    lowest: (lowest: string, months: number) =>
      `The lowest of your last ${months} months was ${lowest}.`,
    takeDate: (day: string) => `Use ${day}`,
    takeAmount: (amount: string) => `Use ${amount}`,
    unknown:
      'After two full months of data we can say whether a target is realistic.',
  },
};

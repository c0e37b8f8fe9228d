function period(months: number): string {
  if (months === 0) return 'your days so far';
  return months === 1
    ? 'your last full month'
    : `your last ${months} full months`;
}

export const whatif = {
  title: 'What-if',
  scopes: { category: 'Category', merchant: 'Merchant' },
  target: 'Change spending on',
  modes: { changePct: 'Percentage', weeklyAmount: 'Weekly amount' },
  directions: { less: 'Spend less', more: 'Spend more' },
  eachWeek: 'By this much each week',
  chooseTarget: 'Choose something that you usually spend on.',
  problems: {
    changePct: 'Move the slider to choose a change.',
    weeklyAmount: 'Enter an amount above 0.',
  },
  noChange: 'No change',
  less: (size: string) => `${size} less`,
  more: (size: string) => `${size} more`,
  perMonth: (amount: string) => `${amount} a month`,
  perWeek: (amount: string) => `${amount} a week`,
  fromTo: (before: string, after: string) => `from ${before} to ${after}`,
  month: 'Month spend',
  week: 'Week spend',
  basedOn: (months: number) => `Based on ${period(months)}`,
  averageNote: (months: number, average: string) =>
    `Over ${period(months)}, these average ${average} a month.`,
  rest: (month: string) => `The rest of ${month}`,
  fromNow: (change: string, day: string) =>
    `After ${day}, you would spend ${change} this month.`,
  nothingLeft: 'This would change nothing in what is left of this month.',
  finish: 'Likely finish',
  compass: 'Compass at month end',
  noCompass:
    'The effect on your compass shows once it has a state and recent data for this month.',
  goals: 'Your goals',
  openGoals: 'Open',
  noGoals:
    'No open goal would be affected. Set one to see how much sooner it arrives.',
  staleGoals: 'Update your data to see what this does for your goals.',
  goalAim: (name: string, target: string) => `${name} · aim ${target}`,
  savedBy: (day: string) => `Saved by ${day}`,
  monthlyLevel: 'Spent in 30 days',
  arrival: 'Arrives',
  noArrival: 'Not in sight',
  assumesSaved: 'Assumes the difference goes to, or comes from, your savings.',
  save: 'Save scenario',
  saved: 'Saved',
  savedNow: 'Scenario saved',
  savedList: 'Saved scenarios',
  showing: (scenario: string) => `Showing ${scenario}`,
  deleted: 'Scenario deleted',
  noSpending: 'No usual spending to compare',
  learning: {
    title: 'Learning your patterns',
    body: 'What-if needs a month of spending to know what is usual for you.',
  },
};

import {
  MAX_HABIT_COUNT,
  type HabitPeriod,
  type HabitProblem,
} from '@finance-habit/core/habits';

const NOW = { day: 'today', week: 'this week' };

const problems: Record<HabitProblem, string> = {
  nameMissing: 'Give the habit a name.',
  nameTooLong: 'Use a shorter name.',
  categoryMissing: 'Choose a category.',
  merchantMissing: 'Choose a merchant.',
  countInvalid: `Enter a whole number from 0 to ${MAX_HABIT_COUNT}.`,
  amountInvalid: 'Enter an amount, such as 40 or 12.50.',
};

export const habits = {
  title: 'Habits',
  streaks: 'Streaks',
  intro:
    'Pick a limit and your transactions keep the streak for you. There is nothing to tick off.',
  start: 'Start a habit',
  startHint: 'Each streak day adds to your score',
  custom: 'Your own rule',
  customHint: 'Any category or merchant, by count or amount',
  templates: {
    cookAtHome: 'Cook at home',
    fewerMealsOut: 'Fewer meals out',
    brewAtHome: 'Brew at home',
    shopLess: 'Shop less often',
  },

  purchases: (count: number) =>
    count === 1 ? '1 purchase' : `${count} purchases`,
  rule: (subject: string, most: string, period: HabitPeriod) =>
    `${subject}: at most ${most} a ${period}`,
  ruleOfNone: (subject: string, period: HabitPeriod) =>
    `${subject}: no purchases all ${period}`,
  length: {
    day: (days: number) => (days === 1 ? '1 day' : `${days} days`),
    week: (weeks: number) => (weeks === 1 ? '1 week' : `${weeks} weeks`),
  },
  current: 'Current streak',
  best: 'Best streak',
  outcomes: { kept: 'kept', broken: 'over', waiting: 'waiting for data' },
  startsOn: (day: string) => `Starts on Monday, ${day}`,
  waiting: 'Waiting for data',
  otherCurrency: 'Your main currency changed. Edit the limit to carry on.',
  nothingYet: { day: 'Nothing so far today', week: 'Nothing so far this week' },
  within: (used: string, period: HabitPeriod) =>
    `${used} so far ${NOW[period]}`,
  over: (used: string, period: HabitPeriod) =>
    `Over the limit: ${used} ${NOW[period]}`,
  lastBreach: (when: string) => `Last over the limit: ${when}`,
  corrected: 'This streak was recounted',
  purchaseAdded:
    'A purchase that arrived late or was edited went over an earlier limit.',
  purchaseRemoved: 'A purchase that had broken it no longer counts.',

  create: 'New habit',
  edit: 'Edit habit',
  editNamed: (name: string) => `Edit ${name}`,
  begin: 'Start habit',
  name: 'Name',
  namePlaceholder: 'Lunch from home',
  scope: 'Keep an eye on',
  scopes: { category: 'Category', merchant: 'Merchant' },
  noMerchants: 'Merchants appear here once an account is linked.',
  limitType: 'Limit by',
  limitTypes: { count: 'Purchases', amount: 'Amount' },
  limit: 'At most',
  limitHint: 'Exactly this much still keeps the streak.',
  period: 'Every',
  periods: { day: 'Day', week: 'Week' },
  periodHints: {
    day: 'Today counts.',
    week: 'Weeks run Monday to Sunday, from the first whole one.',
  },
  restarts: 'A new rule restarts the current streak. Your best is kept.',
  outlook: {
    broken: (broken: number, weeks: number) =>
      `You went over this in ${broken} of the last ${weeks} weeks`,
    qualifies: 'It counts towards every streak badge.',
    tooEasy:
      'You have not come near this limit in a year. It adds to your score, and earns only the 7-day badge.',
  },
  problems,
  remove: {
    action: 'Delete habit',
    title: (name: string) => `Delete ${name}?`,
    body: 'Its streak stops counting towards your score. Badges you earned stay.',
  },
};

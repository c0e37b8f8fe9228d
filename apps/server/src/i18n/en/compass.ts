import type { Category } from '@finance-habit/core/ledger';

export const compass = {
  noData: 'Your accounts do not cover that day.',
  states: {
    on_track: 'On track',
    drifting: 'Drifting',
    off_course: 'Off course',
  },
  learning: 'Learning your patterns',
  learningFor: (days: number): string =>
    days === 1
      ? 'One more day of history and your compass is ready.'
      : `${days} more days of history and your compass is ready.`,
  waiting: 'Waiting for data',
  gap: (account: string, from: string, to: string | null): string =>
    to ? `${account} from ${from} to ${to}` : `${account} on ${from}`,
  missing: (gaps: string[]): string =>
    `There is no statement for ${gaps.join(', or ')}.`,
  noUsual: 'No usual spending to compare yet',
  noUsualYet: 'The compass starts once there is a month of spending behind it.',
  question: 'One thing to check',
  dependsOnAnswer: (state: string): string =>
    `${state} on paper, but that depends on your answer.`,
  stale: 'Time to update',
  endsOn: (day: string): string => `Your data ends on ${day}.`,
  tooEarly: 'Too early to tell',
  roughUsual: 'monthly bills read high until a full month is in',

  headingFor: (forecast: string, usual: string): string =>
    `Heading for about ${forecast}, against your usual ${usual}.`,
  spare: (amount: string, goal: string): string =>
    `There is room to put about ${amount} toward ${goal}.`,
  inflated: (amount: string, name: string, month: string): string =>
    `Your usual month is high, after ${amount} to ${name} in ${month}.`,
  soFar: 'On track so far',
  billDue: (amount: string, name: string): string =>
    `But ${amount} to ${name} is still due.`,
  moreLater: (forecast: string, usual: string): string =>
    `But the month is heading for about ${forecast}, over your usual ${usual}.`,
  usualMonth: 'Heading for a usual month',
  lighterMonth: 'Heading for a lighter month',
  overUsual: (amount: string): string => `Heading about ${amount} over usual`,
  onPaper: (state: string, why: string): string => `${state} on paper: ${why}.`,

  billLeft: (name: string, day: string): string => `${name} left on ${day}`,
  purchase: (amount: string, name: string): string =>
    `${amount} went to ${name}`,
  above: (amount: string, what: string, isPast: boolean): string =>
    `${amount} more than usual ${isPast ? 'went' : 'has gone'} on ${what}`,
  below: (amount: string, what: string): string =>
    `${amount} less than usual went on ${what}`,
  plusPurchase: (first: string, amount: string, name: string): string =>
    `${first}, plus ${amount} to ${name}`,
  plusAbove: (first: string, amount: string, what: string): string =>
    `${first}, plus ${amount} extra on ${what}`,
  billsLedBy: (name: string): string => `bills, led by ${name}`,
  spentOn: {
    people: 'payments to people',
    cash: 'cash withdrawals',
    other: 'uncategorised payments',
  } as Partial<Record<Category, string>>,
  aboveOverall: 'many small things have added up',

  endings: {
    on_track: 'on track',
    drifting: 'a little over',
    off_course: 'off course',
  },
  ended: (month: string, ending: string): string => `${month} ended ${ending}`,
  likelyEnded: (month: string, ending: string): string =>
    `${month} likely ended ${ending}`,
  cameTo: (total: string, usual: string, why: string | null): string =>
    `It came to ${total}, against your usual ${usual}${why ? `: ${why}` : ''}.`,
  likelyCameTo: (total: string, usual: string): string =>
    `About ${total}, against your usual ${usual}.`,

  shortOfPayday: 'Short before payday',
  deeperThanUsual: 'Deeper overdraft ahead',
  couldFall: (low: string, day: string): string =>
    `Your balance could fall to ${low} by ${day}.`,
  moveMoney: 'Move money in if you can.',

  about: (amount: string, note: string): string => `About ${amount} ${note}.`,
  daily: {
    stay: 'a day to stay on track',
    back: 'a day to get back on track',
    finish: 'a day to finish on track',
    limit: 'a day to limit the overshoot',
    plan: 'a day to keep to your plan',
    cash: 'a day to reach payday',
    plenty: 'a day, with room to spare',
    newMonth: (month: string): string => `a day for ${month}`,
  },
  freshStart: (day: string): string => `A fresh start on ${day}.`,
};

export const recap = {
  title: 'What changed',
  none: 'No update to show',
  arrived: (count: number, written: string) =>
    count === 0
      ? 'No new transactions'
      : `${written} new ${count === 1 ? 'transaction' : 'transactions'}`,
  onlyQuietDays: 'More days are now known to be quiet.',
  spent: (amount: string) => `${amount} spent`,
  received: (amount: string) => `${amount} in`,
  finished: (month: string) => `How ${month} ended`,
  figures: {
    spent: 'Spent',
    usual: 'Usual',
    kept: 'Kept',
    short: 'Over income',
  },
  soFar: (month: string) => `${month} so far`,
  earlier: (amount: string, day: string) => `It was ${amount} on ${day}`,
  movements: 'Goals and streaks',
  goal: {
    save: {
      up: (amount: string) => `${amount} closer`,
      down: (amount: string) => `${amount} further away`,
    },
    reduce: {
      up: (amount: string) => `Up ${amount} a month`,
      down: (amount: string) => `Down ${amount} a month`,
    },
  },
  streak: (now: string, before: string) => `${now}, from ${before}`,
  unusual: 'Out of the ordinary',
};

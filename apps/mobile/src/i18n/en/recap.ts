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
  kept: (amount: string) => `You kept ${amount} of what came in.`,
  short: (amount: string) => `${amount} more went out than came in.`,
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
  streakGrew: (length: string) => `Now at ${length}`,
  streakEnded: (length: string) => `A run of ${length} ended`,
  unusual: 'Out of the ordinary',
};

export const insights = {
  card: 'Insight',
  today: 'Today’s insight',
  filters: { all: 'All', goal: 'Goals', daily: 'Daily', weekly: 'Weekly' },
  kinds: {
    change: 'Change',
    unusual: 'Unusual',
    goal: 'Goal',
    win: 'Win',
    watch: 'Watch',
    move: 'Move',
    drift: 'Trend',
  },
  followUp: 'Follow-up',
  new: 'New',
  expired: 'Out of date',
  why: 'Why?',
  latestRows: (shown: number, all: number) =>
    `The latest ${shown} of ${all} transactions`,
  whyTitle: 'Behind this card',
  markRead: 'Mark read',
  openGoal: 'Open goal',
  tryWhatIf: 'Try it in What-if',
  dismissed: 'Card dismissed',
  wrongNote:
    'Tap a transaction to change its category. The advice is then worked out again.',
  dismiss: {
    title: 'Dismiss this advice',
    note: 'A reason is optional. It changes what you are shown next.',
    plain: 'Just dismiss',
    reasons: {
      essential: { title: 'Essential', body: 'Never suggest cutting this' },
      oneOff: { title: 'One-off', body: 'This is not how I usually spend' },
      wrong: { title: 'Wrong', body: 'Let me correct the transactions' },
      later: {
        title: 'Later',
        body: 'Ask again in 14 days, if it still holds',
      },
    },
  },
  empty: {
    title: 'Nothing needs your attention',
    body: 'A card appears when there is something new, about once a week. With a goal, they also show what would bring it closer.',
    action: 'See goals',
  },
  noneFiltered: { title: 'No cards of this kind', action: 'Show all' },
  gone: {
    title: 'This card is gone',
    body: 'It was dismissed, or the transactions behind it have changed.',
  },
  reminders: {
    title: 'Reminders',
    cancel: (title: string) => `Cancel reminder: ${title}`,
    cancelled: 'Reminder cancelled',
  },
  lessons: {
    title: 'What we learned',
    intro:
      'Your answers tune the advice. Reset any of them: cards that you dismissed stay dismissed.',
    reset: 'Reset',
    resetAll: 'Reset everything',
    confirmTitle: 'Reset everything learned?',
    confirmBody:
      'Advice is ranked as it was on your first day, including what you marked essential.',
    emptyTitle: 'Nothing learned yet',
    emptyBody:
      'Act on a piece of advice and we show more like it. Dismiss one and we show less.',
    emptyAction: 'Back to insights',
  },
};

import type { SeriesRecord } from '@finance-habit/contract';

const cadences = {
  weekly: 'Every week',
  fortnightly: 'Every two weeks',
  twiceMonthly: 'Twice a month',
  monthly: 'Every month',
  quarterly: 'Every three months',
  yearly: 'Every year',
};

export const planning = {
  title: 'Planning',
  total: 'Due in the next 30 days',
  summary: (count: number) =>
    count === 0
      ? 'No recurring payment is due.'
      : `${count} recurring ${count === 1 ? 'payment' : 'payments'}.\nTap one to confirm or ignore it.`,
  soon: 'Coming up',
  later: 'Later',
  wasDue: (day: string) => `Was due ${day}`,
  likely: {
    title: 'Possibly this month',
    meaning:
      'Seen once or twice. Your outlook expects these, and a third charge puts them in your plan.',
  },
  varies: 'Varies',
  missed: (day: string) => `Not charged on ${day}`,
  statuses: {
    detected: 'Detected',
    confirmed: 'Confirmed',
    ignored: 'Ignored',
  },
  cadence: ({ cadence, cadenceDays }: SeriesRecord): string =>
    cadence === 'other' ? `Every ${cadenceDays} days` : cadences[cadence],
  cadences,
  add: {
    title: 'Add to Planning',
    hint: 'For a bill that comes back',
    question: 'How often do you pay it?',
    done: (name: string) => `${name} is in your plan`,
    see: 'See it in Planning',
    meaning:
      'You added this payment. It is in your plan, your outlook and your bill notices.',
    remove: 'Remove',
    removed: (name: string) => `${name} removed from your plan`,
  },
  next: 'Next payment',
  charges: (count: number) =>
    count === 1 ? 'See the last charge' : `See the last ${count} charges`,
  meaning: {
    detected:
      'Found in your transactions. Ignore it if it isn’t a bill, or you have cancelled it.',
    confirmed: 'Your compass counts on this payment in its outlook.',
    ignored:
      'It is left out of your plan, your bill notices and the bills in your outlook.',
  },
  decide: {
    confirmed: 'Confirm',
    ignored: 'Ignore',
    detected: 'Stop ignoring',
  },
  decided: {
    confirmed: (name: string) => `${name} confirmed`,
    ignored: (name: string) => `${name} ignored`,
    detected: (name: string) => `${name} is back in your plan`,
  },
  stale: (day: string) =>
    `Your data ends on ${day}, so these dates may be out of date.`,
  empty: {
    title: 'No recurring payments yet',
    body: 'A bill or subscription shows here after three charges at a steady interval, or two a year apart.',
  },
  addData: 'Add more history',
};

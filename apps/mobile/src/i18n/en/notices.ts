export const notices = {
  title: 'Notifications',
  row: 'Alerts and quiet hours',
  rowHint: 'What we tell you, and when',
  off: 'Off',
  onCount: (on: number, all: number) => `${on} of ${all}`,
  open: 'Open',
  offer: {
    title: 'Hear when something matters',
    body: 'Such as an unusual charge. At most three a day, and never with amounts.',
    action: 'Turn on notifications',
  },
  denied: {
    title: 'Notifications are off',
    body: 'To get them, open your phone’s settings for this app and allow Notifications. Insights still appear in the app.',
    action: 'Open settings',
  },
  about: 'Tell me about',
  limit: (most: number) =>
    `At most ${most} a day, in this order of importance. They never show amounts.`,
  types: {
    unusual: {
      title: 'Unusual charges',
      description: 'Far larger than usual, or somewhere new',
    },
    relogin: {
      title: 'Bank sign-in',
      description: 'When a link stops updating',
    },
    bill: {
      title: 'Upcoming bills',
      description: 'Two days ahead, with Premium',
    },
    compass: {
      title: 'Compass',
      description: 'When the month is heading well above usual',
    },
    goal: {
      title: 'Goals',
      description: 'New insights, and reminders you asked for',
    },
    update: {
      title: 'Time to update',
      description: 'When a statement is later than usual',
    },
    weekly: { title: 'Win, Watch and Move', description: 'Monday mornings' },
    badge: { title: 'Badges', description: 'When you earn one' },
  },
  quiet: {
    title: 'Quiet hours',
    description: 'Notifications wait until they end',
  },
  quietStart: 'From',
  quietEnd: 'Until',
};

export const paywall = {
  heading: 'See further with Premium',
  pitch: 'The trial needs no card and ends by itself.',
  welcome: 'Premium is on',
  unlocked: 'Everything below is unlocked.',
  trialEnds: (when: string) => `Your trial ends ${when}`,
  trialOver:
    'Your trial has ended. What you saved during it is kept, and returns with Premium.',
  benefits: {
    analysis: {
      title: 'Analysis',
      description: 'Top drivers, merchant drift and trends',
    },
    planning: {
      title: 'Planning',
      description: 'Bills due in the next 30 days',
    },
    whatIf: {
      title: 'What-if',
      description: 'Try a change before you make it',
    },
    games: {
      title: 'Every game track',
      description: 'All the lessons after track 1',
    },
    personality: {
      title: 'Personality and friends',
      description: 'Your style, and your financial twin',
    },
  },
  alwaysFree:
    'Your compass, goals, insights, habits, badges and export are always free.',
  startTrial: (days: number) => `Start ${days}-day free trial`,
  buy: 'Get Premium',
  confirm: 'Turn on Premium',
  localPurchase:
    'This server uses local billing. Premium is turned on for your account, and nothing is charged.',
  nothingCharged: 'Local billing: nothing is charged.',
  notForSale: 'Premium cannot be bought on this server.',
  restore: 'Restore purchases',
  noPurchase: 'No purchase was found to restore.',
  needsConnection: 'Go online to start a trial or restore a purchase.',
};

import {
  FRIEND_CODE_LENGTH,
  PERSONALITY_MIN_DAYS,
} from '@finance-habit/core/personality';

export const personality = {
  title: 'Personality',
  yours: 'Your personality',
  twin: 'Your financial twin',
  kinds: {
    cook: {
      name: 'The Home Cook',
      about: 'A full fridge and a meal made at home come first.',
    },
    socialiser: {
      name: 'The Socialiser',
      about: 'Life happens around a table, over dinner or a good coffee.',
    },
    curator: {
      name: 'The Curator',
      about: 'An eye for good things, and the patience to find them.',
    },
    mover: {
      name: 'The Mover',
      about: 'Always somewhere to be, and a way of getting there.',
    },
    explorer: {
      name: 'The Explorer',
      about: 'Money turns into tickets, new places and stories.',
    },
    fan: {
      name: 'The Enthusiast',
      about: 'There is always room for a film, a gig or a good series.',
    },
    nurturer: {
      name: 'The Nurturer',
      about: 'Feeling well is treated as money well spent.',
    },
    nester: {
      name: 'The Nester',
      about: 'A warm, connected, well-run home comes before extras.',
    },
  },
  unknown: {
    name: 'No personality yet',
    about: `It appears after ${PERSONALITY_MIN_DAYS} days of everyday spending.`,
  },
  traits: {
    groceries: 'Stocks the kitchen',
    dining: 'Enjoys eating out',
    shopping: 'Likes a good find',
    transport: 'On the move',
    travel: 'Loves a trip',
    entertainment: 'Makes time for fun',
    care: 'Values self-care',
    home: 'Looks after home',
    focused: 'One clear priority',
    varied: 'A bit of everything',
  },
  dimensions: {
    groceries: 'Groceries',
    dining: 'Dining and coffee',
    shopping: 'Shopping',
    transport: 'Transport',
    travel: 'Travel',
    entertainment: 'Fun and subscriptions',
    care: 'Health and care',
    home: 'Home bills and insurance',
  },
  mix: {
    title: 'The spending behind it',
    part: (amount: string, purchases: number) =>
      `${amount} in ${purchases === 1 ? '1 payment' : `${purchases} payments`}`,
    note: (period: string) =>
      `${period}. Renewed each month, and named for the part that stands out, which may not be the largest. Rent, debt, tax and cash are left out. Only you see these figures.`,
  },
  learning: {
    title: 'Still getting to know you',
    body: `There is no quiz. Your personality appears after ${PERSONALITY_MIN_DAYS} days of categorised everyday spending, and older statements count.`,
    action: 'Add more history',
  },
  friends: {
    title: 'Friends',
    hint: 'Add friends and compare',
    yours: 'Your friends',
    yourCode: 'Your friend code',
    shared:
      'Friends see your name, personality, traits and how alike you are. They never see amounts or transactions.',
    empty: {
      title: 'Find your financial twin',
      body: 'Send your code to a friend, or add theirs.',
    },
    asked: 'Wants to compare personalities',
    waiting: 'Waiting for them to accept',
    accept: 'Accept',
    decline: 'Decline',
    withdraw: 'Cancel request',
    premiumCompares: 'Compare with Premium',
  },
  add: {
    title: 'Add a friend',
    label: 'Your friend’s code',
    hint: 'They can find it in Settings, under Friends.',
    submit: 'Add friend',
    sent: 'Request sent.',
    added: (name: string) => `You and ${name} are friends.`,
    problems: {
      malformed: `A friend code has ${FRIEND_CODE_LENGTH} letters and digits.`,
      own: 'That is your own code. Enter your friend’s.',
    },
  },
  remove: {
    title: (name: string) => `Remove ${name}`,
    body: 'You will stop seeing each other’s personality. You can add each other again later.',
    confirm: 'Remove friend',
  },
  compare: {
    title: 'Compare',
    you: 'You',
    similarity: 'Similarity',
    alike: (percent: string) => `${percent} alike`,
    sample: 'Uses sample data',
    sampleBody:
      'This is not how they really spend, so they can’t be your twin yet.',
    notYet: 'Your similarity appears once you both have a personality.',
    note: 'This compares how you each divide your spending, never how much you spend.',
    gone: 'You are no longer friends here',
  },
};

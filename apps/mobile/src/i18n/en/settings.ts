export const settings = {
  name: {
    title: 'Your name',
    label: 'Display name',
    hint: 'Friends you add see this name.',
  },
  linkedAccounts: 'Linked accounts',
  accountCount: (count: number) =>
    ['None yet', '1 account'][count] ?? `${count} accounts`,
  plans: {
    free: 'You’re on the free plan',
    premium: 'Everything is unlocked',
  },
  trialEnds: (when: string) => `Your trial ends ${when}`,
  friends: 'Friends',
  friendsHint: 'Your friend code and requests',
  preferences: 'Preferences',
  appearance: 'Theme',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { en: 'English', es: 'Español' },
  currency: 'Main currency',
  currencyNote:
    'The compass, goals and score use this one. You can choose any currency that a linked account holds. Amounts are never converted.',
  timezone: 'Time zone',
  timezoneNote: 'Your days and weeks end at midnight in this zone.',
  thisDevice: 'This device',
  /** By the name in the zone's id, where the language has another. */
  cities: { Calcutta: 'Kolkata', 'St Johns': 'St John’s' } as Record<
    string,
    string
  >,
  zoneAhead: {
    title: (day: string, city: string) => `It is already ${day} in ${city}`,
    body: (today: string) =>
      `Changing ends ${today} now, for your streaks too. Changing back doesn’t reopen it.`,
    confirm: 'Change time zone',
  },
  lock: {
    caption: 'This phone',
    title: 'App lock',
    description:
      'Asks for your face, fingerprint or passcode after a minute away, and hides the app in the app switcher.',
    noPasscode: 'Set a passcode in this phone’s settings first.',
  },
  signOut: 'Sign out',
  unsent: {
    title: (count: number) =>
      count === 1
        ? '1 change hasn’t been sent'
        : `${count} changes haven’t been sent`,
    body: 'Signing out now discards what is unsent. Stay signed in, and it goes out when you are back online.',
    confirm: 'Discard and sign out',
    cancel: 'Stay signed in',
  },
  privacy: 'Your data is encrypted on the server and never sold.',
};

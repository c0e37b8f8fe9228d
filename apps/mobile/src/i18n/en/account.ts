export const account = {
  caption: 'Account',
  yourData: 'Your data',
  needsConnection: 'The dimmed options need a connection.',
  exports: {
    csv: { title: 'Export transactions', hint: 'A CSV file for spreadsheets' },
    json: { title: 'Export everything', hint: 'All your records, as JSON' },
    preparing: 'Preparing your file…',
    failed: 'The file couldn’t be saved. Check this device’s free space.',
  },
  password: {
    title: 'Change password',
    note: 'Your other devices will be signed out. Your recovery code stays the same.',
    current: 'Current password',
    next: 'New password',
    changed: 'Your password has been changed.',
  },
  newCode: {
    title: 'New recovery code',
    note: 'Make one if you lost your code, or someone else has seen it. The old code stops working at once.',
    submit: 'Make a new code',
  },
  recover: {
    title: 'Reset your password',
    note: 'Use the recovery code that you saved. You will get a new one, and your other devices will be signed out.',
    codeHint: 'Five groups of four letters and digits.',
    codeMissing: 'Enter your recovery code.',
    submit: 'Set new password',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    body: 'Your linked accounts, transactions, goals, habits, badges and friendships are erased from the server and from this device. To keep a copy, export it from Settings first.',
    billing: {
      title: 'Store billing continues',
      body: 'If you subscribed through the App Store or Google Play, cancel there too. Deleting your account does not stop those charges.',
    },
    password: 'Enter your password to confirm',
    confirm: 'Delete my account',
    done: 'Your account has been deleted.',
  },
  privacy: {
    title: 'Privacy',
    hint: 'What is kept, and who sees it',
    sections: {
      kept: {
        title: 'What is kept',
        body: 'Your email, name and settings, the accounts and transactions that you link, and what is worked out from them. You are never asked for your bank password.',
      },
      sold: {
        title: 'Never sold',
        body: 'There are no ads, trackers or analytics. The app talks only to its own server.',
      },
      server: {
        title: 'On the server',
        body: 'Your records are encrypted with a key of their own, and your password is kept only as a hash. The server holds the keys, because it has to read your transactions to coach you. So whoever runs it could read them too.',
      },
      device: {
        title: 'On this device',
        body: 'A copy is kept so that the app works offline. The app does not encrypt it, so keep your device locked. Signing out erases it. Notifications never show amounts.',
      },
      friends: {
        title: 'What friends see',
        body: 'Your name, and once you have both agreed, your personality, its traits and how alike you are. Never amounts or transactions.',
      },
      leaving: {
        title: 'Leaving',
        body: 'You can export everything or delete your account at any time, on any plan. Deleting erases your records at once. A server backup made earlier holds them, encrypted, until it is discarded.',
      },
    },
  },
};

const count = (number: number): string => number.toLocaleString('en');

export const links = {
  sandboxName: 'Sandbox Bank',
  expired:
    'This page has expired or was already used. Close it and start again from the app.',
  needsScript: 'Turn on JavaScript to link an account.',
  unreachable: 'The server cannot be reached. Check your connection and retry.',
  unreadable:
    'The file could not be opened. Save it to this device and choose it again.',
  sending: 'Sending',
  working: 'Working on it',
  back: 'Back',
  backToApp: 'Back to the app',
  start: {
    title: 'Link an account',
    addTo: (name: string): string => `Add a statement to ${name}`,
    lead: 'Your transactions are stored encrypted, and never sold.',
    upload: 'Upload a statement',
    uploadHint: 'You see a preview before anything is saved.',
    formats: (megabytes: number, rows: number): string =>
      `Download it from your bank as PDF, Excel, CSV, OFX, QIF, CAMT.053 or MT940. Several files at once are fine, up to ${megabytes} MB together and ${count(rows)} rows each.`,
    samples: 'Or try it with sample data',
    options: 'Sample bank options',
    behaviour: 'After linking, the bank',
  },
  profiles: {
    drifting: {
      name: 'Drifting',
      about: 'Dining out has crept up this month.',
    },
    steady: { name: 'Steady', about: 'Rent on the 1st, and ordinary months.' },
    saver: { name: 'Saver', about: 'Building savings, paying a card down.' },
    newcomer: { name: 'Newcomer', about: 'Only 20 days of history so far.' },
  },
  behaviours: {
    reliable: 'Keeps working',
    relogin: 'Asks to sign in again',
    reloginTomorrow: 'Asks to sign in again tomorrow',
    outage: 'Fails',
  },
  replace: {
    realTitle: 'Remove your statements?',
    realBody:
      'Sample and real data never mix. Linking the sample bank deletes your linked accounts with their transactions and your edits to them. Your badges stay.',
    realAction: 'Remove them and link the sample',
    sampleTitle: 'Replace the sample data?',
    sampleBody:
      'The sample transactions that you have now are cleared, along with what was earned on them.',
    sampleAction: 'Replace it',
    note: 'Sample and real data never mix. Saving clears the sample bank, along with what was earned on it.',
  },
  reconnect: {
    reauthTitle: (name: string): string => `Sign in to ${name} again`,
    title: (name: string): string => `Reconnect ${name}`,
    body: 'The sample bank needs no password. The days you missed arrive at once.',
    action: 'Reconnect',
  },
  preview: {
    title: 'Check before saving',
    lead: 'Nothing is saved until you confirm.',
    counts: (added: number, known: number): string =>
      `${count(added)} new, ${count(known)} already here`,
    posted: (rows: number): string => `${count(rows)} no longer pending`,
    period: (from: string, to: string): string => `${from} to ${to}`,
    outside: (rows: number, description: string, day: string): string =>
      rows === 1
        ? `“${description}” is dated ${day}, outside this period. It is saved with that date.`
        : `${count(rows)} transactions are dated outside this period, such as “${description}” on ${day}. They are saved with those dates.`,
    gaps: 'No statement shows these days, so they count as unknown and stay out of your averages:',
    wasIdle: 'The account was not used then: count them as no spending',
    moneyOut: 'Money out',
    moneyIn: 'Money in',
    pending: 'Pending',
    latest: (rows: number): string => `Latest of ${count(rows)}`,
    allRows: (rows: number): string =>
      rows === 1 ? '1 transaction' : `${count(rows)} transactions`,
    account: 'Add to',
    newAccount: 'A new account',
    type: 'Account type',
    whichType: 'What kind of account is this?',
    name: 'Name',
    currency: 'Currency',
    whichCurrency: 'The file names no currency. Which one is the account in?',
    useCurrency: (name: string): string => `Use ${name}`,
    otherCurrency: 'Or another currency',
    choose: 'Choose',
    correct: 'Something looks wrong?',
    password: 'The PDF’s password',
    passwordHint: 'It only opens this file, and is never stored.',
    unlock: 'Open the PDF',
    trustRows: 'Show me what was read',
    encoding: 'If letters look wrong, the file’s alphabet is',
    swapped: 'Money in and money out are the wrong way round',
    dateOrder: 'Dates are written',
    from: 'First day covered',
    to: 'Last day covered',
    badPeriod:
      'The first day covered must come before the last, and neither may be in the future.',
    noColumn: 'None',
    column: (place: number): string => `Column ${place}`,
    skip: 'Leave this file out',
    skipped: 'Left out.',
    include: 'Include it again',
    insist: 'It does belong there: add it anyway',
    blocked: 'Settle the points above to save.',
    save: (rows: number): string =>
      rows === 1 ? 'Save 1 transaction' : `Save ${count(rows)} transactions`,
    saveChanges: 'Save',
    clearAndSave: 'Clear the sample data and save',
    nothingNew: 'Done: nothing new to add',
    otherFiles: 'Choose other files',
    noFiles: 'Choose a file to upload.',
    tooManyFiles: (most: number): string =>
      `Upload at most ${most} files at a time.`,
  },
  accountTypes: {
    checking: 'Checking',
    savings: 'Savings',
    credit: 'Credit card',
    other: 'Other',
  },
  dateOrders: { dmy: 'Day first (31/12)', mdy: 'Month first (12/31)' },
  columns: {
    date: 'Date column',
    description: 'Description column',
    amount: 'Amount column',
    moneyOut: 'Money out column',
    moneyIn: 'Money in column',
  },
  doubt: (name: string, why: string): string =>
    `This file may not belong to ${name}: ${why}.`,
  doubts: {
    otherNumber: 'it names another account number',
    otherRows: 'it shows other transactions for the same days',
    otherType: 'it is from another type of account',
    otherShops: 'hardly any of its merchants appear there',
  },
  done: {
    linked: 'You’re linked',
    saved: 'Saved',
    unchanged: 'Already up to date',
    close: 'You can close this page and go back to the app.',
  },
};

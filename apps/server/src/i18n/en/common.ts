export const refusals = {
  invalid: (cause: string): string => `That request is not valid. ${cause}`,
  notFound: 'That no longer exists.',
  signedOut: 'Sign in again to continue.',
  premiumRequired: 'This is part of Premium.',
  tooLarge: 'That request is too large.',
  throttled: (minutes: number): string =>
    `Too many attempts. Try again in ${minutes} min.`,
  busy: 'Your account is busy with another change. Try again in a moment.',
  serverBusy: 'The server is busy. Try again in a moment.',
  tooHeavy:
    'That needs more time or memory than the server allows, so nothing was saved. Try a smaller file or a shorter period.',
  pastLimit: {
    rowsPerUpload: (most: number): string =>
      `One upload takes at most ${most.toLocaleString('en')} rows. Send fewer files at a time.`,
    rows: (most: number): string =>
      `You can keep at most ${most.toLocaleString('en')} transactions. Export a shorter period, or undo an older upload.`,
    uploadedRows: (most: number): string =>
      `Your uploads can hold at most ${most.toLocaleString('en')} rows, repeats included. Undo some older uploads that newer ones repeat.`,
    accounts: (most: number): string =>
      `You can link at most ${most.toLocaleString('en')} accounts. Export fewer, or remove some that you no longer use.`,
    years: (most: number): string =>
      `Your history can span at most ${most} years. Check this file's dates and period, or undo an upload with wrong ones.`,
  },
  storageFull: 'The server has run out of storage. Nothing was saved.',
  storageUnreachable:
    'The server cannot reach its database. Try again in a moment.',
  unexpected: 'Something went wrong on our side. Try again in a moment.',
  unknownTimeZone: 'Choose a time zone such as Europe/London.',
  unknownCurrency: 'None of your accounts uses that currency.',
};

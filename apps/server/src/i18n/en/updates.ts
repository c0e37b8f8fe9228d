export const updates = {
  tooManyKeys: (most: number) =>
    `You have ${most} upload keys already. Revoke one first.`,
  keyEnded:
    'This upload key does not work. It may have been revoked, or ended by a new password. Make another in Settings.',
  noFiles: 'Send each statement as a multipart part named “file”.',
  unreadable: (fileName: string, cause: string) => `${fileName}: ${cause}`,
  tooManyWaiting:
    'Too many statements are waiting for an answer. Answer or discard some in the app, then send this again.',
  firstMonth: (month: string, spent: string) => ({
    headline: `${month} is your first full month`,
    reason: `It came to ${spent}. The compass measures from here.`,
  }),
  noLongerWaiting: 'This statement is no longer waiting. Send it again.',
};

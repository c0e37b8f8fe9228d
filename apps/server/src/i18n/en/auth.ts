import {
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '@finance-habit/core/member';

export const auth = {
  signInFailed: 'That email and password do not match an account.',
  emailTaken: 'That email already has an account. Check the password.',
  signUpClosed: 'This server takes no new accounts. Ask whoever runs it.',
  accountDeleted: 'This account was deleted.',
  badEmail: 'Enter an email address such as name@example.com.',
  wrongPassword: 'That is not your current password.',
  recoveryFailed: 'That email and recovery code do not match an account.',
  password: {
    tooShort: `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
    tooLong: `Use at most ${PASSWORD_MAX_LENGTH} characters.`,
    guessable: 'That password is easy to guess. Try a few unrelated words.',
  },
};

import {
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '@finance-habit/core/member';

export const welcome = {
  tagline: 'Stay on track, with no budget to keep.',
  promises: {
    compass: 'See at a glance how this month is going',
    goals: 'Reach goals with advice that fits you',
    privacy: 'Your data is encrypted and never sold',
  },
  newHere: 'I’m new here',
  returning: 'I have an account',
  name: 'Your name',
  email: 'Email',
  password: 'Password',
  passwordHint: (length: number) =>
    `At least ${length} characters. A few words work well.`,
  create: 'Create account',
  signIn: 'Sign in',
  forgot: 'Forgot your password?',
  unknownPair: 'That email and password don’t match an account.',
  createInstead: 'Create an account with this email',
  expired: 'Your sign-in has ended. Sign in again to carry on.',
  problems: {
    name: 'Tell us what to call you.',
    email: 'Enter an address such as name@example.com.',
    taken: 'This email already has an account. Sign in instead.',
    password: 'Enter a password.',
    tooShort: `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
    tooLong: `Use at most ${PASSWORD_MAX_LENGTH} characters.`,
    guessable: 'That is easy to guess. Try a few unrelated words.',
  },
  server: {
    current: (address: string) => `Server: ${address}`,
    label: 'Server address',
    hint: 'Such as money.example.com, or 192.168.1.20:4310 at home.',
    warning:
      'Changing it erases what this phone holds from the last server, including changes that were never sent.',
    connect: 'Connect',
    problems: {
      malformed: 'Enter an address such as money.example.com.',
      exposed:
        'A server on the internet must use https, so that your data travels encrypted.',
      unreachable:
        'No server answered. Check the address, and that this phone is on the same network.',
      foreign: 'Something answered there, but it isn’t a Finance Habit server.',
    },
  },
  recovery: {
    title: 'Save your recovery code',
    body: 'It is the only way back in if you forget your password, and it is shown only once.',
    caption: 'Recovery code',
    copy: 'Copy code',
    copied: 'Copied',
    advice: 'Keep it in a password manager, or on paper somewhere safe.',
    saved: 'I’ve saved it',
  },
};

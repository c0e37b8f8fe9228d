import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  openApp,
  openTab,
  restartApp,
  setAppState,
  setPhoneTime,
  startingWith,
  startServer,
  tap,
  type,
} from '../harness';
import { phone } from '../harness/phoneLock';

const LOCKED = 'Finance Habit is locked';
const HIDDEN = Platform.OS === 'ios' ? 'blurred' : 'secure';

async function openSettings() {
  const member = await (await startServer()).signUp();
  await openApp(member);
  await openTab('Settings');
  return member;
}

async function leaveFor(seconds: number) {
  await setAppState('background');
  setPhoneTime(Date.now() + seconds * 1000);
  await setAppState('active');
}

test('the lock is off at first, and only the owner of a phone with a passcode switches it on', async () => {
  await openSettings();
  await leaveFor(600);
  expect(phone).toMatchObject({ prompts: 0, preview: 'shown' });

  phone.hasPasscode = false;
  await tap('App lock');
  await screen.findByText(/^Set a passcode/);
  Object.assign(phone, { hasPasscode: true, isOwner: false });
  await tap('App lock');
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();

  phone.isOwner = true;
  await tap('App lock');
  await waitFor(() => expect(phone.preview).toBe(HIDDEN));
  await tap('App lock');
  await waitFor(() => expect(phone.preview).toBe('shown'));
});

test('a minute away locks the screen and its open sheet, and keeps what was typed', async () => {
  await openSettings();
  await tap('App lock');
  await tap(startingWith('Time zone'));
  await type('Search', 'Lisb');
  phone.isOwner = false;

  await setAppState('background');
  expect(screen.queryByText('Lisbon')).toBeNull();
  await setAppState('active');
  await screen.findByText('Lisbon');

  // A clock that was set back proves nothing about the time away.
  for (const seconds of [61, -3600]) {
    phone.isOwner = false;
    await leaveFor(seconds);
    await screen.findAllByText(LOCKED);
    expect(screen.queryByText('Lisbon')).toBeNull();
    expect(screen.queryByText('Linked accounts')).toBeNull();
    phone.isOwner = true;
    await tap('Unlock');
    expect(await screen.findByLabelText('Search')).toHaveDisplayValue('Lisb');
  }
});

test('the app starts locked, and the password is a way past a phone that refuses', async () => {
  const member = await openSettings();
  await tap('App lock');
  Object.assign(phone, { isOwner: false, prompts: 0 });
  await restartApp();
  await screen.findByText(LOCKED);
  expect(phone).toMatchObject({ prompts: 1, preview: HIDDEN });
  expect(screen.queryByText('Link your first account')).toBeNull();

  await tap('Sign in with your password');
  await tap('I have an account');
  await type('Email', member.email);
  await type('Password', member.password);
  await tap('Sign in');
  await screen.findByText('Link your first account');
  expect(phone.prompts).toBe(1);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { notifier } from '@/services/notifier';
import { queueEdit } from '@/store';
import { currentScreen, openTab, settle, tap, type } from '../harness';
import { centre } from '../harness/notificationCentre';
import { openWithSmallLedger } from '../harness/smallLedger';

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('after deleting the account the device holds nothing, and signing in again shows an empty app', async () => {
  const { server, member } = await openWithSmallLedger();
  const { user } = await member.sync();
  server.inject({ route: 'PATCH /me', status: 503, times: Infinity });
  act(() => queueEdit('PATCH /me', { body: { displayName: 'Unsent' } }));
  await settle();
  await openTab('Settings');
  await tap('Delete account');
  await screen.findByText('Store billing continues');
  await type('Enter your password to confirm', 'not my password');
  await tap('Delete my account');
  await screen.findByText('That is not your current password.');

  centre.permission = 'granted';
  const note = {
    id: 'rent',
    type: 'bill',
    title: 'A bill',
    body: 'Due soon',
    target: 'planning',
    targetId: null,
  };
  await notifier.schedule(note, new Date(Date.now() + 86_400_000));
  expect(centre.queued.size).toBe(1);
  expect(await stored()).toMatch(/Safeway/);
  expect(await stored()).toMatch(/Unsent/);

  await type('Enter your password to confirm', member.password);
  await tap('Delete my account');
  await screen.findByText('Your account has been deleted.');
  expect(await stored()).not.toMatch(
    new RegExp(`Safeway|Unsent|${user.id}|${member.email}`),
  );
  expect(centre.queued.size).toBe(0);
  expect(Reflect.get(SecureStore, 'keychain').size).toBe(0);

  server.clearFaults();
  await tap('I have an account');
  await type('Email', member.email);
  await type('Password', member.password);
  await tap('Sign in');
  await tap('Create an account with this email');
  await tap('Create account');
  await tap('I’ve saved it');
  await waitFor(() => expect(currentScreen()).toBe('LinkAccounts'));
  await openTab('Home');
  await screen.findByText('See where you stand');
  expect(
    screen.getByRole('button', { name: 'Link your first account' }),
  ).toBeVisible();
  const again = await member.sync();
  expect(again).toMatchObject({
    links: [],
    accounts: [],
    transactions: [],
    compass: null,
  });
  expect(again.user.displayName).not.toBe('Unsent');
});

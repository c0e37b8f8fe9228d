import { screen } from '@testing-library/react-native';
import {
  currentScreen,
  goTo,
  openApp,
  startServer,
  tap,
  type,
} from '../harness';

test('a new member with no linked items sees the empty state and no compass state', async () => {
  await startServer();
  await openApp();
  await type('Your name', 'Member');
  await type('Email', 'member@example.com');
  await type('Password', 'copper kettle at noon');
  await tap('Create account');
  await tap('I’ve saved it');
  await screen.findByRole('heading', { name: /^Link/ });
  expect(currentScreen()).toBe('LinkAccounts');

  await goTo('Tabs', { screen: 'Home' }, { pop: true });

  expect(
    await screen.findByRole('button', { name: 'Link your first account' }),
  ).toBeEnabled();
  expect(currentScreen()).toBe('Home');
  expect(
    screen.queryByText(/^(On track|Drifting|Off course|Learning your)/),
  ).not.toBeOnTheScreen();
});

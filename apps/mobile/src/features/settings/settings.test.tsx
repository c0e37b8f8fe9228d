import { screen, waitFor } from '@testing-library/react-native';
import { useStore } from '@/store';
import {
  currentScreen,
  openApp,
  openTab,
  setAirplaneMode,
  settle,
  startingWith,
  startServer,
  tap,
  type,
} from '../../../test/harness';

async function openSettings() {
  const server = await startServer({ now: '2026-06-15T20:00:00Z' });
  const member = await server.signUp();
  await member.call('POST /billing/trial');
  await openApp(member);
  await openTab('Settings');
  return member;
}

test('a zone where it is already tomorrow asks first, and the trial ends by its clock', async () => {
  const member = await openSettings();
  await screen.findByText(/^Your trial ends Jun 29, 8:00\sPM$/);
  await tap(startingWith('Time zone'));
  await type('Search', 'tokyo');
  await tap('Tokyo');
  await screen.findByText('It is already June 16 in Tokyo');
  await settle();
  expect((await member.sync()).user.timezone).toBe('UTC');

  await tap('Change time zone');
  await settle();
  expect((await member.sync()).user.today).toBe('2026-06-16');
  await screen.findByText(/^Your trial ends Jun 30, 5:00\sAM$/);
});

test('a zone is found by its Spanish name, and one on the same day needs no question', async () => {
  const member = await openSettings();
  await member.call('PATCH /me', { body: { language: 'es' } });
  await settle();
  await tap(startingWith('Zona horaria'));
  await type('Buscar', 'nueva york');
  await tap('Nueva York');
  await settle();
  expect((await member.sync()).user.timezone).toBe('America/New_York');
});

test('signing out over unsent edits waits for its sheet to leave', async () => {
  await openSettings();
  setAirplaneMode(true);
  await tap(startingWith('Language'));
  await tap('English');
  await tap('Sign out');
  const sheetsAtSignOut = [];
  const stop = useStore.subscribe((now, before) => {
    if (now.session || !before.session) return;
    sheetsAtSignOut.push(screen.queryAllByText('Discard and sign out').length);
  });
  await tap('Discard and sign out');
  await waitFor(() => expect(currentScreen()).toBe('Welcome'));
  stop();
  expect(sheetsAtSignOut).toEqual([0]);
});

import { screen } from '@testing-library/react-native';
import { currentScreen, goTo, openApp, startServer } from './harness';
import { openOnTrial } from './harness/premiumMember';

test.each(['CashFlow', 'Analysis', 'Planning', 'WhatIf'] as const)(
  '%s asks a member without data to link an account',
  async (route) => {
    const member = await (await startServer()).signUp();
    await member.call('POST /billing/trial');
    await openApp(member);
    await goTo(route);
    expect(currentScreen()).toBe(route);
    expect(await screen.findByText('Link your first account')).toBeEnabled();
  },
);

test.each([
  ['Analysis', 'Your average appears after one full month.'],
  ['Planning', 'No recurring payments yet'],
  ['WhatIf', 'Learning your patterns'],
] as const)('%s says what a short history lacks', async (route, text) => {
  await openOnTrial('2026-01-10', ['2026-01-05,SAFEWAY 1180,-30.00']);
  await goTo(route);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('when the first sync fails, every screen that waits for it says so', async () => {
  const server = await startServer();
  const member = await server.signUp();
  server.inject({ route: 'GET /sync', drop: 'request', times: Infinity });
  await openApp(member);
  for (const route of [
    'Compass',
    'Achievements',
    'Habits',
    'Score',
    'LinkAccounts',
    'Notifications',
    'Lessons',
  ] as const) {
    await goTo(route);
    expect([route, screen.queryAllByText('Try again').length]).toEqual([
      route,
      1,
    ]);
  }
});

import { screen, waitFor } from '@testing-library/react-native';
import { call } from '@/services/api';
import { getState } from '@/store';
import {
  closeApp,
  currentScreen,
  launchApp,
  openApp,
  restartApp,
  setAirplaneMode,
  settle,
  startServer,
  tap,
  type,
} from './harness';
import { openTransaction, openWithSmallLedger } from './harness/smallLedger';

const REFRESH = 'POST /auth/refresh';
const refreshesOf = (server) =>
  server.requests.filter((key) => key === REFRESH).length;

async function signIn({ email, password }) {
  await tap('I have an account');
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}

test('calls in flight when the token expires share one refresh, and each is retried', async () => {
  const { server } = await openWithSmallLedger();
  server.setNow('2026-06-15T13:00:00Z');
  server.inject({ route: REFRESH, delayMs: 200 });

  const answers = await Promise.all(
    [1, 2, 3, 4].map((limit) =>
      call('GET /transactions', { query: { limit } }),
    ),
  );

  expect(answers.map(({ transactions }) => transactions.length)).toEqual([
    1, 2, 3, 4,
  ]);
  expect(refreshesOf(server)).toBe(1);
});

test('a retried call keeps its body, or its lack of one', async () => {
  const { server } = await openWithSmallLedger();
  server.inject({ route: 'PATCH /me', status: 401 });
  server.inject({ route: 'POST /billing/trial', status: 401 });

  const renamed = await call('PATCH /me', { body: { displayName: 'Noor' } });
  const upgraded = await call('POST /billing/trial');

  expect([renamed.displayName, upgraded.tier]).toEqual(['Noor', 'trial']);
  expect(refreshesOf(server)).toBe(2);
});

test('a call is retried only once', async () => {
  const { server } = await openWithSmallLedger();
  server.inject({ route: 'GET /transactions', status: 401, times: Infinity });

  await expect(call('GET /transactions')).rejects.toMatchObject({
    status: 401,
  });
  expect(refreshesOf(server)).toBe(1);
  expect(currentScreen()).toBe('Home');
});

test.each([{ drop: 'request' }, { drop: 'reply' }, { status: 503 }] as const)(
  'a refresh that meets %j does not sign out',
  async (fault) => {
    const { server } = await openWithSmallLedger();
    server.inject({ route: REFRESH, ...fault });
    await restartApp();
    await settle();

    expect(refreshesOf(server)).toBe(2);
    expect(getState().syncError).toBeNull();
    expect(screen.getByLabelText('Spent: $310.50')).toBeVisible();
  },
);

describe('a refused refresh signs out, and an unsent edit', () => {
  async function expireWithUnsentEdit() {
    const opened = await openWithSmallLedger();
    setAirplaneMode(true);
    await openTransaction('Safeway');
    await tap('Exclude');
    await settle();
    opened.server.inject({ status: 401, times: 2 });
    setAirplaneMode(false);
    await screen.findByText(/Your sign-in has ended/);
    return opened;
  }

  test('goes out when its member returns', async () => {
    const { member } = await expireWithUnsentEdit();
    await signIn(member);
    await screen.findByLabelText('Spent: $214.50');
  });

  test('is never sent for anyone else', async () => {
    const { server } = await expireWithUnsentEdit();
    const other = await server.signUp();
    const before = server.requests.length;
    await signIn(other);

    await screen.findByRole('button', { name: 'Link your first account' });
    expect(server.requests.slice(before)).not.toContain(
      'PATCH /transactions/:id',
    );
  });
});

test('a failed sign-in offers to create the account, whose recovery code outlives a restart', async () => {
  await startServer();
  await openApp();
  await signIn({
    email: 'robin@example.com',
    password: 'copper kettle at noon',
  });
  await tap('Create an account with this email');
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('robin');
  await tap('Create account');
  const code = (await screen.findByTestId('recovery-code')).props.children;

  closeApp();
  const launched = launchApp();
  await screen.findByText(code);
  await tap('I’ve saved it');
  await launched;
  await restartApp();
  expect(screen.queryByText(code)).not.toBeOnTheScreen();
});

test('creating an account names what is wrong beside each field', async () => {
  const server = await startServer();
  const { email, password } = await server.signUp();
  await openApp();
  await type('Email', 'nobody');
  await type('Password', 'password123');
  await tap('Create account');
  await screen.findByText('Tell us what to call you.');
  await screen.findByText(/^Enter an address/);
  await screen.findByText(/easy to guess/);

  await type('Your name', 'Robin');
  await type('Email', email);
  await type('Password', `${password} again`);
  await tap('Create account');
  await screen.findByText(/already has an account/);
});

test('a slow first sync shows skeletons, then the data', async () => {
  const { server, member } = await openWithSmallLedger();
  server.inject({ status: 401, times: 2 });
  await settle();
  server.inject({ route: 'GET /sync', drop: 'request' });
  server.inject({ route: 'GET /sync', delayMs: 1500 });
  await signIn(member);

  await tap('Try again');
  await screen.findByLabelText('Loading');
  await screen.findByLabelText('Spent: $310.50');
  await waitFor(() =>
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen(),
  );
});

import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import {
  currentScreen,
  openApp,
  openTab,
  setAirplaneMode,
  startingWith,
  startServer,
  tap,
  type,
} from '../../../test/harness';
import { disk } from '../../../test/harness/phoneFiles';
import { openWithSmallLedger } from '../../../test/harness/smallLedger';

const NEW_PASSWORD = 'lantern over the harbour';

const EXPORTS = 'file:///cache/exports';

test('both exports reach the share sheet, and signing out erases the file', async () => {
  await openWithSmallLedger();
  await openTab('Settings');
  await tap(startingWith('Export transactions'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      `${EXPORTS}/transactions.csv`,
      expect.anything(),
    ),
  );
  expect(disk.get(`${EXPORTS}/transactions.csv`)).toMatch(
    /^\uFEFF\w.*SAFEWAY 1180/s,
  );

  await tap(startingWith('Export everything'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(
    JSON.parse(disk.get(`${EXPORTS}/finance-habit.json`)).transactions,
  ).toHaveLength(9);

  setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  await tap('Sign out');
  await waitFor(() => expect(disk.size).toBe(0));
});

test('changing the password needs the current one', async () => {
  const server = await startServer();
  const member = await server.signUp();
  await openApp(member);
  await openTab('Settings');
  await tap('Change password');
  await type('Current password', 'not my password');
  await type('New password', NEW_PASSWORD);
  await tap('Save');
  await screen.findByText('That is not your current password.');
  await type('Current password', member.password);
  await tap('Save');
  await waitFor(() => expect(currentScreen()).toBe('Settings'));
  await expect(member.signIn()).rejects.toMatchObject({ status: 401 });
  await Object.assign(member, { password: NEW_PASSWORD }).signIn();
});

test('the recovery code sets a new password, and is replaced', async () => {
  const server = await startServer();
  const member = await server.signUp();
  await openApp();
  await tap('I have an account');
  await type('Email', member.email);
  await tap('Forgot your password?');
  await type('Recovery code', 'AAAA-AAAA');
  await type('New password', NEW_PASSWORD);
  await tap('Set new password');
  await screen.findByText(/recovery code do not match/);
  await type('Recovery code', member.recoveryCode.toLowerCase());
  await tap('Set new password');
  const shown = await screen.findByTestId('recovery-code');
  expect(shown).toHaveTextContent(/^(\w{4}-){4}\w{4}$/);
  expect(shown).not.toHaveTextContent(member.recoveryCode);
  await tap('I’ve saved it');
  await waitFor(() => expect(currentScreen()).toBe('Home'));
});

test('when the reply to a recovery is lost, the member still gets in and sees a code that works', async () => {
  const server = await startServer();
  const member = await server.signUp();
  await openApp();
  await tap('I have an account');
  await type('Email', member.email);
  await tap('Forgot your password?');
  await type('Recovery code', member.recoveryCode);
  await type('New password', NEW_PASSWORD);
  server.inject({ route: 'POST /auth/recover', drop: 'reply' });
  await tap('Set new password');
  await recoverWithShownCode(member);
});

test('a signed-in member makes a new recovery code', async () => {
  const server = await startServer();
  const member = await server.signUp();
  await openApp(member);
  await openTab('Settings');
  await tap('New recovery code');
  await type('Current password', member.password);
  await tap('Make a new code');
  await screen.findByTestId('recovery-code');
  await recoverWithShownCode(member);
  await tap('I’ve saved it');
  await waitFor(() => expect(currentScreen()).toBe('Settings'));
});

test('when the reply to a deletion is lost, the app finds that the account is gone', async () => {
  const server = await startServer();
  const member = await server.signUp();
  await openApp(member);
  await openTab('Settings');
  await tap('Delete account');
  await type('Enter your password to confirm', member.password);
  server.inject({ route: 'DELETE /me', drop: 'reply' });
  await tap('Delete my account');
  await screen.findByText('Your account has been deleted.');
  await waitFor(() => expect(currentScreen()).toBe('Welcome'));
  expect(screen.queryByText(/Sign in again/)).toBeNull();
});

async function recoverWithShownCode(member) {
  const [recoveryCode] = (await screen.findByTestId('recovery-code')).children;
  await member.call('POST /auth/recover', {
    body: { email: member.email, recoveryCode, password: NEW_PASSWORD },
  });
}

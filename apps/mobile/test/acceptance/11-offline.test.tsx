import { screen, waitFor } from '@testing-library/react-native';
import { closeApp, goTo, openApp, openTab, setAirplaneMode } from '../harness';
import { openWithSmallLedger } from '../harness/smallLedger';

const LAST_UPDATED = /^Last updated Jun 1[56], \d+:\d\d/;

test('in airplane mode the app opens on cached data with its time, and cannot link', async () => {
  const { server } = await openWithSmallLedger();
  expect(screen.queryByText(LAST_UPDATED)).not.toBeOnTheScreen();
  closeApp();
  setAirplaneMode(true);
  const requests = server.requests.length;

  await openApp();

  expect(await screen.findByText(LAST_UPDATED)).toBeVisible();
  expect(screen.getByLabelText('Spent: $310.50')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Link an account' }),
  ).toBeDisabled();
  await openTab('Transactions');
  await screen.findByText('9 transactions');
  await goTo('LinkAccounts');
  const link = () =>
    screen.getByRole('button', { name: 'Link another account' });
  expect(link()).toBeDisabled();
  expect(server.requests).toHaveLength(requests);

  setAirplaneMode(false);
  await waitFor(() => expect(link()).toBeEnabled());
  await waitFor(() =>
    expect(screen.queryByText(LAST_UPDATED)).not.toBeOnTheScreen(),
  );
});

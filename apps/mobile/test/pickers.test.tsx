import { screen, waitFor } from '@testing-library/react-native';
import { goTo, openApp, openTab, startServer, tap } from './harness';
import { openWithSmallLedger } from './harness/smallLedger';

async function openFresh() {
  const server = await startServer({ now: '2026-06-15T12:00:00Z' });
  const member = await server.signUp();
  await openApp(member);
  return member;
}

test('a target date is chosen by year, month and day, and never in the past', async () => {
  await openFresh();
  await goTo('GoalEditor', {});
  await tap(/^Target date/);
  await tap('Previous year');
  expect(screen.getByLabelText('Sunday, June 14, 2026')).toBeDisabled();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();

  await tap('Next year');
  await tap('Next month');
  await tap('Friday, July 9, 2027');
  await screen.findByText('July 9, 2027');
});

test('two days tapped in either order filter the transactions', async () => {
  await openWithSmallLedger();
  await openTab('Transactions');
  await tap('Choose dates');
  await tap('Tuesday, June 9, 2026');
  await tap('Monday, June 8, 2026');
  await tap('Show Jun 8 – Jun 9');
  await screen.findByLabelText(/^Safeway/);

  await tap('Jun 8 – Jun 9');
  await waitFor(() =>
    expect(screen.getByLabelText('Monday, June 8, 2026')).toBeChecked(),
  );
  await tap('Tuesday, June 9, 2026');
  await tap('Show Jun 9');
  expect(screen.queryByLabelText(/^Safeway/)).toBeNull();
});

test('quiet hours can start after midnight, on a quarter hour', async () => {
  const member = await openFresh();
  await goTo('Notifications');
  await tap(/^From/);
  await tap('An hour later');
  await tap('An hour later');
  await tap(':30');
  await tap('Save');

  await screen.findAllByText(/^12:30.AM$/);
  await waitFor(async () =>
    expect((await member.sync()).noticePrefs.quietStart).toBe('00:30'),
  );
});

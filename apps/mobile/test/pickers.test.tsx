import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goTo, openApp, openTab, startServer, tap } from './harness';
import { openWithSmallLedger } from './harness/smallLedger';

const dayOf = (year: number, month: number, day: number) =>
  screen.findByTestId(
    `react-native-paper-dates-day-${year}-${month - 1}-${day}`,
  );

/** Nothing is laid out here, and the calendar draws no day until it has a size. */
async function openCalendar(opener: string | RegExp) {
  await tap(opener);
  await layOut();
}

async function layOut() {
  const layout = { width: 390, height: 400 };
  const sizer = await waitFor(
    () =>
      screen.UNSAFE_root.find(({ type }) => type.name === 'AutoSizer')
        .children[0],
  );
  fireEvent(sizer, 'layout', { nativeEvent: { layout } });
}

async function tapDay(...day: Parameters<typeof dayOf>) {
  fireEvent.press(await dayOf(...day));
}

async function openFresh() {
  const server = await startServer({ now: '2026-06-15T12:00:00Z' });
  const member = await server.signUp();
  await openApp(member);
  return member;
}

test('a target date is chosen by year, month and day, and never in the past', async () => {
  await openFresh();
  await goTo('GoalEditor', {});
  await openCalendar(/^Target date/);
  await tap('Previous year');
  await layOut();
  expect(await dayOf(2026, 6, 14)).toBeDisabled();

  await tap('Next year');
  await layOut();
  await tapDay(2027, 6, 9);
  await screen.findAllByText('June 9, 2027');
});

test('two days tapped in either order filter the transactions', async () => {
  await openWithSmallLedger();
  await openTab('Transactions');
  await openCalendar('Choose dates');
  await tapDay(2026, 6, 10);
  await tapDay(2026, 6, 9);
  await tap('Show Jun 9 – Jun 10');
  await screen.findByLabelText(/^IKEA/i);
  expect(screen.queryByLabelText(/^Safeway/)).toBeNull();
});

test('quiet hours can start after midnight', async () => {
  const member = await openFresh();
  await goTo('Notifications');
  await tap(/^From/);
  await tap('An hour later');
  await tap('An hour later');
  fireEvent.changeText(screen.getAllByPlaceholderText('00')[1], '30');
  await tap('Save');

  await screen.findAllByText(/^12:30.AM$/);
  await waitFor(async () =>
    expect((await member.sync()).noticePrefs.quietStart).toBe('00:30'),
  );
});

import { eachMonth } from '@finance-habit/core/calendar';
import { waitFor } from '@testing-library/react-native';
import * as TaskManager from 'expo-task-manager';
import {
  closeApp,
  currentScreen,
  openApp,
  openTab,
  serverTools,
  setPhoneTime,
  settle,
  startServer,
  tap,
} from '../harness';
import {
  AndroidImportance,
  centre,
  tapNotification,
} from '../harness/notificationCentre';

const [, backgroundTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];

/** The phone and the server agree on the time, and only this type of notice is on, at any hour. */
async function memberAt(now: string, type: 'weekly' | 'goal') {
  centre.permission = 'granted';
  setPhoneTime(now);
  const server = await startServer({ now });
  const member = await server.signUp();
  const { noticePrefs } = await member.sync();
  const switches = Object.entries(noticePrefs)
    .filter(([, value]) => typeof value === 'boolean')
    .map(([name]) => [name, name === type]);
  await member.call('PATCH /notification-prefs', {
    body: {
      ...Object.fromEntries(switches),
      quietStart: '03:00',
      quietEnd: '03:00',
    },
  });
  return { server, member };
}

test('with the app closed, Monday 08:00 brings a banner, which opens its signal', async () => {
  const { server, member } = await memberAt('2026-06-02T12:00:00Z', 'weekly');
  const { linkSandbox, runDueMembers } = await serverTools();
  await linkSandbox(member, 'drifting');
  await openApp(member);
  closeApp();

  async function reach(instant: string) {
    server.setNow(instant);
    setPhoneTime(instant);
    expect(await runDueMembers(server.services, console.error)).toBe(1);
    await backgroundTask();
  }
  // A week with nothing new to say is silent.
  for (const monday of ['06-08', '06-15', '06-22', '06-29']) {
    await reach(`2026-${monday}T07:59:00Z`);
    expect(centre.shown).toEqual([]);
    await reach(`2026-${monday}T08:00:00Z`);
    if (centre.shown.length > 0) break;
  }
  const shown = [...centre.shown];
  expect(shown).not.toEqual([]);
  await backgroundTask();
  expect(centre.shown).toEqual(shown);

  const [notice] = centre.shown;
  expect(centre.channels.get(notice.trigger.channelId)).toMatchObject({
    importance: AndroidImportance.HIGH,
  });
  tapNotification(notice);
  await openApp();
  await waitFor(() => expect(currentScreen()).toBe('Insight'));
});

test('an accepted reminder waits on the phone for 09:00 on its day, and opens its goal', async () => {
  const { member } = await memberAt('2026-07-10T12:00:00Z', 'goal');
  const { uploadStatement } = await serverTools();
  const lines = eachMonth('2026-01', '2026-07')
    .flatMap((month) => [
      `${month}-02,RENT PAYMENT,-2420.00`,
      `${month}-09,SAFEWAY 1180,-80.00`,
      `${month}-15,ACME PAYROLL,3000.00`,
    ])
    .slice(0, -1);
  await uploadStatement(
    member,
    ['Date,Description,Amount', ...lines].join('\n'),
    { currency: 'USD', type: 'checking', to: '2026-07-10' },
  );
  await member.call('PATCH /check-up', { body: { isDue: false } });
  await member.call('POST /goals', {
    body: {
      name: 'Lisbon',
      type: 'save',
      targetAmount: '5000',
      targetDate: '2027-07-01',
    },
  });
  await openApp(member);
  await openTab('Insights');
  await tap(/^Remind me/);
  await settle();

  const [{ due }] = (await member.sync()).reminders;
  await waitFor(() => expect(centre.queued.size).toBe(1));
  const [reminder] = centre.queued.values();
  const lateness = reminder.trigger.date - Date.parse(`${due}T09:00:00Z`);
  // The server's clock stands still, while the phone's runs on.
  expect(Math.abs(lateness)).toBeLessThan(10 * 60_000);
  expect(JSON.stringify(reminder.content)).not.toContain('$');

  closeApp();
  tapNotification(reminder);
  await openApp();
  await waitFor(() => expect(currentScreen()).toBe('Goal'));
});

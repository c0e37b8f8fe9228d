import { act, screen, waitFor } from '@testing-library/react-native';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';
import { signOut } from '@/store';
import {
  closeApp,
  currentScreen,
  goTo,
  openApp,
  restartApp,
  serverTools,
  settle,
  startServer,
  tap,
} from '../../../test/harness';
import {
  centre,
  tapNotification,
} from '../../../test/harness/notificationCentre';

const [, backgroundTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];

/** The bank asks for a new sign-in on 10 June. No other notice is switched on. */
async function openLinked(quiet: { quietStart: string; quietEnd: string }) {
  const server = await startServer({ now: '2026-06-09T12:00:00Z' });
  const member = await server.signUp();
  const { linkSandbox } = await serverTools();
  await linkSandbox(member, 'steady', { behaviour: 'reloginTomorrow' });
  const off = { unusual: false, compass: false, goal: false, badge: false };
  await member.call('PATCH /notification-prefs', {
    body: { ...off, ...quiet },
  });
  await openApp(member);
  return { server, member };
}

const NEVER_QUIET = { quietStart: '08:00', quietEnd: '08:00' };
const NIGHT = { quietStart: '22:00', quietEnd: '08:00' };

it('asks once there is data, registers the device, and notifies from a background sync', async () => {
  const { server } = await openLinked(NEVER_QUIET);
  await tap('Turn on notifications');
  await waitFor(() => expect(server.requests).toContain('PUT /devices'));
  await settle();
  closeApp();

  server.setNow('2026-06-10T12:00:00Z');
  await backgroundTask();
  expect(centre.shown).toMatchObject([
    { content: { title: expect.stringMatching(/^Sign in to .* again$/) } },
  ]);

  tapNotification(centre.shown[0]);
  await restartApp();
  await waitFor(() => expect(currentScreen()).toBe('LinkAccounts'));
  expect(centre.shown).toHaveLength(1);
});

it('explains a refusal in a banner that stays dismissed', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  centre.answer = 'denied';
  await openLinked(NIGHT);
  await tap('Turn on notifications');
  await screen.findByText('Notifications are off');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await tap('Dismiss');
  await restartApp();
  await goTo('Notifications');
  expect(
    await screen.findAllByText('Notifications are off', {
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
});

it('cancels a queued notice when its switch goes off, and all of them on signing out', async () => {
  centre.permission = 'granted';
  const { server, member } = await openLinked(NIGHT);
  server.setNow('2026-06-10T01:00:00Z');
  await settle();
  await waitFor(() => expect(centre.queued.size).toBe(1));

  await goTo('Notifications');
  await tap('Bank sign-in');
  await waitFor(() => expect(centre.queued.size).toBe(0));
  await settle();
  expect((await member.sync()).noticePrefs?.relogin).toBe(false);

  await tap('Bank sign-in');
  await waitFor(() => expect(centre.queued.size).toBe(1));
  await act(signOut);
  expect(centre.queued.size).toBe(0);
});

it('shows no notice again after signing out and in', async () => {
  centre.permission = 'granted';
  const { server, member } = await openLinked(NEVER_QUIET);
  server.setNow('2026-06-10T12:00:00Z');
  await settle();
  await waitFor(() => expect(centre.shown).toHaveLength(1));
  await act(signOut);
  centre.shown.length = 0;
  server.setNow('2026-06-10T13:00:00Z');

  closeApp();
  await openApp(member);
  await settle();
  expect((await member.sync()).notices).toHaveLength(1);
  expect(centre.shown).toEqual([]);
});

it('keeps the member’s quiet hours while they are switched off', async () => {
  const own = { quietStart: '23:30', quietEnd: '06:15' };
  const { member } = await openLinked(own);
  await goTo('Notifications');
  await tap('Quiet hours');
  await settle();
  expect((await member.sync()).noticePrefs?.quietStart).toBe('06:15');
  await tap('Quiet hours');
  await settle();
  expect((await member.sync()).noticePrefs).toMatchObject(own);
});

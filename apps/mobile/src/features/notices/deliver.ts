import { byPriority } from '@finance-habit/core/notices';
import { call } from '@/services/api';
import { memberValue } from '@/services/cache';
import { notifier, startBackgroundSync } from '@/services/notifier';
import { getState, listOf, viewOf } from '@/store';

const registeredToken = memberValue<string>('deviceToken');

/** Makes the phone's queue match the synced notices. */
export async function deliverNotices(): Promise<void> {
  if ((await notifier.permission()) !== 'granted') return;
  const state = getState();
  const prefs = viewOf(state, 'noticePrefs');
  if (!prefs) return;
  notifier.setQuietHours(prefs);
  // Filtered here too, so that switching a type off works offline.
  const notices = listOf(state, 'notices').filter(({ type }) => prefs[type]);
  // Started together, so that no later delivery or sign-out can come between them.
  await Promise.all([
    notifier.cancelQueued(),
    ...notices
      .sort(byPriority)
      .map(({ deliverAt, premium, ...note }) =>
        notifier.schedule(
          note,
          new Date(Date.parse(deliverAt) - state.clockOffset),
        ),
      ),
  ]);
}

/** Tells the server of this device once, and lets it sync while the app is closed. */
export async function enrolDevice(memberId: string): Promise<void> {
  await startBackgroundSync();
  const body = await notifier.registerToken();
  if ((await registeredToken.read(memberId)) === body.token) return;
  await call('PUT /devices', { body });
  await registeredToken.write(memberId, body.token);
}

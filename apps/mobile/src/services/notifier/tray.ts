import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import type { Note, Tray } from './types';

// Android never raises a channel's importance, so a change of it needs a new name.
const CHANNEL = 'banners';
/** iOS throws on a date that has passed, after rounding it down to the second. Android drops it silently. */
const LEAST_LEAD_MS = 2000;

// Without a handler, a notice that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notice.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Does nothing on iOS. Android 13 shows its prompt only once a channel exists. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: Constants.expoConfig?.name ?? CHANNEL,
    // Anything lower shows no banner.
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function noteOf({ request }: Notifications.Notification): Note {
  return JSON.parse(request.content.data?.note as string);
}

export const tray: Tray = {
  async access() {
    // Not `granted`: Android leaves it true when the member has switched notifications off.
    // Android 13 also reports "denied" before it has ever asked.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },

  async ask() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },

  async show(note, at) {
    await openChannel();
    const isAhead = at.getTime() - Date.now() > LEAST_LEAD_MS;
    await Notifications.scheduleNotificationAsync({
      identifier: note.id,
      content: {
        title: note.title,
        body: note.body,
        // As text, because iOS stores data as a property list, which has no null.
        data: { note: JSON.stringify(note) },
        sound: true,
      },
      trigger: isAhead
        ? {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL,
          }
        : { channelId: CHANNEL },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  listen(handler) {
    function opened(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(noteOf(response.notification), 'opened');
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler(noteOf(notification), 'shown'),
      ),
      Notifications.addNotificationResponseReceivedListener(opened),
    ];
    // The tap that started the app came before any listener.
    const launch = Notifications.getLastNotificationResponse();
    if (launch) opened(launch);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async empty() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

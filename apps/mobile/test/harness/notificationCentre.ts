// Stands in for expo-notifications. It follows that library's source, and has never been compared with a phone.
import { Platform } from 'react-native';

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const fresh = () => ({
  permission: 'unasked' as 'unasked' | 'granted' | 'denied',
  /** What the member taps in the system's prompt. */
  answer: 'granted' as 'granted' | 'denied',
  channels: new Map(),
  queued: new Map(),
  shown: [],
  lastResponse: null,
});

export const centre = fresh();

const receivers = new Set();
const tapListeners = new Set();

afterEach(() => void Object.assign(centre, fresh()));

function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function tapNotification(request) {
  centre.lastResponse = { notification: { request } };
  tapListeners.forEach((listener) => listener(centre.lastResponse));
}

export async function getPermissionsAsync() {
  const isAndroid = Platform.OS === 'android';
  if (centre.permission === 'unasked') {
    return { status: isAndroid ? 'denied' : 'undetermined', canAskAgain: true };
  }
  // Android offers its prompt a second time.
  const canAskAgain = isAndroid || centre.permission === 'granted';
  return { status: centre.permission, canAskAgain };
}

export async function requestPermissionsAsync() {
  if (centre.permission === 'unasked') centre.permission = centre.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const { date } = request.trigger;
  if (date && date.getTime() < Date.now() + 1000) {
    throw new Error('time interval must be greater than 0');
  }
  if (date) {
    centre.queued.set(request.identifier, request);
  } else {
    centre.shown.push(request);
    receivers.forEach((receiver) => receiver({ request }));
  }
  return request.identifier;
}

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async (id, channel) =>
  void centre.channels.set(id, channel);
export const cancelScheduledNotificationAsync = async (id) =>
  void centre.queued.delete(id);
export const cancelAllScheduledNotificationsAsync = async () =>
  centre.queued.clear();
export const dismissAllNotificationsAsync = async () =>
  void (centre.shown = []);
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () =>
  void (centre.lastResponse = null);
export const addNotificationReceivedListener = (listener) =>
  subscribe(receivers, listener);
export const addNotificationResponseReceivedListener = (listener) =>
  subscribe(tapListeners, listener);

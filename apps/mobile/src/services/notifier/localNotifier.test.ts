import AsyncStorage from '@react-native-async-storage/async-storage';
import { centre } from '../../../test/harness/notificationCentre';
import { createLocalNotifier } from './localNotifier';
import { tray } from './tray';

const june = (day: number, hour: number) => new Date(2026, 5, day, hour);
const setClock = (date: Date) =>
  jest.spyOn(Date, 'now').mockReturnValue(date.getTime());
const note = (id: string) =>
  ({
    id,
    type: 'unusual',
    title: id,
    body: '',
    target: 'feed',
    targetId: null,
  }) as const;
const shownIds = () => centre.shown.map(({ identifier }) => identifier);

afterEach(async () => {
  jest.restoreAllMocks();
  await AsyncStorage.clear();
});

it('shows three a day, each once, even when asked at the same moment or after a restart', async () => {
  setClock(june(10, 12));
  const scheduleAll = () => {
    const notifier = createLocalNotifier(tray);
    return Promise.all(
      ['a', 'b', 'c', 'd'].map((id) =>
        notifier.schedule(note(id), june(10, 9)),
      ),
    );
  };
  const now = june(10, 12);
  expect(await scheduleAll()).toEqual([now, now, now, null]);
  setClock(june(11, 12));
  await scheduleAll();
  expect(shownIds()).toEqual(['a', 'b', 'c']);
});

it('queues a notice that arrives late until quiet hours end', async () => {
  setClock(june(10, 23));
  const notifier = createLocalNotifier(tray);
  await notifier.schedule(note('a'), june(10, 15));
  expect(centre.queued.get('a').trigger.date).toEqual(june(11, 8));

  notifier.setQuietHours({ quietStart: '08:00', quietEnd: '08:00' });
  await notifier.cancelQueued();
  await notifier.schedule(note('a'), june(10, 15));
  expect([centre.queued.size, shownIds()]).toEqual([0, ['a']]);
});

it('tells a prompt that was never shown from one that was refused', async () => {
  const notifier = createLocalNotifier(tray);
  centre.answer = 'denied';
  expect(await notifier.permission()).toBe('undetermined');
  expect(await notifier.requestPermission()).toBe('denied');
  expect(await notifier.permission()).toBe('denied');
});

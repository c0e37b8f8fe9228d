import { fromLocalDate, toLocalDate } from '@finance-habit/core/calendar';
import {
  clockOf,
  DEFAULT_NOTICE_PREFS,
  deliverySlot,
  type LocalTime,
  type QuietHours,
} from '@finance-habit/core/notices';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import { Platform } from 'react-native';
import { eraseStored, inTurn, readStored, writeStored } from '../cache/storage';
import { newId } from '../device';
import type { Notifier, Permission, Tray } from './types';

const ASKED_KEY = 'notifier.asked';
const TOKEN_KEY = 'notifier.token';
const BOOKINGS_KEY = 'notifier.bookings';
/** When the last sign-in that showed a notice ended. It outlives the bookings, and says nothing of the member. */
const SHOWN_THROUGH_KEY = 'notifier.shownThrough';
/** Longer than the server lists a notice, so that none shows twice. */
const REMEMBERED_MS = 7 * 24 * 60 * 60 * 1000;

interface Booking {
  id: string;
  at: number;
  /** False when its day was full. */
  shows: boolean;
}

async function loadBookings(): Promise<Booking[]> {
  const stored = await readStored<Booking[]>(BOOKINGS_KEY);
  const bookings = Array.isArray(stored) ? stored : [];
  return bookings.filter(({ at }) => at > Date.now() - REMEMBERED_MS);
}

function saveBookings(bookings: Booking[]): Promise<boolean> {
  return writeStored(BOOKINGS_KEY, JSON.stringify(bookings));
}

function localTimeOf(at: number): LocalTime {
  return { day: fromLocalDate(at), time: lightFormat(at, 'HH:mm') };
}

function dateOf({ day, time }: LocalTime): Date {
  return set(toLocalDate(day), clockOf(time));
}

/**
 * Shows notices from the phone itself. The server has planned them already, but one can reach the phone
 * hours late, so the limit and quiet hours are applied again, by the phone's own clock.
 * Calls run in turn, because two at once would both see a free slot.
 */
export function createLocalNotifier(tray: Tray): Notifier {
  let quiet: QuietHours = DEFAULT_NOTICE_PREFS;

  async function permission(): Promise<Permission> {
    const access = await tray.access();
    if (access === 'granted') return 'granted';
    const wasAsked = await readStored<boolean>(ASKED_KEY);
    return access === 'askable' && !wasAsked ? 'undetermined' : 'denied';
  }

  return {
    permission,

    async requestPermission() {
      await tray.ask();
      if ((await tray.access()) === 'granted') return 'granted';
      await writeStored(ASKED_KEY, 'true');
      return 'denied';
    },

    // A push token would need a hosted relay, so the token only names this installation.
    registerToken: () =>
      inTurn(async () => {
        const token = (await readStored<string>(TOKEN_KEY)) ?? newId();
        await writeStored(TOKEN_KEY, JSON.stringify(token));
        const { OS } = Platform;
        return {
          token,
          platform: OS === 'ios' || OS === 'android' ? OS : 'web',
        };
      }),

    setQuietHours(hours) {
      quiet = hours;
    },

    schedule: (note, at) =>
      inTurn(async () => {
        const bookings = await loadBookings();
        const now = Date.now();
        const past = bookings.find(
          (one) => one.id === note.id && one.at <= now,
        );
        if (past) return past.shows ? new Date(past.at) : null;

        const shownThrough = await readStored<number>(SHOWN_THROUGH_KEY);
        if (at.getTime() <= (shownThrough ?? 0)) return null;

        const others = bookings.filter(({ id }) => id !== note.id);
        const taken = others
          .filter(({ shows }) => shows)
          .map((booking) => localTimeOf(booking.at).day);
        const wanted = Math.max(at.getTime(), now);
        const slot = deliverySlot(localTimeOf(wanted), quiet, taken);
        const showsAt = Math.max(wanted, slot ? dateOf(slot).getTime() : 0);
        // Booked first: a note that a full device cannot remember would show again at every sync.
        const isBooked = await saveBookings([
          ...others,
          { id: note.id, at: showsAt, shows: slot !== null },
        ]);
        if (!slot || !isBooked) {
          await tray.cancel(note.id);
          return null;
        }
        await tray.show(note, new Date(showsAt));
        return new Date(showsAt);
      }),

    cancelQueued: () =>
      inTurn(async () => {
        const bookings = await loadBookings();
        const now = Date.now();
        for (const { id, at } of bookings) if (at > now) await tray.cancel(id);
        await saveBookings(bookings.filter(({ at }) => at <= now));
      }),

    onReceive: tray.listen,

    clear: () =>
      inTurn(async () => {
        await tray.empty();
        const now = Date.now();
        if ((await loadBookings()).some(({ at }) => at <= now)) {
          await writeStored(SHOWN_THROUGH_KEY, String(now));
        }
        await eraseStored((key) => key === TOKEN_KEY || key === BOOKINGS_KEY);
      }),
  };
}

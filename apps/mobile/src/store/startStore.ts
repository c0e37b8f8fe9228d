import { AppState } from 'react-native';
import { apiEvents, releaseTokens } from '@/services/api';
import { watchConnection } from '@/services/connection';
import { lockWhenAway } from './slices/lockSlice';
import { enforceTier } from './slices/recordsSlice';
import {
  expireSession,
  forgetMember,
  restoreSession,
} from './slices/sessionSlice';
import { sync } from './slices/syncSlice';
import { getState, setState, useStore } from './state';

const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2_000;

/** Keeps the store in step with the server while the app is open. Returns a function that stops and empties it. */
export function startStore(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const catchUp = (): void => {
    if (!getState().isStarted || AppState.currentState === 'background') return;
    enforceTier();
    void sync();
  };

  const scheduleNext = (hasFailed: boolean): void => {
    failures = hasFailed ? failures + 1 : 0;
    const wait = failures ? FIRST_RETRY_MS * 2 ** (failures - 1) : POLL_MS;
    clearTimeout(timer);
    timer = setTimeout(catchUp, Math.min(wait, POLL_MS));
  };

  const foreground = AppState.addEventListener('change', (state) => {
    lockWhenAway(state);
    if (state === 'active') catchUp();
  });
  const stops = [
    useStore.subscribe((now, before) => {
      if (before.isSyncing && !now.isSyncing) scheduleNext(!!now.syncError);
    }),
    apiEvents.reached.listen((isReached) => {
      const { isOffline, isSyncing } = getState();
      if (isOffline === !isReached) return;
      setState({ isOffline: !isReached });
      // Only a sync keeps retrying, so it takes over from whichever call noticed.
      if (isSyncing) return;
      if (isReached) catchUp();
      else scheduleNext(true);
    }),
    apiEvents.refreshRefused.listen(
      ({ isDeleted }) => void (isDeleted ? forgetMember() : expireSession()),
    ),
    // The radio is only a hint: a server on this machine answers without one.
    watchConnection((isConnected) => {
      if (!isConnected) setState({ isOffline: true });
      catchUp();
    }),
  ];
  void restoreSession().then(catchUp);

  return () => {
    foreground.remove();
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    releaseTokens();
    setState(useStore.getInitialState(), true);
  };
}

import { createURL } from 'expo-linking';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { call } from '@/services/api';
import { deviceCurrency } from '@/services/device';

export interface LinkingSession {
  id: string;
  url: string;
  /** By the device's clock, which may differ from the server's. */
  fetchedAt: number;
}

const BRISK_POLL_MS = 600;
const BRISK_POLLS = 100;
const SLOW_POLL_MS = 2_500;
const SESSION_LIFETIME_MS = 30 * 60_000;

export async function fetchSession(
  purpose: { linkId?: string; onWaiting?: boolean },
  isDark: boolean,
): Promise<LinkingSession> {
  // Only Android needs a way back: the app closes the sheet on iOS, and the page closes itself on the web.
  const returnUrl = Platform.OS === 'android' ? createURL('linked') : undefined;
  const { id, url } = await call('POST /links/session', {
    body: {
      ...purpose,
      returnUrl,
      currency: deviceCurrency(),
      appearance: isDark ? 'dark' : 'light',
    },
  });
  return { id, url, fetchedAt: Date.now() };
}

/** Opens the linking page and polls. True once the member has finished there, and false if they never do. */
export async function runSheet(
  session: LinkingSession,
  signal: AbortSignal,
): Promise<boolean> {
  // Only iOS answers when the sheet closes. Elsewhere the answer is "opened", at once.
  let isClosed = false;
  let failure: unknown;
  openBrowserAsync(session.url).then(
    ({ type }) => (isClosed = type !== 'opened'),
    (error: unknown) => (failure = error),
  );
  let isFinished = false;
  for (let polls = 0; !isFinished; polls++) {
    await pause(polls < BRISK_POLLS ? BRISK_POLL_MS : SLOW_POLL_MS);
    if (failure) throw failure;
    if (signal.aborted) break;
    const isLast =
      isClosed || Date.now() - session.fetchedAt > SESSION_LIFETIME_MS;
    isFinished = await call('GET /links').then(
      ({ finishedSessionIds }) => finishedSessionIds.includes(session.id),
      () => false,
    );
    if (isLast) break;
  }
  return isFinished;
}

/** Resolves once it has gone. Until then iOS would silently drop any sheet of the app's own. */
export async function closeSheet(): Promise<void> {
  // It fails when the member has closed the sheet already.
  if (Platform.OS === 'ios') await dismissBrowser().catch(() => undefined);
}

function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

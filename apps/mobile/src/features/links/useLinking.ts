import { useEffect, useRef, useState } from 'react';
import { errorText } from '@/i18n';
import { showToast } from '@/shared/components';
import { navigationRef } from '@/shared/routes';
import { getState, sync, useIsOffline, viewOf } from '@/store';
import { usePalette } from '@/theme';
import {
  closeSheet,
  fetchSession,
  runSheet,
  type LinkingSession,
} from './linkingSheet';

/** An older address would leave the member too little time on the page. */
const USABLE_MS = 10 * 60_000;

interface Linking {
  /** For the button that opens the linking sheet. */
  button: { onPress: () => void; disabled: boolean };
  /** The link is made, and its transactions are on their way. */
  isSyncing: boolean;
}

/** With neither, the page links a new account. */
interface Purpose {
  /** Adds a statement to this link, or signs in to it again. */
  linkId?: string;
  /** Opens on these statements, which wait for an answer. */
  waitingIds?: readonly string[];
}

export function useLinking({ linkId, waitingIds }: Purpose = {}): Linking {
  const waiting = waitingIds?.join();
  const isOffline = useIsOffline();
  const { isDark } = usePalette();
  const [isSyncing, setIsSyncing] = useState(false);
  const ready = useRef<LinkingSession | null>(null);
  const attempt = useRef<AbortController | null>(null);

  // Fetched ahead, because browsers block a window that opens long after the tap.
  useEffect(() => {
    ready.current = null;
    if (isOffline || isSyncing) return;
    fetchSession({ linkId, onWaiting: !!waiting }, isDark).then(
      (session) => (ready.current = session),
      () => (ready.current = null),
    );
  }, [linkId, waiting, isDark, isOffline, isSyncing]);
  useEffect(() => () => attempt.current?.abort(), []);

  async function link(): Promise<void> {
    attempt.current?.abort();
    const controller = new AbortController();
    attempt.current = controller;
    const known = ready.current;
    const isUsable = known && Date.now() - known.fetchedAt < USABLE_MS;
    const session = isUsable
      ? known
      : await fetchSession({ linkId, onWaiting: !!waiting }, isDark);
    const isFinished = await runSheet(session, controller.signal);
    // A second tap has the sheet now. Otherwise it is done with, or its button is gone.
    if (attempt.current === controller) await closeSheet();
    if (!isFinished) return;
    ready.current = null;
    setIsSyncing(true);
    const recapBefore = viewOf(getState(), 'recap')?.id;
    await sync();
    setIsSyncing(false);
    const recap = viewOf(getState(), 'recap');
    if (recap && recap.id !== recapBefore) navigationRef.navigate('Recap');
  }

  const onPress = (): void =>
    void link().catch((error: unknown) => showToast(errorText(error)));
  return { button: { onPress, disabled: isOffline }, isSyncing };
}

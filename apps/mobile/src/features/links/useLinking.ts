import { useEffect, useRef, useState } from 'react';
import { errorText } from '@/i18n';
import { showToast } from '@/shared/components';
import { sync, useIsOffline } from '@/store';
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

/** Links a new account, or with `linkId` adds a statement to that link or signs in to it again. */
export function useLinking(linkId?: string): Linking {
  const isOffline = useIsOffline();
  const { isDark } = usePalette();
  const [isSyncing, setIsSyncing] = useState(false);
  const ready = useRef<LinkingSession | null>(null);
  const attempt = useRef<AbortController | null>(null);

  // Fetched ahead, because browsers block a window that opens long after the tap.
  useEffect(() => {
    if (isOffline || isSyncing) return;
    fetchSession(linkId, isDark).then(
      (session) => (ready.current = session),
      () => (ready.current = null),
    );
  }, [linkId, isDark, isOffline, isSyncing]);
  useEffect(() => () => attempt.current?.abort(), []);

  async function link(): Promise<void> {
    attempt.current?.abort();
    const controller = new AbortController();
    attempt.current = controller;
    const known = ready.current;
    const isUsable = known && Date.now() - known.fetchedAt < USABLE_MS;
    const session = isUsable ? known : await fetchSession(linkId, isDark);
    const isFinished = await runSheet(session, controller.signal);
    // A second tap has the sheet now. Otherwise it is done with, or its button is gone.
    if (attempt.current === controller) await closeSheet();
    if (!isFinished) return;
    ready.current = null;
    setIsSyncing(true);
    await sync();
    setIsSyncing(false);
  }

  const onPress = (): void =>
    void link().catch((error: unknown) => showToast(errorText(error)));
  return { button: { onPress, disabled: isOffline }, isSyncing };
}

import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { currentText } from '@/i18n';
import { notifier, type Note } from '@/services/notifier';
import { showToast } from '@/shared/components';
import { useIsOffline, useList, useView } from '@/store';
import { deliverNotices, enrolDevice } from './deliver';
import { openNote } from './openNote';
import { readPermission, usePermission } from './permission';

function receive(note: Note, event: 'shown' | 'opened'): void {
  if (event === 'opened') return openNote(note);
  // A phone shows its own banner.
  if (Platform.OS !== 'web') return;
  showToast(`${note.title}. ${note.body}`, {
    label: currentText().notices.open,
    onPress: () => openNote(note),
  });
}

/** Keeps the phone's notices in step with the server's for as long as a member is signed in. */
export function useNotices(): void {
  const isGranted = usePermission() === 'granted';
  const memberId = useView('user')?.id;
  const notices = useList('notices');
  const prefs = useView('noticePrefs');
  const isOffline = useIsOffline();

  useEffect(() => notifier.onReceive(receive), []);

  useEffect(() => {
    void readPermission();
    // The member may have changed it in the system's settings.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => foreground.remove();
  }, []);

  useEffect(() => {
    if (isGranted) void deliverNotices();
  }, [isGranted, notices, prefs]);

  useEffect(() => {
    if (!isGranted || !memberId || isOffline) return;
    // A failure is tried again on reconnecting, or at the next start.
    enrolDevice(memberId).catch(() => undefined);
  }, [isGranted, memberId, isOffline]);
}

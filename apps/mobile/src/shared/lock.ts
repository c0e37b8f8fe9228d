import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { currentText } from '@/i18n';
import { deviceLock } from '@/services/lock';
import { openLock, useStore } from '@/store';

export async function askOwner(): Promise<boolean> {
  const { lock, cancel } = currentText().common;
  return !!(await deviceLock?.verify({ title: lock.prompt, cancel }));
}

export async function unlock(): Promise<void> {
  if (await askOwner()) openLock();
}

/** Asks for the owner as the app locks, and keeps it out of the app switcher while the lock is on. */
export function useAppLock(): void {
  const lock = useStore((state) => (state.session ? state.lock : 'off'));
  const isOn = lock !== 'off';
  useEffect(() => (isOn ? deviceLock?.hidePreview() : undefined), [isOn]);
  useEffect(() => {
    if (lock !== 'locked') return;
    Keyboard.dismiss();
    void unlock();
  }, [lock]);
}

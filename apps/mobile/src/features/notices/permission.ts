import { Linking } from 'react-native';
import { create } from 'zustand';
import { notifier, type Permission } from '@/services/notifier';

/** Null until the system has answered. */
export const usePermission = create<Permission | null>(() => null);

export async function readPermission(): Promise<void> {
  usePermission.setState(await notifier.permission(), true);
}

export async function askPermission(): Promise<void> {
  usePermission.setState(await notifier.requestPermission(), true);
}

export function openSystemSettings(): void {
  void Linking.openSettings();
}

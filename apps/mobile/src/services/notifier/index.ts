import { createLocalNotifier } from './localNotifier';
import { tray } from './tray';
import type { Notifier } from './types';

export * from './backgroundSync';
export type { Note, Notifier, Permission } from './types';

export const notifier: Notifier = createLocalNotifier(tray);

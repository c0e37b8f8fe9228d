import type { BodyOf, NoticeRecord } from '@finance-habit/contract';
import type { QuietHours } from '@finance-habit/core/notices';

export type Note = Omit<NoticeRecord, 'deliverAt' | 'premium'>;
export type Permission = 'granted' | 'denied' | 'undetermined';

/** A note reaches the app when it shows while the app is open, and again when it is tapped. */
export type NoteHandler = (note: Note, event: 'shown' | 'opened') => void;

export interface Notifier {
  /** Never prompts. */
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Exclude<Permission, 'undetermined'>>;
  /** What `PUT /devices` stores. */
  registerToken: () => Promise<BodyOf<'PUT /devices'>>;
  setQuietHours: (hours: QuietHours) => void;
  /** Resolves to when the note shows, or to null when that day is full. One id shows at most once. */
  schedule: (note: Note, at: Date) => Promise<Date | null>;
  /** Withdraws every note that has not shown yet. */
  cancelQueued: () => Promise<void>;
  /** Returns a function that unsubscribes. */
  onReceive: (handler: NoteHandler) => () => void;
  /** Removes queued and shown notes, the token and all memory of them. */
  clear: () => Promise<void>;
}

/** The platform's own notifications, with no rules of ours. */
export interface Tray {
  /** `askable` while the system would still show its prompt. */
  access: () => Promise<'granted' | 'askable' | 'blocked'>;
  ask: () => Promise<void>;
  /** Replaces a queued note with the same id. */
  show: (note: Note, at: Date) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  listen: (handler: NoteHandler) => () => void;
  empty: () => Promise<void>;
}

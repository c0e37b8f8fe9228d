import type { NoteHandler, Tray } from './types';

/** A longer timer overflows and fires at once. Every sync schedules afresh, so none that long is needed. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const handlers = new Set<NoteHandler>();

function cancel(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** A page cannot schedule while it is closed, so notices reach only the open app, which needs no permission. */
export const tray: Tray = {
  access: async () => 'granted',
  ask: async () => undefined,

  async show(note, at) {
    cancel(note.id);
    const wait = at.getTime() - Date.now();
    if (wait > LONGEST_TIMER_MS) return;
    const deliver = (): void => {
      timers.delete(note.id);
      handlers.forEach((handler) => handler(note, 'shown'));
    };
    timers.set(note.id, setTimeout(deliver, wait));
  },

  cancel: async (id) => cancel(id),

  listen(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  empty: async () => [...timers.keys()].forEach(cancel),
};

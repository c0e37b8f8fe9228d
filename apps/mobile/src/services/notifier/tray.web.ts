import type { NoteHandler, Tray } from './types';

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
    const deliver = (): void => {
      timers.delete(note.id);
      handlers.forEach((handler) => handler(note, 'shown'));
    };
    timers.set(note.id, setTimeout(deliver, at.getTime() - Date.now()));
  },

  cancel: async (id) => cancel(id),

  listen(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  empty: async () => [...timers.keys()].forEach(cancel),
};

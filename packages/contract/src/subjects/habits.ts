import type { Subject } from '../subject';

export const habitsApi = { routes: {}, lists: {}, views: {} } satisfies Subject;

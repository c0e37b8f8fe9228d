import type { Subject } from '../subject';

export const gamesApi = { routes: {}, lists: {}, views: {} } satisfies Subject;

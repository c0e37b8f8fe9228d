import type { Subject } from '../subject';

export const goalsApi = { routes: {}, lists: {}, views: {} } satisfies Subject;

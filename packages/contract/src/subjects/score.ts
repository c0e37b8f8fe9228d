import type { Subject } from '../subject';

export const scoreApi = { routes: {}, lists: {}, views: {} } satisfies Subject;

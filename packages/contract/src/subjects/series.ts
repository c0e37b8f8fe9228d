import type { Subject } from '../subject';

export const seriesApi = { routes: {}, lists: {}, views: {} } satisfies Subject;

import type { Subject } from '../subject';

export const exportsApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

import type { Subject } from '../subject';

export const analysisApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

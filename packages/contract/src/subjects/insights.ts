import type { Subject } from '../subject';

export const insightsApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

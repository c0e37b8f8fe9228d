import type { Subject } from '../subject';

export const achievementsApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

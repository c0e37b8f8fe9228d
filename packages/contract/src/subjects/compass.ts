import type { Subject } from '../subject';

export const compassApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

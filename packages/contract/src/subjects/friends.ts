import type { Subject } from '../subject';

export const friendsApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

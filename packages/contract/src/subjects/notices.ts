import type { Subject } from '../subject';

export const noticesApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

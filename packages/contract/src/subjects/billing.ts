import type { Subject } from '../subject';

export const billingApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

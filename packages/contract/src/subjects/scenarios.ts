import type { Subject } from '../subject';

export const scenariosApi = {
  routes: {},
  lists: {},
  views: {},
} satisfies Subject;

import type { exportsApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const exportsFeature: Feature<typeof exportsApi> = {
  handlers: {},
  lists: {},
  views: {},
};

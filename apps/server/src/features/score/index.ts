import type { scoreApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const scoreFeature: Feature<typeof scoreApi> = {
  handlers: {},
  lists: {},
  views: {},
};

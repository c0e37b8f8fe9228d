import type { insightsApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const insightsFeature: Feature<typeof insightsApi> = {
  handlers: {},
  lists: {},
  views: {},
};

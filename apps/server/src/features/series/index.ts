import type { seriesApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const seriesFeature: Feature<typeof seriesApi> = {
  handlers: {},
  lists: {},
  views: {},
};

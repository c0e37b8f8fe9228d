import type { analysisApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const analysisFeature: Feature<typeof analysisApi> = {
  handlers: {},
  lists: {},
  views: {},
};

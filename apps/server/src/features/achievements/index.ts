import type { achievementsApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const achievementsFeature: Feature<typeof achievementsApi> = {
  handlers: {},
  lists: {},
  views: {},
};

import type { friendsApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const friendsFeature: Feature<typeof friendsApi> = {
  handlers: {},
  lists: {},
  views: {},
};

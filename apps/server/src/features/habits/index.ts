import type { habitsApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const habitsFeature: Feature<typeof habitsApi> = {
  handlers: {},
  lists: {},
  views: {},
};

import type { goalsApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const goalsFeature: Feature<typeof goalsApi> = {
  handlers: {},
  lists: {},
  views: {},
};

import type { gamesApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const gamesFeature: Feature<typeof gamesApi> = {
  handlers: {},
  lists: {},
  views: {},
};

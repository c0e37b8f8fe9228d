import type { scoreApi } from '@finance-habit/contract';
import { score } from '../../db/collections/score';
import { synced, type Feature } from '../../http/feature';

export const scoreFeature: Feature<typeof scoreApi> = {
  handlers: {},
  lists: {},
  views: { score: synced(score) },
};

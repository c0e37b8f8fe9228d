import type { compassApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const compassFeature: Feature<typeof compassApi> = {
  handlers: {},
  lists: {},
  views: {},
};

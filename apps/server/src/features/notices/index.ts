import type { noticesApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const noticesFeature: Feature<typeof noticesApi> = {
  handlers: {},
  lists: {},
  views: {},
};

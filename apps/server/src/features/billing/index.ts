import type { billingApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const billingFeature: Feature<typeof billingApi> = {
  handlers: {},
  lists: {},
  views: {},
};

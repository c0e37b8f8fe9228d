import type { scenariosApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';

export const scenariosFeature: Feature<typeof scenariosApi> = {
  handlers: {},
  lists: {},
  views: {},
};

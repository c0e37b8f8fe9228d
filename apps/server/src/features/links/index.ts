import type { linksApi } from '@finance-habit/contract';
import { accounts } from '../../db/collections/ledger';
import { links } from '../../db/collections/links';
import { synced, type Feature } from '../../http/feature';

export const linksFeature: Feature<typeof linksApi> = {
  handlers: {},
  lists: { links: synced(links), accounts: synced(accounts) },
  views: {},
};

import type { exportsApi } from '@finance-habit/contract';
import { writeOwnFile } from '../../banks/statements';
import type { Feature } from '../../http/feature';

export const exportsFeature: Feature<typeof exportsApi> = {
  handlers: {
    'GET /export.csv': ({ member }) => writeOwnFile(member.ledger),
  },
  lists: {},
  views: {},
};

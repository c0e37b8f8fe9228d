import type { recapApi } from '@finance-habit/contract';
import { recap } from '../../db/collections/updates';
import { synced, type Feature } from '../../http/feature';
import { recapReport } from './report';

export const recapFeature: Feature<typeof recapApi> = {
  handlers: {
    'GET /recap': ({ member, wording }) => {
      const stored = member.view(recap);
      return { recap: stored && recapReport(member, stored, wording) };
    },

    'PUT /recap/seen': async ({ body, write }) => {
      await write((draft) => {
        const stored = draft.view(recap);
        // A statement that came meanwhile has not been seen.
        if (stored?.id !== body.id) return;
        draft.set(recap, { ...stored, isSeen: true });
      });
      return {};
    },
  },
  lists: {},
  views: { recap: synced(recap) },
};

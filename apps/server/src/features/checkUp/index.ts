import type { checkUpApi } from '@finance-habit/contract';
import { checkUp, NOT_DUE, openQuestion } from '../../db/collections/checkUp';
import { synced, type Feature } from '../../http/feature';

const PASSES_REMEMBERED = 100;

export const checkUpFeature: Feature<typeof checkUpApi> = {
  handlers: {
    'PATCH /check-up': async ({ body, write }) => {
      await write((draft) => {
        const { dueSince, passedIds } = draft.view(checkUp) ?? NOT_DUE;
        draft.set(checkUp, {
          dueSince: body.isDue === false ? null : dueSince,
          passedIds: passedIds
            .concat(body.passedId ?? [])
            .slice(-PASSES_REMEMBERED),
        });
      });
      return {};
    },
  },
  lists: {},
  views: {
    checkUp: synced(checkUp, ({ dueSince }) => ({ isDue: dueSince !== null })),
    openQuestion: synced(openQuestion),
  },
};

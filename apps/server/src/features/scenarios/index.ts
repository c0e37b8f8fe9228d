import type { scenariosApi } from '@finance-habit/contract';
import { MAX_SCENARIOS } from '@finance-habit/core/scenarios';
import { scenarios } from '../../db/collections/scenarios';
import { newId } from '../../db/ids';
import { synced, type Feature } from '../../http/feature';
import { found, refusal } from '../../http/refusal';
import { basisOf } from './basis';
import { changeFrom, targetFrom } from './terms';

export const scenariosFeature: Feature<typeof scenariosApi> = {
  handlers: {
    'GET /scenarios': ({ member }) => ({ scenarios: member.all(scenarios) }),

    'GET /scenarios/basis': ({ member, today }) => ({
      basis: basisOf(member, today),
    }),

    'POST /scenarios': async ({ body, write, now }) => {
      const { id = newId() } = body;
      const saved = await write((draft) => {
        if (draft.get(scenarios, id)) return;
        if (draft.all(scenarios).length >= MAX_SCENARIOS) {
          throw refusal(409, 'too_many', (t) =>
            t.scenarios.tooMany(MAX_SCENARIOS),
          );
        }
        const { currency } = draft;
        draft.put(scenarios, {
          id,
          ...targetFrom(body, draft),
          ...changeFrom(body, currency),
          currency,
          createdAt: now.toISOString(),
          premium: true,
        });
      });
      return found(saved.get(scenarios, id));
    },

    'GET /scenarios/:id': ({ member, params }) =>
      found(member.get(scenarios, params.id)),

    'PATCH /scenarios/:id': async ({ params: { id }, body, write }) => {
      const saved = await write((draft) => {
        const scenario = found(draft.get(scenarios, id));
        const change = changeFrom(body, scenario.currency);
        draft.put(scenarios, { ...scenario, ...change });
      });
      return found(saved.get(scenarios, id));
    },

    'DELETE /scenarios/:id': async ({ params: { id }, write }) => {
      await write((draft) => {
        found(draft.get(scenarios, id));
        draft.remove(scenarios, id);
      });
      return {};
    },
  },
  lists: { scenarios: synced(scenarios) },
  views: {},
};

import type { goalsApi } from '@finance-habit/contract';
import { goalOutlook } from '@finance-habit/core/goals';
import { firstCuts } from '@finance-habit/core/insights';
import { goalProgress, goals } from '../../db/collections/goals';
import { newId } from '../../db/ids';
import { synced, type Feature } from '../../http/feature';
import { found } from '../../http/refusal';
import { addGoal } from '../addGoal';
import { goalReport } from './report';
import { sceneOf, swapStep, takeSteps } from './steps';
import { checkedTerms, editedGoal } from './terms';

export const goalsFeature: Feature<typeof goalsApi> = {
  handlers: {
    'GET /goals': ({ member }) => ({ goals: member.all(goalProgress) }),

    'POST /goals': async ({ body, write, today, now }) => {
      const id = body.id ?? newId();
      const saved = await write((draft) => {
        if (draft.get(goals, id)) return;
        addGoal(draft, id, checkedTerms(body, draft, today), today, now);
      });
      return found(saved.get(goalProgress, id));
    },

    'GET /goals/outlook': ({ member, today }) => {
      const scene = sceneOf(member, today);
      return goalOutlook(
        member.history,
        scene.standings,
        today,
        firstCuts(scene),
      );
    },

    'GET /goals/:id': ({ member, params }) =>
      found(member.get(goalProgress, params.id)),

    'GET /goals/:id/report': ({ member, params, today, wording }) =>
      goalReport(member, params.id, today, wording),

    'PATCH /goals/:id': async ({ body, params, write, today }) => {
      const saved = await write((draft) => {
        draft.put(
          goals,
          editedGoal(found(draft.get(goals, params.id)), body, today),
        );
      });
      return found(saved.get(goalProgress, params.id));
    },

    'DELETE /goals/:id': async ({ params, write }) => {
      await write((draft) => {
        draft.remove(goals, found(draft.get(goals, params.id)).id);
      });
      return {};
    },

    'POST /goals/:id/plan': (call) => takeSteps(call, call.params.id),

    'POST /goals/:id/levers/:leverId': (call) =>
      takeSteps(call, call.params.id, call.params.leverId),

    'POST /goals/:id/levers/:leverId/swap': (call) =>
      swapStep(call, call.params, call.body.essential ?? false),
  },
  lists: { goals: synced(goalProgress) },
  views: {},
};

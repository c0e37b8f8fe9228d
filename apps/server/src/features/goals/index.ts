import type { goalsApi } from '@finance-habit/contract';
import { goalOutlook, standingsOf } from '@finance-habit/core/goals';
import { leverCard, topLevers } from '@finance-habit/core/insights';
import { goalProgress, goals } from '../../db/collections/goals';
import { newId } from '../../db/ids';
import { synced, type Feature } from '../../http/feature';
import { found } from '../../http/refusal';
import { addGoal } from '../addGoal';
import { accept } from '../insights';
import { goalReport, leverId, situationOf } from './report';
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
      const { history } = member;
      return goalOutlook(
        history,
        standingsOf(member.all(goals), history, today),
        today,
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

    'POST /goals/:id/levers/:leverId': async ({
      member,
      params,
      write,
      today,
      now,
      wording,
    }) => {
      const scene = found(situationOf(member, params.id, today).scene);
      const lever = found(
        topLevers(scene).find((one) => leverId(one) === params.leverId),
      );
      const card = leverCard(lever, scene, now.toISOString());
      await write((draft) =>
        accept(draft, card, { today, now, wording }, true),
      );
      return { insightId: card.id };
    },
  },
  lists: { goals: synced(goalProgress) },
  views: {},
};

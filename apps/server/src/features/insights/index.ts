import type { insightsApi } from '@finance-habit/contract';
import { answer } from '@finance-habit/core/insights';
import { insights, lessons, reminders } from '../../db/collections/insights';
import type { Draft } from '../../db/draft';
import { synced, type Feature } from '../../http/feature';
import { found } from '../../http/refusal';
import { accept, endStep, undo } from './actions';
import { presentCard, presentLesson, presentReminder } from './present';

export { accept, endStep };

function forget(draft: Draft, cardIds: readonly string[]): void {
  for (const card of draft.all(insights)) {
    if (cardIds.includes(card.id))
      draft.put(insights, { ...card, teaches: false });
  }
}

export const insightsFeature: Feature<typeof insightsApi> = {
  handlers: {
    'GET /insights': ({ member, wording }) => ({
      insights: member
        .all(insights)
        .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
        .map((card) => presentCard(card, wording)),
    }),

    'PATCH /insights/:id': async ({ body, params, write, today, wording }) => {
      const saved = await write((draft) => {
        const card = found(draft.get(insights, params.id));
        draft.put(
          insights,
          answer(card, body.state, body.reason ?? null, today),
        );
      });
      return presentCard(found(saved.get(insights, params.id)), wording);
    },

    'POST /insights/:id/accept': async ({
      params,
      write,
      today,
      now,
      wording,
    }) => {
      const saved = await write((draft) =>
        accept(draft, found(draft.get(insights, params.id)), {
          today,
          now,
          wording,
        }),
      );
      return presentCard(found(saved.get(insights, params.id)), wording);
    },

    'POST /insights/:id/undo': async ({ params, write, wording }) => {
      const saved = await write((draft) =>
        undo(draft, found(draft.get(insights, params.id))),
      );
      return presentCard(found(saved.get(insights, params.id)), wording);
    },

    'DELETE /reminders/:id': async ({ params, write }) => {
      await write((draft) =>
        endStep(draft, found(draft.get(reminders, params.id)).id),
      );
      return {};
    },

    'DELETE /lessons/:id': async ({ params, write }) => {
      await write((draft) =>
        forget(draft, found(draft.get(lessons, params.id)).cardIds),
      );
      return {};
    },

    'DELETE /lessons': async ({ write }) => {
      await write((draft) =>
        forget(
          draft,
          draft.all(lessons).flatMap((lesson) => lesson.cardIds),
        ),
      );
      return {};
    },
  },
  lists: {
    insights: synced(insights, presentCard),
    reminders: synced(reminders, presentReminder),
    lessons: synced(lessons, presentLesson),
  },
  views: {},
};

import type { HabitRecord, habitsApi } from '@finance-habit/contract';
import {
  limitText,
  MAX_HABITS,
  firstTestedOn,
  startHabit,
  weeksBrokenBefore,
  withRule,
} from '@finance-habit/core/habits';
import {
  habits,
  habitStandings,
  type StoredStanding,
} from '../../db/collections/habits';
import { newId } from '../../db/ids';
import { synced, type Feature } from '../../http/feature';
import { found, refusal } from '../../http/refusal';
import { ruleFrom } from './rule';

function presentHabit(standing: StoredStanding): HabitRecord {
  const { limitType, open, currency } = standing;
  return {
    ...standing,
    limit: limitText(standing, currency),
    open: {
      ...open,
      used: limitText({ limitType, limit: open.used }, currency),
    },
  };
}

export const habitsFeature: Feature<typeof habitsApi> = {
  handlers: {
    'GET /habits': ({ member }) => ({
      habits: member.all(habitStandings).map(presentHabit),
    }),

    'GET /habits/trial': ({ query, member, today }) => {
      const rule = ruleFrom(query, member);
      const weeksBroken = weeksBrokenBefore(rule, member.history, today);
      const testedOn = firstTestedOn({ ...rule, since: today }, member.history);
      return { weeksBroken, qualifies: testedOn !== null };
    },

    'POST /habits': async ({ body, write, today }) => {
      const { id = newId(), name } = body;
      const saved = await write((draft) => {
        if (draft.get(habits, id)) return;
        if (draft.all(habits).length >= MAX_HABITS) {
          throw refusal(409, 'too_many', (t) => t.habits.tooMany(MAX_HABITS));
        }
        const { currency } = draft;
        const rule = ruleFrom(body, draft);
        draft.put(habits, startHabit({ id, name, currency }, rule, today));
      });
      return presentHabit(found(saved.get(habitStandings, id)));
    },

    'GET /habits/:id': ({ member, params }) =>
      presentHabit(found(member.get(habitStandings, params.id))),

    'PATCH /habits/:id': async ({ params: { id }, body, write, today }) => {
      const saved = await write((draft) => {
        const habit = found(draft.get(habits, id));
        const { name = habit.name, ...changes } = body;
        draft.put(habits, { ...habit, name });
        if (Object.keys(changes).length === 0) return;
        const limit = limitText(habit, habit.currency);
        const rule = ruleFrom({ ...habit, limit, ...changes }, draft, habit);
        draft.put(habits, {
          ...withRule(habit, rule, draft.history, today),
          name,
        });
      });
      return presentHabit(found(saved.get(habitStandings, id)));
    },

    'DELETE /habits/:id': async ({ params: { id }, write }) => {
      await write((draft) => {
        found(draft.get(habits, id));
        draft.remove(habits, id);
      });
      return {};
    },
  },
  lists: { habits: synced(habitStandings, presentHabit) },
  views: {},
};

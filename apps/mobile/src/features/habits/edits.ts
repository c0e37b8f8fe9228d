import type { HabitRecord } from '@finance-habit/contract';
import { periodOf, type HabitDraft } from '@finance-habit/core/habits';
import { newId } from '@/services/device';
import {
  currencyOf,
  getState,
  listOf,
  queueEdit,
  sendEdit,
  todayOf,
  type EditOutcome,
} from '@/store';

const RULE_FIELDS = [
  'scope',
  'scopeValue',
  'limitType',
  'limit',
  'period',
] as const;

export function changesRule(habit: HabitRecord, draft: HabitDraft): boolean {
  return (
    habit.status === 'otherCurrency' ||
    RULE_FIELDS.some((field) => habit[field] !== draft[field])
  );
}

/** How a habit shows until the server has judged it. */
function unjudged(
  draft: HabitDraft,
): Omit<HabitRecord, 'id' | 'bestStreak' | 'bestDays'> {
  const state = getState();
  const merchant = listOf(state, 'transactions').find(
    (row) => row.merchantKey === draft.scopeValue,
  );
  return {
    ...draft,
    currency: currencyOf(state),
    merchantName:
      draft.scope === 'merchant'
        ? (merchant?.merchantName ?? draft.scopeValue)
        : null,
    currentStreak: 0,
    lastEvaluated: null,
    status: 'waiting',
    open: { ...periodOf(draft.period, todayOf(state)), used: '0' },
    recent: [],
    lastBreach: null,
    correction: null,
    qualifies: false,
  };
}

export function createHabit(draft: HabitDraft): Promise<EditOutcome<unknown>> {
  const id = newId();
  return sendEdit('POST /habits', { body: { id, ...draft } }, [
    {
      insert: 'habits',
      record: { id, bestStreak: 0, bestDays: 0, ...unjudged(draft) },
    },
  ]);
}

export function updateHabit(
  habit: HabitRecord,
  draft: HabitDraft,
): Promise<EditOutcome<unknown>> {
  const { id } = habit;
  const isNewRule = changesRule(habit, draft);
  const body = isNewRule ? draft : { name: draft.name };
  return sendEdit('PATCH /habits/:id', { params: { id }, body }, [
    { patch: 'habits', where: { id }, set: isNewRule ? unjudged(draft) : body },
  ]);
}

export function deleteHabit(id: string): void {
  queueEdit('DELETE /habits/:id', { params: { id } }, [
    { remove: 'habits', where: { id } },
  ]);
}

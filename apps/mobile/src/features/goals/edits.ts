import type { GoalRecord } from '@finance-habit/contract';
import { currentText } from '@/i18n';
import { showToast } from '@/shared/components';
import { queueEdit } from '@/store';

export function setClosed({ id }: GoalRecord, closed: boolean): void {
  queueEdit('PATCH /goals/:id', { params: { id }, body: { closed } }, [
    {
      patch: 'goals',
      where: { id },
      set: { status: closed ? 'closed' : 'measuring' },
    },
  ]);
}

export function closeGoal(goal: GoalRecord): void {
  const { goals, common } = currentText();
  setClosed(goal, true);
  showToast(goals.actions.closed, {
    label: common.undo,
    onPress: () => setClosed(goal, false),
  });
}

export function retarget(
  { id }: GoalRecord,
  terms: Partial<Pick<GoalRecord, 'targetAmount' | 'targetDate'>>,
): void {
  queueEdit('PATCH /goals/:id', { params: { id }, body: terms }, [
    { patch: 'goals', where: { id }, set: terms },
  ]);
}

export function deleteGoal(id: string): void {
  queueEdit('DELETE /goals/:id', { params: { id } }, [
    { remove: 'goals', where: { id } },
    { remove: 'insights', where: { goalId: id, kind: 'goal' } },
    { remove: 'reminders', where: { goalId: id } },
  ]);
}

import type { InsightRecord } from '@finance-habit/contract';
import type { DismissReason, InsightState } from '@finance-habit/core/insights';
import { currentText } from '@/i18n';
import { showToast } from '@/shared/components';
import { queueEdit, type Effect } from '@/store';

function change(id: string, set: Partial<InsightRecord>): Effect {
  return { patch: 'insights', where: { id }, set };
}

function mark(
  { id }: InsightRecord,
  state: InsightState,
  reason?: DismissReason,
): void {
  queueEdit(
    'PATCH /insights/:id',
    { params: { id }, body: { state, reason } },
    [change(id, { state })],
  );
}

export function markRead(card: InsightRecord): void {
  if (card.state === 'new') mark(card, 'read');
}

export function dismiss(card: InsightRecord, reason?: DismissReason): void {
  const { insights, common } = currentText();
  mark(card, 'dismissed', reason);
  showToast(insights.dismissed, {
    label: common.undo,
    onPress: () => mark(card, 'read'),
  });
}

/** The card shows its own label as done until the server's wording arrives. */
export function acceptAdvice({ id, action }: InsightRecord): void {
  const done = action && { ...action, done: action.label, canUndo: true };
  queueEdit('POST /insights/:id/accept', { params: { id } }, [
    change(id, { state: 'read', action: done }),
  ]);
}

export function undoAdvice({
  id,
  action = null,
}: Pick<InsightRecord, 'id'> & Partial<InsightRecord>): void {
  queueEdit('POST /insights/:id/undo', { params: { id } }, [
    change(id, { action: action && { ...action, done: null } }),
    { remove: 'reminders', where: { id } },
  ]);
}

export function cancelReminder(id: string): void {
  queueEdit('DELETE /reminders/:id', { params: { id } }, [
    { remove: 'reminders', where: { id } },
  ]);
}

import type { ScenarioRecord } from '@finance-habit/contract';
import { newId } from '@/services/device';
import { queueEdit, sendEdit, type EditOutcome } from '@/store';

export type NewScenario = Omit<ScenarioRecord, 'id' | 'createdAt' | 'premium'>;

export function saveScenario(
  scenario: NewScenario,
): Promise<EditOutcome<unknown>> {
  const id = newId();
  const { scope, target, changePct, weeklyAmount } = scenario;
  const createdAt = new Date().toISOString();
  return sendEdit(
    'POST /scenarios',
    { body: { id, scope, target, changePct, weeklyAmount } },
    [
      {
        insert: 'scenarios',
        record: { ...scenario, id, createdAt, premium: true },
      },
    ],
  );
}

export function deleteScenario(id: string): void {
  queueEdit('DELETE /scenarios/:id', { params: { id } }, [
    { remove: 'scenarios', where: { id } },
  ]);
}

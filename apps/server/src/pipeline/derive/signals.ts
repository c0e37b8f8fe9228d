import { essentialCategories } from '@finance-habit/core/insights';
import { updatePlainCards } from '@finance-habit/core/insights/plain';
import { goalCards, insights, plainCards } from '../../db/collections/insights';
import type { Derivation } from '../derivation';

export function deriveSignals(derivation: Derivation): void {
  const { draft, history, today, hour, now, changedFrom } = derivation;

  const advice = goalCards(draft);
  const before = plainCards(draft);
  const after = updatePlainCards(before, {
    history,
    today,
    hour,
    now: now.toISOString(),
    changedFrom,
    essentials: essentialCategories(advice),
    goalCardsToday: advice.filter(({ date }) => date === today).length,
  });
  const kept = new Set(after.map((card) => card.id));
  for (const { id } of before) if (!kept.has(id)) draft.remove(insights, id);
  for (const card of after) draft.put(insights, card);
}

import { monthlyPersonality } from '@finance-habit/core/personality';
import { personality } from '../../db/collections/personality';
import type { Derivation } from '../derivation';

/** For free members too, so that a friend can compare with them. */
export function derivePersonality(derivation: Derivation): void {
  const { draft, history, now } = derivation;
  const stored = draft.view(personality);
  const read = monthlyPersonality(history, stored?.range.to ?? null);
  if (!read) return draft.set(personality, null);
  draft.set(personality, {
    ...read,
    currency: history.currency,
    computedAt:
      stored?.range.to === read.range.to
        ? stored.computedAt
        : now.toISOString(),
    premium: true,
  });
}

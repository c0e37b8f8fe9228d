import { baselineOf, roundFigure, suggestedReduceDate } from '../goals';
import type { Candidate } from './goalCard';
import { findLevers, leverFacts } from './levers';
import type { Setting } from './scene';
import { byCategory } from './subject';

export const SUGGESTION_COOLDOWN_DAYS = 56;

/** For a member without goals: a reduce goal, prefilled from their best lever. */
export function goalSuggestion(setting: Setting): Candidate | null {
  const { history, today, material } = setting;
  const [lever] = findLevers(setting, byCategory);
  if (!lever || lever.effect.amount < material) return null;
  const { subject, evidence } = lever;
  const { category } = subject;
  const baseline = baselineOf(history, category, today);
  const target = roundFigure(lever.managed.amount, history.currency);
  if (!baseline || target <= 0 || baseline - target < material) return null;
  const targetDate = suggestedReduceDate(today);
  return {
    goal: null,
    topic: 'suggestion',
    finding: {
      facts: { rule: 'suggestion', lever: leverFacts(lever), baseline, target },
      subject,
      weight: baseline - target,
      observations: evidence.length,
      evidence,
      action: {
        type: 'createGoal',
        terms: { type: 'reduce', category, targetAmount: target, targetDate },
      },
    },
  };
}

import { categoryOutlook, suggestedDate } from '../goals';
import type { Candidate } from './goalCard';
import { findLevers, leverFacts, type FoundLever } from './levers';
import type { Setting } from './scene';
import { byCategory } from './subject';

export const SUGGESTION_COOLDOWN_DAYS = 56;

/** For a member without goals: a reduce goal, prefilled from their best lever. */
export function goalSuggestion(setting: Setting): Candidate | null {
  // Groceries come last: they are large, but seldom where anyone wants to begin.
  const isFood = ({ subject }: FoundLever): number =>
    Number(subject.category === 'groceries');
  const [best] = findLevers(setting, byCategory)
    .sort((a, b) => isFood(a) - isFood(b))
    .flatMap((lever) => suggestionFrom(lever, setting) ?? []);
  return best ?? null;
}

function suggestionFrom(
  lever: FoundLever,
  { history, today, material }: Setting,
): Candidate | null {
  const { subject, evidence } = lever;
  const { category } = subject;
  const outlook = categoryOutlook(history, category, today);
  if (!outlook) return null;
  const { baseline, suggestedTarget: target } = outlook;
  if (target <= 0 || baseline - target < material / 2) return null;
  const targetDate = suggestedDate('reduce', today);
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

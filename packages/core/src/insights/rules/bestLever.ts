import { leverFacts, leversOf, type FoundLever } from '../levers';
import type { Finding, GoalRule } from '../rule';

const ABOVE_MANAGED = 1.25;

/** Behind, while a flexible category runs well above a level that the member has managed. */
export const bestLever: GoalRule<'bestLever'> = {
  name: 'bestLever',
  goalTypes: ['save', 'reduce'],
  statuses: ['behind'],
  cooldownDays: 28,
  about: 'money',
  find: (scene) =>
    leversOf(scene)
      // One restaurant's months swing by chance. Taxis have no category of their own.
      .filter(
        ({ subject }) => !subject.merchant || subject.category === 'transport',
      )
      .filter((lever) => isStrong(lever, scene.material))
      .map(leverFinding),
};

function isStrong(
  { now, managed, effect }: FoundLever,
  material: number,
): boolean {
  return (
    now.amount >= managed.amount * ABOVE_MANAGED && effect.amount >= material
  );
}

export function leverFinding(lever: FoundLever): Finding<'bestLever'> {
  return {
    facts: { rule: 'bestLever', ...leverFacts(lever) },
    subject: lever.subject,
    occasion: lever.now.month,
    weight: lever.effect.amount,
    observations: lever.evidence.length,
    evidence: lever.evidence,
    action: lever.action,
  };
}

import { candidateOf } from './candidates';
import { goalCardOf, type GoalCard } from './goalCard';
import type { FoundLever } from './levers';
import { bestLever, leverFinding } from './rules/bestLever';
import type { Scene } from './scene';

/** The card that the member would have been shown for a lever that they chose themselves. */
export function leverCard(
  lever: FoundLever,
  scene: Scene,
  now: string,
): GoalCard {
  const candidate = candidateOf(leverFinding(lever), bestLever, scene.standing);
  return goalCardOf(candidate, scene, now);
}

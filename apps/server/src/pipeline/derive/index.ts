import type { Derivation } from '../derivation';
import { deriveAchievements } from './achievements';
import { deriveCheckUp } from './checkUp';
import { deriveCompass } from './compass';
import { deriveGoals } from './goals';
import { deriveHabits } from './habits';
import { deriveInsights } from './insights';
import { deriveMonth } from './month';
import { deriveNotices } from './notices';
import { derivePersonality } from './personality';
import { deriveScore } from './score';
import { deriveSeries } from './series';
import { deriveUpdates } from './updates';
import { deriveVerdict } from './verdict';

/** In order: a step may read what earlier ones wrote. */
const STEPS: readonly ((derivation: Derivation) => void)[] = [
  deriveMonth,
  deriveSeries,
  deriveCompass,
  deriveHabits,
  deriveGoals,
  deriveCheckUp,
  deriveInsights,
  deriveVerdict,
  deriveScore,
  derivePersonality,
  deriveAchievements,
  deriveUpdates,
  deriveNotices,
];

export function derive(derivation: Derivation): void {
  for (const step of STEPS) step(derivation);
}

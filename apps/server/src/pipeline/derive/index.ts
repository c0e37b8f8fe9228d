import { breather } from '../../db/breathe';
import type { Derivation } from '../derivation';
import { deriveAchievements } from './achievements';
import { deriveCompass } from './compass';
import { deriveGoalInsights } from './goalInsights';
import { deriveGoals } from './goals';
import { deriveHabits } from './habits';
import { deriveMonth } from './month';
import { deriveNotices } from './notices';
import { deriveScore } from './score';
import { deriveSeries } from './series';
import { deriveSignals } from './signals';

/** In order: a step may read what earlier ones wrote. */
const STEPS: readonly ((derivation: Derivation) => void)[] = [
  deriveMonth,
  deriveSeries,
  deriveCompass,
  deriveHabits,
  deriveGoals,
  deriveSignals,
  deriveGoalInsights,
  deriveScore,
  deriveAchievements,
  deriveNotices,
];

export async function derive(derivation: Derivation): Promise<void> {
  const breathe = breather();
  for (const step of STEPS) {
    step(derivation);
    await breathe();
  }
}

import type { Derivation } from '../derivation';

export function deriveGoalInsights(_derivation: Derivation): void {}

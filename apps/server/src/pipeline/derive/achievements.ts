import type { Derivation } from '../derivation';

export function deriveAchievements(_derivation: Derivation): void {}

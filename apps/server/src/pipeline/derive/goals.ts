import type { Derivation } from '../derivation';

export function deriveGoals(_derivation: Derivation): void {}

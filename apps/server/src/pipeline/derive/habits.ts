import type { Derivation } from '../derivation';

export function deriveHabits(_derivation: Derivation): void {}

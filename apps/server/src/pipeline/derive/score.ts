import type { Derivation } from '../derivation';

export function deriveScore(_derivation: Derivation): void {}

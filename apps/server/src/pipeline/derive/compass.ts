import type { Derivation } from '../derivation';

export function deriveCompass(_derivation: Derivation): void {}

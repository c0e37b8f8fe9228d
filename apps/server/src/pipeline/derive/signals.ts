import type { Derivation } from '../derivation';

export function deriveSignals(_derivation: Derivation): void {}

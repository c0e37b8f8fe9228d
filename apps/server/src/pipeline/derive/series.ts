import type { Derivation } from '../derivation';

export function deriveSeries(_derivation: Derivation): void {}

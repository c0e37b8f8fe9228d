import type { Derivation } from '../derivation';

export function deriveNotices(_derivation: Derivation): void {}

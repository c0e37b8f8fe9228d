import type { planning as source } from '../en/planning';

export const planning: typeof source = {};

import type { score as source } from '../en/score';

export const score: typeof source = {};

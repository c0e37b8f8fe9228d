import type { goals as source } from '../en/goals';

export const goals: typeof source = {};

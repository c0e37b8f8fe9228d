import type { habits as source } from '../en/habits';

export const habits: typeof source = {};

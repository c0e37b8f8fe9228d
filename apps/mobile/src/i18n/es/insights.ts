import type { insights as source } from '../en/insights';

export const insights: typeof source = {};

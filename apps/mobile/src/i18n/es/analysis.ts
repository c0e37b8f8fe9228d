import type { analysis as source } from '../en/analysis';

export const analysis: typeof source = {};

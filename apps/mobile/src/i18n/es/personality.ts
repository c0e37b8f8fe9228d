import type { personality as source } from '../en/personality';

export const personality: typeof source = {};

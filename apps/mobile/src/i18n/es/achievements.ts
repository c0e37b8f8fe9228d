import type { achievements as source } from '../en/achievements';

export const achievements: typeof source = {};

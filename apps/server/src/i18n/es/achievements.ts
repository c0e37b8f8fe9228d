import type * as en from '../en/achievements';

export const achievements: typeof en.achievements = {};

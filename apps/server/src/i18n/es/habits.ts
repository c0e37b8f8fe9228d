import type * as en from '../en/habits';

export const habits: typeof en.habits = {};

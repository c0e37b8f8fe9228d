import type * as en from '../en/goals';

export const goals: typeof en.goals = {};

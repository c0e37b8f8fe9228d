import type * as en from '../en/scenarios';

export const scenarios: typeof en.scenarios = {};

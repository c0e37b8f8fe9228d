import type * as en from '../en/billing';

export const billing: typeof en.billing = {};

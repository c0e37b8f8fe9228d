import { localBilling } from './localBilling';
import type { Billing } from './types';

export type * from './types';

export const billing: Billing = localBilling();

import type { cashflow as source } from '../en/cashflow';

export const cashflow: typeof source = {};

import type { paywall as source } from '../en/paywall';

export const paywall: typeof source = {};

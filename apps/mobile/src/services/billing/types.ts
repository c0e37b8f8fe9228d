import type { BillingOffers } from '@finance-habit/contract';

/** "unchanged" is a purchase that was cancelled, or a restore that found nothing. */
export type BillingResult = 'granted' | 'unchanged';

/** The server holds the tier, so sync after a grant. A failure throws, and changes nothing. */
export interface Billing {
  getOffers: () => Promise<BillingOffers>;
  startTrial: () => Promise<BillingResult>;
  purchase: () => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
}

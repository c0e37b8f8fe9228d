import { z } from 'zod';
import type { Subject } from '../subject';
import { memberApi } from './member';

const subscription = memberApi.views.user.pick({
  tier: true,
  trialEndsAt: true,
});

const offers = z.object({
  trialDays: z.number(),
  canStartTrial: z.boolean(),
  /** Whether this server accepts the app's local purchases, where nothing is charged. */
  acceptsLocalPurchases: z.boolean(),
});

export type BillingOffers = z.infer<typeof offers>;

export const billingApi = {
  routes: {
    'GET /billing/offers': {
      summary: 'What the member may start or buy on this server',
      access: 'member',
      output: offers,
    },
    'POST /billing/trial': {
      summary: "Start the account's one trial, which needs no receipt",
      access: 'member',
      output: subscription,
    },
    'POST /billing/purchase': {
      summary: 'Buy premium locally. Only a development server accepts it',
      access: 'member',
      output: subscription,
    },
    'POST /billing/restore': {
      summary: 'Restore a local purchase. Without one the tier is unchanged',
      access: 'member',
      body: z.object({ hasLocalPurchase: z.boolean().optional() }),
      output: subscription,
    },
  },
  lists: {},
  views: {},
} satisfies Subject;

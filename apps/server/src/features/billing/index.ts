import type { billingApi, User } from '@finance-habit/contract';
import {
  canStartTrial,
  hasPremium,
  TRIAL_DAYS,
  trialFrom,
} from '@finance-habit/core/tiers';
import type { Feature, MemberCall } from '../../http/feature';
import { refusal } from '../../http/refusal';
import { presentUser } from '../member';

/** A local purchase has no receipt to verify, so the app's word counts only where the operator says so. */
async function grantLocalPurchase({
  services,
  write,
  now,
}: MemberCall<
  'POST /billing/purchase' | 'POST /billing/restore'
>): Promise<User> {
  if (!services.settings.localBilling) {
    throw refusal(409, 'not_for_sale', (t) => t.billing.notForSale);
  }
  const saved = await write((draft) => {
    draft.updateProfile({ tier: 'premium' });
  });
  return presentUser(saved.profile, now);
}

export const billingFeature: Feature<typeof billingApi> = {
  handlers: {
    'GET /billing/offers': ({ member, services }) => ({
      trialDays: TRIAL_DAYS,
      canStartTrial: canStartTrial(member.profile),
      acceptsLocalPurchases: services.settings.localBilling,
    }),

    'POST /billing/trial': async ({ write, now }) => {
      const saved = await write((draft) => {
        // A second tap neither fails nor moves the end.
        if (hasPremium(draft.profile, now.getTime())) return;
        if (!canStartTrial(draft.profile)) {
          throw refusal(409, 'trial_used', (t) => t.billing.trialUsed);
        }
        draft.updateProfile(trialFrom(now.getTime()));
      });
      return presentUser(saved.profile, now);
    },

    'POST /billing/purchase': grantLocalPurchase,

    'POST /billing/restore': (call) => {
      const { body, member, now } = call;
      return body.hasLocalPurchase && member.profile.tier !== 'premium'
        ? grantLocalPurchase(call)
        : presentUser(member.profile, now);
    },
  },
  lists: {},
  views: {},
};

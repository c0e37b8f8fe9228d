import type { memberApi, User } from '@finance-habit/contract';
import { tierAt } from '@finance-habit/core/tiers';
import {
  monthSummary,
  profile,
  type Profile,
} from '../../db/collections/profile';
import { synced, type Feature } from '../../http/feature';
import { invalidFields } from '../../http/refusal';
import { isTimeZone } from '../../pipeline/localTime';

export function presentUser(stored: Profile, now: Date): User {
  return { ...stored, tier: tierAt(stored, now.getTime()) };
}

export const memberFeature: Feature<typeof memberApi> = {
  handlers: {
    'GET /me': ({ member, now }) => presentUser(member.profile, now),

    'PATCH /me': async ({ body, member, write, now }) => {
      const { timezone, currency } = body;
      if (timezone && !isTimeZone(timezone)) {
        throw invalidFields((t) => ({ timezone: t.refusals.unknownTimeZone }));
      }
      const held = member.ledger.accounts.map((account) => account.currency);
      if (currency && held.length > 0 && !held.includes(currency)) {
        throw invalidFields((t) => ({ currency: t.refusals.unknownCurrency }));
      }
      const saved = await write((draft) => {
        draft.updateProfile(body);
        if (currency) draft.updateProfile({ hasChosenCurrency: true });
      });
      return presentUser(saved.profile, now);
    },
  },
  lists: {},
  views: {
    user: synced(profile, (stored, _wording, _member, now) =>
      presentUser(stored, now),
    ),
    month: synced(monthSummary),
  },
};

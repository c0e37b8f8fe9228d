import { addDays } from '@finance-habit/core/calendar';
import { z } from 'zod';
import { SANDBOX_PROFILES, type SandboxTrouble } from '../../banks/sandbox';
import {
  earnedBeforeSample,
  links,
  type StoredLink,
} from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import { textsFor } from '../../i18n';
import { removeLink } from '../../pipeline/ledger/removal';
import { refreshFeed } from '../../pipeline/refreshFeeds';

const TROUBLES = {
  relogin: { status: 'reauth_required', afterDays: 0 },
  reloginTomorrow: { status: 'reauth_required', afterDays: 1 },
  outage: { status: 'error', afterDays: 0 },
} as const;

export const BEHAVIOURS = [
  'reliable',
  'relogin',
  'reloginTomorrow',
  'outage',
] as const;

export const sandboxChoices = z.object({
  profile: z.enum(SANDBOX_PROFILES),
  behaviour: z.enum(BEHAVIOURS).default('reliable'),
  seed: z.number().int().default(1),
  /** The member has agreed to remove whatever is linked now. */
  replace: z.boolean().default(false),
});

export type SandboxChoices = z.infer<typeof sandboxChoices>;

/** Sample data mixes with nothing else, so it takes the place of every other link. */
export function linkSandbox(
  draft: Draft,
  id: string,
  { profile, seed, behaviour }: SandboxChoices,
  now: Date,
): void {
  for (const link of draft.all(links)) removeLink(draft, link);
  draft.set(earnedBeforeSample, draft.earnedRecords());
  const { today, language } = draft.profile;
  const login = { profile, seed, linkedOn: today };
  const { sandboxName } = textsFor(language).links;
  const link: StoredLink = {
    id,
    institutionName: sandboxName,
    source: 'sandbox',
    status: 'connected',
    lastSyncAt: null,
    feed: { login, trouble: null, through: null },
  };
  const linked = refreshFeed(draft, link, now);
  if (behaviour === 'reliable') return;
  const { status, afterDays } = TROUBLES[behaviour];
  setTrouble(draft, linked, { status, from: addDays(today, afterDays) }, now);
}

export function reconnect(draft: Draft, link: StoredLink, now: Date): void {
  setTrouble(draft, link, null, now);
}

function setTrouble(
  draft: Draft,
  link: StoredLink,
  trouble: SandboxTrouble | null,
  now: Date,
): void {
  const feed = link.feed && { ...link.feed, trouble };
  refreshFeed(draft, { ...link, feed }, now);
}

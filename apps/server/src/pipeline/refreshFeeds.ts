import { addDays } from '@finance-habit/core/calendar';
import type { SourceAccount } from '@finance-habit/core/intake';
import { askSandbox, firstSandboxDay } from '../banks/sandbox';
import { accountSettings } from '../db/collections/ledger';
import { links, type StoredLink } from '../db/collections/links';
import type { Draft } from '../db/draft';
import { ingest, openAccount } from './ingest';

/** Each fetch reaches back over every hold that may still be open. */
const REFETCHED_DAYS = 7;

/** Runs when the member reaches a new day, which is `draft.profile.today`. */
export function refreshFeeds(draft: Draft, now: Date): void {
  for (const link of draft.all(links)) refreshFeed(draft, link, now);
}

/** Fetches a link's new rows and stores the link with the status that its bank gave. */
export function refreshFeed(
  draft: Draft,
  link: StoredLink,
  now: Date,
): StoredLink {
  const { feed } = link;
  if (!feed) return link;
  const first = firstSandboxDay(feed.login);
  const from = feed.through ? addDays(feed.through, -REFETCHED_DAYS) : first;
  const period = { from, to: draft.profile.today };
  const reply = askSandbox(feed.login, feed.trouble, period);
  const refreshed = { ...link, status: reply.status };
  if (reply.status === 'connected') {
    const deliveries = reply.accounts.map((source) => ({
      source,
      accountId: accountFor(draft, link, source),
    }));
    ingest(draft, { uploadId: link.id, period, deliveries });
    refreshed.lastSyncAt = now.toISOString();
    refreshed.feed = { ...feed, through: period.to };
  }
  draft.put(links, refreshed);
  return refreshed;
}

function accountFor(
  draft: Draft,
  { id: itemId }: StoredLink,
  source: SourceAccount,
): string {
  const id = `${itemId}.${source.key}`;
  if (!draft.get(accountSettings, id)) {
    const [name, type] = [source.name ?? '', source.type ?? 'other'];
    openAccount(draft, source, { id, itemId, name, type });
  }
  return id;
}

import { entriesOf, type Entry } from '../../db/snapshot';
import type { MemberCall, Synced } from '../../http/feature';

export interface SyncedRecords {
  lists: Record<string, Synced<unknown>>;
  views: Record<string, Synced<unknown>>;
}

export interface ChangedRecords {
  shown: Record<string, unknown>;
  deleted: Record<string, string[]>;
}

/** Every list and view but the transactions, as this member may see them. */
export function changedRecords(
  { lists, views }: SyncedRecords,
  {
    member,
    wording,
    isPremium,
    now,
  }: MemberCall<'GET /sync' | 'GET /export.json'>,
  since: number,
): ChangedRecords {
  const isHidden = (record: unknown): boolean =>
    record === null ||
    (!isPremium && (record as { premium?: boolean }).premium === true);

  function changesIn({ collection, present }: Synced<unknown>): Entry[] {
    return entriesOf(member.snapshot, collection, since).map((entry) => {
      const shown =
        entry.value === null
          ? null
          : present(entry.value as never, wording, member, now);
      return { ...entry, value: isHidden(shown) ? null : shown };
    });
  }

  const changed: ChangedRecords = { shown: {}, deleted: {} };
  for (const [name, list] of Object.entries(lists)) {
    const changes = changesIn(list);
    const gone = changes.filter(({ value }) => value === null);
    changed.shown[name] = changes.flatMap(({ value }) => value ?? []);
    if (gone.length > 0) changed.deleted[name] = gone.map(({ id }) => id);
  }
  for (const [name, view] of Object.entries(views)) {
    changed.shown[name] = changesIn(view)[0]?.value;
  }
  return changed;
}

import { LRUCache } from 'lru-cache';
import type { Draft } from './draft';
import { eraseDeleted } from './engine';
import { ledgerMonthsOf } from './ledgerMonths';
import { Member } from './member';
import type { Database, Tables } from './schema';
import { sealEntry, unsealEntry } from './sealedRecords';
import { newKey, seal, unseal } from './sealing';
import { advance, emptySnapshot, type Entry } from './snapshot';
import { RECORD_FORMAT, upgraded } from './upgrades';
import { confirmKeys, type Vault } from './vault';

export type Credentials = Pick<
  Tables['users'],
  'email_key' | 'password_hash' | 'recovery_hash'
>;

interface Opened {
  member: Member;
  key: Buffer;
}

const CACHED_ROWS = 150_000;
const ROWS_WORTH_OF_OTHER_RECORDS = 300;
const CACHE_IDLE_MS = 10 * 60_000;
const RECORDS_PER_INSERT = 500;

/**
 * Loads and commits members. The cache holds no state of its own: every load checks
 * the member's version in the database, and reads only the records written since.
 */
export class MemberStore {
  private readonly cache = new LRUCache<string, Opened>({
    maxSize: CACHED_ROWS,
    // Capped, since a member who did not fit would be read whole for every request.
    sizeCalculation: ({ member }) =>
      Math.min(
        CACHED_ROWS,
        ledgerMonthsOf(member.snapshot).reduce(
          (size, { rows }) => size + rows.length,
          ROWS_WORTH_OF_OTHER_RECORDS,
        ),
      ),
    ttl: CACHE_IDLE_MS,
    ttlAutopurge: true,
  });

  constructor(private readonly vault: Vault) {}

  async load(id: string): Promise<Member | null> {
    return (await this.open(id))?.member ?? null;
  }

  /** Null when the address or the friend code is taken. */
  async create(draft: Draft, credentials: Credentials): Promise<Member | null> {
    const key = newKey();
    return this.save(draft, key, draft.changes(), async (db) => {
      await confirmKeys(db, this.vault);
      return db
        .insertInto('users')
        .values({
          ...credentials,
          id: draft.id,
          friend_code: draft.profile.friendCode,
          wrapped_key: seal(this.vault.serverKey, key, draft.id),
          version: 1,
          due_at: draft.profile.dueAt,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning('version')
        .executeTakeFirst();
    });
  }

  /** Null when another process wrote first, or the member is gone. Nothing is saved then. */
  async commit(draft: Draft): Promise<Member | null> {
    const opened = this.cache.get(draft.id) ?? (await this.open(draft.id));
    if (!opened) return null;
    const changes = draft.changes();
    if (changes.length === 0) return opened.member;
    return this.update(draft, opened.key, changes);
  }

  async delete(id: string): Promise<void> {
    await this.vault.db.deleteFrom('users').where('id', '=', id).execute();
    this.cache.delete(id);
    await eraseDeleted(this.vault.db);
  }

  private async open(id: string): Promise<Opened | null> {
    const cached = this.cache.get(id);
    const known = cached?.member.snapshot ?? emptySnapshot(id);
    // One statement, so that the version and the records come from the same moment.
    const rows = await this.vault.db
      .selectFrom('users')
      .leftJoin('records', (join) =>
        join
          .onRef('records.user_id', '=', 'users.id')
          .on('records.version', '>', known.version),
      )
      .select(['users.version as latest', 'wrapped_key'])
      .select(['slot', 'records.version', 'sealed'])
      .where('users.id', '=', id)
      .execute();
    const [user] = rows;
    if (!user) return null;
    if (cached && user.latest === known.version) return cached;
    if (user.latest < known.version) {
      // The database went back in time, as after a failover.
      this.cache.delete(id);
      return this.open(id);
    }

    const key = unseal(this.vault.serverKey, user.wrapped_key, id);
    const entries: Entry[] = [];
    let format = RECORD_FORMAT;
    for (const { slot, version, sealed } of rows) {
      if (slot === null || version === null || sealed === null) continue;
      const record = unsealEntry(key, { slot, version, sealed });
      entries.push(record.entry);
      format = Math.min(format, record.format);
    }
    const member = new Member(advance(known, user.latest, entries));
    if (format === RECORD_FORMAT) return this.remember(member, key);

    // Every record is sealed again, so that a member's records always share one format.
    const draft = upgraded(member, format);
    const version = user.latest + 1;
    const all = [...entries, ...draft.changes()].map(
      (entry): [string, Entry] => [
        `${entry.collection} ${entry.id}`,
        { ...entry, version },
      ],
    );
    await this.update(draft, key, [...new Map(all).values()]);
    return this.open(id);
  }

  private update(
    draft: Draft,
    key: Buffer,
    changes: Entry[],
  ): Promise<Member | null> {
    // This one statement is both the member's lock and the sync cursor.
    return this.save(draft, key, changes, (db) =>
      db
        .updateTable('users')
        .set((eb) => ({
          version: eb('version', '+', 1),
          due_at: draft.profile.dueAt,
        }))
        .where('id', '=', draft.id)
        .where('version', '=', draft.snapshot.version)
        .returning('version')
        .executeTakeFirst(),
    );
  }

  private async save(
    draft: Draft,
    key: Buffer,
    changes: Entry[],
    claimVersion: (db: Database) => Promise<{ version: number } | undefined>,
  ): Promise<Member | null> {
    const rows = changes.map((entry) => sealEntry(key, draft.id, entry));
    const claimed = await this.vault.db.transaction().execute(async (db) => {
      const claim = await claimVersion(db);
      if (claim) await putRecords(db, rows);
      return claim;
    });
    if (!claimed) return null;
    const snapshot = advance(draft.snapshot, claimed.version, changes);
    return this.remember(new Member(snapshot).succeed(draft), key).member;
  }

  private remember(member: Member, key: Buffer): Opened {
    const opened = { member, key };
    this.cache.set(member.id, opened);
    return opened;
  }
}

async function putRecords(
  db: Database,
  rows: Tables['records'][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += RECORDS_PER_INSERT) {
    await db
      .insertInto('records')
      .values(rows.slice(start, start + RECORDS_PER_INSERT))
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'slot']).doUpdateSet((eb) => ({
          version: eb.ref('excluded.version'),
          sealed: eb.ref('excluded.sealed'),
        })),
      )
      .execute();
  }
}

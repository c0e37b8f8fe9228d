import type { Ledger } from '@finance-habit/core/intake';
import {
  areSameRows,
  buildHistory,
  type History,
} from '@finance-habit/core/ledger';
import { isDeepStrictEqual } from 'node:util';
import { SINGLE_ID, type Collection, type Single } from './collection';
import { accounts, merchantRules } from './collections/ledger';
import { profile, type Profile } from './collections/profile';
import { ledgerRowsOf } from './ledgerMonths';
import type { Snapshot } from './snapshot';

/** A read-only view of everything that is stored for one member. Its records are shared: never mutate them. */
export class Member {
  protected knownLedger: Ledger | undefined;
  protected knownHistory: History | undefined;

  constructor(readonly snapshot: Snapshot) {}

  get id(): string {
    return this.snapshot.memberId;
  }

  get profile(): Profile {
    return this.view(profile) as Profile;
  }

  get currency(): string {
    return this.profile.currency;
  }

  get ledger(): Ledger {
    return (this.knownLedger ??= {
      accounts: this.all(accounts),
      rows: ledgerRowsOf(this.snapshot),
      merchantRules: this.byId(merchantRules),
    });
  }

  get history(): History {
    if (this.knownHistory?.currency !== this.currency) {
      const { ledger } = this;
      this.knownHistory = buildHistory(
        ledger.accounts,
        ledger.rows,
        this.currency,
      );
    }
    return this.knownHistory;
  }

  /** Takes over the history of the draft that became this member, with all that rules have cached on it. */
  succeed(draft: Member): this {
    const [own, drafted] = [this.ledger, draft.ledger];
    const isSame =
      areSameRows(own.rows, drafted.rows) &&
      isDeepStrictEqual(own.accounts, drafted.accounts);
    if (isSame) this.knownHistory = draft.history;
    return this;
  }

  /** In order of id, so that every process sees the same order. */
  all<Stored extends { id: string }>({ name }: Collection<Stored>): Stored[] {
    return this.idsIn(name)
      .sort()
      .map((id) => this.valueAt(name, id) as Stored | null)
      .filter((record) => record !== null);
  }

  byId<Stored extends { id: string }>(
    collection: Collection<Stored>,
  ): Map<string, Omit<Stored, 'id'>> {
    return new Map(this.all(collection).map(({ id, ...rest }) => [id, rest]));
  }

  get<Stored extends { id: string }>(
    { name }: Collection<Stored>,
    id: string,
  ): Stored | undefined {
    return (this.valueAt(name, id) as Stored | null) ?? undefined;
  }

  view<Stored>({ name }: Single<Stored>): Stored | null {
    return this.valueAt(name, SINGLE_ID) as Stored | null;
  }

  protected idsIn(collection: string): string[] {
    return [...(this.snapshot.entries.get(collection)?.keys() ?? [])];
  }

  protected valueAt(collection: string, id: string): unknown {
    return this.snapshot.entries.get(collection)?.get(id)?.value ?? null;
  }
}

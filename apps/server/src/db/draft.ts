import { choicesOf, type Ledger } from '@finance-habit/core/intake';
import type { History } from '@finance-habit/core/ledger';
import {
  EARNED_NAMES,
  SINGLE_ID,
  type Collection,
  type Single,
} from './collection';
import { accounts, merchantRules, rowChoices } from './collections/ledger';
import { profile, type Profile } from './collections/profile';
import { changedMonths, LEDGER_MONTHS } from './ledgerMonths';
import { Member } from './member';
import type { Entry } from './snapshot';

export type EarnedRecords = Omit<Entry, 'version'>[];

/** A member with unsaved writes laid over. Nothing reaches the database until it is committed whole. */
export class Draft extends Member {
  private readonly writes = new Map<string, Map<string, unknown>>();
  private hasNewLedger = false;

  /** `saved` is the member without this draft's writes. */
  constructor(readonly saved: Member) {
    super(saved.snapshot);
  }

  override get ledger(): Ledger {
    return this.knownLedger ?? this.saved.ledger;
  }

  override get history(): History {
    const isAsStored =
      !this.hasNewLedger &&
      this.currency === this.saved.view(profile)?.currency;
    return isAsStored ? this.saved.history : super.history;
  }

  put<Stored extends { id: string }>(
    { name }: Collection<Stored>,
    record: Stored,
  ): void {
    this.write(name, record.id, record);
  }

  remove({ name }: Collection<{ id: string }>, id: string): void {
    this.write(name, id, null);
  }

  replaceAll<Stored extends { id: string }>(
    collection: Collection<Stored>,
    records: readonly Stored[],
  ): void {
    this.erase(collection.name);
    for (const record of records) this.put(collection, record);
  }

  set<Stored>({ name }: Single<Stored>, value: NoInfer<Stored> | null): void {
    this.write(name, SINGLE_ID, value);
  }

  updateProfile(changes: Partial<Profile>): void {
    this.set(profile, { ...this.profile, ...changes });
  }

  /** Takes the result of a member's edit: stores what they said apart, and caches the rest. */
  setLedger(ledger: Ledger): void {
    const before = this.ledger;
    ledger.rows.forEach((row, place) => {
      if (row === before.rows[place]) return;
      const choices = choicesOf(row);
      if (choices) this.put(rowChoices, { id: row.id, ...choices });
      else if (this.get(rowChoices, row.id)) this.remove(rowChoices, row.id);
    });
    if (ledger.merchantRules !== before.merchantRules) {
      const rules = [...ledger.merchantRules];
      this.replaceAll(
        merchantRules,
        rules.map(([id, rule]) => ({ id, ...rule })),
      );
    }
    this.cacheLedger(ledger);
  }

  /** Keeps a ledger that was derived from the stored facts. It changes none of them. */
  cacheLedger(ledger: Ledger): void {
    const before = this.ledger;
    if (ledger === before) return;
    if (ledger.accounts !== before.accounts) {
      this.replaceAll(accounts, ledger.accounts);
    }
    this.knownLedger = ledger;
    this.knownHistory = undefined;
    this.hasNewLedger = true;
  }

  /** The records of every collection declared `earned`, to set aside while sample data is linked. */
  earnedRecords(): EarnedRecords {
    return [...EARNED_NAMES].flatMap((collection) =>
      this.idsIn(collection)
        .map((id) => ({ collection, id, value: this.valueAt(collection, id) }))
        .filter(({ value }) => value !== null),
    );
  }

  /** Clearing sample data erases what was earned on it, and puts back what was earned before. */
  eraseEarned(earlier: EarnedRecords = []): void {
    for (const name of EARNED_NAMES) this.erase(name);
    for (const { collection, id, value } of earlier) {
      this.write(collection, id, value);
    }
  }

  /** What really differs from the snapshot, as the entries of the next version. */
  changes(): Entry[] {
    const version = this.snapshot.version + 1;
    const changed: Entry[] = [];
    for (const [collection, values] of this.writes) {
      for (const [id, value] of values) {
        const stored = super.valueAt(collection, id);
        if (value === stored) continue;
        const json = JSON.stringify(value);
        if (json === JSON.stringify(stored)) continue;
        // Parsed back, so that a cached record is exactly what another process would read.
        changed.push({ collection, id, version, value: JSON.parse(json) });
      }
    }
    if (!this.hasNewLedger) return changed;
    for (const value of changedMonths(this.snapshot, this.ledger.rows)) {
      changed.push({ collection: LEDGER_MONTHS, id: value.id, version, value });
    }
    return changed;
  }

  protected override idsIn(collection: string): string[] {
    const written = this.writes.get(collection)?.keys() ?? [];
    return [...new Set([...super.idsIn(collection), ...written])];
  }

  protected override valueAt(collection: string, id: string): unknown {
    const written = this.writes.get(collection)?.get(id);
    return written === undefined ? super.valueAt(collection, id) : written;
  }

  private erase(collection: string): void {
    for (const id of this.idsIn(collection)) this.write(collection, id, null);
  }

  private write(collection: string, id: string, value: unknown): void {
    const values = this.writes.get(collection) ?? new Map<string, unknown>();
    this.writes.set(collection, values.set(id, value));
  }
}

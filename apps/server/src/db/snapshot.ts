/** One record as last written. A deleted one stays, with a null value, so that devices learn of it. */
export interface Entry {
  collection: string;
  id: string;
  version: number;
  value: unknown;
}

/** All of a member's records at one version. Never mutated, so requests can share it. */
export interface Snapshot {
  memberId: string;
  version: number;
  entries: ReadonlyMap<string, ReadonlyMap<string, Entry>>;
}

export function emptySnapshot(memberId: string): Snapshot {
  return { memberId, version: 0, entries: new Map() };
}

export function advance(
  snapshot: Snapshot,
  version: number,
  written: readonly Entry[],
): Snapshot {
  const copies = new Map<string, Map<string, Entry>>();
  for (const entry of written) {
    const copy =
      copies.get(entry.collection) ??
      new Map(snapshot.entries.get(entry.collection));
    copies.set(entry.collection, copy.set(entry.id, entry));
  }
  const entries = new Map([...snapshot.entries, ...copies]);
  return { memberId: snapshot.memberId, version, entries };
}

/** In order of id, so that every process sees the same order. Only those written after `since`. */
export function entriesOf(
  snapshot: Snapshot,
  collection: string,
  since: number = 0,
): Entry[] {
  return [...(snapshot.entries.get(collection)?.values() ?? [])]
    .filter(({ version }) => version > since)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

declare const holds: unique symbol;

/** Names one kind of a member's records. The name is stored, so it never changes after a release. */
export interface Collection<Stored extends { id: string }> {
  kind: 'collection';
  name: string;
  [holds]?: Stored;
}

/** Names a record that a member has at most one of. */
export interface Single<Stored> {
  kind: 'single';
  name: string;
  [holds]?: Stored;
}

interface Options {
  /** Earned from the linked data, so it is erased along with sample data. */
  earned?: boolean;
}

export const SINGLE_ID = '';

const earned = new Set<string>();

export const EARNED_NAMES: ReadonlySet<string> = earned;

export function collection<Stored extends { id: string }>(
  name: string,
  options: Options = {},
): Collection<Stored> {
  if (options.earned) earned.add(name);
  return { kind: 'collection', name };
}

export function single<Stored>(
  name: string,
  options: Options = {},
): Single<Stored> {
  if (options.earned) earned.add(name);
  return { kind: 'single', name };
}

import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Tables } from './schema';
import { fingerprint, seal, unseal } from './sealing';
import type { Entry } from './snapshot';
import { RECORD_FORMAT } from './upgrades';

type Row = Tables['records'];
/** Format 1 did not name itself. */
type Sealed = [collection: string, id: string, value: unknown, format?: number];

const SLOT_LENGTH = 22;

/** The one place where a member's data is sealed: every record passes through here. */
export function sealEntry(key: Buffer, memberId: string, entry: Entry): Row {
  const { collection, id, version, value } = entry;
  const slot = fingerprint(key, collection, id).slice(0, SLOT_LENGTH);
  const json = JSON.stringify([collection, id, value, RECORD_FORMAT]);
  const packed = deflateRawSync(json, { level: 1 });
  return { user_id: memberId, slot, version, sealed: seal(key, packed, slot) };
}

export function unsealEntry(
  key: Buffer,
  row: Omit<Row, 'user_id'>,
): { entry: Entry; format: number } {
  const json = inflateRawSync(unseal(key, row.sealed, row.slot)).toString();
  const [collection, id, value, format = 1] = JSON.parse(json) as Sealed;
  return { entry: { collection, id, version: row.version, value }, format };
}

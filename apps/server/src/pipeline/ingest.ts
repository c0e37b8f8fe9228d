import {
  coveredBy,
  takeIn,
  type AccountSettings,
  type Counts,
  type Covering,
  type SourceAccount,
} from '@finance-habit/core/intake';
import {
  accountSettings,
  deliveries,
  merchantRules,
  rowChoices,
  type AccountOrigin,
} from '../db/collections/ledger';
import type { Draft } from '../db/draft';
import { deliveryId, newId, sequenceOf } from '../db/ids';
import { packRows } from '../db/packedRows';
import { factsOf } from './ledger/facts';

export interface Upload extends Covering {
  uploadId: string;
  /** The signature of a file's layout. A feed has none. */
  layout?: string;
  deliveries: readonly {
    /** An account that is open already. */
    accountId: string;
    source: SourceAccount;
    origin?: AccountOrigin;
  }[];
}

const MASK_LENGTH = 4;

export function maskOf({ mask, key }: SourceAccount): string {
  return mask ?? (key ?? '').replace(/\D/g, '').slice(-MASK_LENGTH);
}

/** Adds an account for a source to be delivered into. */
export function openAccount(
  draft: Draft,
  { currency }: SourceAccount,
  details: Pick<AccountSettings, 'itemId' | 'name' | 'type'> & { id?: string },
): AccountSettings {
  const id = details.id ?? newId();
  const account = {
    ...details,
    id,
    currency,
    closed: false,
    newlyOpened: false,
  };
  draft.put(accountSettings, account);
  return account;
}

/** The one way in for a bank's rows, from a file or a feed: stores them whole, and brings the ledger up to date. */
export function ingest(draft: Draft, upload: Upload): Counts {
  const { uploadId, layout = '' } = upload;
  const facts = factsOf(draft);
  const last = sequenceOf(facts.deliveries.at(-1)?.id);
  const covered = coveredBy(upload);
  const arriving = upload.deliveries.map(({ source, ...placed }, place) => ({
    rows: source.rows,
    delivery: {
      ...placed,
      id: deliveryId(last + 1 + place),
      uploadId,
      layout,
      covered,
      mask: maskOf(source),
      currency: source.currency,
      balance: source.balance,
      withdrawnIds: source.withdrawnIds,
    },
  }));
  const { ledger, delivered, choices, ...counts } = takeIn(
    draft.ledger,
    facts,
    arriving,
  );
  for (const { delivery, rows } of delivered) {
    const packedRows = packRows(rows);
    draft.put(deliveries, { ...delivery, rowCount: rows.length, packedRows });
  }
  for (const [id, own] of choices) draft.put(rowChoices, { id, ...own });
  for (const [id, rule] of ledger.merchantRules) {
    if (!facts.merchantRules.has(id)) draft.put(merchantRules, { id, ...rule });
  }
  draft.cacheLedger(ledger);
  return counts;
}

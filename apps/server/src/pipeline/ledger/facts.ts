import { deriveLedger, type Facts } from '@finance-habit/core/intake';
import {
  accountSettings,
  deliveries,
  firstKeys,
  merchantRules,
  rowChoices,
  type StoredDelivery,
} from '../../db/collections/ledger';
import type { Draft } from '../../db/draft';
import type { Member } from '../../db/member';
import { unpackRows } from '../../db/packedRows';

export function factsOf(member: Member): Facts {
  return {
    accounts: member.all(accountSettings),
    deliveries: member.all(deliveries),
    rowsOf: (delivery) => unpackRows((delivery as StoredDelivery).packedRows),
    choices: member.byId(rowChoices),
    merchantRules: member.byId(merchantRules),
    firstKeys: new Map(member.view(firstKeys)),
  };
}

/** Brings the ledger in line with facts that have changed. The `stale` accounts' rows are merged afresh. */
export function rederive(draft: Draft, stale: readonly string[] = []): void {
  const { ledger } = draft;
  draft.cacheLedger(deriveLedger(factsOf(draft), { ledger, stale }));
}

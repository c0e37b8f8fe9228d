import { deliveries, type AccountOrigin } from '../../db/collections/ledger';
import type { Member } from '../../db/member';

/** What each account's uploads have taught, by account id. The latest reading of a layout wins. */
export function originsOf(member: Member): Map<string, AccountOrigin> {
  const origins = new Map<string, AccountOrigin>();
  for (const { accountId, origin } of member.all(deliveries)) {
    if (!origin) continue;
    const earlier = origins.get(accountId);
    origins.set(accountId, {
      keys: [...new Set([...(earlier?.keys ?? []), ...origin.keys])],
      readings: { ...earlier?.readings, ...origin.readings },
    });
  }
  return origins;
}

import type { BodyOf } from '@finance-habit/contract';
import { joinRanges, overlapOf } from '@finance-habit/core/calendar';
import { missingDays, type Account } from '@finance-habit/core/ledger';
import { decimalsOf } from '@finance-habit/core/money';
import type { Collection } from '../../db/collection';
import { goals } from '../../db/collections/goals';
import { habits } from '../../db/collections/habits';
import { accountSettings } from '../../db/collections/ledger';
import { scenarios } from '../../db/collections/scenarios';
import type { Draft } from '../../db/draft';
import { rederive } from './facts';

const PRICED: Collection<{ id: string; currency: string }>[] = [
  goals,
  habits,
  scenarios,
];

export function editAccount(
  draft: Draft,
  account: Account,
  { wasIdle = [], ...edit }: BodyOf<'PATCH /accounts/:id'>,
): void {
  const before = draft.get(accountSettings, account.id);
  if (!before) return;
  // Only days that are missing, so that no edit can make the future known.
  const idle = overlapOf(missingDays(account.coverage), wasIdle);
  const idleDays = joinRanges([...(before.idleDays ?? []), ...idle]);
  const after = { ...before, ...edit, idleDays };
  draft.put(accountSettings, after);
  const isReadAnew =
    after.type !== before.type || after.currency !== before.currency;
  rederive(draft, isReadAnew ? [account.id] : []);
  relabelPlans(draft, before.currency, after.currency);
}

/** Plans that were made on a wrongly labelled account meant its real currency. */
function relabelPlans(draft: Draft, from: string, to: string): void {
  const isStillHeld = draft.ledger.accounts.some(
    ({ currency }) => currency === from,
  );
  if (isStillHeld || decimalsOf(from) !== decimalsOf(to)) return;
  for (const plans of PRICED) {
    for (const plan of draft.all(plans)) {
      if (plan.currency === from) draft.put(plans, { ...plan, currency: to });
    }
  }
}

import type { Day } from '../calendar';
import type { AccountType, History } from '../ledger';

/** A setting as it first was, and as it has been since its latest change. */
interface Setting<Value> {
  first: Value;
  now: Value;
  since: Day;
}

/** The settings that change what the past looks like. A period is judged by those in force then. */
export interface Terms {
  currency: Setting<string>;
  /** By account id. */
  types: Record<string, Setting<AccountType>>;
}

function follow<Value>(
  setting: Setting<Value> | undefined,
  now: Value,
  today: Day,
): Setting<Value> {
  if (setting?.now === now) return setting;
  return { first: setting?.first ?? now, now, since: today };
}

/** `accounts` are all that are linked, in any currency. */
export function followTerms(
  terms: Terms | null,
  { currency, accounts }: Pick<History, 'currency' | 'accounts'>,
  today: Day,
): Terms {
  // Once the first currency's accounts are gone, the change was no choice.
  const isHeld = accounts.some((one) => one.currency === terms?.currency.first);
  return {
    currency: follow(isHeld ? terms?.currency : undefined, currency, today),
    types: Object.fromEntries(
      accounts.map(({ id, type }) => [
        id,
        follow(terms?.types[id], type, today),
      ]),
    ),
  };
}

/** The first day that counts in the main currency. Empty while it is the one that the member started in. */
export function countsFrom({ currency }: Terms): Day {
  return currency.now === currency.first ? '' : currency.since;
}

export function typeOn(
  { types }: Terms,
  accountId: string,
  day: Day,
): AccountType | undefined {
  const type = types[accountId];
  return type && (day < type.since ? type.first : type.now);
}

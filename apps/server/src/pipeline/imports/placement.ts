import type { SourceAccount } from '@finance-habit/core/intake';
import {
  groupBy,
  type Account,
  type AccountType,
} from '@finance-habit/core/ledger';
import type { Layout } from '../../banks/statements';
import type { AccountOrigin } from '../../db/collections/ledger';
import type { Member } from '../../db/member';
import { likelyType } from './accountType';
import { NEW_ACCOUNT, type FileChoices } from './choices';
import { isDoubt, likenessOf, type Doubt, type Likeness } from './likeness';

export interface Placement {
  source: SourceAccount;
  /** The account that it joins. Null makes a new one. */
  account: Account | null;
  /** Null while the member must say. */
  type: AccountType | null;
  doubt: Doubt | null;
}

export interface PlacementHints {
  origins: ReadonlyMap<string, AccountOrigin>;
  fileName: string;
  /** The link whose "Add statement" opened the page. */
  linkId: string | undefined;
  choices: FileChoices;
}

interface Candidate {
  account: Account;
  likeness: Likeness;
}

/** Decides which account each of a file's accounts joins. No two of them join the same one unasked. */
export function placeAccounts(
  member: Member,
  { accounts: sources, layout }: { accounts: SourceAccount[]; layout: Layout },
  { origins, fileName, linkId, choices }: PlacementHints,
): Placement[] {
  const { accounts, rows } = member.ledger;
  const rowsOf = groupBy(rows, (row) => row.accountId);
  const taken = new Set<Account>();
  return sources.map((source, index) => {
    const { target, type: chosenType } = choices.accounts?.[index] ?? {};
    const type = chosenType ?? source.type ?? choices.type;
    const candidates = accounts
      .filter(({ currency }) => currency === source.currency)
      .filter(
        (account) =>
          account.id === target ||
          (!taken.has(account) && (!choices.type || account.type === type)),
      )
      .map((account) => ({
        account,
        likeness: likenessOf(source, layout.signature, {
          account,
          origin: origins.get(account.id),
          rows: rowsOf.get(account.id) ?? [],
        }),
      }));
    const chosen =
      target === NEW_ACCOUNT
        ? undefined
        : (candidates.find(({ account }) => account.id === target) ??
          bestOf(candidates, linkId));
    if (!chosen) {
      const clues = { layout, fileName, known: rows };
      return {
        source,
        account: null,
        type: type ?? likelyType(source, clues),
        doubt: null,
      };
    }
    const { account, likeness } = chosen;
    taken.add(account);
    const doubt = isDoubt(likeness) ? likeness : null;
    return { source, account, type: account.type, doubt };
  });
}

function bestOf(
  candidates: readonly Candidate[],
  linkId: string | undefined,
): Candidate | undefined {
  const first = (
    among: readonly Candidate[],
    likeness: Likeness,
  ): Candidate | undefined => among.find((one) => one.likeness === likeness);
  const inLink = candidates.filter(({ account }) => account.itemId === linkId);
  return (
    first(inLink, 'same') ??
    first(candidates, 'same') ??
    first(inLink, 'similar') ??
    first(inLink, 'unknown') ??
    // The member asked for this link, so a file with no number of its own is offered there, with a warning.
    inLink.find(({ likeness }) => likeness !== 'otherNumber') ??
    first(candidates, 'similar')
  );
}

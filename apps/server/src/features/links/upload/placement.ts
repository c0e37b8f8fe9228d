import type { SourceAccount } from '@finance-habit/core/intake';
import { groupBy, type Account } from '@finance-habit/core/ledger';
import { accountOrigins } from '../../../db/collections/links';
import type { Member } from '../../../db/member';
import { NEW_ACCOUNT, type FileChoices } from './choices';
import { isDoubt, likenessOf, type Doubt, type Likeness } from './likeness';

export interface Placement {
  source: SourceAccount;
  /** The account that it joins. Null makes a new one. */
  account: Account | null;
  doubt: Doubt | null;
}

export interface PlacementHints {
  layout: string;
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
  sources: readonly SourceAccount[],
  { layout, linkId, choices }: PlacementHints,
): Placement[] {
  const { accounts, rows } = member.ledger;
  const rowsOf = groupBy(rows, (row) => row.accountId);
  const taken = new Set<Account>();
  return sources.map((source, index) => {
    const target = choices.accounts?.[index]?.target;
    const candidates = accounts
      .filter(({ currency }) => currency === source.currency)
      .filter((account) => account.id === target || !taken.has(account))
      .map((account) => ({
        account,
        likeness: likenessOf(source, layout, {
          account,
          origin: member.get(accountOrigins, account.id),
          rows: rowsOf.get(account.id) ?? [],
        }),
      }));
    const chosen =
      target === NEW_ACCOUNT
        ? undefined
        : (candidates.find(({ account }) => account.id === target) ??
          bestOf(candidates, linkId));
    if (!chosen) return { source, account: null, doubt: null };
    const { account, likeness } = chosen;
    taken.add(account);
    return { source, account, doubt: isDoubt(likeness) ? likeness : null };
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

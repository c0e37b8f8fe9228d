import type { Day } from '@finance-habit/core/calendar';
import { fullMonthsThrough } from '@finance-habit/core/ledger';
import { isDeepStrictEqual } from 'node:util';
import { goalProgress } from '../../db/collections/goals';
import { habitStandings } from '../../db/collections/habits';
import { accounts } from '../../db/collections/ledger';
import { uploads } from '../../db/collections/links';
import {
  recap,
  waitingStatements,
  type StoredRecap,
} from '../../db/collections/updates';
import type { Draft } from '../../db/draft';
import type { Member } from '../../db/member';
import type { Derivation } from '../derivation';

export function deriveUpdates({ draft, now, changedFrom }: Derivation): void {
  for (const { id, expiresAt } of draft.all(waitingStatements)) {
    if (Date.parse(expiresAt) <= now.getTime()) {
      draft.remove(waitingStatements, id);
    }
  }
  forgetUndone(draft);
  // An upload that says nothing new is stored too, but leaves nothing to recap.
  const isNews =
    changedFrom !== null ||
    !isDeepStrictEqual(draft.ledger.accounts, draft.saved.ledger.accounts);
  if (isNews) noteArrivals(draft);
}

function forgetUndone(draft: Draft): void {
  const last = draft.view(recap);
  if (!last) return;
  const uploadIds = last.uploadIds.filter((id) => draft.get(uploads, id));
  if (uploadIds.length === last.uploadIds.length) return;
  draft.set(recap, uploadIds.length > 0 ? { ...last, uploadIds } : null);
}

/** Here and not in a route, so that every way in ends in a recap. Updates that the member has not seen add up. */
function noteArrivals(draft: Draft): void {
  const { saved } = draft;
  const added = draft.all(uploads).filter(({ id }) => !saved.get(uploads, id));
  const newest = added.find(({ accountIds }) =>
    accountIds.some((id) => saved.get(accounts, id)),
  );
  const asOf = newest && saved.history.asOf;
  if (!newest || !asOf) return;
  const last = draft.view(recap);
  const unseen = last?.isSeen === false ? last : null;
  const known = new Set(saved.ledger.rows.map(({ id }) => id));
  const rowIds = draft.ledger.rows
    .filter(({ id }) => !known.has(id))
    .map(({ id }) => id);
  draft.set(recap, {
    id: newest.id,
    isSeen: false,
    uploadIds: [...(unseen?.uploadIds ?? []), ...added.map(({ id }) => id)],
    rowIds: [...(unseen?.rowIds ?? []), ...rowIds],
    before: unseen?.before ?? standingOf(saved, asOf),
  });
}

function standingOf(member: Member, asOf: Day): StoredRecap['before'] {
  const [lastFullMonth] = fullMonthsThrough(member.history.covered, asOf, 1);
  return {
    asOf,
    lastFullMonth: lastFullMonth ?? null,
    goals: member.all(goalProgress).map(({ id, amount }) => ({ id, amount })),
    habits: member
      .all(habitStandings)
      .map(({ id, currentStreak }) => ({ id, streak: currentStreak })),
  };
}

import { withoutRows } from '@finance-habit/core/achievements';
import {
  coveredBy,
  removeAccounts,
  undoUpload,
} from '@finance-habit/core/intake';
import { achievements } from '../../db/collections/achievements';
import { habits, habitStandings } from '../../db/collections/habits';
import {
  accountOrigins,
  earnedBeforeSample,
  links,
  uploads,
  type StoredLink,
} from '../../db/collections/links';
import type { UploadRecord } from '@finance-habit/contract';
import type { Draft } from '../../db/draft';

export function removeLink(draft: Draft, link: StoredLink): void {
  const accountIds = draft.ledger.accounts
    .filter(({ itemId }) => itemId === link.id)
    .map(({ id }) => id);
  dropAccounts(draft, accountIds);
  draft.remove(links, link.id);
  if (link.source === 'sandbox') {
    draft.eraseEarned(draft.view(earnedBeforeSample) ?? undefined);
    draft.set(earnedBeforeSample, null);
    forgetSampleStreaks(draft);
  }
}

/** Editing a rule freezes its best streak on the habit. The standings just put back hold what it was before the sample. */
function forgetSampleStreaks(draft: Draft): void {
  for (const habit of draft.all(habits)) {
    const earlierBestDays =
      draft.get(habitStandings, habit.id)?.earlierBestDays ?? 0;
    draft.put(habits, { ...habit, earlierBestDays });
  }
}

/** An account that no other file feeds goes too, and so does a link left with no account. */
export function removeUpload(draft: Draft, upload: UploadRecord): void {
  draft.remove(uploads, upload.id);
  const others = draft.all(uploads);
  const remaining = new Map(
    upload.accountIds.map((id) => [
      id,
      others
        .filter(({ accountIds }) => accountIds.includes(id))
        .flatMap(coveredBy),
    ]),
  );
  const goneIds = new Set(draft.ledger.rows.map(({ id }) => id));
  draft.setLedger(undoUpload(draft.ledger, upload.id, remaining));
  for (const { id } of draft.ledger.rows) goneIds.delete(id);
  for (const badge of draft.all(achievements)) {
    const proof = withoutRows(badge.proof, goneIds);
    draft.put(achievements, { ...badge, proof });
  }
  dropAccounts(
    draft,
    upload.accountIds.filter((id) => remaining.get(id)?.length === 0),
  );
  for (const { id } of draft.all(links)) {
    const isEmpty = draft.ledger.accounts.every(({ itemId }) => itemId !== id);
    if (isEmpty) draft.remove(links, id);
  }
}

function dropAccounts(draft: Draft, ids: readonly string[]): void {
  if (ids.length === 0) return;
  draft.setLedger(removeAccounts(draft.ledger, ids));
  for (const id of ids) draft.remove(accountOrigins, id);
  for (const upload of draft.all(uploads)) {
    const accountIds = upload.accountIds.filter((id) => !ids.includes(id));
    if (accountIds.length === 0) draft.remove(uploads, upload.id);
    else draft.put(uploads, { ...upload, accountIds });
  }
}

import { withoutRows } from '@finance-habit/core/achievements';
import type { UploadRecord } from '@finance-habit/contract';
import { ownIdOf } from '@finance-habit/core/intake';
import type { Collection } from '../../db/collection';
import { achievements, milestones } from '../../db/collections/achievements';
import { habits, habitStandings } from '../../db/collections/habits';
import {
  accountSettings,
  deliveries,
  merchantRules,
  rowChoices,
  type StoredDelivery,
} from '../../db/collections/ledger';
import {
  earnedBeforeSample,
  links,
  uploads,
  type StoredLink,
} from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import { factsOf, rederive } from './facts';

export function removeLink(draft: Draft, link: StoredLink): void {
  const accountIds = draft.ledger.accounts
    .filter(({ itemId }) => itemId === link.id)
    .map(({ id }) => id);
  removeDeliveries(draft, ({ accountId }) => accountIds.includes(accountId));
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

export function removeUpload(draft: Draft, upload: UploadRecord): void {
  const goneIds = new Set(draft.ledger.rows.map(({ id }) => id));
  removeDeliveries(draft, ({ uploadId }) => uploadId === upload.id);
  for (const { id } of draft.ledger.rows) goneIds.delete(id);
  for (const badge of draft.all(achievements)) {
    const proof = withoutRows(badge.proof, goneIds);
    draft.put(achievements, { ...badge, proof });
  }
  // One that is still true is found again, with a new proof.
  for (const { id, proof } of draft.all(milestones)) {
    if (proof.rows.some((row) => goneIds.has(row.id)))
      draft.remove(milestones, id);
  }
}

/** With them go the accounts, uploads and links that are left with nothing, and the edits to what is gone. */
function removeDeliveries(
  draft: Draft,
  isGone: (delivery: StoredDelivery) => boolean,
): void {
  const gone = draft.all(deliveries).filter(isGone);
  for (const { id } of gone) draft.remove(deliveries, id);
  const left = draft.all(deliveries);
  const fed = new Set(left.map(({ accountId }) => accountId));
  keepOnly(draft, accountSettings, fed);
  const owners = draft.all(accountSettings).map(({ itemId }) => itemId);
  keepOnly(draft, links, new Set(owners));
  keepOnly(draft, uploads, new Set(left.map(({ uploadId }) => uploadId)));
  for (const upload of draft.all(uploads)) {
    const accountIds = upload.accountIds.filter((id) => fed.has(id));
    draft.put(uploads, { ...upload, accountIds });
  }
  const stale = gone.map(({ accountId }) => accountId);
  rederive(draft, stale);

  const { rows } = draft.ledger;
  keepOnly(draft, merchantRules, new Set(rows.map((row) => row.merchantKey)));
  if (draft.all(rowChoices).length > 0)
    keepOnly(draft, rowChoices, idsIn(draft));
  draft.cacheLedger({
    ...draft.ledger,
    merchantRules: draft.byId(merchantRules),
  });
}

/** Every id that a stored row can take: a hold that a later file withdrew returns when that file is undone. */
function idsIn(draft: Draft): Set<string> {
  const { deliveries: stored, rowsOf } = factsOf(draft);
  const ids = new Set<string>();
  for (const delivery of stored) {
    rowsOf(delivery).forEach(({ knownAs }, place) => {
      ids.add(ownIdOf(delivery, place));
      if (knownAs) ids.add(knownAs);
    });
  }
  return ids;
}

function keepOnly(
  draft: Draft,
  records: Collection<{ id: string }>,
  ids: ReadonlySet<string>,
): void {
  for (const { id } of draft.all(records)) {
    if (!ids.has(id)) draft.remove(records, id);
  }
}

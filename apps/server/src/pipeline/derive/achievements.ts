import {
  reviewBadges,
  watchAccounts,
  withoutRemovedAccounts,
  type SeenAccount,
} from '@finance-habit/core/achievements';
import { addDays, type Day } from '@finance-habit/core/calendar';
import { FRESH_DAYS } from '@finance-habit/core/ledger';
import {
  achievements,
  badgeProgress,
  seenAccounts,
  seenSampleAccounts,
} from '../../db/collections/achievements';
import { storedSnapshots } from '../../db/collections/compass';
import { goals } from '../../db/collections/goals';
import { habits } from '../../db/collections/habits';
import { commitments } from '../../db/collections/insights';
import { links } from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import type { Derivation } from '../derivation';

export function deriveAchievements(derivation: Derivation): void {
  const { draft, history, today, now } = derivation;
  const isSample = draft
    .all(links)
    .some((link) => link.source === 'sandbox' && link.status !== 'removed');
  forgetUnlinked(draft);
  const owned = new Set(draft.all(achievements).map(({ code }) => code));
  const { unlocks, progress } = reviewBadges(
    {
      history,
      ledger: draft.ledger,
      today,
      goals: draft.all(goals),
      habits: draft.all(habits),
      commitments: draft.all(commitments),
      snapshots: storedSnapshots(draft),
      seenAccounts: watch(draft, isSample, today),
    },
    owned,
  );
  const isFirstLink = !owned.has('first_link');
  for (const unlock of unlocks) {
    const isOld = unlock.earnedOn < addDays(today, -FRESH_DAYS);
    draft.put(achievements, {
      ...unlock,
      id: unlock.code,
      unlockedAt: `${unlock.earnedOn}T00:00:00.000Z`,
      discoveredAt: now.toISOString(),
      backfilled: isFirstLink || isOld,
      celebrated: false,
      isSample,
      currency: history.currency,
    });
  }
  draft.set(badgeProgress, progress);
}

/** A badge outlives its accounts, though its evidence does not. One earned on sample data goes with them. */
function forgetUnlinked(draft: Draft): void {
  const linkedIds = new Set(draft.ledger.accounts.map(({ id }) => id));
  for (const badge of draft.all(achievements)) {
    const proof = withoutRemovedAccounts(badge.proof, linkedIds);
    if (badge.isSample && proof.accounts.length === 0) {
      draft.remove(achievements, badge.id);
    } else if (proof !== badge.proof) {
      draft.put(achievements, { ...badge, proof });
    }
  }
}

// Sample and real accounts are watched apart, since removing one kind hides nothing about the other.
function watch(draft: Draft, isSample: boolean, today: Day): SeenAccount[] {
  const { accounts, rows } = draft.ledger;
  const real = watchAccounts(
    draft.view(seenAccounts) ?? [],
    isSample ? [] : accounts,
    rows,
    today,
  );
  const sample = isSample
    ? watchAccounts(draft.view(seenSampleAccounts) ?? [], accounts, rows, today)
    : null;
  draft.set(seenAccounts, real);
  draft.set(seenSampleAccounts, sample);
  return sample ?? real;
}

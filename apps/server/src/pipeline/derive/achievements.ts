import {
  badgesAwaiting,
  factsOf,
  followTerms,
  reviewBadges,
  withoutRemovedAccounts,
} from '@finance-habit/core/achievements';
import { addDays } from '@finance-habit/core/calendar';
import { FRESH_DAYS } from '@finance-habit/core/ledger';
import {
  achievements,
  badgeProgress,
  badgeTerms,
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
  if (history.transactions.length === 0) {
    draft.set(badgeProgress, badgesAwaiting('linkAccount', owned));
    return;
  }
  const { accounts } = draft.ledger;
  const { currency } = history;
  const terms = followTerms(
    draft.view(badgeTerms),
    { currency, accounts },
    today,
  );
  draft.set(badgeTerms, terms);
  const { unlocks, progress } = reviewBadges(
    factsOf({
      history,
      terms,
      joinedOn: draft.get(achievements, 'first_link')?.earnedOn ?? today,
      today,
      goals: draft.all(goals),
      habits: draft.all(habits),
      commitments: draft.all(commitments),
      snapshots: storedSnapshots(draft),
    }),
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

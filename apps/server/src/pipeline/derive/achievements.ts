import {
  badgesAwaiting,
  factsOf,
  followTerms,
  reviewBadges,
  sinceJoining,
  withoutRemovedAccounts,
  type Facts,
  type Terms,
  type Unlock,
} from '@finance-habit/core/achievements';
import { addDays } from '@finance-habit/core/calendar';
import { FRESH_DAYS } from '@finance-habit/core/ledger';
import {
  achievements,
  badgeProgress,
  badgeTerms,
  joining,
  milestones,
} from '../../db/collections/achievements';
import { isCheckedUp } from '../../db/collections/checkUp';
import { storedSnapshots } from '../../db/collections/compass';
import { goals } from '../../db/collections/goals';
import { habits } from '../../db/collections/habits';
import { commitments } from '../../db/collections/insights';
import { hasSample } from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import type { Derivation } from '../derivation';
import { goalStandings } from './goals';
import { deriveMilestones } from './milestones';

export function deriveAchievements(derivation: Derivation): void {
  const { draft, history, today } = derivation;
  const { accounts } = draft.ledger;
  const { currency } = history;
  forgetUnlinked(draft);
  const owned = (): Set<string> =>
    new Set(draft.all(achievements).map(({ code }) => code));
  const earlier = draft.view(badgeTerms);
  const terms = followTerms(earlier, { currency, accounts }, today);
  const hasRows = history.transactions.length > 0;

  // Until the first check-up ends, an upload can be undone or completed before it earns anything for good.
  if (!hasRows || !isCheckedUp(draft)) {
    if (hasRows && !owned().has('first_link')) {
      const facts = factsFor(derivation, terms);
      award(derivation, reviewBadges(facts, owned(), ['first_link']).unlocks);
    }
    const step = hasRows ? 'finishCheckUp' : 'linkAccount';
    draft.set(badgeProgress, badgesAwaiting(step, owned()));
    draft.set(badgeTerms, null);
    draft.set(joining, null);
    return draft.replaceAll(milestones, []);
  }

  const facts = factsFor(derivation, terms);
  const { unlocks, progress } = reviewBadges(facts, owned());
  award(derivation, unlocks);
  draft.set(badgeTerms, terms);
  draft.set(badgeProgress, progress);
  deriveMilestones(draft, facts);
  draft.set(joining, {
    ...sinceJoining(facts),
    currency,
    goalsReached: goalStandings(derivation).flatMap(({ goal, reachedOn }) =>
      reachedOn ? goal.name : [],
    ),
  });
}

function factsFor({ draft, history, today }: Derivation, terms: Terms): Facts {
  return factsOf({
    history,
    terms,
    joinedOn: draft.get(achievements, 'first_link')?.earnedOn ?? today,
    today,
    goals: draft.all(goals),
    habits: draft.all(habits),
    commitments: draft.all(commitments),
    snapshots: storedSnapshots(draft),
  });
}

function award(
  { draft, history, today, now }: Derivation,
  unlocks: readonly Unlock[],
): void {
  const isStartingPoint = !draft.view(badgeTerms);
  for (const unlock of unlocks) {
    const isOld = unlock.earnedOn < addDays(today, -FRESH_DAYS);
    draft.put(achievements, {
      ...unlock,
      id: unlock.code,
      unlockedAt: `${unlock.earnedOn}T00:00:00.000Z`,
      discoveredAt: now.toISOString(),
      backfilled: isStartingPoint || isOld,
      celebrated: false,
      isSample: hasSample(draft),
      currency: history.currency,
    });
  }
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

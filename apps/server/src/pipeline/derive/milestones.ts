import {
  findMilestones,
  LASTING_KINDS,
  proofOf,
  type Facts,
} from '@finance-habit/core/achievements';
import { achievements, milestones } from '../../db/collections/achievements';
import type { Draft } from '../../db/draft';

const KEPT_ROWS = 5;

export function deriveMilestones(draft: Draft, facts: Facts): void {
  const { history, joinedOn } = facts;
  const linkedIds = new Set(draft.ledger.accounts.map(({ id }) => id));
  const found = findMilestones(
    facts,
    draft.all(achievements),
    draft.all(milestones),
  );
  const newsOf = new Map(
    found.map(({ id, news }) => [id, JSON.stringify(news)]),
  );
  for (const { id, news, proof } of draft.all(milestones)) {
    const holds =
      LASTING_KINDS.includes(news.kind) ||
      newsOf.get(id) === JSON.stringify(news);
    if (!holds || proof.accounts.some((one) => !linkedIds.has(one.id))) {
      draft.remove(milestones, id);
    }
  }
  for (const { earning, ...milestone } of found) {
    if (draft.get(milestones, milestone.id)) continue;
    const { accounts } = history.on(milestone.date);
    draft.put(milestones, {
      ...milestone,
      proof: proofOf(earning(), accounts, KEPT_ROWS),
      currency: history.currency,
      isFromBeforeJoining: milestone.date < joinedOn,
    });
  }
}

import { isGoalCard } from '@finance-habit/core/insights';
import { byDate } from '@finance-habit/core/ledger';
import { insights } from '../../db/collections/insights';
import { presentCard } from '../../features/insights/present';
import type { Inspected } from './section';

/**
 * The cards that the member has now, by id. With `--days` it is called at the end of
 * each day with the ids already `seen`, to leave out, and each card is kept as it first appeared.
 */
export function inspectInsights(
  { member, wording, indexesOf }: Inspected,
  seen: ReadonlySet<string>,
): Map<string, object> {
  const unseen = member.all(insights).filter(({ id }) => !seen.has(id));
  return new Map(
    unseen.sort(byDate).map((card) => {
      const { date, kind, rule, title, body, action } = presentCard(
        card,
        wording,
      );
      const goal = (isGoalCard(card) && card.goal?.name) || null;
      const evidence = indexesOf(card.evidence);
      return [
        card.id,
        {
          date,
          kind,
          rule,
          goal,
          title,
          body,
          action: action?.label ?? null,
          evidence,
        },
      ];
    }),
  );
}

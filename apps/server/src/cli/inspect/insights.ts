import { byDate } from '@finance-habit/core/ledger';
import { insights } from '../../db/collections/insights';
import { notices } from '../../db/collections/notices';
import { accept } from '../../features/insights';
import { presentCard } from '../../features/insights/present';
import type { Edit } from '../../pipeline/applyEdit';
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
      const goal = card.goal?.name ?? null;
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

/** The notices that show today, by id. */
export function inspectNotices({
  member,
  today,
  wording,
}: Inspected): [string, object][] {
  return member
    .all(notices)
    .filter(({ day }) => day === today)
    .map(({ id, type, facts }) => [
      id,
      { date: today, type, ...wording.texts.notices.notice(facts, wording) },
    ]);
}

/** The edit that takes what today's cards offer, short of changing the member's goals. Null when there is nothing to take. */
export function takeSteps(
  { member, today, wording }: Inspected,
  now: Date,
): Edit | null {
  const offers = member
    .all(insights)
    .filter(
      ({ date, action, expired }) =>
        date === today && action?.type === 'steps' && !expired,
    );
  if (offers.length === 0) return null;
  return (draft) => {
    for (const card of offers) accept(draft, card, { today, now, wording });
  };
}

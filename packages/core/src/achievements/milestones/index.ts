import { monthOf, shiftMonths } from '../../calendar';
import { groupBy } from '../../ledger';
import { badgeOf } from '../badge';
import type { Facts } from '../facts';
import type { Unlock } from '../review';
import { goalQuarters, longestStreaks } from './goalsAndHabits';
import { monthsOnTrack, withinTarget } from './goodMonths';
import {
  LASTING_KINDS,
  MILESTONE_KINDS,
  SAID_BY,
  type Milestone,
} from './milestone';
import { lightest, mostKept } from './personalBests';
import { putAwayTotals, spentLessTotals } from './roundTotals';
import { steadyMonths } from './steadyMonths';
import { stepsHeld } from './stepsHeld';

export * from './milestone';

const MONTHS_BEFORE_JOINING = 12;
/** One good month is often several things at once. It is told as the first of them in `MILESTONE_KINDS`. */
const MOST_A_MONTH = 2;

/** Every milestone from a year before joining on, each from what was known on its day. */
export function findMilestones(
  facts: Facts,
  badges: readonly Pick<Unlock, 'code' | 'earnedOn'>[],
  known: readonly Pick<Milestone, 'date' | 'news'>[],
): Milestone[] {
  const from = shiftMonths(facts.joinedOn, -MONTHS_BEFORE_JOINING);
  const said = new Set(
    badges.map(({ code, earnedOn }) => `${badgeOf(code).family} ${earnedOn}`),
  );
  const isNews = ({ news, date }: Milestone): boolean =>
    date >= from && !said.has(`${SAID_BY[news.kind]} ${date}`);
  const toldStreaks = [
    ...badges.flatMap(({ code, earnedOn }) => {
      const { family, tier } = badgeOf(code);
      return family === 'streak' ? { date: earnedOn, days: tier } : [];
    }),
    ...known.flatMap(({ date, news }) =>
      news.kind === 'longestStreak' ? { date, days: news.count ?? 0 } : [],
    ),
  ];
  const rank = ({ news }: Milestone): number =>
    MILESTONE_KINDS.indexOf(news.kind);
  const monthEnds = facts.months
    .filter(({ flaw, range }) => flaw === null && range.to >= from)
    .flatMap((month) =>
      [withinTarget, lightest, mostKept].flatMap((rule) => rule(facts, month)),
    )
    .concat(spentLessTotals(facts), putAwayTotals(facts), monthsOnTrack(facts))
    .filter(isNews)
    .sort((a, b) => rank(a) - rank(b));
  const found = [...groupBy(monthEnds, ({ date }) => date).values()]
    .flatMap((month) => month.slice(0, MOST_A_MONTH))
    .concat(
      [
        ...goalQuarters(facts),
        ...stepsHeld(facts),
        ...longestStreaks(facts, toldStreaks),
      ].filter(isNews),
    );
  const lasting = known.filter(({ news }) => LASTING_KINDS.includes(news.kind));
  const told = [...found, ...lasting]
    .map(({ date }) => date)
    .concat(badges.map(({ earnedOn }) => earnedOn));
  const steady = steadyMonths(facts, new Set(told.map(monthOf)));
  return [...found, ...steady.filter(isNews)];
}

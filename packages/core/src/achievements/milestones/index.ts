import { monthOf, shiftMonths, type Month } from '../../calendar';
import { badgeOf } from '../badge';
import type { Facts } from '../facts';
import type { Unlock } from '../review';
import {
  goalQuarters,
  longestStreaks,
  type ToldStreak,
} from './goalsAndHabits';
import { monthsOnTrack, withinTarget } from './goodMonths';
import { LASTING_KINDS, SAID_BY, type Milestone } from './milestone';
import { lightest, mostKept } from './personalBests';
import { putAwayTotals, spentLessTotals } from './roundTotals';
import { steadyMonths } from './steadyMonths';
import { stepsHeld } from './stepsHeld';

export * from './milestone';

const MONTHS_BEFORE_JOINING = 12;
/** One good month is often several things at once. Its badges and other events count as one of these. */
const MOST_A_MONTH = 2;

type Badges = readonly Pick<Unlock, 'code' | 'earnedOn'>[];
type Known = readonly Pick<Milestone, 'date' | 'news'>[];

function toldStreaks(badges: Badges, known: Known): ToldStreak[] {
  return [
    ...badges.flatMap(({ code, earnedOn }) => {
      const { family, tier } = badgeOf(code);
      return family === 'streak' ? { date: earnedOn, days: tier } : [];
    }),
    ...known.flatMap(({ date, news }) =>
      news.kind === 'longestStreak' ? { date, days: news.count ?? 0 } : [],
    ),
  ];
}

/** Every milestone from a year before joining on, each from what was known on its day. */
export function findMilestones(
  facts: Facts,
  badges: Badges,
  known: Known,
): Milestone[] {
  const from = shiftMonths(facts.joinedOn, -MONTHS_BEFORE_JOINING);
  const said = new Set(
    badges.map(({ code, earnedOn }) => `${badgeOf(code).family} ${earnedOn}`),
  );
  const isNews = ({ news, date }: Milestone): boolean =>
    date >= from && !said.has(`${SAID_BY[news.kind]} ${date}`);
  const found = [
    ...goalQuarters(facts),
    ...stepsHeld(facts),
    ...longestStreaks(facts, toldStreaks(badges, known)),
  ].filter(isNews);

  const lasting = known.filter(({ news }) => LASTING_KINDS.includes(news.kind));
  const told = new Map(
    [...found, ...lasting]
      .map(({ date }) => date)
      .concat(badges.map(({ earnedOn }) => earnedOn))
      .map((day) => [monthOf(day), 1]),
  );
  const hasRoom = (month: Month): boolean =>
    (told.get(month) ?? 0) < MOST_A_MONTH;
  function tell(monthEnds: readonly Milestone[]): void {
    for (const one of monthEnds.filter(isNews)) {
      const month = monthOf(one.date);
      if (!hasRoom(month)) continue;
      told.set(month, (told.get(month) ?? 0) + 1);
      found.push(one);
    }
  }

  // Best first.
  const months = facts.months.filter(
    ({ flaw, range }) => !flaw && range.to >= from,
  );
  for (const rule of [withinTarget, lightest, mostKept]) {
    tell(months.flatMap((month) => rule(facts, month)));
  }
  tell(spentLessTotals(facts, hasRoom));
  tell(putAwayTotals(facts, hasRoom));
  tell(monthsOnTrack(facts));
  tell(steadyMonths(facts, new Set(told.keys())));
  return found;
}

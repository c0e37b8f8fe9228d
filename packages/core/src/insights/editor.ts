import {
  addDays,
  daysBetween,
  earlierDay,
  weekOf,
  type Day,
} from '../calendar';
import { isFresh } from '../ledger';
import { CARD_LIFE_DAYS, wasShown, type Card } from './card';
import {
  cardOf,
  contentOf,
  isWeekly,
  type Finding,
  type Rule,
} from './finding';
import { preferenceOf } from './learning';
import { isNew, saidBefore } from './memory';
import { RULES } from './rules';
import { sceneOn, type Known, type Scene } from './scene';

export const WEEKLY_HOUR = 8;
const DAILY_CARDS = 3;
const WEEKLY_GOAL_CARDS = 3;
/** The worth that a finding needs. It rises a step for each card of the last seven days, and for each of `BUSY_CARDS` in four weeks. */
const BARS = [0.06, 0.15, 0.3, 0.5, 0.75, 1];
const BUSY_CARDS = [3, 6];

export interface Moment extends Known {
  /** An ISO instant, and its hour of `today`. */
  now: string;
  hour: number;
  /** The day of the previous turn, and the last day with data then. */
  lastDay: Day;
  lastKnown: Day | null;
  /** The earliest day whose rows changed since then. */
  changedFrom: Day | null;
  /** Rows that the member is being asked about. Nothing is said that rests on them. */
  doubtedIds: readonly string[];
}

interface Candidate {
  finding: Finding;
  rule: Rule;
  scene: Scene;
  rank: number;
}

/** One turn of the editor: corrects recent cards, then adds what is new and worth the member's attention. */
export function editCards(moment: Moment): Card[] {
  const { today, now } = moment;
  let cards = moment.cards.flatMap((card) => corrected(card, moment));
  for (const { finding, rule, scene, rank } of candidatesOf({
    ...moment,
    cards,
  })) {
    if (!isNew(finding, rule, cards, today)) continue;
    const card = cardOf(finding, rule, scene, now);
    if (!hasRoom(card, rank, cards)) continue;
    const others = cards.filter(({ id }) => id !== card.id);
    cards = [
      ...others,
      { ...card, before: saidBefore(finding, others, today) },
    ];
  }
  return cards;
}

/** Every rule's findings in one ranking, the best first. */
function candidatesOf(moment: Moment): Candidate[] {
  const { history, today, cards, doubtedIds } = moment;
  if (!history.asOf) return [];
  const daily = sceneOn(moment, earlierDay(history.asOf, today));
  const weekly = weeklyScene(moment);
  const isCurrent = isFresh(history.asOf, today);
  return Object.entries(RULES)
    .flatMap(([name, rule]) => {
      const scene = isWeekly(rule) ? weekly : daily;
      if (!scene || (!isCurrent && name !== 'summary')) return [];
      return rule.find(scene).map((finding) => {
        const own = cards.filter(({ topic }) => topic === finding.topic);
        const { worth } = finding;
        const rank = worth < 1 ? Math.min(0.99, worth * preferenceOf(own)) : 1;
        return { finding, rule, scene, rank };
      });
    })
    .filter(
      ({ finding: { rows, facts } }) =>
        facts.rule === 'summary' ||
        !rows.some(({ id }) => doubtedIds.includes(id)),
    )
    .sort((a, b) => b.rank - a.rank);
}

/** Win, Watch and Move are due on Monday at 08:00, or as soon after as the data reaches Sunday. */
function weeklyScene(moment: Moment): Scene | null {
  const { history, today, hour, lastDay, lastKnown } = moment;
  const monday = weekOf(today).from;
  const sunday = addDays(monday, -1);
  const isDue =
    today === monday
      ? hour >= WEEKLY_HOUR
      : lastDay < monday || (lastKnown ?? '') < sunday;
  return isDue && (history.asOf ?? '') >= sunday
    ? sceneOn(moment, sunday)
    : null;
}

function hasRoom(card: Card, rank: number, all: readonly Card[]): boolean {
  if (card.facts.rule === 'summary') return true;
  const cards = all.filter(
    (one) => wasShown(one) && one.facts.rule !== 'summary',
  );
  const inLast = (days: number): Card[] =>
    cards.filter(({ date }) => daysBetween(date, card.date) < days);
  const todays = inLast(1);
  const thisWeek = cards.filter(({ date }) => date >= weekOf(card.date).from);
  const goalCards = (some: Card[]): number =>
    some.filter(({ goal }) => goal).length;
  const isTaken =
    todays.length >= DAILY_CARDS ||
    (todays.some(({ facts }) => facts.rule === card.facts.rule) &&
      !isJustNow(card)) ||
    (isWeekly(card) && thisWeek.some(({ kind }) => kind === card.kind)) ||
    (card.goal &&
      (goalCards(todays) > 0 || goalCards(thisWeek) >= WEEKLY_GOAL_CARDS));
  const step =
    inLast(7).length +
    BUSY_CARDS.filter((count) => inLast(28).length >= count).length;
  return !isTaken && rank >= (BARS[step] ?? 1);
}

/** An upload brings a week of charges at once, which must not become a burst of cards. */
function isJustNow({ facts, date }: Card): boolean {
  return facts.rule === 'unusualCharge' && daysBetween(facts.date, date) <= 1;
}

/** A recent card follows its evidence: an edit corrects its figures, or withdraws it. An answered one stays as it was. */
function corrected(card: Card, moment: Moment): Card[] {
  const { today, changedFrom } = moment;
  const rule = RULES[card.facts.rule];
  const isLive = daysBetween(card.date, today) < CARD_LIFE_DAYS;
  const isAnswered = card.acceptance !== null || card.state === 'dismissed';
  if (
    !rule ||
    card.isFinal ||
    !isLive ||
    isAnswered ||
    changedFrom === null ||
    changedFrom > card.asOf
  )
    return [card];
  const cards = moment.cards.filter(({ date }) => date < card.date);
  const finding = rule
    .find(sceneOn({ ...moment, cards, today: card.date }, card.asOf))
    .find((one) => one.topic === card.topic && one.occasion === card.occasion);
  return finding ? [{ ...card, ...contentOf(finding, rule) }] : [];
}

import { daysBetween, type Day } from '../calendar';
import { isOpen, type Standing } from '../goals';
import type { HabitRule } from '../habits';
import { byDate, isFresh, type History } from '../ledger';
import { findCandidates, type RuleCandidate } from './candidates';
import type { InsightPeriod } from './card';
import { type Commitment } from './commitment';
import { followUpsOf } from './followUp';
import { followUpCandidate } from './followUpCard';
import {
  figuresOf,
  goalCardOf,
  type Candidate,
  type GoalCard,
} from './goalCard';
import { essentialsOf, preferenceOf } from './learning';
import { CARD_LIFE_DAYS, hasRoom, isDue } from './pacing';
import { DAILY_CARDS } from './plain';
import { MIN_RANK, rankOf } from './ranking';
import { GOAL_RULES } from './rules';
import { settingOf, type Setting } from './scene';
import { subjectKey } from './subject';
import { goalSuggestion, SUGGESTION_COOLDOWN_DAYS } from './suggestion';

/** After this, a correction no longer reopens a follow-up. */
const SETTLED_DAYS = 60;

export interface Coaching {
  cards: readonly GoalCard[];
  commitments: readonly Commitment[];
}

export interface CoachInput extends Coaching {
  history: History;
  standings: readonly Standing[];
  habits: readonly HabitRule[];
  today: Day;
  now: string;
  /** The earliest day whose transactions have just changed. */
  changedFrom: Day | null;
  /** Cards of other kinds that the member was given today. */
  otherCardsToday: readonly { period: InsightPeriod }[];
}

/** One turn of the coach: follows up accepted advice, expires or corrects live cards, and adds at most one. */
export function coach(input: CoachInput): Coaching {
  const { history, today, now, otherCardsToday } = input;
  const earlier = input.cards
    .filter((card) => !isHandedOver(card, input))
    .sort(byDate);
  const commitments = input.commitments.map((one) => followedUp(one, input));
  const setting = isFresh(history.asOf, today)
    ? settingOf({ ...input, essentials: essentialsOf(earlier) })
    : null;
  if (!setting) {
    return {
      commitments,
      cards: earlier.map((card) => reviewed(card, [], null, input)),
    };
  }
  const canAdd =
    hasRoom(earlier, today) &&
    otherCardsToday.filter(({ period }) => period === 'daily').length <
      DAILY_CARDS;
  const live = earlier.filter((card) => isLive(card, today));
  const rules = GOAL_RULES.filter(
    ({ name }) => canAdd || live.some((card) => card.facts.rule === name),
  );
  const found = findCandidates(setting, rules);
  const reports = reportsOn(commitments, earlier, setting);
  const suggestion =
    input.standings.length === 0 ? goalSuggestion(setting) : null;
  const holding = [...found, ...reports, ...(suggestion ? [suggestion] : [])];
  const cards = earlier.map((card) => reviewed(card, holding, setting, input));
  if (!canAdd) return { cards, commitments };
  const isSuggestionDue =
    suggestion &&
    otherCardsToday.length === 0 &&
    isDue(suggestion, SUGGESTION_COOLDOWN_DAYS, cards, today);
  const next =
    reports.find((report) => !cards.some((card) => isCardOf(card, report))) ??
    bestOf(found, cards, today) ??
    (isSuggestionDue ? suggestion : null);
  return {
    commitments,
    cards: next ? [...cards, goalCardOf(next, setting, now)] : cards,
  };
}

/** Two goals are often set in one sitting. Today's card on the second one's category gives way, so that the day is not left without advice. */
function isHandedOver(
  card: GoalCard,
  { standings, today }: CoachInput,
): boolean {
  const isUnanswered =
    card.date === today && !card.acceptance && !card.dismissal;
  return (
    isUnanswered &&
    card.goal?.type === 'save' &&
    card.facts.rule !== 'followUp' &&
    standings.some(
      ({ goal }) =>
        goal.startDate === today && goal.category === card.subject?.category,
    )
  );
}

function isSettled({ followUps }: Commitment, today: Day): boolean {
  const last = followUps[followUps.length - 1];
  return last !== undefined && daysBetween(last.date, today) > SETTLED_DAYS;
}

function followedUp(
  commitment: Commitment,
  { history, today }: CoachInput,
): Commitment {
  if (isSettled(commitment, today)) return commitment;
  return { ...commitment, followUps: followUpsOf(commitment, history) };
}

function reportsOn(
  commitments: readonly Commitment[],
  cards: readonly GoalCard[],
  setting: Setting,
): Candidate[] {
  return commitments.flatMap((commitment) => {
    const accepted = cards.find(({ id }) => id === commitment.id);
    const standing = setting.standings.find(
      ({ goal }) => goal.id === commitment.goalId,
    );
    if (!accepted || !standing || isSettled(commitment, setting.today))
      return [];
    if (accepted.currency !== setting.history.currency) return [];
    // A goal that is won or over needs no word about a transfer that never came.
    return commitment.followUps
      .filter(({ result }) => result !== 'notMoved' || isOpen(standing))
      .map((followUp) =>
        followUpCandidate(commitment, followUp, accepted, standing, setting),
      );
  });
}

function bestOf(
  found: readonly RuleCandidate[],
  cards: readonly GoalCard[],
  today: Day,
): Candidate | undefined {
  const rank = ({ finding, rule, standing, topic }: RuleCandidate): number =>
    rankOf(
      finding,
      rule,
      standing,
      preferenceOf(cards.filter((card) => card.topic === topic)),
      today,
    );
  return found
    .filter((one) => isDue(one, one.rule.cooldownDays, cards, today))
    .map((one) => ({ one, rank: rank(one) }))
    .filter((ranked) => ranked.rank >= MIN_RANK)
    .sort((a, b) => b.rank - a.rank)[0]?.one;
}

function isLive(card: GoalCard, today: Day): boolean {
  return !card.acceptance && daysBetween(card.date, today) < CARD_LIFE_DAYS;
}

function isCardOf(
  card: GoalCard,
  { topic, finding, goal }: Candidate,
): boolean {
  return (
    card.topic === topic &&
    card.goal?.id === goal?.id &&
    subjectKey(card.subject) === subjectKey(finding.subject) &&
    card.occasion === (finding.occasion ?? null)
  );
}

/** Without a `setting` the data is stale, so only age can expire a card. */
function reviewed(
  card: GoalCard,
  holding: readonly Candidate[],
  setting: Setting | null,
  { today, changedFrom }: CoachInput,
): GoalCard {
  if (card.acceptance) return card;
  if (!isLive(card, today))
    return card.expired ? card : { ...card, expired: true };
  if (!setting) return card;
  const candidate = holding.find((one) => isCardOf(card, one));
  const wasCorrected =
    (changedFrom !== null && changedFrom <= card.asOf) ||
    (candidate?.goal?.revision ?? 0) !== card.revision;
  const figures =
    candidate && wasCorrected ? figuresOf(candidate, setting) : {};
  return { ...card, ...figures, expired: !candidate };
}

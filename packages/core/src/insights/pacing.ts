import { daysBetween, weekOf, type Day } from '../calendar';
import { isCheckIn } from './action';
import { BLOCK_DAYS } from './blocks';
import { followUpTopic } from './commitment';
import { savingArea, type Candidate, type GoalCard } from './goalCard';
import { isRefused, LATER_DAYS, mutedUntil } from './learning';

const CARDS_A_WEEK = 3;
/** How long a card can be acted on, and holds its category against other cards. */
export const CARD_LIFE_DAYS = 14;
/** Long enough for a one-off to leave every four-week window. */
const ONE_OFF_DAYS = 2 * BLOCK_DAYS;
const FATIGUE_WINDOW_DAYS = 365;
const LONGEST_FATIGUE_DAYS = 84;
const RETOLD_TIMES_GAP = 3;
/** A goal that catches up on each transfer and slips again has not fallen behind anew. */
const SAME_SPELL_DAYS = 28;

/** One card a day and three a week, whatever the goal. */
export function hasRoom(cards: readonly GoalCard[], today: Day): boolean {
  const monday = weekOf(today).from;
  const thisWeek = cards.filter((card) => card.date >= monday);
  return (
    thisWeek.length < CARDS_A_WEEK &&
    thisWeek.every((card) => card.date < today)
  );
}

/** True when nothing shown before stands in this candidate's way. `cards` are oldest first. */
export function isDue(
  candidate: Candidate,
  cooldownDays: number,
  cards: readonly GoalCard[],
  today: Day,
): boolean {
  return (
    hasCooled(candidate, cooldownDays, cards, today) &&
    !mutedUntil(cards, candidate.finding.facts.rule, today) &&
    !cards.some((card) => crowdsOut(card, candidate, cooldownDays, today))
  );
}

function hasCooled(
  { finding, topic }: Candidate,
  cooldownDays: number,
  cards: readonly GoalCard[],
  today: Day,
): boolean {
  const earlier = cards.filter((card) => card.topic === topic);
  const last = earlier[earlier.length - 1];
  if (!last) return true;
  if (last.dismissal?.reason === 'later') {
    return daysBetween(last.dismissal.on, today) >= LATER_DAYS;
  }
  if (earlier.some((card) => card.occasion === finding.occasion)) return false;
  if (isOldNews(finding, last)) return false;
  // Advice that keeps coming to nothing comes back ever more slowly.
  const unanswered = earlier.filter(
    (card) =>
      cameToNothing(card, cards) &&
      daysBetween(card.date, today) < FATIGUE_WINDOW_DAYS,
  ).length;
  const tired = Math.min(LONGEST_FATIGUE_DAYS, cooldownDays * unanswered);
  const wait =
    Math.max(cooldownDays, tired) * 2 ** earlier.filter(isRefused).length;
  return daysBetween(last.date, today) >= wait;
}

function isOldNews(
  { behindSince, facts }: Candidate['finding'],
  last: GoalCard,
): boolean {
  if (facts.rule !== 'slipping' || last.facts.rule !== 'slipping') return false;
  return (
    behindSince !== undefined &&
    daysBetween(last.date, behindSince) <= SAME_SPELL_DAYS &&
    facts.gap < last.facts.gap * RETOLD_TIMES_GAP
  );
}

/** Left unanswered, only put off for a week, or accepted without the transfer following. */
function cameToNothing(card: GoalCard, cards: readonly GoalCard[]): boolean {
  if (!card.acceptance) return !card.dismissal;
  return (
    isCheckIn(card.action) ||
    cards.some(
      ({ topic, facts }) =>
        facts.rule === 'followUp' &&
        facts.followUp.result === 'notMoved' &&
        topic === followUpTopic(card),
    )
  );
}

/** One subject gets one card at a time, so that no saving is counted twice. */
function crowdsOut(
  card: GoalCard,
  { finding, goal, topic }: Candidate,
  cooldownDays: number,
  today: Day,
): boolean {
  if (finding.facts.rule === 'reached') return false;
  const age = daysBetween(card.date, today);
  // One drop in spending can be taken up only once.
  const isSameDrop =
    finding.facts.rule === 'substitution' &&
    card.facts.rule === 'substitution' &&
    card.goal?.id === goal?.id;
  if (isSameDrop && card.topic !== topic && age < cooldownDays) return true;
  const area = savingArea(finding);
  if (area === null) {
    const isSameGoal = card.goal?.id === goal?.id && savingArea(card) === null;
    return isSameGoal && age < 7 && finding.facts.rule !== 'realityCheck';
  }
  if (area !== savingArea(card)) return false;
  const isOneOff = card.teaches && card.dismissal?.reason === 'oneOff';
  if (isOneOff) return age < ONE_OFF_DAYS;
  // It claims no saving, and it is of no use once the month's money has gone.
  if (finding.facts.rule === 'reduceRunway') return age < 7;
  // One rule must not tell the same story about a merchant and then about its category.
  const isRetold =
    card.facts.rule === finding.facts.rule && card.topic !== topic;
  return age < Math.max(CARD_LIFE_DAYS, isRetold ? cooldownDays : 0);
}

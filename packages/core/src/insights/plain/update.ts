import { daysBetween, type Day } from '../../calendar';
import type { Category, History } from '../../ledger';
import {
  dailyCandidates,
  summaryCandidates,
  weeklyCandidates,
  type Candidate,
} from './candidates';
import { RECENT_DAYS, type Finding } from './finding';
import { PLAIN_RULES, type PlainCard, type PlainFacts } from './rules';

export const DAILY_CARDS = 3;

export interface PlainMoment {
  history: History;
  today: Day;
  hour: number;
  /** An ISO instant. */
  now: string;
  /** The earliest day whose rows changed since the cards were last updated. */
  changedFrom: Day | null;
  /** They count towards the day's three. */
  goalCardsToday: number;
  /** What the member has said never to suggest cutting. */
  essentials: readonly Category[];
}

/** Corrects or withdraws recent cards, then adds what there is room for. Unchanged cards keep their identity. */
export function updatePlainCards(
  stored: readonly PlainCard[],
  moment: PlainMoment,
): PlainCard[] {
  const { history, today, hour } = moment;
  const cards = stored.flatMap((card) => rechecked(card, moment));
  const add = (candidates: readonly Candidate[], room: number): void => {
    for (const candidate of candidates) {
      if (room <= 0) return;
      if (cards.some((card) => card.id === candidate.id)) continue;
      cards.push(newCard(candidate, moment));
      room -= 1;
    }
  };

  const linkDay = cards.find(isSummary)?.date ?? today;
  if (!cards.some(isSummary)) add(summaryCandidates(history, today), 1);
  const isLinkDay = linkDay === today;
  const room = (): number =>
    DAILY_CARDS -
    cards.filter(
      (card) =>
        card.date === today &&
        !isSummary(card) &&
        (isLinkDay || card.period === 'daily'),
    ).length;

  const weekly = weeklyCandidates(
    cards,
    history,
    today,
    hour,
    moment.essentials,
  );
  add(weekly, isLinkDay ? room() : weekly.length);
  const dailyRoom = room() - moment.goalCardsToday;
  if (dailyRoom > 0) {
    // Charges that the first day had no room for stay flagged on their rows, and do not trickle in later.
    const daily = dailyCandidates(cards, history, today).filter(
      ({ facts }) =>
        isLinkDay || facts.rule !== 'unusualCharge' || facts.date >= linkDay,
    );
    add(daily, dailyRoom);
  }
  return cards;
}

function isSummary(card: PlainCard): boolean {
  return card.facts.rule === 'summary';
}

function rechecked(card: PlainCard, moment: PlainMoment): PlainCard[] {
  const { history, today, changedFrom } = moment;
  const linked = card.accountIds.filter((id) =>
    history.accounts.some((account) => account.id === id),
  );
  if (linked.length === 0) return [];
  const lostAccount = linked.length < card.accountIds.length;
  const mayHaveChanged =
    changedFrom !== null &&
    changedFrom <= card.asOf &&
    daysBetween(card.date, today) < RECENT_DAYS &&
    // A dismissed card is kept as it is, so that it cannot come back.
    card.state !== 'dismissed';
  if (!lostAccount && !mayHaveChanged) return [card];
  const finding = PLAIN_RULES[card.facts.rule]
    .find(history, card.asOf)
    .find(({ subject }) => subject === card.subject);
  return finding ? [{ ...card, ...contentOf(finding, history) }] : [];
}

function newCard(candidate: Candidate, moment: PlainMoment): PlainCard {
  const { id, asOf, subject, facts } = candidate;
  const { kind, period } = PLAIN_RULES[facts.rule];
  return {
    id,
    date: moment.today,
    createdAt: moment.now,
    period,
    kind,
    state: 'new',
    subject,
    asOf,
    ...contentOf(candidate, moment.history),
  };
}

function contentOf(
  { facts, rows, whatIf }: Finding<PlainFacts>,
  history: History,
): Pick<PlainCard, 'facts' | 'evidence' | 'accountIds' | 'whatIf'> {
  const accountIds =
    facts.rule === 'summary' || rows.length === 0
      ? history.accounts.map((account) => account.id)
      : [...new Set(rows.map((row) => row.accountId))];
  return { facts, evidence: rows.map((row) => row.id), accountIds, whatIf };
}

import {
  addDays,
  daysBetween,
  earlierDay,
  monthOf,
  weekOf,
  type Day,
} from '../../calendar';
import { isFresh, type History } from '../../ledger';
import { insightId } from '../card';
import type { Finding } from './finding';
import {
  PLAIN_RULES,
  type PlainCard,
  type PlainFacts,
  type PlainRuleName,
} from './rules';

export const WEEKLY_HOUR = 8;
const DRIFT_REST_DAYS = 45;
/** A signal rests on a subject for two Mondays, so that the weeks do not repeat. */
const SIGNAL_REST_DAYS = 14;
const WEEKLY_RULES = ['weeklyWin', 'weeklyWatch', 'weeklyMove'] as const;

export interface Candidate extends Finding<PlainFacts> {
  id: string;
  asOf: Day;
}

function find(
  rule: PlainRuleName,
  history: History,
  asOf: Day,
  idOf: (subject: string) => string,
): Candidate[] {
  return PLAIN_RULES[rule]
    .find(history, asOf)
    .map((finding) => ({ ...finding, asOf, id: idOf(finding.subject) }));
}

export function summaryCandidates(history: History, today: Day): Candidate[] {
  return find('summary', history, today, () => insightId('summary'));
}

/** The most important first. */
export function dailyCandidates(
  cards: readonly PlainCard[],
  history: History,
  today: Day,
): Candidate[] {
  const unusual = find('unusualCharge', history, today, (subject) =>
    insightId('unusualCharge', subject),
  );
  if (!history.asOf || !isFresh(history.asOf, today)) return unusual;
  const asOf = earlierDay(history.asOf, today);
  const monthly = (rule: PlainRuleName): Candidate[] =>
    find(rule, history, asOf, (subject) =>
      insightId(rule, subject, monthOf(asOf)),
    );
  const drifts = monthly('driftingMerchant').filter(
    ({ subject }) =>
      !cards.some(
        (card) =>
          card.subject === subject &&
          (card.kind === 'drift' || card.kind === 'watch') &&
          daysBetween(card.date, today) < DRIFT_REST_DAYS,
      ),
  );
  return [...unusual, ...drifts, ...monthly('categoryRise')];
}

/** This week's Win, Watch and Move: from Monday 08:00, once the data reaches Sunday. Missed weeks are not made up. */
export function weeklyCandidates(
  cards: readonly PlainCard[],
  history: History,
  today: Day,
  hour: number,
): Candidate[] {
  const monday = weekOf(today).from;
  const sunday = addDays(monday, -1);
  if (today === monday && hour < WEEKLY_HOUR) return [];
  if (!history.asOf || history.asOf < sunday) return [];
  const restsFrom = addDays(monday, -SIGNAL_REST_DAYS);
  const lately = cards.filter((card) => card.date >= restsFrom);
  return WEEKLY_RULES.flatMap((rule) => {
    const id = insightId(rule, monday);
    if (lately.some((card) => card.id === id)) return [];
    const resting = lately
      .filter((card) => card.facts.rule === rule)
      .map((card) => card.subject);
    return find(rule, history, sunday, () => id)
      .filter(({ subject }) => !resting.includes(subject))
      .slice(0, 1);
  });
}

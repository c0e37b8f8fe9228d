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
/** Among many merchants some are always up, so only the largest new drift gets a card, once a week. */
const DRIFT_GAP_DAYS = 7;
const DRIFT_REST_DAYS = 45;
/** For two Mondays, a signal prefers any other subject. */
const SIGNAL_REST_DAYS = 14;
/** A Move is worked out from the average, so it would say the same again. */
const MOVE_REST_DAYS = 35;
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
  const told = cards.filter(
    (card) =>
      (card.kind === 'drift' || card.kind === 'watch') &&
      daysBetween(card.date, today) < DRIFT_REST_DAYS,
  );
  const isDriftDue = told.every(
    ({ kind, date }) =>
      kind === 'watch' || daysBetween(date, today) >= DRIFT_GAP_DAYS,
  );
  const drifts = (isDriftDue ? monthly('driftingMerchant') : []).filter(
    ({ subject }) => told.every((card) => card.subject !== subject),
  );
  return [...unusual, ...monthly('categoryRise'), ...drifts.slice(0, 1)];
}

/** This week's Win, Watch and Move: from Monday 08:00, once the data reaches Sunday. Missed weeks are not made up. */
export function weeklyCandidates(
  cards: readonly PlainCard[],
  history: History,
  today: Day,
  hour: number,
  essentials: readonly string[],
): Candidate[] {
  const monday = weekOf(today).from;
  const sunday = addDays(monday, -1);
  if (today === monday && hour < WEEKLY_HOUR) return [];
  if (!history.asOf || history.asOf < sunday) return [];
  return WEEKLY_RULES.flatMap((rule) => {
    const isMove = rule === 'weeklyMove';
    const restsFrom = addDays(
      monday,
      -(isMove ? MOVE_REST_DAYS : SIGNAL_REST_DAYS),
    );
    const lately = cards.filter((card) => card.date >= restsFrom);
    const id = insightId(rule, monday);
    if (lately.some((card) => card.id === id)) return [];
    const earlier = lately.filter((card) => card.facts.rule === rule);
    // A Win or Watch that lasts has new figures each week. A Move would only repeat itself.
    const barred = earlier.filter(
      (card) => card.state === 'dismissed' || isMove,
    );
    const found = find(rule, history, sunday, () => id).filter((one) =>
      isMove
        ? !essentials.includes(one.subject)
        : rule !== 'weeklyWatch' ||
          !earlier.some((card) => holdsAll(card, one)),
    );
    const firstOutside = (others: PlainCard[]): Candidate | undefined =>
      found.find(({ subject }) =>
        others.every((card) => card.subject !== subject),
      );
    return firstOutside(earlier) ?? firstOutside(barred) ?? [];
  });
}

/** True when no charge has come since `card` was shown. */
function holdsAll({ evidence }: PlainCard, { rows }: Candidate): boolean {
  return rows.every(({ id }) => evidence.includes(id));
}

import type { Day, DayRange } from '../calendar';
import { booksOf } from '../goals';
import { within, type History, type Transaction } from '../ledger';
import { mean, median, roundMoney, total, type Money } from '../money';
import { baselineOn } from './blocks';
import { netSaved, savingsMoves } from './contributions';
import type { FollowUp } from './followUp';
import type { GoalCard } from './goalCard';
import { isAbout, isEveryday, type Subject } from './subject';

/** What was true when advice was accepted, frozen so that the follow-up is fair. */
export type Watch =
  | {
      type: 'spending';
      /** Null watches all flexible spending. */
      subject: Subject | null;
      /** The four-week blocks before the one that led to the advice: a spike falls back by itself. */
      blocks: Money[];
      /** The first day of the first of them. */
      from: Day;
      usualElsewhere: Money;
    }
  | { type: 'transfer'; amount: Money; usual: Money };

export interface Commitment {
  /** The id of the accepted card. */
  id: string;
  goalId: string;
  acceptedOn: Day;
  watch: Watch;
  /** Oldest first. */
  followUps: FollowUp[];
}

export function followUpTopic({ id }: { id: string }): string {
  return `followUp ${id}`;
}

/** Null for advice with nothing to measure, such as a new date. */
export function commitTo(
  card: GoalCard,
  history: History,
  today: Day,
  earlier: readonly Commitment[] = [],
): Commitment | null {
  // A gentler step keeps the first step's baseline, or the raised spending would become "usual".
  const tried = earlier.find((one) => followUpTopic(one) === card.topic)?.watch;
  const watch = tried?.type === 'spending' ? tried : watchFor(card, history);
  if (!watch || !card.goal) return null;
  return {
    id: card.id,
    goalId: card.goal.id,
    acceptedOn: today,
    watch,
    followUps: [],
  };
}

function watchFor(
  { action, subject, facts }: GoalCard,
  history: History,
): Watch | null {
  const blocks = history.asOf ? baselineOn(history, history.asOf) : [];
  if (action?.type === 'reminder' && action.purpose === 'transfer') {
    // A standing transfer that would have happened anyway is not the advice at work.
    const books = booksOf(history);
    const usual =
      facts.rule === 'missedContribution'
        ? 0
        : median(
            blocks.map((block) => netSaved(books, savingsMoves(books, block))),
          );
    return {
      type: 'transfer',
      amount: action.amount,
      usual: roundMoney(Math.max(0, usual)),
    };
  }
  const isCut = action?.type === 'habit' || facts.rule === 'paydaySurge';
  const [first] = blocks;
  if (!isCut || !first) return null;
  const watched = action?.type === 'habit' ? action.subject : subject;
  const split = blocks.map((block) => splitSpending(history, watched, block));
  return {
    type: 'spending',
    subject: watched,
    from: first.from,
    blocks: split.map(({ own }) => total(own)),
    usualElsewhere: roundMoney(mean(split.map(({ others }) => total(others)))),
  };
}

export function splitSpending(
  history: History,
  subject: Subject | null,
  range: DayRange,
): { own: Transaction[]; others: Transaction[] } {
  const rows = within(history.spending, range);
  return {
    own: rows.filter((row) => isAbout(subject, row)),
    others: rows.filter((row) => isEveryday(row) && !isAbout(subject, row)),
  };
}

import type {
  Card,
  Lesson,
  Payment,
  RuleName,
} from '@finance-habit/core/insights';
import type { Category } from '@finance-habit/core/ledger';
import { prose, subjectName, type CardText, type CardWriters } from '../advice';
import type { Wording } from '../wording';
import { goalCards } from './goalCards';
import { newsCards } from './newsCards';
import { noun } from './phrases';

/** What each rule that can teach a lesson is called, and each retired one. */
const NAMES: Record<string, string> = {
  plan: 'Plans',
  step: 'A step of a plan',
  slipping: 'Falling behind',
  ahead: 'Being ahead',
  monthResult: 'Monthly results',
  reduceRunway: 'What is left this month',
  reached: 'Targets met',
  followUp: 'Follow-ups',
  suggestion: 'Goal ideas',
  windfall: 'Extra income',
  missedContribution: 'Missed transfers',
  payChange: 'Changes in pay',
  billChange: 'Changes in bills',
  categoryRise: 'Rising spending',
  driftingMerchant: 'Rising spending',
  weeklyWatch: 'Watch',
  weeklyWin: 'Win',
  weeklyMove: 'Move',
  realityCheck: 'A demanding target',
  bestLever: 'Room to spend less',
  moreVisits: 'More purchases than usual',
  biggerTickets: 'Bigger purchases',
  costlyDay: 'A costly weekday',
  paydaySurge: 'Spending after payday',
  roomToSave: 'Room to save',
  substitution: 'Spending that moved',
  retired: 'Earlier advice',
};

const cards: CardWriters<RuleName> = {
  ...goalCards,
  ...newsCards,
  retired: ({ was, subject, amount }, say) => ({
    title: `${NAMES[was]}${subject ? `: ${subjectName(subject, say)}` : ''}`,
    body: prose(
      `This is earlier advice${say.goal ? ` for ${say.goal}` : ''}, about ${say.roundedMoney(amount)}.`,
      '“Why?” opens the transactions behind it.',
    ),
    notice: '',
  }),
};

function lesson(
  { type, rule, subject, until }: Lesson,
  say: Wording,
): CardText {
  const name = subject && subjectName(subject, say);
  if (type === 'essential' && name)
    return {
      title: `${name} is essential`,
      body: 'We never suggest cutting it.',
    };
  const title = name ? `${NAMES[rule]}: ${name}` : `${NAMES[rule]}`;
  if (until)
    return {
      title,
      body: `Paused until ${say.day(until)}, after three dismissals.`,
    };
  if (rule === 'step')
    return { title, body: 'Left out, because you swapped it.' };
  return {
    title,
    body:
      type === 'more'
        ? 'Ranked higher, because you acted on it.'
        : 'Shown less often, because you dismissed it.',
  };
}

export const insights = {
  cards,
  lesson,
  largest: ([first, second]: readonly Payment[], say: Wording): string =>
    first && second
      ? `Its two largest payments were ${say.roundedMoney(first.amount)}${first.name === second.name ? '' : ` to ${first.name}`} and ${say.roundedMoney(second.amount)} to ${second.name}.`
      : first
        ? `Its largest payment was ${say.roundedMoney(first.amount)} to ${first.name}.`
        : '',
  before: (
    { date, level }: NonNullable<Card['before']>,
    category: Category,
    say: Wording,
  ): string =>
    `When we told you on ${say.day(date)}, 30 days of ${noun(category, say)} came to ${say.roundedMoney(level)}.`,
  expired: 'This advice no longer applies.',
  tooLateToUndo:
    'That was over two weeks ago, or has changed since. Edit the goal or the habit itself.',
};

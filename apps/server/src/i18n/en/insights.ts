import type { Day } from '@finance-habit/core/calendar';
import {
  dueDay,
  type AdviceAction,
  type GoalRuleName,
  type HabitAction,
  type Lesson,
  type Reminder,
  type Subject,
} from '@finance-habit/core/insights';
import { money } from '@finance-habit/core/money';
import { subjectName } from '../advice';
import type { Wording } from '../wording';
import { cards, lever, outcome, where } from './goalCards';
import type { CardText } from './signals';

const RULE_NAMES: Record<GoalRuleName, string> = {
  realityCheck: 'Reality checks',
  slipping: 'Falling behind',
  ahead: 'Being ahead',
  bestLever: 'Months you spent less',
  moreVisits: 'More purchases than usual',
  biggerTickets: 'Bigger purchases',
  costlyDay: 'Costly weekdays',
  paydaySurge: 'Spending after payday',
  roomToSave: 'Room to save',
  missedContribution: 'Missed transfers',
  priceRise: 'Price rises',
  freedMoney: 'Stopped subscriptions',
  windfall: 'Extra income',
  reduceRunway: 'What is left this month',
  substitution: 'Spending that moved',
  reached: 'Targets met',
  suggestion: 'Goal ideas',
  followUp: 'Follow-ups',
};

function cap({ limitType, limit }: HabitAction, say: Wording): string {
  return limitType === 'count'
    ? `${limit} ${limit === 1 ? 'purchase' : 'purchases'} a week`
    : `${say.roundedMoney(money(limit))} a week`;
}

function offer(action: AdviceAction, say: Wording): string {
  switch (action.type) {
    case 'habit':
      return `Cap ${subjectName(action.subject, say)} at ${cap(action, say)}`;
    case 'retarget':
      return action.targetAmount === undefined
        ? `Move the date to ${say.dayAndYear(action.targetDate)}`
        : `Aim for ${say.roundedMoney(action.targetAmount)} instead`;
    case 'closeGoal':
      return 'Close this goal';
    case 'createGoal':
      return 'Set this goal';
    case 'reminder':
      if (action.purpose === 'transfer')
        return `Remind me to move ${say.roundedMoney(action.amount)}`;
      if (action.purpose === 'payday') return 'Remind me on payday';
      return action.merchantName
        ? 'Remind me to review it'
        : 'Remind me in a week';
  }
}

function done(action: AdviceAction, acceptedOn: Day, say: Wording): string {
  switch (action.type) {
    case 'habit':
      return `Habit started: at most ${cap(action, say)} ${where(action.subject, say)}`;
    case 'retarget':
      return action.targetAmount === undefined
        ? `Date moved to ${say.dayAndYear(action.targetDate)}`
        : `Target changed to ${say.roundedMoney(action.targetAmount)}`;
    case 'closeGoal':
      return 'Goal closed';
    case 'createGoal':
      return 'Goal set';
    case 'reminder': {
      const set = `Reminder set for ${say.day(dueDay(action, acceptedOn))}`;
      if (action.purpose === 'transfer')
        return `${set}: move ${say.roundedMoney(action.amount)}`;
      if (action.purpose === 'payday') return `${set}: payday`;
      return `${set}: review ${action.merchantName ?? 'this goal'}`;
    }
  }
}

function reminder(
  { purpose, amount, goalName, merchantName }: Reminder,
  say: Wording,
): string {
  if (purpose === 'transfer')
    return `Move ${say.roundedMoney(amount)} to savings for ${goalName}`;
  if (purpose === 'payday')
    return `Payday: keep the next three days ordinary for ${goalName}`;
  return merchantName
    ? `Review ${merchantName}, now ${say.money(amount)}`
    : `Check on ${goalName}`;
}

function lesson(
  { type, rule, subject, until }: Lesson,
  say: Wording,
): CardText {
  const name = subject && subjectName(subject, say);
  if (type === 'essential' && name) {
    return {
      title: `${name} is essential`,
      body: 'We never suggest cutting it.',
    };
  }
  const title = name ? `${RULE_NAMES[rule]}: ${name}` : RULE_NAMES[rule];
  if (until)
    return {
      title,
      body: `Paused until ${say.day(until)}, after three dismissals.`,
    };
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
  lever,
  outcome,
  offer,
  done,
  reminder,
  lesson,
  habitName: (subject: Subject, say: Wording): string =>
    `${subjectName(subject, say)} cap`,
  measuring: 'We report back once 28 days of transactions are in.',
  expired: 'This advice no longer applies.',
};

import {
  dueDay,
  gainOf,
  levelOf,
  type Acceptance,
  type CardAction,
  type FactsByRule,
  type FollowUp,
  type Reminder,
  type SoFar,
  type Step,
  type Subject,
} from '@finance-habit/core/insights';
import { addDays } from '@finance-habit/core/calendar';
import { money, sumMoney } from '@finance-habit/core/money';
import { prose, subjectName, type CardText } from '../advice';
import type { Wording } from '../wording';
import { span, where } from './phrases';

const named = ({ subject }: Step, say: Wording): string =>
  subject ? subjectName(subject, say) : 'this goal';
const at = ({ subject }: Step, say: Wording): string =>
  subject ? where(subject, say) : '';

function weekly({ habit }: Step, say: Wording): string {
  if (habit?.limitType !== 'count')
    return `${say.roundedMoney(money(habit?.limit ?? 0))} a week`;
  return `${habit.limit} ${habit.limit === 1 ? 'purchase' : 'purchases'} a week`;
}

/** What to do, in a few words. */
function name(step: Step, say: Wording): string {
  const about = say.roundedMoney;
  switch (step.kind) {
    case 'transfer':
      return step.due
        ? `Move ${about(step.monthly)} to savings`
        : `Move ${about(step.monthly)} a month to savings on payday`;
    case 'cap':
      return step.until || (step.habit && step.monthly === 0)
        ? `Keep to ${weekly(step, say)} ${at(step, say)}`
        : `Keep to ${about(levelOf(step))} a month ${at(step, say)}`;
    case 'cancel':
      return `Cancel ${named(step, say)}`;
    case 'review':
      return step.subject
        ? `Ask ${named(step, say)} for the old price`
        : 'Check on this goal';
    case 'fees':
      return 'Avoid bank fees';
  }
}

/** The figures that it rests on. */
function detail(step: Step, say: Wording): string {
  const about = say.roundedMoney;
  switch (step.kind) {
    case 'transfer':
      return prose(
        'It comes out of what your months usually leave unspent.',
        step.usual > 0 && `You put away ${about(step.usual)} a month already.`,
      );
    case 'cap':
      return `Down from your usual ${about(step.usual)}${step.habit ? `, or about ${weekly(step, say)} from now on` : ''}.`;
    case 'cancel':
      return `It charges ${say.money(step.usual)} a month. Keep it if you use it.`;
    case 'review':
      return `It went up from ${say.money(levelOf(step))} to ${say.money(step.usual)} a month.`;
    case 'fees':
      return `Fees for using your account come to about ${about(step.monthly)} a month. Another account or card may charge none.`;
  }
}

/** Where a goal's plan stands, and how its steps add up. */
function summary(
  {
    verdict,
    category,
    need,
    usual,
    gap,
    steps,
    isSavedByMoving,
  }: FactsByRule['plan'],
  say: Wording,
): string {
  const about = say.roundedMoney;
  const sum = about(sumMoney(steps.map(({ monthly }) => monthly)));
  const start = category
    ? `You usually spend ${about(usual)} a month ${where({ category, merchant: null }, say)}, and aim for ${about(need)}.`
    : `It needs ${about(need)} a month, and ${usual > 0 ? `you usually ${verdict === 'enough' ? 'save' : 'put away'} ${about(usual)}` : 'nothing is usually put away'}.`;
  if (verdict === 'enough') return `${start} Carry on as you are.`;
  const these =
    steps.length === 1 ? 'One step finds' : `${steps.length} steps find`;
  if (steps.length === 0)
    return `${start} We see no step that closes the ${about(gap)} gap.`;
  return `${start} That is a gap of ${about(gap)}. ${these} ${verdict === 'short' ? 'only ' : ''}${sum} a month.${isSavedByMoving && steps.some(({ subject }) => subject) ? ' Move what you spend less to savings too.' : ''}`;
}

function offer(action: CardAction, say: Wording): string {
  if (action.type === 'closeGoal') return 'Close this goal';
  if (action.type === 'createGoal') return 'Set this goal';
  if (action.type === 'retarget')
    return action.targetDate
      ? `Move the date to ${say.dayAndYear(action.targetDate)}`
      : `Aim for ${say.roundedMoney(action.targetAmount ?? money(0))} instead`;
  const [step, another] = action.steps;
  if (!step || another) return `Start these ${action.steps.length} steps`;
  if (step.raisedBy)
    return `Add ${say.roundedMoney(step.raisedBy)} to my monthly transfer`;
  if (step.kind === 'transfer')
    return `Remind me to move ${say.roundedMoney(step.monthly)}${step.due ? '' : ' a month'}`;
  if (step.kind === 'cancel') return `Remind me to cancel ${named(step, say)}`;
  if (step.kind === 'review') return 'Remind me to review it';
  if (step.kind === 'fees') return 'Keep count of my fees';
  if (!step.habit) return name(step, say);
  return `Cap ${named(step, say)} at ${weekly(step, say)}${step.until ? ` until ${say.day(step.until)}` : ''}`;
}

/** What accepting did, as far as it still stands. */
function done(
  action: CardAction,
  { on, takings }: Acceptance,
  say: Wording,
): string {
  if (action.type === 'closeGoal') return 'Goal closed';
  if (action.type === 'createGoal') return 'Goal set';
  if (action.type === 'retarget')
    return action.targetDate
      ? `Date moved to ${say.dayAndYear(action.targetDate)}`
      : `Target changed to ${say.roundedMoney(action.targetAmount ?? money(0))}`;
  const [step, another] = action.steps;
  if (!step || another) return `${action.steps.length} steps started`;
  if (step.due) return `Reminder set for ${say.day(dueDay(step.due, on))}`;
  if (step.kind === 'transfer') return 'Reminder set for each payday';
  return step.habit && takings.some(({ habitId }) => habitId)
    ? `Habit started: at most ${weekly(step, say)} ${at(step, say)}`
    : `Step started: ${name(step, say)}`;
}

function soFar(
  { kind }: Step,
  { range, amount, aim }: SoFar,
  say: Wording,
): string {
  const about = say.roundedMoney;
  if (kind === 'transfer')
    return `${about(amount)} of ${about(aim)} put away in ${say.month(range.from)} so far`;
  if (kind === 'cap')
    return `${about(amount)} of ${about(aim)} used, ${span(range, say)}`;
  return `${amount > 0 ? say.money(amount) : 'Nothing'} charged in ${say.month(range.from)} so far`;
}

function outcome(step: Step, followUp: FollowUp, say: Wording): string {
  const { result, amount, expected, elsewhere, from, date } = followUp;
  const about =
    step.kind === 'cancel' || step.kind === 'review'
      ? say.money
      : say.roundedMoney;
  const days = `From ${span({ from, to: addDays(date, -1) }, say)}`;
  if (result === 'moved')
    return `${days} you put away ${about(amount)} more than usual, against a plan of ${about(expected)}.`;
  if (result === 'notMoved')
    return `${days} you put away ${amount > 0 ? `${about(amount)} more` : 'no more'} than usual, against a plan of ${about(expected)}.`;
  if (step.kind === 'cancel' || step.kind === 'review')
    return `In ${say.month(from)} it charged ${amount > 0 ? about(amount) : 'nothing'}${amount < expected ? `, down from ${about(expected)}` : ''}.`;
  const spent = `${days} you spent ${amount > 0 ? about(amount) : 'nothing'} ${at(step, say)}`;
  if (result === 'backToUsual' || result === 'noChange')
    return `${spent}, against a usual ${about(expected)} for that long.`;
  const less = gainOf(followUp);
  const net = money(less - elsewhere);
  return prose(
    `${spent}, ${about(less)} less than usual for that long.`,
    10 * elsewhere > less &&
      `Other everyday spending rose by ${about(elsewhere)}, ${net > 0 ? `so you spent ${about(net)} less overall` : 'which cancels that out'}.`,
    result === 'lower' &&
      net > 0 &&
      'Another month will show whether it lasts.',
  );
}

function reminder({ step, amount, goalName }: Reminder, say: Wording): string {
  if (step.kind === 'transfer')
    return `Move ${say.roundedMoney(amount)} to savings${goalName ? ` for ${goalName}` : ''}`;
  return step.subject ? name(step, say) : `Check on ${goalName}`;
}

function reminderNotice(one: Reminder, say: Wording): CardText {
  const { step, goalName, due } = one;
  if (step.kind !== 'transfer')
    return {
      title: reminder(one, say),
      body: 'You asked to be reminded today.',
    };
  return {
    title: `Time to put money away for ${goalName}`,
    body: step.due
      ? 'You asked to be reminded today.'
      : `Your plan has a transfer on ${say.day(due)}, before the month spends it.`,
  };
}

export const steps = {
  name,
  detail,
  summary,
  offer,
  done,
  soFar,
  outcome,
  reminder,
  reminderNotice,
  habitName: (subject: Subject, say: Wording): string =>
    `${subjectName(subject, say)} cap`,
  measuring: 'We report back once about a month of transactions is in.',
};

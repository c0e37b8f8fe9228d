import type { Category } from '@finance-habit/core/ledger';
import {
  COSTLY_DAY_WINDOW_WEEKS,
  savingOf,
  type Effect,
  type FollowUp,
  type Lever,
  type Subject,
} from '@finance-habit/core/insights';
import { money } from '@finance-habit/core/money';
import {
  isVisited,
  subjectName,
  weekdayName,
  type CardWriters,
  type NamedGoal,
} from '../advice';
import type { Wording } from '../wording';

const days = (count: number): string =>
  `${count} ${count === 1 ? 'day' : 'days'}`;
const noun = (category: Category, say: Wording): string =>
  say.category(category).toLowerCase();

/** "at Copper Kettle" or "on dining" */
export function where({ category, merchant }: Subject, say: Wording): string {
  return merchant ? `at ${merchant.name}` : `on ${noun(category, say)}`;
}

function purchases(subject: Subject, say: Wording): string {
  if (!subject.merchant)
    return `${noun(subject.category, say).replace(/ies$/, 'y')} purchases`;
  return `${isVisited(subject) ? 'visits to' : 'purchases at'} ${subject.merchant.name}`;
}

function frees(
  { amount, days: gained }: Effect,
  goal: NamedGoal,
  say: Wording,
): string {
  const monthly = `about ${say.roundedMoney(amount)} a month`;
  if (goal.type === 'reduce')
    return `cuts ${monthly}, which helps ${goal.name}`;
  return gained
    ? `frees ${monthly} and brings ${goal.name} ${days(gained)} closer`
    : `frees ${monthly} for ${goal.name}`;
}

export function lever({ now, managed }: Lever, say: Wording): string {
  const level = say.roundedMoney(managed.amount);
  const lower = managed.month
    ? `You managed ${level} in ${say.month(managed.month)}.`
    : `A tenth less would be ${level}.`;
  return `${say.roundedMoney(now.amount)} in ${say.month(now.month)}, a typical month lately. ${lower}`;
}

export function outcome(followUp: FollowUp, say: Wording): string {
  const { result, amount, expected, elsewhere } = followUp;
  const about = say.roundedMoney;
  if (result === 'moved')
    return `${about(amount)} more than usual reached your savings in those 28 days.`;
  if (result === 'notMoved') {
    return `The plan was an extra ${about(expected)} to savings. In 28 days we saw ${amount > 0 ? `${about(amount)} of it` : 'no extra transfer'}.`;
  }
  const spent = `You spent ${about(amount)} in 28 days`;
  if (result !== 'clearChange')
    return `${spent}, against a usual ${about(expected)}.`;
  const { gross, net } = savingOf(followUp);
  const less = `${spent}, ${about(gross)} less than usual.`;
  if (elsewhere === 0) return less;
  const rest =
    net > 0
      ? `so you spent ${about(net)} less overall`
      : 'which cancels that out';
  return `${less} Other flexible spending rose by ${about(elsewhere)}, ${rest}.`;
}

const RESULTS: Record<FollowUp['result'], string> = {
  clearChange: 'A clear change',
  backToUsual: 'Back to usual',
  noChange: 'No change yet',
  moved: 'The transfer arrived',
  notMoved: 'No extra saving yet',
};

function followedSubject(
  subject: Subject | null,
  { result }: FollowUp,
  say: Wording,
): string {
  if (result === 'moved' || result === 'notMoved') return '';
  return `: ${subject ? subjectName(subject, say) : 'Flexible spending'}`;
}

export const cards: CardWriters = {
  realityCheck(facts, goal, say) {
    const about = say.roundedMoney;
    const title = `${goal.name} asks for a lot`;
    if (facts.type === 'reduce') {
      return {
        title,
        body: `You usually spend ${about(facts.usual)} a month on ${noun(facts.category, say)}, and the lowest of your last ${facts.months} months was ${about(facts.best)}. A target of ${about(facts.target)} is below them all. A nearer one is easier to keep.`,
      };
    }
    const start = facts.sharesLeftOver ? 'After your other goals, a' : 'A';
    const usual = facts.usual > 0 ? about(facts.usual) : 'nothing';
    const best =
      facts.best > 0
        ? `the best of your last ${facts.months} left ${about(facts.best)}`
        : `so did each of your last ${facts.months}`;
    const had = `${start} usual month leaves ${usual} over, and ${best}.`;
    return { title, body: `It needs ${about(facts.needed)} a month. ${had}` };
  },

  slipping(facts, goal, say) {
    const about = say.roundedMoney;
    if (facts.type === 'reduce') {
      return {
        title: `${goal.name} is ${about(facts.gap)} over plan`,
        body: `You spent ${about(facts.amount)} on ${noun(facts.category, say)} in the last 30 days, where the plan allows ${about(money(facts.amount - facts.gap))} by now. About ${about(facts.weeklyCut)} less a week closes the gap.`,
      };
    }
    const {
      amount,
      gap,
      cause,
      lever: best,
      weeklyNeed,
      plannedWeekly,
      laterWeekly,
    } = facts;
    const stands =
      amount < 0
        ? `Since you set it, ${about(money(-amount))} more has gone out than come in.`
        : `You have ${about(amount)} of the ${about(money(amount + gap))} planned by your last payday.`;
    const why = cause
      ? ` A payment of ${about(cause.amount)} to ${cause.name} set it back.`
      : '';
    if (weeklyNeed === null) {
      return {
        title: `${goal.name} needs more time`,
        body: `${stands}${why} A later date puts it within reach at the ${about(plannedWeekly)} a week you planned.`,
      };
    }
    const step = best
      ? ` Spending ${about(best.managed.amount)} a month ${where(best.subject, say)} instead of ${about(best.now.amount)} would free ${about(best.effect.amount)} toward that.`
      : '';
    const later = laterWeekly
      ? ` A later date ${laterWeekly === plannedWeekly ? 'keeps it at' : 'fits your recent'} ${about(laterWeekly)} a week.`
      : '';
    return {
      title:
        amount < 0
          ? `${goal.name} has lost ground`
          : `${goal.name} is ${about(gap)} behind`,
      body: `${stands}${why} It now needs ${about(weeklyNeed)} a week, up from ${about(plannedWeekly)}.${step}${later}`,
    };
  },

  ahead: (facts, goal, say) => ({
    title: `${goal.name} is ${days(facts.daysEarly)} early`,
    body: `You have ${say.roundedMoney(facts.amount)} and have been adding about ${say.roundedMoney(facts.monthlyRate)} a month. At that rate you arrive around ${say.dayAndYear(facts.arrival)}.`,
  }),

  bestLever: (facts, goal, say) => ({
    title: `Room to spend less ${where(facts.subject, say)}`,
    body: `${subjectName(facts.subject, say)} came to ${lever(facts, say)} Keeping to that ${frees(facts.effect, goal, say)}.`,
  }),

  moreVisits: (
    { subject, visits, usualVisits, backTo, effect },
    goal,
    say,
  ) => ({
    title: `More ${purchases(subject, say)}`,
    body: `${visits} ${isVisited(subject) ? 'visits' : 'purchases'} in four weeks, up from your usual ${usualVisits}. ${backTo === usualVisits ? 'Going back' : 'Keeping'} to ${backTo} ${frees(effect, goal, say)}.`,
  }),

  biggerTickets: ({ subject, before, after, visits, effect }, goal, say) => ({
    title: `Spending more each time ${where(subject, say)}`,
    body: `Your last ${visits} purchases were typically ${say.money(after)}, up from ${say.money(before)}. Going back to your usual size ${frees(effect, goal, say)}.`,
  }),

  costlyDay({ subject, weekday, spent, percent, weeks, effect }, goal, say) {
    const day = `${weekdayName(weekday, say)}s`;
    return {
      title: `${day} are ${percent}% of what you spend ${where(subject, say)}`,
      body: `${weeks} of the last ${COSTLY_DAY_WINDOW_WEEKS} ${day} came to ${say.roundedMoney(spent)} together. Skipping every other one ${frees(effect, goal, say)}.`,
    };
  },

  paydaySurge: ({ category, daily, usualDaily, effect }, goal, say) => ({
    title: `${category ? say.category(category) : 'Spending'} jumps after payday`,
    body: `In the three days after each of your last three paydays, ${category ? noun(category, say) : 'flexible spending'} ran at ${say.roundedMoney(daily)} a day, against ${say.roundedMoney(usualDaily)} on other days. Keeping those days ordinary ${frees(effect, goal, say)}.`,
  }),

  roomToSave: ({ smallestSurplus, effect }, goal, say) => ({
    title: `Room to set ${say.roundedMoney(effect.amount)} aside`,
    body: `Your pay is in, and each of your last three months of pay left at least ${say.roundedMoney(smallestSurplus)} unspent. Moving ${say.roundedMoney(effect.amount)} to savings now ${effect.days ? `brings ${goal.name} ${days(effect.days)} closer` : `keeps it for ${goal.name}`}.`,
  }),

  missedContribution: ({ expectedOn, effect }, goal, say) => ({
    title: 'Your usual transfer to savings has not shown up',
    body: `After three regular ones, about ${say.roundedMoney(effect.amount)} was due on ${say.day(expectedOn)}. ${effect.days ? `Skipping it puts ${goal.name} back ${days(effect.days)}.` : `Making it now keeps that money for ${goal.name}.`}`,
  }),

  priceRise: ({ subject, before, after, costByDeadline }, goal, say) => ({
    title: `${subjectName(subject, say)} went up`,
    body: `It charged ${say.money(after)}, up from a steady ${say.money(before)}. That is ${say.roundedMoney(costByDeadline)} more by the date you set for ${goal.name}. It may be worth asking why.`,
  }),

  freedMoney: ({ subject, lastCharged, effect }, goal, say) => ({
    title: `${subjectName(subject, say)} has stopped charging`,
    body: `Its last charge was on ${say.day(lastCharged)}, and nothing has replaced it. Saving that money instead ${frees(effect, goal, say)}.`,
  }),

  windfall: ({ payer, deposit, excess, effect }, goal, say) => ({
    title: `An extra ${say.roundedMoney(excess)} came in`,
    body: `${payer} paid you ${say.roundedMoney(deposit)}, well above your usual pay. If it is not spoken for, setting ${say.roundedMoney(effect.amount)} aside ${effect.days ? `brings ${goal.name} ${days(effect.days)} closer` : `keeps it for ${goal.name}`}.`,
  }),

  reduceRunway: (
    { category, month, spent, target, daysLeft, leftPerWeek },
    goal,
    say,
  ) => ({
    title: `${say.roundedMoney(money(target - spent))} left for ${noun(category, say)} in ${say.month(month)}`,
    body: `You have used ${say.roundedMoney(spent)} of the ${say.roundedMoney(target)} target for ${goal.name}, with ${days(daysLeft)} to go. That leaves about ${say.roundedMoney(leftPerWeek)} a week.`,
  }),

  substitution: ({ category, drop, subject, rise, net }, goal, say) => ({
    title: `Less on ${noun(category, say)}, more ${where(subject, say)}`,
    body: `${goal.name} is working: you spent ${say.roundedMoney(drop)} less than usual in four weeks. But you spent ${say.roundedMoney(rise)} more ${where(subject, say)}, ${net ? `so the net saving is ${say.roundedMoney(net)}` : 'which cancels that out'}.`,
  }),

  reached(facts, goal, say) {
    const about = say.roundedMoney;
    if (facts.type === 'save') {
      return {
        title: `You reached ${goal.name}`,
        body: `All ${about(facts.target)} is there${facts.daysEarly > 0 ? `, ${days(facts.daysEarly)} early` : ''}. Close the goal when you are ready to spend it.`,
      };
    }
    return {
      title: `${say.month(facts.month)} met the target for ${goal.name}`,
      body: `You spent ${about(facts.amount)} on ${noun(facts.category, say)}, within your ${about(facts.target)} and ${about(money(facts.baseline - facts.amount))} less than when you started.`,
    };
  },

  suggestion: ({ lever: best, baseline, target }, _goal, say) => ({
    title: `A goal to try: less ${where(best.subject, say)}`,
    body: `You usually spend ${say.roundedMoney(baseline)} a month${best.managed.month ? `, and you managed ${say.roundedMoney(best.managed.amount)} in ${say.month(best.managed.month)}` : ''}. Aiming for ${say.roundedMoney(target)} frees about ${say.roundedMoney(money(baseline - target))} a month.`,
  }),

  followUp: ({ subject, followUp }, goal, say) => ({
    title: `${RESULTS[followUp.result]}${followedSubject(subject, followUp, say)}`,
    body: `${outcome(followUp, say)} This follows up the step you took for ${goal.name}.`,
  }),
};

import { addDays, addMonths } from '@finance-habit/core/calendar';
import {
  categorySubject,
  gainOf,
  type FollowUp,
  type Step,
} from '@finance-habit/core/insights';
import { money, roundMoney } from '@finance-habit/core/money';
import {
  listOf,
  lowerFirst,
  prose,
  subjectName,
  type CardWriters,
} from '../advice';
import type { Wording } from '../wording';
import { duration, gain, loss, noun, span, where } from './phrases';
import { steps } from './steps';

const NEWS: Record<FollowUp['result'], string> = {
  clearChange: 'it was clearly below your usual',
  lower: 'it was below your usual',
  backToUsual: 'it cost about as much as before',
  noChange: 'it cost more than before',
  moved: 'you put away all that you planned',
  notMoved: 'you put away less than you planned',
};

function verdictOn(step: Step, followUp: FollowUp, say: Wording): string {
  const { result, elsewhere } = followUp;
  if (!step.subject)
    return result === 'moved'
      ? 'Your extra saving arrived'
      : 'Your extra saving fell short';
  const [at, name] = [where(step.subject, say), subjectName(step.subject, say)];
  const isLower = result === 'clearChange' || result === 'lower';
  if (step.kind === 'cancel')
    return isLower ? `${name} has stopped` : `${name} is still charging`;
  if (step.kind === 'review')
    return isLower ? `${name} came down` : `${name} has not come down`;
  if (isLower && elsewhere >= gainOf(followUp))
    return `Less spent ${at}, but more elsewhere`;
  if (isLower)
    return result === 'lower'
      ? `Your step ${at} is paying off`
      : `A clear change ${at}`;
  return result === 'backToUsual' && step.monthly === 0
    ? `Back to usual ${at}`
    : `No change yet ${at}`;
}

export const goalCards: CardWriters<
  | 'plan'
  | 'slipping'
  | 'ahead'
  | 'monthResult'
  | 'reduceRunway'
  | 'reached'
  | 'followUp'
  | 'suggestion'
  | 'windfall'
  | 'missedContribution'
  | 'step'
> = {
  plan(facts, say) {
    const { verdict, works } = facts;
    const list = listOf(
      facts.steps.map((step) => lowerFirst(steps.name(step, say))),
      say,
    );
    const summary = steps.summary(facts, say);
    if (verdict === 'enough')
      return {
        title: `${say.goal} needs no change`,
        body: summary,
        notice: 'Your usual months get you there.',
      };
    if (verdict === 'closes')
      return {
        title: `Your plan for ${say.goal}`,
        body: `${summary} To do: ${list}.`,
        notice: 'Its steps close the gap, and come from your own months.',
      };
    const ways = [
      works.targetDate &&
        `you would get there by ${say.monthAndYear(works.targetDate)}`,
      works.targetAmount &&
        `a target of ${say.roundedMoney(works.targetAmount)} is within reach`,
    ].filter(Boolean);
    return {
      title: `${say.goal} asks for more than your months allow`,
      body: prose(
        summary,
        ways.length > 0 && `Going by your own months, ${ways.join(', or ')}.`,
      ),
      notice: 'A later date or a nearer target would work.',
    };
  },

  slipping: ({ on, amount, gap, need, planned, cause }, say) => ({
    title: `${say.goal} has fallen behind`,
    body: `On ${say.day(on)} it held ${say.roundedMoney(money(Math.max(0, amount)))}, ${say.roundedMoney(gap)} short of what it needed by your last payday.${cause ? ` ${say.roundedMoney(cause.amount)} to ${cause.name} set it back.` : ''} It now needs ${say.roundedMoney(need)} a month, up from ${say.roundedMoney(planned)}.`,
    notice:
      'It is most of a month’s saving short, or more. Its plan shows a way back.',
  }),

  ahead({ news, on, amount, lead, need }, say) {
    const [title, notice] = {
      back: ['is back on pace', 'You have made up the gap.'],
      ahead: ['is well ahead', 'You are two months’ saving in front, or more.'],
      steady: [
        'is keeping its pace',
        `On ${say.day(on)} it held all that its date asks for.`,
      ],
    }[news] as [string, string];
    return {
      title: `${say.goal} ${title}`,
      body: `On ${say.day(on)} it held ${say.roundedMoney(amount)}, ${say.roundedMoney(lead)} more than it needed by then. From here ${say.roundedMoney(need)} a month is enough.`,
      notice,
    };
  },

  monthResult(
    { category, month, spent, target, previous, run, main, spentLess },
    say,
  ) {
    const about = say.roundedMoney;
    const [name, before] = [say.month(month), say.month(addMonths(month, -1))];
    const came = `${say.category(category)} came to ${about(spent)} in ${name}`;
    const after =
      previous === null ? '' : `, after ${about(previous)} in ${before}`;
    const total =
      spentLess > 0 &&
      previous !== null &&
      `Since you set the goal you have spent ${about(spentLess)} less than your old usual.`;
    if (spent <= target)
      return {
        title:
          run > 1
            ? `${name} makes ${run} months on target for ${say.goal}`
            : `${name} met the target for ${say.goal}`,
        body: prose(`${came}, within your ${about(target)}${after}.`, total),
        notice: `${say.category(category)} stayed within your target in ${name}.`,
      };
    return {
      title: `${name} ${previous !== null && run > 1 && spent < previous && 2 * spent < 3 * target ? 'came closer to' : 'went over'} the target for ${say.goal}`,
      body: prose(
        `${came}, ${about(money(spent - target))} over your ${about(target)}${after}.`,
        main &&
          `${main.amount === spent ? 'All' : about(main.amount)} of it went to ${main.name}, in ${main.purchases === 1 ? 'one purchase' : `${main.purchases} purchases`}.`,
      ),
      notice: `${say.category(category)} ended ${name} above your target. See what made it up.`,
    };
  },

  reduceRunway: ({ category, through, spent, target, daysLeft }, say) => ({
    title: `Most of ${say.month(through)}’s ${noun(category, say)} is spent`,
    body: `By ${say.day(through)} you had used ${say.roundedMoney(spent)} of the ${say.roundedMoney(target)} for ${say.goal}. That leaves ${say.roundedMoney(money(target - spent))} for the last ${daysLeft} days.`,
    notice: `A quiet ${daysLeft} days would keep ${say.goal} within its target.`,
  }),

  reached(facts, say) {
    const about = say.roundedMoney;
    const title = `You reached ${say.goal}`;
    if (facts.type === 'reduce')
      return {
        title,
        body: `${say.category(facts.category)} came to ${about(facts.spent)} in ${say.month(facts.on)}, within your ${about(facts.target)}. When you started, a month was ${about(facts.baseline)}.`,
        notice: `${say.month(facts.on)} decided it, and it was within your target.`,
      };
    const { target, putAway, daysEarly, on } = facts;
    const early = daysEarly > 0 ? `, ${duration(daysEarly)} early` : '';
    return {
      title,
      body: prose(
        `All ${about(target)} was there on ${say.day(on)}${early}.`,
        putAway < target &&
          (putAway > 0
            ? `You put ${about(putAway)} of it away, and the rest is money that came in and was not spent.`
            : 'It is money that came in and was not spent.'),
      ),
      notice: `It is all there${early}.`,
    };
  },

  followUp: ({ step, followUp }, say) => ({
    title: verdictOn(step, followUp, say),
    body: prose(
      steps.outcome(step, followUp, say),
      say.goal && `It is a step you took for ${say.goal}.`,
    ),
    notice: `From ${span({ from: followUp.from, to: addDays(followUp.date, -1) }, say)} ${NEWS[followUp.result]}.`,
  }),

  suggestion: ({ category, baseline, target }, say) => ({
    title: `A goal to try: less ${where(categorySubject(category), say)}`,
    body: `Your latest full months averaged ${say.roundedMoney(baseline)}. Aiming for ${say.roundedMoney(target)} a month frees about ${say.roundedMoney(roundMoney((baseline - target) * 12))} a year.`,
    notice: 'It comes from your own months.',
  }),

  windfall: ({ payer, date, deposit, toSave }, say) => ({
    title: `A large payment came in from ${payer}`,
    body: prose(
      `It was ${say.roundedMoney(deposit)} on ${say.day(date)}, well above your usual pay.`,
      gain(
        `If it is not spoken for, putting ${say.roundedMoney(toSave)} away`,
        say,
        'still needs',
      ) || `Some of it could go to ${say.goal}.`,
    ),
    notice: `Some of it could go to ${say.goal}.`,
  }),

  missedContribution: ({ name, due, amount }, say) => ({
    title: 'Your usual transfer to savings has not shown up',
    body: prose(
      `After three monthly ones (${name}), ${say.roundedMoney(amount)} was due on ${say.day(due)}.`,
      loss('Skipping it', say, 'still needs') ||
        `It counts toward ${say.goal}.`,
    ),
    notice: `It was due on ${say.day(due)}, and ${say.goal} counts on it.`,
  }),

  step: ({ step }, say) => ({
    title: steps.name(step, say),
    body: `${steps.detail(step, say)} From your plan for ${say.goal}.`,
    notice: '',
  }),
};

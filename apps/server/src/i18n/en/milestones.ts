import type { MilestoneKind } from '@finance-habit/core/achievements';
import type { Worded } from './achievements';

const span = (months: number): string =>
  months >= 12 ? 'a year' : `${months} months`;

const QUARTERS: Record<number, string> = {
  25: 'A quarter of the way',
  50: 'Halfway',
  75: 'Three quarters of the way',
  100: 'All the way',
};

export const milestones: Record<
  MilestoneKind,
  (values: Worded) => { title: string; body: string }
> = {
  withinTarget: ({ month, name, category, amount, against }) => ({
    title: `${month} was within “${name}”`,
    body: `${category} came to ${amount} against a target of ${against}, and your spending as a whole was down too.`,
  }),
  lightest: ({ month, category, count, amount, against }) => ({
    title: `Your lightest month of ${category.toLowerCase() || 'flexible spending'} in ${span(count)}`,
    body: `${amount}${category ? '' : ' on food, shopping, travel and the like'} in ${month}, where ${against} had been typical.`,
  }),
  mostKept: ({ month, count, amount, against }) => ({
    title: `The most you have kept in ${span(count)}`,
    body: `Of ${against} that came in during ${month}, ${amount} was not spent.`,
  }),
  spentLess: ({ amount, against, count }) => ({
    title: `${amount} less spent since you joined`,
    body: `That is over ${count === 1 ? 'one full month' : `${count} full months`}, against your old pace of ${against} a month.`,
  }),
  putAway: ({ amount, against, day, month }) => ({
    title: `${amount} put away since you joined`,
    body: `From ${day} to the end of ${month}, ${against} more went into savings and investments than came out.`,
  }),
  monthOnTrack: ({ month, count, amount, against }) => ({
    title:
      count === 1
        ? `${month} ended on track`
        : `${month} made it ${count} months on track in a row`,
    body: `You spent ${amount}, against a usual month of ${against}.`,
  }),
  savingRun: ({ month, count, amount, against }) => ({
    title: `${count} months in a row of putting money away`,
    body: `${amount} in ${month}, and ${against} over the run.`,
  }),
  monthKept: ({ month, count, amount, against }) => ({
    title: `You kept ${count}% of ${month}’s income`,
    body: `Of ${against} that came in, ${amount} was not spent.`,
  }),
  goalQuarter: ({ name, count, amount, against }) => ({
    title: `${QUARTERS[count]} to “${name}”`,
    body: `${amount} of ${against} saved.`,
  }),
  longestStreak: ({ name, count }) => ({
    title: `Your longest streak yet: ${count} days`,
    body: `You kept “${name}” without a break.`,
  }),
  stepHeld: ({ name, category, amount, day }) =>
    category
      ? {
          title: `Your step on ${name || category.toLowerCase()} held`,
          body: `From ${day}, you spent ${amount} less there than usual, after anything that moved elsewhere.`,
        }
      : {
          title: 'Your step to save more held',
          body: `For two months from ${day}, you put away ${amount} beyond your usual.`,
        },
};

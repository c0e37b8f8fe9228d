import type { FigureLabel, Hold, Step } from '@finance-habit/core/achievements';
import { badgeFamilies } from './badgeFamilies';
import { milestones } from './milestones';

/** A figure's or a note's values, already in the member's language and currency. Empty where it has none. */
export interface Worded {
  amount: string;
  against: string;
  month: string;
  day: string;
  name: string;
  category: string;
  count: number;
  /** `count`, written out. */
  number: string;
}

type Sentence = (values: Worded) => string;
type Line = (values: Worded) => { label: string; value: string; note?: string };

const steps: Record<Step, Sentence> = {
  linkAccount: () => 'Link an account to get started.',
  finishCheckUp: () => 'Finish or skip your check-up to see where you start.',
  figuresMet: () => 'You are there. It arrives once late payments are in.',
  moreMonths: ({ count }) =>
    `Keep your accounts up to date for ${count === 1 ? 'one more full month' : `${count} more full months`}.`,
  roomLeft: ({ month, amount }) => `Keep the rest of ${month} under ${amount}.`,
  goalRoomLeft: ({ month, amount, name }) =>
    `Keep the rest of ${month} under ${amount} for “${name}”.`,
  overBy: ({ month, amount }) =>
    `${month} is ${amount} over. Start afresh next month.`,
  nextMonth: ({ name, amount }) =>
    `Keep next month within ${amount} for “${name}”.`,
  afterHardMonth: () => 'This one opens after a month that ends off course.',
  afterWarning: () =>
    'This one opens when a month is heading well over your usual.',
  ahead: ({ month, amount }) =>
    `${month} is ${amount} ahead. Keep it ahead to the end.`,
  behind: ({ month, amount }) =>
    `End ${month} with more in than out. It is ${amount} behind so far.`,
  keepMore: ({ amount }) => `Keep ${amount} more a month, for three months.`,
  holdACushion: () => 'Keep your accounts up to date for one full month.',
  holdMore: ({ amount, against }) =>
    `Add ${against} to reach ${amount}, then hold it for 30 days.`,
  stayAbove: ({ amount, day }) => `Stay above ${amount} through ${day}.`,
  holdLonger: ({ day, name, category }) =>
    `Keep your spending on ${name || category.toLowerCase()} down through ${day}.`,
  savedEnough: ({ month, amount }) =>
    `Leave the ${amount} that you put away in ${month} where it is.`,
  saveMore: ({ month, amount }) =>
    `Move ${amount} more into savings in ${month}.`,
  setSaveGoal: () => 'Set a saving goal to begin.',
  goalMore: ({ name, amount }) => `Put ${amount} more towards “${name}”.`,
  setReduceGoal: () => 'Set a goal to spend less in one category.',
  startHabit: () => 'Start a habit to begin.',
  moreDays: ({ name, count }) =>
    `Keep “${name}” for ${count === 1 ? 'one more day' : `${count} more days`}.`,
  moreWeeks: ({ name, count }) =>
    `Keep “${name}” for ${count === 1 ? 'one more week' : `${count} more weeks`}.`,
  spendLess: ({ amount }) =>
    `Spend about ${amount} less a month on everyday things.`,
  noDebt: () => 'No card debt has been carried in your linked accounts.',
  addBalance: () =>
    'We need a balance for each current account and card. Add a statement that shows one.',
  payDown: ({ amount }) =>
    `Bring card debt down to ${amount} and keep it there.`,
  stayBelow: ({ amount, day }) =>
    `Keep card debt at or below ${amount} through ${day}.`,
  noFees: () => 'Your linked accounts show no run of fees to get rid of.',
  noFeesYet: ({ month }) => `Keep ${month} free of fees, as it is so far.`,
  feesCharged: ({ month }) =>
    `There was a fee in ${month}. The count starts again next month.`,
  noSubscriptions: () => 'Your linked accounts show no running subscription.',
  cancelOne: () => 'Cancel a subscription that you no longer use.',
  oneMoreMiss: ({ name, day }) =>
    `${name} has stopped. It counts if there is no charge around ${day}.`,
  takeAdvice: () => 'Take a step in a goal’s plan that spends less.',
};

const holds: Record<Hold, Sentence> = {
  uncovered: ({ month }) =>
    `Some days ${month ? `of ${month} ` : ''}are missing from your accounts. Add them and we will look again.`,
  stale: ({ day }) =>
    `Your data ends on ${day}. Update it and anything you earned since will be dated correctly.`,
  quiet: ({ month }) =>
    `There is too little activity ${month ? `in ${month} ` : ''}to tell thrift from missing data, so it is left out.`,
  newCurrency: () =>
    'Your main currency changed, so only the time since then counts.',
  accountsDiffer: () =>
    'These months were spent from different accounts, so they cannot be compared yet.',
  spendingMoved: () =>
    'Spending went down here and up elsewhere. It counts once the total is down too.',
  noBalances: () =>
    'We need a balance for each current account and card. Add a statement that shows one.',
  otherDebt: () =>
    'Card debt is down, but other borrowing went up. It counts once the total is down.',
  smallGoal: () =>
    'Your goal is too small for a badge. Save a tenth of a usual month, or cut a category by 5%.',
  easyHabit: () =>
    'You have not come near your habit’s limit in a year. This badge needs one that could be broken.',
};

const figures: Record<FigureLabel, Line> = {
  transactions: ({ number }) => ({
    label: 'Transactions brought in',
    value: number,
  }),
  monthSpent: ({ month, amount, against }) => ({
    label: month,
    value: `${amount} spent`,
    note: `Usual month ${against}`,
  }),
  monthLeftOver: ({ month, amount, against }) => ({
    label: month,
    value: `${amount} in`,
    note: `${against} spent`,
  }),
  monthSaved: ({ month, amount, against }) => ({
    label: month,
    value: `${amount} saved`,
    note: `Income ${against}`,
  }),
  monthInCategory: ({ month, amount, against }) => ({
    label: month,
    value: `${amount} spent`,
    note: `Used to be ${against}`,
  }),
  monthFees: ({ month, amount }) => ({
    label: month,
    value: `${amount} in fees`,
  }),
  monthTotal: ({ month, amount }) => ({ label: month, value: amount }),
  monthKept: ({ month, amount, against }) => ({
    label: month,
    value: amount,
    note: `Left of ${against} income`,
  }),
  monthMoved: ({ month, amount }) => ({
    label: month,
    value: amount,
    note: 'Put away beyond your usual',
  }),
  putAway: ({ amount, day }) => ({
    label: 'Put away, after withdrawals',
    value: amount,
    note: `Since ${day}`,
  }),
  oldPace: ({ amount, against, count }) => ({
    label: 'At your old pace',
    value: amount,
    note: `${count} × ${against}`,
  }),
  spentLess: ({ amount }) => ({ label: 'Spent less', value: amount }),
  income: ({ amount }) => ({ label: 'Income', value: amount }),
  spending: ({ amount }) => ({ label: 'Spending', value: amount }),
  kept: ({ amount, count }) => ({
    label: 'Kept',
    value: amount,
    note: `${count}% of income`,
  }),
  forecast: ({ amount, day }) => ({
    label: 'Was heading for',
    value: amount,
    note: day,
  }),
  usualMonth: ({ amount }) => ({ label: 'Usual month', value: amount }),
  lowestBalance: ({ amount, day }) => ({
    label: 'Lowest cash less card debt',
    value: amount,
    note: day,
  }),
  goalTarget: ({ name, amount }) => ({
    label: name,
    value: amount,
    note: 'Target',
  }),
  goalSaved: ({ amount, day }) => ({
    label: 'Saved',
    value: amount,
    note: `By ${day}`,
  }),
  // Only in proofs of rule version 1.
  goalHeld: ({ amount, day }) => ({
    label: 'Held for 7 days',
    value: amount,
    note: `From ${day}`,
  }),
  habitDays: ({ name, count }) => ({
    label: name,
    value: `${count} days in a row`,
  }),
  flexibleBefore: ({ amount }) => ({
    label: 'First three months',
    value: amount,
    note: 'Flexible spending',
  }),
  flexibleAfter: ({ amount, count }) => ({
    label: 'Next three months',
    value: amount,
    note: `${count}% less`,
  }),
  debtBefore: ({ amount, day }) => ({
    label: 'Card debt carried',
    value: amount,
    note: `30 days to ${day}`,
  }),
  debtAfter: ({ amount, day }) => ({
    label: 'Highest since',
    value: amount,
    note: `30 days from ${day}`,
  }),
  monthlyPrice: ({ amount }) => ({ label: 'Freed each month', value: amount }),
  missedCharge: ({ day }) => ({ label: day, value: 'Not charged' }),
  clearChange: ({ day, amount, against }) => ({
    label: `28 days to ${day}`,
    value: `${amount} spent`,
    note: `Used to be ${against}`,
  }),
};

export const achievements = {
  families: badgeFamilies,
  milestones,
  notMeasured: 'Not measured yet',
  steps,
  holds,
  figures,
};

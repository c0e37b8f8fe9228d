import type { Family } from '@finance-habit/core/achievements';

interface FamilyTexts {
  title: string;
  /** Left out, like `status`, in a family of one. */
  tierName?: (tier: number) => string;
  status?: (have: string, tier: number) => string;
  rule: (tier: number) => string;
  /** Shared with others, so it holds no amounts and no names. */
  claim: (tier: number) => string;
}

const months = (count: number): string =>
  count < 1 ? '¼ month' : count === 1 ? '1 month' : `${count} months`;
const fullMonths = (count: number): string =>
  count === 1 ? 'a full month' : `${count} full months in a row`;
const usualMonths = (count: number): string =>
  count < 1
    ? 'a quarter of a usual month'
    : count === 1
      ? 'one usual month'
      : `${count} usual months`;

const inMonths = {
  tierName: months,
  status: (have: string, tier: number) => `${have} of ${months(tier)}`,
};
const percent = (tier: number): string => `${tier}%`;

export const badgeFamilies: Record<Family, FamilyTexts> = {
  first_link: {
    title: 'First link',
    rule: () => 'Link an account that has transactions.',
    claim: () => 'Took the first look at where the money goes.',
  },
  on_course: {
    ...inMonths,
    title: 'On course',
    rule: (tier) =>
      tier === 1
        ? 'End a full month on track: at most 5% above your usual month.'
        : `End ${tier} full months on track, in a row or not: each at most 5% above your usual month.`,
    claim: (tier) =>
      `Finished ${tier === 1 ? 'a month' : months(tier)} on track.`,
  },
  comeback: {
    title: 'Comeback',
    rule: () =>
      'After a month more than 20% above your usual, end the next at most 5% above what was usual before it.',
    claim: () => 'Came straight back after an expensive month.',
  },
  course_corrected: {
    title: 'Course corrected',
    rule: () =>
      'End a month on track after its outlook was more than 20% above your usual for three days running, from the 10th on.',
    claim: () => 'Turned a month around before it ended.',
  },
  in_the_black: {
    ...inMonths,
    title: 'In the black',
    rule: (tier) => `Spend less than your income for ${fullMonths(tier)}.`,
    claim: (tier) => `Spent less than came in for ${fullMonths(tier)}.`,
  },
  keeper: {
    tierName: percent,
    status: (have) => `${have}% kept lately`,
    title: 'Keeper',
    rule: (tier) =>
      `Keep at least ${tier}% of your income over three full months in a row.`,
    claim: (tier) => `Kept ${tier}% of income over three months.`,
  },
  cushion: {
    ...inMonths,
    title: 'Cushion',
    rule: (tier) =>
      `Keep cash, less card debt, at or above ${usualMonths(tier)} of spending for 30 days.`,
    claim: (tier) => `Held ${usualMonths(tier)} of spending in reserve.`,
  },
  steady_saver: {
    ...inMonths,
    title: 'Steady saver',
    rule: (tier) =>
      `Add at least 2% of your income to savings or investments, after withdrawals, for ${fullMonths(tier)}.`,
    claim: (tier) => `Saved something for ${fullMonths(tier)}.`,
  },
  goal_getter: {
    tierName: percent,
    status: (have) => `${have}% saved`,
    title: 'Goal getter',
    rule: (tier) => `Reach ${tier}% of a saving goal.`,
    claim: (tier) =>
      tier === 100 ? 'Reached a saving goal.' : `Saved ${tier}% of a goal.`,
  },
  new_normal: {
    ...inMonths,
    title: 'New normal',
    rule: (tier) => `Stay within a goal to spend less for ${fullMonths(tier)}.`,
    claim: (tier) =>
      `Held spending at a new, lower level for ${fullMonths(tier)}.`,
  },
  streak: {
    title: 'Streak',
    tierName: (tier) => `${tier} days`,
    status: (have, tier) => `${have} of ${tier} days`,
    rule: (tier) =>
      tier === 7
        ? 'Keep any habit for 7 days in a row.'
        : `Keep a habit for ${tier} days in a row.`,
    claim: (tier) => `Kept a money habit for ${tier} days in a row.`,
  },
  lighter_living: {
    tierName: percent,
    status: (have) => `${have}% less lately`,
    title: 'Lighter living',
    rule: (tier) =>
      `Spend at least ${tier}% less on flexible things, such as dining, shopping and groceries, over three full months than over the three before.`,
    claim: (tier) => `Cut everyday spending by ${tier}% for three months.`,
  },
  debt_down: {
    tierName: percent,
    status: (have) => `${have}% paid down`,
    title: 'Debt down',
    rule: (tier) =>
      `${tier === 100 ? 'Owe nothing on your cards' : `Keep card debt at least ${tier}% below the most you carried`} for 30 days, without borrowing elsewhere.`,
    claim: (tier) =>
      tier === 100
        ? 'Cleared all card debt.'
        : `Paid card debt down by ${tier}%.`,
  },
  fee_free: {
    ...inMonths,
    title: 'Fee free',
    rule: (tier) =>
      `Pay no bank fees or interest for ${fullMonths(tier)}, after paying them in two months out of six.`,
    claim: (tier) => `Paid no bank fees for ${months(tier)}.`,
  },
  trimmed: {
    title: 'Trimmed',
    rule: () =>
      'End a subscription that charged at least three times: two due dates pass, and nothing replaces it.',
    claim: () => 'Let go of a subscription.',
  },
  made_it_stick: {
    title: 'Made it stick',
    rule: () =>
      'Take a step towards a goal and spend clearly less there for eight weeks.',
    claim: () => 'Made a spending change and kept it for eight weeks.',
  },
};

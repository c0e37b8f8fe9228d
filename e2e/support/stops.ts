import type { TestMember } from '@finance-habit/server/testing';
import type { en } from '../../apps/mobile/src/i18n/en';

export interface Stop {
  screen: string;
  params?: object;
  /** The buttons that open this screen's sheets. */
  sheets?: (string | RegExp)[];
}

const PLAIN_SCREENS = `Home Insights Progress Milestones
  Compass Goals FirstGoal Lessons Achievements Habits Score
  CashFlow Analysis WhatIf Games Paywall LinkAccounts ReviewMerchants CheckUp Answers DisplayName
  Personality Friends AddFriend ChangePassword NewRecoveryCode DeleteAccount Privacy Update Recap UploadKeys`.split(
  /\s+/,
);

const starting = (label: string) => new RegExp(`^${label}`);

/** Every signed-in screen, opened on a seasoned member's own records. */
export async function stopsFor(
  member: TestMember,
  text: typeof en,
): Promise<Stop[]> {
  const held = await member.sync();
  const { tracks } = await member.call('GET /games');
  const { friends } = await member.call('GET /friends');
  const { common, transactions, goals, settings } = text;
  const advice = held.insights.find(
    ({ reasons, expired }) => reasons.length > 0 && !expired,
  );
  const purchase = held.transactions.find(
    ({ category }) => category === 'dining',
  );
  return [
    ...PLAIN_SCREENS.map((screen) => ({ screen })),
    {
      screen: 'Transactions',
      sheets: [
        transactions.filters.dates,
        transactions.filters.account,
        common.category,
      ],
    },
    { screen: 'Settings', sheets: [starting(settings.timezone)] },
    { screen: 'Planning', sheets: [/^Netflix/] },
    { screen: 'CompassDay', params: { day: '2026-05-12' } },
    ...held.goals.map(({ id }) => ({
      screen: 'Goal',
      params: { id },
      sheets: [goals.actions.delete],
    })),
    { screen: 'GoalEditor', params: {}, sheets: [starting(goals.form.date)] },
    { screen: 'Notifications', sheets: [starting(text.notices.quietStart)] },
    {
      screen: 'Insight',
      params: { id: advice.id },
      sheets: [starting(common.dismiss)],
    },
    {
      screen: 'Achievement',
      params: { code: held.achievements.at(-1).code },
      sheets: [text.achievements.share.open],
    },
    { screen: 'Achievement', params: { code: held.badgeProgress.nearest[0] } },
    { screen: 'Milestone', params: { id: held.milestones[0].id } },
    { screen: 'HabitForm', params: { id: held.habits[0].id } },
    {
      screen: 'Evidence',
      params: { title: text.insights.whyTitle, ids: advice.relatedTxIds },
    },
    {
      screen: 'Transaction',
      params: { id: purchase.id },
      sheets: [new RegExp(common.category)],
    },
    { screen: 'TransactionNote', params: { id: purchase.id } },
    ...['Merchant', 'RenameMerchant'].map((screen) => ({
      screen,
      params: { merchantKey: purchase.merchantKey },
    })),
    { screen: 'LinkedAccount', params: { id: held.accounts[0].id } },
    { screen: 'Uploads', params: { linkId: held.links[0].id } },
    {
      screen: 'Lesson',
      params: { ...tracks[0].lessons[0], trackId: tracks[0].id },
    },
    {
      screen: 'Compare',
      params: { id: friends.find(({ status }) => status === 'accepted').id },
    },
  ];
}

import { addDays } from '@finance-habit/core/calendar';
import type { TestMember } from './client';

/** Gives a member who has some history a trial, a goal and a habit, so that every rule has work to do. */
export async function startCoaching(member: TestMember): Promise<void> {
  await member.call('POST /billing/trial');
  const { today } = await member.call('PATCH /me', { body: {} });
  await member.call('POST /goals', {
    body: {
      name: 'Lisbon',
      type: 'save',
      targetAmount: '30000',
      targetDate: addDays(today, 180),
    },
  });
  await member.call('POST /habits', {
    body: {
      name: 'Cook at home',
      scope: 'category',
      scopeValue: 'dining',
      limitType: 'count',
      limit: '2',
      period: 'week',
    },
  });
}

/** Marks every badge as seen, so that no celebration covers Home. */
export async function skipCelebration(member: TestMember): Promise<void> {
  const codes = (await member.sync()).achievements.map(({ code }) => code);
  await member.call('POST /achievements/celebrated', { body: { codes } });
}

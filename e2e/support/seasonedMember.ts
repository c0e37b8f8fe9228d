import {
  linkSandbox,
  skipCelebration,
  type StandIn,
  type TestMember,
} from '@finance-habit/server/testing';

export const FIRST_DAY = '2026-05-12T12:00:00Z';
const FOLLOW_UP_DAY = '2026-06-10T12:00:00Z';
const FIVE_WEEKS_ON = '2026-06-17T12:00:00Z';

async function setGoalsAndHabits(member: TestMember) {
  const targetDate = '2026-12-31';
  await member.call('POST /goals', {
    body: { name: 'Lisbon', type: 'save', targetAmount: '4000', targetDate },
  });
  const advice = (await member.sync()).insights.find(({ action }) => action);
  await member.call('POST /insights/:id/accept', { params: { id: advice.id } });
  await member.call('POST /goals', {
    body: {
      name: 'Cook more',
      type: 'reduce',
      category: 'dining',
      targetAmount: '250',
      targetDate,
    },
  });
  await member.call('POST /habits', {
    body: {
      name: 'One coffee',
      scope: 'category',
      scopeValue: 'coffee',
      limitType: 'count',
      limit: '1',
      period: 'day',
    },
  });
}

async function befriend(server: StandIn, member: TestMember) {
  const { friendCode } = (await member.sync()).user;
  const friend = await server.signUp({ displayName: 'Sam' });
  const asker = await server.signUp({ displayName: 'Noor' });
  await linkSandbox(friend, 'saver');
  const body = { friendCode };
  const { id } = await friend.call('POST /friends', { body });
  await member.call('PATCH /friends/:id', {
    params: { id },
    body: { status: 'accepted' },
  });
  await asker.call('POST /friends', { body });
}

/** A member who joins on `FIRST_DAY` and uses every feature. It moves the server's clock five weeks on. */
export async function seasonedMember(server: StandIn, language: 'en' | 'es') {
  const member = await server.signUp({
    language,
    displayName: 'Alex',
    email: 'alex@example.com',
  });
  await linkSandbox(member, 'drifting');
  await setGoalsAndHabits(member);
  server.setNow(FOLLOW_UP_DAY);
  await member.sync();
  server.setNow(FIVE_WEEKS_ON);
  await member.call('POST /billing/trial');
  // Out of reach, so that there is always open advice.
  await member.call('POST /goals', {
    body: {
      name: 'A deposit on a flat with a balcony',
      type: 'save',
      targetAmount: '125000',
      targetDate: '2027-06-30',
    },
  });
  await member.call('POST /scenarios', {
    body: { target: 'dining', changePct: -30 },
  });
  const { tracks } = await member.call('GET /games');
  await member.call('POST /games/:id/answers', {
    params: { id: tracks[0].lessons[0].id },
    body: { answers: [0, 1, 2, 0, 1] },
  });
  await befriend(server, member);
  await skipCelebration(member);
  return member;
}

import type * as Testing from '@finance-habit/server/testing';

const FIRST_DAY = Date.parse('2026-05-11T12:00:00Z');
const DAY_MS = 86_400_000;
/** Long enough for streaks, a month's end and advice of several kinds. */
const DAYS_OF_USE = 40;

export const STARTED_AT = new Date(FIRST_DAY).toISOString();

async function answerCards(member: Testing.TestMember) {
  const { insights } = await member.call('GET /insights');
  for (const { id, action, reasons, state } of insights) {
    if (state !== 'new') continue;
    const params = { id };
    if (action?.type === 'reminder' || action?.type === 'habit') {
      await member.call('POST /insights/:id/accept', { params });
    } else if (reasons.length > 0) {
      const body = { state: 'dismissed', reason: reasons[0] } as const;
      await member.call('PATCH /insights/:id', { params, body });
    }
  }
}

async function makeChoices(member: Testing.TestMember) {
  const { transactions, series, accounts, achievements } = await member.sync();
  const coffee = transactions.find(({ category }) => category === 'coffee');
  await member.call('PATCH /transactions/:id', {
    params: { id: coffee.id },
    body: { userCategory: 'dining', alwaysForMerchant: true },
  });
  await member.call('PATCH /transactions/:id', {
    params: { id: transactions.at(-1).id },
    body: { note: 'Kept' },
  });
  await member.call('PATCH /accounts/:id', {
    params: { id: accounts[0].id },
    body: { name: 'Everyday' },
  });
  await member.call('PATCH /series/:id', {
    params: { id: series[0].id },
    body: { status: 'confirmed' },
  });
  await member.call('POST /achievements/celebrated', {
    body: { codes: achievements.map(({ code }) => code) },
  });
  await member.call('POST /goals', {
    body: {
      name: 'Eat in',
      type: 'reduce',
      category: 'dining',
      targetAmount: '50',
      targetDate: '2026-12-01',
    },
  });
  await member.call('POST /scenarios', {
    body: { target: 'dining', changePct: -50 },
  });
  await member.call('PATCH /notification-prefs', {
    body: { quietStart: '21:30' },
  });
  await member.call('PUT /devices', {
    body: { token: 'kept', platform: 'ios' },
  });
  const { tracks } = await member.call('GET /games');
  const params = { id: tracks[1].lessons[0].id };
  const { questions } = await member.call('GET /games/:id', { params });
  const answers = questions.map(({ answer }) => answer);
  await member.call('POST /games/:id/answers', { params, body: { answers } });
}

async function takePlans(member: Testing.TestMember) {
  for (const { id } of (await member.sync()).goals) {
    await member.request('POST /goals/:id/plan', { params: { id } });
  }
}

/** Leaves a recap, an open question, a key and a statement that waits. */
async function update(tools: typeof Testing, member: Testing.TestMember) {
  const { key } = await member.call('POST /upload-keys');
  const newer = tools.statementFor('2026-05-04', '2026-06-19', {
    '2026-06-18': ['ZORVEX', 2_000],
  });
  const files = { 'newer.csv': newer, 'other.csv': tools.AMBIGUOUS_STATEMENT };
  await tools.sendStatements(member, files, key);
}

/** Two friends who between them have used everything: one the sample bank, and one a statement. */
export async function tryEveryFeature(
  tools: typeof Testing,
  server: Testing.StandIn,
) {
  const members = [
    await server.signUp({ displayName: 'Sample bank' }),
    await server.signUp({
      displayName: 'Statement',
      timezone: 'Europe/Madrid',
    }),
  ];
  const [member, friend] = members;
  await tools.linkSandbox(member, 'drifting');
  await tools.uploadStatement(
    friend,
    tools.statementFor('2026-01-01', '2026-05-10'),
  );
  await friend.call('PATCH /check-up', { body: { isDue: false } });
  for (const [one, other] of [members, [friend, member]]) {
    await tools.startCoaching(one);
    await one.call('POST /billing/purchase');
    const { friendCode } = (await other.sync()).user;
    await one.call('POST /friends/accept', { body: { friendCode } });
  }
  await makeChoices(member);

  let now = STARTED_AT;
  for (let day = 1; day <= DAYS_OF_USE; day++) {
    now = new Date(FIRST_DAY + day * DAY_MS).toISOString();
    server.setNow(now);
    await answerCards(member);
  }
  await update(tools, friend);
  for (const one of members) await takePlans(one);
  return { members, now };
}

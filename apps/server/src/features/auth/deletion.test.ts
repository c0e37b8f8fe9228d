import { expect, onTestFinished, test } from 'vitest';
import {
  sampleStatement,
  send,
  startCoaching,
  startStandIn,
  uploadStatement,
} from '../../testing';

/** Found by introspection, so that a new table is checked too. Each row is its table's name and its JSON. */
async function everyRow(db) {
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    const all = await db.selectFrom(name).selectAll().execute();
    rows.push(...all.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return rows.sort();
}

async function useEverything(member) {
  await uploadStatement(
    member,
    sampleStatement({ rows: 600, seed: 2, lastDay: '2027-01-05' }),
  );
  await startCoaching(member);
  const { transactions, series, insights } = await member.sync();
  const edit = (key, { id }, body) =>
    member.call(key, { params: { id }, body });
  await edit('PATCH /transactions/:id', transactions[0], { excluded: true });
  await edit('PATCH /series/:id', series[0], { status: 'confirmed' });
  await edit('PATCH /insights/:id', insights[0], { state: 'dismissed' });
  await member.call('POST /scenarios', {
    body: { target: 'dining', changePct: -50 },
  });
  await member.call('PATCH /notification-prefs', { body: { badge: false } });
  await member.call('PUT /devices', {
    body: { token: 'a-phone', platform: 'ios' },
  });
  const { tracks } = await member.call('GET /games');
  await edit('POST /games/:id/answers', tracks[1].lessons[0], {
    answers: [0, 0, 0, 0, 0],
  });
  await member.call('POST /links/session', { body: {} });
}

test('deleting an account leaves every table as it was before the member joined', async () => {
  const standIn = await startStandIn({ now: '2027-01-06T09:00:00Z' });
  onTestFinished(() => standIn.close());
  const { db } = standIn.services.vault;
  const enter = (member, friendCode) =>
    member.call('POST /friends/accept', { body: { friendCode } });
  const codeOf = async (member) => (await member.sync()).user.friendCode;
  const others = [
    await standIn.signUp(),
    await standIn.signUp(),
    await standIn.signUp(),
  ];
  const [asked, asker, removed] = others;
  await enter(asked, await codeOf(asker));
  await enter(asker, await codeOf(asked));
  await enter(removed, await codeOf(asked));
  const before = await everyRow(db);

  const member = await standIn.signUp();
  const firstDevice = member.tokens;
  await member.signIn();
  await useEverything(member);
  await enter(member, await codeOf(asked));
  await enter(asked, await codeOf(member));
  await enter(asker, await codeOf(member));
  const { id } = await enter(member, await codeOf(removed));
  await member.call('DELETE /friends/:id', { params: { id } });
  expect((await member.sync()).personality).not.toBeNull();
  const touched = (await everyRow(db)).filter((row) => !before.includes(row));
  expect(new Set(touched.map((row) => row.split(' ')[0]))).toEqual(
    new Set(['friendships', 'records', 'sessions', 'throttles', 'users']),
  );

  await member.call('DELETE /me', { body: { password: member.password } });

  // The sign-up still counts against its network address.
  const uncounted = (row) => row.replace(/"attempts":\d+/, '');
  expect((await everyRow(db)).map(uncounted)).toEqual(before.map(uncounted));
  for (const { accessToken, refreshToken } of [firstDevice, member.tokens]) {
    const headers = { authorization: `Bearer ${accessToken}` };
    const replies = [
      await send(standIn.url, 'GET /sync', { headers }),
      await send(standIn.url, 'POST /auth/refresh', { body: { refreshToken } }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([401, 401]);
  }
  expect((await asker.call('GET /friends')).friends).toHaveLength(1);
});

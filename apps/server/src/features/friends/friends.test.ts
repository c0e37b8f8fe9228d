import { routes } from '@finance-habit/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { linkSandbox, startStandIn, uploadStatement } from '../../testing';
import { MAX_FRIENDS } from './requests';

const NOON = Date.parse('2026-03-31T12:00:00Z');

let standIn;
beforeAll(async () => {
  standIn = await startStandIn({ now: new Date(NOON).toISOString() });
});
afterAll(() => standIn.close());

async function join(displayName, { groceries, coffee, trial = true } = {}) {
  const member = await standIn.signUp({ displayName });
  if (groceries) {
    await uploadStatement(
      member,
      `Date,Description,Amount
2026-01-15,NORTHFIELD PAYROLL DIR DEP,9000.00
2026-02-20,SAFEWAY 1180,-${groceries}
2026-03-20,STARBUCKS STORE 0412,-${coffee}`,
      { currency: 'USD', from: '2026-01-01', to: '2026-03-31' },
    );
  }
  if (trial) await member.call('POST /billing/trial');
  return Object.assign(member, { user: (await member.sync()).user });
}

const COOK = { groceries: '7531.86', coffee: '1123.57' };
const SOCIALISER = { groceries: '100.00', coffee: '300.00' };

const enter = (member, friendCode) =>
  member.call('POST /friends/accept', { body: { friendCode } });
const ask = (member, other) => enter(member, other.user.friendCode);
const befriend = (a, b) => ask(a, b).then(() => ask(b, a));
const friends = async (member) => (await member.call('GET /friends')).friends;
const comparisons = async (member) =>
  (await member.call('GET /friends/comparisons')).comparisons;
const acceptAs = (member, { id }) =>
  member.call('PATCH /friends/:id', {
    params: { id },
    body: { status: 'accepted' },
  });
const removeAs = (member, { id }) =>
  member.call('DELETE /friends/:id', { params: { id } });

test('a personality is kept from a free member, and follows corrections', async () => {
  const member = await join('Ana', { ...SOCIALISER, trial: false });
  expect((await member.sync()).personality).toBeNull();
  await member.call('POST /billing/trial');
  const { personality, transactions } = await member.sync();
  expect(personality).toMatchObject({
    code: 'socialiser',
    parts: [
      { dimension: 'dining', amount: '300.00', share: 0.75 },
      { dimension: 'groceries', amount: '100.00', share: 0.25 },
    ],
  });
  expect(personality).not.toHaveProperty('vector');
  await member.call('PATCH /transactions/:id', {
    params: { id: transactions[0].id },
    body: { userCategory: 'travel' },
  });
  expect((await member.sync()).personality.code).toBe('explorer');
});

test('a request shares nothing until the one who was asked accepts', async () => {
  const ana = await join('Ana', SOCIALISER);
  const ben = await join('Ben', { ...COOK, trial: false });
  const request = await ask(ana, ben);
  expect(request).toMatchObject({
    status: 'pending',
    displayName: ben.user.friendCode,
  });
  expect(await ask(ana, ben)).toEqual(request);
  expect(await acceptAs(ana, request)).toEqual(request);
  const stranger = await join('Stranger');
  await expect(acceptAs(stranger, request)).rejects.toMatchObject({
    status: 404,
  });
  await expect(removeAs(stranger, request)).rejects.toMatchObject({
    status: 404,
  });
  expect(await comparisons(ana)).toEqual([]);
  expect(await friends(ben)).toEqual([
    { ...request, displayName: 'Ana', incoming: true },
  ]);

  await acceptAs(ben, request);
  expect(await comparisons(ana)).toMatchObject([
    { displayName: 'Ben', similarity: 45 },
  ]);
});

test('codes entered at the same moment make one friendship', async () => {
  const [ana, ben] = [await join('Ana'), await join('Ben')];
  await Promise.all([ask(ana, ben), ask(ben, ana)]);
  expect(await friends(ana)).toMatchObject([{ status: 'accepted' }]);
});

test('removing ends it for both, and the other cannot bring it back alone', async () => {
  const [ana, ben] = [await join('Ana'), await join('Ben')];
  const friendship = await befriend(ana, ben);
  await removeAs(ana, friendship);
  expect([await friends(ana), await comparisons(ben)]).toEqual([[], []]);
  await expect(acceptAs(ben, friendship)).rejects.toMatchObject({
    status: 404,
  });
  expect((await ask(ben, ana)).status).toBe('pending');
  expect((await acceptAs(ben, friendship)).status).toBe('pending');
});

test('the twin is the most similar friend, and the oldest of equals', async () => {
  const ana = await join('Ana', COOK);
  const mixes = { Ben: SOCIALISER, Cleo: COOK, Dev: COOK, Eva: {} };
  for (const [at, [name, mix]] of Object.entries(mixes).entries()) {
    standIn.setNow(new Date(NOON + at * 1000).toISOString());
    await befriend(ana, await join(name, mix));
  }
  expect(
    (await comparisons(ana)).map((one) => [
      one.displayName,
      one.similarity,
      one.isTwin,
    ]),
  ).toEqual([
    ['Ben', 45, false],
    ['Cleo', 100, true],
    ['Dev', 100, false],
    ['Eva', null, false],
  ]);
});

test('a friend on a sample profile is marked, and is no twin', async () => {
  const [ana, ben] = [await join('Ana', COOK), await join('Ben')];
  await linkSandbox(ben, 'steady');
  await befriend(ana, ben);
  expect(await comparisons(ana)).toMatchObject([
    { similarity: expect.any(Number), isSample: true, isTwin: false },
  ]);
  expect(await comparisons(ben)).toMatchObject([{ isTwin: false }]);
});

test('a bad code is explained, and guesses are throttled', async () => {
  const [ana, ben] = [await join('Ana'), await join('Ben')];
  const refusalOf = (code) =>
    enter(ana, code).catch(
      ({ status, problem }) => `${status} ${problem.message}`,
    );
  expect(await refusalOf(ana.user.friendCode)).toMatch(/^400 .*your own/);
  expect(await refusalOf('ABC')).toMatch(/^400 .*8 letters/);
  for (let guess = 0; guess < 10; guess++) {
    expect(await refusalOf('00000000')).toMatch(/^400 Nobody/);
  }
  expect(await refusalOf(ben.user.friendCode)).toMatch(/^429/);
  expect(
    (await enter(ben, ` ${ana.user.friendCode.toLowerCase()}`)).status,
  ).toBe('pending');
});

test('a full list takes no new code', async () => {
  const ana = await join('Ana');
  for (let count = 0; count < MAX_FRIENDS; count++) {
    await ask(ana, await join('Friend', { trial: false }));
  }
  await expect(ask(ana, await join('Ben'))).rejects.toMatchObject({
    status: 409,
  });
});

test("no reply to a friend holds the other's amounts, shares or vector", async () => {
  const [ana, ben] = [await join('Ana', SOCIALISER), await join('Ben', COOK)];
  const replyTo = async (key, input) => (await ana.request(key, input)).text();
  const reads = Object.keys(routes).filter(
    (key) => key.startsWith('GET') && !key.includes('friends'),
  );
  const readAll = () => Promise.all(reads.map((key) => replyTo(key)));
  const before = await readAll();

  await ask(ben, ana);
  const [{ id }] = await friends(ana);
  const byCode = { body: { friendCode: ben.user.friendCode } };
  const inputs = {
    'PATCH /friends/:id': { params: { id }, body: { status: 'accepted' } },
    'POST /friends': byCode,
    'POST /friends/accept': byCode,
    'GET /friends': {},
    'GET /friends/comparisons': {},
  };
  const replies = [];
  for (const [key, input] of Object.entries(inputs)) {
    replies.push(await ana.call(key, input));
  }
  const after = await readAll();
  replies.push(await removeAs(ana, { id }));

  expect(
    Object.keys(routes)
      .filter((key) => key.includes('friends'))
      .sort(),
  ).toEqual([...Object.keys(inputs), 'DELETE /friends/:id'].sort());
  const friend = { id, displayName: 'Ben', status: 'accepted', incoming: true };
  const personality = { code: 'cook', traits: ['groceries', 'focused'] };
  expect(replies).toEqual([
    friend,
    friend,
    friend,
    { friends: [friend] },
    {
      comparisons: [
        {
          id,
          displayName: 'Ben',
          personality,
          similarity: 45,
          isSample: false,
          isTwin: true,
        },
      ],
    },
    {},
  ]);
  // The full export also names the member's friends.
  const changed = after.filter((reply, at) => reply !== before[at]);
  expect(changed.map((reply) => JSON.parse(reply).friends)).toEqual([[friend]]);
  expect(after.join()).not.toMatch(
    /7531\.86|753186|1123\.57|112357|0\.870|0\.129/,
  );
  expect(after.join()).not.toContain(ben.email);
});

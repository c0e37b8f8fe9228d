import { afterAll, beforeAll, expect, test } from 'vitest';
import { linkSandbox, startStandIn } from '../testing';

const GOAL = {
  name: 'Lisbon',
  type: 'save',
  targetAmount: 500.5,
  targetDate: '2027-09-01',
};
const HABIT = {
  name: 'Cook at home',
  scope: 'category',
  scopeValue: 'Dining',
  limitType: 'count',
  limit: 0,
  period: 'day',
};

let standIn;
let member;

/** As a script would call: the JSON type on every request. */
async function call(method, path, body?, headers?) {
  const response = await fetch(standIn.url + path, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      authorization: `Bearer ${member.tokens.accessToken}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  return { ...(await response.json()), http: response.status };
}

beforeAll(async () => {
  standIn = await startStandIn({ now: '2027-01-15T12:00:00Z' });
  member = await standIn.signUp();
  await linkSandbox(member);
  await member.call('POST /billing/trial');
});
afterAll(() => standIn.close());

test.each([
  ['/goals', GOAL, { targetAmount: '500.50' }],
  [
    '/goals',
    { ...GOAL, type: 'reduce', category: 'Groceries', targetAmount: 20 },
    { category: 'groceries', targetAmount: '20.00' },
  ],
  ['/habits', HABIT, { scopeValue: 'dining', limit: '0' }],
  [
    '/scenarios',
    { target: 'Coffee', weeklyAmount: -10 },
    { weeklyAmount: '-10.00' },
  ],
])('%s is made, read and deleted with %j', async (path, body, stored) => {
  const made = await call('POST', path, body);
  expect(made).toMatchObject({ http: 200, ...stored });
  expect(await call('GET', `${path}/${made.id}`)).toEqual(made);
  expect((await call('DELETE', `${path}/${made.id}`)).http).toBe(200);
  expect((await call('GET', `${path}/${made.id}`)).http).toBe(404);
});

test('deleting a series ignores it', async () => {
  const [{ id }] = (await call('GET', '/series')).series;
  await call('DELETE', `/series/${id}`);
  expect((await call('GET', `/series/${id}`)).status).toBe('ignored');
});

test('the profile can be read alone', async () => {
  expect(await call('GET', '/me')).toMatchObject({ tier: 'trial' });
});

test('a create without an id, sent twice under one key, returns one record', async () => {
  const create = () =>
    call('POST', '/habits', HABIT, { 'idempotency-key': 'once' });
  const first = await create();
  expect(await create()).toEqual(first);
  expect((await call('GET', '/habits')).habits).toHaveLength(1);
});

test.each([-5, 0.001, 1e21, 0.1 + 0.2, true, [5]])(
  'the amount %j is refused beside its field',
  async (targetAmount) => {
    expect(
      await call('POST', '/goals', { ...GOAL, targetAmount }),
    ).toMatchObject({
      http: 400,
      fields: { targetAmount: expect.any(String) },
    });
  },
);

test('NUL is refused, and text that only spells its escape is kept', async () => {
  const rename = (displayName) => call('PATCH', '/me', { displayName });
  expect((await rename('a\0b')).message).toMatch(/NUL/);
  expect((await rename('a\\\0')).http).toBe(400);
  expect((await rename('\\u0000 😀')).displayName).toBe('\\u0000 😀');
});

test('a broken address gets the usual refusal', async () => {
  expect(await call('GET', '/goals/%E0%A4%A')).toMatchObject({
    http: 400,
    code: 'invalid',
  });
});

test.each(['userCategory', 'category'])(
  '%s recategorises a transaction',
  async (field) => {
    const { transactions } = await call('GET', '/transactions?limit=1');
    const path = `/transactions/${transactions[0].id}`;
    await call('PATCH', path, { userCategory: null });
    expect(await call('PATCH', path, { [field]: 'Giving' })).toMatchObject({
      category: transactions[0].category,
      userCategory: 'giving',
    });
  },
);

import { routes, syncedLists } from '@finance-habit/contract';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  sampleStatement,
  send,
  startCoaching,
  startStandIn,
  uploadStatement,
} from '../testing';
import { JSON_BODY_LIMIT_BYTES } from './jsonBody';

const NOW = '2027-01-06T09:00:00Z';
const keysWhere = (holds) =>
  Object.keys(routes).filter((key) => holds(routes[key], key));
const GUARDED = keysWhere(({ access }) => access !== 'public');
const PREMIUM = keysWhere(({ access }) => access === 'premium');
const WITH_ID = keysWhere((_, key) => key.includes(':'));

// For routes that refuse an empty body, which would hide whether they check the id.
const BODIES = {
  'PATCH /friends/:id': { status: 'accepted' },
  'PATCH /insights/:id': { state: 'dismissed' },
  'PATCH /series/:id': { status: 'ignored' },
  'POST /games/:id/answers': { answers: [0, 0, 0, 0, 0] },
};

const inputFor = (key, id = 'made-up') => ({
  params: Object.fromEntries(
    [...key.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]),
  ),
  body: routes[key].body && (BODIES[key] ?? {}),
});
const answerOf = async (response) => [response.status, await response.text()];

let standIn;
let owner;
let ownersIds;
let stranger;
let expiredTrial;
let expiredToken;

beforeAll(async () => {
  standIn = await startStandIn({ now: '2026-12-23T09:00:00Z' });
  expiredTrial = await standIn.signUp();
  await expiredTrial.call('POST /billing/trial');
  expiredToken = expiredTrial.tokens.accessToken;
  standIn.setNow(NOW);
  owner = await standIn.signUp();
  await uploadStatement(
    owner,
    sampleStatement({ rows: 600, seed: 2, lastDay: '2027-01-05' }),
  );
  await startCoaching(owner);
  const owned = await owner.sync();
  ownersIds = Object.keys(syncedLists).flatMap(
    (name) => owned[name][0]?.id ?? [],
  );
  ownersIds.push(owned.user.id);
  stranger = await standIn.signUp();
  await stranger.call('POST /billing/trial');
});
afterAll(() => standIn.close());

test('only the sign-in routes are public', () => {
  const open = keysWhere(({ access }) => access === 'public');
  expect(open.filter((key) => !key.startsWith('POST /auth/'))).toEqual([]);
  expect(ownersIds.length).toBeGreaterThan(8);
});

describe.each(GUARDED)('%s', (key) => {
  test('gives nothing to a missing, expired, wrongly signed or misplaced token', async () => {
    const claims = decodeJwt(owner.tokens.accessToken);
    const tokens = [
      undefined,
      expiredToken,
      await new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .sign(new Uint8Array(32)),
      new UnsecuredJWT(claims).encode(),
      owner.tokens.refreshToken,
    ];
    for (const token of tokens) {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const response = await send(standIn.url, key, {
        ...inputFor(key),
        headers,
      });
      expect([response.status, await response.json()]).toEqual([
        401,
        { code: 'signed_out', message: expect.any(String) },
      ]);
    }
  });
});

test('an upload key opens one route, until the password changes or the account goes', async () => {
  const member = await standIn.signUp();
  const statusWith = async ({ key }, route = 'POST /statements') => {
    const headers = { authorization: `Bearer ${key}` };
    return (await send(standIn.url, route, { ...inputFor(route), headers }))
      .status;
  };
  const first = await member.call('POST /upload-keys');
  const opened = [];
  for (const route of GUARDED) {
    if ((await statusWith(first, route)) !== 401) opened.push(route);
  }
  expect(opened).toEqual(['POST /statements']);

  const password = 'a second copper kettle';
  await member.call('PUT /me/password', {
    body: { currentPassword: member.password, password },
  });
  expect(await statusWith(first)).toBe(401);
  const second = await member.call('POST /upload-keys');
  expect(await statusWith(second)).toBe(400);
  await member.call('DELETE /me', { body: { password } });
  expect(await statusWith(second)).toBe(401);
});

test.each(WITH_ID)("%s treats another member's ids as made up", async (key) => {
  const { cursor } = await owner.sync();
  const madeUp = await answerOf(await stranger.request(key, inputFor(key)));
  expect([200, 404]).toContain(madeUp[0]);
  for (const id of ownersIds) {
    expect(
      await answerOf(await stranger.request(key, inputFor(key, id))),
    ).toEqual(madeUp);
  }
  expect((await owner.sync()).cursor).toBe(cursor);
});

test.each(PREMIUM)(
  '%s answers 403 to a free member and an expired trial',
  async (key) => {
    const status = async (member) =>
      (await member.request(key, inputFor(key))).status;
    expect(await status(await standIn.signUp())).toBe(403);
    expect(await status(expiredTrial)).toBe(403);
    expect(await status(stranger)).not.toBe(403);
  },
);

test('an oversized or broken body gets a clear refusal', async () => {
  const displayName = 'x'.repeat(JSON_BODY_LIMIT_BYTES);
  await expect(
    owner.call('PATCH /me', { body: { displayName } }),
  ).rejects.toMatchObject({
    status: 413,
  });
  const broken = await fetch(`${standIn.url}/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{',
  });
  expect([broken.status, (await broken.json()).message]).toEqual([
    400,
    expect.stringContaining('JSON'),
  ]);
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = await (await fetch(`${standIn.url}/openapi.json`)).json();
  const listed = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) =>
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(listed.sort()).toEqual(Object.keys(routes).sort());
  expect(JSON.stringify(paths['/sync'])).toContain('merchantName');
});

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { linkSandbox, startStandIn, TestMember } from '../testing';
import { CLAIM_MS, runDueMembers } from './dayClose';

// Two servers that share a database and nothing else.
let first;
let second;
beforeEach(async () => {
  const now = '2027-01-10T20:00:00Z';
  first = await startStandIn({ now });
  second = await startStandIn({ now, vault: first.services.vault });
});
afterEach(async () => {
  await second.close();
  await first.close();
});

const setNow = (instant) =>
  [first, second].forEach((one) => one.setNow(instant));
const rethrow = (error) => {
  throw error;
};
const runBoth = async () => {
  const taken = await Promise.all(
    [first, second].map(({ services }) => runDueMembers(services, rethrow)),
  );
  return taken[0] + taken[1];
};
const versions = async () => {
  const { db } = first.services.vault;
  const users = await db
    .selectFrom('users')
    .select('version')
    .orderBy('id')
    .execute();
  return users.map(({ version }) => version);
};

test('edits sent to both at once all land', async () => {
  const here = await first.signUp();
  await linkSandbox(here, 'newcomer');
  const there = new TestMember(second.url, here.email);
  const ids = (await there.sync()).transactions
    .slice(0, 12)
    .map(({ id }) => id);
  await Promise.all(
    ids.map((id, index) =>
      (index % 2 ? here : there).call('PATCH /transactions/:id', {
        params: { id },
        body: { excluded: true },
      }),
    ),
  );
  for (const device of [here, there]) {
    const excluded = (await device.sync()).transactions.filter(
      (row) => row.excluded,
    );
    expect(excluded.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  }
});

test("midnight and Monday 08:00 each run once, in each member's zone", async () => {
  for (let count = 0; count < 8; count++) await first.signUp();
  await first.signUp({ timezone: 'America/Los_Angeles' });
  const before = await versions();
  expect(await runBoth()).toBe(0);
  setNow('2027-01-11T00:00:00Z');
  expect([await runBoth(), await runBoth()]).toEqual([8, 0]);
  setNow('2027-01-11T08:00:00Z');
  expect([await runBoth(), await runBoth()]).toEqual([9, 0]);
  setNow('2027-01-11T16:00:00Z');
  expect([await runBoth(), await runBoth()]).toEqual([1, 0]);
  expect(await versions()).toEqual(before.map((version) => version + 2));
});

test('a member claimed by a process that died is taken over', async () => {
  const member = await first.signUp();
  const [before] = await versions();
  const midnight = Date.parse('2027-01-11T00:00:00Z');
  setNow(new Date(midnight).toISOString());
  const dies = vi
    .spyOn(first.services.members, 'read')
    .mockRejectedValue(new Error());
  await runDueMembers(first.services, () => undefined);
  dies.mockRestore();
  expect(await runDueMembers(second.services, rethrow)).toBe(0);
  setNow(new Date(midnight + CLAIM_MS).toISOString());
  expect(await runBoth()).toBe(1);
  expect(await versions()).toEqual([before + 1]);
  expect((await member.sync()).user.today).toBe('2027-01-11');
});

test('a week of downtime is caught up in one run', async () => {
  const member = await first.signUp();
  await linkSandbox(member, 'steady');
  setNow('2027-01-17T12:00:00Z');
  expect(await runBoth()).toBe(1);
  const { compassMonths } = await member.sync();
  const { snapshots } = compassMonths.find(({ id }) => id === '2027-01');
  expect(snapshots).toHaveLength(17);
});

test('both count the same failed sign-ins', async () => {
  const { email } = await first.signUp();
  const guess = ({ url }) =>
    new TestMember(url, email, 'guess').signIn().catch(({ status }) => status);
  for (let count = 0; count < 5; count++) {
    expect([await guess(first), await guess(second)]).toEqual([401, 401]);
  }
  expect([await guess(first), await guess(second)]).toEqual([429, 429]);
});

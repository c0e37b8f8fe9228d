import { eachDay } from '@finance-habit/core/calendar';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { SEEDED } from '@finance-habit/core/testing';
import { linkSandbox, startStandIn, uploadStatement } from '../../testing';

async function memberOn(day, details) {
  const server = await startStandIn({ now: `${day}T12:00:00Z` });
  onTestFinished(server.close);
  return { server, member: await server.signUp(details) };
}

const statement = (from, to) =>
  [
    'Date,Description,Amount',
    ...eachDay({ from, to }).map((day) => `${day},FERNLEAF GROCERY,-30.00`),
  ].join('\n');

const snapshotsOf = ({ compassMonths }) =>
  compassMonths
    .sort((a, b) => a.id.localeCompare(b.id))
    .flatMap(({ snapshots }) => snapshots);

test('without data there is no compass to explain', async () => {
  const { member } = await memberOn('2026-06-15');
  expect((await member.sync()).compass).toBeNull();
  expect((await member.request('GET /compass')).status).toBe(404);
});

test('a statement that ends last week is read at its own last day, and goes stale', async () => {
  const { server, member } = await memberOn('2026-06-15');
  await uploadStatement(member, statement('2026-03-01', '2026-06-08'));
  const synced = await member.sync();
  expect(synced.compass).toMatchObject({
    date: '2026-06-08',
    state: 'on_track',
    stale: false,
  });
  expect(snapshotsOf(synced)).toHaveLength(100);

  server.setNow('2026-06-19T12:00:00Z');
  const later = await member.sync();
  expect(later.compass).toMatchObject({ date: '2026-06-08', stale: true });
  expect(snapshotsOf(later)).toEqual(snapshotsOf(synced));
  const query = { day: '2026-06-09' };
  expect((await member.request('GET /compass', { query })).status).toBe(404);
});

test('days that closed during downtime are caught up, in the time zone of the member', async () => {
  const timezone = 'Pacific/Auckland';
  const { server, member } = await memberOn('2026-06-15', { timezone });
  await linkSandbox(member, 'steady');
  server.setNow('2026-07-03T13:00:00Z');
  const dates = snapshotsOf(await member.sync()).map(({ date }) => date);
  expect(dates.slice(-20)).toEqual(
    eachDay({ from: '2026-06-15', to: '2026-07-04' }),
  );
});

test('after any edits, each stored day equals that day computed afresh', async () => {
  const { member } = await memberOn('2026-06-15');
  await linkSandbox(member, 'drifting');
  const { transactions } = await member.sync();
  const outflows = transactions.filter(({ amount }) => Number(amount) > 30);
  const edit = fc.tuple(
    fc.constantFrom(...outflows.slice(0, 150)),
    fc.constantFrom(
      { excluded: true },
      { isTransfer: true },
      { userCategory: 'travel' },
      { userCategory: 'housing', alwaysForMerchant: true },
    ),
  );
  const before = snapshotsOf(await member.sync());
  for (const [{ id }, body] of fc.sample(edit, { ...SEEDED, numRuns: 12 })) {
    await member.call('PATCH /transactions/:id', { params: { id }, body });
  }
  const after = snapshotsOf(await member.sync());
  expect(after).not.toEqual(before);
  for (const stored of after.slice(-150).filter((_, day) => day % 5 === 0)) {
    const query = { day: stored.date };
    const { compass } = await member.call('GET /compass', { query });
    expect(compass).toMatchObject(stored);
  }
});

test('statements give the same compass in either order', async () => {
  const files = [
    statement('2026-01-01', '2026-04-10'),
    statement('2026-04-01', '2026-06-15'),
  ];
  const results = [];
  for (const [first, second] of [files, [...files].reverse()]) {
    const { member } = await memberOn('2026-06-15');
    await uploadStatement(member, first);
    const [{ id: linkId }] = (await member.sync()).links;
    await uploadStatement(member, second, { linkId });
    const synced = await member.sync();
    results.push([synced.compass, snapshotsOf(synced)]);
  }
  expect(results[0][1]).toHaveLength(166);
  expect(results[1]).toEqual(results[0]);
});

test('removing the link removes the compass and its days', async () => {
  const { member } = await memberOn('2026-06-15');
  await linkSandbox(member, 'steady');
  const [{ id }] = (await member.sync()).links;
  await member.call('DELETE /links/:id', { params: { id } });
  expect(await member.sync()).toMatchObject({
    compass: null,
    compassMonths: [],
  });
});

test.each([1, 2, 3])(
  'the steady member with rent on the 1st never sees a full-colour warning (seed %i)',
  async (seed) => {
    const { member } = await memberOn('2026-06-15');
    await linkSandbox(member, 'steady', { seed });
    const days = snapshotsOf(await member.sync()).filter(({ state }) => state);
    const warnings = days.filter(({ state }) => state !== 'on_track');
    expect(days.length).toBeGreaterThan(480);
    expect(warnings.length).toBeGreaterThan(days.length / 2);
    expect(warnings.filter(({ calm }) => !calm)).toEqual([]);
  },
);

test.each([
  '2026-02-03',
  '2026-03-09',
  '2026-04-15',
  '2026-08-21',
  '2026-12-27',
])(
  'the drifting member who links on %s is told about dining, with a way back',
  async (day) => {
    const { member } = await memberOn(day);
    await linkSandbox(member, 'drifting');
    const { compass, explanation } = await member.call('GET /compass');
    expect(compass.reason).toMatch(
      /\$\d+ (more than usual has gone|extra) on dining/,
    );
    expect(explanation.wayBack.cuts[0].category).toBe('dining');
    expect(Number(explanation.wayBack.landing)).toBeLessThan(
      Number(compass.forecast),
    );
  },
);

import { afterEach, describe, expect, it } from 'vitest';
import { startStandIn, uploadStatement, type StandIn } from '../../testing';

let standIn: StandIn;
afterEach(() => standIn.close());

const NO_DINING = {
  name: 'Cook at home',
  scope: 'category',
  scopeValue: 'Dining',
  limitType: 'count',
  limit: '0',
  period: 'day',
} as const;

/** A member whose statement is brought up to date on demand. `rows` are CSV lines. */
async function start(now: string, timezone = 'UTC') {
  standIn = await startStandIn({ now });
  const member = await standIn.signUp({ timezone });
  const from = `${now.slice(0, 7)}-01`;
  const lines = [`${from},FERNLEAF GROCERY,-40.00`, `${from},PAYROLL,900.00`];
  return {
    member,
    async upload(...rows: string[]) {
      lines.push(...rows);
      const { user, links } = await member.sync();
      const csv = ['Date,Description,Amount', ...lines].join('\n');
      const linkId = links[0]?.id;
      await uploadStatement(member, csv, { from, to: user?.today, linkId });
    },
    habit: async () => (await member.call('GET /habits')).habits[0],
  };
}

async function streaksAt(
  startsAt: string,
  moments: [instant: string, timezone: string][],
) {
  const { member, upload, habit } = await start(startsAt, 'America/New_York');
  await member.call('POST /habits', { body: NO_DINING });
  const streaks = [];
  for (const [instant, timezone] of moments) {
    standIn.setNow(instant);
    await member.call('PATCH /me', { body: { timezone } });
    await upload();
    streaks.push((await habit())?.currentStreak);
  }
  return { streaks, best: (await habit())?.bestStreak };
}

describe('closing days', () => {
  it('closes no extra day when the clocks go back', async () => {
    expect(
      await streaksAt('2026-10-29T16:00:00Z', [
        ['2026-11-01T04:30:00Z', 'America/New_York'],
        ['2026-11-01T06:30:00Z', 'America/New_York'],
        ['2026-11-02T04:30:00Z', 'America/New_York'],
        ['2026-11-02T05:30:00Z', 'America/New_York'],
      ]),
    ).toEqual({ streaks: [3, 3, 3, 4], best: 4 });
  });

  it('keeps a closed day closed after travelling west, and counts it once', async () => {
    expect(
      await streaksAt('2026-05-10T16:00:00Z', [
        ['2026-05-14T04:30:00Z', 'America/New_York'],
        ['2026-05-14T05:30:00Z', 'America/Los_Angeles'],
        ['2026-05-14T07:30:00Z', 'America/Los_Angeles'],
        ['2026-05-15T07:30:00Z', 'America/Los_Angeles'],
      ]),
    ).toEqual({ streaks: [4, 4, 4, 5], best: 5 });
  });
});

describe('habits', () => {
  async function afterFiveDays() {
    const started = await start('2026-06-10T12:00:00Z');
    const { id } = await started.member.call('POST /habits', {
      body: NO_DINING,
    });
    standIn.setNow('2026-06-15T12:00:00Z');
    await started.upload();
    return { ...started, params: { id } };
  }

  it('corrects both streaks for a late purchase and for its exclusion, and says why', async () => {
    const { member, upload, habit } = await afterFiveDays();
    await upload('2026-06-13,OLIVE RESTAURANT,-31.00');
    expect(await habit()).toMatchObject({
      currentStreak: 1,
      bestStreak: 3,
      lastBreach: { from: '2026-06-13' },
      correction: { reason: 'purchaseAdded' },
    });
    const [meal] = (await member.sync()).transactions;
    await member.call('PATCH /transactions/:id', {
      params: { id: meal?.id ?? '' },
      body: { excluded: true },
    });
    expect(await habit()).toMatchObject({
      currentStreak: 5,
      bestStreak: 5,
      correction: { reason: 'purchaseRemoved' },
    });
  });

  it('restarts the current streak for a new rule, but not for a new name', async () => {
    const { member, params } = await afterFiveDays();
    const edit = (body: object) =>
      member.call('PATCH /habits/:id', { params, body });
    expect(await edit({ ...NO_DINING, name: 'Cook' })).toMatchObject({
      name: 'Cook',
      currentStreak: 5,
    });
    expect(await edit({ limitType: 'amount', limit: '12.5' })).toMatchObject({
      limit: '12.50',
      currentStreak: 0,
      bestStreak: 5,
    });
  });

  it('waits for data, then scores each day that it brings', async () => {
    const { member, upload, habit, params } = await afterFiveDays();
    const lastScores = async () =>
      (await member.sync()).score?.history.slice(-3).map(({ value }) => value);
    standIn.setNow('2026-06-18T12:00:00Z');
    expect(await habit()).toMatchObject({
      status: 'waiting',
      currentStreak: 6,
    });
    expect(await lastScores()).toEqual([560, 560, 560]);
    await upload();
    expect(await lastScores()).toEqual([560, 570, 580]);
    await member.call('DELETE /habits/:id', { params });
    expect(await lastScores()).toEqual([560, 570, 500]);
  });

  it('finds a merchant by name, and names each field that is wrong', async () => {
    const { member } = await afterFiveDays();
    const create = (more: object) =>
      member.call('POST /habits', { body: { ...NO_DINING, ...more } });
    const { merchantName } = (await member.sync()).transactions.find(
      ({ amount }) => amount === '40.00',
    )!;
    expect(
      await create({ scope: 'merchant', scopeValue: merchantName }),
    ).toMatchObject({ merchantName });
    await expect(
      create({ scope: 'merchant', scopeValue: 'Nobody', limit: '1.5' }),
    ).rejects.toMatchObject({
      status: 400,
      problem: {
        fields: {
          scopeValue: 'Choose a merchant from your transactions.',
          limit: 'Enter a whole number from 0 to 99.',
        },
      },
    });
  });
});

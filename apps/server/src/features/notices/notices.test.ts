import { afterEach, describe, expect, it } from 'vitest';
import {
  linkSandbox,
  startStandIn,
  uploadStatement,
  type StandIn,
} from '../../testing';
import { devices, noticeLog } from '../../db/collections/notices';

let standIn: StandIn;
afterEach(() => standIn.close());

const HISTORY = ['01', '02', '03', '04', '05'].flatMap((month) => [
  `2026-${month}-01,PAYROLL,4000.00`,
  `2026-${month}-02,FERNLEAF GROCERY,-${1800 + Number(month) * 230}.00`,
  `2026-${month}-20,CITY WATER UTILITY,-60.00`,
]);
const SHOPS = ['ALDER CYCLES', 'BIRCH OPTICS', 'CEDAR AUDIO', 'DAMSON TOOLS'];

/** A member in Madrid, two hours ahead of UTC, who linked on Tuesday 9 June. */
async function start(...first: string[]) {
  standIn = await startStandIn({ now: '2026-06-09T10:00:00Z' });
  const member = await standIn.signUp({ timezone: 'Europe/Madrid' });
  // Reminders to update are planned weeks ahead, and have tests of their own.
  await member.call('PATCH /notification-prefs', { body: { update: false } });
  const lines = [...HISTORY, '2026-06-08,ELM FURNITURE,-300.00'];
  async function upload(...rows: string[]) {
    lines.push(...rows);
    const { user, links } = await member.sync();
    await uploadStatement(
      member,
      ['Date,Description,Amount', ...lines].join('\n'),
      { to: user?.today, linkId: links[0]?.id },
    );
  }
  await upload(...first);
  return {
    member,
    upload,
    shopAt(now: string, shops: string[]) {
      standIn.setNow(now);
      return upload(...shops.map((shop) => `${now.slice(0, 10)},${shop},-150`));
    },
    async notices(type?: string) {
      const { notices } = await member.sync();
      return notices.filter((notice) => !type || notice.type === type);
    },
  };
}

describe('notices', () => {
  it('flags and cards an unusual charge on a first link, but pushes nothing', async () => {
    const { member } = await start();
    const { notices, insights, transactions } = await member.sync();
    expect(notices).toEqual([]);
    expect(transactions[0]?.unusual).toBe('newMerchant');
    expect(insights.map(({ kind }) => kind)).toContain('unusual');
    expect(insights.length).toBeLessThanOrEqual(4);
  });

  it('keeps a flag through a recategorisation, and drops it on a transfer', async () => {
    const { member } = await start();
    const id = (await member.sync()).transactions[0]?.id ?? '';
    const flagAfter = async (body: object) =>
      (await member.call('PATCH /transactions/:id', { params: { id }, body }))
        .unusual;
    expect(await flagAfter({ userCategory: 'giving' })).toBe('newMerchant');
    expect(await flagAfter({ isTransfer: true })).toBeUndefined();
    expect(await flagAfter({ isTransfer: false })).toBe('newMerchant');
  });

  it('announces an unusual charge at once, without its amount', async () => {
    const { shopAt, notices, member } = await start();
    await shopAt('2026-06-10T10:00:00Z', ['ALDER CYCLES']);
    const [notice] = await notices('unusual');
    expect(notice).toMatchObject({
      title: 'First payment to Alder Cycles',
      body: 'It left on 10 June, and is large for you.',
      deliverAt: '2026-06-10T10:00:00.000Z',
      target: 'card',
    });
    const { insights } = await member.sync();
    expect(insights.find(({ id }) => id === notice?.targetId)?.title).toBe(
      'First payment to Alder Cycles',
    );
  });

  it("queues through the member's quiet hours, and counts it against the morning", async () => {
    const { shopAt, notices } = await start();
    await shopAt('2026-06-10T20:30:00Z', SHOPS.slice(0, 2));
    await shopAt('2026-06-11T10:00:00Z', SHOPS.slice(2));
    expect((await notices()).map(({ deliverAt }) => deliverAt).sort()).toEqual([
      '2026-06-11T06:00:00.000Z',
      '2026-06-11T06:00:00.000Z',
      '2026-06-11T10:00:00.000Z',
    ]);
    standIn.setNow('2026-06-12T10:00:00Z');
    const late = (await notices()).filter((n) => n.deliverAt > '2026-06-12');
    expect(late).toEqual([]);
  });

  it('withdraws a queued notice when its charge is excluded or its type is switched off', async () => {
    const { shopAt, notices, member } = await start();
    await shopAt('2026-06-10T20:30:00Z', SHOPS.slice(0, 2));
    const [row] = (await member.sync()).transactions;
    await member.call('PATCH /transactions/:id', {
      params: { id: row?.id ?? '' },
      body: { excluded: true },
    });
    expect(await notices('unusual')).toHaveLength(1);
    await member.call('PATCH /notification-prefs', {
      body: { unusual: false },
    });
    expect(await notices('unusual')).toEqual([]);
  });

  it('plans a notice two days before a bill, only while the member has Premium', async () => {
    const { shopAt, notices, member } = await start();
    const { id } = (await member.sync()).user!;
    const trialUntil = (trialEndsAt: string) =>
      standIn.services.members.write(id, (draft) =>
        draft.updateProfile({ tier: 'trial', trialEndsAt }),
      );
    await shopAt('2026-06-16T10:00:00Z', []);
    expect(await notices('bill')).toEqual([]);
    await trialUntil('2026-06-30T10:00:00.000Z');
    // A small monthly bill is routine, until the member confirms it.
    expect(await notices('bill')).toEqual([]);
    const water = (await member.sync()).series.find(
      ({ avgAmount }) => avgAmount === '60.00',
    );
    await member.call('PATCH /series/:id', {
      params: { id: water.id },
      body: { status: 'confirmed' },
    });
    await trialUntil('2026-06-17T10:00:00.000Z');
    expect(await notices('bill')).toEqual([]);
    await trialUntil('2026-06-30T10:00:00.000Z');
    expect(await notices('bill')).toMatchObject([
      {
        body: expect.stringContaining('is due on 20 June'),
        deliverAt: '2026-06-18T07:00:00.000Z',
      },
    ]);
    await trialUntil('2026-06-19T10:00:00.000Z');
    standIn.setNow('2026-06-19T09:00:00Z');
    expect(await notices('bill')).toHaveLength(1);
    standIn.setNow('2026-06-19T10:00:00Z');
    expect(await notices('bill')).toEqual([]);
  });

  it('warns of a month running high once', async () => {
    const { upload, notices } = await start();
    const sent = new Set<string>();
    for (const day of ['10', '11', '14', '20']) {
      standIn.setNow(`2026-06-${day}T10:00:00Z`);
      await upload(`2026-06-${day},FERNLEAF GROCERY,-4000.00`);
      for (const { deliverAt } of await notices('compass')) sent.add(deliverAt);
    }
    expect([...sent]).toEqual(['2026-06-10T10:00:00.000Z']);
  });

  it('asks for a re-login, and announces the week on Monday at 08:00', async () => {
    standIn = await startStandIn({ now: '2026-06-09T10:00:00Z' });
    const [lapsed, current] = [await standIn.signUp(), await standIn.signUp()];
    await linkSandbox(lapsed, 'steady', { behaviour: 'reloginTomorrow' });
    await linkSandbox(current, 'steady');
    const of = async (member: typeof lapsed, type: string) =>
      (await member.sync()).notices.filter((notice) => notice.type === type);
    standIn.setNow('2026-06-10T00:00:00Z');
    expect(await of(lapsed, 'relogin')).toMatchObject([
      { target: 'links', deliverAt: '2026-06-10T08:00:00.000Z' },
    ]);
    standIn.setNow('2026-06-17T12:00:00Z');
    await current.sync();
    standIn.setNow('2026-06-29T07:59:00Z');
    expect(await of(current, 'weekly')).toEqual([]);
    standIn.setNow('2026-06-29T08:00:00Z');
    expect(await of(current, 'weekly')).toMatchObject([
      {
        deliverAt: '2026-06-29T08:00:00.000Z',
        title: expect.stringMatching(/^(Try|Still|Less|More) /),
      },
    ]);
  });

  it('stores each device once', async () => {
    standIn = await startStandIn();
    const member = await standIn.signUp();
    for (const token of ['one', 'two', 'one']) {
      await member.call('PUT /devices', { body: { token, platform: 'ios' } });
    }
    const { user } = await member.sync();
    const stored = await standIn.services.members.read(user?.id ?? '');
    expect(
      stored
        .all(devices)
        .map(({ token }) => token)
        .sort(),
    ).toEqual(['one', 'two']);
  });
});

describe('the compass notice', () => {
  it('waits for the next morning when the day is full', async () => {
    const { member, upload, notices } = await start();
    await standIn.services.members.write(
      (await member.sync()).user.id,
      (draft) =>
        draft.set(noticeLog, {
          hasData: true,
          settled: ['a', 'b', 'c'].map((id) => ({
            id,
            day: '2026-06-09',
            delivered: true,
          })),
        }),
    );
    await upload('2026-06-09,FERNLEAF GROCERY,-3900.00');
    expect(await notices('compass')).toMatchObject([
      { deliverAt: '2026-06-10T07:00:00.000Z' },
    ]);
  });

  it('is not used up by a first reading that is then corrected', async () => {
    const { member, upload, notices } = await start(
      '2026-06-03,FERNLEAF GROCERY,-3900.00',
    );
    expect(await notices('compass')).toEqual([]);
    const { transactions } = await member.sync();
    const { id } = transactions.find(({ amount }) => amount === '3900.00');
    await member.call('PATCH /transactions/:id', {
      params: { id },
      body: { excluded: true },
    });
    standIn.setNow('2026-06-12T10:00:00Z');
    await upload('2026-06-11,FERNLEAF GROCERY,-3800.00');
    expect(await notices('compass')).toMatchObject([
      {
        title: 'June is running high',
        body: expect.stringContaining('Fernleaf'),
      },
    ]);
  });

  it('warns once when the cash would run short before payday', async () => {
    standIn = await startStandIn({ now: '2026-06-09T10:00:00Z' });
    const member = await standIn.signUp();
    const rows = ['02', '03', '04', '05'].flatMap((month) => [
      [`${month}-15`, 'MAPLE COURT RENT', -1000],
      [`${month}-25`, 'PAYROLL', 1000],
    ]);
    async function upload(...more) {
      const { user, links } = await member.sync();
      let balance = 1200;
      const lines = [...rows, ...more].map(
        ([day, text, amount]) =>
          `2026-${day},${text},${amount},${(balance += amount)}`,
      );
      const file = ['Date,Description,Amount,Balance', ...lines].join('\n');
      await uploadStatement(member, file, {
        to: user.today,
        linkId: links[0]?.id,
      });
      const { compass, notices } = await member.sync();
      return {
        compass,
        told: notices.filter(({ type }) => type === 'compass'),
      };
    }
    expect((await upload()).compass.cash).toMatchObject({
      low: '200.00',
      isShort: false,
    });
    standIn.setNow('2026-06-10T10:00:00Z');
    const { compass, told } = await upload(['06-10', 'FERNLEAF GROCERY', -350]);
    expect(compass).toMatchObject({
      headline: 'Short before payday',
      reason: expect.stringContaining('−$150'),
    });
    expect(told).toMatchObject([
      { title: 'You could run short before payday' },
    ]);
  });
});

import { BADGES } from '@finance-habit/core/achievements';
import { describe, expect, it } from 'vitest';
import { linkSandbox } from '../../testing';
import { households } from './testing/household';
import { line, months, repeat } from './testing/lines';

const { household } = households();

async function thrifty() {
  const home = await household(months(...repeat(5, { pay: 2500 })));
  return home.reach('2025-04-20');
}

async function badge(home, code) {
  return (await home.member.sync()).achievements.find(
    (one) => one.code === code,
  );
}

describe('the starting point', () => {
  async function firstUpload(lines) {
    const home = await household(lines);
    home.skipsCheckUp = false;
    return home.reach('2025-04-20');
  }

  it('waits for the check-up, so a card added a minute later counts too', async () => {
    const home = await firstUpload(months(...repeat(4, { pay: 2500 })));
    expect(Object.keys(await home.earned())).toEqual(['first_link']);
    expect((await home.locked('keeper_5')).missing).toMatch(/check-up/);
    home.lines.push(
      ...[1, 2, 3, 4].map((month) =>
        line(`2025-0${month}-01`, 600 * month, 'LUMEN ELECTRONICS', 'card'),
      ),
    );
    home.accounts.add('card');
    await home.reach('2025-04-20', '2025-01-01');
    await home.finishCheckUp();
    expect(Object.keys(await home.earned())).toEqual(['first_link']);
  });

  it('gives nothing for a wrong upload that was undone, and all for the right one', async () => {
    const right = months(...repeat(4, { pay: 2200 }));
    const home = await firstUpload(months(...repeat(4, { pay: 9000 })));
    await home.unlink('checking');
    home.lines = right;
    home.accounts.add('checking');
    await home.reach('2025-04-20', '2025-01-01');
    await home.finishCheckUp();
    const direct = await (await household(right)).reach('2025-04-20');
    expect(await home.earned()).toEqual(await direct.earned());
    expect(await badge(home, 'keeper_5')).toMatchObject({ backfilled: true });
  });
});

describe('the ledger of badges', () => {
  it('accounts for all 41, with a rule and a next step on each locked one', async () => {
    const { achievements, badgeProgress } = await (
      await thrifty()
    ).member.sync();
    const codes = [...achievements, ...badgeProgress.locked].map(
      ({ code }) => code,
    );
    expect(codes.sort()).toEqual(BADGES.map(({ code }) => code).sort());
    expect(codes).toHaveLength(41);
    for (const { rule, missing } of badgeProgress.locked) {
      expect(`${rule} ${missing}`).toMatch(/^[A-Z].+\. \S.+\.$/);
    }
    expect(badgeProgress.nearest.slice(0, 2)).toEqual([
      'on_course_3',
      'in_the_black_6',
    ]);
  });

  it('calls nothing within reach that is hardly begun, or many months off', async () => {
    const home = await household(months(...repeat(8, { pay: 2500 })));
    const { badgeProgress } = await (
      await home.reach('2025-08-10')
    ).member.sync();
    expect(await home.locked('in_the_black_12')).toMatchObject({
      status: '7 of 12 months',
    });
    expect(badgeProgress.nearest).toEqual(['streak_7']);
  });

  it('dates a backfill truly, and tells it from a badge earned as it happens', async () => {
    const home = await thrifty();
    await home.reach('2025-05-03');
    expect(await badge(home, 'in_the_black_1')).toMatchObject({
      unlockedAt: '2025-01-31T00:00:00.000Z',
      discoveredAt: '2025-04-20T12:00:00.000Z',
      backfilled: true,
    });
    expect(await badge(home, 'on_course_3')).toMatchObject({
      earnedOn: '2025-04-30',
      backfilled: false,
    });
  });

  it('celebrates each badge once', async () => {
    const home = await thrifty();
    const body = { codes: ['first_link', 'streak_180', 'unknown'] };
    await home.member.call('POST /achievements/celebrated', { body });
    const { achievements } = await home.member.sync();
    expect(
      achievements.filter((one) => one.celebrated).map((one) => one.code),
    ).toEqual(['first_link']);
    expect(await badge(home, 'streak_180')).toBeUndefined();
  });

  it('keeps the proof as it was, and shares no amount', async () => {
    const home = await thrifty();
    const before = await badge(home, 'keeper_20');
    expect(before.proof).toMatchObject({
      period: { from: '2025-01-01', to: '2025-03-31' },
      figures: [
        { label: 'Income', value: '$7,500.00' },
        { label: 'Spending', value: '$6,000.00' },
        { label: 'Kept', value: '$1,500.00', note: '20% of income' },
      ],
      rowCount: 30,
    });
    expect(before.claim).toBe('Kept 20% of income over three months.');
    await home.edit('NORTHWIND PAYROLL', { excluded: true });
    expect(await badge(home, 'keeper_20')).toEqual(before);
  });

  it('drops the evidence of a removed link, and keeps the badge', async () => {
    const home = await thrifty();
    const before = await badge(home, 'keeper_20');
    expect(before.proof.rows).toHaveLength(20);
    await home.unlink('checking');
    const proof = { ...before.proof, rows: [], accounts: [] };
    expect(await badge(home, 'keeper_20')).toEqual({ ...before, proof });
  });

  it('erases what sample data earned, and nothing else', async () => {
    const home = await thrifty();
    const real = await home.earned();
    await linkSandbox(home.member, 'saver');
    const withSample = await home.earned();
    expect(withSample).toMatchObject(real);
    expect(withSample).toHaveProperty('steady_saver_3');
    const [{ id }] = (await home.member.sync()).links;
    await home.member.call('DELETE /links/:id', { params: { id } });
    expect(await home.earned()).toEqual(real);
  });

  it('asks a newcomer for time, and not for missing days', async () => {
    const home = await household(months(...repeat(2)));
    await home.reach('2025-02-10', '2025-01-15');
    expect(await home.locked('keeper_5')).toMatchObject({
      status: 'Not measured yet',
      missing: 'Keep your accounts up to date for 3 more full months.',
      waiting: null,
      decidedOn: '2025-05-03',
    });
    const { badgeProgress } = await home.member.sync();
    expect(badgeProgress.nearest).toContain('streak_7');
  });

  it('speaks Spanish', async () => {
    const home = await thrifty();
    await home.member.call('PATCH /me', { body: { language: 'es' } });
    expect(await home.locked('in_the_black_6')).toMatchObject({
      title: 'En positivo',
      status: '3 de 6 meses',
    });
  });
});

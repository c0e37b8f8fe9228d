import { describe, expect, it } from 'vitest';
import { households } from './testing/household';
import { line, months, move, repeat, type Plan } from './testing/lines';
import {
  cutDiningTo,
  giveUp,
  resolveToDineLess,
  saveFor,
} from './testing/steps';

const { after } = households();

describe('First link', () => {
  it('needs a transaction, and is dated the day of linking', async () => {
    const home = await after('2025-01-10', [], { checking: 100 });
    expect(await home.earned()).toEqual({});
    home.lines.push(line('2025-01-11', 5, 'FERNLEAF SUPERMARKET'));
    await home.reach('2025-01-12');
    expect(await home.earned()).toEqual({ first_link: '2025-01-12' });
  });
});

describe('On course', () => {
  it('counts months that end on track, in a row or not', async () => {
    const lines = months(...repeat(3), { dining: 800 }, ...repeat(11));
    const home = await after('2026-03-03', lines);
    expect(await home.earned('on_course')).toEqual({
      on_course_1: '2025-02-28',
      on_course_3: '2025-05-31',
      on_course_6: '2025-08-31',
      on_course_12: '2026-02-28',
    });
  });

  it('allows exactly 5% over, and not a cent more', async () => {
    const exact = await after('2025-03-03', months({}, { dining: 500 }));
    expect(await exact.earned('on_course')).toEqual({
      on_course_1: '2025-02-28',
    });
    const over = await after(
      '2025-03-03',
      months({}, { dining: 500, more: [[9, 0.01, 'GUM']] }),
    );
    expect(await over.earned('on_course')).toEqual({});
  });

  it('waits three days for late rows, and says when it is decided', async () => {
    const home = await after('2025-03-02', months({}, {}));
    expect(await home.locked('on_course_1')).toMatchObject({
      status: null,
      missing: 'Keep the rest of February under $100.',
      decidedOn: '2025-03-03',
    });
    await home.reach('2025-03-03');
    expect(await home.earned('on_course')).toEqual({
      on_course_1: '2025-02-28',
    });
  });
});

describe('Comeback', () => {
  it.each([
    ['comes back to the earlier average', 804, 500, { comeback: '2025-05-31' }],
    ['was only exactly 20% over', 800, 400, {}],
    ['is on track only against the inflated average', 804, 504, {}],
  ])('for a month that %s', async (_, hard, next, earned) => {
    const lines = months(...repeat(3), { dining: hard }, { dining: next });
    const home = await after('2025-06-03', lines);
    expect(await home.earned('comeback')).toEqual(earned);
  });
});

describe('Course corrected', () => {
  const splurge = (day, amount): Plan => ({
    groceries: 100,
    dining: 0,
    more: [[day, amount, 'LUMEN ELECTRONICS']],
  });

  it.each([
    [
      'is turned round after a warning',
      splurge(8, 950),
      { course_corrected: '2025-04-30' },
    ],
    ['never warned', splurge(8, 400), {}],
    ['still ends just over', splurge(8, 1001), {}],
  ])('for a month that %s', async (_, plan, earned) => {
    const home = await after('2025-05-03', months(...repeat(3), plan));
    expect(await home.earned('course_corrected')).toEqual(earned);
  });
});

describe('In the black', () => {
  it('needs months in a row with something left over', async () => {
    const ahead = { pay: 2000.01 };
    const home = await after(
      '2026-04-03',
      months(ahead, ahead, {}, ...repeat(12, ahead)),
    );
    expect(await home.earned('in_the_black')).toEqual({
      in_the_black_1: '2025-01-31',
      in_the_black_3: '2025-06-30',
      in_the_black_6: '2025-09-30',
      in_the_black_12: '2026-03-31',
    });
  });

  it('shows how far the run has come', async () => {
    const home = await after('2025-03-28', months(...repeat(3, { pay: 2140 })));
    expect(await home.locked('in_the_black_3')).toMatchObject({
      status: '2 of 3 months',
      missing: 'March is $140 ahead. Keep it ahead to the end.',
      decidedOn: '2025-04-03',
    });
  });
});

describe('Keeper', () => {
  it.each([
    [2500, ['keeper_10', 'keeper_20', 'keeper_5']],
    [2499.99, ['keeper_10', 'keeper_5']],
    [2105, []],
  ])('on a pay of %d', async (pay, codes) => {
    const home = await after('2025-04-03', months(...repeat(3, { pay })));
    expect(await home.earned('keeper')).toEqual(
      Object.fromEntries(codes.map((code) => [code, '2025-03-31'])),
    );
  });
});

describe('Cushion', () => {
  it.each([
    [12_300, ['cushion_0.25', 'cushion_1', 'cushion_3', 'cushion_6']],
    [12_299.99, ['cushion_0.25', 'cushion_1', 'cushion_3']],
    [799.99, []],
  ])(
    'with %d at the lowest and 300 owed on a card',
    async (checking, codes) => {
      const home = await after('2025-03-10', months(...repeat(3)), {
        checking,
        card: -300,
      });
      expect(await home.earned('cushion')).toEqual(
        Object.fromEntries(codes.map((code) => [code, '2025-02-01'])),
      );
    },
  );

  it('waits for a card whose balance is unknown', async () => {
    const lines = months(...repeat(3, { more: [[3, 1, 'GUM', 'card']] }));
    const home = await after('2025-03-10', lines, { checking: 50_000 });
    for (const code of ['cushion_0.25', 'debt_down_25']) {
      expect((await home.locked(code))?.missing).toMatch(/need a balance/);
    }
  });
});

describe('Steady saver', () => {
  const saving = (amount): Plan => ({
    pay: 2500,
    more: move(3, amount, 'savings'),
  });

  it('needs 2% of income put away, month after month', async () => {
    const home = await after(
      '2026-04-03',
      months(saving(50), saving(50), saving(49.99), ...repeat(12, saving(50))),
    );
    expect(await home.earned('steady_saver')).toEqual({
      steady_saver_3: '2025-06-30',
      steady_saver_6: '2025-09-30',
      steady_saver_12: '2026-03-31',
    });
  });

  it('counts transfers to savings that are not linked', async () => {
    const plan: Plan = { pay: 2500, more: [[3, 100, 'TRANSFER TO SAVINGS']] };
    const home = await after('2025-04-03', months(...repeat(3, plan)));
    expect(await home.earned('steady_saver')).toEqual({
      steady_saver_3: '2025-03-31',
    });
  });
});

describe('Goal getter', () => {
  const saving = (amount): Plan => ({
    pay: 2500,
    more: move(3, amount, 'savings'),
  });

  it('dates each tier to the day it was reached', async () => {
    const home = await after(
      '2025-03-31',
      months(...repeat(3), ...repeat(4, saving(250))),
    );
    await saveFor(home, 1000);
    await home.reach('2025-07-12');
    expect(await home.earned('goal_getter')).toEqual({
      goal_getter_25: '2025-04-03',
      goal_getter_50: '2025-05-03',
      goal_getter_100: '2025-07-03',
    });
  });

  it.each([
    [1000, { goal_getter_100: '2025-04-03' }],
    [999.99, {}],
  ])('for a goal that is closed the day %d arrives', async (saved, earned) => {
    const home = await after('2025-03-31', months(...repeat(3), saving(saved)));
    const { id } = await saveFor(home, 1000);
    await home.reach('2025-04-03');
    await home.member.call('PATCH /goals/:id', {
      params: { id },
      body: { closed: true },
    });
    expect(await home.earned('goal_getter_100')).toEqual(earned);
  });
});

describe('New normal', () => {
  it('needs months in a row at the target', async () => {
    const lines = months(
      ...repeat(3),
      { dining: 300.04 },
      ...repeat(6, { dining: 300 }),
    );
    const home = await after('2025-04-01', lines);
    await cutDiningTo(home, 300);
    await home.reach('2025-11-03');
    expect(await home.earned('new_normal')).toEqual({
      new_normal_1: '2025-05-31',
      new_normal_3: '2025-07-31',
      new_normal_6: '2025-10-31',
    });
  });
});

describe('Streak', () => {
  it('earns the first as its seventh day closes, and the rest once they settle', async () => {
    const home = await after(
      '2025-04-01',
      months(...repeat(3), ...repeat(7, { dining: 0 })).concat(
        [4, 5, 6, 7, 8, 9].map((month) => line(`2025-0${month}-29`, 5, 'GUM')),
      ),
    );
    await giveUp(home, 'dining');
    await home.reach('2025-04-07');
    expect(await home.locked('streak_7')).toMatchObject({
      status: '6 of 7 days',
      decidedOn: '2025-04-08',
    });
    await home.reach('2025-04-08');
    expect(await home.earned('streak')).toEqual({ streak_7: '2025-04-07' });
    await home.reach('2025-09-30');
    expect(await home.earned('streak')).toEqual({
      streak_7: '2025-04-07',
      streak_30: '2025-04-30',
      streak_90: '2025-06-29',
      streak_180: '2025-09-27',
    });
  });

  it('is earned by a habit that was seldom broken before', async () => {
    const none = { dining: 0 };
    const home = await after('2025-04-01', months({}, ...repeat(4, none)));
    await giveUp(home, 'dining');
    await home.reach('2025-05-05');
    expect(await home.earned()).toHaveProperty('streak_30', '2025-04-30');
  });

  it('counts what a weekly habit still needs in weeks', async () => {
    const home = await after('2025-04-01', months(...repeat(3)));
    const { id } = await giveUp(home, 'dining');
    await home.member.call('PATCH /habits/:id', {
      params: { id },
      body: { period: 'week' },
    });
    expect((await home.locked('streak_30')).missing).toContain('5 more weeks');
  });

  it('is not earned by six days at a time', async () => {
    const home = await after('2025-04-01', months(...repeat(4)));
    await giveUp(home, 'dining');
    await home.reach('2025-04-30');
    expect(await home.earned('streak')).toEqual({});
  });
});

describe('Lighter living', () => {
  it.each([
    [200, ['lighter_living_10', 'lighter_living_20', 'lighter_living_5']],
    [200.04, ['lighter_living_10', 'lighter_living_5']],
    [350.04, []],
  ])('when dining falls from 400 to %d', async (dining, codes) => {
    const home = await after(
      '2025-07-03',
      months(...repeat(3), ...repeat(3, { dining })),
    );
    expect(await home.earned('lighter_living')).toEqual(
      Object.fromEntries(codes.map((code) => [code, '2025-06-30'])),
    );
  });
});

describe('Debt down', () => {
  const paying = (amount): Plan => ({
    pay: 2500,
    more: move(1, amount, 'card'),
  });
  const openings = { checking: 500, card: -2000 };

  it('dates each tier to the thirtieth day below it', async () => {
    const home = await after(
      '2025-07-03',
      months({}, {}, ...repeat(4, paying(500))),
      openings,
    );
    expect(await home.earned('debt_down')).toEqual({
      debt_down_25: '2025-03-30',
      debt_down_50: '2025-04-30',
      debt_down_100: '2025-06-30',
    });
  });

  it('is not earned a cent short', async () => {
    const home = await after(
      '2025-05-03',
      months({}, {}, paying(499.99), {}),
      openings,
    );
    expect(await home.locked('debt_down_25')).toMatchObject({
      status: '24% paid down',
      applies: true,
    });
  });

  it('does not apply to a purchase that was paid off within the month', async () => {
    const bought: Plan = {
      more: [[2, 900, 'LUMEN ELECTRONICS', 'card'], ...move(25, 900, 'card')],
    };
    const home = await after('2025-05-03', months({}, bought, {}, {}), {
      checking: 2000,
      card: 0,
    });
    expect((await home.locked('debt_down_25'))?.applies).toBe(false);
  });
});

describe('Fee free', () => {
  const fee: Plan = { more: [[15, 12, 'OVERDRAFT FEE']] };

  it('counts months without fees after two with them', async () => {
    const home = await after(
      '2026-06-03',
      months(fee, fee, {}, {}, fee, ...repeat(12)),
    );
    expect(await home.earned('fee_free')).toEqual({
      fee_free_3: '2025-08-31',
      fee_free_12: '2026-05-31',
    });
  });

  it('is not blocked by a fee that the bank pays back', async () => {
    const waived: Plan = {
      more: [
        [15, 3, 'ACCOUNT FEE'],
        [15, -3, 'FEE WAIVER'],
      ],
    };
    const home = await after('2025-06-03', months(fee, fee, {}, waived, {}));
    expect(await home.earned('fee_free')).toEqual({ fee_free_3: '2025-05-31' });
  });

  it('does not apply after a single fee', async () => {
    const home = await after('2025-06-03', months(fee, ...repeat(4)));
    expect((await home.locked('fee_free_3'))?.applies).toBe(false);
  });
});

describe('Trimmed', () => {
  const paid = (name, amount = 15): Plan => ({ more: [[10, amount, name]] });
  const netflix = paid('NETFLIX.COM');

  it.each([
    [
      'missed twice',
      [...repeat(3, netflix), {}, {}, {}],
      { trimmed: '2025-05-13' },
    ],
    [
      'missed twice, even if it comes back later',
      [...repeat(3, netflix), {}, {}, netflix],
      { trimmed: '2025-05-13' },
    ],
    ['missed once', [...repeat(3, netflix), {}, netflix, netflix], {}],
    ['charged only twice', [{}, netflix, netflix, {}, {}, {}], {}],
    [
      'swapped for another',
      [...repeat(3, netflix), ...repeat(3, paid('HULU', 12))],
      {},
    ],
    [
      'billed under a new name',
      [...repeat(3, netflix), ...repeat(3, paid('NFX BILLING'))],
      {},
    ],
  ])('for a subscription %s', async (_, plans, earned) => {
    const home = await after('2025-06-30', months(...plans));
    expect(await home.earned('trimmed')).toEqual(earned);
  });
});

describe('Made it stick', () => {
  it('is not earned by spending that had stopped before the step', async () => {
    const lines = months({}, ...repeat(5, { dining: 0 }));
    const home = await after('2025-04-01', lines);
    await resolveToDineLess(home);
    await home.reach('2025-06-20');
    expect(await home.earned('made_it_stick')).toEqual({});
    expect(await home.milestones('stepHeld')).toEqual([]);
  });

  it.each([
    ['holds for both follow-ups', 200, { made_it_stick: '2025-05-26' }],
    ['slips in the second', 480, {}],
  ])('for a clear change that %s', async (_, dining, earned) => {
    const home = await after(
      '2025-03-31',
      months(...repeat(3), { dining: 200 }, { dining: dining + 1 }),
    );
    await resolveToDineLess(home);
    await home.reach('2025-05-31');
    expect(await home.earned('made_it_stick')).toEqual(earned);
  });
});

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

async function expectWaiting(home, code, reason) {
  expect((await home.locked(code))?.waiting).toMatch(reason);
}

const TV = 'LUMEN ELECTRONICS';
const overspent: Plan = { pay: 2100, more: [[9, 900, TV]] };

describe('missing data is not thrift', () => {
  it('leaves out a month with a gap', async () => {
    const home = await after('2025-02-07', months({}, overspent));
    await home.reach('2025-03-03', '2025-02-20');
    expect(Object.keys(await home.earned())).toEqual(['first_link']);
    await expectWaiting(home, 'on_course_1', /days of February are missing/);
  });

  it.each([
    ['few transactions', months({}, { groceries: 0, dining: 0 })],
    [
      'under a quarter of the usual spending',
      [
        ...months({}),
        ...[3, 4, 5, 6, 7].map((day) => line(`2025-02-0${day}`, 99, 'GUM')),
      ],
    ],
  ])('leaves out a month with %s', async (_, lines) => {
    const home = await after('2025-03-03', lines);
    expect(Object.keys(await home.earned())).toEqual(['first_link']);
    await expectWaiting(home, 'on_course_1', /too little activity in February/);
  });

  it('waits for a card that stopped being updated', async () => {
    const onCard: Plan = { more: [[9, 900, TV, 'card']] };
    const home = await after('2025-01-31', months(onCard, onCard));
    home.accounts.delete('card');
    await home.reach('2025-03-03');
    await expectWaiting(home, 'on_course_1', /Your data ends on 31 January/);
  });

  it('does not compare across an account that was marked closed', async () => {
    const onCard: Plan = { more: [[9, 900, TV, 'card']] };
    const home = await after('2025-01-31', months(onCard, onCard));
    home.accounts.delete('card');
    const { accounts } = await home.member.sync();
    const params = { id: accounts.find(({ type }) => type === 'credit').id };
    await home.member.call('PATCH /accounts/:id', {
      params,
      body: { closed: true },
    });
    await home.reach('2025-03-03');
    expect(await home.earned('on_course')).toEqual({});
  });

  it('earns no streak on an account that has gone silent', async () => {
    const home = await after('2025-04-01', months(...repeat(3)));
    await giveUp(home, 'dining');
    await home.reach('2025-05-15');
    expect(await home.earned('streak')).toEqual({});
    await expectWaiting(home, 'streak_7', /too little activity/);
  });

  it('counts a pending purchase against the room that is left, as Home does', async () => {
    const gum = { ...line('2025-02-27', 30, 'GUM'), pending: true };
    const home = await after('2025-02-28', [...months({}, {}), gum]);
    expect((await home.locked('on_course_1')).missing).toContain('$70');
  });

  it('waits for a pending purchase that would tip the month', async () => {
    const lines = [
      ...months({}, {}),
      { ...line('2025-02-27', 900, TV), pending: true },
    ];
    await expectWaiting(
      await after('2025-03-03', lines),
      'on_course_1',
      /still pending/,
    );
  });
});

describe('edits earn nothing', () => {
  it.each([
    ['excluding a purchase', { excluded: true }],
    ['calling it a transfer', { isTransfer: true }],
    [
      'calling its merchant a transfer',
      { userCategory: 'transfer', alwaysForMerchant: true },
    ],
  ])('by %s', async (_, edit) => {
    const home = await after('2025-03-03', months({}, overspent));
    await home.edit(TV, edit);
    expect(Object.keys(await home.earned())).toEqual(['first_link']);
    await expectWaiting(home, 'on_course_1', /Your edits stay/);
    await expectWaiting(home, 'in_the_black_1', /Your edits stay/);
  });

  it('but a purchase that was returned may be excluded', async () => {
    const returned: Plan = {
      more: [
        [9, 900, TV],
        [14, -900, TV],
      ],
    };
    const home = await after('2025-03-03', months({}, returned));
    expect(await home.earned('on_course')).toEqual({});
    await home.edit(TV, { excluded: true });
    expect(await home.earned('on_course')).toEqual({
      on_course_1: '2025-02-28',
    });
  });

  it('and an exclusion that changes nothing holds nothing back', async () => {
    const home = await after('2025-02-28', months({}, { more: [[9, 50, TV]] }));
    await home.edit(TV, { excluded: true });
    await home.reach('2025-03-03');
    expect(await home.earned('on_course')).toEqual({
      on_course_1: '2025-02-28',
    });
  });

  it('by calling a refund income', async () => {
    const returned: Plan = { more: [[20, -900, TV]] };
    const home = await after('2025-03-03', months(overspent, returned));
    await home.edit(TV, { userCategory: 'income', alwaysForMerchant: true });
    await expectWaiting(home, 'in_the_black_1', /Your edits stay/);
  });

  it('by inflating the usual month', async () => {
    const home = await after(
      '2025-03-03',
      months({ more: [[3, 900, 'TRANSFER TO SAVINGS']] }, overspent),
    );
    await home.edit('TRANSFER TO SAVINGS', { isTransfer: false });
    await expectWaiting(home, 'on_course_1', /Your edits stay/);
  });

  const elsewhere: Plan = {
    dining: 0,
    more: [6, 13, 20, 27].map((day) => [day, 100, 'SAFFRON RESTAURANT']),
  };

  it('by moving purchases out of a goal or a habit', async () => {
    const home = await after(
      '2025-04-01',
      months(...repeat(3), ...repeat(3, elsewhere)),
    );
    await cutDiningTo(home, 300);
    await giveUp(home, 'dining');
    await home.reach('2025-07-03');
    const before = await home.earned();
    await home.edit('SAFFRON RESTAURANT', {
      userCategory: 'health',
      alwaysForMerchant: true,
    });
    expect(await home.earned()).toEqual(before);
    await expectWaiting(home, 'new_normal_1', /Your edits stay/);
    await expectWaiting(home, 'lighter_living_5', /Your edits stay/);
    await expectWaiting(home, 'streak_30', /Your edits stay/);
  });

  it('by moving purchases out of advice', async () => {
    const home = await after(
      '2025-04-01',
      months(...repeat(3), ...repeat(2, elsewhere)),
    );
    await resolveToDineLess(home);
    await home.reach('2025-05-31');
    await home.edit('SAFFRON RESTAURANT', { userCategory: 'health' });
    await expectWaiting(home, 'made_it_stick', /Your edits stay/);
  });

  it('by inflating what advice is compared with', async () => {
    const home = await after('2025-04-01', months(...repeat(5)));
    await home.edit('OAKFIELD RENT', { userCategory: 'dining' });
    await resolveToDineLess(home, { usual: 1400 });
    await home.reach('2025-05-31');
    await expectWaiting(home, 'made_it_stick', /Your edits stay/);
  });

  const LOCAL = 'ZORVEX';
  const atLocal = (amount, days = [6, 13, 20, 27]): Plan => ({
    dining: 0,
    more: days.map((day) => [day, amount, LOCAL]),
  });
  const asDining = { userCategory: 'dining', alwaysForMerchant: true };

  it('but naming the category of a regular place that we did not know holds nothing back', async () => {
    const home = await after(
      '2025-04-01',
      months(...repeat(3, atLocal(100)), ...repeat(3, { dining: 0 })),
    );
    await home.edit(LOCAL, asDining);
    await cutDiningTo(home, 300);
    await giveUp(home, 'dining');
    await home.reach('2025-07-03');
    expect(await home.earned()).toMatchObject({
      new_normal_1: '2025-04-30',
      streak_30: '2025-04-30',
      lighter_living_20: '2025-06-30',
    });
  });

  it('unlike filing one unknown payment under a goal', async () => {
    const none = { dining: 0 };
    const home = await after(
      '2025-04-01',
      months(none, atLocal(1200, [6]), none, none),
    );
    await home.edit(LOCAL, asDining);
    await cutDiningTo(home, 300);
    await home.reach('2025-05-03');
    await expectWaiting(home, 'new_normal_1', /Your edits stay/);
  });

  it('by making an easy habit look hard', async () => {
    const home = await after('2025-04-01', months(...repeat(3), {}));
    await home.edit('JUNIPER RESTAURANT', { userCategory: 'travel' });
    await giveUp(home, 'travel');
    await home.reach('2025-05-03');
    await expectWaiting(home, 'streak_30', /Your edits stay/);
  });

  it('by calling a card something else', async () => {
    const lines = months({ more: [[3, 5, 'GUM', 'card']] }, {}, {});
    const home = await after('2025-03-10', lines, {
      checking: 3000,
      card: -3000,
    });
    const { accounts } = await home.member.sync();
    const params = { id: accounts.find(({ type }) => type === 'credit').id };
    await home.member.call('PATCH /accounts/:id', {
      params,
      body: { type: 'other' },
    });
    expect(await home.earned('cushion')).toEqual({});
  });
});

describe('trivial goals and habits earn nothing', () => {
  const saving: Plan = { pay: 2500, more: move(3, 499, 'savings') };

  it('a saving goal under a quarter of a usual month', async () => {
    const home = await after('2025-03-31', months(...repeat(3), saving, {}));
    await saveFor(home, 499);
    await home.reach('2025-05-20');
    await expectWaiting(home, 'goal_getter_25', /Badges ask for more/);
  });

  it('but a goal that was large enough stays so when spending rises', async () => {
    const dearer: Plan = { pay: 4000, groceries: 2000 };
    const home = await after(
      '2025-03-31',
      months(...repeat(3), dearer, {
        ...dearer,
        more: move(3, 500, 'savings'),
      }),
      { savings: 0 },
    );
    await saveFor(home, 500);
    await home.reach('2025-05-20');
    expect(await home.earned('goal_getter')).toHaveProperty('goal_getter_100');
  });

  it('and is not charged for a purchase made just before it was set', async () => {
    const monthly: Plan = { pay: 2500, more: move(3, 500, 'savings') };
    const home = await after(
      '2025-03-31',
      months({}, {}, { more: [[28, 1900, TV]] }, ...repeat(3, monthly)),
      { savings: 0 },
    );
    await saveFor(home, 2000);
    await home.reach('2025-05-20');
    expect(await home.earned('goal_getter')).toHaveProperty('goal_getter_25');
  });

  it('a target that was lowered', async () => {
    const home = await after('2025-03-31', months(...repeat(3), saving, {}));
    const { id } = await saveFor(home, 5000);
    await home.member.call('PATCH /goals/:id', {
      params: { id },
      body: { targetAmount: '600' },
    });
    await home.reach('2025-05-20');
    expect(await home.locked('goal_getter_25')).toMatchObject({
      status: '9% saved',
    });
  });

  it('a cut of under 10%', async () => {
    const home = await after(
      '2025-04-01',
      months(...repeat(3), { dining: 300 }),
    );
    await cutDiningTo(home, 361);
    await home.reach('2025-05-03');
    await expectWaiting(home, 'new_normal_1', /Badges ask for more/);
  });

  it('a cut that is spent on something else', async () => {
    const home = await after(
      '2025-04-01',
      months(...repeat(3), { dining: 200, groceries: 804 }),
    );
    await cutDiningTo(home, 300);
    await home.reach('2025-05-03');
    await expectWaiting(home, 'new_normal_1', /up elsewhere/);
  });

  it('spending that moved to cash', async () => {
    const inCash: Plan = { dining: 0, more: [[8, 400, 'ATM WITHDRAWAL']] };
    const home = await after(
      '2025-07-03',
      months(...repeat(3), ...repeat(3, inCash)),
    );
    await expectWaiting(home, 'lighter_living_5', /up elsewhere/);
  });

  it('giving up what was never bought, beyond the first week', async () => {
    const home = await after('2025-04-01', months(...repeat(6)));
    await giveUp(home, 'travel');
    await home.reach('2025-06-20');
    expect(await home.earned('streak')).toEqual({ streak_7: '2025-04-07' });
    await expectWaiting(home, 'streak_30', /four of the eight weeks/);
  });

  it('goals and habits set after the fact', async () => {
    const home = await after(
      '2025-07-03',
      months(...repeat(3), ...repeat(3, { ...saving, dining: 0 })),
    );
    await saveFor(home, 1000);
    await giveUp(home, 'dining');
    expect({
      ...(await home.earned('goal')),
      ...(await home.earned('streak')),
    }).toEqual({});
  });
});

describe('unlinking earns nothing', () => {
  const spending = (amount): Plan => ({
    pay: 2500,
    more: [[9, amount, TV, 'second']],
  });
  const lines = months(
    spending(600),
    spending(900),
    spending(1200),
    ...repeat(2, { pay: 2500 }),
  );

  it('for the months that the account took part in, and counts again from the next', async () => {
    const home = await after('2025-03-10', lines);
    await home.unlink('second');
    expect(Object.keys(await home.earned())).toEqual(['first_link']);
    await expectWaiting(home, 'in_the_black_1', /An account was removed/);
    await home.reach('2025-06-03');
    expect(await home.earned()).toMatchObject({
      in_the_black_1: '2025-04-30',
      on_course_1: '2025-05-31',
    });
  });

  it('even when everything is removed and only the good account comes back', async () => {
    const home = await after('2025-03-10', lines);
    await home.unlink('second');
    await home.unlink('checking');
    home.accounts.add('checking');
    await home.reach('2025-03-11', '2025-01-01');
    expect(Object.keys(await home.earned())).toEqual(['first_link']);
  });

  it('but an account that comes back loses nothing', async () => {
    const home = await after('2025-01-20', months({ pay: 2500 }, {}));
    await home.unlink('checking');
    home.accounts.add('checking');
    await home.reach('2025-02-03', '2025-01-01');
    expect(await home.earned('in_the_black')).toEqual({
      in_the_black_1: '2025-01-31',
    });
  });
});

describe('money moved in circles earns nothing', () => {
  it('as income, when it went out as savings', async () => {
    const round: Plan = {
      more: [
        [3, 700, 'TRANSFER TO SAVINGS'],
        [10, -700, 'J OKAFOR'],
      ],
    };
    const home = await after('2025-04-03', months(...repeat(3, round)));
    expect(Object.keys(await home.earned()).sort()).toEqual([
      'first_link',
      'on_course_1',
    ]);
    await expectWaiting(home, 'in_the_black_1', /came back soon after/);
  });

  it('as saving, when it was already there', async () => {
    const shuffled: Plan = { more: move(3, 600, 'savings') };
    const home = await after('2025-01-31', months({}, ...repeat(3, shuffled)), {
      savings: 0,
    });
    await saveFor(home, 1000);
    await home.reach('2025-05-03');
    await expectWaiting(home, 'steady_saver_3', /Money has moved/);
    await expectWaiting(home, 'goal_getter_25', /Money has moved/);
    expect(await home.earned('goal_getter')).toEqual({});
  });

  it('as income, a cushion or less debt, when it was borrowed', async () => {
    const borrowed: Plan = {
      more: [
        [2, -9000, 'PERSONAL LOAN DISBURSEMENT'],
        ...move(3, 2000, 'card'),
      ],
    };
    const home = await after('2025-05-03', months({}, {}, borrowed, {}), {
      checking: 100,
      card: -2000,
    });
    expect(Object.keys(await home.earned()).sort()).toEqual([
      'first_link',
      'on_course_1',
      'on_course_3',
    ]);
    await expectWaiting(home, 'debt_down_25', /other borrowing went up/);
  });

  it('as less debt, when an unlinked card took it over', async () => {
    const moved: Plan = { more: [[2, -2000, 'PAYMENT THANK YOU', 'card']] };
    const home = await after('2025-05-03', months({}, {}, moved, {}), {
      checking: 100,
      card: -2000,
    });
    await expectWaiting(home, 'debt_down_25', /other borrowing went up/);
  });
});

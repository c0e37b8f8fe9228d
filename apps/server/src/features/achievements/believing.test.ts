import { describe, expect, it } from 'vitest';
import { households } from './testing/household';
import { line, months, move, repeat, type Plan } from './testing/lines';
import { cutDiningTo, giveUp, saveFor } from './testing/steps';

const { after } = households();

async function expectWaiting(home, code, reason) {
  expect((await home.locked(code))?.waiting).toMatch(reason);
}

async function codesOf(home) {
  return Object.keys(await home.earned()).sort();
}

const TV = 'LUMEN ELECTRONICS';
const overspent: Plan = { pay: 2100, more: [[9, 900, TV]] };

describe('missing data is not thrift', () => {
  it('leaves out a month with a gap', async () => {
    const home = await after('2025-02-07', months({}, overspent));
    await home.reach('2025-03-03', '2025-02-20');
    expect(await codesOf(home)).toEqual(['first_link']);
    await expectWaiting(home, 'on_course_1', /days of February are missing/);
  });

  it('leaves out a month with few transactions', async () => {
    const sparse = { groceries: 0, dining: 0 };
    const home = await after('2025-03-03', months({}, sparse, {}));
    expect(await codesOf(home)).toEqual(['first_link']);
    await expectWaiting(home, 'on_course_1', /too little activity in February/);
  });

  it('earns nothing from a period stretched over 19 empty days', async () => {
    const lines = months({}, {}, {}).filter(
      ({ date }) => date <= '2025-02-12' || date > '2025-03-03',
    );
    const home = await after('2025-02-12', lines);
    await home.reach('2025-03-03');
    expect(await codesOf(home)).toEqual(['first_link']);
    await home.reach('2025-03-20');
    expect(await codesOf(home)).toEqual(['first_link']);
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
    await home.change('card', { closed: true });
    await home.reach('2025-03-03');
    expect(await home.earned('on_course')).toEqual({});
  });

  it('counts a pending purchase against the room that is left, as Home does', async () => {
    const gum = { ...line('2025-02-27', 30, 'GUM'), pending: true };
    const home = await after('2025-02-28', [...months({}, {}), gum]);
    expect((await home.locked('on_course_1')).missing).toContain('$70');
  });
});

describe('the member is believed', () => {
  it.each([
    ['sets a purchase aside', { excluded: true }],
    ['calls it a transfer', { isTransfer: true }],
    ['calls it investing', { userCategory: 'investing' }],
  ])('when one %s', async (_, edit) => {
    const home = await after('2025-03-03', months({}, overspent));
    await home.edit(TV, edit);
    expect(await home.earned()).toMatchObject({
      on_course_1: '2025-02-28',
      in_the_black_1: '2025-02-28',
    });
  });

  it('when they save every month, though their cash does not grow', async () => {
    const plan: Plan = { more: [[3, 300, 'ZORVEX']] };
    const home = await after('2025-04-03', months(...repeat(3, plan)));
    await home.edit('ZORVEX', { userCategory: 'investing' });
    expect(await home.earned('steady_saver')).toEqual({
      steady_saver_3: '2025-03-31',
    });
  });

  it('when they remove a wrong account and link the right one', async () => {
    const wrong = months(...repeat(3)).map((row) => ({
      ...row,
      account: 'second' as const,
    }));
    const home = await after('2025-04-03', wrong);
    await home.unlink('second');
    home.lines = months(...repeat(3, { pay: 2500 }));
    home.accounts.add('checking');
    await home.reach('2025-04-03', '2025-01-01');
    expect(await home.earned()).toMatchObject({
      in_the_black_3: '2025-03-31',
      keeper_20: '2025-03-31',
    });
  });
});

describe('a setting earns nothing by itself', () => {
  it('a current account retyped as savings counts from then on', async () => {
    const home = await after('2025-03-31', months(...repeat(7, { pay: 2500 })));
    await home.change('checking', { type: 'savings' });
    await home.reach('2025-06-03');
    expect(await home.earned('steady_saver')).toEqual({});
    await home.reach('2025-07-03');
    expect(await home.earned('steady_saver')).toEqual({
      steady_saver_3: '2025-06-30',
    });
  });

  it('a card called something else still counted as debt', async () => {
    const lines = months({ more: [[3, 5, 'GUM', 'card']] }, {}, {});
    const home = await after('2025-03-10', lines, {
      checking: 3000,
      card: -3000,
    });
    await home.change('card', { type: 'other' });
    expect(await home.earned('cushion')).toEqual({});
  });

  it('a missed target that is raised', async () => {
    const lines = months(...repeat(3), { dining: 340 }, {});
    const home = await after('2025-04-01', lines);
    const { id } = await cutDiningTo(home, 300);
    await home.reach('2025-05-10');
    await home.member.call('PATCH /goals/:id', {
      params: { id },
      body: { targetAmount: '350' },
    });
    expect(await home.earned('new_normal')).toEqual({});
  });

  it("a side account's currency made the main one, and switching back loses nothing", async () => {
    const side = months(...repeat(4, { pay: 2500 }))
      .slice(1)
      .map((row) => ({ ...row, account: 'euros' as const }));
    const home = await after('2025-03-10', months(...repeat(5)));
    home.lines.push(...side);
    home.accounts.add('euros');
    await home.reach('2025-04-10', '2025-01-01');
    const before = await home.earned();
    await home.member.call('PATCH /me', { body: { currency: 'EUR' } });
    await home.reach('2025-04-11');
    expect(await home.earned()).toEqual(before);
    await expectWaiting(home, 'in_the_black_1', /main currency changed/);
    await home.member.call('PATCH /me', { body: { currency: 'USD' } });
    await home.reach('2025-05-03');
    expect(await home.earned()).toHaveProperty('on_course_3', '2025-04-30');
  });
});

describe('nothing is earned', () => {
  const saving: Plan = { pay: 2500, more: move(3, 199, 'savings') };

  it('by a saving goal under a tenth of a usual month', async () => {
    const home = await after('2025-03-31', months(...repeat(3), saving, {}));
    await home.reach('2025-04-01');
    await saveFor(home, 199);
    await home.reach('2025-05-20');
    await expectWaiting(home, 'goal_getter_25', /too small for a badge/);
  });

  it('by a cut of under 5%', async () => {
    const lines = months(...repeat(3), { dining: 300 });
    const home = await after('2025-04-01', lines);
    await cutDiningTo(home, 381);
    await home.reach('2025-05-03');
    await expectWaiting(home, 'new_normal_1', /too small for a badge/);
  });

  it('by spending that moved to cash', async () => {
    const inCash: Plan = { dining: 0, more: [[8, 400, 'ATM WITHDRAWAL']] };
    const lines = months(...repeat(3), ...repeat(3, inCash));
    const home = await after('2025-07-03', lines);
    await expectWaiting(home, 'lighter_living_5', /up elsewhere/);
  });

  it('by giving up what was never bought, beyond the first week', async () => {
    const home = await after('2025-04-01', months(...repeat(6)));
    await giveUp(home, 'travel');
    await home.reach('2025-06-20');
    expect(await home.earned('streak')).toEqual({ streak_7: '2025-04-07' });
    await expectWaiting(home, 'streak_30', /one that could be broken/);
  });

  it('by goals and habits set after the fact', async () => {
    const home = await after(
      '2025-07-03',
      months(...repeat(3), ...repeat(3, { ...saving, dining: 0 })),
    );
    await saveFor(home, 500);
    await giveUp(home, 'dining');
    expect((await codesOf(home)).join()).not.toMatch(/goal|streak/);
  });

  it('by paying a card with a loan', async () => {
    const borrowed: Plan = {
      more: [
        [2, -2000, 'PERSONAL LOAN DISBURSEMENT'],
        ...move(3, 2000, 'card'),
      ],
    };
    const home = await after('2025-05-03', months({}, {}, borrowed, {}), {
      checking: 100,
      card: -2000,
    });
    expect(await codesOf(home)).toEqual([
      'first_link',
      'on_course_1',
      'on_course_3',
    ]);
    await expectWaiting(home, 'debt_down_25', /other borrowing went up/);
  });
});

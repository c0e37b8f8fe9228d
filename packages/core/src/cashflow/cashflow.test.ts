import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar';
import { total } from '../money';
import { aHistory, anAccount, aRow, dollars, SEEDED } from '../testing';
import { cashFlow, planOf } from '.';

// 1 June 2026 is a Monday.
const holding = (balance, more = {}) =>
  anAccount('2026-06-01', '2026-06-17', {
    currentBalance: dollars(balance),
    balanceDate: '2026-06-17',
    ...more,
  });
const runningOf = (flow) =>
  flow.weeks.map(({ running }) => (running === null ? null : running / 100));

function move(left, landed, amount) {
  const legs = { isTransfer: true, category: 'transfer' };
  return [
    aRow(left, amount, 'Move', { ...legs, id: 'out', transferPairId: 'in' }),
    aRow(landed, -amount, 'Move', {
      ...legs,
      id: 'in',
      transferPairId: 'out',
      accountId: 'savings',
    }),
  ];
}

describe('cash flow', () => {
  it('explains the balance, whatever the rows are', () => {
    const row = fc.record({
      offset: fc.integer({ min: 0, max: 16 }),
      cents: fc.integer({ min: -90_000, max: 90_000 }),
      pending: fc.boolean(),
      excluded: fc.boolean(),
      isTransfer: fc.boolean(),
    });
    const weeks = fc.integer({ min: 1, max: 5 });
    fc.assert(
      fc.property(fc.array(row), weeks, (drawn, count) => {
        const rows = drawn.map(({ offset, cents, ...flags }) =>
          aRow(addDays('2026-06-01', offset), cents / 100, 'Shop', flags),
        );
        const flow = cashFlow(aHistory(rows, [holding(500)]), count);
        let balance = flow.opening;
        for (const week of flow.weeks) {
          balance += week.moneyIn - week.moneyOut;
          expect(week.running).toBe(balance);
        }
        const held = total(rows.filter(({ pending }) => pending));
        expect(balance).toBe(dollars(500) - held);
        expect(flow.weeks).toHaveLength(Math.min(count, 3));
      }),
      SEEDED,
    );
  });

  it('shows the running change when an account gives no balance', () => {
    const rows = [aRow('2026-06-02', -100), aRow('2026-06-09', 30)];
    const flow = cashFlow(
      aHistory(rows, [
        holding(500),
        anAccount('2026-06-01', '2026-06-17', { id: 'card' }),
      ]),
      13,
    );
    expect(flow).toMatchObject({ hasBalance: false, opening: null });
    expect(runningOf(flow)).toEqual([100, 70, 70]);
  });

  it('leaves out a move between own accounts only when it cancels within the week', () => {
    const accounts = [holding(100), holding(400, { id: 'savings' })];
    const same = cashFlow(
      aHistory(move('2026-06-02', '2026-06-03', 50), accounts),
      13,
    );
    expect(same).toMatchObject({
      moneyIn: 0,
      moneyOut: 0,
      internalIds: ['out', 'in'],
    });
    const split = cashFlow(
      aHistory(move('2026-06-07', '2026-06-08', 50), accounts),
      13,
    );
    expect(split.weeks.map(({ net }) => net / 100)).toEqual([-50, 50, 0]);
    expect(runningOf(split)).toEqual([450, 500, 500]);
  });

  it('marks a gap as unknown, and never walks a balance across it', () => {
    const coverage = [
      { from: '2026-06-01', to: '2026-06-04' },
      { from: '2026-06-15', to: '2026-06-17' },
    ];
    const flow = cashFlow(
      aHistory([aRow('2026-06-02', 10)], [holding(500, { coverage })]),
      13,
    );
    expect(flow.weeks.map((week) => week.coverage)).toEqual([
      'partial',
      'none',
      'whole',
    ]);
    expect(runningOf(flow)).toEqual([null, null, 500]);
  });

  it('shows the balance before a gap, from the statement that gave one then', () => {
    const coverage = [
      { from: '2026-06-01', to: '2026-06-08' },
      { from: '2026-06-15', to: '2026-06-17' },
    ];
    const history = aHistory(
      [aRow('2026-06-08', 10)],
      [holding(500, { coverage })],
    );
    const stated = [
      { accountId: 'checking', amount: dollars(700), date: '2026-06-08' },
    ];
    expect(runningOf(cashFlow(history, 13, stated))).toEqual([710, 500, 500]);
  });

  it('shows the balance until a savings file ends, and names that account', () => {
    const savings = anAccount('2026-06-01', '2026-06-10', {
      id: 'savings',
      name: 'Rainy day',
      currentBalance: dollars(1000),
      balanceDate: '2026-06-10',
    });
    const flow = cashFlow(
      aHistory([aRow('2026-06-09', 30)], [holding(500), savings]),
      13,
    );
    expect(flow).toMatchObject({
      hasBalance: true,
      withoutBalance: ['Rainy day'],
    });
    expect(runningOf(flow)).toEqual([1530, null, null]);
  });

  it('keeps the balance when one account has closed', () => {
    const closed = anAccount('2026-06-01', '2026-06-05', {
      id: 'old',
      closed: true,
      currentBalance: dollars(0),
      balanceDate: '2026-06-05',
    });
    const rows = [
      aRow('2026-06-03', 20, 'Shop', { accountId: 'old' }),
      aRow('2026-06-09', 30),
    ];
    const flow = cashFlow(aHistory(rows, [holding(500), closed]), 13);
    expect(flow.opening).toBe(dollars(550));
    expect(runningOf(flow)).toEqual([530, 500, 500]);
  });
});

it('plans every due date, and totals only what is expected soon', () => {
  const series = (amount, upcoming, status = 'detected') => ({
    amount: dollars(amount),
    nextDate: upcoming[0] ?? '2026-09-01',
    upcoming,
    status,
  });
  const plan = planOf([
    series(5, ['2026-06-18', '2026-06-25']),
    series(900, ['2026-06-20'], 'confirmed'),
    series(60, []),
    series(12, ['2026-06-19'], 'ignored'),
  ]);
  const amounts = (payments) => payments.map(({ amount }) => amount / 100);
  expect([plan.soon, plan.later, plan.ignored].map(amounts)).toEqual([
    [5, 900, 5],
    [60],
    [12],
  ]);
  expect(plan.soonTotal).toBe(dollars(910));
});

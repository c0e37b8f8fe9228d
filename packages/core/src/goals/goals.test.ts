import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, eachMonth } from '../calendar';
import { sumMoney } from '../money';
import { aHistory, anAccount, aRow, dollars, SEEDED } from '../testing';
import {
  countOnPace,
  goalChart,
  goalDayOn,
  goalOutlook,
  goalProblems,
  goalTimelines,
  mostInNeed,
  progressSources,
  reducingRealism,
  revise,
  savingRealism,
  standingsOf,
  startGoal,
  termsOn,
  quartersOf,
} from '.';

const months = (first, last, rowsOf) => eachMonth(first, last).flatMap(rowsOf);
const pay = (day, amount = 3000) => aRow(day, -amount, 'Acme Payroll');
const rent = (day, amount = 2400) =>
  aRow(day, amount, 'Landlord', { category: 'housing' });
const saved = (day, amount) =>
  aRow(day, -amount, 'From checking', {
    accountId: 'savings',
    isTransfer: true,
    category: 'transfer',
  });
const dining = (day, amount) =>
  aRow(day, amount, 'Juniper Grill', { category: 'dining' });
const household = months('2026-01', '2026-12', (month) => [
  pay(`${month}-25`),
  rent(`${month}-02`),
]);

function historyTo(day, rows, hasSavings = false) {
  const savings = anAccount('2026-01-01', day, {
    id: 'savings',
    type: 'savings',
    currentBalance: dollars(5000),
    balanceDate: day,
  });
  return aHistory(
    rows.filter((row) => row.date <= day),
    [anAccount('2026-01-01', day), ...(hasSavings ? [savings] : [])],
  );
}

function goalIn(history, id, start, target, targetDate, category = null) {
  const terms = {
    name: id,
    type: category ? 'reduce' : 'save',
    category,
    targetAmount: dollars(target),
    targetDate,
  };
  return startGoal({ id, createdAt: start }, terms, history, start);
}

const amounts = (goals, history) =>
  standingsOf(goals, history, history.asOf).map(({ amount }) => amount / 100);

describe('a save goal', () => {
  test('counts net flow into savings since it was set, and no opening balance', () => {
    const rows = [
      ...household,
      saved('2026-03-26', 900),
      saved('2026-04-26', 300),
      saved('2026-05-03', -50),
    ];
    const history = historyTo('2026-05-10', rows, true);
    const goal = goalIn(history, 'trip', '2026-04-01', 1200, '2026-10-01');
    expect(goal.method).toBe('savings');
    expect(amounts([goal], history)).toEqual([250]);
  });

  test('without savings, counts only completed pay cycles', () => {
    const at = (day) => {
      const history = historyTo(day, household);
      return amounts(
        [goalIn(history, 'trip', '2026-04-25', 6000, '2027-04-25')],
        history,
      )[0];
    };
    expect([
      at('2026-04-30'),
      at('2026-05-24'),
      at('2026-05-25'),
      at('2026-06-25'),
    ]).toEqual([0, 0, 600, 1200]);
  });

  const moved = (day, amount, category = 'transfer') =>
    aRow(day, amount, 'Elsewhere', {
      isTransfer: true,
      trait: category === 'transfer' ? 'savings' : null,
      category,
    });
  const heldOn = (day, rows) => {
    const history = historyTo(day, [...household, ...rows]);
    return amounts(
      [goalIn(history, 'trip', '2026-04-25', 6000, '2027-04-25')],
      history,
    )[0];
  };

  test('counts savings and investments on their day, and once', () => {
    const rows = [
      moved('2026-04-26', 300),
      moved('2026-04-28', 100, 'investing'),
    ];
    expect(
      ['2026-04-26', '2026-04-28', '2026-05-25'].map((day) =>
        heldOn(day, rows),
      ),
    ).toEqual([300, 400, 600]);
  });

  test('keeps what was put away through a dear month', () => {
    const car = aRow('2026-05-10', 5000, 'Garage', {
      excluded: true,
      excludedAs: 'oneOff',
    });
    expect(heldOn('2026-05-25', [moved('2026-04-26', 300), car])).toBe(300);
  });

  test('does not count what was left over again when it is moved', () => {
    expect(heldOn('2026-06-10', [moved('2026-06-10', 1200)])).toBe(1200);
  });

  test('stays reached when its money is spent, and dates its quarters', () => {
    const rows = [
      saved('2026-04-02', 300),
      saved('2026-05-02', 300),
      saved('2026-05-20', -600),
    ];
    const history = historyTo('2026-06-01', [...household, ...rows], true);
    const [standing] = standingsOf(
      [goalIn(history, 'trip', '2026-04-01', 600, '2026-10-01')],
      history,
      '2026-06-01',
    );
    expect(standing).toMatchObject({
      status: 'achieved',
      reachedOn: '2026-05-02',
    });
    expect(quartersOf(standing).map(({ on }) => on)).toEqual([
      '2026-04-02',
      '2026-04-02',
      '2026-05-02',
      '2026-05-02',
    ]);
  });

  test('never shows an arrival that contradicts its status', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(240), fc.integer({ min: -200, max: 1500 })), {
          maxLength: 12,
        }),
        (made) => {
          const rows = made.map(([day, amount]) =>
            saved(addDays('2026-01-01', day), amount),
          );
          const history = historyTo(
            '2026-09-01',
            [...household, ...rows],
            true,
          );
          const [{ status, arrival }] = standingsOf(
            [goalIn(history, 'trip', '2026-04-01', 6000, '2027-04-01')],
            history,
            '2026-09-01',
          );
          if (arrival)
            expect(arrival <= '2027-04-01').toBe(status === 'onPace');
        },
      ),
      SEEDED,
    );
  });

  test('set in mid-cycle gets its own days of that cycle', () => {
    const history = historyTo('2026-05-25', household);
    expect(
      amounts(
        [goalIn(history, 'trip', '2026-05-10', 6000, '2027-04-25')],
        history,
      ),
    ).toEqual([300]);
  });

  test('is judged at the latest payday, so it does not slip between two', () => {
    const history = historyTo('2026-06-24', household);
    const goal = goalIn(history, 'trip', '2026-04-25', 7000, '2027-04-25');
    const timelines = goalTimelines([goal], history);
    expect(goalDayOn(timelines.get('trip'), '2026-05-20').onPace).toBeNull();
    expect(goalDayOn(timelines.get('trip'), '2026-06-24')).toMatchObject({
      needed: dollars(575.34),
      onPace: true,
    });
    expect(countOnPace(timelines, '2026-06-24')).toBe(1);
  });

  test('does not fall behind between pay and the transfer that follows it', () => {
    const rows = months('2026-01', '2026-08', (month) =>
      saved(`${month}-28`, 310),
    );
    const history = historyTo('2026-10-10', [...household, ...rows], true);
    const [{ timeline }] = standingsOf(
      [goalIn(history, 'trip', '2026-04-01', 3600, '2027-04-01')],
      history,
      '2026-10-10',
    );
    expect(timeline.find(({ onPace }) => onPace === false).date).toBe(
      '2026-10-03',
    );
  });

  test('arrives at the recent rate', () => {
    const history = historyTo('2026-06-30', household);
    const [standing] = standingsOf(
      [goalIn(history, 'trip', '2026-04-25', 3000, '2026-12-31')],
      history,
      '2026-06-30',
    );
    // 600 a month from 24 June, with 1,800 to go.
    expect(standing.arrival).toBe('2026-09-24');
    expect(
      sumMoney(progressSources(standing, history).map(({ amount }) => amount)),
    ).toBe(standing.amount);
    const chart = goalChart(standing);
    expect(chart.find(({ date }) => date === '2026-06-30')).toMatchObject({
      amount: dollars(1200),
      projected: dollars(1200),
    });
    expect(chart.at(-1)).toMatchObject({
      date: '2026-12-31',
      needed: dollars(3000),
      amount: null,
    });
  });

  test('is not called behind when only the savings statements have stopped', () => {
    const savings = anAccount('2026-01-01', '2026-05-31', {
      id: 'savings',
      type: 'savings',
    });
    const rows = household.filter(({ date }) => date <= '2026-06-30');
    const history = aHistory(rows, [
      anAccount('2026-01-01', '2026-06-30'),
      savings,
    ]);
    const [{ status, timeline }] = standingsOf(
      [goalIn(history, 'trip', '2026-04-01', 1200, '2026-10-01')],
      history,
      '2026-06-30',
    );
    expect([status, timeline.at(-1).onPace]).toEqual(['stale', null]);
  });

  test('is stale, overdue or closed when it should be', () => {
    const history = historyTo('2026-06-30', household);
    const goal = goalIn(history, 'trip', '2026-04-25', 9000, '2026-08-01');
    const status = (one, today) => standingsOf([one], history, today)[0].status;
    expect(
      ['2026-07-10', '2026-07-11', '2026-08-02'].map((today) =>
        status(goal, today),
      ),
    ).toEqual(['behind', 'stale', 'overdue']);
    expect(status({ ...goal, closedOn: '2026-06-01' }, '2026-07-01')).toBe(
      'closed',
    );
    expect(status({ ...goal, currency: 'EUR' }, '2026-07-01')).toBe('resting');
  });
});

describe('several save goals', () => {
  test('split gains by daily need, stop at the target and share losses by holdings', () => {
    const at = (day, rows) => {
      const history = historyTo(day, [...household, ...rows], true);
      const goals = [
        goalIn(history, 'a', '2026-04-01', 300, '2026-12-01'),
        goalIn(history, 'b', '2026-04-01', 900, '2026-12-01'),
      ];
      return amounts(goals, history);
    };
    expect(at('2026-04-10', [saved('2026-04-02', 400)])).toEqual([100, 300]);
    expect(
      at('2026-04-10', [saved('2026-04-02', 400), saved('2026-04-05', -200)]),
    ).toEqual([50, 150]);
    expect(
      at('2026-04-10', [saved('2026-04-02', 1500), saved('2026-04-05', -200)]),
    ).toEqual([300, 900]);
  });

  test('measured in different ways still count a transfer once', () => {
    const history = historyTo(
      '2026-05-25',
      [...household, saved('2026-05-01', 200)],
      true,
    );
    const bySavings = goalIn(history, 'a', '2026-04-25', 5000, '2027-04-25');
    expect(
      amounts(
        [bySavings, { ...bySavings, id: 'b', method: 'leftOver' }],
        history,
      ),
    ).toEqual([100, 500]);
  });

  test('keep their past when another is raised, closed or reopened', () => {
    const history = historyTo(
      '2026-05-10',
      [...household, saved('2026-04-02', 600)],
      true,
    );
    const [a, b] = ['a', 'b'].map((id) =>
      goalIn(history, id, '2026-04-01', 1000, '2026-12-01'),
    );
    const raised = revise(b, { targetAmount: dollars(5500) }, '2026-05-10');
    expect(amounts([a, raised], history)).toEqual([300, 300]);
    const closed = revise(b, { closedOn: '2026-04-01' }, '2026-04-01');
    const reopened = revise(closed, { closedOn: null }, '2026-05-10');
    expect(amounts([a, reopened], history)).toEqual([600, 0]);
  });

  test('take up what was saved beyond them when they are raised', () => {
    const history = historyTo(
      '2026-05-10',
      [...household, saved('2026-04-02', 600)],
      true,
    );
    const goal = goalIn(history, 'a', '2026-04-01', 400, '2026-12-01');
    expect(
      amounts(
        [revise(goal, { targetAmount: dollars(900) }, '2026-05-12')],
        history,
      ),
    ).toEqual([600]);
  });

  test('never hold more than was saved, nor see the future', () => {
    const moves = fc.array(
      fc.tuple(fc.nat(90), fc.integer({ min: -300, max: 900 })),
      { maxLength: 12 },
    );
    const targets = fc.array(
      fc.tuple(
        fc.integer({ min: 50, max: 3000 }),
        fc.integer({ min: 120, max: 400 }),
      ),
      { minLength: 1, maxLength: 4 },
    );
    fc.assert(
      fc.property(moves, targets, (made, wanted) => {
        const rows = made.map(([day, amount]) =>
          saved(addDays('2026-04-01', day), amount),
        );
        const history = historyTo('2026-07-01', [...household, ...rows], true);
        const goals = wanted.map(([target, days], index) =>
          goalIn(
            history,
            `g${index}`,
            '2026-04-01',
            target,
            addDays('2026-04-01', days),
          ),
        );
        const held = standingsOf(goals, history, '2026-07-01').map(
          ({ amount }) => amount,
        );
        // A goal that was reached stays so when its money is taken out.
        const isReached = held.some(
          (amount, index) => amount === goals[index].targetAmount,
        );
        const counted = made.filter(([, amount]) => amount > 0 || !isReached);
        expect(sumMoney(held)).toBeLessThanOrEqual(
          dollars(counted.reduce((sum, [, amount]) => sum + amount, 0)),
        );
        held.forEach((amount, index) =>
          expect(amount).toBeLessThanOrEqual(goals[index].targetAmount),
        );
        const then = goalTimelines(goals, history.on('2026-05-15')).get('g0');
        expect(
          goalTimelines(goals, history).get('g0').slice(0, then.length),
        ).toEqual(then);
      }),
      SEEDED,
    );
  });

  test('put the one furthest behind on Home', () => {
    const history = historyTo('2026-06-30', household);
    const goals = [
      goalIn(history, 'new', '2026-06-28', 100, '2026-08-01'),
      goalIn(history, 'big', '2026-04-25', 20_000, '2027-04-25'),
    ];
    expect(mostInNeed(standingsOf(goals, history, '2026-06-30')).goal.id).toBe(
      'big',
    );
  });
});

describe('a reduce goal', () => {
  test('set after the data ends shows the last 30 known days, not its baseline', () => {
    const meals = [dining('2026-03-10', 900), dining('2026-05-01', 70)];
    const history = historyTo('2026-05-05', [...household, ...meals]);
    const goal = goalIn(
      history,
      'a',
      '2026-05-08',
      200,
      '2026-09-30',
      'dining',
    );
    expect(standingsOf([goal], history, '2026-05-08')).toMatchObject([
      { status: 'measuring', amount: dollars(70), progress: 0 },
    ]);
  });

  const before = [
    dining('2026-01-10', 400),
    dining('2026-02-10', 420),
    dining('2026-03-10', 440),
  ];
  const standing = (day, more) => {
    const history = historyTo(day, [...household, ...before, ...more]);
    return standingsOf(
      [goalIn(history, 'cook', '2026-04-01', 300, '2026-06-30', 'dining')],
      history,
      day,
    )[0];
  };

  test('freezes three months as its baseline and follows a straight line', () => {
    const halfway = standing('2026-05-16', [dining('2026-05-10', 360)]);
    expect(halfway).toMatchObject({
      goal: { baseline: dollars(420) },
      needed: dollars(360),
      status: 'onPace',
      progress: 0.5,
    });
    expect(standing('2026-05-16', [dining('2026-05-10', 360.01)]).status).toBe(
      'behind',
    );
  });

  test('is decided by the last full month', () => {
    expect(standing('2026-07-02', [dining('2026-06-10', 300)]).status).toBe(
      'achieved',
    );
    expect(standing('2026-07-02', [dining('2026-06-10', 301)]).status).toBe(
      'overdue',
    );
  });
});

describe('the form', () => {
  const draft = {
    name: 'Trip',
    type: 'save',
    category: null,
    targetAmount: dollars(100),
    targetDate: '2026-07-01',
  };
  const reduce = { type: 'reduce', category: 'dining' };

  test.each([
    [{}, 420, {}],
    [{ name: '  ' }, 420, { name: 'nameMissing' }],
    [{ targetAmount: 0 }, 420, { targetAmount: 'amountInvalid' }],
    [{ targetAmount: null }, 420, { targetAmount: 'amountInvalid' }],
    [{ targetDate: '2026-06-15' }, 420, { targetDate: 'dateNotFuture' }],
    [{ targetDate: '2026-02-30' }, 420, { targetDate: 'dateInvalid' }],
    [{ targetDate: '2099-01-01' }, 420, { targetDate: 'dateTooFar' }],
    [{ type: 'reduce' }, 420, { category: 'categoryMissing' }],
    [reduce, 0, { category: 'noBaseline' }],
    [reduce, 100, { targetAmount: 'amountNotBelowBaseline' }],
    [
      { ...reduce, targetDate: '2026-06-29' },
      420,
      { targetDate: 'dateBeforeMonthEnd' },
    ],
  ])('checks %j', (change, baseline, problems) => {
    expect(
      goalProblems({ ...draft, ...change }, dollars(baseline), '2026-06-15'),
    ).toEqual(problems);
  });

  test('says how a target compares with recent months', () => {
    const verdict = (remaining) =>
      savingRealism(
        {
          remaining: dollars(remaining),
          targetDate: '2027-06-15',
          committed: dollars(50),
        },
        {
          leftOver: [200, 250, 450].map(dollars),
          usual: dollars(230),
          cuts: dollars(20),
        },
        '2026-06-15',
      ).verdict;
    expect([2400, 4800, 4812].map(verdict)).toEqual([
      'realistic',
      'stretch',
      'beyond',
    ]);
    const cut = (target) =>
      reducingRealism(
        { target: dollars(target), baseline: dollars(420) },
        [300, 350, 420, 490].map(dollars),
      ).verdict;
    expect([350, 300, 299].map(cut)).toEqual([
      'realistic',
      'stretch',
      'beyond',
    ]);
  });

  test('never prefills a target that it would then warn about', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 20, max: 900 }), {
          minLength: 6,
          maxLength: 6,
        }),
        (spent) => {
          const rows = spent.map((amount, index) =>
            dining(`2026-0${index + 1}-10`, amount),
          );
          const [usual] = goalOutlook(
            historyTo('2026-07-05', [...household, ...rows]),
            [],
            '2026-07-05',
          ).categories;
          expect(usual.suggestedTarget).toBeLessThanOrEqual(
            usual.baseline * 0.9,
          );
          expect(
            reducingRealism(
              { target: usual.suggestedTarget, baseline: usual.baseline },
              usual.months,
            ).verdict,
          ).not.toBe('beyond');
        },
      ),
      SEEDED,
    );
  });

  test('keeps the terms that each earlier day had', () => {
    const history = historyTo('2026-05-01', household);
    const goal = goalIn(history, 'trip', '2026-04-01', 900, '2026-12-01');
    const lowered = revise(goal, { targetAmount: dollars(10) }, '2026-05-01');
    const again = revise(lowered, { targetAmount: dollars(20) }, '2026-05-01');
    expect(
      ['2026-04-30', '2026-05-01'].map(
        (day) => termsOn(again, day).targetAmount,
      ),
    ).toEqual([dollars(900), dollars(20)]);
  });
});

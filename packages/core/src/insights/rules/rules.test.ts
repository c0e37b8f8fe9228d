import { describe, expect, test } from 'vitest';
import { aRow, dollars } from '../../testing';
import { findCandidates } from '../candidates';
import { topLevers } from '../levers';
import {
  bought,
  every,
  historyThrough,
  monthly,
  PAY,
  RENT,
  saved,
  SAVING,
  settingOn,
} from '../testing/household';

const USUAL = [...PAY, ...RENT, ...SAVING];
/** 300 a month is just enough for it. */
const LISBON = { target: 3000 };
const BEHIND = { target: 4800 };

function found(rule, day, rows, wishes = [LISBON], checking = {}) {
  return findCandidates(settingOn(historyThrough(day, rows, checking), wishes))
    .map(({ finding }) => finding)
    .filter(({ facts }) => facts.rule === rule);
}

function only(...args) {
  const findings = found(...args);
  expect(findings).toHaveLength(1);
  return findings[0];
}

/** One dining total for each month from January, as five weekly purchases. */
const diningMonths = (totals, category = 'dining') =>
  totals.flatMap((total, index) =>
    every(6, 5, `2026-0${index + 1}-27`, (day) =>
      bought(day, total / 5, category),
    ),
  );

describe('reality check', () => {
  const on = (target, day = '2026-07-01') => [
    'realityCheck',
    day,
    USUAL,
    [{ target, start: '2026-07-01', end: '2027-07-01' }],
  ];

  test('offers the date that usual months would meet', () => {
    expect(only(...on(18_000))).toMatchObject({
      facts: {
        needed: dollars(1500),
        usual: dollars(1000),
        best: dollars(1000),
        months: 6,
      },
      action: { type: 'retarget', targetDate: '2027-12-31' },
    });
  });

  test('is silent when the best month would do, and once the goal is no longer new', () => {
    expect(found(...on(12_000))).toEqual([]);
    expect(found(...on(18_000, '2026-07-15'))).toEqual([]);
  });

  test('offers a reduce goal the lowest month', () => {
    const rows = [...USUAL, ...diningMonths([400, 300, 400, 400, 400, 400])];
    const wish = (target) => [
      { target, category: 'dining', start: '2026-07-01' },
    ];
    expect(only('realityCheck', '2026-07-01', rows, wish(200)).action).toEqual({
      type: 'retarget',
      targetAmount: dollars(300),
    });
    expect(found('realityCheck', '2026-07-01', rows, wish(300))).toEqual([]);
  });
});

describe('slipping', () => {
  test('gives the gap and the weekly need, and adopts the best lever', () => {
    const rows = [
      ...USUAL,
      ...diningMonths([300, 310, 420, 420, 420, 420, 420]),
    ];
    expect(only('slipping', '2026-07-10', rows, [BEHIND])).toMatchObject({
      facts: {
        amount: dollars(900),
        gap: dollars(217.81),
        weeklyNeed: dollars(103.02),
        plannedWeekly: dollars(92.05),
      },
      action: { type: 'habit', limit: dollars(71) },
    });
  });

  test('waits for the seventh day behind', () => {
    const rows = [...USUAL, saved('2026-07-04', -500)];
    expect(found('slipping', '2026-07-09', rows)).toEqual([]);
    expect(found('slipping', '2026-07-10', rows)).toHaveLength(1);
  });

  test('is silent while the weekly need has barely risen', () => {
    const on = (target) => found('slipping', '2026-07-03', USUAL, [{ target }]);
    expect(on(3980)).toEqual([]);
    expect(on(4600)).toMatchObject([
      { facts: { laterWeekly: dollars(69.23) }, action: { type: 'retarget' } },
    ]);
  });

  test('offers no date years off on a young goal’s first transfers', () => {
    const rows = [...PAY, ...RENT, ...monthly('26', (day) => saved(day, 100))];
    const weekly = (day) => only('slipping', day, rows).facts.laterWeekly;
    expect(weekly('2026-06-05')).toBe(dollars(57.53));
    expect(weekly('2026-07-05')).toBe(dollars(23.08));
  });

  test('asks no absurd weekly sum of a goal that is out of reach', () => {
    const { facts, action } = only('slipping', '2027-03-10', USUAL, [
      { target: 12_000 },
    ]);
    expect(facts.weeklyNeed).toBeNull();
    expect(action.type).toBe('retarget');
  });

  test('tells a reduce goal the weekly cut, unless one purchase did it', () => {
    const wish = [{ target: 300, category: 'dining', end: '2026-12-31' }];
    const steady = only(
      'slipping',
      '2026-06-28',
      [...USUAL, ...diningMonths([400, 400, 400, 400, 400, 500])],
      wish,
    );
    expect(steady.facts).toMatchObject({
      amount: dollars(500),
      gap: dollars(132.12),
      weeklyCut: dollars(30.83),
    });
    const party = [
      ...USUAL,
      ...diningMonths([400, 400, 400, 300, 300, 300]),
      bought('2026-06-15', 400),
    ];
    expect(found('slipping', '2026-06-28', party, wish)).toEqual([]);
  });
});

describe('ahead', () => {
  test('gives the days early and a cautious new date', () => {
    const { facts, action } = only('ahead', '2026-07-20', USUAL, [
      { target: 2400 },
    ]);
    expect(facts).toMatchObject({
      amount: dollars(900),
      arrival: '2026-12-19',
      daysEarly: 103,
    });
    expect(action).toEqual({ type: 'retarget', targetDate: '2027-01-21' });
  });

  test('is silent when the arrival is under two weeks early', () => {
    expect(found('ahead', '2026-07-20', USUAL, [{ target: 3350 }])).toEqual([]);
  });
});

describe('best lever', () => {
  const rows = (now, category) => [
    ...USUAL,
    ...diningMonths([300, 320, now, now, now, now], category),
  ];

  test('names the second-lowest month and the days gained', () => {
    const { facts, evidence } = only('bestLever', '2026-07-05', rows(400), [
      BEHIND,
    ]);
    expect(facts).toMatchObject({
      now: { month: '2026-06', amount: dollars(400) },
      managed: { month: '2026-02', amount: dollars(320) },
      effect: { amount: dollars(80), days: 83 },
    });
    expect(evidence).toHaveLength(10);
  });

  test('is silent under 25%, on pace, and for anything but flexible spending', () => {
    expect(found('bestLever', '2026-07-05', rows(399), [BEHIND])).toEqual([]);
    expect(found('bestLever', '2026-07-05', rows(400), [LISBON])).toEqual([]);
    for (const category of ['housing', 'debt', 'taxes', 'health', 'other']) {
      expect(
        found('bestLever', '2026-07-05', rows(400, category), [BEHIND]),
      ).toEqual([]);
    }
  });

  test('gives money and no days when nothing is being saved', () => {
    const unsaved = rows(400).filter((row) => !SAVING.includes(row));
    expect(only('bestLever', '2026-07-05', unsaved).facts.effect).toEqual({
      amount: dollars(80),
      days: null,
    });
  });

  test('leaves a category to its reduce goal', () => {
    const setting = settingOn(historyThrough('2026-07-05', rows(400)), [
      BEHIND,
      { target: 300, category: 'dining' },
    ]);
    const levers = setting.standings.map(
      (standing) => topLevers({ ...setting, standing }).length,
    );
    expect(levers).toEqual([0, 1]);
  });

  test('caps no merchant below the price of one visit', () => {
    const meals = ['Taqueria', 'Noodle Bar'].flatMap((name) =>
      every(14, 13, '2026-06-30', (day) => bought(day, 100, 'dining', name)),
    );
    const setting = settingOn(
      historyThrough('2026-07-01', [...USUAL, ...meals]),
      [{ target: 200, category: 'dining' }],
    );
    const levers = topLevers({ ...setting, standing: setting.standings[0] });
    expect(levers).toMatchObject([{ subject: { merchant: null } }]);
  });
});

/** Six visits of 12 in each of the three blocks before the four weeks to 30 June. */
const BASELINE = ['2026-04-07', '2026-05-05', '2026-06-02'].flatMap((last) =>
  every(4, 6, last, (day) => bought(day, 12)),
);

test('a later date is one that the real saving meets, however far off', () => {
  const wishes = [{ target: 20_000 }];
  const { action } = only('slipping', '2026-06-30', USUAL, wishes);
  const setting = settingOn(historyThrough('2026-06-30', USUAL), wishes);
  expect(action.targetDate).toBe(setting.standings[0].arrival);
  expect(action.targetDate > '2031').toBe(true);
});

describe('more visits', () => {
  const rows = (visits, amount = 12) => [
    ...USUAL,
    ...BASELINE,
    ...every(2, visits, '2026-06-30', (day) => bought(day, amount)),
  ];

  test('prices the extra visits and caps the week', () => {
    expect(only('moreVisits', '2026-06-30', rows(11))).toMatchObject({
      facts: {
        subject: { merchant: { name: 'Copper Kettle' } },
        visits: 11,
        usualVisits: 6,
        effect: { amount: dollars(65.18), days: 39 },
      },
      action: { type: 'habit', limitType: 'count', limit: 2 },
    });
  });

  test('is silent for two more visits, and for more visits that cost no more', () => {
    expect(found('moreVisits', '2026-06-30', rows(8, 30))).toEqual([]);
    expect(found('moreVisits', '2026-06-30', rows(11, 7))).toEqual([]);
  });

  test('is silent when the member only changed shop', () => {
    const given = every(7, 12, '2026-06-02', (day) =>
      bought(day, 15, 'dining', 'Juniper Grill'),
    );
    expect(found('moreVisits', '2026-06-30', [...rows(11), ...given])).toEqual(
      [],
    );
  });
});

describe('bigger tickets', () => {
  const before = BASELINE.map((row) => ({ ...row, amount: dollars(30) }));
  const rows = (amount, visits = 6) => [
    ...USUAL,
    ...before,
    ...every(3, visits, '2026-06-30', (day) => bought(day, amount)),
  ];

  test('compares the median purchase and caps the week', () => {
    expect(only('biggerTickets', '2026-06-30', rows(36))).toMatchObject({
      facts: {
        before: dollars(30),
        after: dollars(36),
        visits: 6,
        effect: { amount: dollars(39.11) },
      },
      action: { limitType: 'amount', limit: dollars(45) },
    });
  });

  test('is silent under 20%, and when the count moved too', () => {
    expect(found('biggerTickets', '2026-06-30', rows(35.99))).toEqual([]);
    expect(found('biggerTickets', '2026-06-30', rows(36, 8))).toEqual([]);
  });
});

describe('costly day', () => {
  const others = ['2026-06-23', '2026-06-24', '2026-06-27'].flatMap((last) =>
    every(7, 8, last, (day) => bought(day, 10)),
  );
  const fridays = (count) => [
    ...USUAL,
    ...others,
    ...every(7, count, '2026-06-26', (day) => bought(day, 40)),
  ];

  test('prices skipping half of those days', () => {
    expect(only('costlyDay', '2026-06-28', fridays(6))).toMatchObject({
      facts: {
        weekday: 4,
        spent: dollars(240),
        percent: 50,
        weeks: 6,
        effect: { amount: dollars(65.18) },
      },
      action: { limitType: 'count', limit: 3 },
    });
  });

  test('is silent for five weeks of eight', () => {
    expect(found('costlyDay', '2026-06-28', fridays(5))).toEqual([]);
  });

  test('does not blame Monday when the bank dates weekends on it', () => {
    const weekdays = [
      ...PAY,
      ...SAVING,
      ...every(7, 25, '2026-06-22', (day) => bought(day, 40)),
    ];
    expect(found('costlyDay', '2026-06-28', weekdays)).toEqual([]);
  });
});

describe('payday surge', () => {
  const daily = every(1, 180, '2026-06-30', (day) => bought(day, 10));
  const rows = (june) => [
    ...USUAL,
    ...daily,
    bought('2026-04-26', 60),
    bought('2026-05-26', 60),
    bought('2026-06-26', june),
  ];

  test('prices the three days after each payday', () => {
    expect(only('paydaySurge', '2026-06-30', rows(60))).toMatchObject({
      facts: {
        daily: dollars(30),
        usualDaily: dollars(10),
        effect: { amount: dollars(58.87) },
      },
      action: { purpose: 'payday', due: '2026-07-25' },
    });
  });

  test('is silent when one of the three was ordinary', () => {
    expect(found('paydaySurge', '2026-06-30', rows(14))).toEqual([]);
  });

  test('does not blame payday for what every weekend costs', () => {
    const pay = every(14, 12, '2026-06-26', (day) => aRow(day, -1500, 'Acme'));
    const saturdays = (gap) =>
      found('paydaySurge', '2026-06-30', [
        ...pay,
        ...daily,
        ...every(gap, 12, '2026-06-27', (day) => bought(day, 90)),
      ]);
    expect(saturdays(14)).toHaveLength(1);
    expect(saturdays(7)).toEqual([]);
  });
});

describe('room to save', () => {
  test('offers half of the smallest surplus', () => {
    expect(
      only('roomToSave', '2026-06-25', [...USUAL, bought('2026-05-10', 200)]),
    ).toMatchObject({
      facts: {
        smallestSurplus: dollars(500),
        effect: { amount: dollars(250), days: 26 },
      },
      action: { purpose: 'transfer', amount: dollars(250) },
    });
  });

  test('judges fortnightly pay by four weeks, so that rent is in each', () => {
    const pay = every(14, 12, '2026-06-26', (day) =>
      aRow(day, -1400, 'Acme Payroll'),
    );
    expect(
      only('roomToSave', '2026-06-26', [...pay, ...RENT]).facts.smallestSurplus,
    ).toBe(dollars(800));
  });

  test('leaves enough for the bills', () => {
    const balance = {
      currentBalance: dollars(2400),
      balanceDate: '2026-06-25',
    };
    expect(
      only('roomToSave', '2026-06-25', USUAL, [LISBON], balance).action.amount,
    ).toBe(dollars(100));
  });

  test('is silent after a cycle with nothing left, and before pay arrives', () => {
    expect(
      found('roomToSave', '2026-06-25', [...USUAL, bought('2026-05-10', 700)]),
    ).toEqual([]);
    expect(found('roomToSave', '2026-06-24', USUAL)).toEqual([]);
  });
});

describe('missed contribution', () => {
  const rows = [
    ...PAY,
    ...RENT,
    ...SAVING.filter(({ date }) => date < '2026-06-01'),
  ];

  test('fires on the fifth day with the days lost', () => {
    expect(only('missedContribution', '2026-07-01', rows).facts).toMatchObject({
      expectedOn: '2026-06-26',
      effect: { amount: dollars(300), days: 46 },
    });
  });

  test('is silent on the fourth, and when the money came another way', () => {
    expect(found('missedContribution', '2026-06-30', rows)).toEqual([]);
    const byHand = { ...saved('2026-06-20'), merchantKey: 'mobile transfer' };
    expect(
      found('missedContribution', '2026-07-01', [...rows, byHand]),
    ).toEqual([]);
  });
});

describe('price rise', () => {
  const rows = (price, category = 'utilities') => [
    ...USUAL,
    ...monthly('08', (day) =>
      bought(day, day < '2026-06' ? 60 : price, category, 'Fibre'),
    ),
  ];

  test('adds up the cost by the deadline', () => {
    expect(only('priceRise', '2026-06-10', rows(63))).toMatchObject({
      facts: {
        before: dollars(60),
        after: dollars(63),
        costByDeadline: dollars(30),
      },
      action: { purpose: 'review', merchantName: 'Fibre' },
    });
  });

  test('is silent under 5%, and about rent, debt, tax and medicine', () => {
    expect(found('priceRise', '2026-06-10', rows(62.99))).toEqual([]);
    for (const category of ['housing', 'debt', 'taxes', 'health']) {
      expect(found('priceRise', '2026-06-10', rows(66, category))).toEqual([]);
    }
  });
});

describe('freed money', () => {
  const rows = [
    ...USUAL,
    ...monthly(
      '08',
      (day) => bought(day, 15, 'subscriptions', 'Flicks'),
      '2026-04',
    ),
  ];

  test('fires after the second missed charge', () => {
    expect(only('freedMoney', '2026-06-12', rows)).toMatchObject({
      facts: {
        lastCharged: '2026-04-08',
        effect: { amount: dollars(15), days: 12 },
      },
      action: { purpose: 'transfer', amount: dollars(15) },
    });
  });

  test('is silent after one, and when another service took its place', () => {
    expect(found('freedMoney', '2026-06-07', rows)).toEqual([]);
    expect(
      found('freedMoney', '2026-06-12', [
        ...rows,
        bought('2026-05-01', 12, 'subscriptions', 'Reels'),
      ]),
    ).toEqual([]);
  });
});

describe('windfall', () => {
  const deposit = (amount, more) => [
    ...USUAL,
    aRow('2026-06-10', -amount, 'Tax Office', more),
  ];
  const big = [{ target: 6000, end: '2028-04-01' }];

  test('offers half of it', () => {
    expect(
      only('windfall', '2026-06-11', deposit(4500), big).facts,
    ).toMatchObject({
      deposit: dollars(4500),
      excess: dollars(4500),
      effect: { amount: dollars(2200), days: 225 },
    });
  });

  test('counts only what a bonus adds to usual pay', () => {
    const rows = USUAL.map((row) =>
      row.date === '2026-06-25' ? { ...row, amount: dollars(-5000) } : row,
    );
    expect(only('windfall', '2026-06-25', rows, big).facts).toMatchObject({
      excess: dollars(2000),
      effect: { amount: dollars(1000) },
    });
  });

  test('is silent under 1.5 times pay, for refunds and loans, and once it has been spent', () => {
    const spent = [
      ...deposit(4500),
      bought('2026-06-11', 4000, 'other', 'Builder'),
    ];
    for (const rows of [
      deposit(4499),
      deposit(4500, { category: 'refund' }),
      deposit(4500, { trait: 'loan' }),
      spent,
    ]) {
      expect(found('windfall', '2026-06-11', rows, big)).toEqual([]);
    }
  });
});

describe('reduce runway', () => {
  const rows = (spent, category = 'dining') => [
    ...USUAL,
    ...diningMonths([400, 400, 400], category),
    bought('2026-04-09', spent, category),
  ];
  const wish = (category = 'dining') => [{ target: 300, category }];

  test('gives what is left for each week', () => {
    expect(only('reduceRunway', '2026-04-16', rows(240), wish())).toMatchObject(
      {
        facts: { spent: dollars(240), daysLeft: 14, leftPerWeek: dollars(30) },
        action: { type: 'habit', limit: dollars(69) },
      },
    );
  });

  test('is silent under 80%, after the 20th, and about medicine', () => {
    expect(found('reduceRunway', '2026-04-16', rows(239.99), wish())).toEqual(
      [],
    );
    expect(found('reduceRunway', '2026-04-21', rows(240), wish())).toEqual([]);
    expect(
      found('reduceRunway', '2026-04-16', rows(240, 'health'), wish('health')),
    ).toEqual([]);
  });
});

describe('substitution', () => {
  const weekly = (category, before, now) =>
    every(7, 25, '2026-06-30', (day) =>
      bought(day, day > '2026-06-02' ? now : before, category, category),
    );
  const rows = (coffee) => [
    ...USUAL,
    ...weekly('dining', 100, 60),
    ...weekly('coffee', 20, coffee),
  ];
  const wish = [{ target: 300, category: 'dining', start: '2026-06-01' }];

  test('gives the drop and what took it up', () => {
    expect(only('substitution', '2026-06-30', rows(45), wish)).toMatchObject({
      facts: {
        drop: dollars(158.9),
        rise: dollars(100),
        subject: { category: 'coffee' },
      },
      action: { type: 'habit', limit: dollars(20) },
    });
  });

  test('is silent when under half was taken up', () => {
    expect(found('substitution', '2026-06-30', rows(39), wish)).toEqual([]);
  });

  test('is silent about a rise that dwarfs the drop, and names no trifling net', () => {
    expect(found('substitution', '2026-06-30', rows(140), wish)).toEqual([]);
    const net = (coffee) =>
      only('substitution', '2026-06-30', rows(coffee), wish).facts.net;
    expect([net(45), net(59)]).toEqual([dollars(58.9), null]);
  });
});

describe('reached', () => {
  test('marks a completed save goal, and not a day sooner', () => {
    expect(
      only('reached', '2026-06-26', USUAL, [{ target: 900 }]).facts,
    ).toMatchObject({ target: dollars(900), daysEarly: 279 });
    expect(found('reached', '2026-06-25', USUAL, [{ target: 900 }])).toEqual(
      [],
    );
  });

  test('marks a month within a reduce target', () => {
    const on = (april) =>
      found(
        'reached',
        '2026-05-02',
        [...USUAL, ...diningMonths([400, 400, 400, april])],
        [{ target: 300, category: 'dining' }],
      );
    expect(on(300)[0].facts).toMatchObject({
      month: '2026-04',
      amount: dollars(300),
      baseline: dollars(400),
    });
    expect(on(305)).toEqual([]);
  });
});

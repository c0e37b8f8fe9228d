import { describe, expect, test } from 'vitest';
import { aRow, dollars } from '../../testing';
import { QUIET_WORTH } from '../finding';
import {
  bought,
  every,
  monthly,
  PAY,
  RENT,
  saved,
  SAVING,
  sceneOf,
} from '../testing/household';
import { RULES } from '.';

const USUAL = [...PAY, ...RENT, ...SAVING];
const LISBON = [{ target: 3600 }];
const find = (rule, day, rows, wishes = []) =>
  RULES[rule].find(sceneOf(day, rows, wishes));
const facts = (...args) => find(...args).map((finding) => finding.facts);
const paid = (amountOn, payer = 'Acme Payroll') =>
  monthly('25', (day) =>
    amountOn(day) ? aRow(day, -amountOn(day), payer) : [],
  );
const bill = (merchant, category, amountOn, dayOfMonth = '05') =>
  monthly(dayOfMonth, (day) =>
    amountOn(day) ? bought(day, amountOn(day), category, merchant) : [],
  );

describe('pay', () => {
  const rest = [...RENT, ...SAVING];

  test('that rose is told at its second payment, with half offered to the goal', () => {
    const rows = [...rest, ...paid((day) => (day < '2026-06' ? 3000 : 3210))];
    expect(facts('payChange', '2026-06-26', rows, LISBON)).toEqual([]);
    expect(find('payChange', '2026-07-26', rows, LISBON)).toMatchObject([
      {
        facts: { change: 'rose', since: '2026-06-25', after: dollars(3210) },
        effects: [{ goalName: 'Lisbon', days: 61 }],
        action: { steps: [{ kind: 'transfer', monthly: dollars(100) }] },
      },
    ]);
  });

  test('is not changed by one bonus', () => {
    const rows = [
      ...rest,
      ...paid((day) => (day === '2026-06-25' ? 3900 : 3000)),
    ];
    for (const day of ['2026-06-26', '2026-07-26', '2026-08-26'])
      expect(facts('payChange', day, rows)).toEqual([]);
  });

  const untilMay = paid((day) => (day < '2026-06' ? 3000 : 0));

  test('that stopped is told ten days late', () => {
    expect(facts('payChange', '2026-07-04', [...rest, ...untilMay])).toEqual(
      [],
    );
    expect(
      facts('payChange', '2026-07-05', [...rest, ...untilMay]),
    ).toMatchObject([{ change: 'stopped', since: '2026-06-25' }]);
  });

  test.each([
    [
      'Globex',
      [
        {
          change: 'newPayer',
          payer: 'Globex',
          before: dollars(3000),
          after: dollars(3400),
        },
      ],
    ],
    ['Acme Ltd', []],
  ])('from %s after Acme Payroll', (payer, told) => {
    const rows = [
      ...rest,
      ...untilMay,
      ...paid((day) => (day < '2026-06' ? 0 : 3400), payer),
    ];
    expect(facts('payChange', '2026-07-05', rows)).toEqual([]);
    expect(facts('payChange', '2026-07-26', rows)).toMatchObject(told);
  });
});

describe('a bill', () => {
  test('rose only when it has charged the new price twice', () => {
    const rows = [
      ...USUAL,
      ...bill('Fibre', 'utilities', (day) => (day < '2026-06' ? 60 : 66)),
    ];
    expect(facts('billChange', '2026-06-10', rows)).toEqual([]);
    expect(facts('billChange', '2026-07-10', rows)).toMatchObject([
      { change: 'rose', before: dollars(60), after: dollars(66) },
    ]);
  });

  test('did not rise through an extra purchase', () => {
    const rows = [
      ...USUAL,
      ...bill('Audio', 'subscriptions', () => 7.99, '10'),
      bought('2026-06-05', 18, 'subscriptions', 'Audio'),
    ];
    for (const day of ['2026-06-06', '2026-06-11', '2026-07-11'])
      expect(facts('billChange', day, rows)).toEqual([]);
  });

  test('that takes over from another is one piece of news, and no saving', () => {
    const rows = [
      ...PAY,
      ...bill('Lender', 'housing', (day) => (day < '2026-06' ? 900 : 0)),
      ...bill('Lettings', 'housing', (day) => (day < '2026-06' ? 0 : 1100)),
    ];
    const told = [
      '2026-06-20',
      '2026-07-06',
      '2026-07-20',
      '2026-08-06',
    ].flatMap((day) => facts('billChange', day, rows));
    expect(
      new Set(told.map(({ change, replaces }) => `${change} ${replaces}`)),
    ).toEqual(new Set(['began Lender']));
  });

  test('that was being replaced a year ago is not counted twice', () => {
    const rows = [
      ...PAY,
      ...['Water', 'Power', 'Fibre'].flatMap((name) =>
        bill(name, 'utilities', () => 40),
      ),
      ...bill('Lender', 'housing', (day) => (day < '2026-06' ? 900 : 0)),
      ...bill('Lettings', 'housing', (day) => (day < '2026-06' ? 0 : 1100)),
    ];
    for (const day of ['2027-05-20', '2027-06-06'])
      expect(facts('billsYear', day, rows)).toEqual([]);
    expect(facts('billsYear', '2027-04-20', rows)).toMatchObject([
      { before: dollars(1020), after: dollars(1220) },
    ]);
  });

  test('that ended is offered to the goal', () => {
    const rows = [
      ...USUAL,
      ...bill('Flicks', 'subscriptions', (day) => (day < '2026-06' ? 25 : 0)),
    ];
    expect(find('billChange', '2026-07-16', rows, LISBON)).toMatchObject([
      {
        facts: { change: 'ended', since: '2026-05-05' },
        action: { steps: [{ monthly: dollars(25) }] },
      },
    ]);
  });
});

describe('a trend', () => {
  const weekly = (category, merchant, amountOn) =>
    every(7, 26, '2026-06-28', (day) =>
      bought(day, amountOn(day), category, merchant),
    );
  const jitter = (day) => Number(day.slice(-2)) % 9;

  test('must survive without its two largest purchases', () => {
    const usual = [
      ...USUAL,
      ...weekly('shopping', 'Bazaar', (day) => 30 + jitter(day)),
    ];
    const carpet = [
      bought('2026-06-12', 600, 'shopping', 'Carpets'),
      bought('2026-06-19', 300, 'shopping', 'Blinds'),
    ];
    const little = every(3, 9, '2026-06-27', (day) =>
      bought(day, 30, 'shopping', 'Bazaar'),
    );
    expect(facts('categoryRise', '2026-06-28', [...usual, ...carpet])).toEqual(
      [],
    );
    expect(
      facts('categoryRise', '2026-06-28', [...usual, ...little]),
    ).toMatchObject([
      { range: { from: '2026-05-30', to: '2026-06-28' }, purchases: 14 },
    ]);
  });

  test('in groceries is not held against someone who eats out less', () => {
    const rows = [
      ...USUAL,
      ...weekly(
        'dining',
        'Grill',
        (day) => (day < '2026-05-30' ? 80 : 10) + jitter(day),
      ),
      ...weekly('groceries', 'Market', (day) => 50 + jitter(day)),
      ...every(3, 9, '2026-06-27', (day) =>
        bought(day, 30, 'groceries', 'Market'),
      ),
    ];
    for (const rule of ['categoryRise', 'weeklyWatch'])
      expect(facts(rule, '2026-06-28', rows)).toEqual([]);
    expect(
      facts('weeklyMove', '2026-06-28', rows).map(
        ({ step }) => step.subject.category,
      ),
    ).toEqual(['dining']);
  });

  test('down is no win when the money went elsewhere, or a bill has yet to charge', () => {
    const dining = weekly(
      'dining',
      'Grill',
      (day) => (day < '2026-05-30' ? 80 : 20) + jitter(day),
    );
    const coffee = weekly(
      'coffee',
      'Kettle',
      (day) => (day < '2026-05-30' ? 10 : 70) + jitter(day),
    );
    const late = bill(
      'Flicks',
      'subscriptions',
      (day) => (day < '2026-06' ? 60 : 0),
      '28',
    );
    expect(
      facts('weeklyWin', '2026-06-28', [...USUAL, ...dining, ...late]),
    ).toMatchObject([{ subject: { category: 'dining' } }]);
    expect(
      facts('weeklyWin', '2026-06-28', [...USUAL, ...dining, ...coffee]),
    ).toEqual([]);
  });

  test('of three whole months is a new normal', () => {
    const rows = [
      ...USUAL,
      ...weekly(
        'dining',
        'Grill',
        (day) => (day < '2026-04' ? 30 : 70) + jitter(day),
      ),
    ];
    expect(facts('newNormal', '2026-07-02', rows)).toMatchObject([
      { range: { from: '2026-04-01', to: '2026-06-30' } },
    ]);
  });
});

describe('an unusual charge', () => {
  test.each([
    ['other', 1],
    ['housing', 0],
    ['taxes', 0],
    ['travel', 0],
  ])('at a new merchant in %s', (category, cards) => {
    const rows = [...USUAL, bought('2026-06-10', 400, category, 'Newcomer')];
    expect(facts('unusualCharge', '2026-06-10', rows)).toHaveLength(cards);
  });
});

test('a trip is added up once it is over, and explains its charges', () => {
  const rows = [
    ...USUAL,
    bought('2026-06-08', 40, 'travel', 'Airport Bus'),
    bought('2026-06-09', 150, 'other', 'Taberna'),
    bought('2026-06-11', 300, 'travel', 'Hotel Sol'),
  ];
  expect(facts('trip', '2026-06-12', rows)).toEqual([]);
  expect(facts('unusualCharge', '2026-06-12', rows)).toEqual([]);
  expect(facts('trip', '2026-06-16', rows)).toMatchObject([
    { spent: dollars(490), largest: { name: 'Hotel Sol' } },
  ]);
});

describe('a reduce goal', () => {
  const before = every(10, 9, '2026-03-28', (day) => bought(day, 140));
  const goal = [{ target: 300, category: 'dining' }];

  test('offers a cap that matches what is left of the month', () => {
    const rows = [...USUAL, ...before, bought('2026-04-03', 267)];
    expect(find('reduceRunway', '2026-04-08', rows, goal)).toMatchObject([
      {
        action: {
          steps: [{ habit: { limit: dollars(10) }, until: '2026-04-30' }],
        },
      },
    ]);
  });

  test('tells a month that differs from the last, and a second miss only in a quiet week', () => {
    const rows = [
      ...USUAL,
      ...before,
      bought('2026-04-10', 450),
      bought('2026-05-10', 440),
      bought('2026-06-10', 200),
    ];
    const told = ['2026-05-02', '2026-06-02', '2026-07-02'].flatMap((day) =>
      find('monthResult', day, rows, goal),
    );
    expect(told.map(({ worth }) => worth > QUIET_WORTH)).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('is quiet long after its date', () => {
    const scene = sceneOf(
      '2027-06-02',
      [...USUAL, ...before],
      [{ ...goal[0], end: '2026-05-31' }],
    );
    expect(
      Object.values(RULES)
        .flatMap((rule) => rule.find(scene))
        .filter((finding) => finding.goal),
    ).toEqual([]);
  });
});

describe('a save goal', () => {
  const untilMay = [
    ...PAY,
    ...RENT,
    ...SAVING.filter(({ date }) => date < '2026-06'),
  ];

  test('hears of a missed transfer on the fifth day, unless another took its place', () => {
    expect(facts('missedContribution', '2026-06-30', untilMay, LISBON)).toEqual(
      [],
    );
    expect(
      facts('missedContribution', '2026-07-01', untilMay, LISBON),
    ).toMatchObject([{ due: '2026-06-26' }]);
    expect(
      facts(
        'missedContribution',
        '2026-07-01',
        [...untilMay, saved('2026-06-27', 250)],
        LISBON,
      ),
    ).toEqual([]);
  });

  test('is called behind only when it is most of a month short', () => {
    expect(facts('slipping', '2026-07-05', untilMay, LISBON)).toMatchObject([
      { amount: dollars(600) },
    ]);
    expect(
      facts(
        'slipping',
        '2026-07-05',
        [...untilMay, saved('2026-06-27', 150)],
        LISBON,
      ),
    ).toEqual([]);
  });

  test('is offered half of a windfall that is still there', () => {
    const rows = [...USUAL, aRow('2026-06-10', -5000, 'Estate')];
    expect(facts('windfall', '2026-06-11', rows, LISBON)).toMatchObject([
      { toSave: dollars(2500) },
    ]);
    expect(
      facts(
        'windfall',
        '2026-06-12',
        [...rows, bought('2026-06-12', 4000)],
        LISBON,
      ),
    ).toEqual([]);
  });
});

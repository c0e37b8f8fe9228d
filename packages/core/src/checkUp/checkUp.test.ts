import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ANSWERS,
  editsFor,
  likelyAnswers,
  questionsOf,
  stakeOf,
  undoOf,
  usualMonthOf,
  withEdit,
  type Answer,
  type Asking,
  type Ledger,
} from '.';
import { eachMonth } from '../calendar';
import { aLedger, upload, type Line } from '../intake/testing/statements';
import { buildHistory, flowsOf, isUnlinkedSaving } from '../ledger';
import { dollars, SEEDED } from '../testing';

const AS_OF = '2026-07-15';
const TRANSFER = { bankType: 'FPO' };

const monthly = (
  day: string,
  text: string,
  amount: number,
  more = {},
): Line[] =>
  eachMonth('2026-01', '2026-07').map((month) => [
    `${month}-${day}`,
    text,
    amount,
    more,
  ]);

/** 2,000 a month, of which 1,000 is spent by the 15th. */
const ORDINARY = [
  ...monthly('01', 'HARBOUR WORKS PAYROLL', -3000),
  ...['02', '09', '16', '23'].flatMap((day) => monthly(day, 'SAFEWAY', 499.99)),
];

function ledgerWith(...lines: Line[]): Ledger {
  const all = [...ORDINARY, ...lines]
    .filter(([date]) => date <= AS_OF)
    .sort(([a], [b]) => a.localeCompare(b));
  return upload(aLedger(), all, { period: { from: '2026-01-01', to: AS_OF } })
    .ledger;
}

const ask = (ledger: Ledger, more: Partial<Asking> = {}) =>
  questionsOf(ledger, { currency: 'USD', asOf: AS_OF, ownName: '', ...more });
const askAll = (ledger: Ledger) => ask(ledger, { everything: true });
const answered = (ledger: Ledger, answer: Answer, at = 0) =>
  editsFor(ask(ledger)[at].rows, answer).reduce(withEdit, ledger);

const PLATFORM: Line[] = [
  ['2026-04-03', 'QUILLONVEST', 500],
  ['2026-05-11', 'QUILLONVEST', 1000],
  ['2026-05-20', 'QUILLONVEST', -213.47],
  ['2026-06-07', 'QUILLONVEST', 1500],
];

test.each<[string, Answer, Line[]]>([
  [
    'the same large amount every month',
    'housing',
    monthly('03', 'ZORVEX', 912.4),
  ],
  ['round sums, with odd ones coming back', 'investing', PLATFORM],
  [
    'round sums to a name that suggests a trade',
    'investing',
    [
      ['2026-05-03', 'QUILLON FURNITURE', 500],
      ['2026-06-03', 'QUILLON FURNITURE', 2000],
    ],
  ],
  [
    'money both ways with one person',
    'transfer',
    [
      ['2026-05-03', 'J MARSH', 740, TRANSFER],
      ['2026-06-09', 'J MARSH', -315, TRANSFER],
    ],
  ],
  [
    'a huge receipt that leaves again',
    'oneOff',
    [
      ['2026-06-03', 'ZORVEX', -80120.55],
      ['2026-06-05', 'TRANSFER TO SAVINGS', 80000],
    ],
  ],
  [
    'one purchase as large as a month',
    'oneOff',
    [['2026-06-03', 'IKEA', 2150]],
  ],
])(
  '%s is offered "%s" first, and changes nothing by itself',
  (_, first, lines) => {
    const ledger = ledgerWith(...lines);
    const [question, ...others] = ask(ledger);
    expect(likelyAnswers(question)[0]).toBe(first);
    expect(question.rows.some((row) => row.isTransfer || row.excluded)).toBe(
      false,
    );
    expect(others).toEqual([]);
  },
);

test("the member's own name is guessed to be their account", () => {
  const ledger = ledgerWith(['2026-06-03', 'MARSH J', 310, TRANSFER]);
  expect(ask(ledger, { ownName: 'Jo Marsh' })[0].guess).toBe('own');
  expect(ask(ledger, { ownName: 'Al Marsh' })[0].guess).not.toBe('own');
});

test('recent money comes first, and a wage or a trifle is not worth asking', () => {
  const ledger = ledgerWith(
    ['2025-10-03', 'OLDVEX', 9000],
    ['2026-06-03', 'TINYVEX', 12],
    ...monthly('04', 'ZORVEX', -2871.13),
    ...PLATFORM,
  );
  expect(ask(ledger).map(({ name }) => name)).toEqual(['Quillonvest']);
  expect(askAll(ledger).map(({ name }) => name)).toEqual([
    'Quillonvest',
    'Oldvex',
    'Tinyvex',
    'Zorvex',
  ]);
});

test('spellings of one name share a question and its answer', () => {
  const ledger = ledgerWith(...PLATFORM, [
    '2026-06-20',
    'QUILLON VEST LIMI',
    250,
  ]);
  expect(ask(ledger)).toHaveLength(1);
  expect(ask(answered(ledger, 'investing'))).toEqual([]);
});

test('"investing" covers both directions and later rows, and counts as saving', () => {
  const before = ledgerWith(...PLATFORM);
  const { ledger } = upload(answered(before, 'investing'), [
    ['2026-07-16', 'QUILLONVEST', 75],
  ]);
  expect(usualMonthOf(before, 'USD', AS_OF)).toBe(dollars(2999.96));
  expect(usualMonthOf(ledger, 'USD', AS_OF)).toBe(dollars(1999.96));
  expect(flowsOf(ledger.rows)).toEqual(flowsOf(ledgerWith().rows));
  expect(ledger.rows.filter(isUnlinkedSaving)).toHaveLength(5);
});

test('"one-off" covers only the rows that were asked about', () => {
  const first = answered(ledgerWith(['2026-06-03', 'ZORVEX', 4321]), 'oneOff');
  const { ledger } = upload(first, [['2026-07-16', 'ZORVEX', 900]]);
  expect(
    ledger.rows.filter((row) => row.merchantKey === 'zorvex'),
  ).toMatchObject([
    { excluded: true, excludedAs: 'oneOff' },
    { excluded: false },
  ]);
});

test('a question is pressing only when its answer could change a state', () => {
  const stake = (lines: Line[], gap?: number) => {
    const ledger = ledgerWith(...lines);
    const history = buildHistory(ledger.accounts, ledger.rows, 'USD');
    const goals = gap
      ? [{ since: '2026-01-01', gap: dollars(gap), category: null }]
      : [];
    return stakeOf(askAll(ledger)[0], history, null, goals);
  };
  expect(stake([['2026-07-10', 'ZORVEX', 1500]])).toBe('dial');
  expect(stake([['2026-07-10', 'ZORVEX', 60]])).toBeNull();
  expect(stake(monthly('03', 'ZORVEX', 912.4))).toBeNull();
  expect(stake([['2026-07-03', 'ZORVEX', 1500]])).toBe('usualMonth');
  expect(stake([['2026-05-03', 'ZORVEX', 9000]])).toBe('usualMonth');
  const receipt: Line[] = [['2026-07-10', 'ZORVEX', -1500]];
  expect(stake(receipt, -1000)).toBe('goal');
  expect(stake(receipt, -2000)).toBeNull();
});

test('under a pace that early rent has already put off course, the outlook makes it pressing', () => {
  const ledger = ledgerWith(...monthly('01', 'OAKWOOD RENT', 3012), [
    '2026-07-10',
    'ZORVEX',
    1500,
  ]);
  const history = buildHistory(ledger.accounts, ledger.rows, 'USD');
  const [question] = ask(ledger);
  expect(stakeOf(question, history, null, [])).toBeNull();
  expect(stakeOf(question, history, dollars(6500), [])).toBe('dial');
});

test('any answer settles the largest row that was asked about, and can be taken back', () => {
  const line = fc.tuple(
    fc.constantFrom('2026-03-04', '2026-05-04', '2026-06-20', '2026-07-10'),
    fc.constantFrom('ZORVEX', 'QUILLONVEST', 'TRANSFER TO J MARSH', '000123'),
    fc.constantFrom(500, 1000, 77.31, -512.5, -2000.01),
  );
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), fc.nat(), (lines, pick) => {
      const ledger = ledgerWith(...lines);
      const [question] = askAll(ledger);
      const offered = ANSWERS.filter(
        (one) => question.rows[0].amount < 0 || !/income|refund/.test(one),
      );
      const edits = editsFor(question.rows, offered[pick % offered.length]);
      const after = edits.reduce(withEdit, ledger);
      const stillAsked = askAll(after).flatMap(({ rows }) =>
        rows.map(({ id }) => id),
      );
      expect(stillAsked).not.toContain(question.rows[0].id);
      const undos = edits.map((edit) => undoOf(edit, ledger.merchantRules));
      expect(undos.reduce(withEdit, after)).toEqual(ledger);
    }),
    SEEDED,
  );
});

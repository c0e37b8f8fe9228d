import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editRow } from '.';
import { addDays } from '../calendar';
import { categoryOf, flowsOf } from '../ledger';
import { dollars, SEEDED } from '../testing';
import { settle } from './settle';
import {
  aLedger,
  derived,
  upload,
  uploadAll,
  type Line,
} from './testing/statements';

const linked = (files: Record<string, Line[]>, ledger = aLedger()) =>
  Object.entries(files)
    .filter(([, lines]) => lines.length > 0)
    .reduce(
      (held, [accountId, lines]) => upload(held, lines, { accountId }).ledger,
      ledger,
    );
const find = (ledger, text) =>
  ledger.rows.find((row) => row.description.includes(text));
const edit = (ledger, text, change) =>
  editRow(ledger, find(ledger, text).id, change);

const checking: Line[] = [
  ['2026-03-03', 'FERNLEAF GROCER', 40],
  ['2026-03-20', 'ONLINE PAYMENT TO LARKSPUR CARD 4410', 135.5],
];
const card: Line[] = [
  ['2026-03-06', 'RIDGEWAY FUEL', 135.5],
  ['2026-03-22', 'PAYMENT RECEIVED THANK YOU', -135.5],
];

test('paying a card is spending only while that card is not linked', () => {
  for (const both of [linked({ checking, card }), linked({ card, checking })]) {
    expect(flowsOf(both.rows)).toMatchObject({
      spend: dollars(175.5),
      income: 0,
    });
    expect(find(both, 'LARKSPUR').transferPairId).toBe(find(both, 'THANK').id);
    expect(
      find(
        derived(both, ({ accountId }) => accountId === 'card'),
        'LARKSPUR',
      ),
    ).toMatchObject({
      isTransfer: false,
      transferPairId: null,
      category: 'debt',
    });
  }
});

test.each([
  ['CREDIT CARD PAYMENT', '2026-03-10', true],
  ['CREDIT CARD PAYMENT', '2026-04-10', false],
  ['CREDIT CARD AUTOPAY XXXXXX4410', '2026-03-10', true],
  ['CREDIT CARD AUTOPAY XXXXXX9921', '2026-03-10', false],
  ['CHASE CREDIT CRD AUTOPAY', '2026-03-10', true],
  ['AMEX EPAYMENT ACH PMT', '2026-03-10', false],
])('an unpaired "%s" on %s is a transfer: %s', (text, date, isTransfer) => {
  const ledger = linked(
    { card, checking: [[date, text, 77]] },
    aLedger({ name: 'Chase Freedom', mask: '4410' }),
  );
  expect(find(ledger, text).isTransfer).toBe(isTransfer);
});

test.each([
  ['TRANSFER 0042', '2026-03-14', 'DEPOSIT', true],
  ['TRANSFER 0042', '2026-03-15', 'DEPOSIT', false],
  ['BRAMBLE', '2026-03-10', 'DEPOSIT', false],
  ['FERNLEAF GROCER', '2026-03-10', 'TRANSFER IN', false],
  ['TRANSFER 0042', '2026-03-10', 'QUILLON PAYROLL', false],
])('"%s" pairs with a %s "%s": %s', (sent, date, received, pairs) => {
  const ledger = linked({
    checking: [['2026-03-10', sent, 50]],
    savings: [[date, received, -50]],
  });
  expect(find(ledger, sent).isTransfer).toBe(pairs);
});

test('legs pair one to one, nearest first', () => {
  const ledger = linked({
    checking: [
      ['2026-03-10', 'TRANSFER EARLY', 50],
      ['2026-03-12', 'TRANSFER LATE', 50],
    ],
    savings: [['2026-03-12', 'DEPOSIT', -50]],
  });
  expect(ledger.rows.map((row) => row.isTransfer)).toEqual([false, true, true]);
});

test('a refund is no income, and is set aside with a purchase that it returns in full', () => {
  const ledger = uploadAll([
    ['2026-09-01', 'BRAMBLE OUTFITTERS', 96],
    ['2026-09-02', 'BRAMBLE OUTFITTERS', 20],
    ['2026-09-11', 'BRAMBLE OUTFITTERS REFUND', -36],
    ['2026-09-12', 'BRAMBLE OUTFITTERS', -20],
    ['2026-09-20', 'BRAMBLE OUTFITTERS', 60],
    ['2026-09-28', 'BRAMBLE OUTFITTERS', -100],
    ['2026-09-29', 'QUILLON LOAN PAYOUT', -5000],
  ]);
  expect(flowsOf(ledger.rows)).toMatchObject({
    income: dollars(100),
    refunds: dollars(36),
    spend: dollars(156),
  });
  expect(ledger.rows.slice(2, 4).map((row) => row.refundOfId)).toEqual([
    null,
    ledger.rows[1].id,
  ]);
});

test('marking one leg finds the other, and unmarking it frees both', () => {
  const ledger = linked({
    checking: [['2026-03-10', 'QUILLON', 50]],
    savings: [['2026-03-11', 'DEPOSIT', -50]],
  });
  const marked = edit(ledger, 'QUILLON', { userCategory: 'transfer' });
  expect(marked.rows.map((row) => row.isTransfer)).toEqual([true, true]);
  for (const change of [
    { isTransfer: false },
    { userCategory: 'dining' },
    { userCategory: null },
  ]) {
    const freed = edit(marked, 'QUILLON', change);
    expect(flowsOf(freed.rows)).toMatchObject({
      spend: dollars(50),
      income: dollars(50),
    });
  }
});

test("a merchant's rule covers past and future purchases, but not refunds or other edits", () => {
  const first = uploadAll([
    ['2026-03-10', 'QUILLON 101', 10],
    ['2026-03-11', 'QUILLON 102', 11],
    ['2026-03-12', 'QUILLON 103', 12],
    ['2026-03-13', 'QUILLON 104', -12],
  ]);
  const always = (ledger, text, userCategory) =>
    edit(ledger, text, { userCategory, alwaysForMerchant: true });
  const ruled = always(
    always(edit(first, '101', { userCategory: 'travel' }), '102', 'dining'),
    '103',
    'health',
  );
  const { ledger } = upload(ruled, [['2026-03-14', 'SQ *QUILLON', 9]]);
  expect(ledger.rows.map(categoryOf)).toEqual([
    'travel',
    'health',
    'health',
    'refund',
    'health',
  ]);
  expect(categoryOf(always(ledger, '103', null).rows[4])).toBe('other');
});

test('an unknown row is no edit', () => {
  expect(editRow(aLedger(), 'missing', { excluded: true })).toBeNull();
});

test('an account that turns out to be a card loses its false income', () => {
  const ledger = uploadAll([['2026-03-10', 'PAYMENT RECEIVED', -300]]);
  expect(flowsOf(ledger.rows).income).toBe(dollars(300));
  const retyped = derived(ledger, undefined, { type: 'credit' });
  expect(retyped.rows[0].isTransfer).toBe(true);
});

const TEXTS = [
  'TRANSFER',
  'QUILLON',
  'DEPOSIT',
  'CREDIT CARD PAYMENT',
  'FERNLEAF GROCER',
  'TO SAVINGS',
  'QUILLON REFUND',
];
const lines = fc
  .array(
    fc.tuple(
      fc.nat(25),
      fc.constantFrom(...TEXTS),
      fc.constantFrom(5, -5, 7, -7, 9, -9),
    ),
  )
  .map((rows) =>
    rows.map(([at, text, amount]): Line => [
      addDays('2026-03-01', at),
      text,
      amount,
    ]),
  );
const files = fc.record({ checking: lines, savings: lines, card: lines });

test('quick edits leave the ledger as settling it afresh would', () => {
  const change = fc.record(
    {
      userCategory: fc.constantFrom(
        null,
        'transfer',
        'investing',
        'dining',
        'income',
      ),
      excluded: fc.boolean(),
      oneOff: fc.boolean(),
      alwaysForMerchant: fc.boolean(),
      isTransfer: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(files, fc.array(fc.tuple(fc.nat(), change)), (given, edits) => {
      let ledger = linked(given);
      fc.pre(ledger.rows.length > 0);
      for (const [pick, one] of edits) {
        const at = pick % ledger.rows.length;
        ledger = editRow(ledger, ledger.rows[at].id, one);
        expect(settle(ledger).rows).toEqual(ledger.rows);
        if ('isTransfer' in one)
          expect(ledger.rows[at].isTransfer).toBe(one.isTransfer);
      }
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test('a history reads the same at once as day by day', () => {
  const reading = ({ rows }) =>
    rows.map((row) => [
      row.date,
      row.merchantKey,
      row.category,
      row.isTransfer,
    ]);
  fc.assert(
    fc.property(
      lines.filter((all) => all.length > 0),
      (all) => {
        const days = [...new Set(all.map(([date]) => date))].sort();
        const atOnce = reading(uploadAll(all));
        let ledger = aLedger();
        for (const day of days) {
          ledger = upload(
            ledger,
            all.filter(([date]) => date === day),
          ).ledger;
          expect(reading(ledger)).toEqual(atOnce.slice(0, ledger.rows.length));
        }
      },
    ),
    SEEDED,
  );
});

test.each([
  ['MOVE TO RAINY DAY', 'FROM EVERYDAY'],
  ['AUTOSAVE', 'AUTOSAVE'],
])('%s and %s are one move to savings', (sent, received) => {
  const { rows } = linked({
    checking: [['2026-03-06', sent, 500]],
    savings: [['2026-03-09', received, -500]],
  });
  expect(flowsOf(rows)).toMatchObject({ spend: 0, income: 0 });
});

test.each([
  ['TARGET CARD SRVC PAYMENT', true],
  ['TARGET 00012345', false],
  ['CARD PAYMENT TO TARGET', false],
])(
  "“%s” for the amount that a shop's card received is a transfer: %s",
  (text, isTransfer) => {
    const ledger = linked({ checking: [['2026-03-20', text, 135.5]], card });
    expect(find(ledger, 'TARGET').isTransfer).toBe(isTransfer);
  },
);

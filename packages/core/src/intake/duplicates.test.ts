import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NO_CHOICES } from '.';
import { addDays } from '../calendar';
import { dollars, SEEDED } from '../testing';
import {
  aLedger,
  linesOf,
  upload,
  uploadAll,
  type Line,
} from './testing/statements';

const coffee: Line = ['2026-05-12', 'COPPER KETTLE CAFE', 4.35];
const fares = (...days: string[]) =>
  days.map((day): Line => [`2026-04-${day}`, 'TRAMLINE FARE', 2.9]);

test('a file uploaded again adds nothing', () => {
  const file = fares('09', '15', '19');
  const again = upload(uploadAll(file), file);
  expect(again).toMatchObject({ added: 0, alreadyThere: 3, posted: 0 });
});

test('two identical coffees are two, also when one file saw only the first', () => {
  expect(uploadAll([coffee], [coffee, coffee]).rows).toHaveLength(2);
  expect(uploadAll([coffee, coffee], [coffee]).rows).toHaveLength(2);
});

test('equal fares on neighbouring days are different fares', () => {
  const ledger = uploadAll(fares('09', '15', '19'), fares('10', '16', '20'));
  expect(ledger.rows).toHaveLength(6);
});

test('a bank id that is reused or regenerated decides nothing', () => {
  const file = (first, second): Line[] => [
    ['2026-02-10', 'HOTEL MIRAVELLE', 80, { bankId: first }],
    ['2026-02-10', 'FOREIGN PURCHASE FEE', 2.4, { bankId: second }],
  ];
  const later: Line = ['2026-02-12', 'FERNLEAF GROCER', 80, { bankId: 'Z7' }];
  const ledger = uploadAll(file('Z7', 'Z7'), file('A', 'B'), [later]);
  expect(ledger.rows).toHaveLength(3);
});

test('a row that the bank redates keeps one place', () => {
  const file = (day): Line[] => [
    ['2026-02-09', 'RIDGEWAY FUEL', 31, { bankId: '1' }],
    [day, 'HOTEL MIRAVELLE', 80, { bankId: '2' }],
    ['2026-02-14', 'FERNLEAF GROCER', 9, { bankId: '3' }],
  ];
  expect(uploadAll(file('2026-02-10'), file('2026-02-12')).rows).toHaveLength(
    3,
  );
});

const csv: Line[] = [
  ['2026-03-09', 'POS DEBIT FERNLEAF GROCER #12 AUSTIN TX', 14.2],
  ['2026-03-12', 'SQ *COPPER KETTLE CAFE AUSTIN TX', 6.75],
  ['2026-03-15', 'RIDGEWAY FUEL 0042 AUSTIN TX', 31],
  ['2026-03-18', 'BRAMBLE OUTFITTERS AUSTIN TX', 80],
  ['2026-03-21', 'MOTHLIGHT TV REF 80417733', 11.49],
];
const names = [
  'Fernleaf Grocer',
  'COPPER KETTLE C',
  'Ridgeway Fuel',
  'BRAMBLE OUTFITT',
  'Mothlight TV',
];

test.each([
  ['shorter names', 0, names],
  ['posting dates', 2, names],
  ['only the kind of row as text', 0, names.map(() => 'Purchase')],
])('the same account as OFX with %s adds nothing', (_, delay, texts) => {
  const ofx = csv.map(([date, , amount], at): Line => [
    addDays(date, delay),
    texts[at],
    amount,
    { bankId: `K${at}` },
  ]);
  expect(uploadAll(csv, ofx, ofx, csv).rows).toHaveLength(csv.length);
  expect(uploadAll(ofx, csv).rows).toHaveLength(csv.length);
});

test('another shop with the same day and amount is another purchase', () => {
  const ledger = uploadAll([coffee], [['2026-05-12', 'MOONRISE BAKERY', 4.35]]);
  expect(ledger.rows).toHaveLength(2);
});

test('our export brings edits back, and never undoes newer ones', () => {
  const edits = { userCategory: 'dining', excluded: true };
  const choices = {
    ...NO_CHOICES,
    userCategory: 'dining',
    userAside: 'excluded',
  };
  const exported: Line[] = [['2026-05-12', "'=CAFE", 4.35, { choices }]];
  expect(uploadAll(exported).rows).toMatchObject([edits]);
  expect(
    uploadAll([['2026-05-12', '=CAFE', 4.35]], exported).rows,
  ).toMatchObject([{ userCategory: null, excluded: false }]);
});

test('the newest balance wins', () => {
  const balance = (amount, date) => ({
    balance: { amount: dollars(amount), date },
  });
  const newer = upload(aLedger(), [coffee], balance(900, '2026-05-12')).ledger;
  const both = upload(newer, fares('09'), balance(50, '2026-04-09')).ledger;
  expect(both.accounts[0].currentBalance).toBe(dollars(900));
  expect(both.rows[1]).toBe(newer.rows[0]);
});

test('overlapping statements give the whole history once, in any order', () => {
  const purchase = fc.tuple(
    fc.nat(20),
    fc.constantFrom('CAFE', 'TRAMLINE FARE', 'BRAMBLE'),
    fc.constantFrom(2, 3),
  );
  const window = fc.tuple(fc.nat(20), fc.nat(10));
  const day = (offset) => addDays('2026-03-10', offset);
  fc.assert(
    fc.property(
      fc.array(purchase, { maxLength: 60 }),
      fc.array(window),
      (purchases, windows) => {
        const holds = ([from, size], at) => from <= at && at <= from + size;
        const lines = (keep) =>
          purchases
            .filter(([at]) => keep(at))
            .map(([at, text, amount]): Line => [day(at), text, amount]);
        const files = windows.map((one) => lines((at) => holds(one, at)));
        const whole = lines((at) => windows.some((one) => holds(one, at)));
        const held = uploadAll(...files.filter((file) => file.length > 0));
        expect(linesOf(held)).toEqual(
          whole.map(([date, , amount]) => `${date} ${dollars(amount)}`).sort(),
        );
      },
    ),
    SEEDED,
  );
});

test.each([
  ['redated', '2026-03-04', 40],
  ['tipped', '2026-03-02', 47],
])(
  'a row %s under the same bank id stays one, in either order',
  (_, day, paid) => {
    const more = { bankId: '7400117781' };
    const first: Line[] = [['2026-03-02', 'BISTRO NORD', 40, more]];
    const second: Line[] = [[day, 'BISTRO NORD', paid, more]];
    for (const files of [
      [first, second, first, second],
      [second, first, second],
    ]) {
      expect(uploadAll(...files).rows).toMatchObject([
        { amount: dollars(paid) },
      ]);
    }
  },
);

test('a row number, or an id on several rows, joins no fares', () => {
  const file = (bankId, ...days) =>
    fares(...days).map(([day, text, fare]): Line => [
      day,
      text,
      fare,
      { bankId },
    ]);
  expect(uploadAll(file('0001', '09'), file('0001', '10')).rows).toHaveLength(
    2,
  );
  expect(
    uploadAll(file('NONE', '08', '09'), file('NONE', '10')).rows,
  ).toHaveLength(3);
});

test('where two layouts meet, a purchase is in both and a daily fare is not', () => {
  const count = (first: Line[], second: Line[], layout = 'posting') => {
    const { ledger } = upload(aLedger(), first, { layout: 'purchase' });
    return upload(ledger, second, { layout }).ledger.rows.length;
  };
  const bought: Line = ['2026-06-14', 'BRAMBLE OUTFITTERS', 517.35];
  const posted: Line = ['2026-06-16', 'BRAMBLE OUTFITTERS LTD 123', 517.35];
  expect(count([bought], [posted])).toBe(1);
  expect(count([posted], [bought])).toBe(1);
  expect(count([bought], [posted], 'purchase')).toBe(2);
  expect(count(fares('13', '14'), fares('15', '16'))).toBe(4);
});

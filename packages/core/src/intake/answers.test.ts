import { expect, test } from 'vitest';
import { editMerchant, editRow } from '.';
import { categoryOf, changesWealth, flowsOf } from '../ledger';
import { dollars } from '../testing';
import { aLedger, upload, uploadAll, type Line } from './testing/statements';

const RETURNED: Line[] = [
  ['2026-09-04', 'BRAMBLE OUTFITTERS', 1500],
  ['2026-09-06', 'FERNLEAF GROCER', 62],
  ['2026-09-14', 'BRAMBLE OUTFITTERS REFUND', -1500],
];

test('a purchase refunded in full is set aside, until the member counts it', () => {
  const ledger = uploadAll(RETURNED);
  expect(flowsOf(ledger.rows)).toMatchObject({
    spend: dollars(62),
    refunds: 0,
  });
  expect(ledger.rows.map(changesWealth)).toEqual([false, true, false]);
  const counted = editRow(ledger, ledger.rows[0].id, { excluded: false });
  expect(flowsOf(counted.rows)).toMatchObject({
    spend: dollars(1562),
    refunds: dollars(1500),
  });
});

test('a fee that the bank gives back is set aside, however it words that', () => {
  const { rows } = uploadAll([
    ['2026-08-04', 'ACCOUNT FEE', 3],
    ['2026-09-04', 'QUILLON PERK', -3],
    ['2026-09-04', 'ACCOUNT FEE', 3],
    ['2026-09-06', 'QUILLON PERK', -3],
  ]);
  expect(rows.map((row) => row.excluded)).toEqual([false, true, true, false]);
});

test('a one-off is no spending, although the money did move', () => {
  const ledger = uploadAll([['2026-09-04', 'THISTLE MOTORS', 7000]]);
  const { rows } = editRow(ledger, ledger.rows[0].id, { oneOff: true });
  expect(flowsOf(rows).spend).toBe(0);
  expect(changesWealth(rows[0])).toBe(true);
});

test('"always" on a purchase and then on a refund keeps both rules', () => {
  let ledger = uploadAll(RETURNED);
  const always = (at, userCategory) =>
    editRow(ledger, ledger.rows[at].id, {
      userCategory,
      alwaysForMerchant: true,
    });
  ledger = always(0, 'giving');
  ledger = always(2, 'refund');
  expect([...ledger.merchantRules.values()]).toEqual([
    { out: 'giving', in: 'refund' },
  ]);
  expect([...always(0, null).merchantRules.values()]).toEqual([
    { in: 'refund' },
  ]);
});

test('a new name covers later rows, and can be taken back', () => {
  const renamed = editMerchant(uploadAll(RETURNED), 'fernleaf grocer', {
    name: 'Corner shop',
  });
  const { ledger } = upload(renamed, [['2026-09-20', 'FERNLEAF GROCER', 9]]);
  expect(ledger.rows.at(-1).merchantName).toBe('Corner shop');
  const { rows, merchantRules } = editMerchant(ledger, 'fernleaf grocer', {
    name: null,
  });
  expect(rows.at(-1).merchantName).toBe('Fernleaf Grocer');
  expect(merchantRules.size).toBe(0);
});

function withWallet(bank: Line[], wallet: Line[], accountId = 'savings') {
  return upload(upload(aLedger(), bank).ledger, wallet, { accountId }).ledger
    .rows;
}

test("a purchase that a wallet and its bank both list counts once, under the shop's name", () => {
  const rows = withWallet(
    [['2026-06-05', 'VENMO PAYMENT 1043318822', 60]],
    [
      ['2026-06-04', 'Greenway Lawns', 60],
      ['2026-06-16', 'Clipper Barbers', 25],
    ],
  );
  expect(rows.map(categoryOf)).toEqual(['other', 'transfer', 'personal_care']);
});

test('an equal amount in an account that is not the wallet is another purchase', () => {
  const paid: Line[] = ['05', '12', '19'].map((day) => [
    `2026-06-${day}`,
    'VENMO PAYMENT',
    20,
  ]);
  const elsewhere: Line[] = [
    ['2026-06-04', 'Copper Kettle', 20],
    ['2026-06-25', 'Copper Kettle', 7],
  ];
  expect(flowsOf(withWallet(paid, elsewhere)).spend).toBe(dollars(87));
  expect(flowsOf(withWallet(paid.slice(0, 1), elsewhere, 'card')).spend).toBe(
    dollars(47),
  );
});

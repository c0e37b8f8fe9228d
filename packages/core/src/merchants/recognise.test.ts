import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recogniser } from '.';
import { CATEGORIES, SPENDING_CATEGORIES } from '../ledger';
import { SEEDED } from '../testing';
import { SERVICES } from './lists/services';
import { SHOPS } from './lists/shops';
import { JOINED_TRADES } from './lists/trades';
import { entriesOf, wordSet } from './words';

const read = (
  description,
  { type = 'checking', currency = 'USD', ...clues } = {},
) =>
  recogniser({ type, currency } as never)({
    description,
    inflow: false,
    ...clues,
  });

test.each([
  [
    'BRL',
    'Compra com Cartão - 02/03 10:11 POSTO ALAMEDA',
    'Posto Alameda',
    'transport',
  ],
  [
    'BRL',
    'Transferência enviada pelo Pix - MARIA LOPES - NU',
    'Maria Lopes',
    'people',
  ],
  ['BRL', 'Aplicação RDB', 'Aplicação RDB', 'transfer'],
  [
    'EUR',
    'Pago Movil En El Corte Ingles, Madrid',
    'El Corte Inglés',
    'shopping',
  ],
  [
    'EUR',
    'SEPA Incasso algemeen Incassant: NL12 Naam: Bakkerij Vos Machtiging: 1',
    'Bakkerij Vos',
    'groceries',
  ],
  [
    'EUR',
    '/TRTP/iDEAL/IBAN/NL00TEST01/NAME/Hotel Duin/REMI/123',
    'Hotel Duin',
    'travel',
  ],
  [
    'INR',
    'UPI-RAHUL VERMA-RAHUL.V@OKBANK-TEST0000123-606112345678',
    'Rahul Verma',
    'people',
  ],
  ['INR', 'UPI/P2M/606112345678/GANESH KIRANA', 'Ganesh Kirana', 'groceries'],
  ['JPY', 'セブン－イレブン新宿３丁目店', '7-ELEVEN', 'groceries'],
  ['JPY', 'デビット１ · ｽｰﾊﾟｰﾎﾃﾙ ﾊﾅ', 'スーパーホテル ハナ', 'travel'],
  ['GBP', 'POS 11 MAR ALDER CAFE', 'Alder Cafe', 'coffee'],
  ['BRL', 'Dm*Spotify', 'Spotify', 'subscriptions'],
  ['EUR', 'Exchanged to USD', 'Exchanged to USD', 'transfer'],
  ['JPY', 'さくら歯科', 'さくら歯科', 'health'],
  ['JPY', '振込手数料', '振込手数料', 'fees'],
])('in %s, %s is %s, %s', (currency, description, name, category) => {
  expect(read(description, { currency })).toMatchObject({ name, category });
});

test.each(['Top-Up by *1234', 'Add Cash', 'General Card Deposit'])(
  "“%s” is the member's own money, not income",
  (description) => {
    expect(read(description, { inflow: true }).category).toBe('transfer');
  },
);

test.each([
  ['POS DEBIT SAFEWAY #1447 PORTLAND OR', 'Safeway', 'groceries'],
  ['AMZN Mktp US*2K4LM8 AMZN.COM/BILL WA', 'Amazon', 'shopping'],
  ['SQ *COPPER KETTLE COFFEE TIGARD OR', 'Copper Kettle Coffee', 'coffee'],
  ['TST* JUNIPER', 'Juniper', 'dining'],
  [
    'PURCHASE AUTHORIZED ON 01/14 MOONRISE DINER SAN MATEO CA S384014 CARD 1234',
    'Moonrise Diner',
    'dining',
  ],
  [
    'CARD PAYMENT TO TESCO STORES 3021,12.40 GBP ON 03-02-2026',
    'Tesco',
    'groceries',
  ],
  ['TESCO PFS 3345', 'Tesco Fuel', 'transport'],
  ['PAYPAL *SPOTIFY 35314369001', 'Spotify', 'subscriptions'],
  ['UBER *EATS HELP.UBER.COM', 'Uber Eats', 'dining'],
  ['7-ELEVEN 34455', '7-Eleven', 'groceries'],
  ['CARD FACTORY 221', 'Card Factory', 'shopping'],
  ['CHEESECAKE FACTO', 'Cheesecake Factory', 'dining'],
  ['LANTERN GARDEN RESTAU', 'Lantern Garden Restau', 'dining'],
  ['KINGSWAY FILLING S', 'Kingsway Filling S', 'transport'],
  ['UNIVERSITY CATERIN', 'University Caterin', 'dining'],
  ['QUILLON GREEN CROSS', 'Quillon Green Cross', 'other'],
  ['THE WHEATSHEAF', 'The Wheatsheaf', 'dining'],
  ['CO-OP ENERGY', 'Co-op Energy', 'utilities'],
  ['WWW.SUNNYENERGY.CO.UK', 'Sunnyenergy', 'utilities'],
  ['CHURCH STREET PHARMACY LTD', 'Church Street Pharmacy', 'health'],
  [
    'COMPRA TARJ. 5540XXXXXXXX1234 FARMACIA LÓPEZ MADRID',
    'Farmacia López',
    'health',
  ],
  ['PRLV SEPA EDF CLIENTS PARTICULIERS', 'EDF', 'utilities'],
  ['Sonnenapotheke//Berlin/DE', 'Sonnenapotheke', 'health'],
  ['Zelle payment to Jane Doe 1837465', 'Jane Doe', 'people'],
  ['Zelle payment to Jane Doe · March rent', 'Jane Doe', 'housing'],
  ['ATM WITHDRAWAL 00231 SAFEWAY', 'ATM', 'cash'],
  ['ATM FEE', 'ATM Fee', 'fees'],
  ['INTEREST CHARGE', 'Interest Charge', 'fees'],
  ['ROUNDUP GRILL', 'Roundup Grill', 'dining'],
  ['MOTHLIGHT TV REF 80417733', 'Mothlight TV', 'other'],
  ['DELTA WIDGETS', 'Delta Widgets', 'other'],
  ['JANE DOE', 'Jane Doe', 'other'],
  ['POS PURCHASE 99812', null, 'other'],
])('"%s" is %s, under %s', (text, name, category) => {
  expect(read(text)).toMatchObject({ name, category });
});

test.each([
  ["FAZOLI'S 1123", 'USD', 'dining'],
  ['AEROPOSTALE #12', 'USD', 'shopping'],
  ['SCHNUCKS BALLWIN', 'USD', 'groceries'],
  ['ICELAND KETTERING', 'GBP', 'groceries'],
  ['ICELAND KETTERING', 'USD', 'other'],
  ['NATIONWIDE B S', 'GBP', 'other'],
  ['CROWN HOLDINGS', 'USD', 'other'],
])('open brand data reads "%s" in %s as %s', (text, currency, category) => {
  expect(read(text, { currency }).category).toBe(category);
});

test('every listed name and spelling reads as its own kind', () => {
  const categories = { taxi: 'transport', card: 'debt' };
  const misread = Object.entries({ ...SHOPS, ...SERVICES }).flatMap(
    ([kind, list]) =>
      entriesOf(list)
        .flatMap((entry) => entry.split('='))
        .filter((spelling) => !spelling.endsWith('+'))
        .filter(
          (spelling) => read(spelling).category !== (categories[kind] ?? kind),
        ),
  );
  expect(misread).toEqual([]);
});

test('every joined trade has a category', () => {
  const words = [...wordSet(JOINED_TRADES)];
  expect(
    words.filter((word) => read(`quill${word}`).category === 'other'),
  ).toEqual([]);
});

test('one merchant has one key, however the bank dresses it', () => {
  const keys = [
    'Fernleaf Grocer',
    'POS DEBIT FERNLEAF GROCER #12 AUSTIN TX',
    'SUMUP *FERNLEAF GROCER LONDON GB',
    'FERNLEAF GROCER0231',
    'FERNLEAF GROCER LTD ON 12 MAR',
    'REFUND FERNLEAF GROCER REF 99213',
  ].map((text) => read(text).key);
  expect(new Set(keys)).toEqual(new Set(['fernleaf grocer']));
});

test('payees that differ only by their account stay apart', () => {
  const recognise = recogniser({ type: 'checking', currency: 'USD' });
  const keys = [
    'standing order AB 5550123',
    'standing order AB 5550999',
    'standing order insurance payment AB 5550123',
    'standing order insurance payment KL 7770123',
    'TRANSFER TO 00112233',
    'TRANSFER TO 00112244',
    'TRANSFER TO ACCOUNT XXXX1234',
    'TRANSFER TO ACCOUNT XXXX9876',
  ].map((description) => recognise({ description, inflow: false }).key);
  expect(new Set(keys).size).toBe(keys.length);
});

test.each([
  ['LYFT *RIDE', {}, 'transport', 'taxi'],
  ['KEEP THE CHANGE TRANSFER', {}, 'transfer', 'savings'],
  ['VANGUARD BUY INVESTMENT', {}, 'investing', 'savings'],
  ['FLEXISAVER ACCOUNT', { bankType: 'SO' }, 'transfer', 'savings'],
  ['Holiday', { bankType: 'Pot transfer' }, 'transfer', 'savings'],
  ['Bonus', { bankType: 'Pot transfer', inflow: true }, 'transfer', 'savings'],
  ['Rent money', { bankCategory: '[Joint]' }, 'transfer', null],
  [
    'Monthly move',
    { bankCategory: 'Transfer:[Savings]' },
    'transfer',
    'savings',
  ],
  ['J SMITH', { bankCategory: 'Between accounts' }, 'transfer', null],
  ['ONLINE TRANSFER TO SAV 1234', {}, 'transfer', 'savings'],
  ['BARCLAYCARD', {}, 'debt', 'cardPayment'],
  ['VANGUARD PLUMBING', {}, 'housing', null],
  ['DBT CRD 0412 QUILLON', {}, 'other', null],
  ['TARGET CARD 1234', {}, 'shopping', null],
  ['QUILLON', { bankType: 'Savings' }, 'other', null],
  ['BILL PAY FROM CHECKING TO QUILLON', {}, 'other', 'transferWording'],
  ['ONLINE TRANSFER FROM CHK 1234', { inflow: true }, 'transfer', null],
  ['QUILLON', { inflow: true, bankCategory: 'Income:Rent' }, 'income', null],
  ['MORTGAGE PAYMENT', {}, 'housing', null],
  ['J SMITH', { bankType: 'FPO' }, 'people', 'transferWording'],
  ['HIGH STREET', { bankType: 'ATM' }, 'cash', null],
  ['QUILLON', { bankCategory: 'Auto:Gas & Fuel' }, 'transport', null],
  ['QUILLON', { bankCategory: '5812' }, 'dining', null],
  ['AMAZON', { bankCategory: 'Groceries' }, 'groceries', null],
  ['STARBUCKS', { bankCategory: 'Food & Drink' }, 'coffee', null],
  ['SAFEWAY', { bankCategory: 'Uncategorized' }, 'groceries', null],
  ['QUILLON PAYROLL', { inflow: true }, 'income', null],
  ['VANGUARD DIVIDEND', { inflow: true }, 'income', null],
  ['INTEREST PAYMENT', { inflow: true, type: 'savings' }, 'income', null],
  ['OVERDRAFT FEE REVERSAL', { inflow: true }, 'refund', null],
  ['QUILLON LOAN', { inflow: true }, 'debt', 'loan'],
  ['AUTOPAY', { inflow: true, type: 'credit' }, 'transfer', 'cardPayment'],
])('"%s" with %o is %s, %s', (text, clues, category, trait) => {
  expect(read(text, clues)).toMatchObject({ category, trait });
});

test('our own categories come back from an export', () => {
  for (const category of SPENDING_CATEGORIES) {
    expect(read('QUILLON', { bankCategory: category }).category).toBe(category);
  }
});

test('any text is read, and what was read before changes nothing', () => {
  const part = fc.oneof(
    fc.constantFrom(
      'SQ *',
      'TRANSFER TO ',
      ' CA',
      'CARD ',
      '12/03',
      '55501',
      '55502',
      'AB ',
      ' · ',
      'UBER ',
      'fee',
    ),
    fc.string({ unit: 'grapheme' }),
  );
  const texts = fc.array(fc.array(part).map((parts) => parts.join('')));
  fc.assert(
    fc.property(texts, fc.boolean(), (all, inflow) => {
      const recognise = recogniser({ type: 'checking', currency: 'USD' });
      for (const description of all) {
        const result = recognise({ description, inflow });
        expect(CATEGORIES).toContain(result.category);
        expect(result).toEqual(read(description, { inflow }));
      }
    }),
    SEEDED,
  );
});

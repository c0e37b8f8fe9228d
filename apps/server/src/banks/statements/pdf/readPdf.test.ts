import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { LIMITS, MAX_UNPACKED_BYTES } from '../limits';
import { looksLikeStatement } from '../looksLikeStatement';
import { aPdf } from '../testing/pdf';
import { reading, rowsIn, statement } from '../testing/read';
import { wordProof, wordRefusal } from '../wording';

const STOPS = '@ 40 110 >390 >465 >545';
const HEADER = 'Date|Details|Paid out|Paid in|Balance';
const MARCH = `
  ${STOPS}
  Account number 44100021
  Statement period 1 March 2026 to 31 March 2026
  Opening balance||2,000.00
  Closing balance||3,661.90

  ${HEADER}
  02 Mar|FERNLEAF|42.10||1,957.90
  14 Mar|BRAMBLE|1,096.00||861.90
  25 Mar|QUILLON||2,800.00|3,661.90`;
const ROWS = [
  '2026-03-02 42.10 FERNLEAF',
  '2026-03-14 1096.00 BRAMBLE',
  '2026-03-25 -2800.00 QUILLON',
];

const refusalOf = async (file: Buffer | Promise<Buffer>, options = {}) => {
  const result = await reading(await file, options);
  return result.outcome === 'refused' ? result.refusal : result.outcome;
};

const accountsIn = async (text: string) =>
  (await statement(await aPdf(text))).accounts.map(({ key, rows, balance }) => [
    key,
    rows.length,
    balance?.amount,
  ]);

describe('a PDF', () => {
  it('gives its account, period and balance, and says that it adds up', async () => {
    const { accounts, proof } = await statement(await aPdf(MARCH));
    expect(accounts).toMatchObject([
      {
        key: '44100021',
        period: { from: '2026-03-01', to: '2026-03-31' },
        balance: { amount: 366_190, date: '2026-03-31' },
      },
    ]);
    expect(wordProof(proof, 'en')).toBe(
      'Adds up to the statement’s closing balance',
    );
  });

  it.each([
    { watermark: 'SPECIMEN 100.00' },
    { isSideways: true },
    { isLetterByLetter: true },
    { font: 'Courier' as const },
  ])('is read when printed with %o', async (style) =>
    expect(await rowsIn(await aPdf(MARCH, style))).toEqual(ROWS),
  );

  it('asks for its password', async () => {
    const file = await aPdf(MARCH, { password: 'harbour' });
    expect(await refusalOf(file)).toEqual({ cause: 'needsPassword' });
    expect(await rowsIn(file, { password: 'harbour' })).toEqual(ROWS);
    expect(await refusalOf(file, { password: 'harbor' })).toEqual({
      cause: 'wrongPassword',
    });
    expect(await refusalOf(file)).toEqual({ cause: 'needsPassword' });
  });

  it('takes years from its own date across New Year, not from the small print', async () => {
    const file = aPdf(`${STOPS}
      Issued 9 January 2027
      ${HEADER}
      28 Dec|FERNLEAF|42.10||1,957.90
      04 Jan|BRAMBLE|1,096.00||861.90

      These terms apply from 1 January 2019. Rates last changed on 2 February 2019.`);
    expect(await rowsIn(await file)).toEqual([
      '2026-12-28 42.10 FERNLEAF',
      '2027-01-04 1096.00 BRAMBLE',
    ]);
  });

  it('gives no row the day above it for a date that cannot be read', async () => {
    expect(await refusalOf(aPdf(MARCH.replace('14 Mar', '14 Mxr')))).toEqual({
      cause: 'badDate',
      row: 2,
      value: '14 Mxr',
    });
  });

  it('is known for a card’s by its terms', async () => {
    const file = aPdf(`@ 40 110 >545
      Minimum payment||25.00
      Credit limit||4,000.00
      Previous balance||100.00
      New balance||1,138.10
      Date|Description|Amount
      02/03/2026|FERNLEAF|42.10
      14/03/2026|BRAMBLE|1,096.00
      25/03/2026|QUILLON|-100.00`);
    expect((await statement(await file)).accounts).toMatchObject([
      {
        type: 'credit',
        balance: { amount: -113_810 },
        rows: [{ amount: 4210 }, { amount: 109_600 }, { amount: -10_000 }],
      },
    ]);
  });
});

describe('a PDF of several statements', () => {
  const savings = (opening: string, closing: string) => `
    ${HEADER}
    01 Mar|${opening}|||500.00
    16 Mar|INTEREST||1.20|501.20
    20 Mar|TRAMLINE|9.00||492.20
    31 Mar|${closing}|||492.20`;

  it('gives two accounts by their numbers', async () => {
    const text = `${MARCH}\n\nAccount number 44100099${savings('Opening balance', 'Closing balance')}`;
    expect(await accountsIn(text)).toEqual([
      ['44100021', 3, 366_190],
      ['44100099', 2, 49_220],
    ]);
  });

  it('gives two accounts by their balances alone', async () => {
    const text = `${STOPS}\n31 March 2026\n${HEADER}
      01 Mar|B/F BALANCE|||2,000.00
      02 Mar|FERNLEAF|42.10||1,957.90
      14 Mar|BRAMBLE|1,096.00||861.90
      \n${savings('B/F BALANCE', 'C/F BALANCE')}`;
    expect(await accountsIn(text)).toEqual([
      [null, 2, 86_190],
      ['2', 2, 49_220],
    ]);
  });

  it('joins the months of one account', async () => {
    const april = `
      Account number 44100021
      Statement period 1 April 2026 to 30 April 2026
      Opening balance||3,661.90
      Closing balance||3,652.90
      ${HEADER}
      20 Apr|TRAMLINE|9.00||3,652.90`;
    expect(await accountsIn(`${MARCH}\n---${april}`)).toEqual([
      ['44100021', 4, 365_290],
    ]);
  });

  it('is not read as its first account when the second does not add up', async () => {
    const second = savings('Opening balance', 'Closing balance').replace(
      '9.00',
      '6.00',
    );
    expect(
      await refusalOf(aPdf(`${MARCH}\n\nAccount number 44100099${second}`)),
    ).toMatchObject({ cause: 'doesNotAddUp' });
  });
});

describe('a PDF that its own figures don’t bear out', () => {
  const withoutRow = (name: string) =>
    aPdf(MARCH.replace(new RegExp(`\\n.*${name}.*`), ''));

  it.each([
    ['FERNLEAF', 4210],
    ['BRAMBLE', 109_600],
    ['QUILLON', 280_000],
  ])('is refused without %s, by how much', async (name, gap) => {
    expect(await refusalOf(withoutRow(name))).toEqual({
      cause: 'doesNotAddUp',
      gap,
      currency: 'USD',
    });
  });

  it('is read when the member says so, and still says by how much', async () => {
    const { accounts, proof } = await statement(await withoutRow('BRAMBLE'), {
      trustsRows: true,
    });
    expect(accounts).toMatchObject([
      { rows: [{ amount: 4210 }, { amount: -280_000 }], balance: null },
    ]);
    expect(wordProof(proof, 'en')).toContain('$1,096.00 off');
  });

  const PLAIN =
    '@ 40 110 >545\nDate|Description|Amount\n2026-03-02|FERNLEAF|-42.10\n2026-03-14|BRAMBLE|-1,096.00\n2026-03-25|QUILLON|2,800.00';

  it('is read with a word of caution when it is one plain table with none', async () => {
    expect(await statement(await aPdf(PLAIN))).toMatchObject({
      proof: 'nothing',
      accounts: [{ rows: { length: 3 } }],
    });
  });

  it.each([
    ['a total that is another', '\n|Total|1,600.00'],
    ['a second table', '\n\nStanding orders\n2026-03-28|TRAMLINE|-9.00'],
  ])('is refused when it has none but %s', async (_, more) => {
    expect(await refusalOf(aPdf(PLAIN + more))).toEqual({
      cause: 'unclearRows',
    });
  });
});

describe('a PDF that is no statement to read', () => {
  it('is refused as a scan when it has no text', async () => {
    const refusal = await refusalOf(aPdf('Scanned with Larkscan\n---\n'));
    expect(wordRefusal(refusal, 'en')).toContain('Download the statement');
  });

  it('is refused past the limits on pages and unpacked size', async () => {
    expect(
      await refusalOf(aPdf('a\n---\n'.repeat(LIMITS.tooManyPages))),
    ).toEqual({ cause: 'tooManyPages' });
    const stream = Buffer.concat([
      Buffer.from('1 0 obj<</Filter/FlateDecode>>stream\n'),
      deflateSync(Buffer.alloc(MAX_UNPACKED_BYTES / 20)),
    ]);
    expect(
      await refusalOf(
        Buffer.concat([Buffer.from('%PDF-1.7\n'), ...Array(21).fill(stream)]),
      ),
    ).toEqual({ cause: 'unpacksTooLarge' });
  });

  it.each([
    ['a statement', true, MARCH],
    [
      'a letter',
      false,
      'Dear member,\nfrom 1 March 2026 your plan costs 12.00 a month.\nYours,\nLarkspur',
    ],
    [
      'an invoice',
      false,
      '@ 40 110 >545\nInvoice 4410\nDate|Description|Amount\n2026-03-02|Design|400.00\n2026-03-14|Build|900.00\n|Total|1,300.00',
    ],
  ])('is told from one: %s', async (_, isOne, text) => {
    expect(await looksLikeStatement(await aPdf(text))).toBe(isOne);
  });
});

import { LANGUAGES } from '@finance-habit/core/member';
import { describe, expect, it } from 'vitest';
import type { ReadOptions } from './reading';
import { anOfx, reading, rowsIn, statement } from './testing/read';
import { wordQuestion } from './wording';

const table = (...rows: string[]): string =>
  ['Date,Description,Amount', ...rows].join('\n');

/** The question's words, and the first row that each choice then gives. */
async function asked(file: string, options: Partial<ReadOptions> = {}) {
  const result = await reading(file, options);
  if (result.outcome !== 'question')
    throw new Error(`No question: ${result.outcome}`);
  for (const language of LANGUAGES)
    expect(wordQuestion(result.question, language).text).toMatch(/\?$/);
  const { text, choices } = wordQuestion(result.question, 'en');
  const rows = await Promise.all(
    choices.map(({ answers }) => rowsIn(file, { ...options, ...answers })),
  );
  return [text, ...rows.map(([first]) => first)];
}

describe('date order', () => {
  const unclear = table(
    '03/04/2026,FERNLEAF,-1.00',
    '05/04/2026,BRAMBLE,-2.00',
  );

  it('is asked when every day could be a month', async () => {
    expect(await asked(unclear)).toEqual([
      'Is 03/04/2026 3 April 2026 or 4 March 2026?',
      '2026-04-03 1.00 FERNLEAF',
      '2026-03-04 1.00 FERNLEAF',
    ]);
  });

  it('follows the file’s proof over a remembered answer', async () => {
    const { accounts, layout } = await statement(
      `${unclear}\n23/04/2026,RIDGEWAY,-3.00`,
      { dateOrder: 'mdy' },
    );
    expect([accounts[0]?.rows[0]?.date, layout.provenOrder]).toEqual([
      '2026-04-03',
      'dmy',
    ]);
  });

  it.each([
    ['points', unclear.replaceAll('/', '.')],
    ['a title', `Exported on 25/04/2026\n${unclear}`],
    ['the heading', unclear.replace('Date', 'Date (DD/MM/YYYY)')],
    [
      'a second date',
      'Date,Posted,Description,Amount\n03/04/2026,13/04/2026,FERNLEAF,-1.00',
    ],
    [
      'a named currency and close dates',
      unclear.replace('Amount', 'Amount (GBP)'),
    ],
    [
      'the sorting',
      table(
        ...['03/04', '09/04', '02/05', '11/05', '01/06'].map(
          (day) => `${day}/2026,FERNLEAF,-1.00`,
        ),
      ),
    ],
  ])('is settled by %s', async (_, file) => {
    expect((await rowsIn(file))[0]).toBe('2026-04-03 1.00 FERNLEAF');
  });

  it('never puts rows in the future', async () => {
    expect((await rowsIn(unclear, { today: '2026-04-08' }))[0]).toBe(
      '2026-04-03 1.00 FERNLEAF',
    );
  });

  it('is asked in QIF too', async () => {
    expect((await asked("!Type:Bank\nD3/ 4'26\nT-1.00\nPFERNLEAF\n^"))[1]).toBe(
      '2026-04-03 1.00 FERNLEAF',
    );
  });
});

describe('sign', () => {
  const positive = table(
    '2026-03-02,FERNLEAF,38.25',
    '2026-03-03,BRAMBLE,5.10',
  );

  it('is asked when every amount is positive and nothing says why', async () => {
    expect(await asked(positive)).toEqual([
      'Is 38.25 for “FERNLEAF” money you spent or money you received?',
      '2026-03-02 38.25 FERNLEAF',
      '2026-03-02 -38.25 FERNLEAF',
    ]);
  });

  it.each([
    ['on a card', positive, 'credit', 38.25],
    ['on savings', positive, 'savings', -38.25],
    [
      'beside a card repayment',
      `${positive}\n2026-03-09,PAYMENT - THANK YOU,-40.00`,
      null,
      38.25,
    ],
    [
      'beside negative pay',
      `${positive}\n2026-03-09,QUILLON PAYROLL,-900.00`,
      'checking',
      38.25,
    ],
    [
      'beside a negative purchase',
      `${positive}\n2026-03-09,POS RIDGEWAY,-9.00`,
      'checking',
      -38.25,
    ],
    [
      'on a card with more repayments than purchases',
      table(
        '2026-03-02,FERNLEAF,38.25',
        '2026-03-03,AUTOPAY,-5.00',
        '2026-03-04,ONLINE PAYMENT,-5.00',
      ),
      'credit',
      38.25,
    ],
  ] as const)('is clear %s', async (_, file, accountType, amount) => {
    expect((await rowsIn(file, { accountType }))[0]).toBe(
      `2026-03-02 ${amount} FERNLEAF`,
    );
  });

  it('is asked only for the rows whose type does not say', async () => {
    const file =
      'Date,Type,Description,Amount\n2026-03-02,Other,FERNLEAF,1.00\n2026-03-03,Debit,BRAMBLE,2.00\n2026-03-04,Credit,QUILLON,3.00';
    expect((await asked(file))[0]).toContain('FERNLEAF');
    expect(await rowsIn(file, { outflow: 'positive' })).toEqual([
      '2026-03-02 1.00 FERNLEAF',
      '2026-03-03 2.00 BRAMBLE',
      '2026-03-04 -3.00 QUILLON',
    ]);
  });

  it('is asked when an OFX file’s debits have no minus', async () => {
    const file = anOfx([
      '<TRNTYPE>DEBIT<DTPOSTED>20260302<TRNAMT>4.00<NAME>FERNLEAF',
      '<TRNTYPE>CREDIT<DTPOSTED>20260303<TRNAMT>9.00<NAME>QUILLON',
    ]);
    expect((await asked(file)).slice(1)).toEqual([
      '2026-03-02 4.00 FERNLEAF',
      '2026-03-02 -4.00 FERNLEAF',
    ]);
    expect((await rowsIn(file, { outflow: 'positive' }))[1]).toBe(
      '2026-03-03 -9.00 QUILLON',
    );
  });

  it('takes no answer where the file marks each row, but can be swapped', async () => {
    const file = 'Date,Description,Debit,Credit\n2026-03-02,FERNLEAF,1.00,';
    expect(await rowsIn(file, { outflow: 'positive' })).toEqual([
      '2026-03-02 1.00 FERNLEAF',
    ]);
    expect(await rowsIn(file, { swapped: true })).toEqual([
      '2026-03-02 -1.00 FERNLEAF',
    ]);
  });
});

describe('columns and numbers', () => {
  it('asks which of two unnamed numbers is the amount', async () => {
    expect(
      await asked(
        '2026-03-02,FERNLEAF,-10.00,-8.61\n2026-03-03,BRAMBLE,-20.00,-17.22',
      ),
    ).toEqual([
      'Which column holds each transaction’s amount: Column 3 (-10.00) or Column 4 (-8.61)?',
      '2026-03-02 10.00 FERNLEAF',
      '2026-03-02 8.61 FERNLEAF',
    ]);
  });

  it('asks whether a point marks thousands', async () => {
    expect(
      (
        await asked(
          table('2026-03-02,WARUNG,-12.500', '2026-03-03,OJEK,-4.350'),
        )
      ).slice(1),
    ).toEqual(['2026-03-02 12500.00 WARUNG', '2026-03-02 12.50 WARUNG']);
  });

  it('shows the columns that it chose, and takes a correction', async () => {
    const file =
      'Date,Posted,Payee,Details,Amount,Tip\n2026-03-02,2026-03-04,FERNLEAF,Order seven,-9.00,-1.00';
    const { layout } = await statement(file);
    expect(layout.columns).toEqual({
      date: 0,
      description: 2,
      amount: 4,
      moneyOut: null,
      moneyIn: null,
    });
    expect(layout.sampleRows).toEqual([file.split('\n')[1]?.split(',')]);
    expect(
      await rowsIn(file, { columns: { date: 1, description: 3, moneyOut: 5 } }),
    ).toEqual(['2026-03-04 1.00 Order seven']);
  });

  it('signs two exports of one layout alike, asked or not', async () => {
    const [first, second, other] = await Promise.all(
      [
        table('03/04/2026,FERNLEAF,-1.00'),
        table('23/05/2026,BRAMBLE,-2.00'),
        'Date,Payee,Amount\n2026-03-02,AA,-1',
      ].map(async (file) => (await reading(file)).layout?.signature),
    );
    expect(first).toBe(second);
    expect(first).not.toBe(other);
  });
});

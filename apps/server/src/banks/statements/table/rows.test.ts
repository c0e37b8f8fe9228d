import { describe, expect, it } from 'vitest';
import { rowsIn, statement } from '../testing/read';

describe('rows', () => {
  it('joins text that runs onto the next row or line', async () => {
    expect(
      await rowsIn(`
      Date,Description,Withdrawals,Deposits
      2026-03-02,CARD PURCHASE,6.60,
      ,COPPER KETTLE CAFE
      2026-03-03,"FERNLEAF
      GROCER",12.00,`),
    ).toEqual([
      '2026-03-02 6.60 CARD PURCHASE COPPER KETTLE CAFE',
      '2026-03-03 12.00 FERNLEAF GROCER',
    ]);
  });

  it('gives a day’s later rows the date of its first', async () => {
    expect(
      await rowsIn(`
      Date,Description,Amount
      2026-03-02,FERNLEAF,-1.00
      ,TRAMLINE,-2.00
      2026-03-03,BRAMBLE,-3.00
      ,RIDGEWAY,-4.00
      ,Total,-10.00`),
    ).toEqual([
      '2026-03-02 1.00 FERNLEAF',
      '2026-03-02 2.00 TRAMLINE',
      '2026-03-03 3.00 BRAMBLE',
      '2026-03-03 4.00 RIDGEWAY',
    ]);
  });

  it('loses no row to a stray quote or an unquoted comma', async () => {
    expect(
      await rowsIn(`
      Date,Description,Amount,Category
      2026-03-02,"BIG" BURGER,-1.00,Food
      2026-03-03,BRAMBLE, INC,-2.00,Shops
      2026-03-04,"12 PIZZA,-3.00,Food
      2026-03-05,7" SINGLE,-4.00,Music`),
    ).toEqual([
      '2026-03-02 1.00 BIG" BURGER',
      '2026-03-03 2.00 BRAMBLE, INC',
      '2026-03-04 3.00 12 PIZZA',
      '2026-03-05 4.00 7" SINGLE',
    ]);
  });

  it('keeps shops whose names sound like summaries', async () => {
    expect(
      await rowsIn(`
      Date,Description,Amount
      2026-03-02,NEW BALANCE,-80.00
      2026-03-03,BALANCE TRANSFER FEE,-5.00
      2026-03-04,TOTAL,-40.00`),
    ).toHaveLength(3);
  });

  it('reads a reversal in the column of its purchase', async () => {
    expect(
      await rowsIn(`
      Date,Description,Debit,Credit
      2026-03-02,FERNLEAF,10.00,
      2026-03-03,BRAMBLE,20.00,
      2026-03-04,BRAMBLE,-20.00,
      2026-03-05,PAYMENT,,-30.00`),
    ).toEqual([
      '2026-03-02 10.00 FERNLEAF',
      '2026-03-03 20.00 BRAMBLE',
      '2026-03-04 -20.00 BRAMBLE',
      '2026-03-05 -30.00 PAYMENT',
    ]);
  });

  it('sees a deposit column that is filled once in a long file', async () => {
    const spending = '2026-03-02,FERNLEAF,4.10,\n'.repeat(701);
    expect(
      await rowsIn(`${spending}2026-03-03,QUILLON,,900.00\n${spending}`),
    ).toContain('2026-03-03 -900.00 QUILLON');
  });

  it('marks pending rows, and says which rows it left out', async () => {
    const file = `
      Date,Description,Amount,Status
      ,TRAMLINE,-2.90,Pending
      2026-03-05,SALTMARSH,-45.00,Pending
      2026-03-04,BRAMBLE,-9.00,Declined
      2026-03-03,RATE CHANGE,,
      2026-03-02,FERNLEAF,-12.60,Posted`;
    expect(await rowsIn(file)).toEqual([
      '2026-03-02 12.60 FERNLEAF',
      '2026-03-05 45.00 SALTMARSH (pending)',
    ]);
    expect((await statement(file)).cautions).toEqual([
      { about: 'undated', row: 2, count: 1 },
      { about: 'notCompleted', row: 4, count: 1 },
      { about: 'noAmount', row: 5, count: 1 },
    ]);
  });

  it('takes no status from free text', async () => {
    expect(
      await rowsIn(
        'Date,Payee,Amount,Info\n2026-03-02,RAILCO,-9.00,Fee for the ticket that you cancelled',
      ),
    ).toHaveLength(1);
  });

  it('takes a section’s title as its status', async () => {
    expect(
      await rowsIn(`
      Date,Description,Amount
      Pending Transactions
      2026-03-05,SALTMARSH,-45.00
      Posted Transactions
      2026-03-02,FERNLEAF,-12.60`),
    ).toEqual([
      '2026-03-02 12.60 FERNLEAF',
      '2026-03-05 45.00 SALTMARSH (pending)',
    ]);
  });

  it('reads the longest table, and says that it left the others out', async () => {
    const file = `
      Date,Description,Debit,Credit
      2026-03-01,TRAMLINE,2.90,

      Booking date,Amount,Payee,Balance
      2026-03-02,-12.60,FERNLEAF,87.40
      2026-03-03,-7.40,BRAMBLE,80.00

      Due date,Amount,Payee
      2026-04-05,-45.00,SALTMARSH`;
    expect(await rowsIn(file)).toEqual([
      '2026-03-02 12.60 FERNLEAF',
      '2026-03-03 7.40 BRAMBLE',
    ]);
    expect((await statement(file)).cautions).toEqual([
      { about: 'otherTable', row: 2, count: 2 },
    ]);
  });

  it('leaves the member’s own notes out, so that adding one makes no second row', async () => {
    const { accounts } = await statement(
      'Date,Payee,Reference,Notes,Amount\n2026-03-02,FERNLEAF,Order 7,for the party,-9.00',
    );
    expect(accounts[0]?.rows[0]).toMatchObject({
      description: 'FERNLEAF',
      memo: 'Order 7',
    });
  });
});

describe('accounts', () => {
  it('splits by account and by currency, and not by card', async () => {
    const { accounts } = await statement(`
      Date,Description,Amount,Currency,Account Name,Card No.
      2026-03-02,FERNLEAF,-1.00,USD,Checking,1111
      2026-03-03,BRAMBLE,-2.00,USD,Silver Card,2222
      2026-03-04,HINOKI,-300,JPY,Silver Card,2222
      2026-03-05,RIDGEWAY,-4.00,USD,Checking,3333`);
    expect(
      accounts.map(({ name, type, currency, rows }) => [
        name,
        type,
        currency,
        rows.length,
      ]),
    ).toEqual([
      ['Checking', 'checking', 'USD', 2],
      ['Silver Card', 'credit', 'USD', 1],
      ['Silver Card', 'credit', 'JPY', 1],
    ]);
  });

  it('reads a column for each currency', async () => {
    const { accounts } = await statement(
      'Date,Description,CAD$,USD$\n2026-03-02,FERNLEAF,-1.00,\n2026-03-03,BRAMBLE,,-2.00',
    );
    expect(
      accounts.map(({ currency, rows }) => [currency, rows[0]?.amount]),
    ).toEqual([
      ['CAD', 100],
      ['USD', 200],
    ]);
  });

  it('takes the number, currency, period and balance from the titles', async () => {
    const { accounts, namesCurrency } = await statement(`
      Account number:,000123456789
      Currency:,GBP
      Period:,01/03/2026 to 31/03/2026
      Closing balance as of 31/03/2026,"1,234.50"
      Date,Description,Amount
      02/03/2026,FERNLEAF,-1.00`);
    expect(namesCurrency).toBe(true);
    expect(accounts[0]).toMatchObject({
      key: '000123456789',
      currency: 'GBP',
      rows: [{ date: '2026-03-02' }],
      period: { from: '2026-03-01', to: '2026-03-31' },
      balance: { amount: 123450, date: '2026-03-31' },
    });
  });

  it('reads three decimals only for a currency that has them', async () => {
    const file =
      'Date,Description,Amount\n2026-03-02,SOUK,-12.500\n2026-03-03,TAXI,-950';
    expect(await rowsIn(file, { currency: 'KWD' })).toEqual([
      '2026-03-02 12.500 SOUK',
      '2026-03-03 950.000 TAXI',
    ]);
    expect(await rowsIn(file, { currency: 'CLP' })).toEqual([
      '2026-03-02 12500 SOUK',
      '2026-03-03 950 TAXI',
    ]);
  });
});

describe('a running balance', () => {
  it('closes on the last row, whatever the order within a day', async () => {
    const { accounts, cautions } = await statement(`
      Date,Description,Amount,Balance
      2026-03-03,BRAMBLE,-5.00,85.00
      2026-03-03,RIDGEWAY,-6.00,79.00
      2026-03-02,FERNLEAF,-10.00,90.00`);
    expect(accounts[0]?.balance).toEqual({ amount: 7900, date: '2026-03-03' });
    expect(cautions).toEqual([]);
  });

  it('shows where a row was dropped', async () => {
    const { cautions } = await statement(`
      Date,Description,Amount,Balance
      2026-03-02,FERNLEAF,-10.00,90.00
      2026-03-03,BRAMBLE,-5.00,85.00
      2026-03-05,RIDGEWAY,-6.00,70.00
      2026-03-06,TRAMLINE,-1.00,69.00`);
    expect(cautions).toEqual([{ about: 'balanceGap', row: 4, count: 1 }]);
  });

  it('may be printed once a day', async () => {
    const { accounts, cautions } = await statement(`
      Date,Description,Amount,Balance
      2026-03-02,FERNLEAF,-10.00,90.00
      2026-03-03,BRAMBLE,-5.00,
      2026-03-03,RIDGEWAY,-6.00,79.00`);
    expect([accounts[0]?.balance?.amount, cautions]).toEqual([7900, []]);
  });

  it('shows that positive amounts are money out', async () => {
    expect(
      await rowsIn(`
      Date,Description,Amount,Balance
      2026-03-02,AA,10.00,90.00
      2026-03-03,BB,-50.00,140.00
      2026-03-04,CC,-6.00,146.00`),
    ).toEqual([
      '2026-03-02 10.00 AA',
      '2026-03-03 -50.00 BB',
      '2026-03-04 -6.00 CC',
    ]);
  });

  it('is debt on a card, whichever sign the bank gives it', async () => {
    for (const sign of ['', '-']) {
      const { accounts } = await statement(
        `Date,Description,Amount,Balance\n2026-03-02,AA,10.00,${sign}110.00\n2026-03-03,BB,5.00,${sign}115.00`,
        { accountType: 'credit' },
      );
      expect(accounts[0]).toMatchObject({
        rows: [{ amount: 1000 }, { amount: 500 }],
        balance: { amount: -11500 },
      });
    }
  });
});

describe('rows that would mislead', () => {
  it('reads a wallet’s IN and OUT, and leaves out a conversion', async () => {
    const file = `
      Status,Direction,Created on,Source fee amount,Source name,Source amount (after fees),Source currency,Target name,Target amount (after fees),Target currency
      COMPLETED,OUT,2026-05-20 18:00:00,0.21,A Member,43.00,GBP,Trattoria Lume,50.00,EUR
      COMPLETED,NEUTRAL,2026-05-14 12:00:00,0.00,A Member,200.00,GBP,A Member,232.00,EUR
      COMPLETED,IN,2026-05-13 07:00:00,0.00,Harbour Works,1200.00,GBP,A Member,1200.00,GBP`;
    expect(await rowsIn(file)).toEqual([
      '2026-05-13 -1200.00 Harbour Works',
      '2026-05-20 43.21 Trattoria Lume',
    ]);
    expect((await statement(file)).cautions).toEqual([
      { about: 'neutral', row: 3, count: 1 },
    ]);
  });

  it('cautions about a last amount that may be cut off', async () => {
    const file =
      'Date,Name,Amount\n2026-03-02,FERNLEAF,-42.10\n2026-03-03,KETTLE,-3.80\n2026-03-04,RENT,-12';
    expect((await statement(file)).cautions).toEqual([
      { about: 'cutAmount', row: 4, count: 1 },
    ]);
    expect((await statement(`${file}\n`)).cautions).toEqual([]);
    expect((await statement(`${file}00.00`)).cautions).toEqual([]);
  });

  it.each(['FERNLEAF', ''])(
    'takes no "No" for a description, beside "%s"',
    async (first) => {
      const file = `Date,Description,Amount,Flagged\n2026-03-02,${first},-42.10,No\n2026-03-03,,-3.80,No`;
      expect(await rowsIn(file)).toEqual([
        `2026-03-02 42.10 ${first}`,
        '2026-03-03 3.80 ',
      ]);
    },
  );
});

it('keeps a shop called Total among rows that share their day’s date', async () => {
  const file =
    'Date,Details,Amount\n2026-03-02,FERNLEAF,-1.00\n,TOTAL ACCESS,-2.00\n,KETTLE,-3.00\n,Total for March,-6.00\n2026-04-01,QUILLON,9.00';
  expect(await rowsIn(file)).toEqual([
    '2026-03-02 1.00 FERNLEAF',
    '2026-03-02 2.00 TOTAL ACCESS',
    '2026-03-02 3.00 KETTLE',
    '2026-04-01 -9.00 QUILLON',
  ]);
});

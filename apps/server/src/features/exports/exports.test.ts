import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  linkSandbox,
  send,
  startStandIn,
  uploadStatement,
  type StandIn,
  type TestMember,
} from '../../testing';

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn({ now: '2026-06-15T12:00:00Z' });
});
afterAll(() => server.close());

const HOSTILE = [
  '=HYPERLINK("x","y")',
  '+1 SHOP',
  '@SUM(A1)',
  '-2+3 BAR',
  "'=quoted'",
  'A;=1+1',
  "B;'C",
  '0042',
  '<b>CAFÉ</b>, "X"',
];

async function holdings(member: TestMember) {
  const { accounts, transactions, merchantRules } = await member.sync();
  const nameOf = (id: string) =>
    accounts.find((account) => account.id === id)?.name;
  return {
    merchantRules,
    accounts: accounts
      .map(({ name, mask, type, currency, currentBalance }) =>
        [name, mask, type, currency, currentBalance].join(),
      )
      .sort(),
    rows: transactions
      .map((row) =>
        [
          row.date,
          row.amount,
          row.description,
          nameOf(row.accountId),
          row.userCategory ?? row.category,
          row.userCategory,
          row.pending,
          row.excluded,
          row.excludedAs,
          row.note,
          row.merchantName,
          row.isTransfer,
        ].join(),
      )
      .sort(),
  };
}

async function withHostileRows(): Promise<TestMember> {
  const member = await server.signUp();
  const rows = HOSTILE.map((text, at) => [`2026-06-0${at + 1}`, text, '-1.50']);
  await uploadStatement(
    member,
    Papa.unparse([['Date', 'Description', 'Amount'], ...rows]),
  );
  return member;
}

describe('GET /export.csv', () => {
  it('is a download for its owner only, free or not', async () => {
    await withHostileRows();
    const response = await (await server.signUp()).request('GET /export.csv');
    expect(response.headers.get('content-type')).toBe(
      'text/csv; charset=utf-8',
    );
    expect(response.headers.get('content-disposition')).toContain(
      'transactions.csv',
    );
    expect((await response.text()).trim().split('\n')).toHaveLength(1);
    expect((await send(server.url, 'GET /export.csv')).status).toBe(401);
  });

  it('holds no cell that a spreadsheet would run, with either list separator', async () => {
    const file = await (await withHostileRows()).call('GET /export.csv');
    for (const delimiter of [',', ';']) {
      const cells = Papa.parse<string[]>(file, { delimiter }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }
    expect(file).toContain(",'0042,");
  });

  it('gives another member the same text back', async () => {
    const other = await server.signUp();
    await uploadStatement(
      other,
      await (await withHostileRows()).call('GET /export.csv'),
    );
    const { transactions } = await other.sync();
    expect(
      transactions.map(({ description }) => description).reverse(),
    ).toEqual(HOSTILE);
  });

  it('gives another member the same accounts, rows and edits', async () => {
    const member = await server.signUp();
    await linkSandbox(member);
    const spending = (await member.sync()).transactions.filter(
      (row) => !row.isTransfer && !row.pending,
    );
    for (const [at, body] of [
      { userCategory: 'giving' as const },
      { excluded: true },
      { isTransfer: true },
      { oneOff: true, note: '=for Ana, "at last"' },
      { userCategory: 'health' as const, alwaysForMerchant: true },
    ].entries()) {
      await member.call('PATCH /transactions/:id', {
        params: { id: spending[at]!.id },
        body,
      });
    }
    const { merchantKey } = spending[9]!;
    const edit = { name: '+Our place' };
    await member.call('PATCH /merchants', { body: { merchantKey, edit } });
    const other = await server.signUp();
    await uploadStatement(other, await member.call('GET /export.csv'));
    const held = await holdings(other);
    expect(held).toEqual(await holdings(member));
    expect(held.merchantRules).toContainEqual(expect.objectContaining(edit));
    expect((await member.call('GET /export.json')).merchantRules).toEqual(
      held.merchantRules,
    );
  });

  it('reads the shorter file that release 0.1.0 wrote', async () => {
    const member = await server.signUp();
    await uploadStatement(
      member,
      `Date,Description,Money out,Money in,Currency,Account,Account ending,Account type,Merchant,Category,Status,Transfer,Excluded,Your category,You marked as transfer,Balance,Balance date
2026-06-01,QUILLON,9.00,,USD,Card,,credit,Quillon,giving,posted,no,yes,giving,,,`,
    );
    expect(await member.sync()).toMatchObject({
      accounts: [{ type: 'credit' }],
      transactions: [
        { amount: '9.00', userCategory: 'giving', excluded: true },
      ],
    });
  });

  it('imports again after a spreadsheet has saved it', async () => {
    const member = await server.signUp();
    await linkSandbox(member);
    const resaved = (await member.call('GET /export.csv'))
      .replace(/(?<=^|,)(\d{4})-0?(\d+)-0?(\d+)(?=,|\r)/gm, '$2/$3/$1')
      .replace(/\.00,/g, ',');
    const other = await server.signUp();
    await uploadStatement(other, resaved);
    expect(await holdings(other)).toEqual(await holdings(member));
  });

  it('adds nothing when its owner uploads it', async () => {
    const member = await withHostileRows();
    const before = await holdings(member);
    await uploadStatement(member, await member.call('GET /export.csv'));
    expect(await holdings(member)).toEqual(before);
  });
});

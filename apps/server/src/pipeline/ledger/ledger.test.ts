import { eachDay } from '@finance-habit/core/calendar';
import { afterAll, describe, expect, test } from 'vitest';
import { Draft } from '../../db/draft';
import { LinkingPage, startStandIn, uploadStatement } from '../../testing';

const server = await startStandIn({ now: '2026-12-20T12:00:00Z' });
afterAll(() => server.close());

const csv = (...rows) => ['Date,Description,Amount', ...rows.flat()].join('\n');
/** One purchase a day, each for its own amount. */
const daily = (from, to, shop = 'FERNLEAF GROCER', rest = '') =>
  eachDay({ from: `2026-${from}`, to: `2026-${to}` }).map(
    (day) => `${day},${shop},-${day.slice(5).replace('-', '.')}${rest}`,
  );
const range = (from, to) => ({ from: `2026-${from}`, to: `2026-${to}` });

async function memberWith(content, choices?) {
  const member = await server.signUp();
  await uploadStatement(member, content, choices);
  return { member, ...(await member.sync()) };
}

async function undo(member, fileName) {
  const { uploads } = await member.call('GET /uploads');
  const { id } = uploads.find((upload) => upload.fileName === fileName);
  await member.call('DELETE /uploads/:id', { params: { id } });
}

const edit = (member, { id }, body) =>
  member.call('PATCH /transactions/:id', { params: { id }, body });

describe('missing days', () => {
  const first = csv(daily('05-01', '06-09'));
  const second = csv(daily('06-17', '06-25'));
  const coverageOf = async (member) =>
    (await member.sync()).accounts[0].coverage;

  test('a week between two statements is named, and stays unknown', async () => {
    const { member } = await memberWith(first);
    const page = await LinkingPage.open(member);
    const { text } = await page.preview({ 'b.csv': second });
    expect(text).toMatch(
      /No statement shows these days.*10 June 2026 to 16 June/,
    );
    await page.save({ 'b.csv': second });
    expect(await coverageOf(member)).toEqual([
      range('05-01', '06-09'),
      range('06-17', '06-25'),
    ]);
  });

  test('so are the days before a first row on the 7th', async () => {
    const page = await LinkingPage.open(await server.signUp());
    const { text } = await page.preview({
      'a.csv': csv(daily('05-07', '06-09')),
    });
    expect(text).toMatch(/No statement shows these days.* 1 May 2026 to 6 May/);
  });

  test('the member can say that nothing was spent, while uploading or later', async () => {
    const { member, accounts } = await memberWith(first);
    await uploadStatement(member, second, { wasIdle: true, fileName: 'b.csv' });
    expect(await coverageOf(member)).toEqual([range('05-01', '06-25')]);
    await undo(member, 'b.csv');
    expect(await coverageOf(member)).toEqual([range('05-01', '06-09')]);

    await uploadStatement(member, second);
    await member.call('PATCH /accounts/:id', {
      params: { id: accounts[0].id },
      body: { wasIdle: [range('01-01', '12-31')] },
    });
    expect(await coverageOf(member)).toEqual([range('05-01', '06-25')]);
  });

  test('a weekly export covers the card that it leaves out for two quiet weeks', async () => {
    const member = await server.signUp();
    for (const [from, to, hasCard] of [
      ['06-01', '06-07', true],
      ['06-08', '06-14', false],
      ['06-15', '06-21', false],
      ['06-22', '06-28', true],
    ]) {
      const rows = [
        ...daily(from, to, 'FERNLEAF GROCER', ',11112222'),
        ...daily(from, to, 'RIDGEWAY FUEL', ',33334444'),
        ...(hasCard ? daily(from, to, 'SALTMARSH GRILL', ',55556666') : []),
      ];
      const headings = 'Date,Description,Amount,Account Number';
      await uploadStatement(member, [headings, ...rows].join('\n'));
    }
    const { accounts } = await member.sync();
    expect(accounts.map(({ coverage }) => coverage)).toEqual(
      Array(3).fill([range('06-01', '06-28')]),
    );
  });
});

describe('undoing', () => {
  test('a wrong file leaves no balance, lost hold, number or sign behind', async () => {
    const file = (...rows) =>
      ['Date,Description,Amount,Balance,Status', ...rows].join('\n');
    const good = [
      '2026-06-01,ACME PAYROLL,3000.00,19000.00,Posted',
      '2026-06-10,FERNLEAF GROCER,-51.12,18948.88,Posted',
      '2026-06-11,SALTMARSH GRILL,-45.00,,Pending',
    ];
    const { member, links, accounts, transactions } = await memberWith(
      file(...good),
    );
    const { id } = accounts[0];
    const wrong = file(
      'Account number: 99998888',
      '2026-06-08,QUAY BOOKS,45.00,331.02,Posted',
      '2026-06-25,MOSS GARAGE,84.49,415.51,Posted',
    ).replace(/(.*)\n(.*)\n/, '$2\n$1\n');
    await uploadStatement(member, wrong, {
      linkId: links[0].id,
      fileName: 'wrong.csv',
      answers: { outflow: 'negative', swapped: true },
      accounts: { 0: { target: id, confirmed: id } },
    });
    expect((await member.sync()).accounts).toMatchObject([
      { currentBalance: '415.51', mask: '8888' },
    ]);
    await undo(member, 'wrong.csv');
    expect(await member.sync()).toMatchObject({ accounts, transactions });

    const next = '2026-06-12,RIDGEWAY FUEL,-30.00,18918.88,Posted';
    await uploadStatement(member, file(good[0], good[1], next));
    const after = await member.sync();
    expect(after.accounts).toHaveLength(1);
    expect(after.transactions[0].amount).toBe('30.00');
  });

  test('a big file leaves the rows of a smaller one, with their ids and edits', async () => {
    const big = csv(daily('03-01', '05-31'));
    const { member, transactions } = await memberWith(big, {
      fileName: 'big.csv',
    });
    const april = transactions.filter(({ date }) => date.startsWith('2026-04'));
    april[3] = await edit(member, april[3], { userCategory: 'giving' });
    await uploadStatement(member, csv(daily('04-01', '04-30')));
    await undo(member, 'big.csv');
    expect((await member.sync()).transactions).toEqual(april);
  });

  test('the only link takes its edits and merchant rules with it', async () => {
    const file = csv(daily('03-01', '03-20'));
    const { member, links, transactions } = await memberWith(file);
    const always = { userCategory: 'giving', alwaysForMerchant: true };
    await edit(member, transactions[0], always);
    await member.call('DELETE /links/:id', { params: { id: links[0].id } });
    await uploadStatement(member, file);
    const again = await member.sync();
    expect(again.merchantRules).toEqual([]);
    expect(
      again.transactions.filter((row) => row.category !== 'groceries'),
    ).toEqual([]);
  });
});

describe('which account, and of what type', () => {
  const purchases = (sign) => [
    `2026-03-06,RIDGEWAY FUEL,${sign}55.50`,
    `2026-03-14,FERNLEAF GROCER,${sign}80.00`,
    `2026-03-24,COPPER KETTLE CAFE,${sign}4.20`,
  ];

  test.each([
    ['PAYMENT RECEIVED THANK YOU', '-', ''],
    ['Payment By Direct Debit', '', '-'],
  ])(
    'a card is known by "%s", whichever sign it gives purchases',
    async (text, out, back) => {
      const { accounts, transactions } = await memberWith(
        csv(purchases(out), `2026-03-25,${text},${back}135.50`),
      );
      expect(accounts).toMatchObject([{ type: 'credit' }]);
      expect(transactions).toMatchObject([
        { amount: '-135.50', isTransfer: true },
        { amount: '4.20' },
        {},
        {},
      ]);
    },
  );

  test('purchases alone are asked about when a linked account pays some card', async () => {
    const { member } = await memberWith(
      csv(
        '2026-03-01,ACME PAYROLL,2000.00',
        '2026-03-20,CREDIT CARD PAYMENT,-90.00',
      ),
    );
    const page = await LinkingPage.open(member);
    const choices = { files: { 0: { currency: 'USD' } } };
    const { status, text } = await page.save(
      { 'b.csv': csv(purchases('-')) },
      choices,
    );
    expect([status, text]).toEqual([
      200,
      expect.stringContaining('What kind of account is this?'),
    ]);
  });

  test('an account that is mostly paid into is not turned round as a card', async () => {
    const { accounts, transactions } = await memberWith(
      csv(
        ['03', '10', '17'].map((day) => `2026-03-${day},DEPOSIT,50.00`),
        '2026-03-20,PAYMENT TO QUILLON,-20.00',
      ),
      { answers: { outflow: 'negative' } },
    );
    expect(accounts).toMatchObject([{ type: 'checking' }]);
    expect(transactions[0].amount).toBe('20.00');
  });

  test.each([10, 2])(
    'two cards with one daily fare and %i other rows each are two accounts',
    async (others) => {
      const fares = eachDay(range('06-01', '06-30')).map(
        (day) => `${day},TRAMLINE FARE,-2.90`,
      );
      const card = (shop, digit) =>
        csv(
          [...fares, ...daily('06-11', `06-${10 + others}`, shop)]
            .map((line) => line.replace(/-06\./, `-${digit}.`))
            .sort(),
        );
      const { member } = await memberWith(card('FERNLEAF GROCER', 7));
      await uploadStatement(member, card('RIDGEWAY FUEL', 8));
      const { accounts, transactions } = await member.sync();
      expect(accounts).toHaveLength(2);
      expect(transactions).toHaveLength(2 * (30 + others));
    },
  );
});

describe('currencies', () => {
  const goal = {
    name: 'Holiday',
    type: 'save',
    targetAmount: '900',
    targetDate: '2027-09-01',
  };

  test('a longer history in pounds leaves the main currency as it was', async () => {
    const { member } = await memberWith(csv(daily('06-01', '06-10')));
    await uploadStatement(member, csv(daily('01-01', '06-10')), {
      currency: 'GBP',
    });
    expect((await member.sync()).user.currency).toBe('USD');
  });

  test('a wrong one can be corrected, and rows, edits and goals stay', async () => {
    const { member, accounts, transactions } = await memberWith(
      csv('2026-06-01,ACME PAYROLL,3000', '2026-06-10,FERNLEAF GROCER,-1200'),
    );
    await edit(member, transactions[0], { userCategory: 'giving' });
    await member.call('POST /goals', { body: goal });
    const correct = async (currency) => {
      const params = { id: accounts[0].id };
      await member.call('PATCH /accounts/:id', { params, body: { currency } });
      return member.sync();
    };
    const kept = { id: transactions[0].id, userCategory: 'giving' };
    expect(await correct('GBP')).toMatchObject({
      user: { currency: 'GBP' },
      goals: [{ currency: 'GBP', targetAmount: '900.00' }],
      transactions: [{ ...kept, currency: 'GBP', amount: '1200.00' }, {}],
    });
    expect((await correct('JPY')).transactions[0]).toMatchObject({
      ...kept,
      currency: 'JPY',
      amount: '1200',
    });
  });
});

test('new rules mend old rows, and keep their ids and the merchants that are pointed at', async () => {
  const { member, user, transactions } = await memberWith(
    csv(daily('06-01', '06-03'), daily('06-04', '06-06', 'FERNLEAF GROCER 12')),
  );
  // As a release would have left them that knew no grocers, and took one shop for two.
  const keyOf = ({ date }) => (date < '2026-06-04' ? 'fern' : 'fern 12');
  await server.services.members.write(user.id, (draft) => {
    const rows = draft.ledger.rows.map((row) => ({
      ...row,
      found: 'other',
      category: 'other',
      merchantKey: keyOf(row),
    }));
    draft.cacheLedger({ ...draft.ledger, rows });
  });
  for (const scopeValue of ['fern', 'fern 12']) {
    const rule = {
      scope: 'merchant',
      limitType: 'count',
      limit: '2',
      period: 'week',
    };
    await member.call('POST /habits', {
      body: { ...rule, name: 'Less', scopeValue },
    });
  }
  const { store } = server.services.members;
  const outdated = new Draft(await store.load(user.id));
  outdated.updateProfile({ rulesVersion: 0 });
  await store.commit(outdated);

  expect((await member.sync()).transactions).toEqual(
    transactions.map((row) => ({ ...row, merchantKey: keyOf(row) })),
  );
  await uploadStatement(
    member,
    csv(
      daily('06-01', '06-03'),
      daily('06-04', '06-06', 'FERNLEAF GROCER 12'),
      daily('06-07', '06-07'),
    ),
  );
  expect((await member.sync()).transactions[0].merchantKey).toBe('fern');
});

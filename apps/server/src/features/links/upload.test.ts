import { afterAll, describe, expect, test } from 'vitest';
import { MAX_BYTES } from '../../banks/statements';
import { LinkingPage, startStandIn, uploadStatement } from '../../testing';

const server = await startStandIn({ now: '2026-12-20T12:00:00Z' });
afterAll(() => server.close());

const SHOPS = ['FERNLEAF GROCER', 'ALDER BAKERY', 'QUAY BOOKS'];

/** A purchase on each of the days 1 to 20. */
function month(number, { shops = SHOPS, cents = 0 } = {}) {
  return Array.from({ length: 20 }, (_, index) => {
    const date = `2026-${pad(number)}-${pad(index + 1)}`;
    const amount = `-${number * 20 + index}.${pad(cents)}`;
    return `${date},${shops[index % shops.length]},${amount}`;
  });
}
const pad = (number) => String(number).padStart(2, '0');
const csv = (...rows) => ['Date,Description,Amount', ...rows.flat()].join('\n');
const ofx = (account, day) => `<OFX><STMTRS><CURDEF>USD
<BANKACCTFROM><ACCTID>${account}<ACCTTYPE>CHECKING</BANKACCTFROM><BANKTRANLIST>
<STMTTRN><DTPOSTED>${day}<TRNAMT>-4.50<FITID>${day}<NAME>ALDER BAKERY</STMTTRN>
</BANKTRANLIST></STMTRS></OFX>`;

async function memberWith(content, choices?) {
  const member = await server.signUp();
  await uploadStatement(member, content, choices);
  const { links, accounts } = await member.sync();
  return { member, linkId: links[0].id, accountId: accounts[0].id };
}

async function sizes(member) {
  const { links, accounts, uploads, transactions } = await member.sync();
  return [links, accounts, uploads, transactions].map(({ length }) => length);
}

describe('finding the account', () => {
  test('the same file again adds nothing, even as a new link', async () => {
    const { member } = await memberWith(csv(month(1)), { currency: 'GBP' });
    const page = await LinkingPage.open(member);
    const { text } = await page.save({ 'copy.csv': csv(month(1)) });
    expect(text).toContain('0 new, 20 already here');
    expect(await sizes(member)).toEqual([1, 1, 1, 20]);
  });

  test('a file with only the pending version of a posted row brings its purchase date', async () => {
    const file = (row) =>
      [
        'Date,Description,Amount,Status',
        ...month(1).map((line) => `${line},Posted`),
        row,
      ].join('\n');
    const { member, linkId } = await memberWith(
      file('2026-01-20,JUNIPER GRILL,-48.00,Posted'),
    );
    const pending = file('2026-01-18,JUNIPER GRILL,-40.00,Pending');
    await uploadStatement(member, pending, { linkId });
    const { transactions } = await member.sync();
    expect(
      transactions.filter((row) => row.description === 'JUNIPER GRILL'),
    ).toMatchObject([{ date: '2026-01-18', amount: '48.00', pending: false }]);
  });

  test('undoing an upload takes its rows out of every proof, and keeps the badges', async () => {
    const { member, linkId } = await memberWith(csv(month(1), month(2)));
    const covering = { linkId, from: '2026-02-01', to: '2026-06-20' };
    const later = csv(
      [2, 3, 4, 5, 6].flatMap((number) => month(number)),
      '2026-03-25,ACME PAYROLL,9000.00',
    );
    await uploadStatement(member, later, covering);
    await member.call('PATCH /check-up', { body: { isDue: false } });
    const { achievements: before, uploads } = await member.sync();
    const shown = before.flatMap(({ proof }) => proof.rows);
    expect(shown.some(({ date }) => date > '2026-03-01')).toBe(true);
    const { id } = uploads.find(({ period }) => period.to === covering.to);
    await member.call('DELETE /uploads/:id', { params: { id } });
    const { achievements, transactions } = await member.sync();
    const ids = transactions.map(({ id }) => id);
    const proofRows = achievements.flatMap(({ proof }) => proof.rows);
    expect(proofRows.filter(({ id }) => !ids.includes(id))).toEqual([]);
    expect(achievements).toHaveLength(before.length);
  });

  test('an overlapping file adds only what is new', async () => {
    const { member, linkId } = await memberWith(csv(month(1), month(2)));
    const page = await LinkingPage.open(member, linkId);
    const files = { 'next.csv': csv(month(2), month(3).slice(0, 12)) };
    expect((await page.preview(files)).text).toContain('12 new, 20 already');
    await page.save(files);
    expect(await sizes(member)).toEqual([1, 1, 2, 52]);
  });

  test('several files at once: two months of one account, and another account', async () => {
    const member = await server.signUp();
    await (
      await LinkingPage.open(member)
    ).save(
      {
        'jan.csv': csv(month(1)),
        'feb.csv': csv(month(2)),
        'card.csv': csv(month(1, { cents: 35 })),
      },
      {
        files: {
          0: { currency: 'USD' },
          2: { currency: 'USD', type: 'credit' },
        },
      },
    );
    expect(await sizes(member)).toEqual([2, 2, 3, 60]);
  });

  test('account numbers keep accounts apart, and find them again', async () => {
    const { member, linkId } = await memberWith(ofx('11112222', '20260105'));
    await uploadStatement(member, ofx('33334444', '20260105'), { linkId });
    await uploadStatement(member, ofx('11112222', '20260605'));
    expect(await sizes(member)).toEqual([1, 2, 3, 3]);
  });

  test('our own export finds the account that it came from', async () => {
    const { member } = await memberWith(ofx('11112222', '20260105'));
    await uploadStatement(member, await member.call('GET /export.csv'));
    expect(await sizes(member)).toEqual([1, 1, 2, 1]);
  });

  test.each([
    ['other transactions for the same days', month(1, { cents: 35 })],
    ['hardly any of its merchants', month(2, { shops: ['MOSS GARAGE'] })],
  ])('a file with %s joins only after a warning', async (warning, rows) => {
    const { member, linkId, accountId } = await memberWith(csv(month(1)));
    const page = await LinkingPage.open(member, linkId);
    const files = { 'other.csv': csv(rows) };
    expect((await page.save(files)).text).toContain(warning);
    expect(await sizes(member)).toEqual([1, 1, 1, 20]);
    const accounts = { 0: { confirmed: accountId } };
    await page.save(files, { files: { 0: { accounts } } });
    expect(await sizes(member)).toEqual([1, 1, 2, 40]);
  });
});

describe('questions and corrections', () => {
  const unclear = (day) => csv([`${day}/04/2026,ALDER BAKERY,-4.50`]);

  test('an unclear date is asked about once for an account', async () => {
    const member = await server.signUp();
    const page = await LinkingPage.open(member);
    const asked = await page.save({ 'a.csv': unclear('03') });
    expect(asked.status).toBe(200);
    expect(asked.text).toContain('03/04/2026 ALDER BAKERY');
    await uploadStatement(member, unclear('03'), {
      answers: { dateOrder: 'dmy' },
    });
    await uploadStatement(member, unclear('05'));
    const { transactions } = await member.sync();
    expect(transactions.map(({ date }) => date)).toEqual([
      '2026-04-05',
      '2026-04-03',
    ]);
  });

  test('no account is opened in a guessed currency, and its later files are not asked', async () => {
    const member = await server.signUp();
    const page = await LinkingPage.open(member);
    const files = { 'a.csv': csv(month(1)) };
    expect((await page.save(files)).text).toContain('names no currency');
    expect(await sizes(member)).toEqual([0, 0, 0, 0]);
    await page.save(files, { files: { 0: { currency: 'GBP' } } });
    await (await LinkingPage.open(member)).save({ 'b.csv': csv(month(2)) });
    await (
      await LinkingPage.open(member)
    ).save({ 'c.ofx': ofx('11112222', '20260105') });
    const other = { 'd.csv': csv(month(1, { cents: 35 })) };
    expect((await (await LinkingPage.open(member)).save(other)).text).toContain(
      'names no currency',
    );
    const { accounts, transactions } = await member.sync();
    expect(accounts.map(({ currency }) => currency).sort()).toEqual([
      'GBP',
      'USD',
    ]);
    expect(transactions).toHaveLength(41);
  });

  test('a currency that refuses the cents can be changed', async () => {
    const page = await LinkingPage.open(await server.signUp());
    const { html } = await page.preview(
      { 'a.csv': csv(month(1, { cents: 35 })) },
      { files: { 0: { currency: 'JPY' } } },
    );
    expect(html).toMatch(/this currency has none.*name="files.0.currency"/s);
  });

  test('an order that one file proved settles the next', async () => {
    const { member, linkId } = await memberWith(unclear('23'));
    await uploadStatement(member, csv(['01/05/2026,QUAY BOOKS,-9.00']), {
      linkId,
    });
    expect((await member.sync()).transactions[0].date).toBe('2026-05-01');
  });

  test('another account with the same layout is asked for itself', async () => {
    const { member } = await memberWith(unclear('03'), {
      answers: { dateOrder: 'dmy' },
    });
    const page = await LinkingPage.open(member);
    const other = csv(['06/07/2026,MOSS GARAGE,-80.00']);
    expect((await page.save({ 'b.csv': other })).text).toContain(
      'Is 06/07/2026',
    );
  });

  test('a corrected sign is remembered, so the same file adds nothing', async () => {
    const { member } = await memberWith(csv(month(1)), {
      answers: { swapped: true },
    });
    await uploadStatement(member, csv(month(1)));
    const { transactions } = await member.sync();
    expect(transactions).toHaveLength(20);
    expect(transactions.at(-1).amount).toBe('-20.00');
  });

  test('a correction also holds for a file that joins after a warning', async () => {
    const { member, linkId, accountId } = await memberWith(csv(month(1)), {
      answers: { swapped: true },
    });
    await uploadStatement(member, csv(month(2, { shops: ['MOSS GARAGE'] })), {
      linkId,
      accounts: { 0: { confirmed: accountId } },
    });
    expect((await member.sync()).transactions[0].amount).toBe('-59.00');
  });

  test('name, currency, type, period and columns can be corrected', async () => {
    const content =
      'Date,Description,Notes,Amount\n2026-03-15,POS 1,QUAY BOOKS,-12.00';
    const { member } = await memberWith(content, {
      name: 'Joint',
      currency: 'EUR',
      from: '2026-03-01',
      to: '2026-03-31',
      accounts: { 0: { type: 'savings' } },
      answers: { columns: { description: 2 } },
    });
    const { accounts, transactions } = await member.sync();
    expect(accounts).toMatchObject([
      {
        name: 'Joint',
        currency: 'EUR',
        type: 'savings',
        coverage: [{ from: '2026-03-01', to: '2026-03-31' }],
      },
    ]);
    expect(transactions[0].description).toMatch(/^QUAY BOOKS/);
  });
});

describe('days that a file leaves unknown', () => {
  const coverage = async (member) => (await member.sync()).accounts[0].coverage;
  const holed = csv(month(1), month(5));
  const parts = [
    { from: '2026-01-01', to: '2026-01-20' },
    { from: '2026-05-01', to: '2026-05-20' },
  ];

  test.each(['1970', '2025', '2099'])(
    'a row dated %s is shown and saved, and moves no figure',
    async (year) => {
      const rows = [8, 9].map((number) => month(number));
      const stray = csv(...rows, `${year}-01-01,MOSS GARAGE,-80.00`);
      const page = await LinkingPage.open(await server.signUp());
      expect((await page.preview({ 'a.csv': stray })).text).toContain(
        `${year}, outside this period`,
      );
      const clean = await (await memberWith(csv(...rows))).member.sync();
      const { accounts, compass, transactions } = await (
        await memberWith(stray)
      ).member.sync();
      expect(transactions).toHaveLength(41);
      expect(accounts[0].coverage).toEqual(clean.accounts[0].coverage);
      expect(compass).toMatchObject({
        date: '2026-09-20',
        average: clean.compass.average,
      });
    },
  );

  test('a balance dated in the future is not kept', async () => {
    const { member } = await memberWith(
      'Date,Description,Amount,Balance\n2026-03-02,QUAY BOOKS,-5.00,95.00\n2099-03-03,QUAY BOOKS,-5.00,90.00',
    );
    expect((await member.sync()).accounts[0].balanceDate).toBeNull();
  });

  test('a hole stays unknown, also after another upload is undone', async () => {
    const { member, linkId } = await memberWith(holed);
    await uploadStatement(member, csv(month(3)), { linkId });
    const { id } = (await member.sync()).uploads.find(
      ({ added }) => added === 20,
    );
    await member.call('DELETE /uploads/:id', { params: { id } });
    expect(await coverage(member)).toEqual(parts);
  });

  test('the member can say that the account was idle', async () => {
    const { member } = await memberWith(holed, { wasIdle: true });
    expect(await coverage(member)).toEqual([
      { from: '2026-01-01', to: '2026-05-20' },
    ]);
  });
});

describe('refusals', () => {
  test('one bad row stops every file, until its own is left out', async () => {
    const member = await server.signUp();
    const page = await LinkingPage.open(member);
    const files = {
      'good.csv': csv(month(1)),
      'bad.csv': csv(month(2), ['2026-02-21,QUAY BOOKS,-1x.00'], month(3)),
    };
    expect((await page.save(files)).text).toMatch(/row 22/i);
    expect(await sizes(member)).toEqual([0, 0, 0, 0]);
    await page.save(files, {
      files: { 0: { currency: 'USD' }, 1: { skipped: true } },
    });
    expect(await sizes(member)).toEqual([1, 1, 1, 20]);
  });

  test('a period in the future is not saved', async () => {
    await expect(
      memberWith(csv(month(1)), { to: '2027-01-01' }),
    ).rejects.toThrow('neither may be in the future');
  });

  test('a damaged PDF and an oversized file say what is wrong', async () => {
    const page = await LinkingPage.open(await server.signUp());
    expect((await page.preview({ 'a.pdf': '%PDF-1.7' })).text).toContain(
      'damaged',
    );
    const large = await page.preview({
      'a.csv': new Uint8Array(MAX_BYTES + 9),
    });
    expect(large.status).toBe(413);
    expect(large.text).toContain('MB');
  });

  test('markup in a description or a file name stays text', async () => {
    const page = await LinkingPage.open(await server.signUp());
    const { html } = await page.preview({
      '<u>.csv': csv(['2026-01-15,<b>BOLD</b> & CO,-4.50']),
    });
    expect(html).toContain('&lt;b>BOLD&lt;/b> &amp; CO');
    expect(html).not.toMatch(/<[bu]>/);
  });
});

describe('afterwards', () => {
  test('undo keeps the rows that another file holds, and the last undo removes the link', async () => {
    const { member, linkId } = await memberWith(csv(month(1), month(2)));
    const [first] = (await member.call('GET /uploads')).uploads;
    await uploadStatement(member, csv(month(2), month(3)), { linkId });
    await member.call('DELETE /uploads/:id', { params: { id: first.id } });
    const { accounts, uploads } = await member.sync();
    expect(await sizes(member)).toEqual([1, 1, 1, 40]);
    expect(accounts[0].coverage[0].from).toBe('2026-02-01');
    await member.call('DELETE /uploads/:id', { params: { id: uploads[0].id } });
    expect(await sizes(member)).toEqual([0, 0, 0, 0]);
  });

  test('closing an account lets the compass move past its last statement', async () => {
    const { member, accountId } = await memberWith(csv(month(1)));
    const longer = [1, 2, 3].map((number) => month(number, { cents: 35 }));
    await uploadStatement(member, csv(...longer));
    expect((await member.sync()).month.asOf).toBe('2026-01-20');
    await member.call('PATCH /accounts/:id', {
      params: { id: accountId },
      body: { closed: true },
    });
    expect((await member.sync()).month.asOf).toBe('2026-03-20');
  });
});

import iconv from 'iconv-lite';
import { afterAll, expect, test } from 'vitest';
import { anOfx } from '../../banks/statements/testing/read';
import {
  LinkingPage,
  samplePdf,
  sampleStatement,
  sendStatements,
  startStandIn,
  uploadStatement,
} from '../../testing';

const server = await startStandIn({ now: '2026-12-20T12:00:00Z' });
afterAll(() => server.close());

const CSV = sampleStatement({ rows: 40, seed: 2, lastDay: '2026-12-18' });
const rowsOf = async (member) => (await member.sync()).transactions;

test('a locked PDF is saved with its password, which is asked for again the next time', async () => {
  const member = await server.signUp();
  const page = await LinkingPage.open(member);
  const files = { 'a.pdf': await samplePdf(CSV, 'harbour') };
  const withPassword = (password: string) => ({ files: { 0: { password } } });
  expect((await page.save(files)).text).toContain('This PDF is locked');
  expect((await page.save(files, withPassword('harbor'))).text).toContain(
    'doesn’t open',
  );
  const preview = await page.preview(files, withPassword('harbour'));
  expect(preview.text).toContain('Adds up to the statement’s closing balance');
  expect(preview.html).not.toContain('harbour');
  await page.save(files, withPassword('harbour'));
  expect(await rowsOf(member)).toHaveLength(40);

  expect(JSON.stringify(await member.call('GET /export.json'))).not.toContain(
    'harbour',
  );
  expect(
    (await (await LinkingPage.open(member)).preview(files)).text,
  ).toContain('This PDF is locked');
});

test('a PDF that does not add up is saved only when the member says so', async () => {
  const member = await server.signUp();
  const lines = CSV.split('\r\n');
  const files = {
    'a.pdf': await samplePdf(lines.toSpliced(9, 1).join('\r\n')),
  };
  const gap = Math.abs(Number(lines[9].split(',').at(-2))).toFixed(2);
  const page = await LinkingPage.open(member);
  expect((await page.save(files)).text).toContain(`$${gap} off`);
  await sendStatements(member, files);
  expect(await rowsOf(member)).toEqual([]);

  const trusted = { files: { 0: { trustsRows: true } } };
  expect((await page.preview(files, trusted)).text).toContain(`$${gap} off`);
  await page.save(files, trusted);
  expect(await rowsOf(member)).toHaveLength(39);
});

test('a chosen code page is remembered for the account', async () => {
  const member = await server.signUp();
  const file = (days: number[]) =>
    iconv.encode(
      [
        'Data księgowania;Opis;Kwota',
        ...days.map((day) => `2026-12-${day};Żabka Łódź;-${day},00`),
      ].join('\n'),
      'windows-1250',
    );
  expect(
    (
      await (
        await LinkingPage.open(member)
      ).preview({ 'a.csv': file([10, 11]) })
    ).text,
  ).toContain('Central European (windows-1250)');
  await uploadStatement(member, file([10, 11]), {
    answers: { encoding: 'windows-1250' },
  });
  await uploadStatement(member, file([11, 12]), {
    linkId: (await member.sync()).links[0].id,
  });
  expect((await rowsOf(member)).map(({ description }) => description)).toEqual(
    Array(3).fill('Żabka Łódź'),
  );
});

test.each([
  ['in order', [0, 1, 0]],
  ['the correction first', [1, 0]],
])('an OFX file corrects the rows of another upload: %s', async (_, order) => {
  const row = (day: number, id: string, amount: number, more = '') =>
    `<DTPOSTED>202612${day}<TRNAMT>-${amount}<FITID>${id}<NAME>SHOP ${id[0]}${more}`;
  const files = [
    anOfx([row(10, 'A', 500), row(11, 'B', 80), row(12, 'C', 4)]),
    anOfx([
      row(13, 'A2', 50, '<CORRECTFITID>A<CORRECTACTION>REPLACE'),
      row(14, 'B2', 80, '<CORRECTFITID>B<CORRECTACTION>DELETE'),
    ]),
  ];
  const member = await server.signUp();
  const amounts = async () =>
    (await rowsOf(member)).map(({ amount }) => amount).sort();
  for (const at of order) await uploadStatement(member, files[at]);
  expect(await amounts()).toEqual(['4.00', '50.00']);

  const { id } = (await member.sync()).uploads.find(
    ({ period }) => period.from === '2026-12-13',
  );
  await member.call('DELETE /uploads/:id', { params: { id } });
  expect(await amounts()).toEqual(['4.00', '500.00', '80.00']);
});

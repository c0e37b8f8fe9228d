import { expect, test } from 'vitest';
import { reading, statement } from '../testing/read';

const file = (title, dates, footer = '') =>
  [
    title,
    'Date;Description;Amount',
    ...dates.map((date) => `${date};FERNLEAF;-4.50`),
    footer,
  ].join('\n');
const daysIn = async (text, options?) =>
  (await statement(text, options)).accounts[0].rows.map(({ date }) => date);

test.each([
  ['Statement period: 15/12/2026 to 14/01/2027', '20/12', '05/01'],
  ['Opening/Closing Date;12/15/26 - 01/14/27', '12/20', '01/05'],
  ['December 15, 2026 through January 14, 2027', 'Dec 20', 'Jan 5'],
  ['Dec 15 - Jan 14, 2027', '12/20', '1/5'],
  ['From;15 Dec 2026\nTo;14 Jan 2027', '20-Dec', '5-Jan'],
  ['Zeitraum: 15.12. bis 14.01.2027', '20.12.', '05.01.'],
  ['Del 15 de diciembre de 2026 al 14 de enero de 2027', '20 DIC', '05 ENE'],
  ['Statement date: 14 January 2027', '20 Dec', '5 Jan'],
  ['2026年12月15日～2027年1月14日', '12月20日', '1月5日'],
  ['Purchases posted 22 Dec 2026 to 21 Jan 2027', '20 Dec', '5 Jan'],
])(
  '“%s” gives %s and %s their years, as a title or a footer',
  async (title, ...dates) => {
    const days = ['2026-12-20', '2027-01-05'];
    expect(await daysIn(file(title, dates))).toEqual(days);
    expect(await daysIn(file('', dates, title))).toEqual(days);
  },
);

test.each([
  ['Statement for March 2026', '03/06'],
  ['Extrato de março de 2026', '06/03'],
  ['Kontoauszug 03/2026', '06.03.'],
  ['2026年3月', '3/6'],
  ['March 1 - 31, 2026', '3/6'],
  ['01-Mar-26 to 31-Mar-26', '06MAR'],
])('“%s” settles the year and the order of %s', async (title, date) => {
  expect(await daysIn(file(title, [date]))).toEqual(['2026-03-06']);
});

test('a file without a header takes its years too', async () => {
  expect(
    await daysIn('March 2026\n06/03,FERNLEAF,-4.50\n07/03,BRAMBLE,-1.00'),
  ).toEqual(['2026-03-06', '2026-03-07']);
});

test('a period that fits both orders leaves the question', async () => {
  const text = file('1 January 2026 to 31 December 2026', ['03/04']);
  expect(await reading(text)).toMatchObject({
    question: { about: 'dateOrder' },
  });
  expect(await daysIn(text, { dateOrder: 'mdy' })).toEqual(['2026-03-04']);
});

test.each([
  ['only the day of printing', 'Printed on 20 March 2027'],
  ['a period that holds the day twice', '1 January 2025 to 31 December 2026'],
  ['a period that does not hold the day', '1 June 2026 to 30 June 2026'],
  ['periods that disagree', 'March 2026 compared with March 2025'],
])('a title with %s is no ground for a year', async (_, title) => {
  expect(await reading(file(title, ['14 Mar']))).toMatchObject({
    refusal: { cause: 'noYear', row: 3, value: '14 Mar' },
  });
});

test("without a period, a full date beside it is used unless it is the statement's", async () => {
  const text = (heading) =>
    `Date,${heading},Description,Amount\n14 Mar,2026-03-16,FERNLEAF,-4.50`;
  expect(await daysIn(text('Posted'))).toEqual(['2026-03-16']);
  expect(await reading(text('Statement date'))).toMatchObject({
    refusal: { cause: 'noYear' },
  });
});

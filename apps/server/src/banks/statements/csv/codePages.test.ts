import { wholeUnits } from '@finance-habit/core/money';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { aCamt, anOfx, statement } from '../testing/read';

// The Central European page is read as the Western one, so only some letters of each word survive.
test.each([
  [
    'windows-1250',
    'Data;Opis;Uznania;Obciążenia',
    'Saldo początkowe',
    'zł',
    'PLN',
  ],
  ['windows-1250', 'Data;Opis;Wpływy;Wypłaty', 'Saldo końcowe', '', 'USD'],
  [
    'windows-1250',
    'Datum;Popis;Příjem;Výdaj',
    'Počáteční zůstatek',
    'Kč',
    'CZK',
  ],
  ['windows-1250', 'Datum;Opis plaćanja;Uplate;Isplate', 'Saldo', '', 'USD'],
  ['windows-1254', 'Tarih;Açıklama;Giriş;Çıkış', 'Devreden Bakiye', '', 'USD'],
])(
  '%s with %s gives the right rows',
  async (encoding, headings, balance, symbol, currency) => {
    const text = [
      headings,
      `01.03.2026;${balance};900,00 ${symbol};`,
      `02.03.2026;FERNLEAF;;4,50 ${symbol}`,
      `25.03.2026;QUILLON;2 000,00 ${symbol};`,
    ].join('\n');
    for (const file of [text, iconv.encode(text, encoding)]) {
      expect((await statement(file)).accounts).toMatchObject([
        {
          currency,
          rows: [
            { date: '2026-03-02', amount: 450 },
            { date: '2026-03-25', amount: -200_000 },
          ],
        },
      ]);
    }
  },
);

test.each([
  ['cp932', 'JPY', '日付,摘要,お支払金額,お預り金額', '2026年3月2日', 'カフェ'],
  ['cp949', 'KRW', '거래일자,적요,출금액,입금액', '2026년 3월 2일', '편의점'],
  ['gbk', 'CNY', '交易日期,摘要,支出,收入', '2026年3月2日', '超市消费'],
  [
    'windows-1254',
    'TRY',
    'Tarih,Açıklama,Çıkış,Giriş',
    '2 Mart 2026',
    'MİGROS ALIŞVERİŞ',
  ],
])(
  'a file in %s keeps its text',
  async (encoding, currency, headings, date, description) => {
    const file = iconv.encode(
      `${headings}\n${date},${description},450,`,
      encoding,
    );
    expect((await statement(file, { currency })).accounts).toMatchObject([
      {
        rows: [
          {
            date: '2026-03-02',
            amount: wholeUnits(450, currency),
            description,
          },
        ],
      },
    ]);
  },
);

test('a short Western file keeps its accents', async () => {
  const names = ['CAFÉ DÉPÔT', 'MÜLLER MCDONALD’S', 'MÖWENTAL SHOP'];
  const text = [
    'Date,Description,Amount',
    ...names.map((name) => `2026-03-02,${name},-4.50`),
  ].join('\n');
  const { accounts } = await statement(iconv.encode(text, 'windows-1252'));
  expect(accounts[0].rows.map(({ description }) => description)).toEqual(names);
});

const POLISH = 'Żabka Łódź';
const describedIn = async (file: Buffer, encoding?: string) =>
  (await statement(file, { encoding })).accounts[0].rows[0].description;

test.each([
  anOfx([`<DTPOSTED>20260302<TRNAMT>-1<NAME>${POLISH}`]).replace(
    '1252',
    '1250',
  ),
  aCamt(
    `<Ntry><Amt>1</Amt><BookgDt><Dt>2026-03-02</Dt></BookgDt><AddtlNtryInf>${POLISH}</AddtlNtryInf></Ntry>`,
  ).replace('?>', ' encoding="windows-1250"?>'),
  `<html><meta content="text/html; charset=windows-1250"><table><tr><td>Data<td>Opis<td>Kwota<tr><td>2026-03-02<td>${POLISH}<td>-1,00</table>`,
])(
  'a file is read in the code page that it declares, unless it is Unicode: %#',
  async (text) => {
    expect(await describedIn(iconv.encode(text, 'windows-1250'))).toBe(POLISH);
    expect(await describedIn(Buffer.from(text))).toBe(POLISH);
  },
);

test('a chosen code page changes the letters, but not the signature or a Unicode file', async () => {
  const text = `Data księgowania;Opis;Kwota\n2026-03-02;${POLISH};-1,00`;
  const file = iconv.encode(text, 'windows-1250');
  expect(await describedIn(file, 'windows-1250')).toBe(POLISH);
  expect(await describedIn(Buffer.from(text), 'windows-1251')).toBe(POLISH);
  const [chosen, guessed] = [
    await statement(file, { encoding: 'windows-1250' }),
    await statement(file),
  ];
  expect(chosen.layout).toMatchObject({
    encoding: 'windows-1250',
    signature: guessed.layout.signature,
  });
});

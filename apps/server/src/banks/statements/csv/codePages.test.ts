import { wholeUnits } from '@finance-habit/core/money';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { statement } from '../testing/read';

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

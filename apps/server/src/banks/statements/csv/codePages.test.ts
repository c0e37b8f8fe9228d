import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { statement } from '../testing/read';

// These code pages are read as the Western one, so only some letters of each word survive.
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

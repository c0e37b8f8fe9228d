import { addDays, isDay } from '@finance-habit/core/calendar';
import { money, toDecimal } from '@finance-habit/core/money';
import { SEEDED } from '@finance-habit/core/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { aPdf } from './testing/pdf';
import { ACCOUNT_LAYOUTS, CARD_LAYOUTS } from './testing/printedLayouts';
import { aWorkbook } from './testing/workbook';
import { aCamt, anOfx, reading, rowsIn } from './testing/read';
import { wordCaution, wordQuestion, wordRefusal } from './wording';

const SOUND_FILES = [
  'Account: 12345678\nDate;Payee;Debit;Credit;Balance;Status\n23.03.2026;"A; B";1.234,50;;10,00;Pending\n;more\n24.03.2026;C;;5,00;15,00;\n',
  '03/23/2026,FERNLEAF,DEBIT,$4.10,USD\n03/24/2026,QUILLON,CREDIT,"$1,200.00",USD\n',
  anOfx([
    '<TRNTYPE>DEBIT<DTPOSTED>20260302<TRNAMT>-1.00<NAME>A',
    '<DTPOSTED>20260303<TRNAMT>2,00<MEMO>B',
  ]),
  "!Account\nNCard\n^\n!Type:CCard\nD3/23'26\nT-1,000.00\nPA\n^\nD3/24'26\nT5\nL[B]\n^\n",
  ':20:A\n:25:4410\n:60F:C260301EUR10,\n:61:2603020302RC1,00NTRFA//B\n:86:106?00A?20SVWZ+B?32C\n:61:260303C2,NMSC\n:86:/NAME/A/REMI/B\n:62F:C260331EUR11,00\n-',
  '<html><table><tr><th>Date<th colspan=2>Name<th>Amount<tr><td rowspan=2>23/03/2026<td>A<td>B<td>-1.00<tr><td>C<td>D<td>2.00</table>',
  aCamt(
    '<Ntry><Amt Ccy="EUR">8.85</Amt><CdtDbtInd>DBIT</CdtDbtInd><BookgDt><Dt>2026-03-02</Dt></BookgDt></Ntry>',
  ),
];

const piece = fc.oneof(
  fc.constantFrom(...'",;\t\n\r<>/^!-.0\0€'),
  fc.constantFrom(
    '<STMTTRN>',
    '</Ntry>',
    '<Stmt>',
    '99999999999999999',
    '1e8',
    '__proto__',
    'constructor',
    '31/12/9999',
  ),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), piece), {
  minLength: 1,
  maxLength: 5,
});

function damagedFrom(texts: string[]) {
  return fc.tuple(fc.constantFrom(...texts), edits).map(([file, changes]) =>
    changes.reduce((text, [place, cut, inserted]) => {
      const at = place % (text.length + 1);
      return text.slice(0, at) + inserted + text.slice(at + cut);
    }, file),
  );
}

const PRINTED = Object.values({ ...ACCOUNT_LAYOUTS, ...CARD_LAYOUTS }).map(
  ([text]) => text,
);
const SHEET =
  'Date|Name|Out|In|Balance\n#2026-03-23|A|#1.5||#10\n24/03/2026|B||#2 as 0 "Cr"|#12';
const CONTAINERS = [
  await aPdf(PRINTED[0]),
  aWorkbook(SHEET),
  aWorkbook(SHEET, 'biff8'),
].map((bytes) => bytes.toString('latin1'));

const FILES: Record<
  string,
  [fc.Arbitrary<string | Buffer | Promise<Buffer>>, number]
> = {
  text: [damagedFrom(SOUND_FILES), 600],
  bytes: [
    fc.uint8Array({ maxLength: 200 }).map((bytes) => Buffer.from(bytes)),
    60,
  ],
  'printed pages': [
    damagedFrom(PRINTED.filter((text) => /^[\n -ÿ]*$/.test(text))).map((text) =>
      aPdf(text.replace(/[^\n -ÿ]/gu, '?')),
    ),
    60,
  ],
  'a sheet’s cells': [
    damagedFrom([SHEET]).map((text) => aWorkbook(text.replaceAll('--- ', ''))),
    40,
  ],
  'a PDF’s or workbook’s bytes': [
    damagedFrom(CONTAINERS).map((text) => Buffer.from(text, 'latin1')),
    90,
  ],
};

const index = fc.option(fc.integer({ min: -1, max: 7 }));
const options = fc.record(
  {
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    accountType: fc.constantFrom('credit' as const, 'savings' as const),
    dateOrder: fc.constantFrom('dmy' as const, 'mdy' as const),
    outflow: fc.constantFrom('negative' as const, 'positive' as const),
    trustsRows: fc.boolean(),
    encoding: fc.constantFrom('windows-1250', 'big5'),
    columns: fc.record(
      { date: index, description: index, amount: index, moneyIn: index },
      { requiredKeys: [] },
    ),
  },
  { requiredKeys: [] },
);

describe('any input', () => {
  it.each(Object.entries(FILES))(
    'ends in sound rows, a question or a refusal: %s',
    async (_, [file, runs]) => {
      await fc.assert(
        fc.asyncProperty(file, options, async (input, given) => {
          const result = await reading(await input, given);
          if (result.outcome === 'refused')
            return void expect(wordRefusal(result.refusal, 'en')).not.toMatch(
              /\n|undefined/,
            );
          if (result.outcome === 'question')
            return void expect(
              wordQuestion(result.question, 'es').choices,
            ).not.toEqual([]);
          for (const caution of result.cautions)
            expect(wordCaution(caution, 'en')).toContain(String(caution.row));
          for (const { rows } of result.accounts) {
            const dates = rows.map(({ date }) => date);
            expect(dates).toEqual(dates.filter(isDay).sort());
            expect(
              rows.every(
                ({ amount, description }) =>
                  Number.isSafeInteger(amount) && !/[\0\n]/.test(description),
              ),
            ).toBe(true);
          }
        }),
        { ...SEEDED, numRuns: Number(process.env.FUZZ_RUNS ?? runs) },
      );
    },
    600_000,
  );
});

const DATE_STYLES: ((year: string, month: string, day: string) => string)[] = [
  (y, m, d) => `${y}-${m}-${d}`,
  (y, m, d) => `${y}${m}${d}`,
  (y, m, d) => `${d}.${m}.${y.slice(2)}`,
  (y, m, d) => `${d}/${m}/${y} 09:30`,
  (y, m, d) => `${+m}/${+d}/${y}`,
  (y, m, d) =>
    new Date(`${y}-${m}-${d}`).toLocaleDateString('fr', {
      dateStyle: 'medium',
      timeZone: 'UTC',
    }),
  (y, m, d) =>
    new Date(`${y}-${m}-${d}`).toLocaleDateString('de', {
      dateStyle: 'full',
      timeZone: 'UTC',
    }),
];

const NUMBER_STYLES: ((value: number) => string)[] = [
  String,
  ...['en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE', 'en-IN'].map(
    (locale) => (value: number) =>
      value.toLocaleString(locale, { minimumFractionDigits: 2 }),
  ),
  (value) =>
    value.toLocaleString('en-US', {
      style: 'currency',
      currency: 'USD',
      currencySign: 'accounting',
    }),
];

describe('any ledger, in any common spelling', () => {
  it('reads back exactly', async () => {
    const row = fc.record({
      gap: fc.nat(5),
      cents: fc.integer({ min: 1, max: 999_999 }),
      name: fc.constantFrom(
        'FERNLEAF',
        'A; B, "C"',
        'CAFÉ 24/7',
        '=1+1 SHOP',
        'MAY 12 LTD',
      ),
    });
    const style = fc.record({
      date: fc.constantFrom(...DATE_STYLES),
      number: fc.constantFrom(...NUMBER_STYLES),
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      quotes: fc.boolean(),
      hasHeader: fc.boolean(),
      hasSides: fc.boolean(),
      hasBalance: fc.boolean(),
      newestFirst: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(row, { minLength: 3, maxLength: 12 }),
        style,
        async (drawn, how) => {
          let [day, balance] = ['2026-01-20', 5_000_000];
          const ledger = drawn.map(({ gap, cents, name }, at) => {
            const amount = at === 1 ? -cents : cents;
            return {
              date: (day = addDays(day, gap + 1)),
              amount,
              name,
              balance: (balance -= amount),
            };
          });
          const cells = ledger.map(({ date, amount, name, balance: after }) => {
            const size = how.number(Math.abs(amount) / 100);
            const amounts = how.hasSides
              ? amount > 0
                ? [size, '']
                : ['', size]
              : [how.number(-amount / 100)];
            return [
              how.date(...(date.split('-') as [string, string, string])),
              name,
              ...amounts,
              ...(how.hasBalance ? [how.number(after / 100)] : []),
            ];
          });
          const header = [
            'Date',
            'Details',
            ...(how.hasSides ? ['Paid out', 'Paid in'] : ['Amount']),
            ...(how.hasBalance ? ['Balance'] : []),
          ];
          const file = Papa.unparse(
            [
              ...(how.hasHeader ? [header] : []),
              ...(how.newestFirst ? cells.reverse() : cells),
            ],
            how,
          );
          expect(await rowsIn(Buffer.from(`\uFEFF${file}`))).toEqual(
            ledger.map(
              ({ date, amount, name }) =>
                `${date} ${toDecimal(money(amount), 'USD')} ${name}`,
            ),
          );
        },
      ),
      { ...SEEDED, numRuns: Number(process.env.FUZZ_RUNS ?? 150) },
    );
  }, 600_000);
});

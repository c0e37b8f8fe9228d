import { LANGUAGES } from '@finance-habit/core/member';
import { describe, expect, it } from 'vitest';
import { MAX_BYTES, MAX_ROWS } from './limits';
import type { Refusal } from './reading';
import { aCamt, anOfx, reading } from './testing/read';
import { wordRefusal } from './wording';

const bytes = (text: string): Buffer => Buffer.from(text, 'latin1');
const table = (row: string): string =>
  `Date,Description,Amount\n2026-03-01,FERNLEAF,-1.00\n\n${row}\n2026-03-25,BRAMBLE,-2.00`;
const ofxRow = '<DTPOSTED>20260302<TRNAMT>-1.00';

const REFUSED: [string, () => string | Buffer, Refusal][] = [
  ['the start of a PDF', () => '%PDF-1.7\n', { cause: 'damaged' }],
  [
    'amounts too large to add up',
    () => table('2026-03-02,QUILLON,-99999999999.99\n'.repeat(11)),
    { cause: 'tooMuchMoney' },
  ],
  ['a PNG', () => bytes('\x89PNG\r\n'), { cause: 'image' }],
  ['a photo', () => bytes('\0\0\0\x18ftypheic'), { cause: 'image' }],
  [
    'the start of a workbook',
    () => bytes('PK\x03\x04\x14\0[Content_Types].xml'),
    { cause: 'damaged' },
  ],
  [
    'the start of an old workbook',
    () => bytes('\xd0\xcf\x11\xe0\xa1\xb1'),
    { cause: 'damaged' },
  ],
  ['a zip', () => bytes('PK\x03\x04\x14\0march.csv'), { cause: 'archive' }],
  ['a sign-in page', () => '<!DOCTYPE html><html>', { cause: 'webPage' }],
  ['an empty file', () => ' \n', { cause: 'empty' }],
  [
    'a letter',
    () => 'Dear member,\nyour statement is ready.',
    { cause: 'notStatement' },
  ],
  ['endless nesting', () => `<OFX>${'<A>'.repeat(5000)}`, { cause: 'tooDeep' }],
  ['an endless line', () => 'a,'.repeat(1_000_000), { cause: 'lineTooLong' }],
  [
    'a header alone',
    () => 'Date,Description,Amount\n',
    { cause: 'noTransactions' },
  ],
  ['an OFX file without rows', () => anOfx([]), { cause: 'noTransactions' }],
  [
    'half an OFX file',
    () => anOfx([ofxRow, ofxRow]).replace(/1\.00<\/STMTTRN>\s*<\/BANK.*/s, '1'),
    { cause: 'cutShort' },
  ],
  ['half a CAMT file', () => aCamt('').slice(0, -40), { cause: 'cutShort' }],
  [
    'a day that does not exist',
    () => table('2026-02-30,TRAMLINE,-3.00'),
    { cause: 'badDate', row: 4, value: '2026-02-30' },
  ],
  [
    'a mistyped date',
    () => table('2026-O3-02,TRAMLINE,-3.00'),
    { cause: 'badDate', row: 4, value: '2026-O3-02' },
  ],
  [
    'a date that a spreadsheet hid',
    () => table('########,TRAMLINE,-3.00'),
    { cause: 'badDate', row: 4, value: '########' },
  ],
  [
    'both date orders',
    () =>
      'Date,Name,Amount\n23/04/2026,AA,-1\n24/04/2026,BB,-1\n04/25/2026,CC,-1',
    { cause: 'badDate', row: 4, value: '04/25/2026' },
  ],
  [
    'dates without a year',
    () => 'Date,Description,Amount\nMar 2,FERNLEAF,-1.00',
    { cause: 'noYear', row: 2, value: 'Mar 2' },
  ],
  [
    'a spreadsheet error',
    () => table('2026-03-02,TRAMLINE,#REF!'),
    { cause: 'badAmount', row: 4, value: '#REF!' },
  ],
  [
    'not a number',
    () => table('2026-03-02,TRAMLINE,NaN'),
    { cause: 'badAmount', row: 4, value: 'NaN' },
  ],
  [
    'an amount too large to add up',
    () => table('2026-03-02,TRAMLINE,-99999999999999'),
    { cause: 'badAmount', row: 4, value: '-99999999999999' },
  ],
  [
    'cents on yen',
    () => 'Date,Name,Amount (JPY)\n2026-03-02,AA,-4.35',
    { cause: 'tooPrecise', row: 2, value: '-4.35' },
  ],
  [
    'an OFX row without a date',
    () => anOfx([ofxRow, '<TRNAMT>-1']),
    { cause: 'badDate', row: 2, value: '' },
  ],
  ['too many bytes', () => Buffer.alloc(MAX_BYTES + 1), { cause: 'tooLarge' }],
  [
    'too many rows',
    () => table('2026-03-02,A,-1\n'.repeat(MAX_ROWS)),
    { cause: 'tooManyRows' },
  ],
];

describe('a refusal', () => {
  it.each(REFUSED)(
    'names the cause of %s in one line',
    async (_, file, refusal) => {
      expect(await reading(file())).toMatchObject({
        outcome: 'refused',
        refusal,
      });
      for (const language of LANGUAGES)
        expect(wordRefusal(refusal, language)).toMatch(/^.{30,}\.$/);
    },
    30_000,
  );
});

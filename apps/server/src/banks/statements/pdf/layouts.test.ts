import { describe, expect, it } from 'vitest';
import { aPdf } from '../testing/pdf';
import {
  ACCOUNT_LAYOUTS,
  CARD_LAYOUTS,
  PRINTED_ROWS,
} from '../testing/printedLayouts';
import { reading, rowsIn, statement } from '../testing/read';

const NAMES = new RegExp(PRINTED_ROWS.map(([, , name]) => name).join('|'), 'g');
const EXPECTED = PRINTED_ROWS.map((row) => row.join(' ')).sort();

/** Each row's date and amount, and every payee that its description names. */
function named(rows: string[]): string[] {
  return rows
    .map((row) => [...row.split(' ', 2), ...(row.match(NAMES) ?? [])].join(' '))
    .sort();
}

describe.each([
  ['an account', ACCOUNT_LAYOUTS],
  ['a card', CARD_LAYOUTS],
])('the PDF of %s', (_, layouts) => {
  it.each(Object.entries(layouts))(
    'is read and adds up: %s',
    async (_name, [text, given]) => {
      const file = await aPdf(text, given);
      expect(named(await rowsIn(file, given))).toEqual(EXPECTED);
      expect((await statement(file, given)).proof).toMatch(/Balance$/);
    },
  );

  it.each(Object.entries(layouts))(
    'is not read with a misprinted amount: %s',
    async (_name, [text, given]) => {
      const misprinted = text.replace(/096([.,])00/g, '069$100');
      expect(
        await reading(await aPdf(misprinted, given), given),
      ).not.toHaveProperty('accounts');
    },
  );
});
